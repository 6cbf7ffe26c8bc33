// Random histories of imports, checked against books that are worked out from scratch after each.
import * as fc from 'fast-check';
import { decimalText, holds, shown } from '../../domain/__tests__/properties';
import { startApi } from './support/inProcess';
import { expense, invoice, payment, storeFile, user } from './support/stores';

const HALF_HOUR = 1_800_000;
const ZONES = ['Asia/Beirut', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Europe/London'];

// A few days around the end of summer time in Beirut and London, on and just before each half hour.
const dates = fc
  .tuple(fc.integer({ min: 0, max: 200 }), fc.constantFrom(0, -1))
  .map(([steps, nudge]) =>
    new Date(Date.parse('2026-10-23T00:00:00Z') + steps * HALF_HOUR + nudge).toISOString(),
  );
const amounts = fc.oneof(fc.bigInt(-500n, 500n), fc.bigInt(-20_000n, 20_000n), fc.bigInt(0n, 10n ** 15n));
const periods = fc
  .tuple(fc.integer({ min: 22, max: 27 }), fc.integer({ min: 0, max: 3 }))
  .map(([first, length]) => ({ from: `2026-10-${first}`, to: `2026-10-${first + length}` }));
const ids = fc.constantFrom(...'abcde');
const movements = fc.record({
  date: dates,
  amount: amounts,
  method: fc.constantFrom('Cash', 'Card'),
  issuerId: fc.constantFrom('sami', 'rana'),
});
const sales = fc.record({
  date: dates,
  amount: amounts,
  creditFor: fc.option(ids, { freq: 2 }),
  payments: fc.array(movements, { maxLength: 2 }),
  returns: fc.array(movements, { maxLength: 2 }),
});
const fates = (record) => fc.oneof({ weight: 4, arbitrary: record }, fc.constantFrom('deleted', 'void'));
const files = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  complete: fc.oneof({ weight: 4, arbitrary: fc.constant(false) }, fc.constant(true), periods),
  invoices: fc.dictionary(ids, fates(sales)),
  expenses: fc.dictionary(ids, fates(movements)),
});

const sum = (records) => records.reduce((total, { amount }) => total + amount, 0n);
const turned = (records) => records.map((record) => ({ ...record, amount: -record.amount }));
const isNote = ({ amount }) => amount < 0n;

function storeFileOf(tin, { timeZone, complete, invoices, expenses }) {
  const cash = (id, { date, amount, ...rest }, make = payment) => make(id, date, decimalText(amount), rest);
  const listed = (records, write) =>
    Object.entries(records).flatMap(([id, record]) =>
      record === 'deleted' ? [] : record === 'void' ? { id, status: 'Void' } : write(id, record),
    );
  const deleted = (records) => Object.keys(records).filter((id) => records[id] === 'deleted');
  return storeFile(
    { tin, timeZone },
    {
      complete: { invoices: complete, expenses: complete },
      deleted: { invoices: deleted(invoices), expenses: deleted(expenses) },
      expenses: listed(expenses, (id, record) => cash(id, record, expense)),
      invoices: listed(invoices, (id, { date, amount, creditFor, payments, returns }) =>
        invoice(id, date, decimalText(amount), {
          creditFor,
          payments: payments.map((paid, index) => cash(id + index, paid)),
          returns: returns.map((line) => ({
            itemName: 'Oil',
            qty: 1,
            date: line.date,
            amount: decimalText(line.amount),
          })),
        }),
      ),
    },
  );
}

function signed(sale) {
  const written =
    sale.creditFor && sale.amount > 0n
      ? { ...sale, amount: -sale.amount, payments: turned(sale.payments) }
      : sale;
  return {
    ...written,
    returns: isNote(written) ? [] : sum(sale.returns) < 0n ? turned(sale.returns) : sale.returns,
  };
}

