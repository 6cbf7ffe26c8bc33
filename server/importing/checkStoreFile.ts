import * as z from 'zod';
import { Fault } from '../Fault';
import { type StoreFile, storeFileSchema } from './storeFile';

const SHOWN_FAULTS = 10;
const SHOWN_CHARACTERS = 60;

const compiledSchema = z.compile(storeFileSchema, { strict: true });

/** A value from the file, safe to print: escaped, and cut short. */
export function quoted(value: unknown): string {
  const text = JSON.stringify(value);
  return text.length > SHOWN_CHARACTERS ? `${text.slice(0, SHOWN_CHARACTERS)}…` : text;
}

function causeOf(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_value') return `must be ${issue.values.map(quoted).join(' or ')}`;
  if (issue.code === 'invalid_type')
    return `must be ${/^[aeiou]/.test(issue.expected) ? 'an' : 'a'} ${issue.expected}`;
  return issue.message;
}

function describe(issue: z.core.$ZodIssue, json: unknown): string {
  const place = z.core.toDotPath(issue.path) || 'the file';
  const value = issue.path.reduce(
    (parent, key) => (parent as Record<PropertyKey, unknown> | undefined)?.[key],
    json,
  );
  if (value === undefined) return `${place}: is missing`;
  // A password is never printed, and an object may hold one.
  const secret = issue.path.includes('password') || (typeof value === 'object' && value !== null);
  return `${place}: ${secret ? '' : `${quoted(value)} `}${causeOf(issue)}`;
}

function repeatedIds(file: StoreFile): string[] {
  const faults: string[] = [];
  const seen = { users: new Set(), invoices: new Set(), expenses: new Set(), payments: new Set() };
  const note = (kind: keyof typeof seen, id: string, place: () => string): void => {
    if (seen[kind].has(id)) faults.push(`${place()}: ${quoted(id)} appears twice among the file's ${kind}`);
    seen[kind].add(id);
  };
  for (const kind of ['users', 'invoices', 'expenses'] as const) {
    file[kind].forEach(({ id }, index) => note(kind, id, () => `${kind}[${index}].id`));
    file.deleted?.[kind].forEach((id, index) => note(kind, id, () => `deleted.${kind}[${index}]`));
  }
  file.invoices.forEach(({ payments }, invoice) =>
    payments.forEach(({ id }, index) =>
      note('payments', id, () => `invoices[${invoice}].payments[${index}].id`),
    ),
  );
  return faults;
}

function faultListing<Cause>(causes: Cause[], write: (cause: Cause) => string): Fault {
  const lines = causes.slice(0, SHOWN_FAULTS).map(write);
  if (causes.length > SHOWN_FAULTS) lines.push(`and ${causes.length - SHOWN_FAULTS} more`);
  return new Fault(lines.join('\n  '));
}

/** Checks all that can be judged without the database, and names the place and cause of each fault. */
export function checkStoreFile(json: unknown): StoreFile {
  const result = compiledSchema.safeParse(json);
  if (!result.success) throw faultListing(result.error.issues, (issue) => describe(issue, json));
  const repeats = repeatedIds(result.data);
  if (repeats.length > 0) throw faultListing(repeats, String);
  return result.data;
}
