import { audit, clippedTexts, findPlantedFaintText } from './support/audit';
import { expect, test } from './support/fixtures';
import { enlargeText, illegibleTexts, roomToScroll } from './support/legibility';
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
        expect(await findPlantedFaintText(page)).toBe(1);
      });
    }

    test(`${state} clips nothing at 320 points and 200% text, ${language}`, async ({ phone, page }) => {
      await enlargeText(page);
      await phone.open({ preferences: { language } });
      await reach(phone);
      await picture(page, `${language} large ${state}`);
      expect(await page.evaluate(() => getComputedStyle(document.documentElement).fontSize)).toBe('32px');
      expect([...(await clippedTexts(page)), ...(await illegibleTexts(page, 2))]).toEqual([]);
      expect(await roomToScroll(page)).toBeGreaterThanOrEqual(0.5);
    });
  }
}
