import type { Expense, Invoice, InvoiceSummary } from '../../domain/records';
import { api } from '../state/api';
import { listedRow } from '../state/listedRecords';
import type { Remote } from './remote';
import { usePermission } from './usePermission';
import { useRemote } from './useRemote';

/** Until the reply comes, a list's row may stand in for it, but not once the server has refused the record. */
function awaited({ data, gap }: Remote<unknown>): boolean {
  return data === undefined && gap !== 'denied' && gap !== 'missing';
}

/** `known` is what can be drawn now: the reply, or its row. */
export function useInvoice(id: string): Remote<Invoice> & { known: InvoiceSummary | undefined } {
  const options = { permitted: usePermission('view_invoices'), alwaysFresh: true };
  const invoice = useRemote(['invoice', id], (caller) => api.invoice(caller, id), options);
  return { ...invoice, known: awaited(invoice) ? listedRow('invoice', id)?.row : invoice.data };
}

/** An expense's row holds all of it, so the row needs no skeleton. */
export function useExpense(id: string): Remote<Expense> {
  const options = { permitted: usePermission('view_expenses'), alwaysFresh: true };
  const expense = useRemote(['expense', id], (caller) => api.expense(caller, id), options);
  const row = awaited(expense) && listedRow('expense', id)?.row;
  return row ? { ...expense, data: row, gap: expense.gap === 'failed' ? 'failed' : null } : expense;
}
