// One set of expectations for the fake and for the real server through the HTTP client, so that the
// app's tests can trust the fake.
import { startApi } from '../../../server/__tests__/support/inProcess';
import {
  ALL,
  invoice,
  NOW,
  PASSWORD,
  payment,
  storeFile,
  STORES,
  user,
} from '../../../server/__tests__/support/stores';
import { createHttpClient } from '../../api/httpClient';
import { FakeServer } from '../support/FakeServer';

const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const ids = ({ items }) => items.map(({ id }) => id);
const refusal = (promise) => promise.then(JSON.stringify, ({ failure }) => failure);
const credentials = (who, tin = '1234', password = PASSWORD) => ({
  tin,
  email: ` ${who}@Example.com`,
  password,
});

const creditNote = (id, date, total, rest) => invoice(id, date, -total, { number: `CN-${id}`, ...rest });
const RETURNS = { tin: '2468' };
const returnsShop = storeFile(RETURNS, {
  exportedAt: '2026-04-14T18:00:00',
  users: [user('owner'), user('manager', ['view_invoices']), user('teller', ['view_payments'])],
  invoices: [
    invoice('9', '2026-04-02T10:00:00', 100, {
      paid: [70],
      customerName: 'Nour Bakery',
      subtotal: 100,
      taxTotal: 13,
    }),
    invoice('10', '2026-04-02T10:00:00', 50, {
      subtotal: 55,
      payments: [payment('other-sami', '2026-04-02T10:00:00', 50, { issuerId: 'sami-2', method: 'Card' })],
    }),
    creditNote('1', '2026-04-03T10:00:00', 25, { creditFor: '9', paid: [-5] }),
    creditNote('2', '2026-04-04T10:00:00', 8, { returned: [8] }),
    creditNote('3', '2026-03-05T10:00:00', 4, { paid: [-6] }),
  ],
});

const clients = {};
const loaders = {};
let server;
beforeAll(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
  const fake = new FakeServer();
  fake.reset([...STORES, returnsShop]);
  server = await startApi(...STORES, returnsShop);
  Object.assign(loaders, { fake: (file) => fake.load(file), real: server.load });
  Object.assign(clients, { fake: fake.client, real: createHttpClient(server.address) });
});
afterAll(() => server.close());

const as = async (api, who, tin) => ({ token: (await api.signIn({}, credentials(who, tin))).idToken });

