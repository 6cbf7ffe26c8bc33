// Every screen and state of the app. A new one joins this table, and is then audited in both
// appearances and both languages, and at the smallest width with the largest text.
import { expect } from '@playwright/test';
import { FIGURES_TIN, SILENT_TIN } from './figureStores';
import { LONG_TIN } from './hardStores';

const shows = (phone, key) => expect(phone.text(key)).toBeVisible();
const hasRows = (phone) => expect(phone.rows.first()).toBeVisible();
const isLoading = (phone) => expect(phone.page.getByRole('progressbar').first()).toBeVisible();

async function signedIn(phone, who, tin) {
  await phone.launchAs(who, tin);
  await expect(phone.page.getByRole('tab')).toHaveCount(5);
}

async function onSignIn(phone, ...credentials) {
  await phone.launch();
  await phone.fill(...credentials);
}

async function onTab(phone, tab, who, tin) {
  await signedIn(phone, who, tin);
  await phone.settled();
  if (tab !== 'overview') await phone.tab(tab);
}

async function onList(phone, tab, who, tin) {
  await onTab(phone, tab, who, tin);
  await hasRows(phone);
  await phone.settled();
}

async function onDetail(phone, tab, who, tin, shown = 'items') {
  await onList(phone, tab, who, tin);
  await phone.rows.first().click();
  await shows(phone, shown);
}

async function onInvoice(phone, number, shown) {
  await onList(phone, 'overview', 'owner', FIGURES_TIN);
  await phone.row(number).click();
  await shows(phone, shown);
}

async function onCalendar(phone) {
  await onList(phone, 'overview');
  await phone.choose('period', phone.t('custom'));
}

async function hold(phone, control) {
  await control.hover();
  await phone.page.mouse.down();
  await expect(control.locator('[data-paper-ripple] > span')).toHaveCSS('opacity', '1');
}

