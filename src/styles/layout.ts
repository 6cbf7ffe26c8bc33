export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const PAGE_MARGIN = SPACE.lg;
export const CARD_PADDING = SPACE.lg;
export const RADIUS = { chip: 8, card: 12, dialog: 24, pill: 24 } as const;
export const BORDER = 1;
export const TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 48;
export const HEADER_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 64;
/** On a tablet or a desktop, the content stays a readable column. */
export const MAX_PAGE_WIDTH = 640;

export const PAGE_COLUMN = { width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' } as const;
export const PAGE_CONTENT = { ...PAGE_COLUMN, padding: PAGE_MARGIN } as const;

/** The room inside a card that spans the page. */
export function cardContentWidth(windowWidth: number): number {
  return Math.min(windowWidth, MAX_PAGE_WIDTH) - 2 * (PAGE_MARGIN + CARD_PADDING + BORDER);
}

/** The room inside each of two cards side by side. */
export function halfCardContentWidth(windowWidth: number): number {
  return (cardContentWidth(windowWidth) - SPACE.sm) / 2 - (CARD_PADDING + BORDER);
}
