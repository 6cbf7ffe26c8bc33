import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { csv, csvShops } from './support/csvShop';

const newShop = csvShops();
const sales = (...rows) => csv('number,date,total,paid', ...rows);
const numbers = async (shop) => (await shop.list('/invoices')).map(({ number }) => number).sort();

test('the sample export imports with no options', async () => {
  const shop = newShop();
  const report = await shop.imports(readFileSync(join(__dirname, '../../docs/sample-sales.csv')));
  expect(report).not.toMatch(/not used|do not add up/);
  expect(await shop.get('/summary', { from: '2026-09-01', to: '2026-09-30' })).toMatchObject({
    invoiceCount: 4,
    totalInvoiced: 1466.85,
    totalReturned: 66,
    totalPayments: 547.85,
    totalOwed: 853,
  });
  expect(await shop.invoice('1002')).toMatchObject({
    status: 'partial',
    remaining: 754,
    creditNotes: [{ number: '1005', amount: 66 }],
  });
});

describe('a sales file', () => {
  test('gives each invoice its own columns, and reports how it was read', async () => {
    const shop = newShop();
    const report = await shop.imports(
      csv(
        'Number,DATE,Time,Customer,Cashier,Tax,Total,Paid,paid_date,Method,Status,Type,Colour',
        'A-1,2026-03-02,4:30 PM,Nour Bakery,Sami,10,110,40,2026-03-09,Transfer,Sent,Invoice,red',
        'A-2,2026-03-03,,,,,7,7,,Cash,,,',
        'A-3,2026-03-03,,,,,50,,,,Voided,,',
        'A-4,2026-03-04,,,,,60,,,,,Quote,',
        ',,,,,10,227,47,,,,,',
      ),
    );
    expect(await numbers(shop)).toEqual(['A-1', 'A-2']);
    expect(await shop.invoice('A-1')).toMatchObject({
      date: '2026-03-02T16:30:00+03:00',
      customerName: 'Nour Bakery',
      issuerName: 'Sami',
      subtotal: 100,
      remaining: 70,
      payments: [{ date: '2026-03-09T00:00:00+03:00', amount: 40, method: 'Transfer' }],
    });
    for (const line of [
      '2 invoices from 2026-03-02 to 2026-03-03: 117.00 USD',
      'Columns not used: "Colour"',
      'Invoice status "Voided": 1, left out',
      'left out: 1 (sales.csv row 6)',
      "Payments given their invoice's date: 1",
    ])
      expect(report).toContain(line);
  });

  test('with a row for each line works out what is missing', async () => {
    const shop = newShop();
    await shop.imports(
      csv(
        'number,date,item,quantity,unit price,discount,line tax,line total,unit cost',
        '1,2026-03-02,Flour,4,10,5,3.5,,7.25',
        '2,2026-03-02,Salt,,2,,,,',
        '1,,Oil,3,,2,1,29,',
      ),
      { paidInFull: true },
    );
    expect(await shop.invoice('1')).toMatchObject({
      subtotal: 63,
      taxTotal: 4.5,
      total: 67.5,
      paid: 67.5,
      items: [
        { name: 'Flour', lineTotal: 38.5, unitCost: 7.25 },
        { name: 'Oil', unitPrice: 10, unitCost: null },
      ],
    });
    expect((await shop.invoice('2')).items).toMatchObject([{ qty: 1, lineTotal: 2 }]);
  });

  test.each([
    ['paid,change,tip', '30,50,15,5', { paid: 30, remaining: 0, overpaid: 0 }],
    ['paid', '30,', { paid: 0, remaining: 30 }],
    ['balance', '30,12', { paid: 18, remaining: 12 }],
    ['balance', '30,', { paid: 30, remaining: 0 }],
    ['paid,balance', '30,5,12', { paid: 5, remaining: 25 }],
    ['paid', '-30,30', { total: -30, paid: -30, overpaid: 0 }],
    ['paid,type', '30,-10,Credit note', { total: -30, paid: -10, overpaid: 20 }],
    ['balance', '-30,10', { total: -30, paid: -20, overpaid: 10 }],
    ['balance,type', '30,-10,Refund', { total: -30, paid: -20, overpaid: 10 }],
  ])('with total,%s of %s gives %j', async (columns, cells, expected) => {
    const shop = newShop();
    await shop.imports(csv(`number,date,total,${columns}`, `1,2026-03-02,${cells}`));
    expect(await shop.invoice('1')).toMatchObject(expected);
  });

  test('removes an invoice that it voids', async () => {
    const shop = newShop();
    await shop.imports(sales('1,2026-03-02,5,5'));
    const report = await shop.imports(csv('number,date,total,paid,status', '1,2026-03-02,,,ملغاة'));
    expect(report).toContain('1 removed');
  });

  test("keeps an invoice's number when a spreadsheet formats it", async () => {
    const shop = newShop();
    await shop.imports(sales('1001,2026-03-02,5,5'));
    for (const number of ['"1,001"', '1.001', '1\u00a0001', '1001.0', '"1,001.00"'])
      expect(await shop.imports(sales(`${number},2026-03-02,5,5`))).toContain('1 unchanged');
  });
});

