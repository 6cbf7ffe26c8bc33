import { realpathSync, statSync } from 'node:fs';
import type { Database } from 'better-sqlite3';
import * as z from 'zod';
import { takeTurn } from '../database/takeTurn';
import { batchesOf, isCsv } from '../importing/batches';
import type { ImportOptions } from '../importing/ImportOptions';
import { Inbox } from '../importing/Inbox';
import { printable } from '../printable';
import { days } from '../storeFile/schema';
import { importBatch } from './importBatch';
import { STORE, Value } from './values';
import { withRecords } from './withRecords';

const COMPLETE = new Value(
  '--complete',
  'The days that the files hold whole',
  z.string().transform((text, context) => {
    const [from, to, ...rest] = text.split('..');
    const range = rest.length === 0 ? days.safeParse({ from, to }).data : undefined;
    if (!range) context.addIssue('must be a first and a last day, such as 2027-01-01..2027-01-31');
    return range;
  }),
);

const isFolder = (path: string): boolean => Boolean(statSync(path, { throwIfNoEntry: false })?.isDirectory());

async function importFolder(
  db: Database,
  folder: string,
  options: ImportOptions,
  isLast: boolean,
): Promise<void> {
  const inbox = new Inbox(db, folder);
  const applyAll = async (): Promise<void> => {
    const moveApplied = (): void => (options.dryRun ? undefined : inbox.moveApplied());
    moveApplied();
    const { ready, waiting } = inbox.plan();
    for (const batch of ready) {
      await importBatch(
        db,
        batch.map(({ path }) => path),
        options,
        {
          isLast: isLast && batch === ready.at(-1) && waiting.length === 0,
          beforeCommit: () => inbox.noteApplied(batch),
        },
      );
      moveApplied();
    }
    if (waiting.length > 0)
      console.log(
        `Left for the next run, as one may be half written: ${waiting.map(({ path }) => printable(path)).join(', ')}`,
      );
  };
  await (options.dryRun ? applyAll() : takeTurn(`${realpathSync(db.name)}.lock`, applyAll));
}

/** Imports files and folders in order, and stops at a bad one, since later files may build on it. */
export function importPaths(
  paths: string[],
  given: Omit<ImportOptions, 'complete'> & { complete?: string },
): Promise<void> {
  const options = {
    ...given,
    store: STORE.optional(given.store),
    complete: COMPLETE.optional(given.complete),
  };
  const batches = batchesOf(paths, (path) => isCsv(path) && !isFolder(path));
  return withRecords(options.dryRun ? 'try' : 'create', async (db) => {
    // Room for the indexes that a large file touches all over.
    db.pragma('cache_size = -65536');
    for (const batch of batches) {
      const [first = ''] = batch;
      const isLast = batch === batches.at(-1);
      await (isFolder(first)
        ? importFolder(db, first, options, isLast)
        : importBatch(db, batch, options, { isLast }));
    }
    if (options.dryRun) console.log('This was a dry run, so nothing was kept.');
  });
}
