import {
  hashKey,
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { LIST_PERMISSION, type ListName } from '../../domain/permissions';
import { PAGE_SIZE } from '../../domain/queries';
import type { Page } from '../../domain/records';
import type { Caller, PageRequest } from '../api/ApiClient';
import { renewQuietly } from '../state/auth';
import { learningFromPage } from '../state/listedRecords';
import { holds } from '../state/permissions';
import { queryClient } from '../state/queryClient';
import { read } from '../state/read';
import { type Remote, remoteState } from './remote';
import { useOnline } from './useOnline';
import { usePermission } from './usePermission';

export interface Paging {
  /** Changes with the filters, so that the list starts again from its top. */
  identity: string;
  /** The next page: `ready` to be asked for, `none` at the end, or `held` while offline or refreshing. */
  next: 'ready' | 'loading' | 'failed' | 'held' | 'none';
  loadNext: () => void;
}

export interface PagedList<Item> extends Remote<Item[]> {
  paging: Paging;
}

/** A record whose date was changed between two pages can come twice. */
function distinctItems<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  return [...new Map(pages.flatMap(({ items }) => items.map((item) => [item.id, item]))).values()];
}

/** A list that is left is next seen from its top, so its later pages would be reloaded for nothing. */
function keepFirstPage(identity: string): void {
  const query = queryClient.getQueryCache().get<unknown, Error, InfiniteData<unknown>>(identity);
  const data = query?.state.data;
  if (data)
    query.setState({ data: { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } });
}

/**
 * A list that loads page by page. On a return to the app or to the network, all its pages are reloaded
 * in place, so the reader keeps their position and no old balance passes as current.
 */
export function usePagedList<Item extends { id: string }, Request extends PageRequest>(
  list: ListName,
  request: Request,
  fetchPage: (caller: Caller, request: Request) => Promise<Page<Item>>,
): PagedList<Item> {
  const permitted = usePermission(LIST_PERMISSION[list]);
  const online = useOnline();
  const queryKey: QueryKey = [list, request];
  const options = infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => {
      const page = { ...request, limit: PAGE_SIZE, cursor: pageParam ?? undefined };
      const reply = read((caller) => fetchPage(caller, page), signal);
      return learningFromPage(list, reply);
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const query = useInfiniteQuery({ ...options, enabled: () => holds(LIST_PERMISSION[list]) });
  const { data: pages, fetchStatus, isFetchNextPageError } = query;
  const data = useMemo(() => pages && distinctItems(pages.pages), [pages]);
  const identity = hashKey(queryKey);
  useEffect(() => () => keepFirstPage(identity), [identity]);

  async function reloadFirstPage(): Promise<void> {
    await queryClient.cancelQueries({ queryKey, exact: true });
    // A failure reaches the screen through the query's state.
    await queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 }).catch(() => {});
  }

  function nextPage(): Paging['next'] {
    if (!query.hasNextPage) return 'none';
    if (!online) return 'held';
    if (query.isFetchingNextPage) return 'loading';
    if (fetchStatus !== 'idle') return 'held';
    return query.isError ? 'failed' : 'ready';
  }

  // After a failed refresh the old pages come first, or a new page would make them look current.
  const loadNext = (): void =>
    void (query.isRefetchError ? query.refetch() : query.fetchNextPage({ cancelRefetch: false }));
  const error = isFetchNextPageError ? null : query.error;
  return {
    ...remoteState({ data, error, fetchStatus }, permitted, online),
    reload: permitted ? reloadFirstPage : renewQuietly,
    paging: { identity, next: nextPage(), loadNext },
  };
}