describe('a group', () => {
  const head = sales('1,2026-03-02,30,30', '2,2026-03-03,9,0');
  const lines = (...rows) => csv('number,item,unit price', ...rows);

  test('joins lines to sales in either order, and counts those that do not add up', async () => {
    const shop = newShop();
    const items = lines('1,Tea,10', '2,Cake,8', '1,Tea,20');
    const report = await shop.imports({ 'lines.csv': items, 'sales.csv': head });
    expect(report).toContain('lines do not add up to their total: 1 ("2")');
    expect(await shop.invoice('2')).toMatchObject({ total: 9, items: [{ lineTotal: 8 }] });
    expect(await shop.imports({ 'sales.csv': head, 'lines.csv': items })).toContain('2 unchanged');
  });

  test('without lines keeps those that are stored, and their tax', async () => {
    const shop = newShop();
    await shop.imports({
      'sales.csv': head,
      'lines.csv': csv('number,item,unit price,line tax', '2,Cake,8,1'),
    });
    await shop.imports(sales('2,2026-03-03,9,9'));
    expect(await shop.invoice('2')).toMatchObject({
      status: 'paid',
      subtotal: 8,
      taxTotal: 1,
      items: [{ name: 'Cake' }],
    });
  });

  test('without lines counts the invoices whose stored lines no longer add up', async () => {
    const shop = newShop();
    await shop.imports({ 'sales.csv': head, 'lines.csv': lines('1,Tea,30', '2,Cake,9') });
    const corrected = csv('number,date,tax,total,paid', '1,2026-03-02,0,30,30', '2,2026-03-03,1,12,0');
    expect(await shop.imports(corrected)).toContain(
      'kept from before, do not add up to their total: 1 ("2")',
    );
    expect(await shop.invoice('2')).toMatchObject({ subtotal: 11, taxTotal: 1 });
  });

  test("takes the later file's rows", async () => {
    const shop = newShop();
    await shop.imports({
      'a.csv': head,
      'b.csv': lines('1,Tea,30', '2,Cake,9'),
      'c.csv': sales('1,2026-03-02,35,0'),
      'd.csv': lines('1,Coffee,35'),
    });
    expect(await shop.invoice('1')).toMatchObject({ remaining: 35, items: [{ name: 'Coffee' }] });
    expect((await shop.invoice('2')).items).toMatchObject([{ name: 'Cake' }]);
  });

  test('is refused whole for a line without its invoice', async () => {
    expect(
      await newShop().refuses({ 'sales.csv': head, 'lines.csv': lines('1,Tea,30', '77,Tea,1') }),
    ).toContain('lines.csv row 3, column "number": "77" is in no sales file');
  });
});

