import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Permission } from '../../domain/permissions';
import { failureOf } from '../api/ApiClient';
import { renewIfStale, renewQuietly } from '../state/auth';
import { holds } from '../state/permissions';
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
  needs: Permission | undefined,
  inView: boolean,
): (query: { isFetched: () => boolean }) => boolean {
  return (query) => holds(needs) && (inView || !query.isFetched());
}

interface Loaded<Data> extends Pick<Remote<Data>, 'data' | 'reload'> {
  needs: Permission | undefined;
  inView: boolean;
  /** The replies that `data` was made from. */
  replies: Reply<unknown>[];
  error: Error | null;
}

/** What a query has to show. In view, it is reloaded in place once the store has a newer revision. */
export function useShown<Data>(
  query: Pick<UseQueryResult, 'data' | 'fetchStatus' | 'isRefetching' | 'isStale' | 'refetch'>,
  { needs, inView, replies, data, error, reload }: Loaded<Data>,
): Remote<Data> {
  const { fetchStatus, refetch, data: cached } = query;
  const online = useOnline();
  const permitted = usePermission(needs);
  const outdated = useRevision(({ revision }) => replies.some((reply) => reply.revision !== revision));
  const due = outdated && inView && permitted && fetchStatus === 'idle' && !error;
  // With `cached`, a reload that is out of date on arrival is repeated too.
  useEffect(() => {
    if (due) void refetch({ cancelRefetch: false });
  }, [due, cached, refetch]);

  // Without the permission there is nothing to ask but whether it has been granted since.
  useEffect(() => {
    if (inView && !permitted && online) renewIfStale();
  }, [inView, permitted, online]);

  const failure = failureOf(error);
  if (!permitted) return { data: undefined, gap: 'denied', reload: renewQuietly };
  if (failure === 'no_permission') return { data: undefined, gap: 'denied', reload };
  if (failure === 'not_found') return { data: undefined, gap: 'missing', reload };

  const updating = outdated || (query.isRefetching && query.isStale);
  const shown = { data, asOf: replies[0]?.asOf, outdated, updating, reload };
  // Offline, the notice says what is wrong, and a Retry button could not help.
  if (error && online) return { ...shown, gap: 'failed', retrying: fetchStatus !== 'idle' };
  if (data === undefined) return { ...shown, gap: online ? 'loading' : 'offline' };
  return { ...shown, gap: null };
}
