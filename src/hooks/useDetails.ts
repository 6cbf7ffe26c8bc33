import { LIST_PERMISSION } from '../../domain/permissions';
import { type Expense, type Invoice, type InvoiceSummary, invoiceSummarySchema } from '../../domain/records';
import { api } from '../state/api';
import { detailKey, learningFromDetail, listedRow } from '../state/listedRecords';
import { read } from '../state/read';
import type { Remote } from './remote';
import { useRemote } from './useRemote';

/** Until the reply comes, a list's row may stand in for it, but not once the server has refused the record. */
function awaited({ data, gap }: Remote<unknown>): boolean {
  return data === undefined && gap !== 'denied' && gap !== 'missing';
}

/** `known` is what can be drawn now: the reply, or its row. */
export function useInvoice(id: string): Remote<Invoice> & { known: InvoiceSummary | undefined } {
  const load = (signal: AbortSignal): Promise<Invoice> => {
    const reply = read((caller) => api.invoice(caller, id), signal);
    return learningFromDetail('invoices', id, reply, (detail) => invoiceSummarySchema.parse(detail));
  };
  const invoice = useRemote(detailKey('invoices', id), load, {
    needs: LIST_PERMISSION.invoices,
    alwaysFresh: true,
  });
  return { ...invoice, known: awaited(invoice) ? listedRow<InvoiceSummary>('invoices', id) : invoice.data };
}

/** An expense's row holds all of it, so the row needs no skeleton. */
export function useExpense(id: string): Remote<Expense> {
  const load = (signal: AbortSignal): Promise<Expense> => {
    const reply = read((caller) => api.expense(caller, id), signal);
    return learningFromDetail('expenses', id, reply);
  };
  const expense = useRemote(detailKey('expenses', id), load, {
    needs: LIST_PERMISSION.expenses,
    alwaysFresh: true,
  });
  const row = awaited(expense) && listedRow<Expense>('expenses', id);
  return row ? { ...expense, data: row, gap: expense.gap === 'failed' ? 'failed' : null } : expense;
}
