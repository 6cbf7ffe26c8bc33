import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ExpenseDetail } from '../screens/ExpenseDetail';
import { InvoiceDetail } from '../screens/InvoiceDetail';
import type { StackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<StackParamList>();

/** Each tab has a stack of its own, so the tab bar stays in view on a detail. */
export function TabStack({ home }: { home: ComponentType }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={home} />
      <Stack.Screen name="InvoiceDetail" component={InvoiceDetail} getId={({ params }) => params.id} />
      <Stack.Screen name="ExpenseDetail" component={ExpenseDetail} />
    </Stack.Navigator>
  );
}
