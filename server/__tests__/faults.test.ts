import { once } from 'node:events';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { installation } from './support/command';
import { dump } from './support/dump';
import { clientOf } from './support/inProcess';
import { invoice, market, PASSWORD, storeFile } from './support/stores';

const MAY = { from: '2026-05-01', to: '2026-05-31' };
const LONG = 25_000;

const longFile = (prefix = 'may', count = LONG) =>
  storeFile(
    {},
    {
      invoices: Array.from({ length: count }, (_, id) =>
        invoice(prefix + id, '2026-05-05', 2, { paid: [1] }),
      ),
    },
  );

let shop;
beforeEach(() => (shop = installation()));
afterEach(() => shop.close());

async function signedIn() {
  await shop.load(market);
  const server = await shop.serve();
  const api = clientOf(server.address);
  const token = await api.tokenOf();
  const may = async () => {
    const { invoiceCount, totalInvoiced, totalPayments } = (await api.get(token, '/summary', MAY)).body;
    return [invoiceCount, totalInvoiced, totalPayments];
  };
  return { server, api, token, may };
}

test('an import killed at any point leaves all of its file or none', async () => {
  await shop.load(market);
  const before = dump(shop.database);
  const file = shop.write(longFile());
  const outcomes = [];
  for (const [line, wait] of [
    [/10000 of/, 0],
    [/20000 of/, 0],
    [/20000 of/, 150],
    [/20000 of/, 300],
    [/Imported/, 0],
  ]) {
    const importer = shop.start(['import', file]);
    await importer.printed(line);
    await sleep(wait);
    importer.child.kill('SIGKILL');
    await importer.done;
    outcomes.push(JSON.stringify(dump(shop.database)));
  }
  expect(JSON.parse(outcomes[0])).toEqual(before);
  expect(JSON.parse(outcomes.at(-1)).invoices).toHaveLength(before.invoices.length + LONG);
  expect(new Set(outcomes).size).toBe(2);
}, 180_000);

test('an import frozen halfway holds up no reader, sign-in, refresh or start, and none of it shows', async () => {
  const { api, token, may } = await signedIn();
  const importer = shop.start(['import', shop.write(longFile())]);
  await importer.printed(/10000 of/);
  importer.child.kill('SIGSTOP');
  try {
    // It holds the write lock for as long as it is frozen, so anything that waited for it would never answer.
    expect(await may()).toEqual([0, 0, 0]);
    expect((await api.get(token, '/invoices', MAY)).body.items).toEqual([]);
    expect((await api.refresh(await api.tokenOf())).status).toBe(200);
    expect((await clientOf((await shop.serve()).address).get(token, '/invoices')).status).toBe(200);
  } finally {
    importer.child.kill('SIGCONT');
  }

  const seen = new Set();
  while (importer.child.exitCode === null) seen.add(String(await may()));
  seen.add(String(await may())).delete('0,0,0');
  expect([...seen]).toEqual([`${LONG},${2 * LONG},${LONG}`]);
});

test('imports at once all land, even on a database that does not exist yet', async () => {
  const files = ['a', 'b', 'c', 'd'].map((prefix) => shop.write(longFile(prefix, 2000)));
  const results = await Promise.all(files.map((file) => shop.run(['import', file])));
  expect(results.map(({ code, stderr }) => [code, stderr])).toEqual(files.map(() => [0, '']));
  expect(await (await signedIn()).may()).toEqual([8000, 16_000, 8000]);
});

test('SIGTERM lets a request finish, and a restart keeps users signed in', async () => {
  const { server, api, token } = await signedIn();
  const body = JSON.stringify({ tin: '1234', email: 'owner@example.com', password: PASSWORD });
  const socket = connect(Number(new URL(server.address).port), '127.0.0.1').setEncoding('utf8');
  const headers = `Host: shop\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\nExpect: 100-continue`;
  socket.write(`POST /auth/login HTTP/1.1\r\n${headers}\r\n\r\n`);
  await once(socket, 'data');

  server.child.kill('SIGTERM');
  while (
    await api.get(undefined, '/health').then(
      ({ status }) => status === 200,
      () => false,
    )
  )
    await sleep(10);
  socket.write(body);
  expect((await once(socket, 'data'))[0]).toMatch(/^HTTP\/1.1 200/);
  expect((await server.done).code).toBe(0);

  expect((await clientOf((await shop.serve()).address).get(token, '/invoices')).status).toBe(200);
});

