import { insertion, queries, statement } from '../database/statement';
import { Fault } from '../Fault';
import { quoted } from './checkStoreFile';
import type { ImportContext } from './ImportContext';
import type { StoreFile } from './storeFile';

const deleteStore = statement(({ tin }: { tin: string }) =>
  queries.deleteFrom('stores').where('tin', '=', tin).returning(['currency', 'time_zone']),
);

const insertStore = insertion('stores');

const selectAnyRecord = statement(({ tin }: { tin: string }) =>
  queries
    .selectFrom('invoices')
    .select('id')
    .where('tin', '=', tin)
    .unionAll(queries.selectFrom('expenses').select('id').where('tin', '=', tin))
    .limit(1),
);

export function writeStore({ db, tin, totals }: ImportContext, store: StoreFile['store']): void {
  const [before] = deleteStore(db, { tin });
  if (before && before.currency !== store.currency && selectAnyRecord(db, { tin }).length > 0) {
    throw new Fault(
      `store.currency: ${quoted(store.currency)} cannot replace ${quoted(before.currency)}, because the store has records`,
    );
  }
  if (before && before.time_zone !== store.timeZone) totals.recount();
  insertStore(db, {
    tin,
    name: store.name,
    currency: store.currency,
    time_zone: store.timeZone,
    week_starts_on: store.weekStartsOn,
    mobile_access: Number(store.mobileAccess),
    access_level: store.accessLevel.join(','),
  });
}
