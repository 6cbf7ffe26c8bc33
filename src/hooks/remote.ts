import type { FetchStatus } from '@tanstack/react-query';
import { failureOf } from '../api/ApiClient';

/** Why something from the server is not on screen, or not up to date. */
export type Gap = 'loading' | 'offline' | 'failed' | 'denied' | 'missing';

/** Something from the server. With `data`, the only possible gap is `failed`: a refresh that did not work. */
export interface Remote<Data> {
  data: Data | undefined;
  gap: Gap | null;
  reload: () => Promise<unknown>;
}

interface QueryView<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
}

export function remoteState<Data>(
  { data, error, fetchStatus }: QueryView<Data>,
  permitted: boolean,
  online: boolean,
): Omit<Remote<Data>, 'reload'> {
  const failure = failureOf(error);
  if (!permitted || failure === 'no_permission') return { data: undefined, gap: 'denied' };
  if (failure === 'not_found') return { data: undefined, gap: 'missing' };
  // Offline, the banner says what is wrong, and a Retry button could not help.
  const failed = Boolean(error) && fetchStatus === 'idle' && online;
  if (failed) return { data, gap: 'failed' };
  if (data !== undefined) return { data, gap: null };
  return { data, gap: online ? 'loading' : 'offline' };
}
