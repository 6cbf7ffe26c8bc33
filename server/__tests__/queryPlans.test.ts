// Speed on a large store rests on these plans, and a plan can be checked without a stopwatch.
import Sqlite from 'better-sqlite3';
import { startApi } from './support/inProcess';
import { invoice, market, storeFile } from './support/stores';

const mixes = (filters) =>
  filters.reduce((found, filter) => [...found, ...found.map((mix) => ({ ...mix, ...filter }))], [{}]);

test('every query of a list, a sum, a detail or an import seeks on all of its equalities, and sorts no list', async () => {
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  const invoices = [
    invoice('1042', '2026-04-01', 5),
    invoice('note', '2026-04-01', -1, { creditFor: '1042' }),
  ];
  const change = storeFile({}, { invoices, deleted: { expenses: ['e1'] }, complete: { invoices: true } });
  const api = await startApi(market, change);
  const token = await api.tokenOf();
  const cash = [{ method: 'cash' }, { issuer: 'sami' }];
  const lists = {
    '/invoices': mixes([{ status: 'paid,unpaid' }, { hasReturns: 'true' }, { q: 'inv' }]),
    '/payments': mixes(cash),
    '/expenses': mixes([...cash, { type: 'rent' }]),
  };
  for (const [path, queries] of Object.entries(lists))
    for (const query of queries)
      for (const route of [path, `/totals${path}`]) await api.get(token, route, query);
  await api.get(token, '/invoices/1042');

  const statements = prepare.mock.calls
    .map(([sql]) => sql)
    .filter((sql) => /from "(invoices|payments|expenses|totals|invoice_search" cross)/.test(sql));
  expect(statements.length).toBeGreaterThan(40);
  for (const sql of statements) {
    const plan = api.db.prepare(`explain query plan ${sql}`).all(...sql.match(/\?/g).map(() => 1));
    const steps = plan.map(({ detail }) => detail).join('\n');
    if (sql.includes('invoice_search')) {
      // The index is asked within a range of keys, in its own order, and each match is fetched by its key.
      expect([sql, steps]).toEqual([
        sql,
        expect.stringMatching(/^SCAN invoice_search .*M\d*(><|<>)\n.*\(rowid=\?\)$/),
      ]);
    } else if (sql.includes('json_each')) {
      // Only the rows of the given keys or invoices are sorted.
      expect([sql, steps]).toEqual([sql, expect.stringMatching(/^SEARCH .*(rowid|invoice_id)=\?\)/)]);
    } else {
      const unsought = [...sql.matchAll(/(\w+)"? = \?/g)].filter(
        ([, column]) => column !== 'count' && !steps.includes(`${column}=?`),
      );
      expect([sql, unsought, steps]).toEqual([sql, [], expect.not.stringMatching(/SCAN|TEMP B-TREE/)]);
    }
  }
  await api.close();
});
