import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { Appearance } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePreferences } from '../../state/preferences';

/** Makes what the phone draws follow the app's appearance, and then lets the splash go. */
export function SystemChrome(): ReactElement {
  const { colors, dark } = useAppTheme();
  const appearance = usePreferences((preferences) => preferences.appearance);

  useLayoutEffect(
    () => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );
  useLayoutEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  useEffect(() => hideSplash(), []);

  // Both styles name the colour of the icons. The status bar is always over a deep blue header.
  return (
    <>
      <StatusBar style="light" />
      <NavigationBar style={dark ? 'light' : 'dark'} />
    </>
  );
}
