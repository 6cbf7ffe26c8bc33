import { type QueryMeta, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { failureOf } from '../api/ApiClient';
import { renewQuietly } from '../state/auth';
import { holds } from '../state/permissions';
import type { Query } from '../state/queries';
import type { Reply } from '../state/read';
import { useRevision } from '../state/revision';
import type { Remote } from './remote';
import { useOnline } from './useOnline';
import { usePermission } from './usePermission';

/**
 * A screen out of view loads what it has never asked for, so that a return shows no skeleton, and reloads
 * nothing. The permission is read at the time, since the cache is reset before any screen is drawn again.
 */
export function whenWanted(
  meta: QueryMeta | undefined,
  inView: boolean,
): (query: { isFetched: () => boolean }) => boolean {
  return (query) => holds(meta?.needs) && (inView || !query.isFetched());
}

interface Shown<Data> extends Pick<Remote<Data>, 'data' | 'reload'> {
  /** The replies that `data` was made from. */
  replies: Reply<unknown>[];
  error: unknown;
}

/** What a query has to show. In view, it is reloaded in place once the store has a newer revision. */
export function useShown<Data>(
  {
    fetchStatus,
    refetch,
    data: cached,
  }: Pick<UseQueryResult, 'fetchStatus' | 'data'> & {
    refetch: (options: { cancelRefetch: boolean }) => unknown;
  },
  meta: QueryMeta | undefined,
  inView: boolean,
  { data, replies, error, reload }: Shown<Data>,
): Remote<Data> {
  const online = useOnline();
  const permitted = usePermission(meta?.needs);
  const outdated = useRevision(({ revision }) => replies.some((reply) => reply.revision !== revision));
  const due = outdated && inView && permitted && fetchStatus === 'idle' && !error;
  useEffect(() => {
    if (due) refetch({ cancelRefetch: false });
  }, [due, cached, refetch]);

  const failure = failureOf(error);
  // Without the permission, a reload asks whether it has been granted since.
  if (!permitted) return { data: undefined, gap: 'denied', reload: renewQuietly };
  if (failure === 'no_permission') return { data: undefined, gap: 'denied', reload };
  if (failure === 'not_found') return { data: undefined, gap: 'missing', reload };
  // Offline, the notice says what is wrong, and a Retry button could not help.
  if (error && online) return { data, gap: 'failed', outdated, retrying: fetchStatus !== 'idle', reload };
  if (data !== undefined) return { data, gap: null, outdated, reload };
  return { data, gap: online ? 'loading' : 'offline', reload };
}

/** `asOf` is the time up to which the back office had reported when `data` was loaded. */
export function useRemote<Data>(
  options: Query<Data>,
  inView: boolean,
): Remote<Data> & { asOf: string | null | undefined } {
  const query = useQuery({ ...options, enabled: options.enabled ?? whenWanted(options.meta, inView) });
  const { data: reply, error, refetch } = query;
  const shown = { data: reply?.value, replies: reply ? [reply] : [], error, reload: () => refetch() };
  return { ...useShown(query, options.meta, inView && options.enabled !== false, shown), asOf: reply?.asOf };
}
