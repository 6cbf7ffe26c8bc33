import * as fc from 'fast-check';
import { holds } from '../../domain/__tests__/properties';
import { startApi } from './support/inProcess';
import { expense, invoice, storeFile, user } from './support/stores';

let api;
let token;
beforeEach(async () => {
  api = await startApi(storeFile({}, { users: [user('owner')] }));
  token = await api.tokenOf();
});
afterEach(() => api.close());

const ids = async (path, query) => (await api.wholeList(token, path, query)).map(({ id }) => id);

test('search takes words in any order, ignores how they are spelled, and takes symbols as text', async () => {
  const searches = {
    'Cedar Café': ['CAFE', '70 cedar', '#inv-70'],
    'أَحْمَد الخطـــيب': ['احمد الخطيب', 'الخطيب \u200fاحمد'],
    فاطمة: ['فاطمه', '٧٢', '۷۲'],
    مصطفى: ['مصطفي', 'مصطفی'],
    '100% Juice': ['%'],
    A_B: ['_', 'a_'],
    'O’Neil!': ["o'neil", "'", '!'],
    'Layla  Haddad': ['  layla   had ', 'had layla', 'inv-77'],
    'عبد الله كمال': ['عبدالله', 'کمال عبد الله'],
    'Unit 0012345678': ['12345', '0012345678', 'unit 45678', '2345'],
    '"Joe" OR * 😀': ['"joe"', 'or *', '😀', '"'],
  };
  const invoices = Object.keys(searches).map((customerName, id) =>
    invoice(`7${id}`, '2026-04-01', 1, { customerName }),
  );
  api.load(storeFile({}, { invoices }));
  api.load(storeFile({ tin: '1235' }, { invoices }));
  for (const [index, spellings] of Object.values(searches).entries())
    for (const q of spellings) expect([q, await ids('/invoices', { q })]).toEqual([q, [`7${index}`]]);
  expect(await ids('/invoices', { q: '70cedar' })).toEqual([]);
  expect(await ids('/invoices', { q: 'cedar layla' })).toEqual([]);
  expect(await ids('/invoices', { q: ' # ' })).toHaveLength(11);
  expect(await ids('/invoices', { q: '9945678' })).toEqual([]);
});

test('a search pages through just the rows of the whole list that hold its words, and its sums are theirs', async () => {
  const texts = (most) => fc.string({ unit: fc.constantFrom(...'aab1 '), minLength: 1, maxLength: most });
  const minutes = fc
    .integer({ min: 0, max: 40 })
    .map((minute) => new Date(Date.UTC(2026, 3, 1, 20, 40 + minute)).toISOString());
  const sales = fc.array(fc.tuple(texts(8), minutes, fc.boolean()), { minLength: 5, maxLength: 30 });
  const filters = fc.constantFrom({}, { status: 'unpaid' }, { from: '2026-04-02', to: '2026-04-02' });
  await holds(
    fc.asyncProperty(
      sales,
      texts(4),
      filters,
      fc.integer({ min: 1, max: 6 }),
      async (entries, q, filter, limit) => {
        const invoices = entries.map(([customerName, date, paid], id) =>
          invoice(`${id}`, date, 2, { customerName, paid: paid ? [2] : [] }),
        );
        api.load(storeFile({}, { invoices, complete: { invoices: true } }));
        const wanted = (await api.wholeList(token, '/invoices', { ...filter, limit: 100 })).filter((row) =>
          q.split(' ').every((word) => row.number.includes(word) || row.customerName?.includes(word)),
        );
        expect(await api.wholeList(token, '/invoices', { ...filter, q, limit })).toEqual(wanted);
        expect((await api.get(token, '/totals/invoices', { ...filter, q })).body).toMatchObject({
          count: wanted.length,
          amount: 2 * wanted.length,
          remaining: 2 * wanted.filter(({ status }) => status === 'unpaid').length,
        });
      },
    ),
    60,
  );
});

test('within one instant, numbers and ids are in the order in which people count', async () => {
  const numbers = ['INV-100', 'INV-١١', 'INV-10', 'INV-009', 'INV-2'];
  const invoices = numbers.map((number, id) => invoice(`${id}`, '2026-04-01', 1, { number }));
  api.load(
    storeFile({}, { invoices, expenses: numbers.map((id) => expense(id, '2026-04-01', 1)).reverse() }),
  );
  expect(await ids('/invoices', { limit: 2 })).toEqual([...'01234']);
  expect(await ids('/invoices', { limit: 2, q: 'inv' })).toEqual([...'01234']);
  expect(await ids('/expenses', { limit: 2 })).toEqual(numbers);
});

test('invisible marks make no second option, a blank is none, and a list offers only its own', async () => {
  const marked = expense('1', '2026-04-02', 3, { method: '\u200fCASH', issuerId: ' sami\u200e' });
  const blank = expense('2', '2026-04-01', 4, { method: null, issuerId: undefined, issuerName: undefined });
  const payments = [{ id: 'p', date: '2026-04-01', amount: 1, method: 'Card' }];
  const expenses = [marked, blank, expense('3', '2026-04-01', 5)];
  api.load(storeFile({}, { expenses, invoices: [invoice('1', '2026-04-01', 1, { payments })] }));
  const labels = async (query) => (await api.get(token, '/lookups', query)).body.map(({ label }) => label);
  expect(await labels({ kind: 'method' })).toEqual(['Card', 'CASH']);
  expect(await labels({ kind: 'method', list: 'payments' })).toEqual(['Card']);
  expect(await labels({ kind: 'issuer' })).toEqual(['Sami']);
  expect((await api.get(token, '/expenses/1')).body.issuerId).toBe('sami');
  expect((await api.get(token, '/totals/expenses', { method: 'cash', issuer: 'sami' })).body).toEqual({
    count: 2,
    amount: 8,
  });
});
