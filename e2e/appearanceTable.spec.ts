import { audit, clippedTexts, plantFaintText } from './support/audit';
import { expect, test } from './support/fixtures';
import { STATES } from './support/states';

/** Pictures of every state land in test-results/states, to be looked at. */
const picture = (page, name) =>
  page.screenshot({ path: `test-results/states/${name.replace(/[ ,]+/g, '-')}.png` });

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [state, reach] of Object.entries(STATES)) {
  for (const language of ['en', 'ar']) {
    for (const appearance of ['light', 'dark']) {
      test(`${state} is legible in ${appearance}, ${language}`, async ({ phone, page }) => {
        // The system is set against the choice, so nothing can follow it by mistake.
        await page.emulateMedia({ colorScheme: appearance === 'dark' ? 'light' : 'dark' });
        await phone.open({ preferences: { appearance, language } });
        await reach(phone);
        await picture(page, `${language} ${appearance} ${state}`);

        const { violations, judged, unjudged } = await audit(page);
        expect(violations).toEqual([]);
        expect(unjudged).toEqual([]);
        expect(judged).toBeGreaterThan(0);

        await plantFaintText(page);
        expect((await audit(page, true)).faint).toBe(1);
      });
    }

    test(`${state} clips nothing at 320 points and 200% text, ${language}`, async ({ phone, page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await phone.open({ preferences: { language } });
      await reach(phone);
      await picture(page, `${language} large ${state}`);
      expect(await page.evaluate(() => getComputedStyle(document.documentElement).fontSize)).toBe('32px');
      expect(await clippedTexts(page)).toEqual([]);
    });
  }
}
