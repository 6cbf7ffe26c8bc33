import { type RawBuilder, sql } from 'kysely';

/** The email under which a store's own suspension is kept. */
export const WHOLE_STORE = '';

/** For a query on `stores`: 1 where this email is suspended in the store. */
export function suspended(email: string | RawBuilder<unknown>): RawBuilder<bigint> {
  return sql`exists (select 1 from suspensions where suspensions.tin = stores.tin and suspensions.email = ${email})`;
}
