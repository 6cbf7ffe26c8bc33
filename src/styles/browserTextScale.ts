/** A phone reports the reader's text size as the window's `fontScale`. */
export const BROWSER_TEXT_SCALE: number = 1;
