import axe from 'axe-core';

const CONTRAST = 'color-contrast-enhanced';

// Axe takes joined Arabic letters for an icon font's ligature, and silently leaves them unjudged.
// The planted text in the Arabic runs shows whether this still stops it.
const axeSource = axe.source.replace(/function _?isIconLigature\(\w+\) \{/, '$& return false;');

/** The open dialog, where there is one: what lies under its scrim is not being read. */
async function audited(page) {
  return (await page.locator('[aria-modal=true]').count()) > 0 ? '[aria-modal=true]' : 'body';
}

/** Runs axe with 7:1 contrast. `unjudged` lists the texts whose contrast it could not work out. */
export async function audit(page, only = undefined) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${axeSource};0`);
  // Axe does not see that a ripple is clipped, so each is cut to the size at which it shows.
  await page.locator('[data-paper-ripple] > span').evaluateAll((ripples) => {
    const clipped = { inset: 0, width: 'auto', height: 'auto', transform: 'none', borderRadius: 0 };
    for (const { style } of ripples) Object.assign(style, clipped);
  });
  // A visited tab stays laid out behind the one in view, and every screen behind a dialog, where nobody reads it.
  await page.locator('[aria-hidden=true]:has(main), #screens[inert]').evaluateAll((tabs) => {
    for (const { style } of tabs) style.display = 'none';
  });
  const options = only ? { runOnly: [CONTRAST] } : { rules: { [CONTRAST]: { enabled: true } } };
  // As text, which crosses from the page many times faster than an object does.
  const results = await page.evaluate(
    async (settings) => JSON.stringify(await window.axe.run(...settings)),
    [only ?? (await audited(page)), { ...options, selectors: false, preload: false }],
  );
  const { violations, passes, incomplete } = JSON.parse(results);
  const contrast = (found, rule = CONTRAST) => found.find(({ id }) => id === rule)?.nodes ?? [];
  return {
    violations: violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html.slice(0, 200)}`),
    ),
    judged: contrast(passes).length,
    faint: contrast(violations).length,
    // Icon glyphs and lone dashes are not text to axe; the palette's unit test covers their colours.
    // The enhanced rule passes what it cannot work out, and leaves the plain one to say so.
    unjudged: [...contrast(incomplete), ...contrast(incomplete, 'color-contrast')]
      .filter(({ any }) => !['nonBmp', 'shortTextContent'].includes(any[0]?.data?.messageKey))
      .map(({ html, any }) => `${any[0]?.data?.messageKey}: ${html.replace(/<[^>]*>/g, '')}`)
      .filter((text) => !/\p{Private_Use}/u.test(text)),
  };
}

/** Gives the screen's heading 5.7:1 for a moment, which only the enhanced rule refuses, and counts what axe finds. */
export async function findPlantedFaintText(page) {
  const heading = page
    .locator(await audited(page))
    .getByRole('heading')
    .first();
  const style = await heading.getAttribute('style');
  await heading.evaluate((element) => {
    element.scrollIntoView();
    element.id = 'planted';
    Object.assign(element.style, { color: '#666', background: '#fff', fontSize: '16px' });
  });
  const { faint } = await audit(page, '#planted');
  await heading.evaluate((element, before) => element.setAttribute('style', before), style);
  return faint;
}

/** Texts that spill out of their box or the screen, and amounts or tab labels that are split across lines. */
export function clippedTexts(page) {
  return page.evaluate(() => {
    const faults = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const box = node.parentElement;
      if (box.closest('[aria-hidden=true], script, noscript') || !box.checkVisibility() || !node.data.trim())
        continue;
      const range = document.createRange();

      const givesWay = getComputedStyle(box).textOverflow === 'ellipsis';
      if (box.matches('h1') && box.scrollWidth > box.clientWidth) faults.push(`cut short: ${node.data}`);
      const rectsOf = ({ 0: text, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        return [...range.getClientRects()];
      };
      const words = givesWay
        ? [box.getBoundingClientRect()]
        : [...node.data.matchAll(/\S+/g)].flatMap(rectsOf);
      const frame = (
        box.closest('button, [role=radio], [role=tab]') ?? box.parentElement
      ).getBoundingClientRect();
      if (
        words.some(
          ({ left, right }) =>
            left < Math.max(0, frame.left) - 1 || right > Math.min(innerWidth, frame.right) + 1,
        )
      )
        faults.push(`spills: ${node.data}`);

      const wholes = box.closest('[role=tab]') ? /.+/g : /(−\D{0,5})?[\d٠-٩][\d٠-٩,\u00a0]*[.٫][\d٠-٩]{2}/g;
      for (const whole of node.data.matchAll(wholes)) {
        const lines = new Set(rectsOf(whole).map(({ top }) => Math.round(top)));
        if (givesWay || lines.size > 1) faults.push(`split: ${whole[0]}`);
      }
    }
    return faults;
  });
}
