import type { ComponentType, ReactElement } from 'react';
import type { CashList as CashListName } from '../../domain/permissions';
import { useIsFiltered } from '../hooks/useCashLists';
import { useTranslate } from '../hooks/useLocale';
import type { PagedList } from '../hooks/usePagedList';
import { useRefresh } from '../hooks/useRefresh';
import { EmptyState } from '../components/feedback/EmptyState';
import { CashFilterBar } from '../components/filters/CashFilterBar';
import { Screen } from '../components/layout/Screen';
import { RecordList } from '../components/records/RecordList';

const EMPTY = {
  payments: { icon: 'credit-card-outline', title: 'noPayments' },
  expenses: { icon: 'wallet-outline', title: 'noExpenses' },
} as const;

interface CashListProps<Item> {
  name: CashListName;
  list: PagedList<Item>;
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
  const hint = useIsFiltered(name) ? 'filteredHint' : 'emptyHint';
  return (
    <Screen title={t(name)} refresh={refresh} showsData={list.data !== undefined}>
      <RecordList
        list={list}
        Row={Row}
        refresh={refresh}
        header={list.gap !== 'denied' && <CashFilterBar list={name} />}
        empty={<EmptyState icon={EMPTY[name].icon} title={t(EMPTY[name].title)} hint={t(hint)} />}
      />
    </Screen>
  );
}
