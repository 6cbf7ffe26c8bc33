import { AMOUNT_LIMIT, type Exact, magnitude, parseExact } from '../../../domain/money';
import { type Cell, type DecimalMark, MAX_VALUE_LENGTH, plain } from './Cell';
import type { CurrencySigns } from './CurrencySigns';

export interface AmountCell extends Cell<Exact, DecimalMark> {
  currencySign?: string;
}

const NOT_AN_AMOUNT: AmountCell = { problem: 'is not an amount; write it like 1250.50' };
const TOO_LARGE: AmountCell = { problem: 'is not under ten trillion' };

/** Most amounts are like these, which need none of the slower patterns. */
const SIMPLE = /^-?\d{1,13}(?:\.\d\d?)?$/;
/** The digits with their marks, and what stands before and after. A point after a letter ends "Rs." */
const PARTS = /^(\D*?)((?:(?<!\p{L})[.,٫])?\d(?:[\d.,٫٬' ]*\d)?(?:e[+-]?\d+)?)(\D*)$/iu;
/** How spreadsheets write 0 in their accounting format. */
const DASH_FOR_ZERO = /^\p{Sc}? ?- ?\p{Sc}?$/u;

/** Thousands come in threes, or in India in twos before the last three. */
const digitsWith = (thousands: string, decimal: string): RegExp =>
  new RegExp(
    `^(?<whole>\\d*|[1-9]\\d{0,2}(?<mark>[${thousands}٬' ])(?:(?:\\d{3}\\k<mark>)*|(?:\\d\\d\\k<mark>)*)\\d{3}(?!e))` +
      `(?:[${decimal}٫](?<fraction>\\d+))?(?<exponent>e[+-]?\\d+)?$`,
    'i',
  );
const DIGITS: Record<DecimalMark, RegExp> = { point: digitsWith(',', '.'), comma: digitsWith('.', ',') };

function valueOf(minus: string, digits: string, mark: DecimalMark): Exact | null {
  const { whole, fraction = '', exponent = '' } = DIGITS[mark].exec(digits)?.groups ?? {};
  if (whole === undefined) return null;
  return parseExact(`${minus}${whole.replace(/\D/g, '')}.${fraction}${exponent}`);
}

function cellOf(minus: string, digits: string, currencySign: string): AmountCell {
  const [point, comma] = [valueOf(minus, digits, 'point'), valueOf(minus, digits, 'comma')];
  const value = point ?? comma;
  if (value === null) return NOT_AN_AMOUNT;
  if (magnitude(value) >= AMOUNT_LIMIT) return TOO_LARGE;
  if (point === comma) return { value, currencySign };
  if (point !== null && comma !== null) return { either: { point, comma }, currencySign };
  return { value, shows: point === null ? 'comma' : 'point', currencySign };
}

/** Reads an amount as people write it. Null for a blank cell. */
export function readAmount(cell: string, signs: CurrencySigns): AmountCell | null {
  const simple = SIMPLE.test(cell) ? parseExact(cell) : null;
  if (simple !== null) return { value: simple, shows: cell.includes('.') ? 'point' : undefined };
  if (cell.trim().length > MAX_VALUE_LENGTH) return NOT_AN_AMOUNT;
  const text = plain(cell).replaceAll('’', "'");
  if (text === '') return null;
  if (DASH_FOR_ZERO.test(text)) return { value: 0n };

  const [, before = '', digits, after = ''] = PARTS.exec(text) ?? [];
  if (!digits) return NOT_AN_AMOUNT;
  const around = `${before}0${after}`;
  const signing = around.replace(/[^-+()0]/g, '');
  const minus = ['-0', '0-', '(0)'].includes(signing) ? '-' : '';
  if (!minus && signing !== '0' && signing !== '+0') return NOT_AN_AMOUNT;

  let currencySign = '';
  for (const word of around.split(/[-+()0\s]+/)) {
    const sign = signs.read(word);
    if (sign === null) return refusalOf(word, signs.code);
    currencySign ||= sign;
  }
  return cellOf(minus, digits, currencySign);
}

function refusalOf(word: string, currency: string): AmountCell {
  if (/^(?:[cd]r\.?|دائن|مدين)$/i.test(word))
    return { problem: 'is marked as a credit or debit; write a negative amount with a minus instead' };
  return /^[A-Z]{3}$/.test(word)
    ? { problem: `is not in the store's currency; convert it to ${currency}` }
    : NOT_AN_AMOUNT;
}
