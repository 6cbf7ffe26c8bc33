import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startApi } from './support/inProcess';
import { ALL, PASSWORD, storeFile, user } from './support/stores';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

let api;
beforeEach(async () => (api = await startApi(storeFile({}, { users: [user('owner'), user('manager')] }))));
afterEach(() => api.close());

const reads = async (token) => (await api.get(token, '/invoices')).status;
const refreshed = async (token) => (await api.refresh(token)).body.idToken;
const logOut = async (token) => (await api.call('POST', '/auth/logout', { token })).status;

describe('a token', () => {
  test('reads for an hour', async () => {
    const { idToken, expiresAt } = (await api.signIn()).body;
    expect(Date.parse(expiresAt)).toBe(api.clock.now + HOUR);
    api.clock.now += HOUR - 1;
    expect(await reads(idToken)).toBe(200);
    api.clock.now += 1;
    expect(await reads(idToken)).toBe(401);
  });

  test('can be refreshed for 30 days from its issue', async () => {
    const [early, late] = [await api.tokenOf(), await api.tokenOf()];
    api.clock.now += 30 * DAY - 1;
    expect(await reads(await refreshed(early))).toBe(200);
    api.clock.now += 1;
    expect((await api.refresh(late)).status).toBe(401);
  });

  test('reads for 60 more seconds after a refresh, however often that is repeated', async () => {
    const token = await api.tokenOf();
    await refreshed(token);
    api.clock.now += MINUTE - 1;
    await refreshed(token);
    expect(await reads(token)).toBe(200);
    api.clock.now += 1;
    expect(await reads(token)).toBe(401);
  });

  test('past its hour is not revived by a refresh', async () => {
    const token = await api.tokenOf();
    api.clock.now += 2 * HOUR;
    await refreshed(token);
    expect(await reads(token)).toBe(401);
  });

  test('outlives a lost refresh reply, until its successor has been refreshed', async () => {
    const first = await api.tokenOf();
    const lost = await refreshed(first);
    api.clock.now += DAY;
    const second = await refreshed(first);
    expect((await api.refresh(lost)).status).toBe(401);
    expect(await reads(await refreshed(second))).toBe(200);
    expect((await api.refresh(first)).status).toBe(401);
  });

  test("ends at logout with the rest of its sign-in, and leaves another phone's alone", async () => {
    const [first, otherPhone] = [await api.tokenOf(), await api.tokenOf()];
    const second = await refreshed(first);
    expect(await logOut(first)).toBe(204);
    expect([await reads(first), await reads(second), await reads(otherPhone)]).toEqual([401, 401, 200]);
  });

  test.each([
    ['refresh', 200],
    ['logout', 204],
  ])('can %s with an empty body labelled as JSON', async (route, status) => {
    const request = { token: await api.tokenOf(), headers: { 'content-type': 'application/json' } };
    expect((await api.call('POST', `/auth/${route}`, request)).status).toBe(status);
  });

  test('can be logged out past its hour, for an inactive user, with mobile access off', async () => {
    const token = await api.tokenOf();
    api.load(storeFile({ mobileAccess: false }, { users: [user('owner', ALL, { active: false })] }));
    api.clock.now += 2 * HOUR;
    expect(await logOut(token)).toBe(204);
  });

  test.each([
    ['a changed password', { users: [user('owner', ALL, { password: 'another' })] }],
    ['a deletion', { deleted: { users: ['owner'] } }],
  ])('ends for good after %s, even when the user comes back as before', async (_, change) => {
    const token = await api.tokenOf();
    api.load(storeFile({}, change));
    api.load(storeFile({}, { users: [user('owner')] }));
    expect([await reads(token), (await api.refresh(token)).status]).toEqual([401, 401]);
  });

  test.each([PASSWORD, undefined])('survives an import that gives the password as %s', async (password) => {
    const token = await api.tokenOf();
    api.load(storeFile({}, { users: [user('owner', ALL, { password })] }));
    expect([await reads(token), (await api.signIn()).status]).toEqual([200, 200]);
  });

  test.each([
    ['mobile_disabled', storeFile({ mobileAccess: false })],
    ['inactive', storeFile({}, { users: [user('owner', ALL, { active: false })] })],
  ])('meets %s on its next request', async (error, change) => {
    const token = await api.tokenOf();
    api.load(change);
    expect(await api.get(token, '/invoices')).toMatchObject({ status: 403, body: { error } });
    expect(await api.refresh(token)).toMatchObject({ status: 403, body: { error } });
  });

  test('is stored only as a hash, and a password as Argon2id', async () => {
    const token = await api.tokenOf();
    const stored = readdirSync(api.folder).map((name) => readFileSync(join(api.folder, name), 'latin1'));
    expect(stored.join()).toContain('$argon2id$');
    expect(stored.filter((text) => text.includes(token) || text.includes(PASSWORD))).toEqual([]);
  });
});

