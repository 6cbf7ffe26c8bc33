import type { InfiniteData } from '@tanstack/react-query';
import type { Expense, InvoiceSummary, Page } from '../../domain/records';
import { queryClient } from './queryClient';

// A record can be in the cache twice: as a list's row, and as a detail.

interface Rows {
  invoice: InvoiceSummary;
  expense: Expense;
}

const LIST_OF = { invoice: 'invoices', expense: 'expenses' };

/** The record's row in the list that was loaded last. */
export function listedRow<Kind extends keyof Rows>(
  kind: Kind,
  id: string,
): { row: Rows[Kind]; loadedAt: number } | undefined {
  const lists = queryClient.getQueryCache().findAll({ queryKey: [LIST_OF[kind]] });
  for (const { state } of lists.sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)) {
    const data = state.data as Page<Rows[Kind]> | InfiniteData<Page<Rows[Kind]>> | undefined;
    for (const page of data && 'pages' in data ? data.pages : [data]) {
      const row = page?.items.find((item) => item.id === id);
      if (row) return { row, loadedAt: state.dataUpdatedAt };
    }
  }
  return undefined;
}

/** Forgets a detail that a newer row contradicts, so that opening it cannot flash an old balance. */
export function dropOutdatedDetail(kind: keyof Rows, id: string): void {
  const queryKey = [kind, id];
  const detail = queryClient.getQueryState<Record<string, unknown>>(queryKey);
  const listed = listedRow(kind, id);
  if (!detail || !listed || listed.loadedAt < detail.dataUpdatedAt) return;
  if (Object.entries(listed.row).some(([field, value]) => detail.data?.[field] !== value)) {
    void queryClient.resetQueries({ queryKey });
  }
}
