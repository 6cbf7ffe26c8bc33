import type { ComponentType, ReactElement } from 'react';
import type { CashList as CashListName } from '../../domain/permissions';
import type { ListTotals } from '../../domain/records';
import { CashFilterBar } from '../components/filters/CashFilterBar';
import { Screen } from '../components/layout/Screen';
import { EmptyList } from '../components/records/EmptyList';
import { ListTotalsCard } from '../components/records/ListTotalsCard';
import { RecordList } from '../components/records/RecordList';
import { useIsFiltered } from '../hooks/useCashLists';
import { useTranslate } from '../hooks/useLocale';
import { useRefresh } from '../hooks/useRefresh';
import type { SummedList } from '../hooks/useSummedList';

interface CashListProps<Item> {
  name: CashListName;
  list: SummedList<Item, ListTotals>;
  Row: ComponentType<{ item: Item }>;
}

/** What Payments and Expenses are both made of. */
export function CashList<Item extends { id: string }>({
  name,
  list,
  Row,
}: CashListProps<Item>): ReactElement {
  const t = useTranslate();
  const refresh = useRefresh(list.reload);
  const filtered = useIsFiltered(name);
  return (
    <Screen title={t(name)} refresh={refresh} notice={list.notice}>
      <RecordList
        list={list}
        Row={Row}
        refresh={refresh}
        header={
          list.gap !== 'denied' && (
            <>
              <CashFilterBar list={name} />
              <ListTotalsCard name={name} list={list} />
            </>
          )
        }
        empty={<EmptyList name={name} filtered={filtered} />}
      />
    </Screen>
  );
}