export const STATES = {
  'sign-in': async (phone) => {
    await phone.launch();
    await expect(phone.button('signIn')).toBeDisabled();
  },
  'sign-in with field errors': async (phone) => {
    await onSignIn(phone, '123', 'not an', '');
    await phone.field('tin').focus();
    await shows(phone, 'passwordInvalid');
  },
  'sign-in refused': async (phone) => {
    await phone.launch();
    await phone.submit('9012');
    await shows(phone, 'mobileDisabled');
  },
  'sign-in with the button pressed': async (phone) => {
    await onSignIn(phone, '1234');
    await phone.button('showPassword').click();
    await hold(phone, phone.button('signIn'));
  },
  'sign-in offline': async (phone) => {
    await onSignIn(phone, '1234');
    await phone.setOffline(true);
  },
  'sign-in after the session ended': async (phone) => {
    await phone.fail(/auth\/refresh/, 401, 'unauthorized');
    await phone.launchAs();
    await shows(phone, 'sessionExpired');
  },
  'launch loading': async (phone) => {
    await phone.stall(/auth\/refresh/);
    await phone.launchAs();
    await isLoading(phone);
  },
  'launch failed': async (phone) => {
    await phone.fail(/auth\/refresh/);
    await phone.launchAs();
    await shows(phone, 'loadFailed');
  },
  overview: (phone) => onList(phone, 'overview', 'owner', FIGURES_TIN),
  'overview with huge amounts': (phone) => onList(phone, 'overview', 'owner', '5678'),
  'overview with locked tiles': async (phone) => {
    await onTab(phone, 'overview', 'teller');
    await shows(phone, 'noPermission');
  },
  'overview of a new store': async (phone) => {
    await onTab(phone, 'overview', 'owner', '0007');
    await shows(phone, 'noInvoices');
  },
  'overview loading': async (phone) => {
    await phone.stall();
    await signedIn(phone);
    await isLoading(phone);
  },
  'overview failed': async (phone) => {
    await phone.fail();
    await signedIn(phone);
    await shows(phone, 'loadFailed');
  },
  'overview after a failed refresh': async (phone) => {
    await onList(phone, 'overview');
    await phone.fail();
    await phone.button('refresh').click();
    await shows(phone, 'loadFailed');
  },
  'overview while Retry waits': async (phone) => {
    await STATES['overview after a failed refresh'](phone);
    await phone.stall();
    await phone.button('retry').click();
    await isLoading(phone);
  },
  'overview while it catches up with an import': async (phone) => {
    await onList(phone, 'overview');
    await phone.stall(/invoices/);
    await phone.page.route(/summary/, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, headers: { ...response.headers(), 'store-revision': 'newer' } });
    });
    await phone.button('refresh').click();
    await expect(phone.screen.getByTestId('updating')).toBeVisible();
  },
  'overview of last month': async (phone) => {
    await onList(phone, 'overview', 'owner', FIGURES_TIN);
    await phone.button('previousPeriod').click();
    await expect(phone.rows).toHaveCount(1);
    await phone.settled();
  },
  'period picker': async (phone) => {
    await onList(phone, 'invoices');
    await phone.pill('period').click();
    await expect(phone.radio(phone.t('allDates'))).toBeVisible();
  },
  calendar: async (phone) => {
    await onCalendar(phone);
    await expect(phone.button('apply')).toBeEnabled();
  },
  'calendar with a refused range': async (phone) => {
    await onCalendar(phone);
    await phone.day(12).click();
    await phone.button('nextYear').click();
    await phone.day(28).click();
    await expect(phone.button('apply')).toBeDisabled();
  },
  'invoices with every chip': async (phone) => {
    await onList(phone, 'invoices');
    await phone.choose('period', phone.t('allDates'));
    await phone.choose('status', phone.t('stillOwed'));
    await expect(phone.row('INV-old')).toBeVisible();
  },
  'invoices with a row pressed': async (phone) => {
    await onList(phone, 'invoices');
    await hold(phone, phone.rows.first());
  },
  'invoices with a pill focused': async (phone) => {
    await onList(phone, 'invoices');
    await phone.field('searchInvoices').focus();
    await phone.page.keyboard.press('Tab');
    await expect(phone.pill('period')).toBeFocused();
  },
  'invoices with no match': async (phone) => {
    await onList(phone, 'invoices');
    await phone.page.getByRole('checkbox').click();
    await phone.field('searchInvoices').fill('zzz');
    await shows(phone, 'noInvoiceMatches');
  },
  'invoices with credit notes and more on other dates': async (phone) => {
    await onList(phone, 'invoices', 'owner', FIGURES_TIN);
    await phone.field('searchInvoices').fill('nour');
    await shows(phone, 'showAllDates');
  },
  'invoices offline': async (phone) => {
    await onList(phone, 'invoices');
    await phone.setOffline(true);
  },
  'invoice detail': async (phone) => {
    await signedIn(phone);
    await phone.findInvoice('1038');
    await shows(phone, 'returns');
  },
  'invoice detail owed to the customer': async (phone) => {
    await signedIn(phone, 'clerk');
    await phone.findInvoice('cedar');
    await shows(phone, 'owedToCustomer');
  },
  'invoice detail with a credit note': (phone) => onInvoice(phone, 'INV-4709', 'adjustment'),
  'invoice detail with tax included': (phone) => onInvoice(phone, 'INV-4712', 'taxIncluded'),
  'credit note detail': (phone) => onInvoice(phone, 'CN-87', 'creditedInvoice'),
  'invoice detail with huge amounts': (phone) => onDetail(phone, 'invoices', 'owner', '5678'),
  'invoice detail loading': async (phone) => {
    await phone.stall(/invoices\//);
    await onDetail(phone, 'invoices', 'owner', '1234', 'remaining');
  },
  'invoice detail of a voided invoice': async (phone) => {
    await phone.fail(/invoices\//, 404, 'not_found');
    await onDetail(phone, 'invoices', 'owner', '1234', 'recordMissing');
  },
  'payments with a refund': async (phone) => {
    await onList(phone, 'payments');
    await phone.choose('period', phone.t('custom'));
    await phone.button('previousMonth').click();
    await phone.button('previousMonth').click();
    for (const day of [1, 28]) await phone.day(day).click();
    await phone.button('apply').click();
    await expect(phone.row(phone.t('refund'))).toBeVisible();
  },
  'payments whose sum failed': async (phone) => {
    await phone.fail(/totals/);
    await onList(phone, 'payments');
    await shows(phone, 'loadFailed');
  },
  'payments that no filter matches': async (phone) => {
    await onList(phone, 'payments');
    await phone.choose('issuer', 'Rana');
    await phone.choose('method', 'Cash');
    await shows(phone, 'noPaymentsFiltered');
  },
  'expenses with no update from the back office': async (phone) => {
    await onTab(phone, 'expenses', 'owner', SILENT_TIN);
    await shows(phone, 'notReported');
  },
  'payments empty': async (phone) => {
    await onTab(phone, 'payments', 'owner', '0007');
    await shows(phone, 'noPayments');
  },
  'payments never loaded, offline': async (phone) => {
    await onList(phone, 'overview');
    await phone.setOffline(true);
    await phone.tab('payments');
    await shows(phone, 'waitingForConnection');
  },
  'expenses filtered': async (phone) => {
    await onList(phone, 'expenses');
    await phone.choose('type', 'Fuel');
    await expect(phone.rows).toHaveCount(3);
  },
  'expenses with a picker that failed': async (phone) => {
    await onList(phone, 'expenses');
    await phone.fail(/lookups/);
    await phone.pill('issuer').click();
    await expect(phone.button('retry')).toBeVisible();
  },
  'expenses without permission': async (phone) => {
    await onTab(phone, 'expenses', 'manager');
    await shows(phone, 'noPermission');
  },
  'expense detail': async (phone) => {
    await onList(phone, 'expenses');
    await phone.rows.last().click();
    await shows(phone, 'includesTax');
  },
  'overview with long names': (phone) => onList(phone, 'overview', 'owner', LONG_TIN),
  'invoices with long names and numbers': (phone) => onList(phone, 'invoices', 'owner', LONG_TIN),
  'invoices with long names in pounds': (phone) => onList(phone, 'invoices', 'owner', '5679'),
  'invoice detail with a long number, offline': async (phone) => {
    await onDetail(phone, 'invoices', 'owner', LONG_TIN);
    await phone.setOffline(true);
  },
  'payments with a long number': (phone) => onList(phone, 'payments', 'owner', LONG_TIN),
  'expense detail with a note in both scripts': (phone) =>
    onDetail(phone, 'expenses', 'owner', LONG_TIN, 'note'),
  settings: async (phone) => {
    await onTab(phone, 'settings');
    await shows(phone, 'appearance');
  },
  'log-out dialog': async (phone) => {
    await onTab(phone, 'settings');
    await phone.button('logOut').click();
    await expect(phone.page.getByRole('dialog')).toBeVisible();
  },
};
