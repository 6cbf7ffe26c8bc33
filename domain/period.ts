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

/** What a period steps by. `days` is its own length. */
export type PeriodUnit = Preset | 'days';

/** A preset follows the calendar, and is always the current one. A range stays where it is. */
export type PeriodChoice = Preset | (DayRange & { unit?: PeriodUnit });

export interface Calendar {
  today: Day;
  weekStartsOn: Weekday;
}

function dayAfter(day: Day, days: number): Day {
  return dayAt((dayNumber(day) + days) * DAY_MS, 0);
}

function sameRange(one: DayRange, other: DayRange): boolean {
  return one.from === other.from && one.to === other.to;
}

export function rangeOf(choice: PeriodChoice, { today, weekStartsOn }: Calendar): DayRange {
  return typeof choice === 'string'
    ? presetRange(choice, today, weekStartsOn)
    : { from: choice.from, to: choice.to };
}

/** A custom range that is a whole calendar unit steps by that unit. */
export function unitOf(choice: PeriodChoice, { weekStartsOn }: Calendar): PeriodUnit {
  if (typeof choice === 'string') return choice;
  const fills = (unit: Preset): boolean => sameRange(choice, presetRange(unit, choice.from, weekStartsOn));
  return choice.unit ?? PRESETS.find(fills) ?? 'days';
}

/** The period just before (-1) or after (1). None follows one that reaches today. */
export function stepPeriod(choice: PeriodChoice, step: -1 | 1, calendar: Calendar): PeriodChoice | null {
  const range = rangeOf(choice, calendar);
  if (step > 0 && range.to >= calendar.today) return null;
  const unit = unitOf(choice, calendar);
  if (unit === 'days') {
    const days = step * countDays(range);
    return { from: dayAfter(range.from, days), to: dayAfter(range.to, days), unit };
  }
  const next = presetRange(unit, dayAfter(step > 0 ? range.to : range.from, step), calendar.weekStartsOn);
  return sameRange(next, rangeOf(unit, calendar)) ? unit : { ...next, unit };
}
