import { reloadAppAsync } from 'expo';
import { reloadAsync } from 'expo-updates';
import { I18nManager, type TextStyle, type ViewProps } from 'react-native';
import { type Direction, directionOf, type Language } from './languages';

/** Tells the platform the language's direction. A phone takes it up when the app next starts. */
export function declareLanguage(language: Language): void {
  const rightToLeft = directionOf(language) === 'rtl';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
}

export async function reloadIfMirrored(language: Language): Promise<void> {
  if (I18nManager.isRTL === (directionOf(language) === 'rtl')) return;
  // expo-updates refuses in development builds.
  await reloadAsync().catch(() => reloadAppAsync());
}

export function directionProps(direction: Direction): ViewProps {
  return { style: { flex: 1, direction } };
}

/** On a phone, `left` already means the start of a line. */
export function startAlignment(_direction: Direction): TextStyle['textAlign'] {
  return 'left';
}
