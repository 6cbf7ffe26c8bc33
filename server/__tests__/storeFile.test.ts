import { report } from '../importing/report';
import { importDelivery } from '../importing/importDelivery';
import { parseJson } from '../storeFile/parseJson';
import { readStoreFile } from '../storeFile/readStoreFile';
import { dump } from './support/dump';
import { startApi } from './support/inProcess';
import { expense, invoice, market, NOW, PASSWORD, payment, storeFile, user } from './support/stores';

const sale = (rest) => invoice('new', '2026-04-01', 10, rest);
const withSale = (rest) =>
  storeFile({ name: 'Renamed' }, { invoices: [invoice('fine', '2026-04-01', 1), sale(rest)] });
const many = (count, total = 1) => Array.from({ length: count }, (_, id) => invoice(id, '2026-05-01', total));

let api;

/** Imports a file's text or content, and gives the report. */
function load(content, { modifiedAt = api.clock.now, force = false } = {}) {
  const delivery = readStoreFile(
    parseJson(typeof content === 'string' ? content : JSON.stringify(content)),
    modifiedAt,
  );
  return report(delivery, importDelivery(api.db, delivery, { force, now: () => api.clock.now })).join('\n');
}

describe('a store that has been imported', () => {
  let before;
  beforeAll(async () => {
    api = await startApi(market);
    before = dump(api.db.name);
  });
  afterAll(() => api.close());

  test.each([
    [withSale({ total: '12,50' }), 'invoices[1].total: "12,50" is not a decimal'],
    [withSale({ total: 1e13 }), 'invoices[1].total: 10000000000000 is not under ten trillion'],
    [withSale({ paid: [9e12, 9e12, 9e12, 9e12] }), 'payments would add up to thirty trillion or more'],
    [storeFile({}, { invoices: many(100, 9999999999999) }), 'invoices would add up to thirty trillion'],
    [withSale({ date: '2026-02-30' }), 'invoices[1].date: "2026-02-30" is not a date written like'],
    [withSale({ date: '01/02/2026' }), 'invoices[1].date: "01/02/2026" is not a date written like'],
    [withSale({ date: '1899-12-31' }), 'is not in the years 1900 to 9998'],
    [withSale({ items: undefined }), 'invoices[1].items: is missing'],
    [withSale({ items: Array(20_001).fill({}) }), 'invoices[1].items: has over 20,000 entries'],
    [withSale({ id: 1.5 }), 'invoices[1].id: 1.5 is not a string or a whole number'],
    [withSale({ id: 'fine' }), 'invoices[1].id: "fine" appears twice'],
    [withSale({ id: 'fine', status: 'void' }), 'invoices[1].id: "fine" appears twice'],
    [withSale({ total: '\u001b[2J\n\u009b' }), String.raw`"\u001b[2J\n\u009b" is not a decimal`],
    [
      withSale({ payments: [payment('1042-0', '2026-04-01', 1)] }),
      'invoices[1].payments: the id "1042-0" belongs to invoice "1042"',
    ],
    [{ ...withSale(), deleted: { invoices: ['new'] } }, 'deleted.invoices[0]: "new" appears twice'],
    [{ ...withSale(), deleted: { user: ['owner'] } }, 'deleted.user: is unknown'],
    [{ ...withSale(), Payments: [payment('p', '2026-04-01', 1)] }, 'payments: cannot stand at the top'],
    [{ ...withSale(), returns: [{}] }, 'returns: cannot stand at the top'],
    [
      storeFile({}, { expenses: [expense('e', '2026-04-01', 1, { type: ' ' })] }),
      'expenses[0].type: " " is blank',
    ],
    [
      storeFile({}, { users: [user('twin', [], { email: 'OWNER@example.com' })] }),
      'already belongs to user "owner"',
    ],
    [storeFile({}, { users: [user('new', [], { password: undefined })] }), 'users[0].password: is missing'],
    [
      storeFile({}, { users: [user('new', [], { password: `$2y$10$${'a'.repeat(53)}` })] }),
      'users[0].password: is a hash',
    ],
    [
      storeFile({}, { users: [user('new', [], { password: '$argon2id$v=19$x' })] }),
      'users[0].password: is a hash',
    ],
    [
      storeFile({}, { users: [user('new', ['view_all'])] }),
      'users[0].permissions[0]: "view_all" must be "view_invoices" or',
    ],
    [storeFile({ tin: '4321', mobileAccess: undefined }), 'store.mobileAccess: is missing'],
    [storeFile({ timeZone: 'Mars/Olympus' }), 'store.timeZone: "Mars/Olympus" is not a time zone name'],
    [storeFile({ timeZone: 'AST' }), 'store.timeZone: "AST" is not a time zone name with its region'],
    [storeFile({ currency: 'EUR' }), 'store.currency: "EUR" cannot replace "USD"'],
    [{ ...storeFile(), format: 2 }, 'format: 2 must be 1'],
    [JSON.stringify(withSale()).replace(/}$/, ',"invoices":[]}'), 'the key "invoices" is given twice'],
    ['{"password": 123456.secret}', /^it is not valid JSON: [a-z ]+, at line 1, column 14$/],
    ['[]', 'the file: must be an object'],
    ['{\n  "format": 1,,\n}', 'at line 2, column 15'],
    ['', 'is not valid JSON'],
  ])('is left as it was by bad file %#, whose place and cause are named', (content, message) => {
    expect(() => load(content)).toThrow(message);
    expect(dump(api.db.name)).toEqual(before);
  });

  test('hears of every kind of fault in one run, each with its count', () => {
    const invoices = [...many(500).map((one) => ({ ...one, total: '12,50' })), sale({ date: 'soon' })];
    expect(() => load(storeFile({}, { invoices }))).toThrow(
      /^invoices\[0\]\.total: "12,50" is not a decimal, and 499 more like it\ninvoices\[500\]\.date: "soon" [^\n]+$/,
    );
  });

  const reshape = (change) =>
    JSON.stringify(market, (_, value) => (value?.constructor === Object ? change(value) : value));
  const respell = (spell) =>
    reshape((object) =>
      Object.fromEntries(Object.entries(object).map(([key, value]) => [spell(key), value])),
    );
  const rewrite = (write) => JSON.stringify(market, (key, value) => write(value, key));

  test.each([
    ['again', JSON.stringify(market)],
    [
      'with blanks for what is optional',
      reshape((object) => ({ discount: '', tax: ' ', note: '', ...object, password: '' })),
    ],
    ['with CRLF', JSON.stringify(market, null, '\t').replaceAll('\n', '\r\n')],
    [
      'with its keys in another order',
      reshape((object) => Object.fromEntries(Object.entries(object).reverse())),
    ],
    ['with extra keys', reshape((object) => ({ _id: 'other', ...object, exportedBy: [1, 'till'] }))],
    [
      'with keys in snake case',
      respell((key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)),
    ],
    ['with keys in capitals', respell((key) => key.toUpperCase())],
    [
      'with every number and flag as a text',
      rewrite((value) => (['number', 'boolean'].includes(typeof value) ? `${value}` : value)),
    ],
    [
      'with numbers for texts and flags',
      rewrite((value) =>
        typeof value === 'boolean' || (typeof value === 'string' && /^\d+$/.test(value))
          ? Number(value)
          : value,
      ),
    ],
    [
      'with null for empty lines',
      rewrite((value, key) => (['returns', 'payments'].includes(key) && value.length === 0 ? null : value)),
    ],
    [
      'with escapes for Arabic',
      JSON.stringify(market).replace(
        /[^ -~]/g,
        (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
      ),
    ],
    ['with just the TIN for its store', { ...market, store: { tin: 1234 }, deleted: [] }],
    ['with its currency in small letters', { ...market, store: { tin: '1234', currency: 'usd' } }],
    ['with "complete" in another shape', { ...market, complete: true }],
  ])('is unchanged, revision and all, by the same file %s', (_, content) => {
    expect(load(content)).toContain('Invoices: 0 added, 0 changed, 67 unchanged, 0 removed');
    expect(dump(api.db.name)).toEqual(before);
  });
});

