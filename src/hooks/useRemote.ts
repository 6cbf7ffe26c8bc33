import { type QueryKey, useQuery } from '@tanstack/react-query';
import type { Caller } from '../api/ApiClient';
import { renewQuietly } from '../state/auth';
import { read } from '../state/read';
import { type Remote, remoteState } from './remote';
import { useOnline } from './useOnline';

interface Options {
  permitted?: boolean;
  /** Asks again each time it is shown, with the last answer on screen meanwhile. */
  alwaysFresh?: boolean;
}

export function useRemote<Data>(
  queryKey: QueryKey,
  request: (caller: Caller) => Promise<Data>,
  { permitted = true, alwaysFresh = false }: Options = {},
): Remote<Data> {
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => read(request, signal),
    enabled: permitted,
    refetchOnMount: alwaysFresh ? 'always' : true,
  });
  // Without the permission, a reload asks whether it has been granted since.
  return {
    ...remoteState(query, permitted, useOnline()),
    reload: permitted ? () => query.refetch() : renewQuietly,
  };
}
