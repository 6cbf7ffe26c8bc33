import type { ReactElement } from 'react';
import { EmptyState } from '../components/feedback/EmptyState';
import { Screen } from '../components/layout/Screen';
import { PeriodTotals } from '../components/overview/PeriodTotals';
import { InvoiceRow } from '../components/records/InvoiceRow';
import { RecordList } from '../components/records/RecordList';
import { useTranslate } from '../hooks/useLocale';
import { useOverview } from '../hooks/useOverview';
import { useRefresh } from '../hooks/useRefresh';

export function Overview(): ReactElement {
  const t = useTranslate();
  const { summary, recent } = useOverview();
  const refresh = useRefresh(summary.reload);
  return (
    <Screen title={t('overview')} refresh={refresh} showsData={Boolean(summary.data ?? recent.data)}>
      <RecordList
        list={recent}
        Row={InvoiceRow}
        refresh={refresh}
        header={<PeriodTotals summary={summary} />}
        title={recent.data || recent.gap ? t('recentInvoices') : undefined}
        empty={<EmptyState icon="receipt-text-outline" title={t('noInvoices')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}
