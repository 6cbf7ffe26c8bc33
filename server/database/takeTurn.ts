import Sqlite from 'better-sqlite3';
import { LOCK_WAIT_MS } from './open';

/** Runs `work` while no other process holds this name. SQLite's lock ends with its process, so none is left stale. */
export async function takeTurn(lockPath: string, work: () => Promise<void>): Promise<void> {
  const lock = new Sqlite(lockPath, { timeout: LOCK_WAIT_MS });
  try {
    lock.exec('begin immediate');
    await work();
  } finally {
    lock.close();
  }
}
