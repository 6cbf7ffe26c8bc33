import type { ReactElement } from 'react';
import { InvoiceFilterBar } from '../components/filters/InvoiceFilterBar';
import { Screen } from '../components/layout/Screen';
import { EmptyList } from '../components/records/EmptyList';
import { InvoiceRow } from '../components/records/InvoiceRow';
import { ListTotalsCard } from '../components/records/ListTotalsCard';
import { OtherDates } from '../components/records/OtherDates';
import { RecordList } from '../components/records/RecordList';
import { useInvoiceList } from '../hooks/useInvoiceList';
import { useTranslate } from '../hooks/useLocale';
import { useRefresh } from '../hooks/useRefresh';

export function Invoices(): ReactElement {
  const t = useTranslate();
  const { list, applied, filtered, onOtherDates } = useInvoiceList();
  const refresh = useRefresh(list.reload);
  return (
    <Screen title={t('invoices')} refresh={refresh} notice={list.notice}>
      <RecordList
        list={list}
        Row={InvoiceRow}
        refresh={refresh}
        header={
          list.gap !== 'denied' && (
            <>
              <InvoiceFilterBar />
              <ListTotalsCard name="invoices" list={list} />
              {onOtherDates > 0 && Boolean(list.data?.length) && <OtherDates count={onOtherDates} />}
            </>
          )
        }
        empty={
          <EmptyList name="invoices" filtered={filtered} filters={applied} onOtherDates={onOtherDates} />
        }
      />
    </Screen>
  );
}
