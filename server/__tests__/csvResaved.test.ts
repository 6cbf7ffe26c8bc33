// One table, saved in many ways, gives the same books or a message that names the cause.
import Papa from 'papaparse';
import { csvShops } from './support/csvShop';

const newShop = csvShops();

const TABLES = {
  sales: [
    ['Number', 'Date', 'Customer', 'Item', 'Unit price', 'Total', 'Paid', 'Credit for'],
    ['1001', '2026-03-02 16:30', 'Café "Zoë", Ltd', 'Flour;\nfine', '1250.50', '1260.00', '500.00', ''],
    ['1001', '2026-03-02 16:30', 'Café "Zoë", Ltd', 'Salt', '9.50', '1260.00', '500.00', ''],
    ['1002', '2026-03-25 00:05', '', 'Salt', '-9.50', '-9.50', '0.00', '1001'],
  ],
  expenses: [
    ['Date', 'Type', 'Expense amount', 'Tax', 'Note'],
    ['2026-03-02 09:00', 'Rent', '1150.00', '150.00', 'Café "Zoë", Ltd;\nupstairs'],
    ['2026-03-25 12:15', 'Fuel', '45.50', '0.00', ''],
    ['2026-03-25 12:15', 'Fuel', '45.50', '0.00', ''],
    ['2026-03-26 18:00', 'Deposit', '-20.00', '0.00', ''],
  ],
};

const save = (table, settings) => `${Papa.unparse(table, { newline: '\n', ...settings })}\n`;
const matching = (pattern) => (write) => (table) =>
  save(table.map((row) => row.map((cell) => (pattern.test(cell) ? write(cell) : cell))));
const amounts = matching(/^-?\d+\.\d\d$/);
const dates = matching(/^2026-/);
const money = (locale, style) =>
  amounts((cell) =>
    Number(cell).toLocaleString(locale, { minimumFractionDigits: 2, currency: 'USD', ...style }),
  );
const time = (locale, style) =>
  dates((cell) => new Date(`${cell}Z`).toLocaleString(locale, { timeZone: 'UTC', ...style }));
const headed =
  (write) =>
  ([header, ...rows]) =>
    save([header.map(write), ...rows]);

const SAME = {
  semicolons: (table) => save(table, { delimiter: ';' }),
  tabs: (table) => save(table, { delimiter: '\t' }),
  'CRLF and a byte order mark': (table) => `\ufeff${save(table).replaceAll('\n', '\r\n')}`,
  'CR alone': (table) => save(table).replaceAll('\n', '\r'),
  'no last line end': (table) => save(table).slice(0, -1),
  "Excel's hint": (table) => `sep=;\n${save(table, { delimiter: ';' })}`,
  'every cell quoted, with spaces between': (table) => save(table, { quotes: true, delimiter: ' , ' }),
  'spaces in the cells': matching(/^/)((cell) => ` ${cell}\u00a0`),
  'direction marks': matching(/^[\d-]/)((cell) => `\u200f${cell}\u200e`),
  'decomposed accents': (table) => save(table).normalize('NFD'),
  'title rows': (table) => `Corner Market\nFrom,2026-03-01,to,2026-03-31\n\n${save(table)}`,
  'blank rows': (table) => save(table.flatMap((row) => [row, row.map(() => '')])),
  'a total at the foot': (table) => save([...table, table[0].map((_, at) => (at ? '' : 'Total'))]),
  'the header again': (table) => save([...table.slice(0, 2), table[0], ...table.slice(2)]),
  'empty columns at both ends': (table) => save(table.map((row) => ['', ...row, ''])),
  'columns reversed': (table) => save(table.map((row) => row.toReversed())),
  'headers in capitals': headed((name) => name.toUpperCase().replace(' ', '_')),
  'accounting amounts': money('en-US', { style: 'currency', currencySign: 'accounting' }),
  'German amounts': money('de-DE'),
  'French amounts with a code': money('fr-FR', { style: 'currency', currencyDisplay: 'code' }),
  'Arabic amounts': money('ar-EG'),
  'a minus after': amounts((cell) => cell.replace(/^-(.*)/, '$1-')),
  'invoice numbers with thousands marks': matching(/^100\d$/)((cell) => Number(cell).toLocaleString('en')),
  'American dates': time('en-US', { dateStyle: 'short', timeStyle: 'short' }),
  'British dates': time('en-GB'),
  'German dates': time('de-DE'),
  'Arabic dates': time('ar-EG'),
  'Mexican dates': time('es-MX', { dateStyle: 'short', timeStyle: 'short', hour12: true }),
  'named months': time('en-US', { dateStyle: 'long', timeStyle: 'short' }),
};

const REFUSED = {
  'windows-1252': [(table) => Buffer.from(save(table), 'latin1'), '--encoding'],
  'UTF-16': [(table) => Buffer.from(`\ufeff${save(table)}`, 'utf16le'), '--encoding'],
  'bars between the cells': [(table) => save(table, { delimiter: '|' }), 'commas, semicolons or tabs'],
  'no header': [(table) => save(table.slice(1)), /no column for|no header/],
  'dates as serial numbers': [dates(() => '46083.6875'), 'date format'],
  'dates in either order': [dates(() => '3/4/2026'), '--dates'],
  'amounts with two meanings': [amounts(() => '1,250'), '--decimal'],
  'columns too narrow': [amounts(() => '#####'), 'not an amount'],
  'decimal commas, unquoted': [(table) => save(table).replace(/(\d)\.(\d)/g, '$1,$2'), 'more cells'],
  'cut off in the last row': [(table) => save(table).replace(/,[^,]*,[^,]*$/, ''), 'cut off'],
};

describe.each(Object.entries(TABLES))('%s', (_, table) => {
  let shop;
  let books;
  beforeAll(async () => {
    shop = newShop();
    await shop.imports(save(table));
    books = await shop.books();
  });

  test.each(Object.entries(SAME))('with %s are the same', async (_, resave) => {
    const count = books.invoices.length + books.expenses.length;
    expect(await shop.imports(resave(table))).toContain(`0 added, 0 changed, ${count} unchanged`);
  });

  test.each(Object.entries(REFUSED))('with %s are refused', async (_, [resave, cause]) => {
    expect(await newShop().refuses(resave(table))).toMatch(cause);
  });
});
