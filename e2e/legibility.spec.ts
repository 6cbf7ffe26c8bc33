import { expect, test } from './support/fixtures';
import { LONG_NAME, LONG_NUMBER, LONG_TIN } from './support/hardStores';
import { asDrawn, enlargeText, illegibleTexts, roomToScroll } from './support/legibility';
import { STATES } from './support/states';

for (const appearance of ['light', 'dark']) {
  test.describe(appearance, () => {
    async function start(phone, tin, language = 'en') {
      await phone.open({ preferences: { appearance, language } });
      await phone.signIn('owner', tin);
    }

    for (const [tin, name, amount] of [
      [LONG_TIN, 'Mediterranean Construction', '$1,234,567,890.00'],
      ['5679', 'Telecommunications', 'LBP 1,665,000.00'],
    ]) {
      test(`at 320 points, "${name}" stays whole and ${amount} takes its own line`, async ({
        phone,
        page,
      }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        await start(phone, tin);
        const title = phone.row(name).getByText(name);
        expect(await asDrawn(title)).toEqual([name]);
        const figure = phone.row(name).getByText(amount, { exact: true });
        expect((await figure.boundingBox()).y).toBeGreaterThan((await title.boundingBox()).y + 20);
        expect(await illegibleTexts(page, 1)).toEqual([]);
      });
    }

    test("at 200%, a long number breaks at the reader's size, a count keeps its own, and half the screen scrolls", async ({
      phone,
      page,
    }) => {
      await enlargeText(page);
      await start(phone, LONG_TIN);
      await expect(phone.tile('invoiceCount').getByText('4')).toHaveCSS('font-size', '44px');
      await expect(phone.rows.getByText(LONG_NUMBER)).toHaveCSS('font-size', '28px');
      await phone.row(LONG_NUMBER).click();
      await phone.setOffline(true);
      const number = phone.screen.getByText(LONG_NUMBER);
      await expect(number).toHaveCSS('font-size', '28px');
      expect((await asDrawn(number)).join('')).toBe(LONG_NUMBER);
      expect(await roomToScroll(page)).toBeGreaterThanOrEqual(0.5);
    });

    test("at 200%, the calendar's days are in view and apart", async ({ phone, page }) => {
      await enlargeText(page);
      await start(phone, '1234');
      await phone.choose('period', 'Custom');
      for (const day of [1, 30]) await expect(phone.day(day)).toBeInViewport({ ratio: 1 });
      const [left, right] = await Promise.all(
        [22, 23].map((day) => phone.day(day).getByText(`${day}`).boundingBox()),
      );
      expect(right.x - left.x - left.width).toBeGreaterThan(left.width / 2);
    });

    test('a third tap in the calendar starts a new range, and no tap is an error', async ({
      phone,
      page,
    }) => {
      await start(phone, '1234');
      await phone.choose('period', 'Custom');
      for (const day of [10, 15, 3, 5]) {
        await phone.day(day).click();
        await expect(phone.button('apply')).toBeEnabled();
      }
      await expect(page.getByRole('radio')).toHaveText(['From3 Apr 2026', 'To5 Apr 2026']);
    });

    test('in Arabic, digit groups stand apart, and mixed text reads as it was written', async ({
      phone,
      page,
    }) => {
      await start(phone, LONG_TIN, 'ar');
      const [amount] = await asDrawn(phone.row('INV-2').getByText('US$'));
      expect(amount.replace(/\s/g, ' ')).toBe('US$ ١ ٢٥٠ ٠٠٠٫٠٠');

      const store = page.getByRole('banner').getByText(LONG_NAME);
      const hiddenStart = await store.evaluate((box) => {
        const range = new Range();
        range.selectNodeContents(box);
        return range.getBoundingClientRect().left - box.getBoundingClientRect().left;
      });
      expect(hiddenStart).toBeCloseTo(0);

      await phone.row(LONG_NUMBER).click();
      expect(await asDrawn(phone.screen.getByText('ورق طباعة'))).toEqual([expect.stringMatching(/A4$/)]);

      await phone.tab('expenses');
      await phone.rows.click();
      const note = await asDrawn(phone.screen.getByText('Second line'));
      expect(note).toEqual(['First line.', 'Second line.', expect.stringMatching(/^750-67-8428/)]);
    });
  });
}

for (const language of ['en', 'ar']) {
  test(`at 360 points in ${language}, the period's arrows stay beside its pill from step to step`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 740 });
    await phone.open({ preferences: { language, defaultPeriod: 'week' } });
    await phone.signIn();
    for (const period of ['week', 'lastWeek', 'custom']) {
      await expect(phone.pill('period')).toContainText(phone.t(period));
      const [pill, arrow] = await Promise.all(
        [phone.pill('period'), phone.button('previousPeriod')].map((part) => part.boundingBox()),
      );
      expect(Math.abs(arrow.y - pill.y)).toBeLessThan(4);
      await phone.button('previousPeriod').click();
    }
  });
}

test("at 360 points with 130% text, the appearances line up, and Retry leaves a notice's words their line", async ({
  phone,
  page,
}) => {
  await enlargeText(page, 1.3, { width: 360, height: 740 });
  await phone.open({ preferences: { language: 'ar' } });
  await STATES['overview after a failed refresh'](phone);
  expect(await asDrawn(phone.text('loadFailed'))).toHaveLength(1);
  await phone.tab('settings');
  const choices = await Promise.all(
    ['system', 'light', 'dark'].map((key) => phone.radio(phone.t(key)).boundingBox()),
  );
  expect(new Set(choices.map(({ x }) => x)).size).toBe(1);
});

test('at 200%, Sign-in keeps in view why its button is disabled offline', async ({ phone, page }) => {
  await enlargeText(page);
  await STATES['sign-in offline'](phone);
  await expect(phone.text('offline')).toBeInViewport({ ratio: 1 });
});

test('the checks of legibility find a broken word, shrunk text and an amount under its label', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.signIn();
  const row = phone.row('Layla');
  await row.getByText('Layla Haddad').evaluate(({ style }) => (style.width = '48px'));
  await row.getByText('$100.00').evaluate(({ style }) => (style.fontSize = '11px'));
  expect(await illegibleTexts(page, 1)).toEqual([
    'broken: Haddad',
    'shrunk to 11: $100.00',
    'smaller than its label: $100.00',
  ]);
});
