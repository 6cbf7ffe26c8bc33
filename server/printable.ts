const SHOWN_CHARACTERS = 60;

/** Text from outside, safe to print: what would steer a terminal, or cannot be seen, is spelled out. */
export function printable(text: string): string {
  return text.replace(
    /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu,
    (mark) => `\\u${(mark.codePointAt(0) ?? 0).toString(16).padStart(4, '0')}`,
  );
}

/** A value from a file, for a message: quoted, printable and cut short. */
export function quoted(value: unknown): string {
  const text = JSON.stringify(value);
  return printable(text.length > SHOWN_CHARACTERS ? `${text.slice(0, SHOWN_CHARACTERS)}…` : text);
}

/** "1 invoice", "1,200 invoices". */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

const SHOWN_NAMES = 20;

/** Values from a file, quoted and joined. A long list is cut short. */
export function listed(values: readonly string[]): string {
  const rest = values.length - SHOWN_NAMES;
  return values.slice(0, SHOWN_NAMES).map(quoted).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}
