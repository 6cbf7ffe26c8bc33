import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { CAN_PULL, type Refresh } from '../../hooks/useRefresh';
import { PAGE_CONTENT } from '../../styles/layout';

/** What every scrolling page shares: its margins, and the scroll bar and spinner in the app's appearance. */
export function useScrollProps(refresh?: Refresh): ScrollViewProps {
  const { colors, dark } = useAppTheme();
  const pull = CAN_PULL ? refresh : undefined;
  return {
    testID: 'page',
    contentContainerStyle: PAGE_CONTENT,
    indicatorStyle: dark ? 'white' : 'black',
    keyboardShouldPersistTaps: 'handled',
    // In a browser, keys scroll only what can take focus, and on-drag would blur a box on any scroll.
    ...(Platform.OS === 'web' ? { tabIndex: 0 } : { keyboardDismissMode: 'on-drag' }),
    refreshControl: pull && (
      <RefreshControl
        enabled={pull.enabled}
        refreshing={pull.refreshing}
        onRefresh={pull.start}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.raised}
      />
    ),
  };
}
