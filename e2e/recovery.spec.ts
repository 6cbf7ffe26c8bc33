import { expect, test } from './support/fixtures';
import { current, everyRow, scrollDown } from './support/reading';

const notice = (phone) => phone.screen.getByTestId('notice');
const failure = (phone) => phone.screen.getByText(phone.t('loadFailed')).first();

test.beforeEach(async ({ phone }) => {
  await phone.open();
  await phone.signIn();
  await expect(phone.rows).toHaveCount(3);
  await current(phone);
});

async function openAllInvoices(phone) {
  await phone.tab('invoices');
  await phone.choose('period', 'All dates');
  await expect(phone.screen.getByTestId('list-totals')).toContainText('67 invoices');
  await current(phone);
}

/** Moves the clock on until `check` holds, with no tap. */
async function byItself(page, check) {
  await expect(async () => {
    await page.clock.fastForward(5000);
    await check();
  }).toPass({ intervals: [100], timeout: 30_000 });
}

test('after a 503 the screen in view retries by itself, and the other tabs need no Retry', async ({
  phone,
  page,
}) => {
  await phone.fail();
  for (const tab of ['payments', 'expenses']) {
    await phone.tab(tab);
    await expect(failure(phone)).toBeVisible();
  }
  const askedOutOfView = phone.asked('/payments').length;
  await page.unrouteAll();
  await byItself(page, () => expect(phone.rows).toHaveCount(7, { timeout: 1000 }));
  expect(phone.asked('/payments')).toHaveLength(askedOutOfView);
  await phone.tab('payments');
  await expect(phone.rows).toHaveCount(3);
  await expect(failure(phone)).toBeHidden();
});

test('a 4xx is not retried', async ({ phone, page }) => {
  await phone.fail(/payments/, 400, 'bad_request');
  await phone.tab('payments');
  await expect(failure(phone)).toBeVisible();
  await page.clock.runFor(120_000);
  await phone.tab('settings');
  expect(phone.asked('/payments')).toHaveLength(1);
});

test('a launch that meets a 503 retries by itself', async ({ phone, page }) => {
  await phone.fail(/auth\/refresh/);
  await page.reload();
  await expect(failure(phone)).toBeVisible();
  await page.unrouteAll();
  await byItself(page, () => expect(phone.rows).toHaveCount(3, { timeout: 1000 }));
});

test('a failed reload is marked in view while scrolled down, and Retry shows its progress', async ({
  phone,
  page,
}) => {
  await openAllInvoices(phone);
  await scrollDown(phone);
  await phone.fail(/invoices/, 400, 'bad_request');
  await phone.tab('settings');
  await page.clock.fastForward(31_000);
  await phone.tab('invoices');
  await expect(notice(phone)).toContainText(phone.t('loadFailed'));
  await expect(notice(phone)).toBeInViewport({ ratio: 1 });

  const answer = {};
  const answered = new Promise((resolve) => (answer.now = resolve));
  await page.route(/invoices/, (route) => answered.then(() => route.continue()));
  await notice(phone).getByRole('button', { name: 'Retry' }).click();
  await expect(notice(phone).getByRole('progressbar')).toBeVisible();
  await expect(notice(phone)).toContainText(phone.t('loadFailed'));
  answer.now();
  await expect(failure(phone)).toBeHidden();
  expect(await phone.scrollTop()).toBeGreaterThan(800);
});

test('a detail marks a failed reload too', async ({ phone, page }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await phone.row('INV-1042').click();
  await expect(phone.text('items')).toBeVisible();
  await phone.fail();
  await phone.button('refresh').click();
  await phone.scrollBy(900);
  await expect(phone.screen.getByTestId('invoice-heading')).not.toBeInViewport();
  await expect(notice(phone)).toContainText(phone.t('loadFailed'));
  await expect(notice(phone)).toBeInViewport({ ratio: 1 });
  await page.unrouteAll();
  await byItself(page, () => expect(failure(phone)).toBeHidden({ timeout: 1000 }));
});

test('offline, the loaded rows return when a search is cleared after 6 minutes', async ({ phone, page }) => {
  await openAllInvoices(phone);
  const loaded = await everyRow(phone, 67);
  await phone.setOffline(true);
  await phone.field('searchInvoices').fill('Layla');
  await expect(phone.text('waitingForConnection')).toBeVisible();
  await page.clock.fastForward('06:00');
  await phone.button('clearSearch').click();
  await expect(phone.rows.first()).toBeVisible();
  expect(await everyRow(phone, 67)).toEqual(loaded);
});

test('a launch reaches the totals in two round trips', async ({ phone, page }) => {
  const held = [];
  await page.route(/\/(auth|summary|invoices|totals|lookups|health)\b/, (route) => held.push(route));
  await page.reload();
  for (const trip of [['/auth/refresh'], ['/invoices', '/summary']]) {
    await expect
      .poll(() => held.map((route) => new URL(route.request().url()).pathname).sort())
      .toEqual(trip);
    for (const route of held.splice(0)) await route.continue();
  }
  await expect(phone.tile('totalInvoiced')).toContainText('$450.00');
  await expect(phone.rows).toHaveCount(3);
  expect(held).toEqual([]);
});

test('a return to a tab shows its figures, and no skeleton, while they are asked for again', async ({
  phone,
  page,
}) => {
  await phone.tab('settings');
  await page.clock.fastForward(10 * 60_000);
  await phone.stall();
  await Promise.all([page.waitForRequest(/summary/), phone.tab('overview')]);
  await expect(phone.tile('totalInvoiced')).toContainText('$450.00');
  expect([await phone.rows.count(), await page.getByRole('progressbar').count()]).toEqual([3, 0]);
});
