import type { Database } from 'better-sqlite3';
import type { StoreClock } from '../StoreClock';
import type { DayTotals } from './DayTotals';
import type { FilterOptions } from './FilterOptions';

/** What the writers share during one file's transaction. */
export interface ImportContext {
  db: Database;
  tin: string;
  clock: StoreClock;
  totals: DayTotals;
  options: FilterOptions;
}
