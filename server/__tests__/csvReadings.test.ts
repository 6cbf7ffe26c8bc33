// How dates, decimal marks and a back office's own headers are settled, and remembered.
import { csv, csvShops } from './support/csvShop';

const newShop = csvShops();
const sales = (...rows) => csv('number;date;total;paid', ...rows);
const latin1 = (text) => Buffer.from(text, 'latin1');

test('the mapping and the options are remembered, for that store and header row alone', async () => {
  const shop = newShop();
  const till = (row) => latin1(csv('Reçu;Jour;Somme', row));
  await shop.imports(till('1;03/04/2026;1,250'), {
    column: ['number=Reçu', 'date=Jour', 'total=Somme'],
    encoding: 'windows-1252',
    dates: 'month-first',
    decimal: 'comma',
    paidInFull: true,
  });
  const next = till('2;05/06/2026;2,500');
  await shop.imports(next);
  expect(await shop.invoice('2')).toMatchObject({ date: '2026-05-06T00:00:00+03:00', total: 2.5, paid: 2.5 });
  expect(await newShop().refuses(next)).toContain('--encoding');
  expect(await shop.refuses(csv('Reçu;Jour;Somme;Caisse', '3;2026-05-06;2;1'))).toContain('--column');
});

test('a later --column corrects what was remembered, and a refused import remembers nothing', async () => {
  const shop = newShop();
  const file = csv('number,date,total,Open', '1,2026-03-02,10,3');
  await shop.refuses(`${file}2,soon,10,3\n`, { column: ['paid=Open'] });
  expect(await shop.refuses(file)).toContain('does not say what was paid');
  await shop.imports(file, { column: ['paid=Open'] });
  await shop.imports(file, { column: ['balance=Open'] });
  await shop.imports(file);
  expect((await shop.invoice('1')).remaining).toBe(3);
});

test("the files' own dates settle their order, ahead of --dates, and it is remembered", async () => {
  const shop = newShop();
  const files = { 'a.csv': sales('1;03/04/2026;5;5'), 'b.csv': sales('2;13/04/2026;5;5') };
  await shop.imports(files, { dates: 'month-first' });
  await shop.imports(sales('3;05/04/2026;5;5'));
  expect((await shop.list('/invoices')).map(({ date }) => date.slice(5, 10))).toEqual([
    '04-13',
    '04-05',
    '04-03',
  ]);
});

test.each([
  ['its column', ['1;2026-03-02;1,250;0.5', '2;2026-03-02;7,5;0'], 'point', 1.25],
  ['its file', ['1;2026-03-02;1,250;0.5'], 'comma', 1250],
  ['--decimal', ['1;2026-03-02;1,250;0'], 'comma', 1.25],
])('an amount with two meanings follows %s', async (_, rows, decimal, total) => {
  const shop = newShop();
  await shop.imports(sales(...rows), { decimal });
  expect((await shop.invoice('1')).total).toBe(total);
});

test('windows-1252 keeps its euro sign and its apostrophe', async () => {
  const shop = newShop({ currency: 'EUR' });
  const file = latin1(csv('number,date,customer,total,paid', '1,2026-03-02,O\x92Neil,\x805,0'));
  await shop.imports(file, { encoding: 'windows-1252' });
  expect(await shop.invoice('1')).toMatchObject({ customerName: 'O’Neil', total: 5 });
});

test("one header can be the total in a sales file, and the line's total in its lines", async () => {
  const shop = newShop();
  const files = (number) => ({
    'bills.csv': csv('number,date,Amount,paid', `${number},2026-03-02,10,4`),
    'lines.csv': csv('number,date,What,Amount', `${number},2026-03-02,Tea,3`, `${number},2026-03-02,Cake,7`),
  });
  await shop.imports(files(1), { column: ['total=Amount', 'line total=Amount', 'item=What'] });
  await shop.imports(files(2));
  for (const number of ['1', '2'])
    expect(await shop.invoice(number)).toMatchObject({
      remaining: 6,
      items: [{ lineTotal: 3 }, { lineTotal: 7 }],
    });
});
