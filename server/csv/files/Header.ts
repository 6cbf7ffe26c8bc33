import { nameKey, unmarked } from '../../../domain/text';
import { quoted } from '../../printable';

const SHOWN_NAMES = 60;

/** A row of column names. */
export class Header {
  readonly names: string[];
  /** The same for headers that differ only as `nameKey` allows. */
  readonly key: string;
  private readonly keys: string[];

  constructor(cells: string[]) {
    const names = cells.map(unmarked);
    this.names = names.slice(0, names.findLastIndex(Boolean) + 1);
    this.keys = this.names.map((name) => name && nameKey(name));
    this.key = JSON.stringify(this.keys);
  }

  /** The columns that go by a name: those that spell it exactly, or else all that match. */
  find(name: string): number[] {
    const key = nameKey(name);
    if (!key || !this.keys.includes(key)) return [];
    const matching = this.keys.flatMap((other, column) => (other === key ? [column] : []));
    const exact = matching.filter((column) => this.names[column] === name);
    return exact.length > 0 ? exact : matching;
  }

  has(name: string): boolean {
    return this.find(name).length > 0;
  }
}

export function listOfNames(names: string[]): string {
  const more = names.length > SHOWN_NAMES ? ` and ${names.length - SHOWN_NAMES} more` : '';
  return names.slice(0, SHOWN_NAMES).map(quoted).join(', ') + more;
}
