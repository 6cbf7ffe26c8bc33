import { inKeptYears, parseIsoDate, type WrittenDate, YEARS_FAULT } from '../../importing/writtenDate';
import { type Cell, type DateOrder, MAX_VALUE_LENGTH, plain } from './Cell';

export type DateCell = Cell<WrittenDate, DateOrder>;

const NOT_A_DATE: DateCell = { problem: 'is not a date; write it like 2027-01-31 or 2027-01-31 16:30' };
const SERIAL_NUMBER: DateCell = {
  problem: 'is not a date; in the spreadsheet, give the column a date format and save it again',
};

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
/** A year of 2 digits from here on is in the last century. */
const FIRST_SHORT_YEAR = 70;

const TIME =
  /(?:^|t|,? (?:at )?)(\d\d?)(?=:| ?(?:[ap]\.? ?m|[صم]))(?::(\d\d)(?::(\d\d(?:[.,]\d+)?))?)?(?: ?([ap]\.? ?m\.?|[صم]))?(?: ?(z|utc|gmt|[+-]\d\d(?::?\d\d)?))?(?:$|,? )/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const YEAR_FIRST = /^(\d{4})([/.-])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([/.-]) ?(\d\d?)\2 ?(\d{4}|\d\d)\.?$/;
const NAMED_MONTH = [
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[ /.-]*(?<month>[a-z]{3,9})[ /.,-]*(?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,9})[ /.-]*(?<day>\d\d?)(?:st|nd|rd|th)?[ /.,-]+(?<year>\d{4}|\d\d)$/,
  /^(?<year>\d{4})[ /.-](?<month>[a-z]{3,9})[ /.-](?<day>\d\d?)$/,
];

const twoDigits = (value: string | number): string => String(value).padStart(2, '0');

/** A match of TIME as ISO 8601 writes it. */
function isoTime([, hours, minutes = '00', seconds = '00', half, zone = '']: RegExpExecArray): string | null {
  const hour = Number(hours);
  const afternoon = half !== undefined && /^[pم]/.test(half);
  if (half && !afternoon && hour > 12) return null;
  const hourOf24 = half && hour <= 12 ? (hour % 12) + (afternoon ? 12 : 0) : hour;
  return `${twoDigits(hourOf24)}:${minutes}:${seconds}${zone.replace(/utc|gmt/, 'z')}`;
}

function dateOf(year: string, month: string | number, day: string, time: string): WrittenDate | null {
  const century = year.length === 4 ? '' : Number(year) < FIRST_SHORT_YEAR ? '20' : '19';
  return parseIsoDate(`${century}${year}-${twoDigits(month)}-${twoDigits(day)}T${time}`);
}

/** The day read with its day first, and with its month first. */
function bothOrders(text: string, time: string): [WrittenDate | null, WrittenDate | null] {
  const [, first = '', , second = '', lastYear] = YEAR_LAST.exec(text) ?? [];
  if (lastYear) return [dateOf(lastYear, second, first, time), dateOf(lastYear, first, second, time)];
  const date = withoutOrder(text, time);
  return [date, date];
}

function withoutOrder(text: string, time: string): WrittenDate | null {
  const [, firstYear, , monthNumber = '', dayNumber = ''] = YEAR_FIRST.exec(text) ?? [];
  if (firstYear) return dateOf(firstYear, monthNumber, dayNumber, time);
  for (const pattern of NAMED_MONTH) {
    const { year, month = '', day = '' } = pattern.exec(text)?.groups ?? {};
    if (year) return dateOf(year, MONTHS.findIndex((name) => name.startsWith(month)) + 1, day, time);
  }
  return null;
}

/** Reads a date, with or without a time, as people write it. Null for a blank cell. */
export function readDate(cell: string): DateCell | null {
  if (cell.trim().length > MAX_VALUE_LENGTH) return NOT_A_DATE;
  const iso = parseIsoDate(cell);
  if (iso && inKeptYears(iso)) return { value: iso };
  const text = plain(cell).toLowerCase();
  if (text === '') return null;
  const written = TIME.exec(text);
  const time = written ? isoTime(written) : '00:00';
  if (!time) return NOT_A_DATE;

  const [dayFirst, monthFirst] = bothOrders(text.replace(TIME, '').replace(WEEKDAY, ''), time);
  const value = dayFirst ?? monthFirst;
  if (!value) return /^\d{5}(?:[.,]\d+)?$/.test(text) ? SERIAL_NUMBER : NOT_A_DATE;
  if (!inKeptYears(value)) return { problem: YEARS_FAULT };
  if (!dayFirst || !monthFirst) return { value, shows: dayFirst ? 'day-first' : 'month-first' };
  return dayFirst.wallTime === monthFirst.wallTime
    ? { value }
    : { either: { 'day-first': dayFirst, 'month-first': monthFirst } };
}

/** Reads a time alone, as that time on the first day of 1970. Null for a blank cell. */
export function readTime(cell: string): Cell<WrittenDate, never> | null {
  const text = plain(cell.trim().slice(0, MAX_VALUE_LENGTH)).toLowerCase();
  if (text === '') return null;
  const written = TIME.exec(text);
  const time = written?.[0] === text && isoTime(written);
  const value = time && dateOf('1970', 1, '1', time);
  return value ? { value } : { problem: 'is not a time; write it like 16:30 or 4:30 PM' };
}
