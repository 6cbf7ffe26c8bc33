import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  /** Whether it shows data from the server, which the offline banner then marks as stale. */
  showsData?: boolean;
  children: ReactNode;
}

export function Screen({ showsData, children, ...header }: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Header {...header} />
      <View role="main" style={styles.fill}>
        <OfflineBanner stale={showsData} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
