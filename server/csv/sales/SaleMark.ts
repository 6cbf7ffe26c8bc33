import type { Place } from '../rows/Row';

/** What tells a corrected invoice from another one under the same number. */
export interface Identity {
  /** The store's day, counted from 1970. */
  day: number;
  /** Of the total that the books would hold, or 0 where there is none. */
  sign: number;
}

/** All that is kept of a sale once its record is made. */
export type SaleMark = Place & Identity;

/** How two invoices with one number differ, if they cannot be the same one. */
export function clashOf(one: Identity, other: Identity): 'day' | 'sign' | null {
  return one.day !== other.day ? 'day' : one.sign * other.sign < 0 ? 'sign' : null;
}
