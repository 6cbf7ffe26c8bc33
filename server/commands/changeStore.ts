import type { Database } from 'better-sqlite3';
import { newRevision } from '../books/writeStore';
import { queries, rowsOf } from '../database/statement';
import type { Delivery } from '../importing/Delivery';
import { importDelivery } from '../importing/importDelivery';

/** A command's change goes through the importer, so that its rules are written once. */
export function changeStore(db: Database, store: Delivery['store'], users: Delivery['users'] = {}): void {
  const nothingElse = { invoices: {}, expenses: {}, notes: [], modifiedAt: Date.now() };
  importDelivery(db, { store, users, ...nothingElse, placeOf: () => 'user' });
}

export function suspendedEmails(db: Database, tin: string): string[] {
  return rowsOf(db, queries.selectFrom('suspensions').select('email').where('tin', '=', tin)).map(
    ({ email }) => email,
  );
}

export function setSuspension(db: Database, tin: string, email: string, suspended: boolean): void {
  const change = suspended
    ? queries.insertInto('suspensions').orIgnore().values({ tin, email }).returning('tin')
    : queries
        .deleteFrom('suspensions')
        .where((eb) => eb.and({ tin, email }))
        .returning('tin');
  db.transaction(() => {
    if (rowsOf(db, change).length > 0) newRevision(db, tin);
  }).immediate();
}
