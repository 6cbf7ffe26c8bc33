import { useCallback, useEffect, useRef } from 'react';
import type { ViewToken } from 'react-native';
import type { Paging } from './usePagedList';

const ROWS_FROM_END = 5;

/**
 * Asks for the next page once one of the last rows is in view, and checks again when the list or the
 * connection changes. FlatList's own end threshold counts screens, and fires once for each length.
 */
export function useNextPage(
  items: { id: string }[] | undefined,
  paging: Paging | undefined,
): (change: { viewableItems: ViewToken[] }) => void {
  const inView = useRef({ identity: paging?.identity, keys: [] as string[] });
  const onSeen = useRef((_keys: string[]): void => {});

  useEffect(() => {
    const identity = paging?.identity;
    onSeen.current = (keys) => {
      inView.current = { identity, keys };
      if (paging?.next === 'ready' && items?.slice(-ROWS_FROM_END).some(({ id }) => keys.includes(id)))
        paging.loadNext();
    };
    onSeen.current(inView.current.identity === identity ? inView.current.keys : []);
  }, [items, paging]);

  // FlatList refuses a callback that changes.
  return useCallback(({ viewableItems }) => onSeen.current(viewableItems.map(({ key }) => key)), []);
}
