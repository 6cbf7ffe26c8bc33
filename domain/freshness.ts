/** Opaque, and new whenever the store's records, settings or users change. */
export const REVISION_HEADER = 'store-revision';

/** The time up to which the back office has reported. Absent until it has sent a list of invoices. */
export const AS_OF_HEADER = 'store-as-of';