describe('failed sign-ins', () => {
  const guesses = (count, who, from) =>
    Promise.all(
      Array.from(
        { length: count },
        async (_, index) => (await api.signIn(who(index), { password: 'no', from })).status,
      ),
    );

  test('look the same for an unknown email, and do not reveal that mobile access is off', async () => {
    api.load(storeFile({ mobileAccess: false }));
    const [known, unknown] = [await api.signIn('owner', { password: 'no' }), await api.signIn('nobody')];
    expect([known.status, known.text]).toEqual([401, unknown.text]);
  });

  test('stop at 10 for one login, even sent at once or with the right password, for 15 minutes', async () => {
    expect((await guesses(12, () => 'owner')).sort()).toEqual([...Array(10).fill(401), 429, 429]);
    api.clock.now += 14 * MINUTE;
    const refused = await api.signIn();
    expect([refused.body.error, refused.headers.get('retry-after')]).toEqual(['too_many_attempts', '60']);
    expect((await api.signIn('manager')).status).toBe(200);
    expect((await api.signIn('owner', { from: '127.0.0.9' })).status).toBe(200);
    api.clock.now += MINUTE;
    expect((await api.signIn()).status).toBe(200);
  });

  test('stop at 100 from one address, which a forged header cannot change', async () => {
    await guesses(100, (index) => `guess${index}`, '192.0.2.1');
    expect((await api.signIn('owner', { from: '192.0.2.7, 192.0.2.1' })).status).toBe(429);
  });

  const guessesFrom = (count, address) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        api.signIn('owner', { password: 'no', from: address(index) }),
      ),
    );

  test('stop at 100 for one login, from however many addresses', async () => {
    await guessesFrom(100, (index) => `192.0.2.${index}`);
    expect((await api.signIn('owner', { from: '198.51.100.1' })).status).toBe(429);
    expect((await api.signIn('manager', { from: '198.51.100.1' })).status).toBe(200);
  });

  test.each([
    ['its ports', (index) => `192.0.2.1:${4000 + index}`, '::ffff:192.0.2.1', '192.0.2.2'],
    ['its /64', (index) => `[2001:db8:0:1::${index}]:443`, '2001:DB8::1:ffff:0:0:9', '2001:db8:0:2::1'],
    ['what is no address', (index) => `guess-${index}`, 'another', '192.0.2.2'],
  ])('count an address as one over %s', async (_, address, same, other) => {
    await guessesFrom(10, address);
    const statusFrom = async (from) => (await api.signIn('owner', { from })).status;
    expect([await statusFrom(same), await statusFrom(other)]).toEqual([429, 200]);
  });

  test('do not count a right password while access is off', async () => {
    api.load(storeFile({ mobileAccess: false }));
    for (let attempt = 0; attempt < 11; attempt++) expect((await api.signIn()).status).toBe(403);
  });

  test('do not count the ones that succeed', async () => {
    await guesses(9, () => 'owner');
    expect([(await api.signIn()).status, (await api.signIn()).status]).toEqual([200, 200]);
  });
});

test('an email and a TIN sign in with the invisible marks that an Arabic keyboard adds', async () => {
  expect((await api.signIn('\u200fOwner', { tin: '\u200e1234' })).status).toBe(200);
});
