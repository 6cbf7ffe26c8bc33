import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { endOfYear } from 'date-fns/endOfYear';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

/** A day of the store's calendar, as YYYY-MM-DD. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const PRESETS = ['today', 'week', 'month', 'year'] as const;
export type Preset = (typeof PRESETS)[number];

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MAX_PERIOD_DAYS = 366;
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export type RangeFault = 'reversed' | 'tooLong';

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY_MS;
}

export function countDays({ from, to }: DayRange): number {
  return dayNumber(to) - dayNumber(from) + 1;
}

export function rangeFault(range: DayRange): RangeFault | null {
  const days = countDays(range);
  if (days < 1) return 'reversed';
  return days > MAX_PERIOD_DAYS ? 'tooLong' : null;
}

export function dayAt(instant: number, utcOffsetMinutes: number): Day {
  return new Date(instant + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

/** The day as a local date for date-fns. Noon keeps it clear of the device's own clock changes. */
export function toCalendarDate(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

export function toDay(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** The whole calendar unit that holds `today`. */
export function presetRange(preset: Preset, today: Day, weekStartsOn: Weekday): DayRange {
  const date = toCalendarDate(today);
  const between = (first: Date, last: Date): DayRange => ({ from: toDay(first), to: toDay(last) });
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'week':
      return between(startOfWeek(date, { weekStartsOn }), endOfWeek(date, { weekStartsOn }));
    case 'month':
      return between(startOfMonth(date), endOfMonth(date));
    case 'year':
      return between(startOfYear(date), endOfYear(date));
  }
}
