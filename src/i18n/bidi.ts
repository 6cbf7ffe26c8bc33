import type { Language } from './languages';

// Unicode's invisible isolates keep a run in its own order, whatever stands around it.
// Without them Arabic shows 750-67-8428 as 8428-67-750.

export const leftToRight = (text: string): string => `\u2066${text}\u2069`;
export const rightToLeft = (text: string): string => `\u2067${text}\u2069`;
export const ownDirection = (text: string): string => `\u2068${text}\u2069`;

const AFFECTS_DIRECTION = /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufefc]/;

export interface Isolation {
  /** A name or note from the back office, in whichever script. */
  name: (text: string) => string;
  /** An invoice number, reference, email or TIN, exactly as issued. */
  code: (text: string) => string;
  /** Facts on one line, in reading order. */
  line: (...parts: string[]) => string;
}

export function isolationFor(language: Language): Isolation {
  const arabic = language === 'ar';
  const where = (isolate: (text: string) => string) => (text: string) =>
    arabic || AFFECTS_DIRECTION.test(text) ? isolate(text) : text;
  return {
    name: where(ownDirection),
    code: where(leftToRight),
    // A middle dot beside Arabic-Indic digits would read as a zero.
    line: (...parts) => (arabic ? rightToLeft(parts.join('، ')) : parts.join(' · ')),
  };
}