describe('a reused number', () => {
  test.each([
    ['another day in one file', { 'a.csv': sales('7,2026-03-02,5,5', '7,2026-03-03,5,5') }, 'a.csv row 3'],
    ['another sign in one file', { 'a.csv': sales('7,2026-03-02,5,', '7,2026-03-02,-5,') }, 'a.csv row 3'],
    [
      'another type in one file',
      { 'a.csv': csv('number,date,total,paid,type', '7,2026-03-02,5,5,Sale', '7,2026-03-02,5,5,Refund') },
      'a.csv row 3',
    ],
    [
      'another day in two',
      { 'a.csv': sales('7,2026-03-02,5,5'), 'b.csv': sales('7,2027-03-02,5,5') },
      'is dated 2026-03-02 in a.csv row 2',
    ],
    [
      'another sign in two',
      { 'a.csv': sales('7,2026-03-02,5,5'), 'b.csv': sales('7,2026-03-02,-5,5') },
      'has the other sign in a.csv row 2',
    ],
  ])('with %s is a fault, even with --force', async (_, files, place) => {
    const fault = await newShop().refuses(files, { force: true });
    expect(fault).toContain(place);
    expect(fault).toContain('"7"');
  });

  test.each([
    ['7,2027-03-02,6,6', 'another day', 6],
    ['7,2026-03-02,-6,6', 'another sign', -6],
  ])('that the store has needs --force: %s', async (row, cause, total) => {
    const shop = newShop();
    await shop.imports(sales('7,2026-03-02,5,5'));
    expect(await shop.refuses(sales(row))).toMatch(new RegExp(`"7".*${cause}.*--force`));
    await shop.imports(sales(row), { force: true });
    expect((await shop.invoice('7')).total).toBe(total);
  });
});

describe('--complete', () => {
  const march = { complete: { from: '2026-03-01', to: '2026-03-31' } };

  test('removes what the files lack, in those days and of their kind; without it the report counts them', async () => {
    const shop = newShop();
    await shop.imports({
      'sales.csv': sales('1,2026-02-28,5,5', '2,2026-03-01,5,5', '3,2026-03-02,5,5', '4,2026-03-03,5,5'),
      'expenses.csv': csv('date,expense amount', '2026-03-02,8'),
    });
    const shorter = sales('2,2026-03-01,5,5', '4,2026-03-03,5,5');
    expect(await shop.imports(shorter)).toMatch(/Kept 1 invoice .* --complete 2026-03-01\.\.2026-03-03/);
    expect(await shop.imports(shorter, march)).not.toContain('Kept');
    expect(await numbers(shop)).toEqual(['1', '2', '4']);
    expect(await shop.list('/expenses')).toHaveLength(1);
  });

  test('does not let a cut-off export empty the books', async () => {
    const shop = newShop();
    await shop.imports(sales(...Array.from({ length: 120 }, (_, n) => `${n},2026-03-02,5,5`)));
    expect(await shop.refuses(sales('1,2026-03-02,5,5'), march)).toContain('--force');
  });
});

test.each(['0', '-', '—', 'N/A', '#N/A', 'NULL', 'None', '\\N'])(
  'a "credit for" of %s leaves a sale a sale',
  async (none) => {
    const shop = newShop();
    await shop.imports(csv('number,date,total,paid,credit for', `1,2026-03-02,10,4,${none}`));
    expect(await shop.invoice('1')).toMatchObject({ total: 10, remaining: 6 });
  },
);

test.each([
  [
    "Rows with another status than their invoice's first row, which decides",
    csv('number,date,line total,paid,status', '1,2026-03-02,5,,Open', '1,,7,,Void', '1,,1,,'),
  ],
  [
    "Rows that repeat an invoice's number, and add nothing to it",
    sales('1,2026-03-02,9,4', '1,2026-03-02,9,4'),
  ],
  [
    'Rows with fewer cells than the header, whose last columns were read as blank',
    csv('number,date,customer,total,paid', '1,2026-03-02,Ali,9,9', '2,2026-03-02,9,4'),
  ],
])('the report names: %s', async (note, file) => {
  expect(await newShop().imports(file)).toContain(`${note}: 1 (sales.csv row 3)`);
});

test('a summary headed by two of our names is not taken for the header', async () => {
  const shop = newShop();
  await shop.imports(csv('Date,Total', '2026-03-02,10', '') + sales('1,2026-03-02,10,4'));
  expect((await shop.invoice('1')).remaining).toBe(6);
});

test("another country's dollar is not taken for the store's in silence", async () => {
  expect(await newShop().imports(sales('1,2026-03-02,US$5,$5'))).not.toContain('marked');
  expect(await newShop({ currency: 'AUD' }).imports(sales('1,2026-03-02,A$5,AU$5'))).not.toContain('marked');
  expect(await newShop({ currency: 'BRL' }).imports(sales('1,2026-03-02,R$5,0'))).not.toContain('marked');
  expect(await newShop().imports(sales('1,2026-03-02,CA$5,0'))).toContain('marked "CA$", read as USD');
  expect(await newShop().refuses(sales('1,2026-03-02,$5,CA$5'))).toContain("another currency's sign");
});
