import { BROWSER_TEXT_SCALE } from './browserTextScale';

export const FONT = { regular: 'PlexArabic-Regular', semibold: 'PlexArabic-SemiBold' } as const;

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function type(weight: keyof typeof FONT, size: number, line: number): TypeStyle {
  return {
    fontFamily: FONT[weight],
    fontSize: size * BROWSER_TEXT_SCALE,
    lineHeight: line * BROWSER_TEXT_SCALE,
  };
}

// Lines are half as tall again as their type, for Arabic's marks and descenders.
export const TYPE = {
  display: type('semibold', 26, 40),
  figure: type('semibold', 22, 32),
  title: type('semibold', 20, 30),
  strong: type('semibold', 16, 24),
  body: type('regular', 16, 24),
  label: type('semibold', 14, 22),
  detail: type('regular', 14, 22),
  chip: type('semibold', 13, 20),
};
export type TypeVariant = keyof typeof TYPE;

/** Five labels share the bar's width, so they keep their size, as the system's tab bars do. */
export const TAB_LABEL = { fontSize: 12, lineHeight: 18 };

function widthInEms(word: string): number {
  const visible = word.replace(/[\u200e\u200f\u2066-\u2069]/g, '');
  const narrow = visible.match(/[.,٫٬\u00a0]/g)?.length ?? 0;
  return narrow * 0.32 + (visible.length - narrow) * 0.62;
}

/** The largest font size at which the text's longest unbreakable run fits the width. */
export function largestFittingSize(text: string, width: number): number {
  return width / Math.max(...text.split(' ').map(widthInEms));
}
