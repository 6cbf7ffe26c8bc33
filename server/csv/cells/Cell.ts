import { unmarked, westernDigits } from '../../../domain/text';
import type { ImportOptions } from '../../importing/ImportOptions';

export type DateOrder = NonNullable<ImportOptions['dates']>;
export type DecimalMark = NonNullable<ImportOptions['decimal']>;

/** What a cell says by itself, where a file could be written in either of two ways. */
export interface Cell<Value, Way extends string> {
  /** Its one meaning. */
  value?: Value;
  /** The way in which it must have been written, since it makes no sense in the other. */
  shows?: Way;
  /** Its two meanings, where they differ. */
  either?: Record<Way, Value>;
  /** Why it has no meaning. Continues a sentence that starts with the cell. */
  problem?: string;
}

/** No amount, date or time is longer, so no pattern is tried on a longer cell. */
export const MAX_VALUE_LENGTH = 80;

/** An amount, date or time with one spelling for each digit, space, comma and dash. */
export function plain(cell: string): string {
  return unmarked(westernDigits(cell.normalize('NFKC')))
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replaceAll('،', ',');
}
