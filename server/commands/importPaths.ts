import { statSync } from 'node:fs';
import * as z from 'zod';
import { batchesOf, isCsv } from '../importing/batches';
import type { ImportOptions } from '../importing/ImportOptions';
import { days } from '../storeFile/schema';
import { importBatch } from './importBatch';
import { importFolder } from './importFolder';
import { filePath, STORE, Value } from './values';
import { withRecords } from './withRecords';

const PATH = new Value('PATH', 'The file or folder to import', filePath);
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

/** Imports files and folders in order, and stops at a bad one, since later files may build on it. */
export async function importPaths(
  givenPaths: string[],
  given: Omit<ImportOptions, 'complete'> & { complete?: string },
): Promise<void> {
  const options = {
    ...given,
    store: STORE.optional(given.store),
    complete: COMPLETE.optional(given.complete),
  };
  const paths = givenPaths.length > 0 ? givenPaths : [await PATH.required(undefined)];
  const batches = batchesOf(paths, (path) => isCsv(path) && !isFolder(path));
  await withRecords(options.dryRun ? 'try' : 'create', async (db) => {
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
