import { startApi } from './support/inProcess';
import { expense, invoice, payment, storeFile, user } from './support/stores';

let api;
let token;
beforeEach(async () => {
  api = await startApi(storeFile({}, { users: [user('owner')] }));
  token = await api.tokenOf();
});
afterEach(() => api.close());

const summary = async (from, to = from) => (await api.get(token, '/summary', { from, to })).body;
const detail = async (id) => (await api.get(token, `/invoices/${encodeURIComponent(id)}`)).body;
const options = async (kind) =>
  (await api.get(token, '/lookups', { kind })).body.map(({ id, label }) => [id, label]);

test.each([
  ['Asia/Riyadh', '2026-03-31T21:30:00Z', '2026-04-01T00:30:00+03:00'],
  ['Asia/Riyadh', '2026-12-31 23:59:59.500999', '2026-12-31T23:59:59.500+03:00'],
  ['Asia/Kathmandu', '2026-05-01T10:00-0330', '2026-05-01T19:15:00+05:45'],
  ['America/New_York', '2026-03-08T02:30:00', '2026-03-08T03:30:00-04:00'],
  ['America/New_York', '2026-11-01T01:30:00', '2026-11-01T01:30:00-04:00'],
  ['America/New_York', '2026-11-01T23:30:00', '2026-11-01T23:30:00-05:00'],
  ['Asia/Beirut', '2026-03-29', '2026-03-29T01:00:00+03:00'],
  ['Asia/Beirut', '2026-10-24T21:30:00Z', '2026-10-24T23:30:00+02:00'],
])('in %s, %s is shown as %s and counts on that day', async (timeZone, written, shown) => {
  api.load(storeFile({ timeZone }, { invoices: [invoice('1', written, 5)] }));
  const day = shown.slice(0, 10);
  expect((await api.get(token, '/invoices', { from: day, to: day })).body.items).toMatchObject([
    { date: shown },
  ]);
  expect((await summary(day)).totalInvoiced).toBe(5);
});

test('a tile and its list agree where clocks went back across midnight', async () => {
  api.load(
    storeFile({ timeZone: 'America/St_Johns' }, { invoices: [invoice('1', '2010-11-07T02:45:00Z', 5)] }),
  );
  const listed = await api.wholeList(token, '/invoices', { from: '2010-11-07', to: '2010-11-07' });
  expect([listed.length, (await summary('2010-11-07')).invoiceCount]).toEqual([1, 1]);
});

test('sums stay exact in the trillions, and are rounded once', async () => {
  const totals = ['4000000000000.07', '4000000000000.01', '0.004', '0.004'];
  api.load(storeFile({}, { invoices: totals.map((total, index) => invoice(index, '2026-04-01', total)) }));
  expect((await summary('2026-04-01')).totalInvoiced).toBe(8000000000000.09);
});

test('a payment counts on its own day, and a return does not lower the total invoiced', async () => {
  const sale = invoice('1', '2026-04-30', 100, {
    returned: [20],
    payments: [payment('p', '2026-05-01', 80)],
  });
  api.load(storeFile({}, { invoices: [sale] }));
  expect(await summary('2026-04-30')).toMatchObject({
    invoiceCount: 1,
    totalInvoiced: 100,
    totalPayments: 0,
  });
  expect(await summary('2026-05-01')).toMatchObject({ invoiceCount: 0, totalInvoiced: 0, totalPayments: 80 });
});

test("an invoice is replaced whole, keeps the file's order of items, and may have any id", async () => {
  const id = 'ف/2026 #1?%';
  const items = ['c', 'a', 'b'].map((name) => ({ name, qty: '0.1255', unitPrice: 8, lineTotal: 1 }));
  api.load(storeFile({}, { invoices: [invoice(id, '2026-04-01', 100, { paid: [50], returned: [10] })] }));
  api.load(storeFile({}, { invoices: [invoice(id, '2026-04-01', 3, { items, customerName: ' ' })] }));
  expect(await detail(id)).toMatchObject({
    customerName: null,
    remaining: 3,
    returns: [],
    payments: [],
    items: ['c', 'a', 'b'].map((name) => ({ name, qty: 0.1255, discount: 0, unitCost: null })),
  });
});

test('a payment can move between two invoices of one file, and two users can swap emails', async () => {
  const paid = { payments: [payment('p', '2026-04-01', 5)] };
  api.load(storeFile({}, { users: [user('a'), user('b')], invoices: [invoice('1', '2026-04-01', 5, paid)] }));
  const users = [user('a', [], { email: 'b@example.com' }), user('b', [], { email: 'a@example.com' })];
  api.load(
    storeFile({}, { users, invoices: [invoice('2', '2026-04-01', 5, paid), invoice('1', '2026-04-01', 5)] }),
  );
  expect([(await detail('1')).status, (await detail('2')).status]).toEqual(['unpaid', 'paid']);
  expect((await api.signIn('a')).body.userId).toBe('b');
});

test("filter options take the newest record's label, and go with their last record", async () => {
  const renamed = expense('new', '2026-04-02', 1, { type: ' RENT', method: 'Card', issuerName: 'Sami K.' });
  api.load(storeFile({}, { expenses: [renamed, expense('old', '2026-04-01', 1)] }));
  expect([await options('type'), await options('issuer')]).toEqual([
    [['rent', 'RENT']],
    [['sami', 'Sami K.']],
  ]);
  api.load(storeFile({}, { deleted: { expenses: ['new', 'never there'] } }));
  expect([await options('method'), await options('issuer')]).toEqual([
    [['cash', 'Cash']],
    [['sami', 'Sami']],
  ]);
});

test('a last page that is full has no next cursor', async () => {
  api.load(storeFile({}, { invoices: Array.from({ length: 25 }, (_, id) => invoice(id, '2026-04-01', 1)) }));
  const { items, nextCursor } = (await api.get(token, '/invoices')).body;
  expect([items.length, nextCursor]).toEqual([25, null]);
});
