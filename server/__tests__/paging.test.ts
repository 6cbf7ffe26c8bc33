import * as fc from 'fast-check';
import { holds } from '../../domain/__tests__/properties';
import { startApi } from './support/inProcess';
import { expense, invoice, payment, storeFile, user } from './support/stores';

let api;
let stores = 1000;
beforeAll(async () => (api = await startApi()));
afterAll(() => api.close());

async function freshStore() {
  const tin = String(stores++);
  api.load(storeFile({ tin }, { users: [user('owner')] }));
  return { tin, token: await api.tokenOf('owner', tin) };
}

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
        const order = listed.map(
          ({ date, id }) => `${date} ${id.replace(/^\d+/, (run) => run.padStart(3, '0'))}`,
        );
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
