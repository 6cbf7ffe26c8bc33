// Each is far above what a shop's exports hold, and they are there to stop a wrong file before it fills the memory.

/** Of one file: what a spreadsheet holds. */
export const MAX_ROWS = 1_048_576;
export const MAX_COLUMNS = 16_384;
export const MAX_ROW_LENGTH = 1_000_000;

/** Of all the files of one import. */
export const MAX_GROUP_MEGABYTES = 100;
export const MAX_GROUP_ROWS = 1_000_000;
/** An invoice or an expense takes the memory of so many rows, beside its own. */
export const ROWS_PER_RECORD = 2;
