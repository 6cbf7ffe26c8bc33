import { screen } from '@testing-library/react-native';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import * as app from '../support/app';
import { server } from '../support/device';

// Every row calls this hook as it is drawn, so its calls count the drawing.
jest.mock('../../hooks/useOpenRecord', () => ({
  useOpenRecord: jest.fn(jest.requireActual('../../hooks/useOpenRecord').useOpenRecord),
}));

const SEARCH = 'Invoice number or customer';
const FAILED = "Couldn't load data";

const TROUBLES = [
  ['a 5xx', () => server.failNext('invoices', 'server_error'), 60],
  ['a reply that does not fit the schema', () => server.failNext('invoices', 'bad_reply'), 60],
  ['a 15 s timeout', () => server.delayNext('invoices', 20_000), 15_000],
];

async function openAllInvoices() {
  await app.startAs('owner', 'Invoices');
  await app.pick('Period', 'All dates');
  server.calls = [];
}

test('search waits 400 ms after the last key, and an empty result offers all dates', async () => {
  await app.startAs('owner', 'Invoices');
  server.calls = [];
  for (const text of ['h', 'ha', 'harb ']) {
    await app.type(SEARCH, text);
    await app.wait(300);
  }
  expect(server.calls).toEqual([]);
  await app.wait(150);
  expect(server.asked('invoices').map(({ q }) => q)).toEqual(['harb']);
  expect(screen.getByText('No invoices match your search')).toBeVisible();
  await app.tap('Search all dates');
  expect(app.rows()).toEqual([
    'Harbour Guesthouse|$1,250.00|INV-old · 1 Jun 2024, 10:00|Unpaid|$1,250.00 owed',
  ]);
});

test('every debt can be found, and "All dates" stays on Invoices', async () => {
  await openAllInvoices();
  await app.pick('Status', 'Still owed');
  expect(app.loadedIds()).toEqual(['1042', '1044', '1038', 'old']);
  await app.press('checkbox', 'Has returns');
  expect(app.loadedIds()).toEqual(['1038']);
  await app.openTab('Payments');
  expect(app.rows()).toHaveLength(3);
});

test('pull to refresh asks for the first page only', async () => {
  await openAllInvoices();
  await app.scrollTo(-1);
  server.calls = [];
  await app.pullToRefresh();
  expect(server.asked('invoices')).toEqual([{ limit: 25 }]);
  expect(app.loadedIds()).toHaveLength(25);
});

test('a failed refresh keeps the rows, and says that they may be old', async () => {
  await openAllInvoices();
  await app.scrollTo(-1);
  server.failNext('invoices', 'server_error');
  await app.pullToRefresh();
  await app.scrollTo(-1);
  expect(screen.getByText('What you see may be out of date.')).toBeVisible();
  expect(app.loadedIds()).toHaveLength(50);
});

test.each(TROUBLES)('%s on a first page gives a retry that works', async (_, trouble, milliseconds) => {
  await app.startAs();
  trouble();
  await app.openTab('Invoices');
  await app.wait(milliseconds);
  expect(screen.getByText(FAILED)).toBeVisible();
  await app.tap('Retry');
  expect([app.rows().length, screen.queryByText(FAILED)]).toEqual([3, null]);
});

test.each(TROUBLES)(
  '%s on a later page keeps the rows, and Retry loads it',
  async (_, trouble, milliseconds) => {
    await openAllInvoices();
    trouble();
    await app.scrollTo(-1);
    await app.wait(milliseconds);
    expect(screen.getByText(FAILED)).toBeVisible();
    expect([app.loadedIds().length, server.calls.length]).toEqual([25, 1]);
    await app.tap('Retry');
    expect(app.loadedIds()).toHaveLength(50);
  },
);

test('a record that moves to a later page is listed once', async () => {
  await openAllInvoices();
  server.store().invoices[0].date = '2026-03-10T11:00:00+03:00';
  await app.scrollTo(-1);
  await app.scrollTo(-1);
  expect(app.loadedIds()).toHaveLength(67);
});

test('a new page or a keystroke draws no row again', async () => {
  await openAllInvoices();
  await app.wait(1000);
  const mounted = app.rows().length;
  useOpenRecord.mockClear();
  await app.scrollTo(-1);
  await app.type(SEARCH, 'x');
  expect(app.loadedIds()).toHaveLength(50);
  expect(useOpenRecord).toHaveBeenCalledTimes(app.rows().length - mounted);
});

test('load more waits while offline, and goes on by itself afterwards', async () => {
  await openAllInvoices();
  await app.setOnline(false);
  await app.scrollTo(-1);
  expect(server.calls).toEqual([]);
  await app.setOnline(true);
  expect(app.loadedIds()).toHaveLength(50);
});

test('a list never loaded shows no skeleton offline, and loads by itself afterwards', async () => {
  await app.startAs();
  await app.setOnline(false);
  await app.openTab('Payments');
  expect([screen.queryByRole('progressbar'), app.rows()]).toEqual([null, []]);
  expect(screen.getByText('Waiting for a connection')).toBeVisible();
  await app.setOnline(true);
  expect(app.rows()).toHaveLength(3);
});

test('payments filter by issuer, show a refund as negative, and open their invoice', async () => {
  await app.startAs('owner', 'Payments');
  await app.pick('Issuer', 'Rana');
  expect(app.rows()).toEqual(['Card|$180.00|INV-1044 · 2 Apr, 09:00 · Rana']);
  await app.pickRange(2, '1 February', '28 February');
  expect(screen.getByText('No payments match these filters')).toBeVisible();
  await app.tap('Clear filters');
  await app.openRow('Refund · Cash|−$20.00');
  expect(screen.getByRole('heading', { name: '750-67-8428' })).toBeVisible();
});

test.each([
  [
    'the network',
    async (pass) => {
      await app.setOnline(false);
      pass();
      await app.setOnline(true);
    },
  ],
  ['the app', app.goAway],
])('a return to %s brings a long list up to date, and keeps its length', async (_, leaveAndReturn) => {
  await openAllInvoices();
  await app.scrollTo(-1);
  await leaveAndReturn(() => {
    server.store().invoices[0].payments = [];
    jest.setSystemTime(Date.now() + 60_000);
  });
  expect([app.rows()[0], app.loadedIds().length]).toEqual([expect.stringContaining('$100.00 owed'), 50]);
});

test('a later page cut off by the network loads by itself afterwards', async () => {
  await openAllInvoices();
  await app.scrollTo(-1);
  server.failNext('invoices', 'network');
  await app.scrollTo(-1);
  await app.setOnline(false);
  await app.setOnline(true);
  expect(app.loadedIds()).toHaveLength(67);
});

test('a cleared search term does not come back with the next key', async () => {
  await app.startAs('owner', 'Invoices');
  await app.type(SEARCH, 'Layla');
  await app.wait(500);
  await app.tap('Clear search');
  await app.type(SEARCH, '1043');
  expect(app.rows()).toHaveLength(3);
});
