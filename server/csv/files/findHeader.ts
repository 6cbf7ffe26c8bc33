import { REQUIRED } from '../columns';
import { recognise } from '../exports/known';
import { Header } from './Header';
import { DELIMITERS, type Delimiter, firstRows } from './splitRows';

export const HEADER_WITHIN_ROWS = 100;

export interface Heading {
  delimiter: Delimiter;
  header: Header;
  headerRow: number;
  /** The header's cells, with the blank ones at its end. */
  width: number;
  /** Some rows from under it. */
  samples: string[][];
}

const NAME = /^[^\d;\t]*\p{L}[^;\t]*$/u;
const REQUIRED_NAMES = [...new Set(Object.values(REQUIRED).flat(2))];
const MAX_NAME_LENGTH = 200;

/** How much a row looks like the header, or 0. Every row that is sure to be one gets the same. */
function likeness(header: Header, expected: string[], isRemembered: (header: Header) => boolean): number {
  const filled = header.names.filter(Boolean);
  if (filled.length < 2) return 0;
  const matches = expected.filter((name) => header.has(name)).length;
  const names = filled.filter((name) => name.length <= MAX_NAME_LENGTH && NAME.test(name)).length;
  if (isRemembered(header) || recognise(header)) return Infinity;
  // Two of our names, such as Date and Total, may also head a summary above the real header.
  if (matches >= 2 && names > filled.length / 2) return matches > 2 ? Infinity : Number.MAX_VALUE;
  return names >= 2 ? names * (names / filled.length) : 0;
}

/** Finds the header under any title rows, and with it the delimiter. `mapped` are the headers that the user named. */
export function findHeader(
  text: string,
  mapped: string[],
  isRemembered: (header: Header) => boolean,
): Heading | null {
  const expected = [...REQUIRED_NAMES, ...mapped];
  let best: { heading: Heading; score: number } | undefined;
  for (const delimiter of DELIMITERS) {
    const rows = firstRows(text, delimiter, HEADER_WITHIN_ROWS);
    for (const [above, cells] of rows.entries()) {
      const header = new Header(cells);
      const score = likeness(header, expected, isRemembered);
      if (score <= (best?.score ?? 0)) continue;
      const heading = {
        delimiter,
        header,
        headerRow: above + 1,
        width: cells.length,
        samples: rows.slice(above + 1),
      };
      if (score === Infinity) return heading;
      best = { heading, score };
    }
  }
  return best?.heading ?? null;
}
