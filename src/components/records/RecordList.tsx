import { type RouteProp, useRoute, useScrollToTop } from '@react-navigation/native';
import { type ComponentType, type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Remote } from '../../hooks/remote';
import { useNextPage } from '../../hooks/useNextPage';
import type { Paging } from '../../hooks/usePagedList';
import { CAN_PULL, type Refresh } from '../../hooks/useRefresh';
import { SPACE } from '../../styles/layout';
import type { StackParamList } from '../../types/navigation';
import { GapNotice } from '../feedback/GapNotice';
import { RetryRow } from '../feedback/RetryRow';
import { RowSkeletons } from '../feedback/Skeleton';
import { useScrollProps } from '../layout/useScrollProps';

interface RecordListProps<Item> {
  list: Remote<Item[]> & { paging?: Paging };
  /** Memoised, so that a new page or a keystroke draws no row again. */
  Row: ComponentType<{ item: Item }>;
  refresh: Refresh;
  /** Scrolls away with the rows, which leaves them room on a small screen with large text. */
  header: ReactNode;
  empty: ReactNode;
}

/** Every list of records, with its loading, empty, no-permission, offline and retry states. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>): ReactElement {
  const { list, Row, refresh, header, empty } = props;
  const { data, paging } = list;
  const view = useRef<FlatList<Item>>(null);
  const renderItem = useCallback(({ item }: { item: Item }) => <Row item={item} />, [Row]);

  const openedAt = useRoute<RouteProp<StackParamList, 'Home'>>().params?.openedAt;
  useScrollToTop(view);
  // New filters, a tile or a refresh start again from the first page, so the reader does too.
  const restart = useCallback(() => view.current?.scrollToOffset({ offset: 0, animated: false }), []);
  useEffect(() => void restart(), [restart, paging?.identity, openedAt]);
  const byButton = refresh.refreshing && !CAN_PULL;
  useEffect(() => {
    if (byButton) restart();
  }, [restart, byButton]);

  return (
    <FlatList
      {...useScrollProps(refresh)}
      ref={view}
      data={data}
      renderItem={renderItem}
      {...useNextPage(data, paging)}
      windowSize={7}
      automaticallyAdjustKeyboardInsets
      // Android would otherwise detach the search box, and its keyboard, when it scrolls out of view.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <>
          <View style={styles.header}>{header}</View>
          <GapNotice of={list} />
          {data?.length === 0 && empty}
        </>
      }
      ListFooterComponent={
        <>
          {paging?.next === 'loading' && <RowSkeletons count={1} />}
          {paging?.next === 'failed' && <RetryRow onRetry={paging.loadNext} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.sm, marginBottom: SPACE.sm } });
