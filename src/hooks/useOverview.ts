import { LIST_PERMISSION } from '../../domain/permissions';
import type { InvoiceSummary, Page, Summary } from '../../domain/records';
import { api } from '../state/api';
import { learningFromPage } from '../state/listedRecords';
import { read } from '../state/read';
import type { Remote } from './remote';
import { usePeriod } from './usePeriod';
import { useRemote } from './useRemote';

const RECENT_INVOICES = 10;

interface Overview {
  summary: Remote<Summary>;
  recent: Remote<InvoiceSummary[]>;
}

/** The tiles and the recent invoices. Reloading either reloads both, so they tell of the same moment. */
export function useOverview(): Overview {
  const { range } = usePeriod();
  const summary = useRemote(['summary', range], (signal) =>
    read((caller) => api.summary(caller, range), signal),
  );
  const request = { ...range, limit: RECENT_INVOICES };
  const loadRecent = (signal: AbortSignal): Promise<Page<InvoiceSummary>> => {
    const reply = read((caller) => api.invoices(caller, request), signal);
    return learningFromPage('invoices', reply);
  };
  const page = useRemote(['invoices', request], loadRecent, { needs: LIST_PERMISSION.invoices });

  const reload = (): Promise<unknown> =>
    Promise.all([summary.reload(), page.gap !== 'denied' && page.reload()]);
  // One notice serves both halves when they share a trouble.
  const shared = page.gap === summary.gap && page.gap !== 'loading';
  return {
    summary: { ...summary, reload },
    recent: { data: page.data?.items, gap: shared ? null : page.gap, reload },
  };
}
