import { commonPermissions } from '../../domain/permissions';
import { hasRecords, type StoredStore } from '../books/storeRow';
import { Fault } from '../Fault';
import { quoted } from '../printable';
import { StoreClock } from '../StoreClock';
import type { Delivery, StoreSettings } from './Delivery';
import { instantOf } from './writtenDate';
import type { Database } from 'better-sqlite3';

const SETTINGS = ['name', 'currency', 'timeZone', 'weekStartsOn', 'mobileAccess', 'accessLevel'] as const;

function nextSettings(
  db: Database,
  { tin, ...given }: Delivery['store'],
  before?: StoreSettings,
): StoreSettings {
  const missing = SETTINGS.filter((name) => (given[name] ?? before?.[name]) === undefined);
  if (missing.length > 0) {
    throw new Fault(
      `There is no store ${tin}. Make it with "store add", or give it whole:\n` +
        missing.map((name) => `store.${name}: is missing`).join('\n'),
    );
  }
  const merged = Object.fromEntries(SETTINGS.map((name) => [name, given[name] ?? before?.[name]]));
  const settings = merged as unknown as StoreSettings;
  if (before && before.currency !== settings.currency && hasRecords(db, tin)) {
    throw new Fault(
      `store.currency: ${quoted(settings.currency)} cannot replace ${quoted(before.currency)}, because the store has records`,
    );
  }
  return { ...settings, accessLevel: commonPermissions(settings.accessLevel) };
}

const later = (one: number | null, other: number | null): number | null =>
  one === null || other === null ? (one ?? other) : Math.max(one, other);

/** The store as a delivery leaves it: its settings, and how current it is. */
export function nextStore(
  db: Database,
  delivery: Delivery,
  before: StoredStore | undefined,
  { now, force }: { now: number; force: boolean },
): StoredStore {
  const settings = nextSettings(db, delivery.store, before?.settings);
  const clock = StoreClock.of(settings.timeZone);
  const { asOf = null, exportedAt: lastExport = null } = before ?? {};
  const exportedAt = delivery.exportedAt ? Math.min(instantOf(delivery.exportedAt, clock), now) : null;
  if (exportedAt !== null && lastExport !== null && exportedAt < lastExport && !force) {
    throw new Fault(
      `exportedAt: ${clock.write(exportedAt)} is earlier than ${clock.write(lastExport)}, which the store already has, so this file would undo newer changes. --force applies it anyway.`,
    );
  }
  const reportedUpTo = delivery.invoices.records ? (exportedAt ?? Math.min(delivery.modifiedAt, now)) : null;
  return { settings, asOf: later(asOf, reportedUpTo), exportedAt: later(lastExport, exportedAt) };
}
