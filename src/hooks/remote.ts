/** Why something from the server is not on screen, or not up to date. */
export type Gap = 'loading' | 'offline' | 'failed' | 'denied' | 'missing';

/** Something from the server. With `data`, the only possible gap is `failed`: a reload that did not work. */
export interface Remote<Data> {
  data: Data | undefined;
  gap: Gap | null;
  /** Up to when the back office had reported when `data` was loaded: null if it never had. */
  asOf?: string | null;
  /** The store has changed since `data` was loaded. */
  outdated?: boolean;
  /** `data` is outdated, or old enough that it is being asked for again. */
  updating?: boolean;
  /** The gap is `failed`, and another try is under way. */
  retrying?: boolean;
  reload: () => Promise<unknown>;
}
