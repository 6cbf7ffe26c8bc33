import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslate } from '../../hooks/useLocale';
import { useNarrow } from '../../hooks/useRoom';
import { TOUCH_TARGET } from '../../styles/layout';
import { Button } from '../basics/Button';
import { IconButton } from '../basics/IconButton';

interface RetryButtonProps {
  onPress: () => void;
  retrying?: boolean;
  inNotice?: boolean;
}

export function RetryButton({ onPress, retrying, inNotice }: RetryButtonProps): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const brief = useNarrow() && inNotice;
  if (retrying) {
    const color = inNotice ? colors.onNotice : colors.primary;
    return (
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={t('retrying')}
        color={color}
        style={styles.progress}
      />
    );
  }
  if (brief) return <IconButton icon="refresh" label={t('retry')} onPress={() => onPress()} />;
  return <Button kind={inNotice ? 'notice' : 'outlined'} label={t('retry')} onPress={() => onPress()} />;
}

// As tall as the button, so that nothing moves while it waits.
const styles = StyleSheet.create({ progress: { width: TOUCH_TARGET, height: 50 } });
