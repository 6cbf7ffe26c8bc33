import { magnitude, parseExact, toHundredths } from '../../domain/money';
import { leftToRight, ownDirection, rightToLeft } from './bidi';
import { groupedDigits } from './digits';
import type { Language } from './languages';

/** Stands for a value that is unknown or withheld, where 0 would be a false figure. */
export const UNKNOWN = '—';

const MINUS = '−';
const NO_BREAK = '\u00a0';

export interface NumberFormats {
  money: (amount: number) => string;
  /** An amount with its sign turned, as when it is taken off a total: 50 reads −50.00. */
  deduction: (amount: number) => string;
  /** A unit price or cost, with 2 to 4 decimals. */
  price: (amount: number) => string;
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
  const symbol = currencySymbol(language, currency);

  /** `units` are hundredths or ten-thousandths, as `places` says. Zeros past the second decimal are dropped. */
  function amountOf(units: bigint, places: number): string {
    const text = String(magnitude(units)).padStart(places + 1, '0');
    const fraction = text.slice(-places).replace(/0+$/, '').padEnd(2, '0');
    const figure = groupedDigits(`${text.slice(0, -places)}.${fraction}`, language);
    const sign = units < 0n ? MINUS : '';
    if (arabic) return rightToLeft(`${leftToRight(sign + figure)}${NO_BREAK}${ownDirection(symbol)}`);
    return `${sign}${symbol}${/[A-Za-z]$/.test(symbol) ? NO_BREAK : ''}${figure}`;
  }

  // Through exact decimals, so 1.005 shows as 1.01.
  const exact = (amount: number): bigint => parseExact(String(amount)) ?? 0n;
  const price = (amount: number): string => amountOf(exact(amount), 4);

  function quantity(value: number): string {
    const text = `${value < 0 ? MINUS : ''}${groupedDigits(String(Math.abs(value)), language)}`;
    return arabic ? leftToRight(text) : text;
  }

  return {
    money: (amount) => amountOf(toHundredths(exact(amount)), 2),
    deduction: (amount) => amountOf(-toHundredths(exact(amount)), 2),
    price,
    quantity,
    percent: (rate) => `${quantity(rate)}${arabic ? '٪' : '%'}`,
    times: (qty, unitPrice) => `${quantity(qty)} × ${price(unitPrice)}`,
  };
}
