import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';
import { CLEAR, type Palette, PALETTES, type Scheme } from './palettes';
import { FONT } from './typography';

export interface AppTheme extends MD3Theme {
  scheme: Scheme;
  colors: MD3Theme['colors'] & Palette;
  navigation: NavigationTheme;
}

/** Every one of Paper's roles, so that none of its own purple is left, and ours beside them. */
function paperColors(palette: Palette, opposite: Palette): AppTheme['colors'] {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface, raised } = palette;
  return {
    ...palette,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: onPrimaryContainer,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryContainer,
    onTertiaryContainer: onPrimaryContainer,
    onError: palette.errorContainer,
    onBackground: palette.onSurface,
    surfaceDisabled: palette.surfaceVariant,
    onSurfaceDisabled: palette.outline,
    inverseSurface: opposite.surface,
    inverseOnSurface: opposite.onSurface,
    inversePrimary: opposite.primary,
    shadow: palette.scrim,
    backdrop: palette.scrim,
    elevation: {
      level0: CLEAR,
      level1: surface,
      level2: surface,
      level3: raised,
      level4: raised,
      level5: raised,
    },
  };
}

function navigationTheme(palette: Palette, dark: boolean): NavigationTheme {
  // Each weight is a family of its own; a heavier fontWeight would be drawn as a false bold.
  const regular = { fontFamily: FONT.regular, fontWeight: 'normal' } as const;
  const semibold = { fontFamily: FONT.semibold, fontWeight: 'normal' } as const;
  return {
    dark,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.onSurface,
      border: palette.outlineVariant,
      notification: palette.error,
    },
    fonts: { regular, medium: regular, bold: semibold, heavy: semibold },
  };
}

function themeFor(scheme: Scheme): AppTheme {
  const dark = scheme === 'dark';
  const palette = PALETTES[scheme];
  return {
    version: 3,
    isV3: true,
    dark,
    mode: 'exact',
    roundness: 4,
    animation: { scale: 1 },
    colors: paperColors(palette, PALETTES[dark ? 'light' : 'dark']),
    fonts: configureFonts({ config: { fontFamily: FONT.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    scheme,
    navigation: navigationTheme(palette, dark),
  };
}

export const THEMES: Record<Scheme, AppTheme> = { light: themeFor('light'), dark: themeFor('dark') };
