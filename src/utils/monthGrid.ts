import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { type Day, presetRange, toCalendarDate, toDay, type Weekday } from '../../domain/period';

/** The whole weeks that cover the month of `day`, seven days each. */
export function weeksOfMonth(day: Day, weekStartsOn: Weekday): Day[][] {
  const month = presetRange('month', day, weekStartsOn);
  const days = eachDayOfInterval({
    start: toCalendarDate(presetRange('week', month.from, weekStartsOn).from),
    end: toCalendarDate(presetRange('week', month.to, weekStartsOn).to),
  }).map(toDay);
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}

export function inSameMonth(one: Day, other: Day): boolean {
  return one.slice(0, 7) === other.slice(0, 7);
}

export function monthsAfter(day: Day, months: number): Day {
  return toDay(addMonths(toCalendarDate(day), months));
}
