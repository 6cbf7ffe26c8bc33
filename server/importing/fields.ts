import * as z from 'zod';
import { AMOUNT_LIMIT, type Exact, magnitude, parseExact } from '../../domain/money';
import { MINUTE_MS } from '../../domain/period';
import type { StoreClock } from '../StoreClock';

// The kinds of value in a store file. A message continues a sentence that starts with the value.

const MAX_KEY_LENGTH = 200;
const NOT_AN_ID = 'is not a string or a whole number';
const ISO_DATE =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(Z|([+-])([01]\d)(?::?([0-5]\d))?)?)?$/i;

/** A date as the file wrote it: the store's zone turns it into an instant unless it has an offset. */
export interface WrittenDate {
  wallTime: number;
  offsetMinutes: number | null;
}

export function instantOf({ wallTime, offsetMinutes }: WrittenDate, clock: StoreClock): number {
  return offsetMinutes === null ? clock.instantOf(wallTime) : wallTime - offsetMinutes * MINUTE_MS;
}

function refuse(context: z.RefinementCtx, message: string): never {
  context.addIssue(message);
  return z.NEVER;
}

const writtenDecimal = z.union([z.string(), z.number()], 'is not a decimal');

// A shop's prices, rates and quantities come up again and again.
const KNOWN_DECIMALS = 20_000;
const knownDecimals = new Map<string | number, Exact>();

function readDecimal(value: string | number, context: z.RefinementCtx): Exact {
  const known = knownDecimals.get(value);
  if (known !== undefined) return known;
  const exact = parseExact(String(value).trim());
  if (exact === null) return refuse(context, 'is not a decimal');
  if (magnitude(exact) >= AMOUNT_LIMIT) return refuse(context, 'is not under ten trillion');
  if (knownDecimals.size < KNOWN_DECIMALS) knownDecimals.set(value, exact);
  return exact;
}

export const decimal = writtenDecimal.transform(readDecimal);

function readOptionalDecimal(
  value: string | number | null | undefined,
  context: z.RefinementCtx,
): Exact | null {
  const blank = value === null || value === undefined || (typeof value === 'string' && !value.trim());
  return blank ? null : readDecimal(value, context);
}

export const decimalOrNull = writtenDecimal.nullish().transform(readOptionalDecimal);

export const decimalOrZero = writtenDecimal
  .nullish()
  .transform((value, context) => readOptionalDecimal(value, context) ?? 0n);

export const date = z.string().transform((text, context): WrittenDate => {
  const [, day, time = '00:00', seconds = '00', fraction = '', zone, sign, hours = 0, minutes = 0] =
    ISO_DATE.exec(text.trim()) ?? [];
  const wallTime = Date.parse(`${day}T${time}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}Z`);
  // Date.parse rolls 30 February over into March.
  if (!day || new Date(wallTime).getUTCDate() !== Number(day.slice(8))) {
    return refuse(context, 'is not a date written like 2027-01-04T16:30:00');
  }
  if (day < '1900' || day >= '9999') return refuse(context, 'is not in the years 1900 to 9998');
  const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return { wallTime, offsetMinutes: zone ? offset : null };
});

export const label = z
  .string()
  .trim()
  .min(1, 'is blank')
  .max(MAX_KEY_LENGTH, `is over ${MAX_KEY_LENGTH} characters`);

export const identifier = z
  .union([z.string(), z.number().refine(Number.isInteger, NOT_AN_ID)], NOT_AN_ID)
  .transform((value, context) => {
    const text = String(value);
    if (!text.trim()) return refuse(context, 'is blank');
    return text.length > MAX_KEY_LENGTH ? refuse(context, `is over ${MAX_KEY_LENGTH} characters`) : text;
  });

export const textOrNull = z
  .string()
  .nullish()
  .transform((text) => (text?.trim() ? text : null));

export const timeZone = z.string().refine((name) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}, 'is not a time zone name, such as Asia/Riyadh');
