// Each folder in fixtures/ holds databases as a release wrote them. They are never written anew:
// every later release must open them whole.
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { RECORD_MIGRATIONS } from '../database/migrations';
import { createApi } from '../http/api';
import { installation } from './support/command';
import { clientOf } from './support/inProcess';
import { market, NOW, storeFile } from './support/stores';

const FIXTURES = join(__dirname, 'fixtures');
const FORMATS = readdirSync(FIXTURES).filter((name) => /^format-\d+$/.test(name));

test('there is a fixture for every format', () => {
  expect(FORMATS).toEqual(RECORD_MIGRATIONS.map((_, index) => `format-${index + 1}`));
});

test.each(FORMATS)(
  'a database in %s keeps its records, passwords and sign-ins, and takes imports',
  async (format) => {
    const shop = installation();
    cpSync(join(FIXTURES, format), shop.folder, { recursive: true });
    const { token, replies } = JSON.parse(readFileSync(join(shop.folder, 'expected.json'), 'utf8'));
    const app = createApi(shop.database, { now: () => Date.parse(NOW) });
    const api = clientOf(await app.listen({ host: '127.0.0.1', port: 0 }));
    try {
      for (const [path, reply] of Object.entries(replies))
        expect((await api.get(token, path)).body).toMatchObject(reply);
      expect((await api.signIn()).status).toBe(200);
      expect((await shop.load(market)).stdout).toMatch(/0 changed, 67 unchanged.*0 changed, 7 unchanged/s);
      await shop.load(storeFile({}, { deleted: { invoices: ['1042'] } }));
      expect(
        (await api.get(token, '/summary', { from: '2026-04-01', to: '2026-04-30' })).body.totalInvoiced,
      ).toBe(350);
    } finally {
      await app.close();
      await shop.close();
    }
  },
);

test("a format 2 database keeps its credit links, suspensions, CSV readings and its folder's place", async () => {
  const shop = installation();
  cpSync(join(FIXTURES, 'format-2'), shop.folder, { recursive: true });
  try {
    expect(await shop.run(['import', 'exports'])).toEqual({ code: 0, stdout: '', stderr: '' });
    writeFileSync(join(shop.folder, 'next.csv'), 'Bon;Tag;Summe\n8;04.05.2026;2.500\n');
    expect((await shop.run(['import', '--store', '5678', 'next.csv'])).stdout).toContain(
      '1 payment on 2026-05-04: 2,500.00 USD',
    );
    const api = clientOf((await shop.serve()).address);
    expect((await api.signIn('clerk', { tin: '5678' })).body.error).toBe('inactive');
    const { body } = await api.get(await api.tokenOf('owner', '5678'), '/invoices', { q: 'عبدالله 12345' });
    expect(body.items).toMatchObject([{ id: 'sale', remaining: 35, hasReturns: true }]);
  } finally {
    await shop.close();
  }
});

describe('a format 1 database with refunds', () => {
  let shop;
  beforeEach(() => {
    shop = installation();
    cpSync(join(FIXTURES, 'format-1-refunds'), shop.folder, { recursive: true });
  });
  afterEach(() => shop.close());

  test("follows today's rules as soon as it is opened", async () => {
    const api = clientOf((await shop.serve()).address);
    const token = await api.tokenOf();
    const get = async (path, query) => (await api.get(token, path, query)).body;
    expect((await get('/invoices')).items).toMatchObject([
      { id: '11', remaining: 25 },
      { id: '10', total: -25, overpaid: 15, hasReturns: true },
      { id: '9', remaining: 0, status: 'paid' },
    ]);
    expect(await get('/summary', { from: '2026-04-01', to: '2026-04-30' })).toMatchObject({
      invoiceCount: 2,
      totalInvoiced: 140,
      totalReturned: 57,
      owingCount: 1,
      totalOwed: 25,
      totalPayments: 73,
    });
    expect((await get('/invoices', { q: "o'neil عبدالله" })).items).toMatchObject([{ id: '9' }]);
    expect(await get('/lookups', { kind: 'issuer' })).toMatchObject([{ id: 'sami' }]);
    expect(await get('/totals/expenses', { method: 'cash', issuer: 'sami' })).toEqual({
      count: 2,
      amount: 7,
    });
  });

  test('says that a long upgrade will take a while, and is unharmed when that is cut short', async () => {
    const db = new Sqlite(shop.database);
    db.exec(`with recursive copies(n) as (select 1 union all select n + 1 from copies where n < 25000)
      insert into invoices select at, subtotal, tax_total, total, returned, 0, has_returns, tin, 'copy' || n, number,
        customer_name, issuer_name, status, search, returns, items from invoices, copies where id = '11'`);
    const upgrade = shop.start(['store', 'list']);
    await upgrade.printed(/Upgrading the database: 25,003 invoices/);
    upgrade.child.kill('SIGKILL');
    await upgrade.done;
    expect(
      db.prepare('select user_version, count(*) from pragma_user_version, invoices').raw().get(),
    ).toEqual([1, 25_003]);
    db.close();
    expect((await shop.run(['store', 'list'])).stdout).toContain('25,002 invoices, 1 credit note');
  });
});
