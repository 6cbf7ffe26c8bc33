import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../styles/layout';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="label" color="onSurfaceVariant" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACE.lg, marginBottom: SPACE.sm, marginHorizontal: SPACE.xs },
});
