import type { DayRange } from '../../domain/period';
import { storedIdsWithin, storedInvoice } from '../books/stored';
import type { StoreView } from '../importing/Delivery';
import { instantOf } from '../importing/writtenDate';
import { counted, quoted } from '../printable';
import { dayText } from './days';
import { signOf } from './invoiceOf';
import { type GroupExpenses, isKnownByContent } from './readExpenses';
import type { Sale } from './Sale';
import { headerOf, placeName } from './Row';

const asOption = ({ from, to }: DayRange): string => `--complete ${from}..${to}`;

/** A till that starts its numbers again would otherwise overwrite, or void, last year's invoices. */
export function checkReusedNumbers(store: StoreView, sales: Iterable<Sale>): void {
  const { clock, faults } = store;
  for (const sale of sales) {
    const stored = storedInvoice(store, sale.number);
    if (!stored || !sale.date) continue;
    const day = clock.dayOf(stored.at);
    const isOtherDay = day !== clock.dayOf(instantOf(sale.date, clock));
    if (!isOtherDay && signOf(sale) * Math.sign(Number(stored.total)) >= 0) continue;
    faults.add(`stored number ${isOtherDay}`, () => {
      const what = `${stored.total < 0n ? 'a credit note' : 'an invoice'} of ${dayText(day)}`;
      return `${placeName(sale)}, column ${quoted(headerOf(sale.file, 'number'))}: the store has ${quoted(sale.number)} as ${what}, so this one has another ${isOtherDay ? 'day' : 'sign'}. If it corrects that one, add --force; if the till reused the number, give it another`;
    });
  }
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
