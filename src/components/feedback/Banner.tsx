import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useCramped } from '../../hooks/useRoom';
import { PAGE_COLUMN, RADIUS, SPACE } from '../../styles/layout';
import { MAX_SIZE } from '../../styles/typography';
import { Icon, type IconName } from '../basics/Icon';
import { LiveText } from '../basics/LiveText';

const TONES = {
  error: { fill: 'errorContainer', text: 'onErrorContainer' },
  notice: { fill: 'notice', text: 'onNotice' },
} as const;

interface BannerProps {
  message?: string;
  detail?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Runs from edge to edge, under a header. */
  flush?: boolean;
  testID?: string;
  /** A button at its end. */
  children?: ReactNode;
}

export function Banner(props: BannerProps): ReactElement {
  const { message, detail, tone = 'error', icon = 'alert-circle-outline', flush, testID, children } = props;
  const { colors } = useAppTheme();
  const cramped = useCramped();
  const { fill, text } = TONES[tone];
  return (
    <View testID={testID} style={[{ backgroundColor: colors[fill] }, !flush && styles.rounded]}>
      <View style={[styles.line, cramped && styles.tight]}>
        {!cramped && <Icon name={icon} color={text} />}
        <View accessible role="alert" aria-live="polite" style={styles.words}>
          {message && (
            <LiveText variant="label" color={text} maxSize={MAX_SIZE.notice}>
              {message}
            </LiveText>
          )}
          {detail && (
            <LiveText announce={!message} variant="detail" color={text} maxSize={MAX_SIZE.notice}>
              {detail}
            </LiveText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    ...PAGE_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  tight: { gap: 0, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  rounded: { borderRadius: RADIUS.card },
  words: { flex: 1 },
});
