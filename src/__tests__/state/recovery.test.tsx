import { screen, within } from '@testing-library/react-native';
import * as app from '../support/app';
import { busyHour } from '../support/changes';
import { server } from '../support/device';

const failure = () => screen.queryAllByText(/Couldn't load data/).length > 0;
const notice = () => screen.queryByTestId('notice');

/** The seconds, counted from now, at which a route is asked. */
async function askedAt(route, seconds) {
  const times = [];
  for (let second = 5; second <= seconds; second += 5) {
    server.calls = [];
    await app.wait(5000);
    if (server.asked(route).length > 0) times.push(second);
  }
  return times;
}

test('the screen in view retries after 5 s, then less often, and the others wait', async () => {
  await app.startAs();
  server.outage = 'server_error';
  await app.openTab('Payments');
  await app.openTab('Expenses');
  expect(await askedAt('expenses', 200)).toEqual([5, 15, 35, 75, 135, 195]);
  expect(await askedAt('payments', 60)).toEqual([]);

  server.outage = null;
  await app.wait(60_000);
  expect([app.rows().length, failure()]).toEqual([7, false]);
  await app.openTab('Payments');
  expect([app.rows().length, failure()]).toEqual([3, false]);

  server.outage = 'server_error';
  await app.pullToRefresh();
  expect(await askedAt('payments', 5)).toEqual([5]);
});

test.each([
  ['on a 4xx', 'bad_request', async () => {}],
  ["on a proxy's 4xx", 'blocked', async () => {}],
  ['offline', 'server_error', () => app.setOnline(false)],
])('nothing is retried %s', async (_, outage, then) => {
  await app.startAs();
  server.outage = outage;
  await app.openTab('Payments');
  await then();
  expect(await askedAt('payments', 70)).toEqual([]);
});

test('a failed next page is what is retried, and not the pages before it', async () => {
  await app.startAs('owner', 'Invoices');
  await app.pick('Period', 'All dates');
  server.failNext('invoices', 'server_error');
  await app.scrollTo(-1);
  server.calls = [];
  await app.wait(5000);
  expect([app.loadedIds().length, server.asked('invoices')]).toEqual([
    50,
    [{ limit: 25, cursor: expect.any(String) }],
  ]);
});

test('one success mends the rest of the screen at once', async () => {
  await app.startAs();
  server.outage = 'server_error';
  await app.openTab('Payments');
  await app.tap('Method');
  server.outage = null;
  await app.tap('Retry');
  await app.choose('Any method');
  expect([failure(), app.rows().length]).toEqual([false, 3]);
});

test('a launch retries by itself, and keeps its way to log out meanwhile', async () => {
  await app.startAs();
  server.outage = 'server_error';
  await app.restart();
  expect(await askedAt('refresh', 30)).toEqual([5, 15]);
  server.outage = null;
  server.delayNext('refresh', 2000);
  await app.wait(5000);
  expect(screen.getByRole('button', { name: 'Log out' })).toBeVisible();
  await app.wait(3000);
  expect(app.tiles()[0]).toBe('3');
});

test('a new revision whose session cannot be renewed is a failed reload, and is retried', async () => {
  await app.startAs();
  server.load(busyHour);
  server.failNext('refresh', 'server_error');
  await app.pullToRefresh();
  expect([app.tiles()[1], failure()]).toEqual(['$450.00', true]);
  await app.wait(5000);
  expect([app.tiles()[1], failure()]).toEqual(['$850.00', false]);
});

test.each([
  ['a list', 'invoices', () => app.openTab('Invoices')],
  ['an invoice', 'invoice', () => app.openRow('INV-1042')],
  ['an expense', 'expense', () => app.openTab('Expenses').then(() => app.openRow('$1,150.00'))],
])(
  'the mark of a failed reload of %s stays out of the scroll until fresh data comes',
  async (_, route, open) => {
    await app.startAs();
    await open();
    server.failNext(route, 'server_error');
    await app.pullToRefresh();
    expect([failure(), within(app.page()).queryByTestId('notice')]).toEqual([true, null]);

    server.delayNext(route, 20_000);
    await app.press('button', 'Retry', within(notice()));
    await app.wait(14_000);
    expect([failure(), within(notice()).queryAllByRole('progressbar').length]).toEqual([true, 1]);
    await app.wait(1500);
    expect([failure(), within(notice()).queryAllByRole('progressbar').length]).toEqual([true, 0]);
    await app.wait(10_000);
    expect(failure()).toBe(false);
  },
);

test('after a failed reload no next page is asked for, which would pass the old rows off as current', async () => {
  await app.startAs('owner', 'Invoices');
  await app.pick('Period', 'All dates');
  server.failNext('invoices', 'bad_request');
  await app.pullToRefresh();
  server.calls = [];
  await app.scrollTo(-1);
  expect([server.calls, failure()]).toEqual([[], true]);
  await app.tap('Retry');
  expect([app.loadedIds().length, failure()]).toEqual([50, false]);
});
