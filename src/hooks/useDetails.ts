import type { Expense, Invoice, InvoiceSummary } from '../../domain/records';
import { listedRow, queries } from '../state/queries';
import type { Remote } from './remote';
import { useInView } from './useInView';
import { type Notice, useNotice } from './useNotice';
import { useRemote } from './useRemote';

type Detail<Data> = Remote<Data> & { notice: Notice | null };

/** A record is opened to act on it, so it is asked for each time, with the last answer on screen meanwhile. */
const ASK_ON_OPENING = { refetchOnMount: 'always' } as const;

/** Until the reply comes, a list's row may stand in for it, but not once the server has refused the record. */
function awaited({ data, gap }: Remote<unknown>): boolean {
  return data === undefined && gap !== 'denied' && gap !== 'missing';
}

/** `known` is what can be drawn now: the reply, or its row. */
export function useInvoice(id: string): Detail<Invoice> & { known: InvoiceSummary | undefined } {
  const invoice = useRemote({ ...queries.invoice(id), ...ASK_ON_OPENING }, useInView());
  const known = awaited(invoice) ? listedRow<InvoiceSummary>('invoices', id) : invoice.data;
  // A first load that fails has its retry row, right under the heading.
  const notice = useNotice([invoice.gap === 'offline' ? { ...invoice, data: known } : invoice]);
  return { ...invoice, known, notice };
}

/** An expense's row holds all of it, so the row needs no skeleton. */
export function useExpense(id: string): Detail<Expense> {
  const reply = useRemote({ ...queries.expense(id), ...ASK_ON_OPENING }, useInView());
  const row = awaited(reply) && listedRow<Expense>('expenses', id);
  const expense: Remote<Expense> = row
    ? { ...reply, data: row, gap: reply.gap === 'failed' ? 'failed' : null }
    : reply;
  return { ...expense, notice: useNotice([expense]) };
}
