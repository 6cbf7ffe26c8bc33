import { tzOffset } from '@date-fns/tz/tzOffset';
import { DAY_MS, dayNumber, type DayRange, MINUTE_MS } from '../domain/period';

export interface Span {
  since: number;
  until: number;
}

const REMEMBERED_DAYS = 20_000;
const clocks = new Map<string, StoreClock>();

/** Converts between instants and a store's wall clock. Times are in milliseconds, days count from 1970. */
export class StoreClock {
  // Asking Intl costs more than reading a row, so each UTC midnight is asked about once.
  private readonly midnightOffsets = new Map<number, number>();

  private constructor(private readonly zone: string) {}

  static of(zone: string): StoreClock {
    const clock = clocks.get(zone) ?? new StoreClock(zone);
    clocks.set(zone, clock);
    return clock;
  }

  offsetMinutesAt(instant: number): number {
    const day = Math.floor(instant / DAY_MS);
    const offset = this.midnightOffset(day);
    return offset === this.midnightOffset(day + 1) ? offset : this.askIntl(instant);
  }

  /** A skipped time moves forward by the gap, and a repeated one is the first. */
  instantOf(wallTime: number): number {
    const earlier = this.offsetMinutesAt(wallTime - DAY_MS);
    const later = this.offsetMinutesAt(wallTime + DAY_MS);
    const fits = (offset: number): boolean => this.offsetMinutesAt(wallTime - offset * MINUTE_MS) === offset;
    return wallTime - (!fits(earlier) && fits(later) ? later : earlier) * MINUTE_MS;
  }

  startOfDay(day: number): number {
    return this.instantOf(day * DAY_MS);
  }

  /** The instants of these days: from `since` up to, not including, `until`. With no days, all of time. */
  span({ from, to }: Partial<DayRange>): Span {
    return {
      since: from ? this.startOfDay(dayNumber(from)) : Number.MIN_SAFE_INTEGER,
      until: to ? this.startOfDay(dayNumber(to) + 1) : Number.MAX_SAFE_INTEGER,
    };
  }

  dayOf(instant: number): number {
    const day = Math.floor((instant + this.offsetMinutesAt(instant) * MINUTE_MS) / DAY_MS);
    // Where clocks go back across midnight, a day that has begun stays begun, as it does for the lists.
    return instant >= this.startOfDay(day + 1) ? day + 1 : day;
  }

  /** RFC 3339, with the store's offset at that instant. */
  write(instant: number): string {
    const offset = this.offsetMinutesAt(instant);
    const wall = new Date(instant + offset * MINUTE_MS)
      .toISOString()
      .slice(0, instant % 1000 === 0 ? 19 : 23);
    const hours = String(Math.floor(Math.abs(offset) / 60)).padStart(2, '0');
    const minutes = String(Math.abs(offset) % 60).padStart(2, '0');
    return `${wall}${offset < 0 ? '-' : '+'}${hours}:${minutes}`;
  }

  private midnightOffset(day: number): number {
    let offset = this.midnightOffsets.get(day);
    if (offset === undefined) {
      if (this.midnightOffsets.size >= REMEMBERED_DAYS) this.midnightOffsets.clear();
      offset = this.askIntl(day * DAY_MS);
      this.midnightOffsets.set(day, offset);
    }
    return offset;
  }

  private askIntl(instant: number): number {
    return Math.round(tzOffset(this.zone, new Date(instant)));
  }
}
