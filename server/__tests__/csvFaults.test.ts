import { MAX_COLUMNS, MAX_ROW_LENGTH, MAX_ROWS } from '../csv/limits';
import { csv, csvShops } from './support/csvShop';

const newShop = csvShops();
const THEIRS = { column: ['number=Bill', 'date=Day', 'total=Sum due', 'paid=Got'] };
const theirs = (...rows) => csv('March sales', '', 'Bill,Day,Sum due,Got,Customer', ...rows);
const GOOD = '1,2026-03-02,5,5,"Two\nlines"';

describe("a fault names the file, the spreadsheet's row, the user's column and the cure", () => {
  test.each([
    ['2,2026-03-02,five,5,', ', column "Sum due": "five" is not an amount; write it like 1250.50'],
    ['2,2026-03-02,5 CR,5,', ', column "Sum due": "5 CR" is marked as a credit or debit; write'],
    ['2,2026-03-02,5,EUR 5,', `, column "Got": "EUR 5" is not in the store's currency; convert it to USD`],
    ['2,2026-03-02,1.250,5,', ', column "Sum due": "1.250" can be read in two ways; add --decimal'],
    ['2,03/04/2026,5,5,', ', column "Day": "03/04/2026" can be read in two ways; add --dates'],
    ['2,46083,5,5,', ', column "Day": "46083" is not a date; in the spreadsheet'],
    ['2,,5,5,', ', column "Day": the cell is blank; the first row of every invoice needs its date'],
    [',2026-03-02,5,5,', ', column "Bill": the cell is blank; every sale and line needs the number'],
    ['1E+15,2026-03-02,5,5,', ', column "Bill": "1E+15" was shortened by a spreadsheet; import'],
    ['2,2026-03-02,,5,', ', column "Sum due": invoice "2" has no total, and no lines to add up; give'],
    [
      '1,2026-03-02,6,5,',
      `, column "Sum due": "6" is another total than number "1" has in row 4. If the column is each line's own, add --column "line total=Sum due"`,
    ],
    ['2,2026-03-02,1,250.00,5,Ali', ' has more cells than the header'],
    ['2,2026-03-02,5,5,"Ali', ': a cell opens a quotation mark and does not end with one; close it'],
  ])('%s', async (row, message) => {
    expect(await newShop().refuses(theirs(GOOD, row), THEIRS)).toContain(`sales.csv row 5${message}`);
  });
});

test.each([
  ['', 'sales.csv is empty'],
  [csv('Bill,Day,Sum due', '1,2026-03-02,5'), /no column for number.*"Bill", "Day", "Sum due".*--column/],
  [csv('number,item,unit price', '1,Tea,5'), /no column for date.*together with a sales file/],
  [csv('number,date,total', '1,2026-03-02,5'), /"paid=.*"balance=.*--paid-in-full/],
  [csv('number,date,total,Total ,total,paid'), 'more than one column named "total"'],
  [csv('number,date,total,paid', '1,13/04/2026,5,5', '2,04/13/2026,5,5'), /both orders.*row 2.*row 3/],
  [csv('number,date,total,paid,tip', '1,2026-03-02,5,5,6'), 'more change and tip than was paid'],
  [csv('number,date,total,paid', '1,2026-03-02,$5,€5'), "another currency's sign"],
  ['number,date,total,paid\n1,2026-03-02,5,5\n2,2026-03-02,1', 'row 3 ends the file with fewer cells'],
])('%j is refused', async (text, cause) => expect(await newShop().refuses(text)).toMatch(cause));

test('a mapping must name one of our columns and one of theirs', async () => {
  const shop = newShop();
  expect(await shop.refuses(theirs(GOOD), { column: ['sum=Got'] })).toContain('one of: number, date');
  expect(await shop.refuses(theirs(GOOD), { column: ['paid=Taken'] })).toContain('no file has that header');
});

test('faults are grouped, and steer no terminal', async () => {
  const rows = Array.from({ length: 500 }, (_, n) => `${n},2026-03-02,\u001b[2J,5,`);
  const fault = await newShop().refuses(theirs(...rows, '600,soon,5,5,'), THEIRS);
  expect(fault.split('\n').slice(1)).toEqual([
    expect.stringMatching(/row 4, .*"\\u001b\[2J" .*, and 499 more like it$/),
    expect.stringContaining('row 504, column "Day"'),
  ]);
});

describe('past a limit', () => {
  const HEADER = 'number,date,total,paid\n';
  const long = 'x'.repeat(2 * MAX_ROW_LENGTH);

  test.each([
    ['one cell', () => `1,2026-03-02,5,${long}`, 'row 2: it is over 1,000,000 characters'],
    ['an unclosed quote', () => `1,"${'a,b\n'.repeat(MAX_ROW_LENGTH)}`, /row 2: .*quotation mark/],
    ['a row just too long', () => `1,2026-03-02,5,5${' '.repeat(MAX_ROW_LENGTH)}\n2`, 'row 2: it is over'],
    ['columns', () => ','.repeat(MAX_COLUMNS), 'row 2: it has over 16,384 columns'],
    ['rows', () => '\n'.repeat(MAX_ROWS), 'at most 1,048,576 rows'],
    ['a number', () => `${'1'.repeat(201)},2026-03-02,5,5\n`, 'over 200 characters'],
  ])('%s is refused', async (_, rows, cause) => {
    expect(await newShop().refuses(HEADER + rows())).toMatch(cause);
  });

  test('an import of too many invoices is refused', async () => {
    const rows = Array.from({ length: 340_000 }, (_, n) => `${n},2026-03-02,5,\n`);
    expect(await newShop().refuses(HEADER + rows.join(''))).toContain('import a shorter period');
  });

  test('files that are too large together are refused', async () => {
    const file = Buffer.alloc(34 * 2 ** 20, ' ').fill(HEADER, 0, HEADER.length);
    expect(await newShop().refuses({ 'a.csv': file, 'b.csv': file, 'c.csv': file })).toContain('over 100 MB');
  });
});

test('a long file shows its progress', async () => {
  const rows = Array.from({ length: 100_000 }, (_, n) => `${n % 10},2026-03-02,1\n`);
  const report = await newShop().imports(`number,date,line total\n${rows.join('')}`, { paidInFull: true });
  expect(report).toMatch(/^100,000 rows read, now in sales\.csv\n.*10 invoices on 2026-03-02: 100,000\.00/s);
});
