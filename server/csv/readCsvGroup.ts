import type { Database } from 'better-sqlite3';
import type { DeliveredList, Delivery } from '../importing/Delivery';
import type { ImportOptions } from '../importing/ImportOptions';
import type { StoreClock } from '../StoreClock';
import { applyColumnOptions, parseColumnOption } from './files/columnOptions';
import type { FileKind } from './columns';
import { Group } from './Group';
import { notesOnReading } from './files/notesOnReading';
import { type CsvFile, openFiles } from './files/openFiles';
import { readExpenses } from './readExpenses';
import { Readings } from './files/Reading';
import { readInvoices } from './sales/readInvoices';
import { placeName } from './rows/Row';
import { settleLayouts } from './files/settleLayouts';
import { settleNotation } from './files/settleNotation';
import { checkEditedExpenses, checkReusedNumbers, joinStoredLines, notesOnLacking } from './storedBooks';

/** Reads CSV files that are imported together. It may ask questions, so call it outside any transaction. */
export async function readCsvGroup(
  db: Database,
  store: { tin: string; currency: string; clock: StoreClock },
  paths: string[],
  options: ImportOptions,
): Promise<Delivery> {
  const { complete, force = false, paidInFull = false } = options;
  const group = new Group(store.currency, store.clock);
  const readings = new Readings(db, store.tin);
  const columnOptions = (options.column ?? []).map(parseColumnOption);
  const mapped = columnOptions.map(({ header }) => header);

  const opened = await openFiles(paths, readings, mapped, options.encoding);
  applyColumnOptions(opened, columnOptions);
  const files = await settleNotation(await settleLayouts(opened, paidInFull), group.reader, options);

  const invoices = readInvoices(files, group);
  const expenses = readExpenses(files, group, force);
  group.faults.throwIfAny();
  // The records point to their files until they are written, which needs the room.
  for (const file of files) file.text = '';

  const ofKind = (kind: FileKind): CsvFile[] => files.filter((file) => file.kind === kind);
  const listOf = <Item>(kind: FileKind, { records, withdrawn }: DeliveredList<Item>): DeliveredList<Item> =>
    ofKind(kind).length > 0 ? { records, withdrawn, complete } : {};
  return {
    store: { tin: store.tin },
    modifiedAt: Math.max(0, ...ofKind('sales').map(({ modifiedAt }) => modifiedAt)),
    users: {},
    invoices: listOf('sales', invoices),
    expenses: listOf('expenses', expenses),
    notes: [...notesOnReading(files), ...group.vocabulary.notes(), ...group.tally.notes()],
    placeOf(list, id) {
      const place = (list === 'invoices' ? invoices.marks : expenses.rows).get(id);
      return place ? placeName(place) : list;
    },
    beforeWriting(view) {
      if (!force) {
        checkReusedNumbers(view, invoices.marks);
        checkEditedExpenses(view, expenses, complete);
      }
      const notesOnLines = joinStoredLines(view, invoices);
      readings.save(view.db, view.tin);
      return [
        ...notesOnLines,
        ...notesOnLacking(view, 'invoices', invoices.days.range, invoices.marks, complete),
        ...notesOnLacking(view, 'expenses', expenses.days.range, expenses.rows, complete),
      ];
    },
  };
}
