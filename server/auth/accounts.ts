import type { Database } from 'better-sqlite3';
import { sql } from 'kysely';
import type { Weekday } from '../../domain/period';
import { commonPermissions, type Permission } from '../../domain/permissions';
import { prepared, queries, type Slot } from '../database/statement';
import { Refusal } from '../Refusal';
import { StoreClock } from '../StoreClock';
import { suspended, WHOLE_STORE } from './suspensions';

/** A user in their store, as the database has them now. */
export interface Account {
  tin: string;
  storeName: string;
  currency: string;
  clock: StoreClock;
  weekStartsOn: Weekday;
  userId: string;
  email: string;
  role: string;
  permissions: Permission[];
  revision: string;
  /** The instant up to which the back office has reported. */
  asOf: number | null;
}

/** Whom a token was issued to, and under which password. */
export interface Holder {
  tin: string;
  user_id: string;
  credential: string;
}

const selectLogin = prepared((slot: Slot<{ tin: string; email: string }>) =>
  queries
    .selectFrom('stores')
    .leftJoin('users', (join) =>
      join.onRef('users.tin', '=', 'stores.tin').on('users.email', '=', slot('email')),
    )
    .select(['users.id', 'password_hash', 'credential'])
    .where('stores.tin', '=', slot('tin')),
);

const selectAccount = prepared((slot: Slot<Holder>) =>
  queries
    .selectFrom('users')
    .innerJoin('stores', 'stores.tin', 'users.tin')
    .select(['name', 'currency', 'time_zone', 'week_starts_on', 'mobile_access', 'access_level'])
    .select(['revision', 'as_of', 'email', 'role', 'active', 'permissions'])
    .select([suspended(WHOLE_STORE).as('store_suspended'), suspended(sql.ref('users.email')).as('suspended')])
    .where('users.tin', '=', slot('tin'))
    .where('users.id', '=', slot('user_id'))
    .where(slot.equal('credential')),
);

/** The user who has this email, or null. Refuses an unknown store. */
export function findLogin(
  db: Database,
  tin: string,
  email: string,
): { holder: Holder; passwordHash: string } | null {
  const [row] = selectLogin(db, { tin, email });
  if (!row) throw new Refusal('store_not_found', 'No store has this TIN.');
  if (row.id === null || row.credential === null || row.password_hash === null) return null;
  return { holder: { tin, user_id: row.id, credential: row.credential }, passwordHash: row.password_hash };
}

/** Reads the holder's account afresh, and refuses one that may no longer use the app. */
export function admit(db: Database, holder: Holder): Account {
  const [row] = selectAccount(db, holder);
  if (!row) throw new Refusal('unauthorized', 'This sign-in has ended.');
  if (!row.mobile_access || row.store_suspended)
    throw new Refusal('mobile_disabled', 'Mobile access is not enabled for this store.');
  if (!row.active || row.suspended) throw new Refusal('inactive', 'This account is inactive.');
  return {
    tin: holder.tin,
    storeName: row.name,
    currency: row.currency,
    clock: StoreClock.of(row.time_zone),
    weekStartsOn: Number(row.week_starts_on) as Weekday,
    userId: holder.user_id,
    email: row.email,
    role: row.role,
    permissions: commonPermissions(row.permissions.split(','), row.access_level.split(',')),
    revision: row.revision,
    asOf: row.as_of === null ? null : Number(row.as_of),
  };
}
