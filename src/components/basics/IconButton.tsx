import type { ReactElement } from 'react';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { useRipple } from '../../hooks/useRipple';
import { RADIUS, TOUCH_TARGET } from '../../styles/layout';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  onHeader?: boolean;
  disabled?: boolean;
}

const SHAPE = { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: RADIUS.pill };

export function IconButton({ icon, label, onHeader, ...button }: IconButtonProps): ReactElement {
  return (
    <PaperIconButton
      {...button}
      {...useRipple(onHeader ? 'headerPressed' : undefined)}
      icon={() => <Icon name={icon} size={24} color={onHeader ? 'onHeader' : undefined} />}
      accessibilityLabel={label}
      hitSlop={0}
      style={[SHAPE, button.disabled && { opacity: 0.4 }]}
    />
  );
}
