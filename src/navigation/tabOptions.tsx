import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/basics/AppText';
import { Icon } from '../components/basics/Icon';
import { Touchable } from '../components/basics/Touchable';
import { useAppTheme } from '../hooks/useAppTheme';
import { PAGE_COLUMN, RADIUS, TAB_BAR_HEIGHT } from '../styles/layout';
import { MAX_SIZE } from '../styles/typography';
import type { TabName } from '../types/navigation';

const ICONS = {
  overview: 'view-dashboard',
  invoices: 'receipt-text',
  payments: 'credit-card',
  expenses: 'wallet',
  settings: 'cog',
} as const;

function TabIcon({ name, chosen }: { name: TabName; chosen: boolean }): ReactElement {
  const { colors } = useAppTheme();
  if (!chosen) return <Icon name={`${ICONS[name]}-outline`} size={24} />;
  return (
    <View style={[styles.indicator, styles.centered, { backgroundColor: colors.primaryContainer }]}>
      <Icon name={ICONS[name]} size={24} color="onPrimaryContainer" />
    </View>
  );
}

export function tabOptions(name: TabName, title: string, bottomInset: number): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarAccessibilityLabel: title,
    tabBarButtonTestID: 'tab',
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { ...PAGE_COLUMN, height: TAB_BAR_HEIGHT + bottomInset, borderTopWidth: 0, elevation: 0 },
    tabBarIconStyle: styles.indicator,
    tabBarIcon: ({ focused }) => <TabIcon name={name} chosen={focused} />,
    tabBarLabel: ({ focused }) => (
      <AppText
        variant={focused ? 'label' : 'detail'}
        color={focused ? 'primary' : 'onSurfaceVariant'}
        maxSize={MAX_SIZE.tab}
      >
        {title}
      </AppText>
    ),
    // The stock button shows no press on iOS or in a browser.
    tabBarButton: ({ ref, href, android_ripple, ...button }) => (
      <Touchable {...button} style={styles.centered} />
    ),
  };
}

const styles = StyleSheet.create({
  indicator: { width: 56, height: 32, borderRadius: RADIUS.pill },
  centered: { alignItems: 'center', justifyContent: 'center', gap: 2 },
});
