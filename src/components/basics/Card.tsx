import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { BORDER, CARD_PADDING, RADIUS, SPACE } from '../../styles/layout';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'role' | 'aria-label' | 'testID'> {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const { palette } = useAppTheme();
  const look = [
    styles.card,
    { backgroundColor: palette.surface, borderColor: palette.outlineVariant },
    style,
  ];
  return onPress ? <Touchable {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}

interface CardSliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row of a long card, so that a list can draw just the rows in view. */
export function CardSlice({ first, last, children }: CardSliceProps): ReactElement {
  return <Card style={[!first && styles.continued, !last && styles.continues]}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: {
    borderWidth: BORDER,
    borderRadius: RADIUS.card,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACE.md,
  },
  continued: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  continues: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
