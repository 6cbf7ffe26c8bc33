import type { TextStyle, ViewProps } from 'react-native';
import { type Direction, directionOf, type Language } from './languages';

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
}

/** A browser mirrors a page in place. */
export async function reloadIfMirrored(_language: Language): Promise<void> {}

export function directionProps(direction: Direction): ViewProps & { dir: Direction } {
  return { dir: direction, style: { flex: 1 } };
}

export function startAlignment(direction: Direction): TextStyle['textAlign'] {
  return direction === 'rtl' ? 'right' : 'left';
}
