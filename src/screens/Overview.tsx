import type { ReactElement } from 'react';
import { Screen } from '../components/layout/Screen';
import { PeriodTotals } from '../components/overview/PeriodTotals';
import { RecentHeading } from '../components/overview/RecentHeading';
import { EmptyList } from '../components/records/EmptyList';
import { InvoiceRow } from '../components/records/InvoiceRow';
import { RecordList } from '../components/records/RecordList';
import { useTranslate } from '../hooks/useLocale';
import { useOverview } from '../hooks/useOverview';
import { useRefresh } from '../hooks/useRefresh';

export function Overview(): ReactElement {
  const t = useTranslate();
  const { summary, recent, asOf, notice } = useOverview();
  const refresh = useRefresh(summary.reload);
  return (
    <Screen title={t('overview')} refresh={refresh} notice={notice}>
      <RecordList
        list={recent}
        Row={InvoiceRow}
        refresh={refresh}
        header={
          <>
            <PeriodTotals summary={summary} />
            {(recent.data || recent.gap) && <RecentHeading asOf={asOf} />}
          </>
        }
        empty={<EmptyList name="invoices" />}
      />
    </Screen>
  );
}
