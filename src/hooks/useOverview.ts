import type { InvoiceSummary, Summary } from '../../domain/records';
import { queries } from '../state/queries';
import type { Remote } from './remote';
import { useInView } from './useInView';
import type { Notice } from './useNotice';
import { usePeriod } from './usePeriod';
import { useSummedList } from './useSummedList';

const RECENT_INVOICES = 10;

interface Overview {
  summary: Remote<Summary>;
  recent: Remote<InvoiceSummary[]>;
  /** Up to when the back office had reported for these figures: null if it never has, undefined until they load. */
  asOf: string | null | undefined;
  notice: Notice | null;
}

export function useOverview(): Overview {
  const { range } = usePeriod();
  const newest = queries.invoices({ ...range, limit: RECENT_INVOICES });
  const { data, gap, reload, totals, notice } = useSummedList(
    newest,
    queries.summary(range),
    useInView(),
    range.to,
  );
  // One message serves both halves when they share a trouble.
  const shared = gap === totals.gap && gap !== 'loading';
  return { summary: totals, recent: { data, gap: shared ? null : gap, reload }, asOf: totals.asOf, notice };
}
