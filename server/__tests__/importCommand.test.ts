import { statSync, truncateSync } from 'node:fs';
import { installation } from './support/command';
import { dump } from './support/dump';
import { expense, invoice, market, payment, storeFile, user } from './support/stores';

const sale = (rest) => invoice('new', '2026-04-01', 10, rest);
const withSale = (rest) =>
  storeFile({ name: 'Renamed' }, { invoices: [invoice('fine', '2026-04-01', 1), sale(rest)] });

describe('a store that has been imported', () => {
  const shop = installation();
  let before;
  beforeAll(async () => {
    await shop.load(market);
    before = dump(shop.database);
  });
  afterAll(() => shop.close());

  test.each([
    [withSale({ total: '12,50' }), 'invoices[1].total: "12,50" is not a decimal'],
    [withSale({ total: 1e13 }), 'invoices[1].total: 10000000000000 is not under ten trillion'],
    [withSale({ paid: [9e12, 9e12] }), 'invoices[1].payments: their sum is not under ten trillion'],
    [withSale({ date: '2026-02-30' }), 'invoices[1].date: "2026-02-30" is not a date written like'],
    [withSale({ date: '01/02/2026' }), 'invoices[1].date: "01/02/2026" is not a date written like'],
    [withSale({ items: undefined }), 'invoices[1].items: is missing'],
    [withSale({ id: 1.5 }), 'invoices[1].id: 1.5 is not a string or a whole number'],
    [withSale({ id: 'fine' }), 'invoices[1].id: "fine" appears twice'],
    [withSale({ total: '\u001b[2J\n' }), String.raw`"\u001b[2J\n" is not a decimal`],
    [
      withSale({ payments: [payment('1042-0', '2026-04-01', 1)] }),
      'payments[0].id: "1042-0" belongs to invoice "1042"',
    ],
    [{ ...withSale(), deleted: { invoices: ['new'] } }, 'deleted.invoices[0]: "new" appears twice'],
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
      storeFile({}, { users: [user('new', [], { password: 12345678 })] }),
      'users[0].password: must be a string',
    ],
    [
      storeFile({}, { users: [user('new', ['view_all'])] }),
      'users[0].permissions[0]: "view_all" must be "view_invoices" or',
    ],
    [storeFile({ mobileAccess: undefined }), 'store.mobileAccess: is missing'],
    [storeFile({ timeZone: 'Mars/Olympus' }), 'store.timeZone: "Mars/Olympus" is not a time zone name'],
    [storeFile({ currency: 'EUR' }), 'store.currency: "EUR" cannot replace "USD"'],
    [{ ...storeFile(), format: 2 }, 'format: 2 must be 1'],
    [JSON.stringify(withSale()).replace(/}$/, ',"invoices":[]}'), "Duplicate key 'invoices'"],
    ['{"password": 123456.secret}', 'is not valid JSON: Invalid number at line 1, column 21'],
    [
      storeFile(
        {},
        { invoices: Array.from({ length: 100 }, (_, id) => invoice(id, '2026-04-01', 9999999999999)) },
      ),
      'dated 2026-04-01 add up to more',
    ],
    ['[]', 'the file: must be an object'],
    ['{\n  "format": 1,,\n}', 'at line 2, column 15'],
    ['', 'is not valid JSON'],
    [Buffer.from(JSON.stringify(storeFile({ name: 'Café' })), 'latin1'), 'not valid for encoding utf-8'],
  ])('is left as it was by bad file %#, whose place and cause are named', async (content, message) => {
    const { code, stderr } = await shop.run(['import', shop.write(content)]);
    expect(stderr).toContain(message);
    expect(stderr).not.toMatch(/\n\s+at /);
    expect(code).toBe(1);
    expect(dump(shop.database)).toEqual(before);
  });

  test('refuses a missing file and one over 64 MB', async () => {
    const huge = shop.write('');
    truncateSync(huge, 64 * 1024 * 1024 + 1);
    expect(await shop.run(['import', huge])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('over 64 MB'),
    });
    expect(await shop.run(['import', 'absent.json'])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('no such file'),
    });
  });

  const reshape = (change) =>
    JSON.stringify(market, (_, value) => (value?.constructor === Object ? change(value) : value));

  test.each([
    ['again', JSON.stringify(market)],
    ['with a byte order mark', `\ufeff${JSON.stringify(market)}`],
    [
      'with blanks for what is optional',
      reshape((object) => ({ discount: '', tax: ' ', note: '', ...object, password: '' })),
    ],
    ['with CRLF', JSON.stringify(market, null, '\t').replaceAll('\n', '\r\n')],
    [
      'with its keys in another order',
      reshape((object) => Object.fromEntries(Object.entries(object).reverse())),
    ],
    ['with extra keys', reshape((object) => ({ ...object, exportedBy: [1, 'till'] }))],
  ])('is unchanged by the same file %s', async (_, text) => {
    const { stdout } = await shop.load(text);
    expect(stdout).toContain('wrote 67 invoices, 67 payments, 7 expenses, 5 users; deleted 0 invoices');
    expect(dump(shop.database)).toEqual(before);
  });

  test('can be read only by the account that imported it', () => {
    expect(statSync(shop.database).mode & 0o077).toBe(0);
  });
});

describe('on an empty database', () => {
  let shop;
  beforeEach(() => (shop = installation()));
  afterEach(() => shop.close());

  test('long JSON numbers keep every digit, as amounts and as ids', async () => {
    const file = JSON.stringify(storeFile({}, { invoices: [sale({ id: 'ID', total: 'TOTAL' })] }));
    await shop.load(file.replace('"ID"', '9007199254740993').replace('"TOTAL"', '9000000000000.0349'));
    expect(dump(shop.database).invoices).toEqual([
      expect.stringMatching(/,90000000000000349,.*,9007199254740993,/),
    ]);
  });

  test('files before a bad one land, and those after it do not', async () => {
    const files = [storeFile({ tin: '1111' }), '{', storeFile({ tin: '3333' })];
    const { code, stderr } = await shop.run(['import', ...files.map(shop.write)]);
    expect([code, stderr]).toEqual([1, expect.stringContaining('nor from the files after it')]);
    expect(dump(shop.database).stores).toEqual([expect.stringMatching(/,1111,/)]);
  });
});
