import * as z from 'zod';
import { AMOUNT_LIMIT, type Exact, magnitude, parseExact } from '../../domain/money';
import { type Weekday, WEEKDAYS } from '../../domain/period';
import { currencySchema, MAX_PASSWORD_LENGTH, tinSchema } from '../../domain/session';
import { MAX_KEY_LENGTH, MAX_TEXT_LENGTH } from '../importing/Delivery';
import { inKeptYears, parseIsoDate, type WrittenDate, YEARS_FAULT } from '../importing/writtenDate';

// The kinds of value in a store file, as real exporters write them. A message continues a sentence that starts with
// the value.

type Scalar = string | number;

function refuse(context: z.RefinementCtx, message: string): never {
  context.addIssue(message);
  return z.NEVER;
}

const scalar = (message: string): z.ZodUnion<readonly [z.ZodString, z.ZodNumber]> =>
  z.union([z.string(), z.number()], message);

const writtenDecimal = scalar('is not a decimal');

// A shop's prices, rates and quantities come up again and again.
const KNOWN_DECIMALS = 20_000;
const knownDecimals = new Map<Scalar, Exact>();

function readDecimal(value: Scalar, context: z.RefinementCtx): Exact {
  const known = knownDecimals.get(value);
  if (known !== undefined) return known;
  const text = String(value).trim();
  const exact = text.length > MAX_KEY_LENGTH ? null : parseExact(text);
  if (exact === null) return refuse(context, 'is not a decimal');
  if (magnitude(exact) >= AMOUNT_LIMIT) return refuse(context, 'is not under ten trillion');
  if (knownDecimals.size < KNOWN_DECIMALS) knownDecimals.set(value, exact);
  return exact;
}

function isBlank(value: Scalar | null | undefined): value is null | undefined | '' {
  return value === null || value === undefined || (typeof value === 'string' && !value.trim());
}

export const decimal = writtenDecimal.transform(readDecimal);

export const decimalOrNull = writtenDecimal
  .nullish()
  .transform((value, context) => (isBlank(value) ? null : readDecimal(value, context)));

export const decimalOrZero = writtenDecimal
  .nullish()
  .transform((value, context) => (isBlank(value) ? 0n : readDecimal(value, context)));

export const date = z.string().transform((text, context): WrittenDate => {
  const written = parseIsoDate(text);
  if (!written) return refuse(context, 'is not a date written like 2027-01-04T16:30:00');
  return inKeptYears(written) ? written : refuse(context, YEARS_FAULT);
});

const writtenText = scalar('must be a text');

function within(most: number, text: string, context: z.RefinementCtx): string {
  return text.length > most ? refuse(context, `is over ${most.toLocaleString('en')} characters`) : text;
}

export const textOrBlank = writtenText
  .nullish()
  .transform((value, context) => within(MAX_TEXT_LENGTH, String(value ?? ''), context));

export const textOrNull = writtenText
  .nullish()
  .transform((value, context) => (isBlank(value) ? null : within(MAX_TEXT_LENGTH, String(value), context)));

export const labelOrBlank = writtenText
  .nullish()
  .transform((value, context) => within(MAX_KEY_LENGTH, String(value ?? '').trim(), context));

export const label = writtenText.transform((value, context) =>
  isBlank(value) ? refuse(context, 'is blank') : within(MAX_KEY_LENGTH, String(value).trim(), context),
);

const NOT_AN_ID = 'is not a string or a whole number';

export const identifier = scalar(NOT_AN_ID).transform((value, context) => {
  if (typeof value === 'number' && !Number.isInteger(value)) return refuse(context, NOT_AN_ID);
  return isBlank(value) ? refuse(context, 'is blank') : within(MAX_KEY_LENGTH, String(value), context);
});

export const flag = z
  .literal([true, false, 1, 0, '1', '0', 'true', 'false'])
  .transform((value) => ['true', '1'].includes(String(value)));

export const tin = writtenText.transform(String).pipe(tinSchema);

export const currency = z.string().trim().toUpperCase().pipe(currencySchema);

export const weekday = writtenText.transform(
  (value, context): Weekday =>
    WEEKDAYS.find((day) => `${day}` === `${value}`) ?? refuse(context, 'must be 0 (Sunday) to 6'),
);

// "AST" is Alaska to the engine and Arabia to the shop, so a name must have its region.
export const timeZone = z.string().refine((name) => {
  try {
    return /\/|^UTC$/i.test(name) && Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}, 'is not a time zone name with its region, such as Asia/Riyadh, or UTC');

const HASHED = /^\$(2[abxy]?\$\d\d|argon2(i|d|id))\$/;

export const password = writtenText.nullish().transform((value, context) => {
  const text = String(value ?? '');
  if (HASHED.test(text)) return refuse(context, 'is a hash; give the password itself, or leave it out');
  return within(MAX_PASSWORD_LENGTH, text, context) || null;
});
