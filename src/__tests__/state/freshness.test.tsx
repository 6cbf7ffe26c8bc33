import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { invoice, storeFile } from '../../../server/__tests__/support/stores';
import * as app from '../support/app';
import { busyHour, correctedShop, manyPayments, ownerWithout, settled1042 } from '../support/changes';
import { server } from '../support/device';

const NO_PERMISSION = "You don't have permission to view these records";
const SEARCH = 'Invoice number or customer';
const routes = () => server.calls.map(({ route }) => route);
const shown = () => app.textOf(app.page());
const skeletons = () => screen.queryAllByRole('progressbar', { name: 'Loading' });

async function visit(...tabs) {
  for (const tab of tabs) await app.openTab(tab);
}

async function openAllInvoices() {
  await app.startAs('owner', 'Invoices');
  await app.pick('Period', 'All dates');
}

test('after an import and a refresh of one tab, the others and an open detail agree', async () => {
  await app.startAs();
  await visit('Invoices', 'Payments');
  await app.openRow('INV-1042');
  await visit('Expenses');
  server.load(busyHour);
  await app.pullToRefresh();

  await visit('Overview');
  expect([app.tiles().slice(0, 3), app.loadedIds()]).toEqual([
    ['3', '$850.00', '$280.00'],
    ['1045', '1042', '1044'],
  ]);
  await visit('Invoices');
  expect([app.loadedIds(), app.listTotals()]).toEqual([
    ['1045', '1042', '1044'],
    expect.stringMatching(/\$850\.00.*\$570\.00/),
  ]);
  await visit('Payments');
  expect(app.textsOf('fact')).toContain('Remaining|$0.00');
  await app.tap('Back');
  expect([app.loadedIds(), app.listTotals()]).toEqual([
    ['1042-1', '1042-0', '1044-0'],
    expect.stringContaining('$280.00'),
  ]);
});

test('a tab out of view asks for nothing, and its old figures are marked until the new ones come', async () => {
  await app.startAs('owner', 'Expenses');
  server.load(busyHour);
  server.calls = [];
  await app.pullToRefresh();
  expect(routes().sort()).toEqual(['expenseTotals', 'expenses', 'refresh']);

  server.delayNext('summary', 1000);
  await visit('Overview');
  expect([app.tiles()[1], skeletons(), screen.queryAllByTestId('updating').length]).toEqual([
    '$450.00',
    [],
    1,
  ]);
  await app.wait(1000);
  expect([app.tiles()[1], screen.queryByTestId('updating')]).toEqual(['$850.00', null]);
});

test('after a refresh on Today, This month never shows its old figure', async () => {
  await app.startAs();
  await app.pick('Period', /Today/);
  server.load(busyHour);
  await app.pullToRefresh();
  expect(app.tiles()[1]).toBe('$600.00');
  server.delayNext('summary', 1000);
  await app.pick('Period', /This month/);
  expect(shown()).not.toContain('$450.00');
  await app.wait(1000);
  expect(app.tiles()[1]).toBe('$850.00');
});

test('an invoice opened from "Still owed", and since paid, is gone on going back', async () => {
  await app.startAs('owner', 'Invoices');
  await app.pick('Status', 'Still owed');
  server.load(storeFile({}, { invoices: [settled1042] }));
  await app.openRow('INV-1042');
  await app.tap('Back');
  expect(app.loadedIds()).toEqual(['1044']);
});

test("another tab's outdated row does not stand in for an invoice that is loading", async () => {
  await app.startAs();
  server.load(busyHour);
  await visit('Payments');
  server.delayNext('invoice', 1000);
  await app.openRow('INV-1042');
  expect(app.textsOf('headline')).toEqual([]);
  await app.wait(1000);
  expect(app.textsOf('headline')).toEqual(['Remaining|$0.00']);
});

