// Speed on a large store rests on these plans, and a plan can be checked without a stopwatch.
import Sqlite from 'better-sqlite3';
import { startApi } from './support/inProcess';
import { market } from './support/stores';

const mixes = (filters) =>
  filters.reduce((found, filter) => [...found, ...found.map((mix) => ({ ...mix, ...filter }))], [{}]);

test('every query of a list, a detail or an import seeks on all of its equalities, and sorts nothing', async () => {
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  const api = await startApi(market, market);
  const token = await api.tokenOf();
  const cash = [{ method: 'cash' }, { issuer: 'sami' }];
  const lists = {
    '/invoices': mixes([{ status: 'paid,unpaid' }, { hasReturns: 'true' }, { q: 'inv' }]),
    '/payments': mixes(cash),
    '/expenses': mixes([...cash, { type: 'rent' }]),
  };
  for (const [path, queries] of Object.entries(lists))
    for (const query of queries) await api.get(token, path, query);
  await api.get(token, '/invoices/1042');

  const statements = prepare.mock.calls
    .map(([sql]) => sql)
    .filter((sql) => /from "(invoices|payments|expenses)"/.test(sql));
  expect(statements.length).toBeGreaterThan(25);
  for (const sql of statements) {
    const plan = api.db.prepare(`explain query plan ${sql}`).all(...sql.match(/\?/g).map(() => 1));
    const steps = plan.map(({ detail }) => detail).join('\n');
    const unsought = [...sql.matchAll(/(\w+)"? = \?/g)].filter(
      ([, column]) => !steps.includes(`${column}=?`),
    );
    expect([sql, unsought, steps]).toEqual([sql, [], expect.not.stringMatching(/SCAN|TEMP B-TREE/)]);
  }
  await api.close();
});
