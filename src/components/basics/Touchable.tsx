import type { ReactElement, ReactNode } from 'react';
import { type PressableProps, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ABOVE_RIPPLE, useRipple } from '../../hooks/useRipple';
import { BORDER, TOUCH_TARGET } from '../../styles/layout';
import type { ColorRole } from '../../styles/palettes';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The shape that holds the ripple in, with its `fill` and `outline`. */
  frame?: ViewStyle;
  fill?: ColorRole;
  outline?: ColorRole;
  pressedFill?: ColorRole;
}

export function Touchable(props: TouchableProps): ReactElement {
  const { children, style, frame, fill, outline, pressedFill, ...pressable } = props;
  const { colors } = useAppTheme();
  const control = (
    <TouchableRipple
      role="button"
      {...(pressable as TouchableRippleProps)}
      {...useRipple(pressedFill)}
      style={styles.control}
    >
      <View style={[styles.content, style]}>{children}</View>
    </TouchableRipple>
  );
  const edge = outline && { borderWidth: BORDER, borderColor: colors[outline] };
  const ground = fill && { backgroundColor: colors[fill] };
  return frame ? <View style={[styles.frame, frame, edge, ground]}>{control}</View> : control;
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', overflow: 'hidden' },
  control: { flexGrow: 1 },
  content: { ...ABOVE_RIPPLE, flexGrow: 1, minHeight: TOUCH_TARGET },
});
