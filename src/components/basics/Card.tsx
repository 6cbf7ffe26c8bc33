import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { useAppTheme } from '../../hooks/useAppTheme';
import { BORDER, CARD_PADDING, RADIUS, SPACE } from '../../styles/layout';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'role' | 'aria-label' | 'testID'> {
  children: ReactNode;
  onPress?: () => void;
  /** Its rows run from edge to edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The press is ours, because Paper's card has no role, name or ripple to give it. */
export function Card({ onPress, flush, style, ...content }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const look = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <PaperCard mode="contained" style={[styles.card, look, style]} contentStyle={styles.content}>
      {onPress ? (
        <Touchable {...content} onPress={onPress} style={styles.padded} />
      ) : (
        <PaperCard.Content {...content} style={flush ? styles.flush : styles.padded} />
      )}
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER, borderRadius: RADIUS.card, overflow: 'hidden' },
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACE.md },
  flush: { paddingHorizontal: 0, paddingVertical: 0 },
});