describe('a server that cannot start says why in one line', () => {
  async function expectRefusal(env, pattern) {
    const { code, stderr } = await shop.run(['serve'], env);
    expect([code, ...stderr.trim().split('\n')]).toEqual([1, expect.stringMatching(pattern)]);
  }

  test('a port in use', async () => {
    await expectRefusal({ PORT: new URL((await shop.serve()).address).port }, /the port is in use/);
  });

  test('a folder that cannot be written', async () => {
    // A folder below a file, which not even root can write to.
    await expectRefusal(
      { DATABASE_URL: join(shop.write(''), 'data', 'shop.db') },
      /^Cannot open the database .*shop\.db: /,
    );
  });

  test('a database from a newer release', async () => {
    new Sqlite(shop.database).exec('pragma user_version = 99').close();
    await expectRefusal({}, /written by a newer release/);
  });

  test("another program's database, which is left alone", async () => {
    new Sqlite(shop.database).exec('create table orders (total)').close();
    await expectRefusal({}, /another program's tables/);
    expect(dump(shop.database)).toEqual({ orders: [] });
  });

  test('a file that is not a database', () =>
    expectRefusal({ DATABASE_URL: shop.write(market) }, /not a database/));
  test('a URL for a path', () =>
    expectRefusal({ DATABASE_URL: 'postgres://shop' }, /must be a SQLite file's path/));
  test('a port that is no number', () => expectRefusal({ PORT: 'http' }, /PORT must be a number/));
});

test('a server on a path with no database says what it created, and what to do', async () => {
  const { printed } = await shop.serve();
  expect((await printed(/Created an empty database at (\S+)\..*store add/))[1]).toBe(shop.database);
  const again = await shop.serve();
  expect((await again.printed(/no store in the database at (\S+)\./))[1]).toBe(shop.database);
});

test.each([
  ['deleted', () => rmSync(shop.database)],
  ['replaced', (copy) => renameSync(copy, shop.database)],
  ['written over', (copy) => writeFileSync(shop.database, readFileSync(copy))],
  [
    'written over just after a change',
    (copy) => {
      const db = new Sqlite(shop.database);
      db.exec("delete from users where id = 'clerk'; pragma wal_checkpoint(truncate)").close();
      writeFileSync(shop.database, readFileSync(copy));
    },
  ],
])('a server whose database is %s stops with one line', async (_, tamper) => {
  await shop.load(market);
  const copy = join(shop.folder, 'copy.db');
  await shop.run(['backup', copy]);
  const server = await shop.serve();
  tamper(copy);
  const { code, stderr } = await server.done;
  expect([code, ...stderr.trim().split('\n')]).toEqual([1, expect.stringMatching(/was deleted or replaced/)]);
});

test('the demo serves a year of trade up to today, from a database of its own', async () => {
  const demo = await shop.serve('demo');
  const [, password] = await demo.printed(/password (\S+)/);
  const api = clientOf(demo.address);
  const { idToken, utcOffsetMinutes } = (await api.signIn('owner', { password })).body;

  const invoices = await api.wholeList(idToken, '/invoices', { limit: 100 });
  expect(invoices.length).toBeGreaterThan(3000);
  expect(new Set(invoices.map(({ status }) => status)).size).toBe(3);
  expect(Date.now() - Date.parse(invoices[0].date)).toBeLessThan(86_400_000);
  expect(utcOffsetMinutes).toBeGreaterThanOrEqual(120);
  expect(invoices.some(({ total }) => total < 0)).toBe(true);
  expect(invoices.some(({ total, overpaid }) => total > 0 && overpaid > 0)).toBe(true);
  const details = await Promise.all(
    invoices.slice(0, 150).map(({ id }) => api.get(idToken, `/invoices/${id}`)),
  );
  expect(details.some(({ body }) => body.adjustment < 0)).toBe(true);
  expect((await api.wholeList(idToken, '/payments', { limit: 100 })).some(({ amount }) => amount < 0)).toBe(
    true,
  );
  expect((await api.signIn('manager', { password })).body.permissions).toEqual([
    'view_invoices',
    'view_payments',
  ]);
  expect((await api.signIn('owner', { password, tin: '5678' })).body.currency).toBe('SAR');
  expect((await api.signIn('owner', { password, tin: '9012' })).body.error).toBe('mobile_disabled');
  expect(existsSync(shop.database)).toBe(false);
});
