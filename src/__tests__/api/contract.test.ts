// One set of expectations for the fake and for the real server through the HTTP client, so that the
// app's tests can trust the fake.
import { startApi } from '../../../server/__tests__/support/inProcess';
import { ALL, PASSWORD, STORES } from '../../../server/__tests__/support/stores';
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

const clients = {};
let server;
beforeAll(async () => {
  const fake = new FakeServer();
  fake.reset(STORES);
  server = await startApi(...STORES);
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
    expect(await api.summary(owner, APRIL)).toEqual({ period: APRIL, ...totals });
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

test('the fake and the real API give the same reply, field for field', async () => {
  const requests = [
    ...['invoices', 'payments', 'expenses'].map((list) => [list, { limit: 100 }]),
    ...['1038', '1044', 'owed', 'refunded'].map((id) => ['invoice', id]),
    ...['method', 'type', 'issuer'].map((kind) => ['lookups', { kind }]),
    ['expense', 'e1'],
  ];
  for (const who of ['owner', 'manager', 'teller']) {
    const [fake, real] = await Promise.all(
      [clients.fake, clients.real].map(async (api) => {
        const caller = await as(api, who);
        return Promise.all(
          requests.map(([route, input]) => api[route](caller, input).catch(({ failure }) => failure)),
        );
      }),
    );
    expect(fake).toEqual(real);
  }
});
