import type { Database } from 'better-sqlite3';
import { prepared, queries, type Slot } from './statement';

// A credit note is settled on the invoice that it names, while that is in the store and is no credit note itself.

/** The credit notes that name an invoice, oldest first. */
export const selectNotesNaming = prepared((slot: Slot<{ tin: string; credit_for: string }>) =>
  queries
    .selectFrom('invoices')
    .select(['id', 'number', 'at', 'total', 'own_paid as paid'])
    .where(slot.equal('tin', 'credit_for'))
    .orderBy('at')
    .orderBy('sort_key')
    .orderBy('id'),
);

const selectCredited = prepared((slot: Slot<{ tin: string; id: string }>) =>
  queries
    .selectFrom('invoices')
    .select(['id', 'number'])
    .where(slot.equal('tin', 'id'))
    .where('total', '>=', 0n),
);

/** The invoice that a credit note's `credit_for` settles it on, if there is one. */
export function creditedInvoice(
  db: Database,
  tin: string,
  creditFor: string | null,
): { id: string; number: string } | null {
  return creditFor === null ? null : (selectCredited(db, { tin, id: creditFor })[0] ?? null);
}
