/** A decimal held exactly, as a whole number of ten-thousandths. */
export type Exact = bigint;

const PLACES = 4;
const DECIMAL = /^([+-]?)(?=\.?\d)(\d*)(?:\.(\d*))?(?:e([+-]?\d{1,3}))?$/i;

/** Ten trillion: under it, an amount with 2 decimals survives as a JSON number. */
export const AMOUNT_LIMIT: Exact = 10n ** 17n;

/** Thirty trillion, for each of a store's lists: a figure joins at most two, and a JSON number holds cents to seventy. */
export const SUM_LIMIT: Exact = 3n * AMOUNT_LIMIT;

export function magnitude(value: bigint): bigint {
  return value < 0n ? -value : value;
}

/** Divides and rounds half away from zero. */
function divideRounding(value: bigint, divisor: bigint): bigint {
  const half = divisor / 2n;
  return (value < 0n ? value - half : value + half) / divisor;
}

/** Reads decimal text, rounding past 4 decimals. Null when the text is not a decimal. */
export function parseExact(text: string): Exact | null {
  const match = DECIMAL.exec(text);
  if (!match) return null;
  const [, sign, whole, fraction = '', exponent = '0'] = match;
  const digits = `${sign}${whole}${fraction}`;
  const shift = PLACES + Number(exponent) - fraction.length;
  return shift >= 0
    ? BigInt(digits + '0'.repeat(shift))
    : divideRounding(BigInt(digits), 10n ** BigInt(-shift));
}

export const ONE: Exact = 10n ** BigInt(PLACES);

export function multiplyExact(one: Exact, other: Exact): Exact {
  return divideRounding(one * other, ONE);
}

/** `divisor` is not 0. */
export function divideExact(value: Exact, divisor: Exact): Exact {
  return divideRounding((divisor < 0n ? -value : value) * ONE, magnitude(divisor));
}

export function sumExact(values: readonly Exact[]): Exact {
  return values.reduce((sum, value) => sum + value, 0n);
}

export function toHundredths(value: Exact): bigint {
  return divideRounding(value, 100n);
}

/** The wire form of an amount: rounded once, to 2 decimals. */
export function toAmount(value: Exact): number {
  return Number(`${toHundredths(value)}e-2`);
}

/** The wire form of a quantity, rate or unit price: all 4 decimals. */
export function toMeasure(value: Exact): number {
  return Number(`${value}e-${PLACES}`);
}
