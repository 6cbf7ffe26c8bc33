import * as fc from 'fast-check';
import { divideExact, multiplyExact, parseExact } from '../../domain/money';
import { CurrencySigns } from '../csv/cells/CurrencySigns';
import { readAmount } from '../csv/cells/readAmount';
import { readDate, readTime } from '../csv/cells/readDate';
import { PIECE_LENGTH, splitRows } from '../csv/files/splitRows';

const amount = (cell, currency = 'USD') => readAmount(cell, new CurrencySigns(currency));
const wall = ({ wallTime }) => new Date(wallTime).toISOString().slice(0, 19);

describe('an amount', () => {
  test.each([
    ['1250', '1250'],
    [' 1,250.50 ', '1250.5'],
    ['1.250,50', '1250.5'],
    ['1 250,5', '1250.5'],
    ['1\u202f250,500', '1250.5'],
    ['1’250.50', '1250.5'],
    ['1,25,000.75', '125000.75'],
    ['1,250,000', '1250000'],
    ['0,250', '0.25'],
    ['1234,567', '1234.567'],
    ['.5', '0.5'],
    ['$.50', '0.5'],
    ['-.5', '-0.5'],
    ['١٬٢٥٠٫٥٠', '1250.5'],
    ['۱۲٫۵', '12.5'],
    ['１２', '12'],
    ['1.1e+02', '110'],
    ['1.250E+03', '1250'],
    ['2.00005', '2.0001'],
    ['-5', '-5'],
    ['5-', '-5'],
    ['−5', '-5'],
    ['(5.00)', '-5'],
    ['($5.00)', '-5'],
    ['$ (5.00)', '-5'],
    ['-$5', '-5'],
    ['$-5', '-5'],
    ['+5', '5'],
    ['US$5', '5'],
    ['5 usd', '5'],
    ['USD 5', '5'],
    ['5,00 €', '5'],
    ['\u200f7,25 د.إ.\u200f', '7.25'],
    ['7 ريال', '7'],
    [' $ -   ', '0'],
  ])('%j is %s', (cell, value) => expect(amount(cell).value).toBe(parseExact(value)));

  test("may have the local sign of the store's currency, but not of another", () => {
    expect(amount('Rs.50', 'INR').value).toBe(parseExact('50'));
    expect(amount('900 L.L.', 'LBP').value).toBe(parseExact('900'));
    expect(amount('900 L.L.').problem).toBeDefined();
  });

  test.each([
    ['50.00 CR', 'credit or debit'],
    ['Dr 50', 'credit or debit'],
    ['50 دائن', 'credit or debit'],
    ['EUR 9', 'convert it to USD'],
    ['10000000000000', 'ten trillion'],
    ...[
      '5k',
      '5 ألف',
      'about 5',
      '10%',
      '1,2,3',
      '1.250.50',
      '12 50',
      '1,250 000',
      '--5',
      '(5',
      '-(5)',
      '5-6',
      '#REF!',
      'NaN',
      '$',
      '=1+1',
      '1'.repeat(99),
    ].map((cell) => [cell, 'not an amount']),
  ])('%j is refused: %s', (cell, problem) => expect(amount(cell).problem).toContain(problem));

  test('with one mark before three digits has two meanings', () => {
    expect(amount('1,250').either).toEqual({ point: parseExact('1250'), comma: parseExact('1.25') });
    expect(amount('-12.500').either).toEqual({ point: parseExact('-12.5'), comma: parseExact('-12500') });
  });

  test('shows its decimal mark only when the other makes no sense', () => {
    const shown = ['1,25', '1.250.000', '1.5', '1,250,000', '12', '٣٫٥'].map((cell) => amount(cell).shows);
    expect(shown).toEqual(['comma', 'comma', 'point', 'point', undefined, undefined]);
  });

  test('is read back from the way that any of several countries writes it', () => {
    const locales = {
      'en-US': 'point',
      'en-IN': 'point',
      'de-CH': 'point',
      'ar-EG': 'point',
      'de-DE': 'comma',
      'fr-FR': 'comma',
      'sv-SE': 'comma',
    };
    const signs = new CurrencySigns('EUR');
    fc.assert(
      fc.property(
        fc.bigInt(-(10n ** 14n), 10n ** 14n),
        fc.constantFrom(...Object.keys(locales)),
        fc.constantFrom(0, 2, 3),
        (units, locale, places) => {
          const text = `${units / 10n ** BigInt(3 - Math.min(places, 1))}e-${places}`;
          const written = new Intl.NumberFormat(locale, {
            style: 'currency',
            currency: 'EUR',
            currencySign: 'accounting',
            minimumFractionDigits: places,
            maximumFractionDigits: places,
          }).format(text);
          const cell = readAmount(written, signs);
          expect([written, cell.value ?? cell.either[locales[locale]]]).toEqual([written, parseExact(text)]);
        },
      ),
      { seed: 8, numRuns: 500 },
    );
  });

  test('is multiplied and divided exactly, rounding half away from zero', () => {
    expect(multiplyExact(parseExact('-0.5'), parseExact('0.0003'))).toBe(-2n);
    expect(divideExact(parseExact('20'), parseExact('-3'))).toBe(parseExact('-6.6667'));
  });
});

