import { Fault } from '../Fault';
import { Faults } from '../importing/Faults';
import { Vocabulary } from '../importing/Vocabulary';
import { instantOf, type WrittenDate } from '../importing/writtenDate';
import { counted } from '../printable';
import type { StoreClock } from '../StoreClock';
import { CellReader } from './cells/CellReader';
import { MAX_GROUP_ROWS, ROWS_PER_RECORD } from './limits';
import { Tally } from './Tally';

const PROGRESS_EVERY_ROWS = 100_000;

/** What the files of one import share while they are read. */
export class Group {
  readonly faults = new Faults();
  readonly vocabulary = new Vocabulary();
  readonly tally = new Tally();
  readonly reader: CellReader;
  private rows = 0;
  private records = 0;

  constructor(
    currency: string,
    private readonly clock: StoreClock,
  ) {
    this.reader = new CellReader(currency);
  }

  dayOf(date: WrittenDate): number {
    return this.clock.dayOf(instantOf(date, this.clock));
  }

  countRecord(): void {
    this.records++;
  }

  countRow(fileName: string): void {
    if (++this.rows + this.records * ROWS_PER_RECORD > MAX_GROUP_ROWS)
      throw new Fault(
        `One import cannot take more than these first ${counted(this.rows, 'row')}, which end in ${fileName}; import a shorter period at a time`,
      );
    if (this.rows % PROGRESS_EVERY_ROWS === 0)
      console.error(`${counted(this.rows, 'row')} read, now in ${fileName}`);
  }
}
