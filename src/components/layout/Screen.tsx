import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Notice } from '../../hooks/useNotice';
import { NoticeSlot } from '../feedback/NoticeSlot';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  notice?: Notice | null;
  children: ReactNode;
}

export function Screen({ notice, children, ...header }: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Header {...header} />
      <View role="main" style={styles.fill}>
        <NoticeSlot notice={notice} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
