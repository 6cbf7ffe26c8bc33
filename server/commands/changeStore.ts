import type { Database } from 'better-sqlite3';
import type { Delivery } from '../importing/Delivery';
import { importDelivery } from '../importing/importDelivery';

/** A command's change goes through the importer, so that its rules are written once. */
export function changeStore(db: Database, store: Delivery['store'], users: Delivery['users'] = {}): void {
  const nothingElse = { invoices: {}, expenses: {}, notes: [], modifiedAt: Date.now() };
  importDelivery(db, { store, users, ...nothingElse, placeOf: () => 'user' });
}
