const SHOWN_EXAMPLES = 5;

/** Counts what the report mentions, each with its first few cases. */
export class Tally {
  private readonly entries = new Map<string, { count: number; examples: string[] }>();

  add(what: string, example?: () => string): void {
    let entry = this.entries.get(what);
    if (!entry) this.entries.set(what, (entry = { count: 0, examples: [] }));
    if (entry.count++ < SHOWN_EXAMPLES && example) entry.examples.push(example());
  }

  notes(): string[] {
    return [...this.entries].map(([what, { count, examples }]) => {
      const cases =
        examples.length > 0 ? ` (${examples.join(', ')}${count > examples.length ? ', …' : ''})` : '';
      return `${what}: ${count.toLocaleString('en')}${cases}`;
    });
  }
}
