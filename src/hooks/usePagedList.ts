import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { LIST_PERMISSION, type ListName } from '../../domain/permissions';
import { PAGE_SIZE } from '../../domain/queries';
import type { Page } from '../../domain/records';
import type { Caller, PageRequest } from '../api/ApiClient';
import { renewQuietly } from '../state/auth';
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

/** Loading again in the background would cut a long list back to its first page under the reader's thumb. */
function whileOnFirstPage(query: { state: { data?: { pages: unknown[] } } }): boolean {
  return (query.state.data?.pages.length ?? 0) <= 1;
}

/** Any reload asks for the first page only, however many were loaded. */
const FIRST_PAGE_ONLY = { pages: 1 };

export function usePagedList<Item extends { id: string }, Request extends PageRequest>(
  list: ListName,
  request: Request,
  fetchPage: (caller: Caller, request: Request) => Promise<Page<Item>>,
): PagedList<Item> {
  const permitted = usePermission(LIST_PERMISSION[list]);
  const online = useOnline();
  const query = useInfiniteQuery({
    ...FIRST_PAGE_ONLY,
    queryKey: [list, request],
    queryFn: ({ pageParam, signal }) =>
      read(
        (caller) => fetchPage(caller, { ...request, limit: PAGE_SIZE, cursor: pageParam ?? undefined }),
        signal,
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: permitted,
    refetchOnWindowFocus: whileOnFirstPage,
    refetchOnReconnect: whileOnFirstPage,
  });
  const { data: pages, fetchStatus, isFetchNextPageError, fetchNextPage } = query;
  const data = useMemo(() => pages && distinctItems(pages.pages), [pages]);

  function nextPage(): Paging['next'] {
    if (!query.hasNextPage) return 'none';
    if (!online) return 'held';
    if (query.isFetchingNextPage) return 'loading';
    if (isFetchNextPageError) return 'failed';
    return fetchStatus === 'idle' ? 'ready' : 'held';
  }

  const error = isFetchNextPageError ? null : query.error;
  return {
    ...remoteState({ data, error, fetchStatus }, permitted, online),
    reload: permitted ? () => query.refetch() : renewQuietly,
    paging: {
      identity: hashKey([request]),
      next: nextPage(),
      loadNext: () => void fetchNextPage({ cancelRefetch: false }),
    },
  };
}
