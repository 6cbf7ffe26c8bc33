import { useColorScheme } from 'react-native';
import { usePreferences } from '../state/preferences';
import { schemeFor } from '../styles/appearance';
import { type AppTheme, THEMES } from '../styles/themes';

/** Derived on each render: a scheme read back straight after setting it can be stale. */
export function useChosenTheme(): AppTheme {
  const appearance = usePreferences((preferences) => preferences.appearance);
  return THEMES[schemeFor(appearance, useColorScheme() === 'dark')];
}