function booksAfter(history) {
  const books = { invoices: new Map(), expenses: new Map() };
  let within;
  for (const file of history) {
    const dayOf = new Intl.DateTimeFormat('sv', { timeZone: file.timeZone }).format;
    within =
      ({ from, to }) =>
      ({ date }) =>
        !from || (dayOf(new Date(date)) >= from && dayOf(new Date(date)) <= to);
    for (const [list, records] of Object.entries(books)) {
      for (const [id, record] of records)
        if (file.complete && within(file.complete)(record)) records.delete(id);
      for (const [id, record] of Object.entries(file[list])) {
        if (typeof record === 'string') records.delete(id);
        else records.set(id, { id, ...(list === 'invoices' ? signed(record) : record) });
      }
    }
  }
  const all = [...books.invoices.values()];
  const isSettled = (note) => isNote(note) && all.some((sale) => sale.id === note.creditFor && !isNote(sale));
  const invoices = all.map((sale) => {
    const notes = all.filter((note) => isSettled(note) && note.creditFor === sale.id);
    const paid = sum([sale, ...notes].flatMap(({ payments }) => payments));
    const balance = isSettled(sale) ? 0n : sale.amount - sum(sale.returns) + sum(notes) - paid;
    const status = shown(balance) <= 0 ? 'paid' : shown(paid) > 0 ? 'partial' : 'unpaid';
    const hasReturns = isNote(sale) || notes.length + sale.returns.length > 0;
    const [remaining, overpaid] = [balance, -balance].map((amount) => shown(amount > 0n ? amount : 0n));
    const owed = { amount: status === 'paid' ? 0n : balance };
    return {
      ...sale,
      owed,
      row: { id: sale.id, paid: shown(paid), remaining, overpaid, status, hasReturns },
    };
  });
  const payments = all.flatMap((sale) =>
    sale.payments.map((paid, index) => ({ id: sale.id + index, ...paid })),
  );
  return { invoices, payments, expenses: [...books.expenses.values()], within };
}

let api;
beforeAll(async () => (api = await startApi()));
afterAll(() => api.close());

test('every kept total is the exact sum of its list, after replacing, voiding, crediting, whole exports and new zones', async () => {
  let stores = 1000;
  const invoiceFilters = fc.record(
    { status: fc.constantFrom('paid', 'unpaid', 'partial,unpaid'), hasReturns: fc.boolean() },
    { requiredKeys: [] },
  );
  const cashFilters = fc.record(
    { method: fc.constant('cash'), issuer: fc.constant('rana') },
    { requiredKeys: [] },
  );
  const histories = fc.array(files, { minLength: 1, maxLength: 5 });
  await holds(
    fc.asyncProperty(
      histories,
      periods,
      invoiceFilters,
      cashFilters,
      async (history, period, invoiceFilter, cashFilter) => {
        const tin = String(stores++);
        api.load(storeFile({ tin }, { users: [user('owner')] }));
        for (const file of history) api.load(storeFileOf(tin, file));
        const token = await api.tokenOf('owner', tin);
        const get = async (path, query) => (await api.get(token, path, query)).body;
        const byId = (rows) => rows.toSorted((one, other) => one.id.localeCompare(other.id));
        const { within, ...books } = booksAfter(history);

        for (const days of [period, {}]) {
          const { status, hasReturns } = invoiceFilter;
          const listed = books.invoices
            .filter(within(days))
            .filter(
              ({ row }) =>
                (status?.split(',').includes(row.status) ?? true) &&
                row.hasReturns === (hasReturns ?? row.hasReturns),
            );
          const [notes, sold] = [listed.filter(isNote), listed.filter((sale) => !isNote(sale))];
          // The search finds every invoice, by the way that adds up rows.
          for (const query of [
            { ...days, ...invoiceFilter },
            { ...days, ...invoiceFilter, q: 'inv' },
          ]) {
            expect(byId((await get('/invoices', query)).items)).toMatchObject(
              byId(listed.map(({ row }) => row)),
            );
            expect(await get('/totals/invoices', query)).toEqual({
              count: sold.length,
              amount: shown(sum(sold)),
              creditNoteCount: notes.length,
              creditNoteAmount: shown(-sum(notes)),
              remaining: shown(sum(listed.map(({ owed }) => owed))),
            });
          }
          for (const list of ['payments', 'expenses']) {
            const records = books[list]
              .filter(within(days))
              .filter(
                ({ method, issuerId }) =>
                  (!cashFilter.method || method === 'Cash') && (!cashFilter.issuer || issuerId === 'rana'),
              );
            const query = { ...days, ...cashFilter };
            expect(byId((await get(`/${list}`, query)).items)).toMatchObject(
              byId(records).map(({ id }) => ({ id })),
            );
            expect(await get(`/totals/${list}`, query)).toEqual({
              count: records.length,
              amount: shown(sum(records)),
            });
          }
        }

        const dated = (records) => records.filter(within(period));
        const sold = dated(books.invoices).filter((sale) => !isNote(sale));
        const returned =
          sum(dated(books.invoices.flatMap(({ returns }) => returns))) -
          sum(dated(books.invoices).filter(isNote));
        const debts = books.invoices.map(({ owed }) => owed).filter(({ amount }) => amount > 0n);
        expect(await get('/summary', period)).toEqual({
          period,
          invoiceCount: sold.length,
          totalInvoiced: shown(sum(sold)),
          totalReturned: shown(returned),
          netInvoiced: shown(sum(sold) - returned),
          owingCount: debts.length,
          totalOwed: shown(sum(debts)),
          totalPayments: shown(sum(dated(books.payments))),
          totalExpenses: shown(sum(dated(books.expenses))),
        });
      },
    ),
    80,
  );
});
