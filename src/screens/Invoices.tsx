import type { ReactElement } from 'react';
import { InvoiceFilterBar } from '../components/filters/InvoiceFilterBar';
import { Screen } from '../components/layout/Screen';
import { InvoiceRow } from '../components/records/InvoiceRow';
import { NoInvoices } from '../components/records/NoInvoices';
import { RecordList } from '../components/records/RecordList';
import { useInvoiceList } from '../hooks/useInvoiceList';
import { useTranslate } from '../hooks/useLocale';
import { useRefresh } from '../hooks/useRefresh';

export function Invoices(): ReactElement {
  const t = useTranslate();
  const { list, applied } = useInvoiceList();
  const refresh = useRefresh(list.reload);
  return (
    <Screen title={t('invoices')} refresh={refresh} showsData={list.data !== undefined}>
      <RecordList
        list={list}
        Row={InvoiceRow}
        refresh={refresh}
        header={list.gap !== 'denied' && <InvoiceFilterBar />}
        empty={<NoInvoices filters={applied} />}
      />
    </Screen>
  );
}
