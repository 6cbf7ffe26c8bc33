import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../hooks/useAppTheme';
import { useDirection, useTranslate } from '../hooks/useLocale';
import { Expenses } from '../screens/Expenses';
import { Invoices } from '../screens/Invoices';
import { Overview } from '../screens/Overview';
import { Payments } from '../screens/Payments';
import { Settings } from '../screens/Settings';
import { BORDER } from '../styles/layout';
import type { TabName, TabParamList } from '../types/navigation';
import { tabOptions } from './tabOptions';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParamList>();

const LANDMARK: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'navigation' };

const HOMES: [TabName, ComponentType][] = [
  ['overview', Overview],
  ['invoices', Invoices],
  ['payments', Payments],
  ['expenses', Expenses],
  ['settings', Settings],
];

export function Tabs(): ReactElement {
  const t = useTranslate();
  const { navigation, colors } = useAppTheme();
  // The tabs keep to the page's column, and their ground runs from edge to edge.
  const ground = {
    backgroundColor: colors.surface,
    borderTopWidth: BORDER,
    borderColor: colors.outlineVariant,
  };
  const { bottom } = useSafeAreaInsets();
  return (
    <NavigationContainer
      theme={navigation}
      direction={useDirection()}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Tab.Navigator
        screenOptions={({ route }) => tabOptions(route.name, t(route.name), bottom)}
        tabBar={(props) => (
          <View {...LANDMARK} style={ground}>
            <BottomTabBar {...props} />
          </View>
        )}
      >
        {HOMES.map(([name, home]) => (
          <Tab.Screen key={name} name={name}>
            {() => <TabStack home={home} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
