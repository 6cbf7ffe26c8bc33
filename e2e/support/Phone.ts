import { expect } from '@playwright/test';
import { NOW, PASSWORD } from '../../server/__tests__/support/stores';
import { localDigits } from '../../src/i18n/digits';
import { TRANSLATORS } from '../../src/i18n/translator';

const DATA_ROUTES = /\/(summary|invoices|payments|expenses|lookups)\b/;

/** The app in a browser page, handled by what a user can see and tap. */
export class Phone {
  requests = [];
  language = 'en';
  password = PASSWORD;

  constructor(page, address) {
    this.page = page;
    this.address = address;
    page.on('request', (request) => this.requests.push(new URL(request.url())));
  }

  t(key, values) {
    return TRANSLATORS[this.language](key, values);
  }

  /** `preferences` are what an earlier visit would have saved. */
  async open({ preferences, time = NOW } = {}) {
    if (time) await this.page.clock.install({ time });
    if (preferences) {
      this.language = preferences.language ?? 'en';
      await this.page.addInitScript((saved) => {
        if (!localStorage.getItem('preferences')) localStorage.setItem('preferences', saved);
      }, JSON.stringify(preferences));
    }
    await this.page.goto(this.address);
  }

  /** Leaves a new install with these preferences, not yet launched. The page is kept, since its second load is far cheaper. */
  async reinstall(preferences) {
    this.language = preferences.language;
    await this.page.mouse.move(0, 0);
    await this.page.mouse.up();
    await this.page.context().setOffline(false);
    // The app is left first, or a reply still on its way could store its token again.
    await this.page.goto(`${this.address}/health`);
    await this.page.evaluate((saved) => {
      sessionStorage.clear();
      localStorage.setItem('preferences', saved);
    }, JSON.stringify(preferences));
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  launch() {
    return this.page.goto(this.address);
  }

  /** Launches with the token that an earlier sign-in would have left, which costs far less than the form. */
  async launchAs(who = 'owner', tin = '1234') {
    const data = { tin, email: `${who}@example.com`, password: this.password };
    const { idToken } = await (await this.page.request.post(`${this.address}/auth/login`, { data })).json();
    await this.page.evaluate((token) => sessionStorage.setItem('token', token), idToken);
    await this.launch();
  }

  /** The screen on top. Visited tabs stay in the page, hidden from assistive technology. */
  get screen() {
    return this.page.getByRole('main');
  }

  get rows() {
    return this.screen.getByTestId('record');
  }

  row(text) {
    return this.rows.filter({ hasText: text }).first();
  }

  button(key) {
    return this.page.getByRole('button', { name: this.t(key), exact: true });
  }

  field(key) {
    return this.page.getByLabel(this.t(key), { exact: true });
  }

  text(key) {
    return this.screen.getByText(this.t(key), { exact: true }).first();
  }

  tile(key) {
    return this.page.getByRole('button', { name: `${this.t(key)}:` });
  }

  radio(name) {
    return this.page.getByRole('radio', { name });
  }

  /** A day of the calendar's month. */
  day(number) {
    const name = new RegExp(`^\u2067?${localDigits(String(number), this.language)} `);
    return this.page.getByRole('dialog').getByRole('button', { name });
  }

  pill(key) {
    return this.screen.getByRole('button', { name: new RegExp(`^${this.t(key)}(:|$)`) });
  }

  fact(key) {
    return this.screen.getByTestId('fact').filter({ has: this.page.getByText(this.t(key), { exact: true }) });
  }

  async fill(tin, who = 'owner', password = this.password) {
    await this.field('tin').fill(tin);
    await this.field('email').fill(`${who}@example.com`);
    await this.field('password').fill(password);
  }

  async submit(...credentials) {
    await this.fill(...credentials);
    await this.button('signIn').click();
  }

  async signIn(who = 'owner', tin = '1234') {
    await this.submit(tin, who);
    await expect(this.page.getByRole('tab')).toHaveCount(5);
  }

  async tab(key) {
    await this.page.getByRole('tab', { name: this.t(key) }).click();
  }

  async choose(pillKey, name) {
    await this.pill(pillKey).click();
    await this.radio(name).click();
  }

  async chooseMarch() {
    await this.choose('period', 'Custom');
    await this.button('previousMonth').click();
    await this.page.getByRole('button', { name: /^1 March 2026/ }).click();
    await this.page.getByRole('button', { name: /^31 March 2026/ }).click();
    await this.button('apply').click();
  }

  async findInvoice(term) {
    await this.tab('invoices');
    await this.choose('period', this.t('allDates'));
    await this.field('searchInvoices').fill(term);
    await expect(this.rows).toHaveCount(1);
    await this.rows.click();
  }

  async logOut() {
    await this.tab('settings');
    await this.button('logOut').click();
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.t('logOut') })
      .click();
  }

  async settled() {
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  scrollBy(pixels) {
    return this.screen.getByTestId('page').evaluate((page, by) => (page.scrollTop += by), pixels);
  }

  scrollTop() {
    return this.screen.getByTestId('page').evaluate((page) => page.scrollTop);
  }

  /** The data requests so far, as path and query. */
  asked(path = '') {
    const data = this.requests.filter(
      ({ pathname }) => DATA_ROUTES.test(pathname) && pathname.startsWith(path),
    );
    return data.map(({ pathname, search }) => pathname + search);
  }

  async stall(routes = DATA_ROUTES) {
    await this.page.route(routes, () => {});
  }

  async fail(routes = DATA_ROUTES, status = 503, error = 'server_error') {
    await this.page.route(routes, (route) => route.fulfill({ status, json: { error, message: '' } }));
  }

  async setOffline(offline) {
    await this.page.context().setOffline(offline);
    await expect(this.text('offline')).toBeVisible({ visible: offline });
  }
}
