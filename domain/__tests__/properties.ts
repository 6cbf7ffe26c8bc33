import * as fc from 'fast-check';

/** Seeded, so that a failure comes back on the next run. */
export const holds = (property, numRuns = 300) => fc.assert(property, { seed: 20270106, numRuns });

/** Ten-thousandths as decimal text, written without the code under test. */
export function decimalText(units, places = 4) {
  const digits = (units < 0n ? -units : units).toString().padStart(places + 1, '0');
  return `${units < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** Ten-thousandths as the API should send them: rounded once, half away from zero. */
export function shown(units) {
  const size = units < 0n ? -units : units;
  const cents = size / 100n + (size % 100n >= 50n ? 1n : 0n);
  return Number(decimalText(units < 0n ? -cents : cents, 2));
}
