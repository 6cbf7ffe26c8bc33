import type { Exact } from '../../domain/money';
import type { DayRange } from '../../domain/period';
import { type StoredItem, unpackItems } from '../database/invoiceLines';
import { prepared, queries, rowsOf, type Slot } from '../database/statement';
import type { List } from '../importing/Delivery';
import type { Books } from './Books';
import type { RecordKey } from './changes';

// What an import asks of the books before it changes them.

type Store = Pick<Books, 'db' | 'tin' | 'clock'>;

const selectInvoice = prepared((slot: Slot<RecordKey>) =>
  queries.selectFrom('invoices').select(['at', 'total']).where(slot.equal('tin', 'id')),
);

const selectItems = prepared((slot: Slot<RecordKey>) =>
  queries.selectFrom('invoices').select('items').where(slot.equal('tin', 'id')),
);

const idIn = (list: List) =>
  prepared((slot: Slot<RecordKey>) => queries.selectFrom(list).select('id').where(slot.equal('tin', 'id')));

const selectId = { users: idIn('users'), invoices: idIn('invoices'), expenses: idIn('expenses') };

export function isStored({ db, tin }: Store, list: List, id: string): boolean {
  return selectId[list](db, { tin, id }).length > 0;
}

export function storedInvoice({ db, tin }: Store, id: string): { at: number; total: Exact } | undefined {
  const [row] = selectInvoice(db, { tin, id });
  return row && { at: Number(row.at), total: row.total };
}

export function storedItems({ db, tin }: Store, id: string): StoredItem[] {
  return selectItems(db, { tin, id }).flatMap(({ items }) => unpackItems(items));
}

/** With no days, of all dates. */
export function storedIdsWithin(
  { db, tin, clock }: Store,
  list: 'invoices' | 'expenses',
  days: Partial<DayRange>,
): string[] {
  const { since, until } = clock.span(days);
  const query = queries
    .selectFrom(list)
    .select('id')
    .where('tin', '=', tin)
    .where('at', '>=', BigInt(since))
    .where('at', '<', BigInt(until));
  return rowsOf(db, query).map(({ id }) => id);
}
