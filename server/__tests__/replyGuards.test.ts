// These guards show only when a reader misbehaves or an import lands at the wrong moment, so both are staged here.
import { startApi } from './support/inProcess';
import { expense, market, storeFile, user } from './support/stores';

const mockStage = { beforeReading: () => {}, extra: {}, onHashing: () => {} };

jest.mock('../records/expenses', () => {
  const actual = jest.requireActual('../records/expenses');
  const readExpense = (...args) => {
    mockStage.beforeReading();
    return { ...actual.readExpense(...args), ...mockStage.extra };
  };
  return { ...actual, readExpense };
});

jest.mock('@node-rs/argon2', () => {
  const actual = jest.requireActual('@node-rs/argon2');
  const watched =
    (name) =>
    (...args) => (mockStage.onHashing(), actual[name](...args));
  return { ...actual, hashSync: watched('hashSync'), verifySync: watched('verifySync') };
});

let api;
let token;
beforeEach(async () => {
  Object.assign(mockStage, { beforeReading: () => {}, extra: {}, onHashing: () => {} });
  api = await startApi(market);
  token = await api.tokenOf();
});
afterEach(() => api.close());

test('a field that the schema does not declare never leaves the server', async () => {
  mockStage.extra = { supplierCost: 31.57 };
  const { body, text } = await api.get(token, '/expenses/e1');
  expect(body.amount).toBe(1150);
  expect(text).not.toContain('supplierCost');
});

test('an import that lands between the check of an account and the reading of its records does not show', async () => {
  const users = [user('owner', [], { password: undefined })];
  mockStage.beforeReading = () =>
    api.load(storeFile({}, { users, expenses: [expense('e1', '2026-04-01', 7777)] }));
  expect((await api.get(token, '/expenses/e1')).body.amount).toBe(1150);
  expect((await api.get(token, '/expenses/e1')).status).toBe(403);
});

test('an import checks and hashes passwords before it takes the write lock', () => {
  const locked = [];
  mockStage.onHashing = () => locked.push(api.db.inTransaction);
  api.load(
    storeFile({}, { users: [user('owner'), user('manager', [], { password: 'another' }), user('new')] }),
  );
  expect(locked).toEqual([false, false, false, false]);
});
