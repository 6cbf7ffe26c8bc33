export const FONT = { regular: 'PlexArabic-Regular', semibold: 'PlexArabic-SemiBold' } as const;

// Lines are half as tall again as their type, for Arabic's marks and descenders.
export const TYPE = {
  display: { fontFamily: FONT.semibold, fontSize: 26, lineHeight: 40 },
  figure: { fontFamily: FONT.semibold, fontSize: 22, lineHeight: 32 },
  title: { fontFamily: FONT.semibold, fontSize: 20, lineHeight: 30 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 22 },
  detail: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 22 },
  chip: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 20 },
};
export type TypeVariant = keyof typeof TYPE;

/** Text in a frame that cannot grow stops growing here, as it does in the system's own bars. */
export const MAX_SIZE = { tab: 12, store: 18, day: 22, notice: 28, title: 30 };

/** Upper bounds of the font's advances, in ems. */
const ADVANCES: [RegExp, number][] = [
  [/[\u200e\u200f\u2060\u2066-\u2069]/, 0],
  [/[.,٫٠١\u00a0]/, 0.3],
  [/[٢٤-٩]/, 0.56],
  [/[\d$−]/, 0.6],
  [/[MWmw]/, 0.95],
];

export function widthInEms(text: string): number {
  return [...text].reduce(
    (sum, letter) => sum + (ADVANCES.find(([kind]) => kind.test(letter))?.[1] ?? 0.7),
    0,
  );
}

/** The largest font size at which the text's longest unbreakable run fits the width. */
export function largestFittingSize(text: string, width: number): number {
  return Math.floor(width / Math.max(...text.split(' ').map(widthInEms)));
}
