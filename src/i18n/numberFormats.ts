import { magnitude, parseExact, toHundredths } from '../../domain/money';
import { leftToRight, ownDirection, rightToLeft } from './bidi';
import { localDigits } from './digits';
import type { Language } from './languages';

/** Stands for a value that is unknown or withheld, where 0 would be a false figure. */
export const UNKNOWN = '—';

const MINUS = '−';
const NO_BREAK = '\u00a0';
// Arabic's own thousands mark looks like its decimal mark and its zero, so a space stands between groups.
const MARKS = {
  en: { group: ',', point: '.', percent: '%' },
  ar: { group: NO_BREAK, point: '٫', percent: '٪' },
};

export interface NumberFormats {
  money: (amount: number) => string;
  /** An amount as it is taken off a total: 50 reads −50.00. */
  deduction: (amount: number) => string;
  /** A count or quantity, with as many decimals as it needs. */
  quantity: (value: number) => string;
  percent: (rate: number) => string;
  /** A quantity times a price. */
  times: (qty: number, unitPrice: number) => string;
}

/** Intl gives only the symbol: its digits, signs and rounding differ between phones. */
function currencySymbol(language: Language, currency: string): string {
  const digits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const sample = new Intl.NumberFormat(language, { style: 'currency', currency, ...digits }).format(1);
  return sample.replace(/[1١\s\u061c\u200e\u200f]/g, '');
}

export function numberFormatsFor(language: Language, currency: string): NumberFormats {
  const arabic = language === 'ar';
  const marks = MARKS[language];
  const symbol = currencySymbol(language, currency);

  function digits(whole: string, fraction: string | undefined): string {
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, marks.group);
    return localDigits(fraction ? `${grouped}${marks.point}${fraction}` : grouped, language);
  }

  function money(amount: number, flip: boolean): string {
    // Through exact decimals, so a unit price of 1.005 shows as 1.01.
    const hundredths = toHundredths(parseExact(String(amount)) ?? 0n);
    const text = String(magnitude(hundredths)).padStart(3, '0');
    const figure = digits(text.slice(0, -2), text.slice(-2));
    const sign = (flip ? hundredths > 0n : hundredths < 0n) ? MINUS : '';
    if (arabic) return rightToLeft(`${leftToRight(sign + figure)}${NO_BREAK}${ownDirection(symbol)}`);
    return `${sign}${symbol}${/[A-Za-z]$/.test(symbol) ? NO_BREAK : ''}${figure}`;
  }

  function quantity(value: number): string {
    const [whole = '', fraction] = String(Math.abs(value)).split('.');
    const text = `${value < 0 ? MINUS : ''}${digits(whole, fraction)}`;
    return arabic ? leftToRight(text) : text;
  }

  return {
    money: (amount) => money(amount, false),
    deduction: (amount) => money(amount, true),
    quantity,
    percent: (rate) => `${quantity(rate)}${marks.percent}`,
    times: (qty, unitPrice) => `${quantity(qty)} × ${money(unitPrice, false)}`,
  };
}
