const USUAL_ROOT_SIZE = 16;

/** A browser reports the reader's text size as the root's font size. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;
