import { openRecords } from '../database/open';
import { codeOf, Fault, messageOf } from '../Fault';
import { type ImportCounts, importStore } from '../importing/importStore';
import { readStoreFile } from '../importing/readStoreFile';

const PROGRESS_EVERY = 10_000;

function listCounts(counts: ImportCounts['written' | 'deleted']): string {
  return Object.entries(counts)
    .map(([kind, count]) => `${count} ${count === 1 ? kind.slice(0, -1) : kind}`)
    .join(', ');
}

function explain(error: unknown): string {
  if (error instanceof Fault) return error.message;
  if (codeOf(error)?.startsWith('SQLITE_')) return `the database refused it: ${messageOf(error)}`;
  throw error;
}

/** Imports files in order, and stops at a bad one, since later files may build on it. */
export function importFiles(databasePath: string, paths: string[]): void {
  const db = openRecords(databasePath);
  try {
    // Room for the indexes that a large file touches all over.
    db.pragma('cache_size = -65536');
    for (const [index, path] of paths.entries()) {
      try {
        const file = readStoreFile(path);
        const { written, deleted } = importStore(db, file, (count) => {
          if (count % PROGRESS_EVERY === 0)
            console.error(`${path}: ${count} of ${file.invoices.length} invoices`);
        });
        console.log(
          `${path}: store ${file.store.tin}: wrote ${listCounts(written)}; deleted ${listCounts(deleted)}`,
        );
      } catch (error) {
        const later = index < paths.length - 1 ? ', nor from the files after it' : '';
        throw new Fault(`${path}: ${explain(error)}\nNothing was imported from this file${later}.`);
      }
    }
  } finally {
    db.close();
  }
}
