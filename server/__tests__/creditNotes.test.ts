import { startApi } from './support/inProcess';
import { invoice, payment, storeFile, user } from './support/stores';

const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const MAY = { from: '2026-05-01', to: '2026-05-31' };

let api;
let token;
beforeEach(async () => {
  api = await startApi(storeFile({}, { users: [user('owner')] }));
  token = await api.tokenOf();
});
afterEach(() => api.close());

const load = (...invoices) => api.load(storeFile({}, { invoices }));
const remove = (...invoices) => api.load(storeFile({}, { deleted: { invoices } }));
const get = async (path, query) => (await api.get(token, path, query)).body;

const sale = invoice('sale', '2026-04-10', 500, { paid: [200] });
const note = invoice('note', '2026-05-02', -90, { creditFor: 'sale', paid: [-20] });

test.each([
  ['with its invoice', [[sale, note]]],
  ['after its invoice', [[sale], [note]]],
  ['before its invoice', [[note], [sale]]],
  ['before its invoice is replaced', [[{ ...sale, total: 7 }, note], [sale]]],
])('a credit note that arrives %s is settled there', async (_, files) => {
  for (const invoices of files) load(...invoices);
  expect(await get('/invoices/sale')).toMatchObject({
    returnedTotal: 90,
    paid: 180,
    remaining: 230,
    status: 'partial',
    hasReturns: true,
    creditFor: null,
    creditNotes: [{ id: 'note', number: 'INV-note', date: '2026-05-02T00:00:00+03:00', amount: 90 }],
    payments: [{ amount: 200 }, { amount: -20, invoiceId: 'note' }],
  });
  expect(await get('/invoices/note')).toMatchObject({
    total: -90,
    remaining: 0,
    overpaid: 0,
    hasReturns: true,
    creditFor: { id: 'sale', number: 'INV-sale' },
  });
  expect(await get('/summary', APRIL)).toMatchObject({ invoiceCount: 1, totalReturned: 0, totalOwed: 230 });
  expect(await get('/summary', MAY)).toMatchObject({
    invoiceCount: 0,
    totalReturned: 90,
    netInvoiced: -90,
    owingCount: 1,
  });
  expect(await get('/totals/invoices', { hasReturns: true })).toEqual({
    count: 1,
    amount: 500,
    creditNoteCount: 1,
    creditNoteAmount: 90,
    remaining: 230,
  });
});

test('the link ends when the note is removed, or names another invoice', async () => {
  const alone = { remaining: 300, hasReturns: false, creditNotes: [] };
  load(sale, note);
  remove('note');
  expect(await get('/invoices/sale')).toMatchObject(alone);
  load(note);
  load({ ...note, creditFor: 'elsewhere' });
  expect(await get('/invoices/sale')).toMatchObject(alone);
});

test.each([
  ['deleted', () => remove('sale')],
  ['voided', () => load({ id: 'sale', status: 'VOID' })],
  ['turned into a credit note', () => load({ ...sale, type: 'Refund' })],
])('a note whose invoice is %s owes its customer what is not refunded', async (_, change) => {
  load(sale, note);
  change();
  expect(await get('/invoices/note')).toMatchObject({ creditFor: null, remaining: 0, overpaid: 70 });
  expect(await get('/summary', MAY)).toMatchObject({ owingCount: 0, totalOwed: 0 });
});

test('a note that is refunded beyond its size is a debt', async () => {
  load(invoice('note', '2026-05-02', -10, { paid: [-15] }));
  expect(await get('/summary', APRIL)).toMatchObject({ owingCount: 1, totalOwed: 5 });
  expect(await get('/totals/invoices', { status: 'unpaid' })).toMatchObject({
    count: 0,
    creditNoteCount: 1,
    remaining: 5,
  });
});

test.each([{ type: 'Credit_Note' }, { type: 'إشعار دائن' }, { type: 'sales-return' }, { creditFor: 77 }])(
  'one written in positive amounts, with %j, has its signs turned and its own returns dropped',
  async (mark) => {
    const items = [
      { name: 'Oil', qty: 2, unitPrice: 11, discount: 2, taxAmount: 2, lineTotal: 22, unitCost: 6 },
    ];
    load(
      invoice('n', '2026-04-02', 22, {
        subtotal: 20,
        taxTotal: 2,
        items,
        paid: [22],
        returned: [22],
        ...mark,
      }),
    );
    expect(await get('/invoices/n')).toMatchObject({
      subtotal: -20,
      taxTotal: -2,
      total: -22,
      paid: -22,
      overpaid: 0,
      returns: [],
      items: [{ qty: -2, unitPrice: 11, discount: -2, taxAmount: -2, lineTotal: -22, unitCost: 6 }],
    });
    expect(await get('/summary', APRIL)).toMatchObject({ totalReturned: 22, totalPayments: -22 });
  },
);

test.each([{ type: 'credit' }, { creditFor: 0 }, { creditFor: '' }, { type: { code: 381 } }])(
  'an invoice with %j stays a sale',
  async (mark) => {
    load(invoice('1', '2026-04-02', 22, mark));
    expect(await get('/invoices/1')).toMatchObject({ total: 22, status: 'unpaid' });
  },
);

test('returns written negative lower the balance, and count on their own day', async () => {
  const returns = [{ itemName: 'Oil', qty: -2, amount: -32, date: '2026-05-03' }];
  load(invoice('1', '2026-04-02', 100, { returns, payments: [payment('p', '2026-04-02', 68)] }));
  expect(await get('/invoices/1')).toMatchObject({ status: 'paid', returns: [{ qty: 2, amount: 32 }] });
  expect([(await get('/summary', APRIL)).totalReturned, (await get('/summary', MAY)).totalReturned]).toEqual([
    0, 32,
  ]);
});

test.each([
  [{ subtotal: 100, taxTotal: 10, total: 95 }, false, -15],
  [{ subtotal: 100, taxTotal: 10, total: 110 }, false, 0],
  [{ subtotal: 110, taxTotal: 10, total: 110 }, true, 0],
  [{ subtotal: 110, taxTotal: 0, total: 110 }, false, 0],
])('the totals %j add up on screen', async (totals, taxIncluded, adjustment) => {
  load(invoice('1', '2026-04-02', 0, totals));
  expect(await get('/invoices/1')).toMatchObject({ taxIncluded, adjustment });
});

test('a creditFor of zeros is no link, and the report names one that leads nowhere', async () => {
  const links = [0, '0.0', '00000000-0000-0000-0000-000000000000', -1];
  const { notes } = load(
    ...links.map((creditFor, id) => invoice(`s${id}`, '2026-04-01', 100, { creditFor })),
  );
  expect(notes).toEqual(['1 credit note for an invoice that is not in the store: "-1"']);
  expect((await api.get(token, '/summary', APRIL)).body).toMatchObject({
    totalInvoiced: 300,
    totalReturned: 100,
  });
});
