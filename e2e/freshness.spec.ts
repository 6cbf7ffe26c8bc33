import { storeFile } from '../server/__tests__/support/stores';
import {
  busyHour,
  correctedShop,
  manyPayments,
  ownerWithout,
  settled1042,
} from '../src/__tests__/support/changes';
import { expect, testWithOwnShop as test } from './support/fixtures';
import { current, everyRow, refresh, scrollDown } from './support/reading';

const totals = (phone) => phone.screen.getByTestId('list-totals');

async function startOn(phone, ...tabs) {
  await phone.open();
  await phone.signIn();
  for (const tab of ['overview', ...tabs]) {
    await phone.tab(tab);
    await expect(phone.rows.first()).toBeVisible();
    await current(phone);
  }
}

test('after an import and a refresh of one tab, the others and an open detail agree', async ({
  phone,
  shop,
}) => {
  await startOn(phone, 'invoices', 'expenses', 'payments');
  await phone.row('INV-1042').click();
  await expect(phone.fact('remaining')).toContainText('$60.00');
  await phone.tab('expenses');
  await shop.load(busyHour);
  await refresh(phone);

  const newRows = [/INV-1045/, /INV-1042.*Paid/, /INV-1044/];
  await phone.tab('overview');
  await expect(phone.tile('totalInvoiced')).toContainText('$850.00');
  await expect(phone.rows).toHaveText(newRows);
  await phone.tab('invoices');
  await expect(phone.rows).toHaveText(newRows);
  await expect(totals(phone)).toContainText(/\$850\.00.*\$570\.00/);
  await phone.tab('payments');
  await expect(phone.fact('remaining')).toContainText('$0.00');
  await phone.button('back').click();
  await expect(phone.rows).toHaveText([/INV-1042/, /INV-1042/, /INV-1044/]);
  await expect(totals(phone)).toContainText('$280.00');
});

test('after a refresh on Today, This month has the new figure', async ({ phone, shop }) => {
  await startOn(phone);
  await phone.choose('period', 'Today');
  await expect(phone.tile('totalInvoiced')).toContainText('$100.00');
  await shop.load(busyHour);
  await refresh(phone);
  await expect(phone.tile('totalInvoiced')).toContainText('$600.00');
  await phone.choose('period', 'This month');
  await expect(phone.tile('totalInvoiced')).toContainText('$850.00');
});

test.describe('an invoice opened from "Still owed" is gone on going back', () => {
  const changes = { paid: { invoices: [settled1042] }, voided: { deleted: { invoices: ['1042'] } } };
  for (const [name, change] of Object.entries(changes)) {
    test(`once it has been ${name}`, async ({ phone, page, shop }) => {
      await startOn(phone, 'invoices');
      await phone.choose('status', 'Still owed');
      await expect(phone.rows).toHaveCount(2);
      await current(phone);
      await shop.load(storeFile({}, change));
      await Promise.all([page.waitForResponse(/invoices\/1042/), phone.row('INV-1042').click()]);
      await expect(phone.screen).not.toContainText('Partial');
      await phone.button('back').click();
      await expect(phone.rows).toHaveText([/INV-1044/]);
    });
  }
});

test('a permission taken away shows after 31 s and a change of tab, and a detail loses its number', async ({
  phone,
  page,
  shop,
}) => {
  await startOn(phone, 'invoices', 'overview');
  await phone.row('INV-1042').click();
  await expect(phone.text('items')).toBeVisible();
  await phone.tab('settings');
  await shop.load(ownerWithout('view_invoices'));
  await page.clock.fastForward(31_000);
  for (const tab of ['invoices', 'overview']) {
    await phone.tab(tab);
    await expect(phone.text('noPermission')).toBeVisible();
  }
  await expect(page.locator('body')).not.toContainText(/INV-|Layla/);
});

test('a corrected currency comes with the next refresh', async ({ phone, shop }) => {
  await phone.open();
  await phone.signIn('owner', '0007');
  await expect(phone.tile('totalInvoiced')).toContainText('$0.00');
  await shop.load(correctedShop);
  await refresh(phone);
  await expect(phone.tile('totalInvoiced')).toContainText('LBP 4,500,000.00');
});

test("a corrected zone moves Today to the store's day", async ({ phone, shop }) => {
  await startOn(phone);
  await phone.choose('period', 'Today');
  await expect(phone.rows).toHaveText([/15 Apr, 10:20/]);
  await shop.load(storeFile({ timeZone: 'Pacific/Honolulu' }));
  await refresh(phone);
  await expect(phone.rows).toHaveText([/14 Apr, 21:20/]);
  expect(phone.asked('/summary').at(-1)).toBe('/summary?from=2026-04-14&to=2026-04-14');
});

test('a change of tab after midnight shows the new day', async ({ phone, page }) => {
  await phone.open({ time: '2026-04-15T23:50:00+03:00', preferences: { defaultPeriod: 'today' } });
  await phone.signIn();
  await expect(phone.tile('totalInvoiced')).toContainText('$100.00');
  await phone.tab('settings');
  await page.clock.setSystemTime('2026-04-16T00:02:00+03:00');
  await phone.tab('overview');
  await expect(phone.tile('totalInvoiced')).toContainText('$0.00');
  expect(phone.asked('/summary').at(-1)).toBe('/summary?from=2026-04-16&to=2026-04-16');
});

test('a list that was filtered and cleared scrolls to its last row', async ({ phone, shop }) => {
  await shop.load(manyPayments);
  await startOn(phone, 'payments');
  await phone.choose('method', 'Voucher');
  await expect(phone.rows).toHaveCount(5);
  await phone.button('clearFilters').click();
  await expect(totals(phone)).toContainText('76 payments');
  expect((await everyRow(phone, 76)).at(-1)).toContain('INV-1044');
});

test('a period chosen on Invoices ends "All dates"', async ({ phone }) => {
  await startOn(phone, 'invoices');
  await phone.choose('period', 'All dates');
  await expect(totals(phone)).toContainText('67 invoices');
  await phone.choose('period', 'This week');
  await expect(phone.rows).toHaveText([/INV-1042/]);
});

test('a tile opens its list at the top, and so does a tap on the chosen tab', async ({ phone, shop }) => {
  await shop.load(manyPayments);
  await startOn(phone, 'payments');
  const throughTile = async () => {
    await phone.tab('overview');
    await phone.tile('totalPayments').click();
  };
  const fromDetail = async () => {
    await phone.row('INV-2010').click();
    await throughTile();
  };
  for (const goToTop of [throughTile, fromDetail, () => phone.tab('payments')]) {
    await scrollDown(phone);
    await expect(totals(phone)).not.toBeInViewport();
    await goToTop();
    await expect(totals(phone)).toBeInViewport();
    await expect.poll(() => phone.scrollTop()).toBe(0);
  }
});
