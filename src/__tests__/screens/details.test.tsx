import { screen } from '@testing-library/react-native';
import * as app from '../support/app';
import { server } from '../support/device';

const NO_PERMISSION = "You don't have permission to view these records";

async function openInvoice(who, number) {
  await app.startAs(who, 'Invoices');
  await app.pickRange(2, '1 February', '28 February');
  await app.openRow(number);
}

test('an invoice shows its items, returns, totals and payments, with the tabs still there', async () => {
  await openInvoice('owner', 'INV-1038');
  expect(app.textOf(app.page())).toBe(
    [
      'Nour Bakery|Partial|Return|4 Feb 2026, 16:30 · Cashier: Sami|Total|$412.75|Remaining|$112.75',
      'Items|Flour 25 kg|$319.00|10 × $30.00 · Discount $10.00 · Tax 10% $29.00|Unit cost $22.40',
      'Olive oil|$93.75|7.5 × $12.50 · Tax 0% $0.00|Unit cost —',
      'Returns|Flour 25 kg|$50.00|Quantity 1 · 4 Feb, 16:30',
      'Totals|Subtotal|$383.75|Tax|$29.00|Grand total|$412.75|Returned|−$50.00|Paid|$250.00|Remaining|$112.75',
      'Payments|Cash|$250.00|4 Feb, 16:30 · Sami',
    ].join('|'),
  );
  expect(app.tabs()).toHaveLength(5);
  await app.tap('Back');
  expect(app.rows()).toHaveLength(3);
});

test('money owed to the customer is shown, also to one who may not see the payments', async () => {
  await openInvoice('clerk', 'INV-owed');
  expect(app.textsOf('headline')).toEqual(['Owed to customer|$20.00']);
  expect(screen.getByText(NO_PERMISSION)).toBeVisible();
});

test('the header and balance are drawn from the row before the reply comes', async () => {
  await app.startAs();
  server.delayNext('invoice', 5000);
  await app.openRow('INV-1042');
  expect(app.textOf(app.page())).toBe(
    'Layla Haddad|Partial|15 Apr 2026, 10:20|Total|$100.00|Remaining|$60.00',
  );
});

test('a second visit shows the newer of the row and the last reply, then asks again', async () => {
  await app.startAs();
  await app.openRow('INV-1042');
  await app.tap('Back');
  server.store().invoices[0].payments = [];
  await app.pullToRefresh();
  server.delayNext('invoice', 5000);
  await app.openRow('INV-1042');
  expect(app.textOf(app.page())).toBe(
    'Layla Haddad|Unpaid|15 Apr 2026, 10:20|Total|$100.00|Remaining|$100.00',
  );
  await app.wait(5000);
  expect(screen.getByText('No payments on this invoice')).toBeVisible();
});

test('an invoice voided since the list loaded shows no balance', async () => {
  await app.startAs();
  server.store().invoices.shift();
  await app.openRow('INV-1042');
  expect(screen.getByText('This record no longer exists')).toBeVisible();
  expect(app.textsOf('headline')).toEqual([]);
  await app.tap('Back');
  expect([app.tiles()[0], app.loadedIds()]).toEqual(['2', ['1043', '1044']]);
});

test("a payment's invoice is withheld without view_invoices", async () => {
  await app.startAs('teller', 'Payments');
  await app.openRow('INV-1042');
  expect(screen.getByText(NO_PERMISSION)).toBeVisible();
  expect(app.textsOf('headline')).toEqual([]);
});

test('an expense shows all of its fields', async () => {
  await app.startAs('owner', 'Expenses');
  await app.openRow('$1,150.00');
  expect(app.textOf(app.page())).toBe(
    'Rent|Amount|$1,150.00|Tax|$150.00|The amount includes the tax.|Details|Date|1 Apr 2026, 09:00|Method|Cash|Issuer|Sami|Reference|750-67-1|Note|Shop and storeroom',
  );
});

test('Settings shows the account, and Log out can be called off', async () => {
  await app.startAs('manager', 'Settings');
  await app.tap('Log out');
  expect(app.tabs()).toEqual([]);
  await app.tap('Cancel');
  expect(app.textsOf('fact')).toEqual([
    'Store|Corner Market',
    'TIN|1234',
    'Email|manager@example.com',
    'Role|Manager',
  ]);
});
