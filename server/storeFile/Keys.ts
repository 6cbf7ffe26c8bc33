import type * as z from 'zod';
import { nameKey } from '../../domain/text';

export type Fields = Record<string, unknown>;

const REMEMBERED_KEYS = 1000;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The keys of one kind of object, and the spellings that files give them. */
export class Keys {
  private readonly names: Set<string>;
  private readonly byNameKey: Map<string, string>;
  private readonly spellings = new Map<string, string | undefined>();

  /** `prefix` leads a key's name in the report. `lists` are the objects' own lists of objects. */
  constructor(
    readonly prefix: string,
    schema: z.ZodObject,
    readonly lists: Record<string, Keys> = {},
  ) {
    this.names = new Set(Object.keys(schema.shape));
    this.byNameKey = new Map([...this.names].map((name) => [nameKey(name), name]));
  }

  has(name: string): boolean {
    return this.names.has(name);
  }

  /** Gives an object our names beside its own, in place. Where two keys match one name, the exact one is read. */
  respell(fields: Fields, onUnused: (key: string) => void): void {
    for (const key in fields) {
      if (this.names.has(key)) continue;
      const name = this.nameOf(key);
      if (name === undefined || name in fields) onUnused(key);
      else fields[name] = fields[key];
    }
  }

  private nameOf(key: string): string | undefined {
    if (this.spellings.has(key)) return this.spellings.get(key);
    const name = this.byNameKey.get(nameKey(key.slice(0, 100)));
    if (this.spellings.size < REMEMBERED_KEYS) this.spellings.set(key, name);
    return name;
  }
}
