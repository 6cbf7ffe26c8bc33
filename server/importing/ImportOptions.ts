import type { DayRange } from '../../domain/period';

/** What the `import` command was told, checked for form. */
export interface ImportOptions {
  store?: string;
  dryRun?: boolean;
  force?: boolean;
  encoding?: string;
  /** Each is "NAME=THEIR HEADER". */
  column?: string[];
  dates?: 'day-first' | 'month-first';
  decimal?: 'point' | 'comma';
  paidInFull?: boolean;
  complete?: DayRange;
}
