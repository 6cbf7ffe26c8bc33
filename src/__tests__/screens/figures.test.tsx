import { screen } from '@testing-library/react-native';
import { FIGURE_STORES, FIGURES_TIN, SILENT_TIN } from '../../../e2e/support/figureStores';
import * as app from '../support/app';
import { server } from '../support/device';

async function start(tab = 'Overview', who = 'owner', tin = FIGURES_TIN) {
  FIGURE_STORES.forEach((file) => server.load(file));
  await app.start();
  await app.signIn(who, tin);
  await app.openTab(tab);
}

const sums = () => app.textsOf('list-totals');

test('Overview gives returns, what is left after them, and every debt, which opens its list', async () => {
  await start();
  expect(app.textsOf('as-of')).toEqual(['As of today, 11:40']);
  expect(app.textsOf('returns-and-debts')).toEqual([
    'Returns|−$91.50|Invoiced after returns|$671.25|Still owed|3 invoices, all dates|$1,052.75',
  ]);
  await app.tap(/^Still owed/);
  expect([app.loadedIds(), sums()]).toEqual([
    ['4709', '4688', '4102'],
    ['3 invoices|$1,362.75|Still owed|$1,052.75'],
  ]);
});

test('without view_invoices, Overview shows no return or debt', async () => {
  await start('Overview', 'teller');
  expect([app.textsOf('as-of'), app.textsOf('returns-and-debts')]).toEqual([['As of today, 11:40'], []]);
});

test('a search sums its matches, and says when other dates hold more', async () => {
  await start('Invoices');
  await app.type('Invoice number or customer', 'nour');
  await app.wait(600);
  expect(sums()).toEqual(['2 invoices|$462.75|Still owed|$152.75|2 credit notes|−$71.50']);
  await app.tap(/^1 more on other dates/);
  expect(sums()).toEqual(['3 invoices|$1,362.75|Still owed|$1,052.75|2 credit notes|−$71.50']);
});

test("a sum never holds up its rows, stands under no other filter's label, and has its own Retry", async () => {
  await start('Payments');
  expect(sums()).toEqual(['4 payments|$550.00']);
  server.delayNext('paymentTotals', 20_000);
  await app.pick('Method', 'Cash');
  expect([app.rows().length, sums()]).toEqual([3, []]);
  await app.wait(15_000);
  await app.tap('Retry');
  expect(sums()).toEqual(['3 payments|$450.00']);
});

test('filters offer only what their own list holds, and tell two people of one name apart', async () => {
  await start('Payments');
  await app.tap('Method');
  expect(screen.getAllByRole('radio').map(app.textOf)).toEqual(['Any method', 'Card', 'Cash']);
  await app.choose('Cash');
  await app.pick('Issuer', /sami2/);
  expect(sums()).toEqual(['1 payment|$100.00']);
});

test('the arrows step the period, and the pill never calls a past one current', async () => {
  await start();
  expect(screen.getByRole('button', { name: 'Next period' })).toBeDisabled();
  const seen = [];
  for (const arrow of ['Previous', 'Previous', 'Next', 'Next']) {
    await app.tap(`${arrow} period`);
    seen.push(`${app.textOf(screen.getByRole('button', { name: /^Period/ }))} ${app.tiles()[1]}`);
  }
  expect(seen).toEqual(['Last month $30.00', 'Custom $0.00', 'Last month $30.00', 'This month $762.75']);
});

test('rows show credit notes and money owed to the customer, and no midnight', async () => {
  await start('Invoices');
  expect(app.rows().slice(0, 4)).toEqual([
    'Nour Bakery|−$11.50|CN-88 · 15 Apr, 10:12|Credit note|$11.50 owed to customer',
    'Hana Darwish|$100.00|INV-4712 · 14 Apr|Paid',
    'Cedar Café|$100.00|INV-4711 · 13 Apr, 09:00|Paid|Return|$20.00 owed to customer',
    'Nour Bakery|−$60.00|CN-87 · 5 Apr, 09:00|Credit note',
  ]);
  await app.openTab('Payments');
  expect(app.rows()[0]).toBe('Card|$100.00|INV-4712 · 14 Apr');
});

test('an invoice and its credit note lead to each other', async () => {
  await start();
  await app.openRow('INV-4709');
  expect(app.textsOf('fact')).toContain('Discounts and charges|−$16.25');
  await app.tap(/^Credit note CN-87/);
  expect(screen.getByRole('heading', { name: 'CN-87' })).toBeVisible();
  await app.tap(/^INV-4709/);
  expect(app.textsOf('headline')).toEqual(['Remaining|$102.75']);
  await app.tap('Back');
  expect(app.tiles()).toHaveLength(4);
});

test('a detail gives small prices in full, and says when tax is included', async () => {
  await start();
  await app.openRow('INV-4712');
  expect(app.textOf(app.page())).toContain('Labels|$4.50|1,000 × $0.0045 · Tax $0.59|Unit cost $0.003');
  expect(app.textsOf('fact')).toContain('Tax, included|$13.00');
});

test('a net refund is called one, with no minus', async () => {
  const [figures] = FIGURE_STORES;
  const [note] = figures.invoices;
  const refund = {
    id: 'r',
    date: note.date,
    amount: '-11.50',
    method: 'Cash',
    issuerId: 'sami',
    issuerName: 'Sami',
  };
  await start();
  server.load({ ...figures, invoices: [{ ...note, payments: [refund] }] });
  await app.openRow('CN-88');
  expect(app.textsOf('fact').slice(-3)).toEqual([
    'Grand total|−$11.50',
    'Refunded|$11.50',
    'Remaining|$0.00',
  ]);
});

test('while the back office is silent, an empty list does not claim that nothing happened, offline too', async () => {
  await start('Expenses', 'owner', SILENT_TIN);
  expect(app.textsOf('notice')).toEqual(['No update from the back office since 12 Apr, 15:00']);
  await app.setOnline(false);
  expect(app.textsOf('notice')).toEqual([expect.stringContaining('No internet connection')]);
  expect(screen.getByText('Nothing reported yet')).toBeVisible();
});
