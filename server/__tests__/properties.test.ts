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
const amounts = fc.oneof(fc.bigInt(-500n, 20_000n), fc.bigInt(0n, 10n ** 15n));
const movements = fc.record({ date: dates, amount: amounts });
const ids = fc.constantFrom(...'abcdefgh');

/** One file: for each id that it names, a new version or (null) a deletion. */
const changes = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  invoices: fc.dictionary(
    ids,
    fc.option(fc.record({ date: dates, amount: amounts, payments: fc.array(movements, { maxLength: 3 }) })),
  ),
  expenses: fc.dictionary(ids, fc.option(movements)),
});

const kept = (records) => Object.entries(records).filter(([, record]) => record);
const dropped = (records) => Object.keys(records).filter((id) => !records[id]);

let api;
let stores = 1000;
beforeAll(async () => (api = await startApi()));
afterAll(() => api.close());

async function freshStore() {
  const tin = String(stores++);
  api.load(storeFile({ tin }, { users: [user('owner')] }));
  return { tin, token: await api.tokenOf('owner', tin) };
}

function fileOf(tin, { timeZone, invoices, expenses }) {
  return storeFile(
    { tin, timeZone },
    {
      invoices: kept(invoices).map(([id, { date, amount, payments }]) =>
        invoice(id, date, decimalText(amount), {
          payments: payments.map((paid, index) => payment(id + index, paid.date, decimalText(paid.amount))),
        }),
      ),
      expenses: kept(expenses).map(([id, { date, amount }]) => expense(id, date, decimalText(amount))),
      deleted: { invoices: dropped(invoices), expenses: dropped(expenses) },
    },
  );
}

test('each tile is the exact sum of its list, after replacements, moves, deletions and new zones', async () => {
  const periods = fc.tuple(fc.integer({ min: 22, max: 27 }), fc.integer({ min: 0, max: 3 }));
  await holds(
    fc.asyncProperty(
      fc.array(changes, { minLength: 1, maxLength: 4 }),
      periods,
      async (files, [first, length]) => {
        const { tin, token } = await freshStore();
        for (const file of files) api.load(fileOf(tin, file));

        const latest = (list) => kept(Object.assign({}, ...files.map((file) => file[list])));
        const payments = latest('invoices').flatMap(([id, sale]) =>
          sale.payments.map((paid, index) => [id + index, paid]),
        );
        const period = { from: `2026-10-${first}`, to: `2026-10-${first + length}` };
        const dayOf = new Intl.DateTimeFormat('sv', { timeZone: files.at(-1).timeZone }).format;
        const inPeriod = ([, { date }]) =>
          dayOf(new Date(date)) >= period.from && dayOf(new Date(date)) <= period.to;
        const summary = (await api.get(token, '/summary', period)).body;

        for (const [path, tile, records] of [
          ['/invoices', 'totalInvoiced', latest('invoices').filter(inPeriod)],
          ['/payments', 'totalPayments', payments.filter(inPeriod)],
          ['/expenses', 'totalExpenses', latest('expenses').filter(inPeriod)],
        ]) {
          const listed = await api.wholeList(token, path, period);
          expect(listed.map(({ id }) => id).sort()).toEqual(records.map(([id]) => id).sort());
          expect(summary[tile]).toBe(shown(records.reduce((sum, [, { amount }]) => sum + amount, 0n)));
        }
        expect(summary.invoiceCount).toBe(latest('invoices').filter(inPeriod).length);
      },
    ),
    60,
  );
});

test('paging returns each record once, newest first, while new ones arrive', async () => {
  const moments = fc.integer({ min: 1, max: 4 }).map((day) => `2026-04-0${day}`);
  const sales = fc.record({ date: moments, paid: fc.constantFrom(1, 5, 10), returned: fc.boolean() });
  const lists = fc.constantFrom(
    ['/invoices', {}, () => true],
    ['/invoices', { from: '2026-04-02', to: '2026-04-03' }, ({ date }) => /[23]$/.test(date)],
    ['/invoices', { status: 'paid,partial' }, () => true],
    ['/invoices', { status: 'partial', hasReturns: 'false' }, ({ paid, returned }) => paid < 10 && !returned],
    ['/invoices', { hasReturns: 'true' }, ({ returned }) => returned],
    ['/payments', { method: 'cash' }, () => true],
    ['/expenses', { type: 'rent', issuer: 'sami' }, () => true],
  );
  await holds(
    fc.asyncProperty(
      fc.array(sales, { minLength: 5, maxLength: 30 }),
      fc.array(sales, { minLength: 1 }),
      fc.integer({ min: 1, max: 7 }),
      lists,
      async (first, later, limit, [path, query, matches]) => {
        const { tin, token } = await freshStore();
        const load = (entries) =>
          api.load(
            storeFile(
              { tin },
              {
                invoices: entries.map(([id, { date, paid, returned }]) =>
                  invoice(id, date, 10, {
                    payments: [payment(id, date, paid)],
                    returned: returned ? [1] : [],
                  }),
                ),
                expenses: entries.map(([id, { date }]) => expense(id, date, 1)),
              },
            ),
          );
        const originals = first.map((sale, index) => [`${index}`, sale]);
        const arrivals = later.map((sale, index) => [`${index}-new`, sale]);
        load(originals);

        const listed = await api.wholeList(token, path, { ...query, limit }, () =>
          load(arrivals.splice(0, 1)),
        );
        const order = listed.map(({ date, id }) => `${date} ${id}`);
        expect(order).toEqual([...new Set(order)].sort().reverse());
        const seen = listed.map(({ id }) => id).filter((id) => !id.endsWith('new'));
        expect(seen.sort()).toEqual(
          originals
            .filter(([, sale]) => matches(sale))
            .map(([id]) => id)
            .sort(),
        );
      },
    ),
    50,
  );
});
