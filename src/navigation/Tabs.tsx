import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useAppTheme } from '../hooks/useAppTheme';
import { useDirection, useTranslate } from '../hooks/useLocale';
import { Expenses } from '../screens/Expenses';
import { Invoices } from '../screens/Invoices';
import { Overview } from '../screens/Overview';
import { Payments } from '../screens/Payments';
import { Settings } from '../screens/Settings';
import type { TabName, TabParamList } from '../types/navigation';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator<TabParamList>();

const HOMES: [TabName, ComponentType][] = [
  ['overview', Overview],
  ['invoices', Invoices],
  ['payments', Payments],
  ['expenses', Expenses],
  ['settings', Settings],
];

export function Tabs(): ReactElement {
  const t = useTranslate();
  const { navigation } = useAppTheme();
  return (
    <NavigationContainer
      theme={navigation}
      direction={useDirection()}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {HOMES.map(([name, home]) => (
          <Tab.Screen key={name} name={name}>
            {() => <TabStack home={home} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
