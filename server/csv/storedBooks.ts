import type { DayRange } from '../../domain/period';
import { storedIdsWithin, storedInvoice, storedItems } from '../books/stored';
import type { StoreView } from '../importing/Delivery';
import { counted, quoted } from '../printable';
import { dayText } from './days';
import { type GroupExpenses, isKnownByContent } from './readExpenses';
import { cellName } from './rows/Row';
import { addsUp, sumOfLines } from './sales/lines';
import type { GroupInvoices } from './sales/readInvoices';
import { clashOf, type SaleMark } from './sales/SaleMark';
import { Tally } from './Tally';

const asOption = ({ from, to }: DayRange): string => `--complete ${from}..${to}`;

/** A till that starts its numbers again would otherwise overwrite, or void, last year's invoices. */
export function checkReusedNumbers(store: StoreView, marks: Map<string, SaleMark>): void {
  for (const [number, mark] of marks) {
    const stored = storedInvoice(store, number);
    if (!stored) continue;
    const day = store.clock.dayOf(stored.at);
    const clash = clashOf(mark, { day, sign: Math.sign(Number(stored.total)) });
    if (!clash) continue;
    store.faults.add(`stored number ${clash}`, () => {
      const what = `${stored.total < 0n ? 'a credit note' : 'an invoice'} of ${dayText(day)}`;
      return `${cellName(mark, 'number')}: the store has ${quoted(number)} as ${what}, so this one has another ${clash}. If it corrects that one, add --force; if the till reused the number, give it another`;
    });
  }
}

/** An invoice that comes without lines keeps the stored ones, so a missing tax is the sum of theirs. Gives notes. */
export function joinStoredLines(store: StoreView, { records, untaxed }: GroupInvoices): string[] {
  const tally = new Tally();
  for (const invoice of records) {
    if (invoice.items) continue;
    const lines = storedItems(store, invoice.id);
    const linesTotal = sumOfLines(lines, 'lineTotal');
    if (linesTotal === null) continue;
    if (!addsUp(linesTotal, invoice.total))
      tally.add('Invoices whose lines, kept from before, do not add up to their total', () =>
        quoted(invoice.number),
      );
    if (!untaxed.has(invoice)) continue;
    invoice.taxTotal = sumOfLines(lines, 'taxAmount') ?? 0n;
    if (!untaxed.get(invoice)) invoice.subtotal = invoice.total - invoice.taxTotal;
  }
  return tally.notes();
}

/** What the store has in `days` that the files lack, and that `--complete` will not remove. */
function lacking(
  store: StoreView,
  list: 'invoices' | 'expenses',
  days: DayRange,
  delivered: Map<string, unknown>,
  complete: DayRange | undefined,
): string[] {
  const removed = new Set(complete && storedIdsWithin(store, list, complete));
  return storedIdsWithin(store, list, days).filter((id) => !delivered.has(id) && !removed.has(id));
}

/** An edited expense with no id is a new one, and would count beside the old. */
export function checkEditedExpenses(
  store: StoreView,
  { rows, daysOfFiles }: GroupExpenses,
  complete: DayRange | undefined,
): void {
  for (const [file, { range }] of daysOfFiles) {
    if (!range) continue;
    const { length } = lacking(store, 'expenses', range, rows, complete).filter(isKnownByContent);
    if (length === 0) continue;
    store.faults.add(
      file.name,
      () =>
        `${file.name} lacks ${counted(length, 'expense')} with no id that the store has in its days, so an edited row would count twice. Add ${asOption(range)} to remove what the file lacks, or --force to keep it`,
    );
  }
}

export function notesOnLacking(
  store: StoreView,
  list: 'invoices' | 'expenses',
  days: DayRange | null,
  delivered: Map<string, unknown>,
  complete: DayRange | undefined,
): string[] {
  if (!days) return [];
  const { length } = lacking(store, list, days, delivered, complete);
  if (length === 0) return [];
  return [
    `Kept ${counted(length, list.slice(0, -1))} that the store has in these days and the files lack; ${asOption(days)} would remove ${length === 1 ? 'it' : 'them'}`,
  ];
}
