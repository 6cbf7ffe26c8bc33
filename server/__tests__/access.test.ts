import { startApi } from './support/inProcess';
import { ALL, expense, grocery, invoice, market, storeFile, user } from './support/stores';

const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const MIXES = Array.from({ length: 16 }, (_, bits) => ALL.filter((_name, index) => bits & (1 << index)));

/** A mark that only this permission may reveal, for each. */
const MARKS = {
  view_invoices: /Secret Customer|Secret Note|7777\.01|7731\.47|9\.99|7767\.02/,
  view_payments: /Secret Card|Secret Cashier|payment-id|refund-id|(amount|totalPayments)":35\.55/,
  view_expenses: /Secret Type|Secret Cheque|Secret Buyer|7777\.03/,
  view_costs: /7777\.04/,
};

const guarded = storeFile(
  {},
  {
    users: [user('owner')],
    invoices: [
      invoice('1042', '2026-04-02', '7777.01', {
        customerName: 'Secret Customer',
        items: [{ name: 'Goods', qty: 1, unitPrice: 1, lineTotal: 1, unitCost: '7777.04' }],
        payments: [
          {
            id: 'payment-id',
            date: '2026-04-02',
            amount: 40,
            method: 'Secret Card',
            issuerId: 'a',
            issuerName: 'Secret Cashier',
          },
        ],
      }),
      invoice('note', '2026-04-03', '-9.99', {
        customerName: 'Secret Note',
        creditFor: '1042',
        items: [{ name: 'Goods', qty: -1, unitPrice: 1, lineTotal: -1, unitCost: '7777.04' }],
        payments: [{ id: 'refund-id', date: '2026-04-03', amount: '-4.45' }],
      }),
    ],
    expenses: [
      expense('e9', '2026-04-02', '7777.03', {
        type: 'Secret Type',
        method: 'Secret Cheque',
        issuerId: 'a',
        issuerName: 'Secret Buyer',
      }),
    ],
  },
);

let api;
afterEach(() => api.close());

test("no mix of permissions and access level reveals a withheld figure or another store's record", async () => {
  api = await startApi(guarded, grocery);
  const token = await api.tokenOf();
  const paths = ['/invoices', '/invoices/1042', '/payments', '/expenses', '/expenses/e9', '/expenses/e1'];
  paths.push(
    `/summary?${new URLSearchParams(APRIL)}`,
    ...['method', 'type', 'issuer'].map((kind) => `/lookups?kind=${kind}`),
    ...['payments', 'expenses'].map((list) => `/lookups?kind=method&list=${list}`),
    ...['invoices', 'invoices?q=secret', 'payments', 'expenses'].map((list) => `/totals/${list}`),
    '/invoices/note',
  );

  for (const accessLevel of MIXES) {
    for (const permissions of MIXES) {
      api.load(storeFile({ accessLevel }, { users: [user('owner', permissions, { password: undefined })] }));
      const may = (permission) => accessLevel.includes(permission) && permissions.includes(permission);
      const replies = await Promise.all(paths.map((path) => api.get(token, path)));
      const everything = replies.map(({ text }) => text).join();

      const seen = ALL.filter((permission) => MARKS[permission].test(everything));
      // Costs are only ever shown on an invoice.
      expect(seen).toEqual(
        ALL.filter((name) => may(name) && (name !== 'view_costs' || may('view_invoices'))),
      );
      expect(everything).not.toMatch(/9876543210|1234567890|Second Store|Generator|Sami","kind/);
      const given = (permission, figure) => (may(permission) ? figure : null);
      expect(replies[6].body).toEqual({
        period: APRIL,
        invoiceCount: given('view_invoices', 1),
        totalInvoiced: given('view_invoices', 7777.01),
        totalReturned: given('view_invoices', 9.99),
        netInvoiced: given('view_invoices', 7767.02),
        owingCount: given('view_invoices', 1),
        totalOwed: given('view_invoices', 7731.47),
        totalPayments: given('view_payments', 35.55),
        totalExpenses: given('view_expenses', 7777.03),
      });
      expect(replies[1].body.remaining).toBe(may('view_invoices') ? 7731.47 : undefined);
      for (const list of ['invoices', 'payments', 'expenses'])
        expect(replies[paths.indexOf(`/totals/${list}`)].status).toBe(may(`view_${list}`) ? 200 : 403);
      expect(replies[0].headers.get('account-permissions')).toBe(ALL.filter(may).join() || 'none');
    }
  }
});

