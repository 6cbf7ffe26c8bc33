import type { ReactElement } from 'react';
import type { Summary } from '../../../domain/records';
import type { Remote } from '../../hooks/remote';
import { usePermission } from '../../hooks/usePermission';
import { GapNotice } from '../feedback/GapNotice';
import { CardSkeleton } from '../feedback/Skeleton';
import { PeriodPicker } from '../filters/PeriodPicker';
import { ReturnsAndDebts } from './ReturnsAndDebts';
import { Tiles } from './Tiles';

/** The period and its figures. */
export function PeriodTotals({ summary }: { summary: Remote<Summary> }): ReactElement {
  const seesInvoices = usePermission('view_invoices');
  const loading = summary.gap === 'loading';
  return (
    <>
      <PeriodPicker />
      {!loading && <GapNotice of={summary} />}
      {(loading || summary.data) && <Tiles summary={summary.data} />}
      {loading && seesInvoices && <CardSkeleton lines={5} />}
      {summary.data && <ReturnsAndDebts summary={summary.data} />}
    </>
  );
}
