import { AxeBuilder } from '@axe-core/playwright';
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
export async function audit(page, onlyContrast = false) {
  const builder = new AxeBuilder({ page, axeSource }).include(await audited(page));
  const options = onlyContrast ? { runOnly: [CONTRAST] } : { rules: { [CONTRAST]: { enabled: true } } };
  const { violations, passes, incomplete } = await builder.options(options).analyze();
  const contrast = (results) => results.find(({ id }) => id === CONTRAST)?.nodes ?? [];
  return {
    violations: violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html.slice(0, 200)}`),
    ),
    judged: contrast(passes).length,
    faint: contrast(violations).length,
    // Icon glyphs and lone dashes are not text to axe; the palette's unit test covers their colours.
    unjudged: contrast(incomplete)
      .filter(({ any }) => !['nonBmp', 'shortTextContent'].includes(any[0]?.data?.messageKey))
      .map(({ html, any }) => `${any[0]?.data?.messageKey}: ${html.replace(/<[^>]*>/g, '')}`),
  };
}

/** Gives the screen's heading 5.7:1, which only the enhanced rule refuses. */
export async function plantFaintText(page) {
  const heading = page
    .locator(await audited(page))
    .getByRole('heading')
    .first();
  await heading.evaluate((element) => {
    element.scrollIntoView();
    Object.assign(element.style, { color: '#666', background: '#fff', fontSize: '16px' });
  });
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

      const wholes = box.closest('[role=tab]') ? /.+/g : /[\d٠-٩][\d٠-٩,٬]*[.٫][\d٠-٩]{2}/g;
      for (const whole of node.data.matchAll(wholes)) {
        const lines = new Set(rectsOf(whole).map(({ top }) => Math.round(top)));
        if (givesWay || lines.size > 1) faults.push(`split: ${whole[0]}`);
      }
    }
    return faults;
  });
}
