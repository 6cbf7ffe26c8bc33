import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Database } from 'better-sqlite3';
import { findStore, type StoredStore } from '../books/storeRow';
import { openRecords } from '../database/open';
import { Fault } from '../Fault';
import { printable } from '../printable';
import { databasePath } from './settings';

/** A reader that is still on an old snapshot, such as a backup, is not waited for longer. */
const CHECKPOINT_WAIT_MS = 1000;

/** `change` and `read` need a database that exists; `create` makes one; `try` creates and upgrades nothing. */
type Purpose = 'read' | 'change' | 'create' | 'try';

const shownPath = (): string => printable(resolve(databasePath()));

export function existingDatabasePath(): string {
  if (existsSync(databasePath())) return databasePath();
  throw new Fault(
    `There is no database at ${shownPath()}. Set DATABASE_URL to yours, or begin with "store add".`,
  );
}

function openFor(purpose: Purpose): Database {
  if (purpose === 'read' || purpose === 'change') return openRecords(existingDatabasePath());
  const isNew = !existsSync(databasePath());
  if (purpose === 'try') return openRecords(isNew ? ':memory:' : databasePath(), { trial: true });
  const db = openRecords(databasePath());
  if (isNew) console.log(`Created the database ${shownPath()}`);
  return db;
}

/** Opens the records for the length of a command. */
export async function withRecords(
  purpose: Purpose,
  work: (db: Database) => Promise<void> | void,
): Promise<void> {
  const db = openFor(purpose);
  try {
    await work(db);
  } finally {
    if (purpose === 'change' || purpose === 'create') {
      // With its log emptied, the file is whole by itself, and the server can tell when it is written over.
      db.pragma(`busy_timeout = ${CHECKPOINT_WAIT_MS}`);
      db.pragma('wal_checkpoint(truncate)');
    }
    db.close();
  }
}

export function requireStore(db: Database, tin: string): StoredStore {
  const store = findStore(db, tin);
  if (!store) throw new Fault(`There is no store ${tin} in ${shownPath()}. "store add" makes one.`);
  return store;
}
