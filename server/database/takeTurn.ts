import Sqlite, { type Database } from 'better-sqlite3';
import { Fault, messageOf } from '../Fault';
import { printable } from '../printable';
import { LOCK_WAIT_MS } from './open';

function take(lockPath: string): Database {
  try {
    return new Sqlite(lockPath, { timeout: LOCK_WAIT_MS }).exec('begin immediate');
  } catch (error) {
    throw new Fault(`Cannot take the lock ${printable(lockPath)}: ${messageOf(error)}`);
  }
}

/** Runs `work` while no other process holds this name. SQLite's lock ends with its process, so none is left stale. */
export async function takeTurn(lockPath: string, work: () => Promise<void>): Promise<void> {
  const lock = take(lockPath);
  try {
    await work();
  } finally {
    lock.close();
  }
}
