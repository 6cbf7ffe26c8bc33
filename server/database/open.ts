import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite, { type Database } from 'better-sqlite3';
import { codeOf, Fault, messageOf } from '../Fault';
import { printable } from '../printable';
import { carryOver } from './carryOver';
import { type Migration, RECORD_MIGRATIONS, TOKEN_MIGRATIONS } from './migrations';

/** An import queues behind another for this long. Readers never wait. */
export const LOCK_WAIT_MS = 30 * 60_000;

const formatOf = (db: Database): number => Number(db.pragma('user_version', { simple: true }));

function refuseUnknownFile(db: Database, migrations: Migration[]): void {
  const format = formatOf(db);
  if (format > migrations.length) {
    throw new Error(
      `it was written by a newer release (format ${format}; this one reads up to ${migrations.length}). Upgrade store-companion.`,
    );
  }
  // One statement, since another import may be creating the tables at this moment.
  if (db.prepare('select 1 from sqlite_schema, pragma_user_version where user_version = 0').get()) {
    throw new Error("it holds another program's tables.");
  }
}

function migrate(db: Database, migrations: Migration[]): void {
  // Checked before taking the write lock, so that a server can start during an import.
  if (formatOf(db) === migrations.length) return;
  db.transaction(() => {
    for (const step of migrations.slice(formatOf(db)).flat()) db.exec(step.compile().sql);
    carryOver(db);
    db.pragma(`user_version = ${migrations.length}`);
  }).immediate();
}

function switchToWal(db: Database): void {
  // When two processes create the file together, SQLite refuses one at once where it would usually wait.
  for (;;) {
    try {
      db.pragma('journal_mode = WAL');
      return;
    } catch (error) {
      if (codeOf(error) !== 'SQLITE_BUSY') throw error;
    }
  }
}

/** All that is done to the database from here on is undone when it closes. It holds the write lock till then. */
export function beginTrial(db: Database): void {
  if (!db.inTransaction) db.exec('begin immediate');
}

function open(path: string, migrations: Migration[], trial: boolean): Database {
  let db: Database | undefined;
  try {
    mkdirSync(dirname(path), { recursive: true });
    db = new Sqlite(path, { timeout: LOCK_WAIT_MS }).defaultSafeIntegers();
    refuseUnknownFile(db, migrations);
    switchToWal(db);
    db.pragma('synchronous = FULL');
    db.pragma(`journal_size_limit = ${16 * 1024 * 1024}`);
    if (trial && formatOf(db) < migrations.length) beginTrial(db);
    migrate(db, migrations);
    return db;
  } catch (error) {
    db?.close();
    throw new Fault(`Cannot open the database ${printable(path)}: ${messageOf(error)}`);
  }
}

/** On trial, a migration is not kept. */
export function openRecords(path: string, { trial = false }: { trial?: boolean } = {}): Database {
  return open(path, RECORD_MIGRATIONS, trial);
}

/** Tokens have a file of their own, so that a sign-in never waits for an import's write lock. */
export function openTokens(recordsPath: string): Database {
  return open(`${recordsPath}.tokens`, TOKEN_MIGRATIONS, false);
}
