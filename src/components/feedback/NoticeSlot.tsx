import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import type { Notice } from '../../hooks/useNotice';
import { useOnline } from '../../hooks/useOnline';
import { useNarrow } from '../../hooks/useRoom';
import { RADIUS, SPACE } from '../../styles/layout';
import { Banner } from './Banner';
import { RetryButton } from './RetryButton';

const SLOT = { flush: true, tone: 'notice', testID: 'notice' } as const;

/** The one place that says why figures may be old. With no `notice` to show, it still says when the phone is offline. */
export function NoticeSlot({ notice }: { notice?: Notice | null }): ReactElement | null {
  const t = useTranslate();
  const { briefDateTime } = useFormats();
  const online = useOnline();
  const { colors } = useAppTheme();
  const stale = t(useNarrow() ? 'staleBrief' : 'stale');
  switch (notice?.kind) {
    case undefined:
      return online ? null : <Banner {...SLOT} icon="wifi-off" message={t('offline')} />;
    case 'offline':
      return (
        <Banner
          {...SLOT}
          icon="wifi-off"
          message={t('offline')}
          detail={notice.showsData ? stale : undefined}
        />
      );
    case 'failed':
      return (
        <Banner {...SLOT} message={t('loadFailed')} detail={stale}>
          <RetryButton inNotice retrying={notice.retrying} onPress={notice.retry} />
        </Banner>
      );
    case 'noUpdate':
      return (
        <Banner
          {...SLOT}
          icon="clock-alert-outline"
          detail={t('noUpdate', { date: briefDateTime(notice.since) })}
        />
      );
    case 'updating':
      // It lasts one round trip, so it shows at once, and lies over the page rather than push it down.
      return (
        <View
          role="status"
          aria-label={t('updating')}
          testID="updating"
          style={[styles.updating, { backgroundColor: colors.primary }]}
        />
      );
  }
}

const styles = StyleSheet.create({
  updating: {
    position: 'absolute',
    top: SPACE.xs,
    start: SPACE.lg,
    end: SPACE.lg,
    zIndex: 1,
    height: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
});