describe('changing a store', () => {
  let token;
  beforeEach(async () => {
    api = await startApi(storeFile({}, { users: [user('owner'), user('clerk')] }));
    token = await api.tokenOf();
  });
  afterEach(() => api.close());

  const count = async (list = 'invoices') => (await api.get(token, `/totals/${list}`)).body.count;
  const header = async (name) => (await api.get(token, '/invoices')).headers.get(name);

  test('long JSON numbers keep every digit, as amounts and as ids', async () => {
    const file = JSON.stringify(storeFile({}, { invoices: [sale({ id: 'ID', total: 'TOTAL' })] }));
    load(file.replace('"ID"', '9007199254740993').replace('"TOTAL"', '9000000000000.0349'));
    expect((await api.get(token, '/invoices/9007199254740993')).body.total).toBe(9000000000000.03);
  });

  test('the report gives what changed, the totals, how words were read, and what was not used', () => {
    load(storeFile({}, { invoices: many(4) }));
    const invoices = [
      ...many(1),
      invoice(1, '2026-05-02', 1500, { status: 'Posted', paid: [1000], till: 2 }),
      invoice(2, '2026-05-02', 9, { status: 'ملغاة' }),
      invoice(3, '2026-05-02', 9, { type: 'Pro-forma' }),
      invoice(4, '2026-05-03', 20, { type: 'Credit Memo', status: { code: 3 } }),
    ];
    expect(
      load(storeFile({}, { invoices, users: [user('owner')], deleted: { expenses: ['e77'] } })).split('\n'),
    ).toEqual([
      'Invoices: 1 added, 1 changed, 1 unchanged, 2 removed',
      'Users: 0 added, 0 changed, 1 unchanged, 0 removed',
      '2 invoices from 2026-05-01 to 2026-05-02: 1,501.00 USD',
      '1 credit note on 2026-05-03: 20.00 USD',
      '1 payment on 2026-05-02: 1,000.00 USD',
      'Invoice status "Posted": 1, no special meaning',
      'Invoice status "ملغاة": 1, left out of the books',
      'Invoice type "Pro-forma": 1, left out of the books',
      'Invoice type "Credit Memo": 1, read as a credit note',
      'Not used: "invoices[].till", "invoices[].status"',
      'Not there to delete, among expenses: "e77"',
      expect.stringContaining('leaves out 1 user'),
    ]);
  });

  test('a whole list removes what it lacks, within its days, before anything is written', async () => {
    const paid = { payments: [payment('p', '2026-04-01', 5)] };
    load(
      storeFile({}, { invoices: [invoice('old', '2026-04-01', 5, paid), invoice('may', '2026-05-01', 5)] }),
    );
    const complete = { users: true, invoices: { from: '2026-04-01', to: '2026-04-30' } };
    const users = [user('owner'), user('successor', [], { email: 'clerk@example.com' })];
    load(storeFile({}, { complete, users, invoices: [invoice('new', '2026-04-01', 5, paid)] }));
    expect((await api.wholeList(token, '/invoices')).map(({ id }) => id)).toEqual(['may', 'new']);
    expect((await api.signIn('clerk', { password: PASSWORD })).body.userId).toBe('successor');
  });

  test('an export that looks cut off is refused, unless forced', async () => {
    const whole = (size) => storeFile({}, { complete: { invoices: true }, invoices: many(size) });
    load(whole(202));
    expect(() => load(whole(100))).toThrow(/remove 102 of the 202 invoices.*--force/);
    load(whole(101));
    load(whole(0), { force: true });
    expect(await count()).toBe(0);
  });

  test('"complete" removes nothing by a list that the file lacks, as when its key is misspelled', async () => {
    load(storeFile({}, { invoices: many(3) }));
    const misspelled = storeFile({}, { complete: { invoices: true, expenses: true }, invoces: many(3) });
    expect(() => load(misspelled)).toThrow(
      /^complete: this would remove 3 of the 3 .* no "invoices" list[^\n]*$/,
    );
    expect(await count()).toBe(3);
  });

  test('a store is as current as its latest list of invoices, and never ahead of the clock', async () => {
    expect(await header('store-as-of')).toBeNull();
    const asOfAfter = (rest, modifiedAt) => {
      load(storeFile({}, rest), { modifiedAt: Date.parse(modifiedAt ?? NOW) });
      return header('store-as-of');
    };
    expect(await asOfAfter({ exportedAt: '2026-04-02 08:00', invoices: many(1) })).toBe(
      '2026-04-02T08:00:00+03:00',
    );
    const revision = await header('store-revision');
    expect(await asOfAfter({ expenses: [] })).toBe('2026-04-02T08:00:00+03:00');
    expect(await asOfAfter({ invoices: [] }, '2026-04-03T09:00Z')).toBe('2026-04-03T12:00:00+03:00');
    expect(await asOfAfter({ invoices: [] }, '2020-01-01T00:00Z')).toBe('2026-04-03T12:00:00+03:00');
    expect(await asOfAfter({ exportedAt: '2099-01-01', invoices: [] })).toBe('2026-04-15T12:00:00+03:00');
    expect(await header('store-revision')).toBe(revision);
  });

  test('an older export is refused, unless forced', async () => {
    const exported = (exportedAt, size) => storeFile({}, { exportedAt, invoices: many(size) });
    load(exported('2026-04-02', 1));
    load(exported('2026-04-02', 2));
    expect(() => load(exported('2026-04-01', 3))).toThrow(/exportedAt: .* is earlier than .*--force/);
    load(exported('2026-04-01', 4), { force: true });
    expect(await count()).toBe(4);
  });

  test.each([
    ['a setting', storeFile({ weekStartsOn: 3 })],
    ['a user', storeFile({}, { users: [user('clerk', [])] })],
    ['an expense', storeFile({}, { expenses: [expense('e', '2026-04-01', 1)] })],
    ['a deletion', storeFile({}, { deleted: { users: ['clerk'] } })],
  ])('%s makes a new revision', async (_, file) => {
    const before = await header('store-revision');
    load(file);
    expect(await header('store-revision')).not.toBe(before);
  });
});
