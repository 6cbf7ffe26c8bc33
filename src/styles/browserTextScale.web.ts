const USUAL_ROOT_SIZE = 16;

/** The browser build sizes text in pixels, so it has to apply the reader's text size itself. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;
