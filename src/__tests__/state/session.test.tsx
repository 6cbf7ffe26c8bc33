import { screen } from '@testing-library/react-native';
import { queryClient } from '../../state/queryClient';
import * as app from '../support/app';
import { device, server } from '../support/device';

const MINUTE = 60_000;
const routes = () => server.calls.map(({ route }) => route);
const expectSignIn = () => expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();

test('a launch brings the session back in two round trips', async () => {
  await app.startAs();
  server.calls = [];
  server.delayNext('summary', 1000);
  server.delayNext('invoices', 1000);
  await app.restart();
  expect(routes()).toEqual(['refresh', 'summary', 'invoices']);
  await app.wait(1000);
  expect([app.tiles()[0], device.keychain]).toEqual(['3', { signIn: 'token-2' }]);
});

test('a launch while offline keeps the token, and recovers by itself', async () => {
  await app.startAs();
  await app.setOnline(false);
  await app.restart();
  expect(screen.getByText('No internet connection')).toBeVisible();
  expect(device.keychain).toEqual({ signIn: 'token-1' });
  await app.setOnline(true);
  expect(app.tiles()[0]).toBe('3');
});

test('a launch that meets a 5xx offers a retry and a way to log out', async () => {
  await app.startAs();
  server.failNext('refresh', 'server_error');
  await app.restart();
  expect(screen.getByRole('button', { name: 'Log out' })).toBeVisible();
  await app.tap('Retry');
  expect(app.tiles()[0]).toBe('3');
});

test('the token is renewed silently before it expires', async () => {
  await app.startAs();
  await app.wait(57 * MINUTE);
  expect(server.asked('refresh')).toHaveLength(0);
  await app.wait(2 * MINUTE);
  expect(device.keychain).toEqual({ signIn: 'token-2' });
});

test('simultaneous 401s share one refresh, and each is tried again', async () => {
  await app.startAs('owner', 'Payments');
  server.expireTokens();
  server.calls = [];
  await app.pick('Period', /This week/);
  const refused = ['summary', 'invoices', 'payments', 'paymentTotals'];
  expect(routes().sort()).toEqual([...refused, 'refresh', ...refused].sort());
  expect(app.rows()).toHaveLength(1);
});

test('a refresh that meets a 5xx keeps the user signed in', async () => {
  await app.startAs('owner', 'Payments');
  server.expireTokens();
  server.failNext('refresh', 'server_error');
  await app.pullToRefresh();
  await app.tap('Retry');
  expect([app.rows().length, screen.queryByText("Couldn't load data")]).toEqual([3, null]);
});

test.each([
  ['Your session has ended. Please sign in again.', () => server.tokens.clear()],
  ['Mobile access is not enabled for this store', () => (server.store().mobileAccess = false)],
  [/This account is inactive/, () => (server.user('owner').active = false)],
])('the session ends with the notice %s', async (notice, change) => {
  await app.startAs();
  change();
  await app.pullToRefresh();
  expect(screen.getByText(notice)).toBeVisible();
  expectSignIn();
  expect([device.keychain, queryClient.getQueryCache().getAll()]).toEqual([{}, []]);
});

test('a logout during a refresh stays logged out', async () => {
  await app.startAs();
  server.expireTokens();
  server.delayNext('refresh', 5000);
  await app.pullToRefresh();
  await app.logOut();
  await app.wait(10_000);
  expectSignIn();
  expect([device.keychain, server.tokens.size]).toEqual([{}, 0]);
});

test('a slow save of the token cannot undo a logout', async () => {
  device.keychainDelay = 5000;
  await app.startAs();
  await app.logOut();
  await app.wait(10_000);
  expect(device.keychain).toEqual({});
});

test('logout works when the server cannot be told', async () => {
  await app.startAs();
  await app.setOnline(false);
  await app.logOut();
  expectSignIn();
  expect(device.keychain).toEqual({});
});

test("store 1234's slow reply, arriving after a sign-in to 5678, is never shown", async () => {
  await app.start();
  server.delayNext('summary', 5000);
  server.delayNext('invoices', 5000);
  await app.signIn('clerk');
  await app.logOut();
  await app.signIn('owner', '5678');
  const shown = app.textOf(screen.root);
  await app.wait(10_000);
  expect(app.tiles()[0]).toBe('1');
  expect(app.textOf(screen.root)).toBe(shown);
});

test("a silent store's reply, arriving after logout, leaves no notice for the next store", async () => {
  server.store().reportedAt = Date.now() - 48 * 60 * MINUTE;
  await app.start();
  server.delayNext('summary', 5000);
  await app.signIn('teller');
  await app.logOut();
  await app.wait(5000);
  server.delayNext('summary', 5000);
  server.delayNext('invoices', 5000);
  await app.signIn('owner', '5678');
  expect([app.tabs().length, app.textsOf('notice')]).toEqual([5, []]);
});

describe('a permission taken away', () => {
  const everythingHeld = () =>
    app.textOf(screen.root) +
    JSON.stringify(
      queryClient
        .getQueryCache()
        .getAll()
        .map(({ state }) => state.data),
    );

  test.each([
    ['view_costs', /31\.57/],
    ['view_expenses', /Fuel|1,?560/],
    ['view_payments', /invoiceNumber|Card/],
    ['view_invoices', /Layla/],
  ])('%s drops what it covered, on every tab, at the next reply', async (permission, covered) => {
    await app.startAs();
    await app.openRow('INV-1042');
    await app.openTab('Payments');
    await app.openTab('Expenses');
    expect(everythingHeld()).toMatch(covered);

    server.store().accessLevel = server.store().accessLevel.filter((held) => held !== permission);
    await app.pullToRefresh();
    expect(everythingHeld()).not.toMatch(covered);
  });

  test('is not asked for again', async () => {
    await app.startAs('owner', 'Payments');
    await app.openTab('Expenses');
    server.user('owner').permissions = ['view_expenses'];
    server.calls = [];
    await app.pullToRefresh();
    expect(new Set(routes())).toEqual(new Set(['expenses', 'expenseTotals', 'summary', 'refresh']));
  });

  test('is not brought back by an older reply that arrives late', async () => {
    await app.startAs();
    server.delayNext('invoice', 5000);
    await app.openRow('INV-1042');
    server.user('owner').permissions = ['view_invoices', 'view_expenses'];
    await app.openTab('Expenses');
    await app.wait(6000);
    await app.openTab('Overview');
    expect(screen.getByText('Flour 25 kg')).toBeVisible();
    expect(everythingHeld()).not.toMatch(/31\.57|Unit cost/);
  });

  test('is not brought back by a late reply, even when no other can be had', async () => {
    await app.startAs();
    server.delayNext('payments', 5000);
    await app.openTab('Payments');
    server.user('owner').permissions = ['view_payments'];
    await app.openTab('Expenses');
    server.outage = 'server_error';
    await app.wait(6000);
    expect(screen.getByText("You don't have permission to view these records")).toBeVisible();
  });

  test('comes back with a pull to refresh once it is granted', async () => {
    await app.startAs('manager', 'Expenses');
    server.user('manager').permissions.push('view_expenses');
    await app.pullToRefresh();
    expect(app.rows()).toHaveLength(7);
  });
});
