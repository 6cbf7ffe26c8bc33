import type { Database } from 'better-sqlite3';
import { readCsvGroup } from '../csv/readCsvGroup';
import { beginTrial } from '../database/open';
import { explain, Fault } from '../Fault';
import { isCsv } from '../importing/batches';
import type { Delivery } from '../importing/Delivery';
import { importDelivery } from '../importing/importDelivery';
import type { ImportOptions } from '../importing/ImportOptions';
import { report } from '../importing/report';
import { readSourceFile, textOf } from '../importing/sourceFile';
import { counted, printable } from '../printable';
import { StoreClock } from '../StoreClock';
import { parseJson } from '../storeFile/parseJson';
import { readStoreFile } from '../storeFile/readStoreFile';
import { STORE } from './values';
import { requireStore } from './withRecords';

const PROGRESS_EVERY = 10_000;
const SHOWN_PATHS = 5;

async function readCsv(db: Database, paths: string[], options: ImportOptions): Promise<Delivery> {
  const tin = await STORE.required(options.store);
  const { currency, timeZone } = requireStore(db, tin).settings;
  return readCsvGroup(db, { tin, currency, clock: StoreClock.of(timeZone) }, paths, options);
}

async function readJson(path: string, { encoding, store, complete }: ImportOptions): Promise<Delivery> {
  const file = await readSourceFile(path);
  const delivery = readStoreFile(parseJson(textOf(file, encoding)), file.modifiedAt);
  if (store && delivery.store.tin !== store)
    throw new Fault(`store.tin: the file is for store ${delivery.store.tin}, and --store says ${store}`);
  if (complete)
    delivery.notes.push('Not used: --complete, which is for CSV. A store file says "complete" itself.');
  return delivery;
}

function namesOf(paths: string[]): string {
  const shown = paths.slice(0, SHOWN_PATHS).map(printable).join(', ');
  return paths.length > SHOWN_PATHS
    ? `${shown} and ${counted(paths.length - SHOWN_PATHS, 'more file')}`
    : shown;
}

const indented = (lines: string[]): string => lines.map((line) => `\n  ${line}`).join('');

/** Imports a store file or a group of CSV files in one transaction, and prints its report. */
export async function importBatch(
  db: Database,
  paths: string[],
  options: ImportOptions,
  { isLast, beforeCommit }: { isLast: boolean; beforeCommit?: () => void },
): Promise<void> {
  const names = namesOf(paths);
  const [first = ''] = paths;
  try {
    const delivery = await (isCsv(first) ? readCsv(db, paths, options) : readJson(first, options));
    if (options.dryRun) beginTrial(db);
    const outcome = importDelivery(db, delivery, {
      force: options.force,
      beforeCommit,
      onInvoiceWritten: (count, of) => {
        if (count % PROGRESS_EVERY === 0) console.error(`${names}: ${count} of ${of} invoices`);
      },
    });
    const heading = `${options.dryRun ? 'Would import' : 'Imported'} ${names} into store ${delivery.store.tin}`;
    console.log(heading + indented(report(delivery, outcome)));
  } catch (error) {
    const cause = explain(error);
    if (cause === undefined) throw error;
    const later = isLast ? '' : ', nor from the files after it';
    throw new Fault(`Nothing was imported from ${names}${later}:${indented(cause.split('\n'))}`);
  }
}
