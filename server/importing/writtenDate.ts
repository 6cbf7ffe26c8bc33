import { MINUTE_MS } from '../../domain/period';
import type { StoreClock } from '../StoreClock';

const ISO_DATE =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(Z|([+-])([01]\d)(?::?([0-5]\d))?)?)?$/i;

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
  const [, day, time = '00:00', seconds = '00', fraction = '', zone, sign, hours = 0, minutes = 0] =
    ISO_DATE.exec(text.trim()) ?? [];
  if (!day) return null;
  const wallTime = Date.parse(`${day}T${time}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}Z`);
  // Date.parse rolls 30 February over into March.
  if (new Date(wallTime).getUTCDate() !== Number(day.slice(8))) return null;
  const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return { wallTime, offsetMinutes: zone ? offset : null };
}
