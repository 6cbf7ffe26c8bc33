import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/layout';
import { AppText, Figure } from './AppText';

interface FactProps {
  label: string;
  value: string;
  /** An amount, which is never broken across lines. */
  figure?: boolean;
  strong?: boolean;
}

/** A label with its value, side by side where they fit. */
export function Fact({ label, value, figure, strong }: FactProps): ReactElement {
  const variant = strong ? 'strong' : 'body';
  const Value = figure ? Figure : AppText;
  return (
    <View accessible testID="fact" style={styles.fact}>
      <AppText variant={variant} color={strong ? 'onSurface' : 'onSurfaceVariant'} style={styles.label}>
        {label}
      </AppText>
      <Value variant={variant} style={styles.value}>
        {value}
      </Value>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.lg,
    paddingVertical: 2,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
