/**
 * Words broken though they could fit a line, text under the reader's size, and amounts smaller than their
 * labels. `scale` is the reader's text size.
 */
export function illegibleTexts(page, scale) {
  return page.evaluate((readersScale) => {
    const SMALLEST_TYPE = 13;
    const AMOUNT = /[\d٠-٩][.٫][\d٠-٩]{2}/;
    const faults = [];
    const sizeOf = (box) => parseFloat(getComputedStyle(box).fontSize);
    const textsIn = (scope) =>
      [...scope.querySelectorAll('[dir=auto], h1, h2')].filter(
        (box) => box.firstChild?.data?.trim() && box.checkVisibility() && !box.closest('[aria-hidden=true]'),
      );
    const runsOf = (box, pattern) =>
      [...box.firstChild.data.matchAll(pattern)].map(({ 0: text, index }) => {
        const range = new Range();
        range.setStart(box.firstChild, index);
        range.setEnd(box.firstChild, index + text.length);
        const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
        const lines = new Set(rects.map(({ top }) => Math.round(top))).size;
        return { text, lines, width: rects.reduce((sum, { width }) => sum + width, 0) };
      });
    // A line of the card, dialog or page that holds the text, inside its padding.
    const lineOf = (box) => {
      const card = box.closest('[data-testid=card], [role=dialog], [data-testid=page]') ?? document.body;
      return card.clientWidth - 32;
    };
    const fillsItsLine = (box) =>
      runsOf(box, /[^ ]+/g).some(({ text, width }) => AMOUNT.test(text) && width > 0.8 * lineOf(box));

    for (const box of textsIn(document.body)) {
      const text = box.textContent;
      for (const word of runsOf(box, /[^\s-]+/g))
        if (word.lines > 1 && word.width <= lineOf(box)) faults.push(`broken: ${word.text}`);

      const pair = textsIn(box.parentElement.parentElement);
      // These stand in frames that cannot grow: the two bars, a dialog's title, and the calendar's seven columns.
      const framed = box.closest('header, [role=tab], [role=dialog] h2, [data-testid=calendar]');
      const givesWay = framed || pair.some(fillsItsLine);
      const least = box.closest('[role=tab]') ? 12 : SMALLEST_TYPE * (givesWay ? 1 : readersScale);
      if (sizeOf(box) < least) faults.push(`shrunk to ${sizeOf(box)}: ${text}`);

      const label = pair[pair.indexOf(box) - 1];
      const standsAlone = AMOUNT.test(text) && !text.includes(' ');
      if (standsAlone && label && sizeOf(box) < sizeOf(label)) faults.push(`smaller than its label: ${text}`);
    }
    return faults;
  }, scale);
}

/** The share of the screen's height that is left to scroll. */
export function roomToScroll(page) {
  return page
    .getByRole('main')
    .getByTestId('page')
    .evaluate((scroller) => scroller.clientHeight / innerHeight);
}

/** Sets the browser's text size, by default to 200% on the smallest phone. Before the app is opened. */
export async function enlargeText(page, scale = 2, screen = { width: 320, height: 568 }) {
  await page.setViewportSize(screen);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * scale) } });
}

/** A text's characters in the order that they are drawn, from left to right, a line at a time. */
export function asDrawn(locator) {
  return locator.evaluate(({ firstChild: text }) => {
    const placed = [...text.data].map((character, index) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + 1);
      return { character, ...range.getBoundingClientRect().toJSON() };
    });
    const drawn = placed.filter(({ width }) => width > 0).sort((one, other) => one.left - other.left);
    const lines = Object.groupBy(drawn, ({ top }) => Math.round(top));
    return Object.values(lines).map((line) => line.map(({ character }) => character).join(''));
  });
}
