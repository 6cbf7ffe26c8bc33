import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../styles/layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  onHeader?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, onHeader, disabled }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      pressedFill={onHeader ? 'headerPressed' : undefined}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={onHeader ? 'onHeader' : undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.4 },
});
