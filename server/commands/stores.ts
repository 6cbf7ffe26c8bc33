import type { Database } from 'better-sqlite3';
import { PERMISSIONS } from '../../domain/permissions';
import { setSuspension, suspendedEmails, WHOLE_STORE } from '../auth/suspensions';
import { StoredUsers } from '../books/StoredUsers';
import { findStore, storeTins } from '../books/storeRow';
import type { Book } from '../database/tables';
import { Fault } from '../Fault';
import type { StoreSettings } from '../importing/Delivery';
import { counted, printable } from '../printable';
import { keptSum } from '../records/keptSum';
import { StoreClock } from '../StoreClock';
import { changeStore } from './changeStore';
import { ACCESS_LEVEL, CURRENCY, NAME, TIME_ZONE, TIN, WEEK_START, writePermissions } from './values';
import { requireStore, withRecords } from './withRecords';

type StoreOptions = { [Name in keyof StoreSettings]?: string };

function givenSettings(options: StoreOptions): Partial<StoreSettings> {
  return {
    name: NAME.optional(options.name),
    currency: CURRENCY.optional(options.currency),
    timeZone: TIME_ZONE.optional(options.timeZone),
    weekStartsOn: WEEK_START.optional(options.weekStartsOn),
    accessLevel: ACCESS_LEVEL.optional(options.accessLevel),
    mobileAccess: options.mobileAccess === undefined ? undefined : options.mobileAccess === 'on',
  };
}

function describe(db: Database, tin: string): string {
  const { settings, asOf } = requireStore(db, tin);
  const count = (book: Book): string => counted(Number(keptSum(db, tin, book).count), book.slice(0, -1));
  const books = (['invoices', 'credit notes', 'payments', 'expenses'] as const).map(count);
  const suspended = suspendedEmails(db, tin).includes(WHOLE_STORE);
  return [
    `${tin}  ${printable(settings.name)}${suspended ? '  (suspended)' : ''}`,
    `${settings.currency}, ${settings.timeZone}, weeks start on day ${settings.weekStartsOn}`,
    `Mobile access ${settings.mobileAccess ? 'on' : 'off'}; access level ${writePermissions(settings.accessLevel)}`,
    [...books, counted(new StoredUsers(db, tin).all.length, 'user')].join(', '),
    asOf === null
      ? 'No report from the back office yet'
      : `Reported up to ${StoreClock.of(settings.timeZone).write(asOf)}`,
  ].join('\n      ');
}

export async function addStore(givenTin: string | undefined, options: StoreOptions): Promise<void> {
  const given = givenSettings(options);
  const store = {
    tin: await TIN.required(givenTin),
    name: await NAME.required(options.name),
    currency: await CURRENCY.required(options.currency),
    timeZone: await TIME_ZONE.required(options.timeZone),
    weekStartsOn: given.weekStartsOn ?? 1,
    accessLevel: given.accessLevel ?? [...PERMISSIONS],
    mobileAccess: given.mobileAccess ?? true,
  };
  await withRecords('create', (db) => {
    db.transaction(() => {
      if (findStore(db, store.tin))
        throw new Fault(`There already is a store ${store.tin}. "store set" changes it.`);
      changeStore(db, store);
    }).immediate();
    console.log(
      `Created store ${store.tin}. Next, "user add" makes an account, and "import" brings in its records.`,
    );
  });
}

export async function setStore(givenTin: string | undefined, options: StoreOptions): Promise<void> {
  const store = { tin: await TIN.required(givenTin), ...givenSettings(options) };
  if (Object.keys(options).length === 0)
    throw new Fault('Name what to change, such as --name. "store set --help" lists the options.');
  await withRecords('change', (db) => {
    requireStore(db, store.tin);
    changeStore(db, store);
    console.log(`${describe(db, store.tin)}\nA later store file that gives these settings overrides them.`);
  });
}

export function listStores(): Promise<void> {
  return withRecords('read', (db) => {
    const stores = storeTins(db).map((tin) => describe(db, tin));
    console.log(stores.join('\n') || 'There are no stores. "store add" makes one.');
  });
}

export async function suspendStore(givenTin: string | undefined, suspended: boolean): Promise<void> {
  const tin = await TIN.required(givenTin);
  await withRecords('change', (db) => {
    requireStore(db, tin);
    setSuspension(db, tin, WHOLE_STORE, suspended);
    console.log(`Store ${tin} is ${suspended ? 'suspended until "store resume"' : 'not suspended'}.`);
  });
}
