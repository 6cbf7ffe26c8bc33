import type { Database } from 'better-sqlite3';
import { type Exact, SUM_LIMIT } from '../../domain/money';
import type { StoreClock } from '../StoreClock';
import { FilterOptions } from './FilterOptions';
import { KeptTotals } from './KeptTotals';

/** How the records of one list fared. */
export interface Tally {
  added: number;
  changed: number;
  unchanged: number;
}

/** One store's books, open for writing inside a transaction. */
export class Books {
  readonly totals: KeptTotals;
  readonly options: FilterOptions;

  constructor(
    readonly db: Database,
    readonly tin: string,
    readonly clock: StoreClock,
    sumLimit: Exact = SUM_LIMIT,
  ) {
    this.totals = new KeptTotals(db, tin, clock, sumLimit);
    this.options = new FilterOptions(db, tin);
  }

  /** Brings what is kept about the records up to date. Call it once, last. */
  save(): void {
    this.totals.save();
    this.options.save();
  }
}
