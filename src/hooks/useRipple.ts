import type { PressableAndroidRippleConfig } from 'react-native';
import type { ColorRole } from '../styles/palettes';
import { useAppTheme } from './useAppTheme';

/** Lifts a control's content above Paper's ripple. */
export const ABOVE_RIPPLE = { zIndex: 3 };

/** Paper's ripple is a see-through layer over the words. Ours is solid and under them, so 7:1 still holds. */
export function useRipple(role: ColorRole = 'surfaceVariant'): {
  rippleColor: string;
  background: PressableAndroidRippleConfig;
} {
  const color = useAppTheme().colors[role];
  return { rippleColor: color, background: { color, foreground: false } };
}
