import { screen } from '@testing-library/react-native';
import * as app from '../support/app';
import { device, server } from '../support/device';

test('acceptance 1: TIN validation', async () => {
  await app.start();
  await app.fillSignIn('123');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.getByText('The TIN must be exactly 4 digits')).toBeVisible();
});

test('acceptance 2: mobile access disabled', async () => {
  await app.start();
  await app.signIn('owner', '9012');
  expect(screen.getByText('Mobile access is not enabled for this store')).toBeVisible();
  expect([app.tabs(), device.keychain]).toEqual([[], {}]);
});

test('acceptance 3: overview totals', async () => {
  await app.startAs();
  await app.pick('Period', /Today/);
  expect(app.tiles()).toEqual(['1', '$100.00', '$40.00', '$0.00']);
  await app.pick('Period', /This month/);
  expect(app.tiles()).toEqual(['3', '$450.00', '$300.00', '$1,560.50']);
});

test('acceptance 4: partial invoice detail', async () => {
  await app.startAs();
  await app.openRow('INV-1042');
  expect(app.textsOf('invoice-heading')).toEqual([
    'Layla Haddad|Partial|15 Apr 2026, 10:20 · Cashier: Sami|Total|$100.00|Remaining|$60.00',
  ]);
});

test('acceptance 5: returns', async () => {
  await app.startAs('owner', 'Invoices');
  expect(app.rows()).toContain('Walk-in customer|$100.00|INV-1043 · 10 Apr, 11:05|Paid|Return');
  await app.openRow('INV-1043');
  expect(app.textsOf('invoice-heading')).toEqual([
    expect.stringMatching(/\|Paid\|Return\|.*Remaining\|\$0\.00$/),
  ]);
});

test('acceptance 6: cost permission', async () => {
  await app.startAs('manager');
  await app.openRow('INV-1042');
  expect(screen.getByText('Flour 25 kg')).toBeVisible();
  expect(app.textOf(screen.root)).not.toMatch(/cost|31\.57/i);

  await app.logOut();
  await app.signIn('owner');
  await app.openRow('INV-1042');
  expect(screen.getByText('Unit cost $31.57')).toBeVisible();
});

test('acceptance 7: missing list permission', async () => {
  await app.startAs('manager', 'Expenses');
  expect(screen.getByText("You don't have permission to view these records")).toBeVisible();
  expect(app.rows()).toEqual([]);
});

test('acceptance 8: pagination', async () => {
  await app.startAs('owner', 'Invoices');
  await app.pickRange(1, '1 March', '31 March');
  const loaded = [];
  for (const row of [-6, -5, -1, -1]) {
    await app.scrollTo(row);
    loaded.push(new Set(app.loadedIds()).size);
  }
  expect(loaded).toEqual([25, 50, 60, 60]);
  expect(server.asked('invoices').filter(({ cursor }) => cursor)).toHaveLength(2);
});

test('acceptance 9: expense filters', async () => {
  await app.startAs('owner', 'Expenses');
  await app.pick('Type', 'Rent');
  await app.pick('Method', 'Cash');
  expect(app.rows()).toEqual(['Rent|$90.00|7 Apr, 09:00 · cash', 'Rent|$1,150.00|1 Apr, 09:00 · Cash']);
  await app.tap('Clear filters');
  expect(app.rows()).toHaveLength(7);
});

test('acceptance 10: Arabic layout', async () => {
  await app.startAs('owner', 'Settings');
  await app.choose('العربية');
  expect(device.rightToLeft).toEqual({ allowed: true, forced: true });
  await app.restart();

  await app.openTab('الفواتير');
  await app.openRow('INV-1042');
  expect(app.textsOf('headline')).toEqual(['المتبقي|٦٠٫٠٠ US$']);
  // The arrow leads its row, which the mirrored layout starts on the right.
  const back = screen.getByRole('button', { name: 'رجوع' });
  expect(back.findAll(({ props }) => props.name === 'arrow-right')).not.toHaveLength(0);
  expect(screen.root.findAll(({ props }) => props.style?.direction === 'rtl')).not.toHaveLength(0);
});

test('acceptance 11: offline', async () => {
  await app.startAs('owner', 'Invoices');
  const calls = server.calls.length;
  await app.setOnline(false);
  await app.pullToRefresh();
  await app.wait(120_000);
  expect(screen.getByText('No internet connection')).toBeVisible();
  expect(screen.getByText('What you see may be out of date.')).toBeVisible();
  expect(screen.queryByText("Couldn't load data")).toBeNull();
  expect([app.rows().length, server.calls.length]).toEqual([3, calls]);
});

test('acceptance 12: log out', async () => {
  await app.startAs('owner', 'Invoices');
  await app.type('Invoice number or customer', 'Layla');
  await app.openRow('INV-1042');
  await app.logOut();
  expect([device.keychain, server.tokens.size]).toEqual([{}, 0]);

  await app.signIn('owner', '5678');
  for (const tab of ['Invoices', 'Payments', 'Expenses', 'Overview']) {
    await app.openTab(tab);
    expect(app.rows()).toEqual([expect.stringContaining('LBP')]);
  }
  expect(app.textOf(screen.root)).not.toMatch(/Layla|INV-|Corner Market|\$/);
});
