import type * as z from 'zod';
import { MAX_LINES } from '../importing/Delivery';
import { Faults } from '../importing/Faults';
import { listed, quoted } from '../printable';
import { type Fields, isFields, type Keys } from './Keys';

export type Path = PropertyKey[];

const REMEMBERED_UNUSED = 1000;

const dotted = (path: Path): string =>
  path
    .map((step, depth) => (typeof step === 'number' ? `[${step}]` : `${depth ? '.' : ''}${String(step)}`))
    .join('');

function causeOf(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_value') return `must be ${issue.values.map(quoted).join(' or ')}`;
  if (issue.code === 'invalid_type')
    return issue.expected === 'array'
      ? 'must be a list'
      : `must be ${/^[aeiou]/.test(issue.expected) ? 'an' : 'a'} ${issue.expected}`;
  return issue.message;
}

/** Reads the parts of one store file, and gathers its faults and what it did not use. */
export class Inspection {
  readonly faults = new Faults();
  private readonly unused = new Set<string>();

  fault(path: Path, cause: string, value?: unknown): void {
    this.faults.add(`${path.filter((step) => typeof step === 'string').join('.')} ${cause}`, () => {
      // A password is never printed, and an object may hold one.
      const hidden =
        value === undefined || path.includes('password') || (typeof value === 'object' && value !== null);
      return `${dotted(path)}: ${hidden ? '' : `${quoted(value)} `}${cause}`;
    });
  }

  leaveUnused(name: string): void {
    if (this.unused.size < REMEMBERED_UNUSED) this.unused.add(name);
  }

  /** The value as the schema reads it, or undefined after noting its faults. */
  read<Output>(schema: z.ZodType<Output>, value: unknown, path: Path): Output | undefined {
    const result = schema.safeParse(value);
    for (const issue of result.error?.issues ?? []) {
      const found = issue.path.reduce(
        (parent, key) => (parent as Record<PropertyKey, unknown> | undefined)?.[key],
        value,
      );
      this.fault([...path, ...issue.path], found === undefined ? 'is missing' : causeOf(issue), found);
    }
    return result.data;
  }

  /** Null for a value that is blank or has another shape; the latter is reported as unused. */
  readLoosely<Output>(schema: z.ZodType<Output>, value: unknown, name: string): Output | null {
    if (value === undefined || value === null || (typeof value === 'string' && !value.trim())) return null;
    const result = schema.safeParse(value);
    if (!result.success) this.leaveUnused(name);
    return result.data ?? null;
  }

  /** An object with our names for its keys and its lines' keys, or undefined after noting its fault. */
  open(keys: Keys, value: unknown, path: Path): Fields | undefined {
    if (!isFields(value))
      return void this.fault(path, value === undefined ? 'is missing' : 'must be an object', value);
    this.respell(keys, value);
    for (const name in value) {
      const lines = value[name];
      if (!Array.isArray(lines) || !keys.has(name)) continue;
      if (lines.length > MAX_LINES)
        return void this.fault([...path, name], `has over ${MAX_LINES.toLocaleString('en')} entries`);
      const lineKeys = keys.lists[name];
      if (lineKeys) for (const line of lines) if (isFields(line)) this.respell(lineKeys, line);
    }
    return value;
  }

  /** Undefined for a list that is left out, null or at fault. */
  list(value: unknown, path: Path): unknown[] | undefined {
    if (Array.isArray(value)) return value;
    if (value !== undefined && value !== null) this.fault(path, 'must be a list', value);
    return undefined;
  }

  respell(keys: Keys, fields: Fields): void {
    keys.respell(fields, (key) => this.leaveUnused(keys.prefix + key));
  }

  notes(): string[] {
    return this.unused.size > 0 ? [`Not used: ${listed([...this.unused])}`] : [];
  }
}
