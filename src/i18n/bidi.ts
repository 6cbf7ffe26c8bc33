import type { Direction, Language } from './languages';

// Unicode's invisible isolates keep a run in its own order, whatever stands around it.
// Without them Arabic shows 750-67-8428 as 8428-67-750.

export const leftToRight = (text: string): string => `\u2066${text}\u2069`;
export const rightToLeft = (text: string): string => `\u2067${text}\u2069`;
export const ownDirection = (text: string): string => `\u2068${text}\u2069`;

const AFFECTS_DIRECTION = /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufefc]/;

const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05ea\u0620-\u064a\u066e-\u06d3\ufb1d-\ufefc]/;
const CODE = /\+?[A-Za-z\d٠-٩]+(?:[-/_.:][A-Za-z\d٠-٩]+)+/g;

/** By its first word, or else most of its words. The first letter alone would make "A4 ورق" English. */
export function directionOfText(text: string): Direction {
  const words = text
    .split(/\s+/)
    .filter((word) => RIGHT_TO_LEFT_LETTER.test(word) || /^\D*[a-z]\D*$/i.test(word));
  const arabic = words.filter((word) => RIGHT_TO_LEFT_LETTER.test(word));
  return arabic.length > 0 && (arabic[0] === words[0] || 2 * arabic.length >= words.length) ? 'rtl' : 'ltr';
}

/** Line by line, since a line break ends an isolate. */
function asWritten(text: string): string {
  return text.replace(/.+/g, (line) =>
    directionOfText(line) === 'rtl' ? rightToLeft(line.replace(CODE, leftToRight)) : leftToRight(line),
  );
}

export interface Isolation {
  /** A name or note from the back office, in whichever script. A blank one gives ''. */
  name: (text: string) => string;
  /** An invoice number, reference, email or TIN, exactly as issued. */
  code: (text: string) => string;
  /** Facts on one line, in reading order, without those that are blank. */
  line: (...parts: string[]) => string;
}

export function isolationFor(language: Language): Isolation {
  const arabic = language === 'ar';
  const where = (isolate: (text: string) => string) => (text: string) =>
    text.trim() && (arabic || AFFECTS_DIRECTION.test(text) ? isolate(text) : text);
  return {
    name: where(asWritten),
    code: where(leftToRight),
    // A middle dot beside Arabic-Indic digits would read as a zero.
    line: (...parts) => {
      const joined = parts.filter(Boolean).join(arabic ? '، ' : ' · ');
      return arabic && joined ? rightToLeft(joined) : joined;
    },
  };
}