describe('a date', () => {
  test.each([
    ['2026-12-03', '2026-12-03T00:00:00'],
    ['2026-12-03T14:15:16', '2026-12-03T14:15:16'],
    ['2026/12/3 9:05', '2026-12-03T09:05:00'],
    ['13.04.2026', '2026-04-13T00:00:00'],
    ['4/13/26, 12:10 AM', '2026-04-13T00:10:00'],
    ['13-04-99 12:10\u202fpm', '1999-04-13T12:10:00'],
    ['13/04/2026 2:15\u00a0p.\u00a0m.', '2026-04-13T14:15:00'],
    ['١٣\u200f/٠٤\u200f/٢٠٢٦ ٠٢:١٥ م', '2026-04-13T14:15:00'],
    ['02:15 ص 13/04/2026', '2026-04-13T02:15:00'],
    ['4/4/2026', '2026-04-04T00:00:00'],
    ['3 Apr 2026', '2026-04-03T00:00:00'],
    ['03-SEPT-26', '2026-09-03T00:00:00'],
    ['Friday, April 3rd, 2026 at 2 PM', '2026-04-03T14:00:00'],
    ['3 April 2026', '2026-04-03T00:00:00'],
    ['3 Aug 2026 10:00', '2026-08-03T10:00:00'],
    ['Oct 3, 2026', '2026-10-03T00:00:00'],
  ])('%j is %s', (cell, expected) => expect(wall(readDate(cell).value)).toBe(expected));

  test('keeps an offset', () => {
    const offsets = [
      '2026-12-03T14:15:00+03:00',
      '2026-12-03 14:15:00.250 -0500',
      '2026-12-03 14:15 UTC',
      '2026-12-03 14:15',
    ];
    expect(offsets.map((cell) => readDate(cell).value.offsetMinutes)).toEqual([180, -300, 0, null]);
  });

  test('shows its order, or has two meanings', () => {
    expect(['13/4/26', '4/13/26', '2026-04-13'].map((cell) => readDate(cell).shows)).toEqual([
      'day-first',
      'month-first',
      undefined,
    ]);
    expect(Object.values(readDate('03/04/2026').either).map(wall)).toEqual([
      '2026-04-03T00:00:00',
      '2026-03-04T00:00:00',
    ]);
  });

  test.each([
    ['46359', 'date format'],
    ['1448-06-23', 'years 1900'],
    ...[
      '30/02/2026',
      '13/13/2026',
      '2026-12-03 25:00',
      '2026-12-03 14:00 AM',
      'Dec 2026',
      '3 Dex 2026',
      '3/4',
      '2026-12-03 10:00 EST',
      'soon',
    ].map((cell) => [cell, 'not a date']),
  ])('%j is refused', (cell, problem) => expect(readDate(cell).problem).toContain(problem));

  test('has its time in a column of its own', () => {
    expect(['9:05', '12:00:30 am', '11:59 م'].map((cell) => wall(readTime(cell).value).slice(11))).toEqual([
      '09:05:00',
      '00:00:30',
      '23:59:00',
    ]);
    expect(['0.5', '25:00', '9', '9:05 or so'].map((cell) => readTime(cell).problem)).toEqual(
      Array(4).fill(expect.stringContaining('not a time')),
    );
  });
});

test('rows are the same wherever the pieces of a long file end', () => {
  const tail = 'a, "b,\r\n ""c""" ,d\r\n\r\n"e",,f\rg\n"h"';
  for (let cut = 0; cut <= tail.length; cut++) {
    const rows = [];
    const text = `${'x'.repeat(PIECE_LENGTH - cut - 1)}\n${tail}`;
    splitRows({ name: 'long.csv', text, delimiter: ',' }, (cells, row, ended) =>
      rows.push([row, ended, ...cells]),
    );
    expect(rows.slice(1)).toEqual([
      [2, true, 'a', 'b,\n "c"', 'd'],
      [3, true, ''],
      [4, true, 'e', '', 'f'],
      [5, true, 'g'],
      [6, false, 'h'],
    ]);
  }
});
