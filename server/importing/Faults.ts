import { Fault } from '../Fault';

const SHOWN_KINDS = 30;
/** A file with this many is of the wrong form altogether, and reading on would only make the user wait. */
const MOST_FAULTS = 100_000;

/** Gathers a file's faults by kind, so that one run tells them all in a few lines. */
export class Faults {
  private readonly kinds = new Map<string, { first: string; count: number }>();
  private total = 0;

  /** `kind` is the field and the cause. `describe` gives the whole line, and is called for the first of a kind. */
  add(kind: string, describe: () => string): void {
    const known = this.kinds.get(kind);
    if (known) known.count++;
    else this.kinds.set(kind, { first: describe(), count: 1 });
    if (++this.total === MOST_FAULTS) throw this.asFault(['The rest was not checked.']);
  }

  throwIfAny(): void {
    if (this.total > 0) throw this.asFault([]);
  }

  private asFault(closing: string[]): Fault {
    const lines = [...this.kinds.values()]
      .slice(0, SHOWN_KINDS)
      .map(({ first, count }) =>
        count > 1 ? `${first}, and ${(count - 1).toLocaleString('en')} more like it` : first,
      );
    if (this.kinds.size > SHOWN_KINDS) lines.push(`and ${this.kinds.size - SHOWN_KINDS} other kinds`);
    return new Fault([...lines, ...closing].join('\n'));
  }
}
