import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { BORDER, TOUCH_TARGET } from '../../styles/layout';
import type { ColorRole } from '../../styles/palettes';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  fill?: ColorRole;
  pressedFill?: ColorRole;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. Pressing swaps its fill for a palette colour, so contrast stays known. */
export function Touchable({
  fill,
  pressedFill = 'surfaceVariant',
  style,
  ...props
}: TouchableProps): ReactElement {
  const { palette } = useAppTheme();
  // 7:1 leaves the fill little room to change, so an edge shows the press as well.
  const edge = {
    outlineStyle: 'solid',
    outlineWidth: BORDER,
    outlineOffset: -BORDER,
    outlineColor: palette.outline,
  } as const;
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => {
        const role = pressed ? pressedFill : fill;
        return [
          { minHeight: TOUCH_TARGET },
          style,
          role && { backgroundColor: palette[role] },
          pressed && edge,
        ];
      }}
    />
  );
}
