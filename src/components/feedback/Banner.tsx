import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCramped } from '../../hooks/useRoom';
import { RADIUS, SPACE } from '../../styles/layout';
import { MAX_SIZE } from '../../styles/typography';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';
import { LiveText } from '../basics/LiveText';

const TONES = {
  error: { fill: 'errorContainer', text: 'onErrorContainer' },
  notice: { fill: 'notice', text: 'onNotice' },
} as const;

interface BannerProps {
  message: string;
  detail?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Runs from edge to edge, under a header. */
  flush?: boolean;
}

export function Banner({
  message,
  detail,
  tone = 'error',
  icon = 'alert-circle-outline',
  flush,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const cramped = useCramped();
  const { fill, text } = TONES[tone];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }, !flush && styles.rounded]}
    >
      {!cramped && <Icon name={icon} color={text} />}
      <View style={styles.words}>
        <LiveText variant="label" color={text} maxSize={MAX_SIZE.notice}>
          {message}
        </LiveText>
        {detail && (
          <AppText variant="detail" color={text} maxSize={MAX_SIZE.notice}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  rounded: { borderRadius: RADIUS.card },
  words: { flex: 1 },
});
