// A seeded walk through filters, searches, tabs and imports. The books are kept here too, in whole dollars, so
// that what the screens agree on is also right.
import * as fc from 'fast-check';
import { expense, invoice, payment, storeFile, user } from '../server/__tests__/support/stores';
import { expect, testWithOwnShop as test } from './support/fixtures';
import { everyRow, refresh } from './support/reading';

/** Each walk's seed, by the tab that it starts on. Together they reach searches, statuses, methods and All dates. */
const SEEDS = { invoices: 68, payments: 2, expenses: 3 };
const STEPS = 16;
const SHOP = { tin: '8642' };

const PERIODS = {
  Today: '2026-04-15',
  'This week': '2026-04-12',
  'This month': '2026-04-01',
  'This year': '2026-01-01',
};
const DAYS = ['03-20', '04-02', '04-09', '04-13', '04-15', '04-15'];
const CUSTOMERS = ['Nour Bakery', 'Nour Haddad', 'Cedar Cafe'];
const METHODS = ['Cash', 'Cash', 'Card'];
const STATUSES = {
  'Any status': () => true,
  'Still owed': ({ owed }) => owed > 0,
  Paid: ({ owed }) => owed === 0,
};
const TILES = { invoices: 'totalInvoiced', payments: 'totalPayments', expenses: 'totalExpenses' };

const dollars = (records, field = 'amount') =>
  `$${records.reduce((sum, record) => sum + record[field], 0).toLocaleString('en-US')}.00`;

class Walk {
  books = { invoices: [], expenses: [] };
  tab = 'overview';
  period = 'This month';
  filters = { invoices: { status: 'Any status', search: '' }, payments: {}, expenses: {} };
  made = 0;

  constructor(phone, shop, seed) {
    Object.assign(this, { phone, shop, rolls: fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 }) });
  }

  pick(options) {
    return options[this.rolls.pop() % options.length];
  }

  /** Each has an amount of its own, so no two rows read the same. */
  record() {
    const amount = 10 + ++this.made;
    const date = `2026-${this.pick(DAYS)}T${this.pick(['09', '10', '11'])}:00:00`;
    const customerName = this.pick(CUSTOMERS);
    return {
      id: String(this.made),
      date,
      amount,
      customerName,
      method: this.pick(METHODS),
      owed: this.pick([0, 0, 4, amount]),
    };
  }

  /** Adds records, settles a debt and voids an invoice. */
  async import(count) {
    const { invoices, expenses } = this.books;
    const voided = invoices.length > 0 ? invoices.splice(invoices.indexOf(this.pick(invoices)), 1) : [];
    invoices.push(...Array.from({ length: count }, () => this.record()));
    expenses.push(...Array.from({ length: count }, () => this.record()));
    this.pick(invoices).owed = 0;
    const asInvoice = ({ id, date, amount, owed, method, customerName }) =>
      invoice(id, date, amount, {
        customerName,
        payments: owed < amount ? [payment(id, date, amount - owed, { method })] : [],
      });
    await this.shop.load(
      storeFile(SHOP, {
        users: [user('owner')],
        invoices: invoices.map(asInvoice),
        expenses: expenses.map(({ id, date, amount, method }) => expense(id, date, amount, { method })),
        deleted: { invoices: voided.map(({ id }) => id) },
      }),
    );
  }

  /** What a list should hold. */
  held(list, { status = 'Any status', search = '', method, allDates } = {}) {
    const paid = this.books.invoices.map((sale) => ({ ...sale, amount: sale.amount - sale.owed }));
    return (this.books[list] ?? paid.filter(({ amount }) => amount > 0))
      .filter(({ date }) => allDates || date >= PERIODS[this.period])
      .filter((record) => STATUSES[status](record) && record.customerName.toLowerCase().includes(search))
      .filter((record) => !METHODS.includes(method) || record.method === method);
  }

  async step() {
    const { phone } = this;
    const filters = this.filters[this.tab];
    const set = (name, options, apply) => () => apply((filters[name] = this.pick(options)));
    const changeTab = () =>
      phone.tab(
        (this.tab = this.pick(['overview', ...Object.keys(TILES)].filter((tab) => tab !== this.tab))),
      );
    const changePeriod = () => {
      if (filters) filters.allDates = false;
      return phone.choose('period', (this.period = this.pick(Object.keys(PERIODS))));
    };
    const importAndRefresh = async () => {
      await this.import(this.pick([1, 3]));
      await refresh(phone);
    };
    const importUnnoticed = async () => {
      await this.import(1);
      await phone.page.clock.fastForward(31_000);
      await changeTab();
    };
    const changeMethod = set('method', ['Cash', 'Card', 'Any method'], (name) =>
      phone.choose('method', name),
    );
    const search = set('search', ['nour', 'nour h', 'cedar', 'nobody', ''], (text) =>
      phone.field('searchInvoices').fill(text),
    );
    const own = {
      overview: [changeTab],
      invoices: [
        set('status', Object.keys(STATUSES), (name) => phone.choose('status', new RegExp(`^${name}`))),
        search,
        search,
        set('allDates', [true], () => phone.choose('period', 'All dates')),
      ],
      payments: [changeMethod, changeMethod],
      expenses: [changeMethod, changeMethod],
    };
    await this.pick([changeTab, changePeriod, importAndRefresh, importUnnoticed, ...own[this.tab]])();
  }

  async check() {
    const { phone, tab } = this;
    if (tab === 'overview') {
      for (const [list, tile] of Object.entries(TILES))
        await expect(phone.tile(tile)).toContainText(dollars(this.held(list)));
      await expect(phone.screen.getByRole('button', { name: /^Still owed/ })).toContainText(
        dollars(this.books.invoices, 'owed'),
      );
      return;
    }
    const held = this.held(tab, this.filters[tab]);
    if (held.length === 0)
      return expect(phone.screen.getByText(/^No (invoices|payments|expenses)/).first()).toBeVisible();
    const totals = phone.screen.getByTestId('list-totals');
    await expect(totals).toContainText(new RegExp(`(^|\\D)${held.length} ${tab.slice(0, -1)}`));
    await expect(totals).toContainText(dollars(held));
    await expect(phone.screen.getByTestId('updating')).toHaveCount(0);
    const amounts = (await everyRow(phone, held.length)).map((row) => /\$[\d,.]+/.exec(row)[0]);
    expect(amounts.sort()).toEqual(held.map((record) => dollars([record])).sort());
  }
}

for (const [firstTab, seed] of Object.entries(SEEDS)) {
  test(`a walk from ${firstTab}: each list has as many rows as its count says, and no two tabs disagree`, async ({
    phone,
    shop,
  }) => {
    test.slow();
    const walk = new Walk(phone, shop, seed);
    await walk.import(70);
    await phone.open();
    await phone.signIn('owner', SHOP.tin);
    await phone.tab((walk.tab = firstTab));
    for (let step = 1; step <= STEPS; step++) {
      await walk.step();
      await test.step(`step ${step}: ${walk.tab}, ${walk.period}, ${JSON.stringify(walk.filters[walk.tab])}`, () =>
        walk.check());
    }
  });
}
