import { unmarked } from '../../../domain/text';
import { CurrencySigns } from './CurrencySigns';
import { type AmountCell, readAmount } from './readAmount';
import { readDate, readTime } from './readDate';

const REMEMBERED_CELLS = 30_000;
/** From this length V8 keeps a cell as a view of the text around it, which only a copy lets go. */
const SHORTEST_SLICE = 13;

function cached<Value>(read: (cell: string) => Value): (cell: string) => Value {
  let known = new Map<string, Value>();
  // Comparing with the last cell costs far less than hashing, and an invoice's rows repeat its cells.
  let lastCell = '';
  let lastValue = read(lastCell);
  return (cell) => {
    if (cell === lastCell) return lastValue;
    let value = known.get(cell);
    if (value === undefined) {
      if (known.size === REMEMBERED_CELLS) known = new Map();
      const copy = cell.length < SHORTEST_SLICE ? cell : Buffer.from(cell).toString();
      known.set(copy, (value = read(copy)));
    }
    lastCell = cell;
    return (lastValue = value);
  };
}

/** Reads each distinct cell once: a shop's items, prices and dates come up again and again. */
export class CellReader {
  readonly signs: CurrencySigns;
  readonly amount = cached((cell): AmountCell | null => readAmount(cell, this.signs));
  readonly date = cached(readDate);
  readonly time = cached(readTime);
  /** Marks inside a text stay, since they join Persian words and emoji. Fixed-width exports pad with NUL. */
  readonly text = cached((cell) => (unmarked(cell) ? cell.replaceAll('\0', '').trim().normalize() : ''));

  constructor(currency: string) {
    this.signs = new CurrencySigns(currency);
  }
}