describe('with two stores', () => {
  let token;
  beforeEach(async () => {
    api = await startApi(market, grocery);
    token = await api.tokenOf('owner', '5678');
  });

  test("another store's id gets the same answer as one that does not exist", async () => {
    const [foreign, absent] = [
      await api.get(token, '/invoices/1043'),
      await api.get(token, '/invoices/none'),
    ];
    expect([foreign.status, foreign.text]).toEqual([404, absent.text]);
  });

  test('a cursor from another store or list is refused, and a forged one stays inside the store', async () => {
    const marketToken = await api.tokenOf();
    const cursor = (await api.get(marketToken, '/invoices', { limit: 1 })).body.nextCursor;
    expect((await api.get(token, '/invoices', { cursor })).status).toBe(400);
    expect((await api.get(marketToken, '/expenses', { cursor })).status).toBe(400);

    const forged = Buffer.from(Buffer.from(cursor, 'base64url').toString().replace('1234', '5678')).toString(
      'base64url',
    );
    expect(
      (await api.get(token, '/invoices', { cursor: forged })).body.items.map(({ number }) => number),
    ).toEqual(['B-7']);
  });

  test('data needs a token, and is never cached', async () => {
    for (const path of [
      '/summary',
      '/invoices',
      '/invoices/1',
      '/payments',
      '/expenses',
      '/expenses/1',
      '/lookups',
      '/totals/invoices',
      '/totals/payments',
      '/totals/expenses',
    ]) {
      const { status, headers } = await api.get(undefined, path);
      expect([status, headers.get('cache-control')]).toEqual([401, 'no-store']);
    }
    expect((await api.get(token, '/invoices')).headers.get('cache-control')).toBe('no-store');
  });

  test.each([
    ['/summary', 'from: '],
    ['/invoices?from=2027-01-02&to=2027-01-01', 'on or before'],
    ['/invoices?from=2026-01-01&to=2027-01-02', '366'],
    ['/invoices?from=2027-02-30&to=2027-03-01', 'YYYY-MM-DD'],
    ['/payments?from=2027-01-01', 'together'],
    ['/invoices?status=owed', 'status: '],
    ['/invoices?hasReturns=maybe', 'hasReturns: '],
    ['/expenses?limit=0', 'limit: '],
    ['/expenses?limit=101', 'limit: '],
    ['/invoices?cursor=nonsense', 'cursor: '],
    [`/invoices?q=${'x'.repeat(201)}`, 'q: '],
    ['/lookups?kind=colour', 'kind: '],
    ['/lookups?kind=type&list=users', 'list: '],
    ['/totals/payments?to=2027-01-01', 'together'],
    ['/invoices/%zz', 'not a valid url'],
  ])('request %# is refused with its cause', async (path, cause) => {
    const refusal = { error: 'bad_request', message: expect.stringContaining(cause) };
    expect(await api.get(token, path)).toMatchObject({ status: 400, body: refusal });
  });

  test('an oversized body or query is refused', async () => {
    const body = await api.signIn('owner', { password: 'x'.repeat(20_000) });
    expect(body).toMatchObject({ status: 400, body: { message: expect.stringContaining('too large') } });
    expect((await api.get(token, '/invoices', { q: 'x'.repeat(20_000) })).status).toBe(431);
  });
});
