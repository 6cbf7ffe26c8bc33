import { statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

const LOOK_EVERY_MS = 1000;

/**
 * Calls back when the file at `path` is no longer the database that is open. SQLite would go on reading the old one,
 * and with it users who have since been removed. Returns the way to stop watching.
 */
export function watchDatabase(path: string, onGone: () => void): () => void {
  const db = new Sqlite(path, { fileMustExist: true });
  const commits = (): unknown => db.pragma('data_version', { simple: true });
  const look = (): { identity: string; changedAt?: number; commits: unknown; atRest: boolean } => {
    const before = commits();
    const [log] = db.pragma('wal_checkpoint(noop)') as { busy: number; log: number; checkpointed: number }[];
    const file = statSync(path, { throwIfNoEntry: false });
    const after = commits();
    const atRest = !log?.busy && log?.log === log?.checkpointed && after === before;
    // A backup's schema has another version, which shows even where a commit hides that the file was written over.
    const identity = `${file?.dev} ${file?.ino} ${db.pragma('schema_version', { simple: true })}`;
    return { identity, changedAt: file?.mtimeMs, commits: after, atRest };
  };

  let last = look();
  const timer = setInterval(() => {
    try {
      const now = look();
      // With nothing left in its log and no commit since, SQLite has no cause to write to the file.
      const overwritten = last.atRest && now.commits === last.commits && now.changedAt !== last.changedAt;
      if (now.identity !== last.identity || overwritten) onGone();
      last = now;
    } catch {
      onGone();
    }
  }, LOOK_EVERY_MS).unref();

  return () => {
    clearInterval(timer);
    db.close();
  };
}
