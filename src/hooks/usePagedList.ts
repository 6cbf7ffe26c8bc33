import { hashKey, type InfiniteData, onlineManager, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { ListQuery } from '../state/queries';
import { queryClient } from '../state/queryClient';
import type { Remote } from './remote';
import { useOnline } from './useOnline';
import { useShown, whenWanted } from './useShown';

export interface Paging {
  /** Changes with the filters, so that the list starts again from its top. */
  identity: string;
  /** The next page: `ready` to be asked for, `none` at the end, or `held` while offline or until a reload works. */
  next: 'ready' | 'loading' | 'failed' | 'held' | 'none';
  loadNext: () => void;
}

export interface PagedList<Item> extends Remote<Item[]> {
  paging: Paging;
}

/** A list that is left is next seen from its top, so its later pages would be reloaded for nothing. */
function keepFirstPage(identity: string): void {
  const query = queryClient.getQueryCache().get<unknown, Error, InfiniteData<unknown>>(identity);
  const data = query?.state.data;
  if (data && onlineManager.isOnline())
    query.setState({ data: { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } });
}

/** A list that loads page by page. `reload` starts it again; any other reload keeps its length and the reader's place. */
export function usePagedList<Item>(options: ListQuery<Item>, inView: boolean): PagedList<Item> {
  const online = useOnline();
  const needs = options.meta?.needs;
  const query = useInfiniteQuery({ ...options, enabled: whenWanted(needs, inView) });
  const pages = query.data?.pages;
  // A page of a newer revision could repeat or skip rows, so it waits until those before it are reloaded.
  const data = useMemo(
    () =>
      pages?.filter(({ revision }) => revision === pages[0]?.revision).flatMap(({ value }) => value.items),
    [pages],
  );
  const identity = hashKey(options.queryKey);
  useEffect(() => () => keepFirstPage(identity), [identity]);

  async function reload(): Promise<void> {
    await queryClient.cancelQueries({ queryKey: options.queryKey, exact: true });
    // A failure reaches the screen through the query's state.
    await queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 }).catch(() => {});
  }

  const error = query.isFetchNextPageError ? null : query.error;
  const list = useShown(query, { needs, inView, replies: pages ?? [], data, error, reload });

  function nextPage(): Paging['next'] {
    if (!query.hasNextPage) return 'none';
    if (!online) return 'held';
    if (query.isFetchingNextPage) return 'loading';
    // After a failed reload, a new page would clear the error, and the old ones would pass as current.
    if (query.isFetching || list.outdated || error) return 'held';
    return query.isError ? 'failed' : 'ready';
  }

  const loadNext = (): void => void query.fetchNextPage({ cancelRefetch: false });
  return { ...list, paging: { identity, next: nextPage(), loadNext } };
}
