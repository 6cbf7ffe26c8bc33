import { useCallback, useEffect, useRef } from 'react';
import type { ViewToken } from 'react-native';
import type { Paging } from './usePagedList';

const ROWS_FROM_END = 5;

interface ListProps {
  keyExtractor: (item: { id: string }, index: number) => string;
  onViewableItemsChanged: (change: { viewableItems: ViewToken[] }) => void;
}

/**
 * A FlatList's props that ask for the next page once one of the last rows is in view, and check again when
 * the list or the connection changes. Its own end threshold counts screens, and fires once for each length.
 */
export function useNextPage(items: unknown[] | undefined, paging: Paging | undefined): ListProps {
  const identity = paging?.identity;
  const inView = useRef({ identity, last: -1 });
  const onSeen = useRef((_last: number): void => {});

  useEffect(() => {
    onSeen.current = (last) => {
      inView.current = { identity, last };
      if (paging?.next === 'ready' && items && last >= items.length - ROWS_FROM_END) paging.loadNext();
    };
    onSeen.current(inView.current.identity === identity ? inView.current.last : -1);
  }, [items, paging, identity]);

  return {
    // A browser does not measure again a row that only moves, and the list would then never see its end.
    keyExtractor: useCallback(({ id }, index) => `${identity} ${index} ${id}`, [identity]),
    // FlatList refuses a callback that changes.
    onViewableItemsChanged: useCallback(
      ({ viewableItems }) => onSeen.current(viewableItems.at(-1)?.index ?? -1),
      [],
    ),
  };
}
