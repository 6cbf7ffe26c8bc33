import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, SPACE } from '../../styles/layout';
import type { ColorRole } from '../../styles/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Look {
  text: ColorRole;
  fill?: ColorRole;
  pressedFill?: ColorRole;
  outlined?: boolean;
}

const LOOKS = {
  filled: { text: 'onPrimary', fill: 'primary', pressedFill: 'primaryPressed' },
  outlined: { text: 'primary', outlined: true },
  danger: { text: 'error', outlined: true },
  notice: { text: 'onNotice', outlined: true },
  plain: { text: 'primary' },
} satisfies Record<string, Look>;

const DISABLED: Look = { text: 'outline', fill: 'surfaceVariant' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
}

/** Unlike Paper's, its label wraps at large text sizes. */
export function Button({ label, onPress, kind = 'outlined', icon, disabled }: ButtonProps): ReactElement {
  const { text, fill, pressedFill, outlined }: Look = disabled ? DISABLED : LOOKS[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      fill={fill}
      outline={outlined ? 'outline' : undefined}
      frame={styles.frame}
      pressedFill={pressedFill}
      style={styles.button}
    >
      {icon && <Icon name={icon} color={text} />}
      <AppText variant="strong" color={text} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  frame: { minWidth: 88, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
