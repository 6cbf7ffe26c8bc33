import { isCreditNote, type Standing, standingOf, standingOfSettledNote } from '../../domain/balance';
import { creditedInvoice, selectNotesNaming } from '../database/creditLinks';
import { unpackReturns } from '../database/invoiceLines';
import { prepared, queries, type Slot } from '../database/statement';
import type { Tables } from '../database/tables';
import type { Books } from './Books';
import type { RecordKey } from './changes';
import { COUNTED_INVOICE, countInvoice } from './counting';

const STANDING = ['returned', 'paid', 'remaining', 'overpaid', 'status', 'has_returns'] as const;
type StandingColumns = Pick<Tables['invoices'], (typeof STANDING)[number]>;

const selectInvoice = prepared((slot: Slot<RecordKey>) =>
  queries
    .selectFrom('invoices')
    .select(['credit_for', 'own_paid', ...COUNTED_INVOICE])
    .where(slot.equal('tin', 'id')),
);

const updateStanding = prepared((slot: Slot<RecordKey & StandingColumns>) =>
  queries
    .updateTable('invoices')
    .set(Object.fromEntries(STANDING.map((column) => [column, slot(column)])))
    .where(slot.equal('tin', 'id')),
);

export function standingColumns({
  returned,
  paid,
  remaining,
  overpaid,
  status,
  hasReturns,
}: Standing): StandingColumns {
  return { returned, paid, remaining, overpaid, status, has_returns: BigInt(hasReturns) };
}

function settle(books: Books, id: string): void {
  const { db, tin } = books;
  const [before] = selectInvoice(db, { tin, id });
  if (!before) return;
  const own = { total: before.total, paid: before.own_paid, returns: unpackReturns(before.returns) };
  const standing = standingColumns(
    creditedInvoice(db, tin, before.credit_for)
      ? standingOfSettledNote(own)
      : standingOf(own, isCreditNote(own) ? [] : selectNotesNaming(db, { tin, credit_for: id })),
  );
  countInvoice(books, before, -1n);
  countInvoice(books, { ...before, ...standing }, 1n);
  updateStanding(db, { tin, id, ...standing });
}

/** Works out anew both ends of each credit link that these written or removed invoices are part of. */
export function settleCreditNotes(books: Books, touched: { id: string; credit_for: string | null }[]): void {
  const unsettled = new Set<string>();
  for (const { id, credit_for } of touched) {
    if (credit_for !== null) unsettled.add(id).add(credit_for);
    for (const note of selectNotesNaming(books.db, { tin: books.tin, credit_for: id }))
      unsettled.add(id).add(note.id);
  }
  for (const id of unsettled) settle(books, id);
}
