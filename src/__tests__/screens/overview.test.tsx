import { screen } from '@testing-library/react-native';
import * as app from '../support/app';
import { server } from '../support/device';

const NO_PERMISSION = "You don't have permission to view these records";

test('with the phone in New York, a sale at 21:30 UTC on 31 March is 1 April, 00:30 in Riyadh', async () => {
  expect(new Date().getTimezoneOffset()).toBe(240);
  await app.startAs();
  expect(app.rows()).toContain('أحمد الخطيب|$250.00|INV-1044 · 1 Apr, 00:30|Partial|$70.00 owed');
  expect(screen.getByText('1 – 30 Apr 2026')).toBeVisible();
});

test.each([
  ['resumed', (pass) => app.goAway(pass)],
  ['pulled to refresh', (pass) => (pass(), app.pullToRefresh())],
])('Today, left open at 23:58 and %s at 00:02, asks for the new day only', async (_, comeBack) => {
  jest.setSystemTime(Date.parse('2026-04-15T23:58:00+03:00'));
  await app.startAs();
  await app.pick('Period', /Today/);
  server.calls = [];
  await comeBack(() => jest.setSystemTime(Date.parse('2026-04-16T00:02:00+03:00')));
  expect(server.asked('summary')).toEqual([{ from: '2026-04-16', to: '2026-04-16' }]);
  expect(app.tiles()[0]).toBe('0');
});

test('a new store shows zeros', async () => {
  await app.start();
  await app.signIn('owner', '0007');
  expect(app.tiles()).toEqual(['0', '$0.00', '$0.00', '$0.00']);
  expect(screen.getByText('No invoices in this period')).toBeVisible();
});

test('a withheld tile is a dash and a lock', async () => {
  await app.startAs('teller');
  expect(app.tiles()).toEqual(['—', '—', '$300.00', '—']);
  expect(screen.getAllByTestId('glyph-lock', { includeHiddenElements: true })).toHaveLength(3);
  expect(screen.getByText(NO_PERMISSION)).toBeVisible();
});

test("one period's figures never stand under another's label, and a failure invents none", async () => {
  await app.startAs();
  server.delayNext('summary', 16_000);
  await app.pick('Period', /This year/);
  expect(app.tiles()).toEqual(Array(4).fill(undefined));
  expect(app.rows()).toHaveLength(10);
  await app.wait(15_000);
  expect(app.tiles()).toEqual([]);
  await app.tap('Retry');
  expect(app.tiles()[0]).toBe('66');
});

test('a tile opens its list on the same period, with no other filter', async () => {
  await app.startAs('owner', 'Invoices');
  await app.pick('Period', 'All dates');
  await app.pick('Status', 'Unpaid');
  await app.openRow('INV-old');
  await app.openTab('Overview');
  await app.tap('Total invoiced: $450.00');
  expect(app.tab('Invoices')).toBeSelected();
  expect(app.loadedIds()).toEqual(['1042', '1043', '1044']);
});

test('a custom period of over 366 days is refused, with no request', async () => {
  await app.startAs();
  server.calls = [];
  await app.pick('Period', /Custom/);
  for (const button of ['10 April 2026', 'Next year', '11 April 2027', 'Apply']) await app.tap(button);
  expect(screen.getByText('A period can cover at most 366 days')).toBeVisible();
  expect(server.calls).toEqual([]);
});

test.each([
  [[10, 15, 3, 5], { from: '2026-04-03', to: '2026-04-05' }],
  [[20, 8, 9], { from: '2026-04-08', to: '2026-04-09' }],
  [[10], { from: '2026-04-10', to: '2026-04-10' }],
])('tapping the days %j in the calendar chooses %j', async (days, range) => {
  await app.startAs();
  await app.pick('Period', /Custom/);
  for (const day of days) await app.tap(new RegExp(`^${day} April`));
  await app.tap('Apply');
  expect(server.asked('summary').at(-1)).toEqual(range);
});

test('the default period applies at once and at the next launch', async () => {
  await app.startAs('owner', 'Settings');
  await app.choose('This week');
  server.calls = [];
  await app.restart();
  expect(server.asked('summary')).toEqual([{ from: '2026-04-12', to: '2026-04-18' }]);
});

test('a tile and the list that it opens agree, though the store has changed since', async () => {
  await app.startAs();
  server.store().invoices.shift();
  await app.tap('Invoices: 3');
  expect(app.rows()).toHaveLength(2);
  await app.openTab('Overview');
  expect([app.tiles()[0], app.rows().length]).toEqual(['2', 2]);
});
