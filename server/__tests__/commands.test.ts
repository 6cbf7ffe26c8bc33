import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { installation } from './support/command';
import { dump } from './support/dump';
import { clientOf } from './support/inProcess';
import { market, PASSWORD, storeFile, user } from './support/stores';

const ADD_STORE = 'store add 1234 --name Kiosk --currency usd --time-zone Asia/Beirut';
const ADD_OWNER = 'user add 1234 Owner@example.com --role owner --permissions all --password-stdin';

let shop;
beforeEach(() => (shop = installation()));
afterEach(() => shop.close());

async function does(line, typed = '') {
  const { code, stdout, stderr } = await shop.feed(line.split(' '), typed);
  expect([code, stderr]).toEqual([0, '']);
  return stdout;
}

async function refuses(line, message, typed = '') {
  const { code, stderr } = await shop.feed(line.split(' '), typed);
  expect([code, stderr]).toEqual([1, expect.stringContaining(message)]);
  expect(stderr).not.toMatch(/\n\s+at /);
}

async function openShop() {
  await does(ADD_STORE);
  await does(ADD_OWNER, `${PASSWORD}\n`);
  const api = clientOf((await shop.serve()).address);
  const token = await api.tokenOf();
  return { api, read: () => api.get(token, '/invoices') };
}

test('a store and a user are made, changed, listed and removed', async () => {
  const { api, read } = await openShop();
  expect((await api.signIn()).body).toMatchObject({
    storeName: 'Kiosk',
    currency: 'USD',
    weekStartsOn: 1,
    permissions: { length: 4 },
  });
  const revision = (await read()).headers.get('store-revision');

  await does('store set 1234 --access-level view_invoices,view_costs --week-starts-on 6');
  await does('user set 1234 owner@example.com --permissions view_invoices,view_payments');
  const { headers } = await read();
  expect(headers.get('account-permissions')).toBe('view_invoices');
  expect(headers.get('store-revision')).not.toBe(revision);
  expect(await does('store list')).toMatch(/1234 {2}Kiosk.*0 invoices.*1 user.*No report/s);
  expect(await does('user list 1234')).toBe(
    'owner@example.com  owner  active  view_invoices,view_payments\n',
  );

  await does('user set 1234 owner@example.com --password-stdin', ' a new one \r\n');
  expect([(await read()).status, (await api.signIn('owner', { password: ' a new one ' })).status]).toEqual([
    401, 200,
  ]);
  await does('user remove 1234 owner@example.com');
  expect((await api.signIn('owner', { password: ' a new one ' })).status).toBe(401);
});

test("a file's user takes the place of an account made by command, and keeps its password", async () => {
  const { api } = await openShop();
  const users = [user('u7', [], { email: 'owner@example.com', password: undefined })];
  await shop.load(storeFile({}, { users, complete: { users: true } }));
  expect((await api.signIn()).body).toMatchObject({ userId: 'u7', permissions: [] });
  expect(dump(shop.database).users).toHaveLength(1);
});

test.each([
  ['store', '1234', 'mobile_disabled'],
  ['user', '1234 owner@example.com', 'inactive'],
])('a suspended %s is shut out at once, whatever is imported, until resumed', async (kind, target, error) => {
  const { api, read } = await openShop();
  await does(`${kind} suspend ${target}`);
  expect((await read()).body.error).toBe(error);
  await shop.load(
    storeFile({}, { complete: { users: true }, users: [] }),
    storeFile({}, { users: [user('owner')] }),
  );
  expect((await api.signIn()).body.error).toBe(error);
  await does(`${kind} resume ${target}`);
  expect((await api.signIn()).status).toBe(200);
});

test('a suspension follows a user whom an import gives another email', async () => {
  const { api } = await openShop();
  await shop.load(storeFile({}, { users: [user('clerk')] }));
  await does('user suspend 1234 clerk@example.com');
  await shop.load(storeFile({}, { users: [user('clerk', [], { email: 'renamed@example.com' })] }));
  expect((await api.signIn('renamed')).body.error).toBe('inactive');
});

test('a command names what is missing, wrong or not there', async () => {
  await refuses('store list', `There is no database at ${shop.database}`);
  await refuses('store add 1234 --name Kiosk --currency USD', '--time-zone is missing');
  await refuses(ADD_STORE.replace('Asia/Beirut', 'AST'), '--time-zone: "AST" is not a time zone');
  expect(readdirSync(shop.folder)).toEqual([]);
  await does(ADD_STORE);
  await refuses('import', 'PATH is missing');
  await refuses('backup', 'FILE is missing');
  await refuses(ADD_STORE, 'already is a store 1234');
  await refuses('user list 9999', 'There is no store 9999');
  await refuses(ADD_OWNER.replace('--permissions all ', ''), '--permissions is missing', PASSWORD);
  await refuses(ADD_OWNER.replace('all', 'view_all'), '"view_all" must be all, none', PASSWORD);
  await refuses(ADD_OWNER.replace(' --password-stdin', ''), '--password-stdin is missing');
  await refuses(ADD_OWNER, 'The password is empty', '\n');
  await refuses('user suspend 1234 owner@example.com', 'There is no user owner@example.com');
  await does(ADD_OWNER, PASSWORD);
  await refuses(ADD_OWNER, 'already is a user', 'another');
});

test('a backup is a whole, private copy, made while the server runs, that replaces nothing', async () => {
  const copy = join(shop.folder, 'copy.db');
  await refuses(`backup ${copy}`, 'There is no database');
  await shop.serve();
  await refuses(`backup ${copy}`, 'holds no store');
  await shop.load(market);
  await does(`backup ${copy}`);
  expect(statSync(copy).mode & 0o077).toBe(0);
  expect(dump(copy)).toEqual(dump(shop.database));

  const bytes = readFileSync(copy);
  await does('user remove 1234 clerk@example.com');
  await refuses(`backup ${copy}`, 'already exists');
  expect(readFileSync(copy).equals(bytes)).toBe(true);
});
