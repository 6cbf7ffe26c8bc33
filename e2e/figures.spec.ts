import { FIGURES_TIN, SILENT_TIN } from './support/figureStores';
import { expect, test } from './support/fixtures';

const part = (phone, testId) => phone.screen.getByTestId(testId);
const title = (phone) => phone.page.getByRole('heading', { level: 1 });

test.beforeEach(({ phone }) => phone.open());

test('Overview gives returns, what is left after them, and every debt, which opens its list', async ({
  phone,
}) => {
  await phone.signIn('owner', FIGURES_TIN);
  await expect(part(phone, 'as-of')).toHaveText('As of today, 11:40');
  await expect(part(phone, 'returns-and-debts')).toContainText(
    'Returns−$91.50Invoiced after returns$671.25Still owed3 invoices, all dates$1,052.75',
  );
  await phone.screen.getByRole('button', { name: 'Still owed' }).click();
  await expect(part(phone, 'list-totals')).toHaveText('3 invoices$1,362.75Still owed$1,052.75');
  await expect(phone.rows).toHaveText([/\$102\.75 owed/, /\$50\.00 owed/, /\$900\.00 owed/]);
});

test('without view_invoices, Overview still says how current it is, and shows no return or debt', async ({
  phone,
}) => {
  await phone.signIn('teller', FIGURES_TIN);
  await expect(part(phone, 'as-of')).toHaveText('As of today, 11:40');
  await expect(phone.screen).not.toContainText(/Returns|owed/);
});

test("a customer's debt is one search away, also what other dates hold", async ({ phone }) => {
  await phone.signIn('owner', FIGURES_TIN);
  await phone.tab('invoices');
  await phone.field('searchInvoices').fill('nour');
  await expect(part(phone, 'list-totals')).toHaveText(
    '2 invoices$462.75Still owed$152.752 credit notes−$71.50',
  );
  await phone.screen.getByRole('button', { name: '1 more on other dates' }).click();
  await expect(part(phone, 'list-totals')).toContainText('3 invoices$1,362.75Still owed$1,052.75');
  await expect(phone.screen).not.toContainText('other dates');
});

test("the day's cash is one filter away, and filters offer only what their own list holds", async ({
  phone,
  page,
}) => {
  await phone.signIn('owner', FIGURES_TIN);
  await phone.tab('payments');
  await expect(part(phone, 'list-totals')).toHaveText('4 payments$550.00');
  await phone.pill('method').click();
  await expect(page.getByRole('radio')).toHaveText([/Any method/, /Card/, /Cash/]);
  await phone.radio('Cash').click();
  await expect(part(phone, 'list-totals')).toHaveText('3 payments$450.00');
  await phone.choose('issuer', 'Sami (sami2)');
  await expect(part(phone, 'list-totals')).toHaveText('1 payment$100.00');
  await phone.choose('method', 'Card');
  await expect(phone.text('noPaymentsFiltered')).toBeVisible();
  await phone.tab('expenses');
  await expect(part(phone, 'list-totals')).toHaveText('1 expense$200.00');
});

test('the rows do not wait for their sum', async ({ phone }) => {
  await phone.stall(/totals/);
  await phone.signIn('owner', FIGURES_TIN);
  await phone.tab('payments');
  await expect(phone.rows).toHaveCount(4);
  await expect(phone.screen.getByRole('progressbar')).toHaveCount(1);
  await expect(part(phone, 'list-totals')).toBeHidden();
});

test('the arrows step the period up to the current one, and the pill follows', async ({ phone }) => {
  await phone.signIn('owner', FIGURES_TIN);
  await expect(phone.button('nextPeriod')).toBeDisabled();
  await phone.button('previousPeriod').click();
  await expect(phone.pill('period')).toHaveAccessibleName('Period: Last month');
  await expect(phone.tile('totalInvoiced')).toContainText('$30.00');
  await phone.button('nextPeriod').click();
  await expect(phone.pill('period')).toHaveAccessibleName('Period: This month');

  await phone.choose('period', 'Today');
  await phone.button('previousPeriod').click();
  await expect(phone.pill('period')).toHaveAccessibleName('Period: Yesterday');
  await phone.button('previousPeriod').click();
  await expect(phone.pill('period')).toHaveAccessibleName('Period: Custom');
  await expect(phone.screen.getByText('13 Apr 2026')).toBeVisible();
  await expect(phone.rows).toHaveText([/Cedar Café.*\$20\.00 owed to customer/]);
});

test('an invoice and its credit note lead to each other, and its totals add up', async ({ phone }) => {
  await phone.signIn('owner', FIGURES_TIN);
  await expect(phone.row('CN-88')).toContainText(
    '−$11.50CN-88 · 15 Apr, 10:12Credit note$11.50 owed to customer',
  );
  await phone.row('INV-4709').click();
  await expect(part(phone, 'invoice-heading')).toContainText('Total$412.75Remaining$102.75');
  await expect(phone.screen).toContainText(
    'Subtotal$390.00Tax$39.00Discounts and charges−$16.25Grand total$412.75Returned−$60.00Paid$250.00Remaining$102.75',
  );
  await phone.screen.getByRole('button', { name: /Credit note CN-87.*\$60\.00/ }).click();
  await expect(title(phone)).toHaveText('CN-87');
  await phone.screen.getByRole('button', { name: 'INV-4709' }).click();
  await expect(title(phone)).toHaveText('INV-4709');
  await phone.button('back').click();
  await expect(title(phone)).toHaveText('Overview');
});

test('a detail gives small prices in full, and leaves out what was never stated', async ({ phone }) => {
  await phone.signIn('owner', FIGURES_TIN);
  await phone.row('INV-4712').click();
  await expect(phone.screen).toContainText('1,000 × $0.0045 · Tax $0.59Unit cost $0.003');
  await expect(phone.fact('taxIncluded')).toContainText('$13.00');
  await expect(phone.screen.getByText(/^14 Apr/)).toHaveText(['14 Apr 2026', '14 Apr']);
});

test('a silent back office is named on every data tab, for a period that ends after its last report', async ({
  phone,
}) => {
  await phone.signIn('owner', SILENT_TIN);
  await expect(part(phone, 'as-of')).toHaveText('As of 12 Apr, 15:00');
  for (const tab of ['overview', 'invoices', 'payments', 'expenses']) {
    await phone.tab(tab);
    await expect(part(phone, 'notice')).toContainText('No update from the back office since 12 Apr, 15:00');
  }
  await expect(phone.text('notReported')).toBeVisible();
  await phone.button('previousPeriod').click();
  await expect(phone.text('noExpenses')).toBeVisible();
  await expect(part(phone, 'notice')).toBeHidden();
});
