import { randomBytes } from 'node:crypto';
import type { Database } from 'better-sqlite3';
import type { Weekday } from '../../domain/period';
import { commonPermissions } from '../../domain/permissions';
import { execute, queries, rowsOf } from '../database/statement';
import type { StoreSettings } from '../importing/Delivery';

export interface StoredStore {
  settings: StoreSettings;
  /** The instant up to which the back office has reported. */
  asOf: number | null;
  /** The latest `exportedAt` that has been applied. */
  exportedAt: number | null;
}

export function storeTins(db: Database): string[] {
  return rowsOf(db, queries.selectFrom('stores').select('tin').orderBy('tin')).map(({ tin }) => tin);
}

export function findStore(db: Database, tin: string): StoredStore | undefined {
  const [row] = rowsOf(db, queries.selectFrom('stores').selectAll().where('tin', '=', tin));
  if (!row) return undefined;
  const settings = {
    name: row.name,
    currency: row.currency,
    timeZone: row.time_zone,
    weekStartsOn: Number(row.week_starts_on) as Weekday,
    mobileAccess: Boolean(row.mobile_access),
    accessLevel: commonPermissions(row.access_level.split(',')),
  };
  const instant = (value: bigint | null): number | null => (value === null ? null : Number(value));
  return { settings, asOf: instant(row.as_of), exportedAt: instant(row.exported_at) };
}

export function hasRecords(db: Database, tin: string): boolean {
  return rowsOf(db, queries.selectFrom('totals').select('day').where('tin', '=', tin).limit(1)).length > 0;
}

export function writeStore(db: Database, tin: string, { settings, asOf, exportedAt }: StoredStore): void {
  const columns = {
    name: settings.name,
    currency: settings.currency,
    time_zone: settings.timeZone,
    week_starts_on: settings.weekStartsOn,
    mobile_access: Number(settings.mobileAccess),
    access_level: settings.accessLevel.join(','),
    as_of: asOf,
    exported_at: exportedAt,
  };
  execute(
    db,
    queries
      .insertInto('stores')
      .values({ tin, revision: '', ...columns })
      .onConflict((conflict) => conflict.column('tin').doUpdateSet(columns)),
  );
}

/** Random, so that a restored backup never comes to an old revision with other records. */
export function newRevision(db: Database, tin: string): void {
  const revision = randomBytes(9).toString('base64url');
  execute(db, queries.updateTable('stores').set({ revision }).where('tin', '=', tin));
}
