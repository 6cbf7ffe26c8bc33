import { ALL, invoice, storeFile, user } from '../server/__tests__/support/stores';
import { expect, testWithOwnShop as test } from './support/fixtures';

test('the whole app calls no other origin, and stores only the token and the preferences', async ({
  phone,
  page,
  shop,
}) => {
  const complaints = [];
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  await phone.open();
  await phone.signIn();
  for (const tab of ['overview', 'invoices', 'payments', 'expenses']) {
    await phone.tab(tab);
    await phone.choose('period', 'This year');
    await phone.button('refresh').click();
    await phone.rows.first().click();
    await phone.settled();
    await phone.button('back').click();
  }
  await phone.choose('issuer', 'Rana');
  await phone.tab('settings');
  for (const choice of ['Dark', 'This week', 'العربية']) await phone.radio(choice).click();
  phone.language = 'ar';

  const stored = () =>
    page.evaluate(async () => ({
      local: { ...localStorage },
      session: Object.keys(sessionStorage),
      other: [
        ...(await indexedDB.databases()),
        ...(await caches.keys()),
        ...(await navigator.serviceWorker.getRegistrations()),
      ],
    }));
  const local = { preferences: '{"format":1,"language":"ar","appearance":"dark","defaultPeriod":"week"}' };
  expect(await stored()).toEqual({ local, session: ['token'], other: [] });
  await phone.logOut();
  await expect.poll(stored).toEqual({ local, session: [], other: [] });
  expect(await page.context().cookies()).toEqual([]);
  expect(new Set(phone.requests.map(({ origin }) => origin))).toEqual(new Set([shop.address]));
  expect(complaints).toEqual([]);
});

test("the store's day rules: on the row, and when Today is resumed after midnight", async ({
  phone,
  page,
}) => {
  await phone.open({ time: '2026-04-15T23:58:00+03:00' });
  await phone.signIn('owner', '١٢٣٤');
  await expect(phone.row('INV-1044')).toContainText('1 Apr, 00:30');
  await phone.choose('period', 'Today');
  await expect(phone.rows).toHaveCount(1);
  await page.clock.setSystemTime('2026-04-16T00:02:00+03:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(phone.text('noInvoices')).toBeVisible();
  expect(phone.asked('/summary').at(-1)).toBe('/summary?from=2026-04-16&to=2026-04-16');
});

test('a change in the back office reaches an open app: first a permission, then mobile access', async ({
  phone,
  page,
  shop,
}) => {
  await phone.open();
  await phone.signIn();
  await phone.row('INV-1042').click();
  await expect(phone.screen).toContainText('Unit cost');
  await phone.tab('payments');
  await expect(phone.rows).toHaveCount(3);

  await shop.load(storeFile({}, { users: [user('owner', ALL.slice(0, 2))] }));
  await phone.button('refresh').click();
  await expect(page.locator('body')).not.toContainText(/Unit cost|1,560/);

  await phone.settled();
  await shop.load(storeFile({ mobileAccess: false }));
  await phone.button('refresh').click();
  await expect(phone.text('mobileDisabled')).toBeVisible();
  await expect(phone.button('signIn')).toBeVisible();
});

test('a reply that does not fit the schema gives the retry row, and no figure', async ({ phone, page }) => {
  await page.route(/summary/, (route) => route.fulfill({ json: { invoiceCount: 3, totalInvoiced: '450' } }), {
    times: 1,
  });
  await phone.open();
  await phone.signIn();
  await expect(phone.text('loadFailed')).toBeVisible();
  await expect(phone.tile('totalInvoiced')).toBeHidden();
  await phone.button('retry').click();
  await expect(phone.tile('totalInvoiced')).toContainText('$450.00');
});

test('an invoice of 1,114 lines mounts only those near the view, and names stay text', async ({
  phone,
  shop,
}) => {
  const items = Array.from({ length: 1114 }, (_, index) => ({
    name: `<b>Line ${index}</b>`,
    qty: 1,
    unitPrice: 1,
    lineTotal: 1,
  }));
  await shop.load(storeFile({}, { invoices: [invoice('long', '2026-04-15T11:00:00', 1114, { items })] }));
  await phone.open();
  await phone.signIn();
  await phone.row('INV-long').click();
  await expect(phone.screen).toContainText('<b>Line 0</b>');
  await expect(async () => {
    await phone.scrollBy(3000);
    expect(await phone.screen.getByText('<b>Line 200</b>').count()).toBe(1);
  }).toPass({ intervals: [200] });
  expect(await phone.screen.getByText('<b>Line').count()).toBeLessThan(120);
});

test('in Arabic, an invoice number and a minus sign keep their order', async ({ phone }) => {
  await phone.open({ preferences: { language: 'ar' } });
  await phone.signIn();
  await phone.findInvoice('750');
  const leftToRight = (locator) =>
    locator.evaluate(({ firstChild: text }) => {
      const placed = [...text.data].map((character, index) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + 1);
        return { character, ...range.getBoundingClientRect().toJSON() };
      });
      const drawn = placed.filter(({ width }) => width > 0).sort((one, other) => one.left - other.left);
      return drawn.map(({ character }) => character).join('');
    });
  expect(await leftToRight(phone.page.getByRole('heading', { level: 1 }))).toBe('750-67-8428');
  expect(await leftToRight(phone.fact('returnedTotal').getByText('−'))).toContain('−٢٠٫٠٠');
});

test('the keyboard alone signs in, and a dialog holds its focus until Escape', async ({ phone, page }) => {
  await phone.open();
  await phone.field('tin').focus();
  for (const text of ['1234', 'owner@example.com', phone.password]) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
  await phone.tab('settings');
  await phone.button('logOut').press('Enter');
  await expect(phone.button('cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(phone.button('logOut')).toBeFocused();
});
