import { NOW } from '../server/__tests__/support/stores';
import { LANGUAGES } from '../src/i18n/languages';
import { audit, clippedTexts, findPlantedFaintText } from './support/audit';
import { expect, test } from './support/fixtures';
import { enlargeText, illegibleTexts, roomToScroll } from './support/legibility';
import { STATES } from './support/states';

/** Pictures of every state land in test-results/states, to be looked at. */
const picture = (page, name) =>
  page.screenshot({ path: `test-results/states/${name.replace(/[ ,]+/g, '-')}.png` });

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [state, reach] of Object.entries(STATES)) {
  test(`${state} is legible in both appearances and languages, and with large text`, async ({
    phone,
    page,
  }) => {
    test.slow();
    await page.clock.install({ time: NOW });
    async function show(preferences, look) {
      await phone.reinstall(preferences);
      await reach(phone);
      await picture(page, `${preferences.language} ${look} ${state}`);
    }

    for (const language of LANGUAGES) {
      for (const appearance of ['light', 'dark']) {
        await test.step(`${appearance}, ${language}`, async () => {
          // The system is set against the choice, so nothing can follow it by mistake.
          await page.emulateMedia({ colorScheme: appearance === 'dark' ? 'light' : 'dark' });
          await show({ appearance, language }, appearance);
          await expect(page.locator('html')).toHaveCSS('color-scheme', appearance);
          expect([...(await clippedTexts(page)), ...(await illegibleTexts(page, 1))]).toEqual([]);
          const { violations, judged, unjudged } = await audit(page);
          expect(violations).toEqual([]);
          expect(unjudged).toEqual([]);
          expect(judged).toBeGreaterThan(0);
          expect(await findPlantedFaintText(page)).toBe(1);
        });
      }
    }

    await enlargeText(page);
    for (const language of LANGUAGES) {
      await test.step(`320 by 568 with 200% text, ${language}`, async () => {
        await show({ language }, 'large');
        await expect(page.locator('html')).toHaveCSS('font-size', '32px');
        expect([...(await clippedTexts(page)), ...(await illegibleTexts(page, 2))]).toEqual([]);
        expect(await roomToScroll(page)).toBeGreaterThanOrEqual(0.5);
      });
    }
  });
}
