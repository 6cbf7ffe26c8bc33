import { csv, csvShops } from './support/csvShop';

const newShop = csvShops();
const expenses = (...rows) => csv('date,type,expense amount,status', ...rows);
const sums = (shop) => shop.get('/totals/expenses');

const RENT = '2026-03-01,Rent,900,';
const FUEL = '2026-03-02,Fuel,20,';

test('an expense has its columns, and one with no amount is left out and reported', async () => {
  const shop = newShop();
  const report = await shop.imports(
    csv(
      'ID,Date,Time,Expense amount,Tax,Type,Method,Cashier,Reference,Note',
      'e1,2026-03-01,09:00,"$1,150.00",150,Rent,Transfer,Sami,0042,=1+1',
      'e2,2026-03-02,,,,Water,,,,',
    ),
  );
  expect(report).toContain('Expenses with a blank amount, left out: 1 (sales.csv row 3)');
  expect((await shop.books()).expenses).toMatchObject([
    {
      id: 'e1',
      date: '2026-03-01T09:00:00+03:00',
      amount: 1150,
      tax: 150,
      type: 'Rent',
      method: 'Transfer',
      issuerName: 'Sami',
      reference: '0042',
      note: '=1+1',
    },
  ]);
});

test('an id lets an expense be edited, and voided with or without its amount', async () => {
  const shop = newShop();
  const withIds = (...rows) => csv('id,date,expense amount,status', ...rows);
  await shop.imports(withIds('a,2026-03-01,1,', 'b,2026-03-01,2,', 'c,2026-03-01,4,'));
  await shop.imports(withIds('a,2026-03-01,10,', 'b,2026-03-01,2,Void', 'c,2026-03-01,,Void'));
  expect(await sums(shop)).toEqual({ count: 1, amount: 10 });
  expect(await shop.refuses(withIds('a,2026-03-01,1,', 'a,2026-03-02,2,'))).toContain('also the id of row 2');
});

describe('with no id', () => {
  test('two equal rows are two expenses, however often they are imported', async () => {
    const shop = newShop();
    await shop.imports(expenses(FUEL, RENT, FUEL));
    const again = await shop.imports({ 'a.csv': expenses(RENT, FUEL, FUEL), 'b.csv': expenses(FUEL, FUEL) });
    expect(again).toContain('0 added, 0 changed, 3 unchanged');
    await shop.imports(expenses(`${FUEL}Void`, FUEL));
    expect(await sums(shop)).toEqual({ count: 2, amount: 920 });
  });

  test.each([
    [{ complete: { from: '2026-03-01', to: '2026-03-02' } }, { count: 2, amount: 970 }],
    [{ force: true }, { count: 3, amount: 1870 }],
  ])('an edited row is a fault, until %j', async (options, expected) => {
    const shop = newShop();
    await shop.imports(expenses(RENT, FUEL));
    const edited = expenses('2026-03-01,Rent,950,', FUEL);
    expect(await shop.refuses(edited)).toMatch(/--complete 2026-03-01\.\.2026-03-02 .* --force/);
    await shop.imports(edited, options);
    expect(await sums(shop)).toEqual(expected);
  });

  test('a row edited between two exports in one group is a fault', async () => {
    const files = { 'old.csv': expenses(RENT, FUEL), 'new.csv': expenses('2026-03-01,Rent,950,', FUEL) };
    expect(await newShop().refuses(files)).toContain('old.csv row 2 is not in new.csv');
  });
});

test('a dash is no id, so one such expense does not replace another', async () => {
  const shop = newShop();
  for (const row of ['-,2026-03-01,900', '-,2026-04-01,950'])
    await shop.imports(csv('id,date,expense amount', row));
  expect(await sums(shop)).toEqual({ count: 2, amount: 1850 });
});
