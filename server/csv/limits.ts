// Each is far above what a shop's exports hold, and together they keep a wrong file under 1 GB of memory.

/** Of all the files of one import. */
export const MAX_GROUP_MEGABYTES = 128;
/** What a spreadsheet holds. It bounds each file, and the filled rows of all. */
export const MAX_ROWS = 1_048_576;
/** The invoices and expenses of one import. */
export const MAX_RECORDS = 300_000;
export const MAX_COLUMNS = 16_384;
export const MAX_ROW_LENGTH = 1_000_000;
