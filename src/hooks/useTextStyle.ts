import type { TextStyle } from 'react-native';
import { startAlignment } from '../i18n/layoutDirection';
import { TYPE, type TypeVariant } from '../styles/typography';
import { useDirection } from './useLocale';
import { useTextScale } from './useTextScale';

/**
 * Type at the reader's size, for text that sets `allowFontScaling={false}`. Android 14 would scale the size
 * more than the line, and cut off Arabic's low dots.
 */
export function useTextStyle(
  variant: TypeVariant,
  maxSize: number = Infinity,
): TextStyle & { fontSize: number; lineHeight: number } {
  const direction = useDirection();
  const { fontFamily, fontSize, lineHeight } = TYPE[variant];
  const scale = Math.min(useTextScale(), maxSize / fontSize);
  return {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    textAlign: startAlignment(direction),
    writingDirection: direction,
  };
}
