import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.open());

test('acceptance 1: TIN validation', async ({ phone }) => {
  await phone.fill('123');
  await expect(phone.button('signIn')).toBeDisabled();
  await expect(phone.screen).toContainText('The TIN must be exactly 4 digits');
});

test('acceptance 2: mobile access disabled', async ({ phone, page }) => {
  await phone.submit('9012');
  await expect(phone.screen).toContainText('Mobile access is not enabled for this store');
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});

test('acceptance 3: overview totals', async ({ phone }) => {
  await phone.signIn();
  await phone.choose('period', 'Today');
  await expect(phone.tile('totalInvoiced')).toContainText('$100.00');
  await phone.choose('period', 'This month');
  await expect(phone.tile('invoiceCount')).toHaveAccessibleName('Invoices: 3');
  await expect(phone.tile('totalInvoiced')).toContainText('$450.00');
  await expect(phone.tile('totalPayments')).toContainText('$300.00');
});

test('acceptance 4: partial invoice detail', async ({ phone }) => {
  await phone.signIn();
  await phone.row('INV-1042').click();
  await expect(phone.screen.getByTestId('invoice-heading')).toContainText('Partial');
  await expect(phone.fact('remaining')).toHaveText('Remaining$60.00');
});

test('acceptance 5: returns', async ({ phone }) => {
  await phone.signIn();
  await phone.tab('invoices');
  await expect(phone.row('INV-1043')).toContainText('Return');
  await phone.row('INV-1043').click();
  await expect(phone.screen.getByTestId('invoice-heading').getByText('Paid', { exact: true })).toBeVisible();
  await expect(phone.fact('remaining')).toHaveText('Remaining$0.00');
});

test('acceptance 6: cost permission', async ({ phone, page }) => {
  await phone.signIn('manager');
  const reply = page.waitForResponse(/invoices\/1042/);
  await phone.row('INV-1042').click();
  await expect(phone.screen).toContainText('Flour 25 kg');
  await expect(phone.screen).not.toContainText(/cost/i);
  expect(await (await reply).text()).not.toContain('31.57');

  await phone.logOut();
  await phone.signIn('owner');
  await phone.row('INV-1042').click();
  await expect(phone.screen).toContainText('Unit cost $31.57');
});

test('acceptance 7: missing list permission', async ({ phone }) => {
  await phone.signIn('manager');
  await phone.tab('expenses');
  await expect(phone.screen).toContainText("You don't have permission to view these records");
  await expect(phone.rows).toHaveCount(0);
});

test('acceptance 8: pagination', async ({ phone, page }) => {
  await phone.signIn();
  await phone.chooseMarch();
  await expect(phone.tile('invoiceCount')).toHaveAccessibleName('Invoices: 60');
  const pageSizes = [];
  page.on('response', async (reply) => {
    if (reply.url().includes('limit=25')) pageSizes.push((await reply.json()).items.length);
  });
  await phone.tab('invoices');
  await expect(phone.rows.first()).toBeVisible();
  expect(phone.asked('/invoices').filter((url) => url.includes('cursor'))).toEqual([]);

  // Only some rows are mounted at a time, so they are gathered on the way down.
  const seen = new Set();
  await expect(async () => {
    const mounted = await phone.rows.allTextContents();
    mounted.forEach((row) => seen.add(row));
    await phone.scrollBy(600);
    expect([seen.size, new Set(mounted).size]).toEqual([60, mounted.length]);
  }).toPass({ intervals: [150] });
  expect(pageSizes).toEqual([25, 25, 10]);
});

test('acceptance 9: expense filters', async ({ phone }) => {
  await phone.signIn();
  await phone.tab('expenses');
  await phone.choose('type', 'Rent');
  await phone.choose('method', 'Cash');
  await expect(phone.rows).toHaveText([/Rent\$90\.00/, /Rent\$1,150\.00/]);
  await phone.button('clearFilters').click();
  await expect(phone.rows).toHaveCount(7);
});

test('acceptance 10: Arabic layout', async ({ phone, page }) => {
  await phone.signIn();
  await phone.tab('settings');
  await phone.radio('العربية').click();
  phone.language = 'ar';
  await page.getByRole('tab', { name: 'الفواتير' }).click();
  await phone.row('INV-1042').click();
  await expect(phone.fact('remaining')).toContainText('٦٠٫٠٠');
  expect((await phone.button('back').boundingBox()).x).toBeGreaterThan(320);
  expect((await page.getByRole('tab').first().boundingBox()).x).toBeGreaterThan(300);
  expect(phone.asked().join()).toMatch(/^[\w/?=&,-]+$/);
});

test('acceptance 11: offline', async ({ phone, page }) => {
  await phone.signIn();
  await phone.tab('invoices');
  await expect(phone.rows).toHaveCount(3);
  const requests = phone.requests.length;
  await phone.setOffline(true);
  await expect(phone.button('refresh')).toBeDisabled();
  await page.clock.runFor(120_000);
  await expect(phone.text('stale')).toBeVisible();
  await expect(phone.rows).toHaveCount(3);
  await expect(phone.text('loadFailed')).toBeHidden();
  expect(phone.requests).toHaveLength(requests);

  await phone.tab('payments');
  await phone.setOffline(false);
  await expect(phone.rows).toHaveCount(3);
});

test('acceptance 12: log out', async ({ phone, page }) => {
  await phone.signIn();
  await phone.findInvoice('Layla');
  await phone.logOut();
  await phone.signIn('owner', '5678');
  for (const tab of ['invoices', 'payments', 'expenses', 'overview']) {
    await phone.tab(tab);
    await expect(phone.rows).toHaveText([/LBP/]);
  }
  await expect(page.locator('body')).not.toContainText(/Layla|INV-|Corner Market|\$/);
});
