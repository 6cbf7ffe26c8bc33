import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, type TextInput as NativeInput, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDirection } from '../../hooks/useLocale';
import { useTextStyle } from '../../hooks/useTextStyle';
import { BORDER, RADIUS, SPACE, TOUCH_TARGET } from '../../styles/layout';
import { Icon, type IconName } from './Icon';

export interface InputProps extends Omit<
  TextInputProps,
  'style' | 'selectionColor' | 'cursorColor' | 'placeholderTextColor'
> {
  ref?: Ref<NativeInput>;
  /** Its accessible name. */
  name: string;
  icon: IconName;
  /** A button at its end. */
  action?: ReactNode;
  invalid?: boolean;
  rounded?: boolean;
  /** For an email, a TIN or a password, whose characters keep their order in Arabic too. */
  leftToRight?: boolean;
}

/** A text box, with the keyboard, caret and selection in the app's appearance. */
export function Input({
  name,
  icon,
  action,
  invalid,
  rounded,
  leftToRight,
  ...props
}: InputProps): ReactElement {
  const { colors, scheme } = useAppTheme();
  const direction = useDirection();
  const [focused, setFocused] = useState(false);
  const { fontSize, lineHeight } = useTextStyle('body');
  const backgroundColor = rounded ? colors.surfaceVariant : colors.surface;
  return (
    <View>
      <TextInput
        {...props}
        mode="outlined"
        accessibilityLabel={name}
        aria-invalid={invalid}
        error={invalid}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={scheme}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        // iOS draws the caret in this colour and thins it for a selection; Android paints it solid behind the text.
        selectionColor={Platform.OS === 'android' ? colors.primaryContainer : colors.primary}
        placeholderTextColor={colors.onSurfaceVariant}
        outlineColor={colors.outline}
        // Left to Paper, an invalid box would look the same with and without the focus.
        outlineStyle={{
          borderRadius: rounded ? RADIUS.pill : RADIUS.card,
          borderWidth: focused ? 2 * BORDER : BORDER,
        }}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        allowFontScaling={false}
        style={{ fontSize, height: lineHeight + SPACE.xl, backgroundColor }}
        contentStyle={{
          paddingTop: 0,
          paddingBottom: 0,
          paddingStart: ICON_ROOM,
          paddingEnd: ICON_ROOM,
          textAlign: direction === 'rtl' ? 'right' : 'left',
          writingDirection: leftToRight ? 'ltr' : direction,
        }}
      />
      {/* Placed here because Paper's own adornments do not mirror in the browser. */}
      <View style={[styles.side, styles.icon]}>
        <Icon name={icon} />
      </View>
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  );
}

const ICON_ROOM = TOUCH_TARGET + SPACE.xs;

const styles = StyleSheet.create({
  side: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { start: SPACE.lg, pointerEvents: 'none' },
  action: { end: SPACE.xs },
});