test('a reply from before an import, arriving late, is asked for again and undoes nothing', async () => {
  await app.startAs();
  server.delayNext('invoices', 5000);
  await visit('Invoices');
  server.load(busyHour);
  await visit('Payments');
  await visit('Invoices');
  server.calls = [];
  await app.wait(6000);
  expect([app.loadedIds(), routes()]).toEqual([['1045', '1042', '1044'], ['invoices']]);
});

test('a next page of a new revision reloads those before it, and no row is repeated or skipped', async () => {
  await openAllInvoices();
  server.load(
    storeFile(
      {},
      { invoices: [invoice('1042', '2026-03-10T11:00:00', 100)], deleted: { invoices: ['1043'] } },
    ),
  );
  server.delayNext('invoices', 0);
  server.delayNext('invoices', 1000);
  await app.scrollTo(-1);
  expect(app.loadedIds()).toHaveLength(25);
  await app.wait(1000);
  await app.scrollTo(-1);
  expect([app.loadedIds().length, new Set(app.loadedIds()).size, app.loadedIds()[0]]).toEqual([
    66,
    66,
    '1044',
  ]);
});

test('a return to a tab shows no skeleton, and asks again only after 30 s', async () => {
  await app.startAs('owner', 'Payments');
  await app.pick('Period', /This week/);
  server.calls = [];
  await visit('Overview', 'Payments');
  expect(routes()).toEqual([]);
  await app.wait(31_000);
  server.delayNext('summary', 1000);
  server.delayNext('invoices', 1000);
  await visit('Overview');
  expect([routes(), app.tiles()[0], app.rows().length, skeletons()]).toEqual([
    ['summary', 'invoices'],
    '1',
    1,
    [],
  ]);
});

test('a permission taken away shows after 31 s and a change of tab, and a detail loses its number', async () => {
  await app.startAs();
  await app.openRow('INV-1042');
  await visit('Invoices', 'Settings');
  server.load(ownerWithout('view_invoices'));
  await app.wait(31_000);
  await visit('Invoices');
  expect([screen.getAllByText(NO_PERMISSION).length, app.rows()]).toEqual([1, []]);
  await visit('Overview');
  expect(screen.getByText(NO_PERMISSION)).toBeVisible();
  expect(screen.queryByText(/1042|Layla/)).toBeNull();
});

test('a permission granted shows after 31 s and a change of tab', async () => {
  await app.startAs('manager');
  server.user('manager').permissions.push('view_expenses');
  await visit('Expenses', 'Settings');
  expect(server.asked('refresh')).toEqual([]);
  await app.wait(31_000);
  await visit('Expenses');
  expect(app.rows()).toHaveLength(7);
});

test.each([
  ['the app', () => app.wait(40 * 60_000).then(() => app.goAway(() => {}))],
  [
    'the network',
    () =>
      app
        .setOnline(false)
        .then(() => app.wait(40 * 60_000))
        .then(() => app.setOnline(true)),
  ],
])('when %s comes back, old figures are marked until a slow server has answered', async (_, comeBack) => {
  await app.startAs();
  server.load(busyHour);
  server.delayNext('summary', 10_000);
  server.delayNext('invoices', 10_000);
  await comeBack();
  expect([app.tiles()[1], screen.queryAllByTestId('updating').length]).toEqual(['$450.00', 1]);
  await app.wait(10_000);
  expect([app.tiles()[1], screen.queryByTestId('updating')]).toEqual(['$850.00', null]);
});

test('a corrected currency comes with the figures, never after them', async () => {
  await app.start();
  await app.signIn('owner', '0007');
  server.load(correctedShop);
  server.delayNext('refresh', 1000);
  await app.pullToRefresh();
  expect(shown()).not.toContain('4,500,000');
  await app.wait(1000);
  expect(app.tiles()[1]).toBe('LBP 4,500,000.00');
});

