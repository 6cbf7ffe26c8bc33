import type { Database } from 'better-sqlite3';
import { type RawBuilder, sql } from 'kysely';
import { newRevision } from '../books/storeRow';
import { queries, rowsOf } from '../database/statement';

/** The email under which a store's own suspension is kept. */
export const WHOLE_STORE = '';

/** For a query on `stores`: 1 where this email is suspended in the store. */
export function suspended(email: string | RawBuilder<unknown>): RawBuilder<bigint> {
  return sql`exists (select 1 from suspensions where suspensions.tin = stores.tin and suspensions.email = ${email})`;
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
