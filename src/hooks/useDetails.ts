import type { InfiniteData } from '@tanstack/react-query';
import type { ListName } from '../../domain/permissions';
import type { Expense, Invoice, InvoiceSummary, Page } from '../../domain/records';
import { api } from '../state/api';
import { queryClient } from '../state/queryClient';
import type { Remote } from './remote';
import { usePermission } from './usePermission';
import { useRemote } from './useRemote';

/** The record's row in the list that was loaded last, unless the server has since refused the record. */
function standIn<Row extends { id: string }>(
  { gap }: Remote<unknown>,
  list: ListName,
  id: string,
): Row | undefined {
  if (gap === 'denied' || gap === 'missing') return undefined;
  const queries = queryClient.getQueryCache().findAll({ queryKey: [list] });
  for (const { state } of queries.sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)) {
    const data = state.data as Page<Row> | InfiniteData<Page<Row>> | undefined;
    for (const page of data && 'pages' in data ? data.pages : [data]) {
      const row = page?.items.find((item) => item.id === id);
      if (row) return row;
    }
  }
  return undefined;
}

/** `known` is what can be drawn now: the reply, or until it comes, the row that a list already holds. */
export function useInvoice(id: string): Remote<Invoice> & { known: InvoiceSummary | undefined } {
  const options = { permitted: usePermission('view_invoices'), alwaysFresh: true };
  const invoice = useRemote(['invoice', id], (caller) => api.invoice(caller, id), options);
  return { ...invoice, known: invoice.data ?? standIn<InvoiceSummary>(invoice, 'invoices', id) };
}

/** A list's row holds the whole expense, so it is shown until the reply comes. */
export function useExpense(id: string): Remote<Expense> {
  const options = { permitted: usePermission('view_expenses'), alwaysFresh: true };
  const expense = useRemote(['expense', id], (caller) => api.expense(caller, id), options);
  const row = expense.data ? undefined : standIn<Expense>(expense, 'expenses', id);
  return row ? { ...expense, data: row, gap: expense.gap === 'failed' ? 'failed' : null } : expense;
}
