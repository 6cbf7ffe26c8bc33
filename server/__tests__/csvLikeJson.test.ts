import * as fc from 'fast-check';
import Papa from 'papaparse';
import { decimalText, holds } from '../../domain/__tests__/properties';
import { csvShops } from './support/csvShop';

const newShop = csvShops();

const amounts = fc.oneof(fc.bigInt(-20_000n, 20_000n), fc.bigInt(0n, 10n ** 14n));
const sizes = fc.oneof(fc.constant(0n), fc.bigInt(1n, 10n ** 7n));
const dates = fc
  .integer({ min: 0, max: 300 * 48 })
  .map((steps) => new Date(Date.UTC(2026, 0, 2) + steps * 1_800_000).toISOString().slice(0, 19));
const names = fc.constantFrom('Nour', 'أحمد الخطيب', 'O\'Neil, "Jo"', 'two\nlines', '=1+1;');
const numbers = fc.constantFrom('1', '2', '10', 'INV-9', 'ف/3');
const statuses = fc.constantFrom('', '', '', 'Sent', 'Void');
const items = fc.record({
  name: names,
  qty: amounts,
  unitPrice: amounts,
  discount: sizes,
  taxAmount: sizes,
  lineTotal: amounts,
  unitCost: fc.option(sizes),
});
const cash = { date: dates, method: fc.constantFrom('Cash', 'Card', ''), issuerName: names };
const invoices = fc.record({
  ...cash,
  customerName: fc.option(names),
  subtotal: amounts,
  taxTotal: sizes,
  total: amounts.filter(Boolean),
  paid: sizes,
  paidDate: dates,
  status: statuses,
  type: fc.constantFrom('', 'Sale', 'Credit note', 'Quote'),
  creditFor: fc.oneof(fc.constant(null), fc.constant(null), numbers),
  items: fc.array(items, { minLength: 1, maxLength: 3 }),
});
const expenses = fc.record({
  ...cash,
  type: names,
  amount: amounts,
  tax: sizes,
  note: fc.option(names),
  status: statuses,
});
const books = fc.record({
  invoices: fc.dictionary(numbers, invoices, { minKeys: 1 }),
  expenses: fc.dictionary(numbers, expenses, { minKeys: 1 }),
});

const withIds = (records) => Object.entries(records).map(([id, record]) => ({ id, ...record }));
const inText = (value) =>
  JSON.parse(JSON.stringify(value, (_, part) => (typeof part === 'bigint' ? decimalText(part) : part)));

function asJson({ invoices, expenses }) {
  return inText({
    invoices: withIds(invoices).map(({ paid, paidDate, method, ...invoice }) => {
      const { id, issuerName, total } = invoice;
      const amount = total < 0n ? -paid : paid;
      const payment = { id: `csv:${id}:1`, date: paidDate, amount, method, issuerId: issuerName, issuerName };
      return { ...invoice, number: id, returns: [], payments: paid ? [payment] : [] };
    }),
    expenses: withIds(expenses).map((expense) => ({ ...expense, issuerId: expense.issuerName })),
  });
}

const HEADERS = {
  customerName: 'customer',
  issuerName: 'cashier',
  taxTotal: 'tax',
  name: 'item',
  qty: 'quantity',
  taxAmount: 'line tax',
  amount: 'expense amount',
};

function asCsv({ invoices, expenses }, delimiter, linesApart) {
  const file = (rows) => {
    const fields = Object.keys(rows[0]).map((key) => HEADERS[key] ?? key);
    return Papa.unparse({ fields, data: inText(rows).map(Object.values) }, { delimiter });
  };
  const sales = withIds(invoices).map(({ id, items, ...sale }) => ({ sale: { number: id, ...sale }, items }));
  const lines = (lead) =>
    sales.flatMap(({ sale, items }) => items.map((item) => ({ ...lead(sale), ...item })));
  return {
    'sales.csv': file(linesApart ? sales.map(({ sale }) => sale) : lines((sale) => sale)),
    ...(linesApart && { 'lines.csv': file(lines(({ number }) => ({ number }))) }),
    'expenses.csv': file(withIds(expenses)),
  };
}

test('the same books as CSV and as JSON give the same replies', async () => {
  const [fromCsv, fromJson] = [newShop({ timeZone: 'Asia/Beirut' }), newShop({ timeZone: 'Asia/Beirut' })];
  const year = { from: '2026-01-01', to: '2026-12-31' };
  await holds(
    fc.asyncProperty(books, fc.constantFrom(',', ';', '\t'), fc.boolean(), async (records, ...form) => {
      await fromCsv.imports(asCsv(records, ...form), { complete: year, force: true });
      fromJson.load({ ...asJson(records), complete: { invoices: year, expenses: year } });
      expect(await fromCsv.books()).toEqual(await fromJson.books());
    }),
    40,
  );
});
