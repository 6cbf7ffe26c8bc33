import { useQuery } from '@tanstack/react-query';
import type { Query } from '../state/queries';
import type { Remote } from './remote';
import { useShown, whenWanted } from './useShown';

/** A route with one reply. `usePagedList` is its twin for those with pages. */
export function useRemote<Data>(options: Query<Data>, inView: boolean): Remote<Data> {
  const needs = options.meta?.needs;
  const query = useQuery({ ...options, enabled: whenWanted(needs, inView) });
  return useShown(query, {
    needs,
    inView,
    replies: query.data ? [query.data] : [],
    data: query.data?.value,
    error: query.error,
    reload: () => query.refetch(),
  });
}
