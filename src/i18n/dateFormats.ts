import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { type Day, type DayRange, toCalendarDate } from '../../domain/period';
import { localDigits } from './digits';
import type { Language } from './languages';

const LOCALES = { en: enUS, ar };
const COMMAS = { en: ',', ar: '،' };

export interface DateFormats {
  day: (day: Day) => string;
  spokenDay: (day: Day) => string;
  dayOfMonth: (day: Day) => string;
  weekday: (day: Day) => string;
  month: (day: Day) => string;
  range: (range: DayRange) => string;
  /** Without the year, where the range lies in the present one. */
  briefRange: (range: DayRange) => string;
  time: (date: string) => string;
  /** Exactly midnight stands for a date without a time, and is left out. */
  dateTime: (date: string) => string;
  /** Without the year, where that is the present one. */
  briefDateTime: (date: string) => string;
}

/** A record's date is shown as the server wrote it, on the store's clock, and never converted. */
export function dateFormatsFor(language: Language, thisYear: string): DateFormats {
  const write = (day: Day, pattern: string): string =>
    localDigits(format(toCalendarDate(day), pattern, { locale: LOCALES[language] }), language);
  const day = (value: Day): string => write(value, 'd MMM yyyy');
  const time = (date: string): string => localDigits(date.slice(11, 16), language);
  const withTime = (date: string, pattern: string): string =>
    write(date, pattern) + (date.includes('T00:00:00') ? '' : `${COMMAS[language]} ${time(date)}`);

  function rangeEnding({ from, to }: DayRange, lastPattern: string): string {
    const last = write(to, lastPattern);
    if (from === to) return last;
    const sharesYear = from.slice(0, 4) === to.slice(0, 4);
    const sharesMonth = from.slice(0, 7) === to.slice(0, 7);
    return `${write(from, sharesMonth ? 'd' : sharesYear ? 'd MMM' : 'd MMM yyyy')} – ${last}`;
  }

  return {
    day,
    range: (range) => rangeEnding(range, 'd MMM yyyy'),
    briefRange: (range) =>
      rangeEnding(
        range,
        range.from.startsWith(thisYear) && range.to.startsWith(thisYear) ? 'd MMM' : 'd MMM yyyy',
      ),
    time,
    spokenDay: (value) => write(value, 'd MMMM yyyy'),
    dayOfMonth: (value) => write(value, 'd'),
    weekday: (value) => write(value, 'EEEEE'),
    month: (value) => write(value, 'MMMM yyyy'),
    dateTime: (date) => withTime(date, 'd MMM yyyy'),
    briefDateTime: (date) => withTime(date, date.startsWith(thisYear) ? 'd MMM' : 'd MMM yyyy'),
  };
}
