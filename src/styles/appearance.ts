import type { Scheme } from './palettes';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export function schemeFor(appearance: Appearance, systemIsDark: boolean): Scheme {
  if (appearance !== 'system') return appearance;
  return systemIsDark ? 'dark' : 'light';
}
