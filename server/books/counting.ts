import type { Selectable } from 'kysely';
import { countedReturns, isCreditNote } from '../../domain/balance';
import type { CashList } from '../../domain/permissions';
import { unpackReturns } from '../database/invoiceLines';
import { eachRowOf, queries } from '../database/statement';
import type { CashColumns, Tables } from '../database/tables';
import type { Books } from './Books';
import type { Sign } from './KeptTotals';

// What each kind of record adds to the kept totals.

export const COUNTED_INVOICE = ['at', 'total', 'remaining', 'status', 'has_returns', 'returns'] as const;
export const COUNTED_CASH = ['at', 'amount', 'method_key', 'issuer_id'] as const;

type Counted<Columns, Names extends keyof Selectable<Columns>> = Omit<
  Pick<Selectable<Columns>, Names>,
  'at'
> & {
  at: number | bigint;
};

export function countInvoice(
  { totals }: Books,
  invoice: Counted<Tables['invoices'], (typeof COUNTED_INVOICE)[number]>,
  sign: Sign,
): void {
  const { at, total, remaining, status, has_returns } = invoice;
  const filters = { status, has_returns };
  totals.count(isCreditNote(invoice) ? 'credit notes' : 'invoices', filters, at, total, sign);
  if (status !== 'paid') totals.count('owed', filters, at, remaining, sign);
  if (!has_returns) return;
  for (const line of countedReturns(total, unpackReturns(invoice.returns)))
    totals.count('returns', {}, line.at, line.amount, sign);
}

export function countCash(
  { totals, options }: Books,
  list: CashList,
  record: Counted<CashColumns, (typeof COUNTED_CASH)[number]> & { type_key?: string },
  sign: Sign,
): void {
  const { method_key, issuer_id, type_key } = record;
  totals.count(list, { method_key, issuer_id, type_key }, record.at, record.amount, sign);
  options.touch(list, record);
}

/** Sorts the stored records into days anew. A new time zone needs this before anything else is counted. */
export function recount(books: Books): void {
  const { db, tin } = books;
  books.totals.clear();
  for (const row of eachRowOf(
    db,
    queries.selectFrom('invoices').select(COUNTED_INVOICE).where('tin', '=', tin),
  ))
    countInvoice(books, row, 1n);
  for (const row of eachRowOf(db, queries.selectFrom('payments').select(COUNTED_CASH).where('tin', '=', tin)))
    countCash(books, 'payments', row, 1n);
  const expenses = queries.selectFrom('expenses').select([...COUNTED_CASH, 'type_key']);
  for (const row of eachRowOf(db, expenses.where('tin', '=', tin))) countCash(books, 'expenses', row, 1n);
}
