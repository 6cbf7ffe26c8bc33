import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslate } from '../../hooks/useLocale';
import { useNarrow } from '../../hooks/useRoom';
import { BORDER, BUTTON_HEIGHT, TOUCH_TARGET } from '../../styles/layout';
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
        // As tall as the button, so that nothing moves while it waits.
        style={{ width: TOUCH_TARGET, height: brief ? TOUCH_TARGET : BUTTON_HEIGHT + 2 * BORDER }}
      />
    );
  }
  if (brief) return <IconButton icon="refresh" label={t('retry')} onPress={() => onPress()} />;
  return <Button kind={inNotice ? 'notice' : 'outlined'} label={t('retry')} onPress={() => onPress()} />;
}
