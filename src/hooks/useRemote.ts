import { type QueryKey, useQuery } from '@tanstack/react-query';
import type { Permission } from '../../domain/permissions';
import { renewQuietly } from '../state/auth';
import { holds } from '../state/permissions';
import { type Remote, remoteState } from './remote';
import { useOnline } from './useOnline';
import { usePermission } from './usePermission';

interface Options {
  needs?: Permission;
  /** Asks again each time it is shown, with the last answer on screen meanwhile. */
  alwaysFresh?: boolean;
}

export function useRemote<Data>(
  queryKey: QueryKey,
  load: (signal: AbortSignal) => Promise<Data>,
  { needs, alwaysFresh = false }: Options = {},
): Remote<Data> {
  const permitted = usePermission(needs);
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => load(signal),
    // Asked at the time, since the cache is reset for a lost permission before any screen is drawn again.
    enabled: () => holds(needs),
    refetchOnMount: alwaysFresh ? 'always' : true,
  });
  // Without the permission, a reload asks whether it has been granted since.
  return {
    ...remoteState(query, permitted, useOnline()),
    reload: permitted ? () => query.refetch() : renewQuietly,
  };
}
