import { Faults } from '../importing/Faults';
import { Vocabulary } from '../importing/Vocabulary';
import { instantOf, type WrittenDate } from '../importing/writtenDate';
import { counted } from '../printable';
import type { StoreClock } from '../StoreClock';
import { CellReader } from './CellReader';
import { Tally } from './Tally';

const PROGRESS_EVERY_ROWS = 100_000;

/** What the files of one import share while they are read. */
export class Group {
  readonly faults = new Faults();
  readonly vocabulary = new Vocabulary();
  readonly tally = new Tally();
  readonly reader: CellReader;
  private rows = 0;

  constructor(
    currency: string,
    private readonly clock: StoreClock,
  ) {
    this.reader = new CellReader(currency);
  }

  dayOf(date: WrittenDate): number {
    return this.clock.dayOf(instantOf(date, this.clock));
  }

  countRow(fileName: string): void {
    if (++this.rows % PROGRESS_EVERY_ROWS === 0)
      console.error(`${counted(this.rows, 'row')} read, now in ${fileName}`);
  }
}
