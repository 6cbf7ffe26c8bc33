import { MINUTE_MS } from '../../domain/period';
import type { StoreClock } from '../StoreClock';

const ISO_DATE =
  /^(\d{4})-(0[1-9]|1[0-2])-(\d\d)(?:[T ]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,](\d{1,3})\d*)?)? ?(Z|([+-])([01]\d)(?::?([0-5]\d))?)?)?$/i;

const FIRST_TIME = Date.UTC(1900, 0);
const END_TIME = Date.UTC(9999, 0);
export const YEARS_FAULT = 'is not in the years 1900 to 9998';

/** A date as a file wrote it: the store's zone turns it into an instant unless it has an offset. */
export interface WrittenDate {
  /** Milliseconds since 1970, as if the clock were UTC. */
  wallTime: number;
  offsetMinutes: number | null;
}

export function instantOf({ wallTime, offsetMinutes }: WrittenDate, clock: StoreClock): number {
  return offsetMinutes === null ? clock.instantOf(wallTime) : wallTime - offsetMinutes * MINUTE_MS;
}

export function inKeptYears({ wallTime }: WrittenDate): boolean {
  return wallTime >= FIRST_TIME && wallTime < END_TIME;
}

/** Reads ISO 8601, with `T` or a space. Null when the text is no such date. */
export function parseIsoDate(text: string): WrittenDate | null {
  const parts = ISO_DATE.exec(text.trim());
  if (!parts) return null;
  const part = (index: number): number => Number(parts[index] ?? 0);
  const midnight = Date.UTC(part(1), part(2) - 1, part(3));
  // Date.UTC rolls 30 February over into March, and takes the year 27 for 1927.
  if (part(1) < 100 || part(3) < 1 || (part(3) > 28 && midnight >= Date.UTC(part(1), part(2)))) return null;
  const time = (part(4) * 60 + part(5)) * MINUTE_MS + part(6) * 1000 + Number(parts[7]?.padEnd(3, '0') ?? 0);
  const offset = (parts[9] === '-' ? -1 : 1) * (part(10) * 60 + part(11));
  return { wallTime: midnight + time, offsetMinutes: parts[8] ? offset : null };
}