test('a currency corrected between the sign-in and its first figures comes with them too', async () => {
  await app.start();
  server.delayNext('signIn', 1000);
  await app.signIn('owner', '0007');
  server.outage = 'server_error';
  await app.wait(30_000);
  server.load(correctedShop);
  server.outage = null;
  await app.wait(30_000);
  expect(app.tiles()[1]).toBe('LBP 4,500,000.00');
});

test("a corrected zone moves Today to the store's day", async () => {
  await app.startAs();
  await app.pick('Period', /Today/);
  server.load(storeFile({ timeZone: 'Pacific/Honolulu' }));
  await app.pullToRefresh();
  expect(server.asked('summary').at(-1)).toEqual({ from: '2026-04-14', to: '2026-04-14' });
  expect(app.rows()).toEqual([expect.stringContaining('14 Apr, 21:20')]);
});

test('a change of tab after midnight shows the new day', async () => {
  jest.setSystemTime(Date.parse('2026-04-15T23:59:50+03:00'));
  await app.startAs('owner', 'Invoices');
  await app.pick('Period', /Today/);
  await app.wait(15_000);
  await visit('Overview');
  expect([app.tiles()[0], server.asked('summary').at(-1)]).toEqual([
    '0',
    { from: '2026-04-16', to: '2026-04-16' },
  ]);
});

test('a list that was filtered and cleared scrolls to its last row', async () => {
  server.load(manyPayments);
  await app.startAs('owner', 'Payments');
  await app.pick('Method', 'Voucher');
  await app.pick('Method', 'Any method');
  for (let page = 0; page < 3; page++) await app.scrollTo(-1);
  expect([app.loadedIds().length, app.listTotals()]).toEqual([76, expect.stringContaining('76 payments')]);
});

test('a list that was scrolled, filtered and cleared is asked for from its first page alone', async () => {
  await openAllInvoices();
  await app.scrollTo(-1);
  await app.pick('Status', 'Still owed');
  await app.wait(31_000);
  server.calls = [];
  await app.pick('Status', 'Any status');
  expect([app.loadedIds().length, server.asked('invoices')]).toEqual([25, [{ limit: 25 }]]);
});

test('offline, the loaded rows return when a search is cleared after 6 minutes', async () => {
  await openAllInvoices();
  await app.scrollTo(-1);
  await app.setOnline(false);
  await app.type(SEARCH, 'Layla');
  await app.wait(6 * 60_000);
  expect(app.rows()).toEqual([]);
  await app.tap('Clear search');
  expect(app.loadedIds()).toHaveLength(50);
});

test('a period chosen on Invoices ends "All dates"', async () => {
  await openAllInvoices();
  await app.pick('Period', /This week/);
  expect(app.loadedIds()).toEqual(['1042']);
});

test("a list's sums are asked for beside its first page, and do not hold it up", async () => {
  await app.startAs();
  server.delayNext('paymentTotals', 5000);
  server.delayNext('payments', 1000);
  server.calls = [];
  await visit('Payments');
  expect(routes().sort()).toEqual(['paymentTotals', 'payments']);
  await app.wait(1000);
  expect([app.rows().length, shown().includes('$300.00')]).toEqual([3, false]);
  await app.wait(4000);
  expect(app.listTotals()).toContain('$300.00');
});

test('a tile opens its list at the top, and so does a tap on the chosen tab', async () => {
  await app.startAs('owner', 'Payments');
  // There is no layout here, so the test watches what the list is told.
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  const sentToTop = () =>
    scroll.mock.calls.filter(
      ([{ offset }], call) => offset === 0 && scroll.mock.contexts[call].props.data[0].invoiceId,
    ).length;
  await visit('Overview', 'Payments', 'Overview');
  expect(sentToTop()).toBe(0);
  await app.tap('Total payments: $300.00');
  expect(sentToTop()).toBe(1);
  await visit('Payments');
  expect(sentToTop()).toBe(2);
  scroll.mockRestore();
});
