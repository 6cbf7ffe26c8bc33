import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BehindDialogs } from './src/components/layout/BehindDialogs';
import { SystemChrome } from './src/components/layout/SystemChrome';
import { useChosenTheme } from './src/hooks/useChosenTheme';
import { useDirection } from './src/hooks/useLocale';
import { useReady } from './src/hooks/useReady';
import { directionProps } from './src/i18n/layoutDirection';
import { Root } from './src/navigation/Root';
import { queryClient } from './src/state/queryClient';

export function App(): ReactElement | null {
  const theme = useChosenTheme();
  const direction = useDirection();
  if (!useReady()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <View {...directionProps(direction)}>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={theme}>
              <SystemChrome />
              <BehindDialogs>
                <Root />
              </BehindDialogs>
            </PaperProvider>
          </QueryClientProvider>
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
