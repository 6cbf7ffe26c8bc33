import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} color="outline" />
      <AppText variant="strong" centered>
        {title}
      </AppText>
      <AppText variant="detail" centered style={styles.hint}>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xxl },
  hint: { marginBottom: SPACE.sm },
});