describe.each(['fake', 'real'])('the %s API', (name) => {
  let api;
  let owner;
  beforeAll(async () => {
    api = clients[name];
    owner = await as(api, 'owner');
  });

  test('says that it is up, with no token', () => expect(api.health({})).resolves.toBeUndefined());

  test('signs in to a whole session', async () => {
    expect(await api.signIn({}, credentials('owner'))).toEqual({
      storeTin: '1234',
      storeName: 'Corner Market',
      userId: 'owner',
      email: 'owner@example.com',
      role: 'owner',
      permissions: ALL,
      idToken: expect.any(String),
      expiresAt: expect.stringMatching(/Z$/),
      currency: 'USD',
      utcOffsetMinutes: 180,
      weekStartsOn: 0,
    });
  });

  test.each([
    ['store_not_found', credentials('owner', '0000')],
    ['invalid_credentials', credentials('owner', '1234', `${PASSWORD} `)],
    ['invalid_credentials', credentials('nobody')],
    ['mobile_disabled', credentials('owner', '9012')],
    ['inactive', credentials('former')],
  ])('refuses a sign-in with %s', async (failure, given) => {
    expect(await refusal(api.signIn({}, given))).toBe(failure);
  });

  test('refreshes to a new token, and ends both at logout', async () => {
    const first = await as(api, 'owner');
    const second = { token: (await api.refresh(first)).idToken };
    expect(second.token).not.toBe(first.token);
    await api.logOut(second);
    expect([await refusal(api.refresh(first)), await refusal(api.summary(second, APRIL))]).toEqual([
      'unauthorized',
      'unauthorized',
    ]);
  });

  test('sums a period', async () => {
    const totals = { invoiceCount: 3, totalInvoiced: 450, totalPayments: 300, totalExpenses: 1560.5 };
    const added = { totalReturned: 20, netInvoiced: 430, owingCount: 4, totalOwed: 1492.75 };
    expect(await api.summary(owner, APRIL)).toEqual({ period: APRIL, ...totals, ...added });
  });

  test('sums all that a list holds under its filters', async () => {
    expect(await api.invoiceTotals(owner, { ...APRIL, status: ['partial', 'unpaid'] })).toMatchObject({
      count: 2,
      amount: 350,
      remaining: 130,
    });
    expect(await api.paymentTotals(owner, { ...APRIL, method: 'cash' })).toEqual({ count: 2, amount: 120 });
    expect(await api.expenseTotals(owner, { type: 'fuel' })).toEqual({ count: 3, amount: 110.5 });
    expect(await refusal(api.paymentTotals(await as(api, 'clerk'), {}))).toBe('no_permission');
  });

  test('settles a credit note on its invoice, links the two, and sums it apart', async () => {
    const caller = await as(api, 'owner', RETURNS.tin);
    expect(await api.invoice(caller, '9')).toMatchObject({
      returnedTotal: 25,
      paid: 65,
      remaining: 10,
      hasReturns: true,
      creditNotes: [{ id: '1', number: 'CN-1', amount: 25 }],
    });
    expect(await api.invoice(caller, '1')).toMatchObject({
      total: -25,
      overpaid: 0,
      creditFor: { id: '9', number: 'INV-9' },
    });
    expect(await api.invoice(caller, '2')).toMatchObject({ overpaid: 8, returns: [], creditFor: null });
    expect(await api.invoiceTotals(caller, APRIL)).toEqual({
      count: 2,
      amount: 150,
      creditNoteCount: 2,
      creditNoteAmount: 33,
      remaining: 10,
    });
    expect(await api.summary(caller, APRIL)).toMatchObject({
      netInvoiced: 117,
      owingCount: 2,
      totalOwed: 12,
    });
    expect(ids(await api.invoices(caller, APRIL))).toEqual(['2', '1', '10', '9']);
  });

  test("offers one list's own options", async () => {
    const methods = async (list) => (await api.lookups(owner, { kind: 'method', list })).map(({ id }) => id);
    expect([await methods('payments'), await methods('expenses')]).toEqual([
      ['card', 'cash'],
      ['cash', 'transfer'],
    ]);
  });

  test('names the revision and the time reported up to, also with a 404', async () => {
    const shop = { tin: '1357' };
    const caller = { onStanding: jest.fn() };
    async function after(rest) {
      loaders[name](storeFile(shop, rest));
      Object.assign(caller, await as(api, 'owner', shop.tin));
      await refusal(api.invoice(caller, 'absent'));
      return caller.onStanding.mock.lastCall[0];
    }
    const invoices = [invoice('1', '2026-04-02T10:00:00', 5)];
    const opened = await after({ users: [user('owner')] });
    const reported = await after({ exportedAt: '2026-04-10T18:00:00', invoices });
    const unchanged = await after({ exportedAt: '2026-04-11T18:00:00', invoices });
    expect([opened, reported, unchanged].map(({ asOf }) => asOf)).toEqual([
      null,
      '2026-04-10T18:00:00+03:00',
      '2026-04-11T18:00:00+03:00',
    ]);
    expect(reported.revision).not.toBe(opened.revision);
    expect(unchanged.revision).toBe(reported.revision);
  });

  test('pages 60 invoices of one instant as 25, 25 and 10', async () => {
    const pages = [];
    do
      pages.push(
        await api.invoices(owner, { from: '2026-03-01', to: '2026-03-31', cursor: pages.at(-1)?.nextCursor }),
      );
    while (pages.at(-1).nextCursor);
    expect(pages.map(({ items }) => items.length)).toEqual([25, 25, 10]);
    expect(new Set(pages.flatMap(ids)).size).toBe(60);
  });

  test('filters and searches', async () => {
    expect(ids(await api.invoices(owner, { status: ['partial', 'unpaid'] }))).toEqual([
      '1042',
      '1044',
      '1038',
      'old',
    ]);
    expect(ids(await api.invoices(owner, { ...APRIL, hasReturns: true }))).toEqual(['1043']);
    expect(ids(await api.invoices(owner, { q: 'احمد ال' }))).toEqual(['1044']);
    expect(ids(await api.payments(owner, { issuer: 'rana', method: 'card' }))).toEqual(['1044-0']);
    expect(ids(await api.expenses(owner, { type: 'rent', method: 'cash' }))).toEqual(['e4', 'e1']);
  });

  test('withholds what the account may not see, and says what it holds', async () => {
    const onStanding = jest.fn();
    const clerk = { ...(await as(api, 'clerk')), onStanding };
    expect(await api.invoice(clerk, '1042')).toMatchObject({
      paid: 40,
      remaining: 60,
      payments: [],
      items: [{ unitCost: null }],
    });
    expect(await api.summary(clerk, APRIL)).toMatchObject({ totalPayments: null, totalExpenses: null });
    expect(await api.lookups(clerk, { kind: 'method' })).toEqual([]);
    expect(await refusal(api.expenses(clerk, {}))).toBe('no_permission');
    expect(onStanding.mock.calls).toMatchObject(Array(4).fill([{ permissions: ['view_invoices'] }]));
  });

  test("does not find another store's record", async () => {
    expect(await refusal(api.invoice(await as(api, 'owner', '5678'), '1043'))).toBe('not_found');
  });
});

test.each([
  ['1234', ['1038', '1044', 'owed', 'refunded']],
  [RETURNS.tin, ['9', '10', '1', '2', '3']],
])('in store %s, the fake and the real API give the same reply, field for field', async (tin, invoiceIds) => {
  const invoiceFilters = [
    {},
    APRIL,
    { status: ['paid'] },
    { status: ['partial', 'unpaid'] },
    { hasReturns: true },
    { q: 'bakery nour' },
  ];
  const requests = [
    ['summary', APRIL],
    ...invoiceFilters.flatMap((filters) => [
      ['invoices', { ...filters, limit: 100 }],
      ['invoiceTotals', filters],
    ]),
    ...['payments', 'expenses'].map((list) => [list, { limit: 100 }]),
    ...['paymentTotals', 'expenseTotals'].map((route) => [route, { method: 'cash' }]),
    ...invoiceIds.map((id) => ['invoice', id]),
    ...['method', 'type', 'issuer'].flatMap((kind) =>
      [undefined, 'payments', 'expenses'].map((list) => ['lookups', { kind, list }]),
    ),
    ['expense', 'e1'],
  ];
  for (const who of ['owner', 'manager', 'teller']) {
    const callers = { fake: await as(clients.fake, who, tin), real: await as(clients.real, who, tin) };
    for (const [route, input] of requests) {
      const answer = async (name) => ({
        who,
        route,
        input,
        reply: await clients[name][route](callers[name], input).then(
          // Options of one label come in no stated order.
          (reply) => (route === 'lookups' ? new Set(reply) : reply),
          ({ failure }) => failure,
        ),
      });
      expect(await answer('fake')).toEqual(await answer('real'));
    }
  }
});
