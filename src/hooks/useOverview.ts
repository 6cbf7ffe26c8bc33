import type { InvoiceSummary, Summary } from '../../domain/records';
import { api } from '../state/api';
import type { Remote } from './remote';
import { usePeriod } from './usePeriod';
import { usePermission } from './usePermission';
import { useRemote } from './useRemote';

const RECENT_INVOICES = 10;

interface Overview {
  summary: Remote<Summary>;
  recent: Remote<InvoiceSummary[]>;
}

/** The tiles and the recent invoices. Reloading either reloads both, so they tell of the same moment. */
export function useOverview(): Overview {
  const { range } = usePeriod();
  const permitted = usePermission('view_invoices');
  const summary = useRemote(['summary', range], (caller) => api.summary(caller, range));
  const request = { ...range, limit: RECENT_INVOICES };
  const page = useRemote(['invoices', request], (caller) => api.invoices(caller, request), { permitted });

  const reload = (): Promise<unknown> => Promise.all([summary.reload(), permitted && page.reload()]);
  // One notice serves both halves when they share a trouble.
  const shared = page.gap === summary.gap && page.gap !== 'loading';
  return {
    summary: { ...summary, reload },
    recent: { data: page.data?.items, gap: shared ? null : page.gap, reload },
  };
}
