// Made-up rows, under the headers of each till that needs no mapping.
import { csv, csvShops } from './support/csvShop';

const newShop = csvShops();

describe('Loyverse', () => {
  const receipts = csv(
    'Date,Receipt number,Receipt type,Net sales,Taxes,Tips,Total collected,Cost of goods,Payment type,Store,Cashier name,Customer name,Status',
    '20/05/2026 09:00,2-1,Sale,12.00,0.00,0.00,12.00,3.00,Cash,Pier,Hala,,Closed',
    '04/05/2026 10:00,2-2,Sale,23.00,3.00,0.00,23.00,0.00,"Cash, Card",Pier,Hala,Omar,Closed',
    '04/05/2026 11:00,2-3,Sale,40.00,6.00,4.00,50.00,16.00,Card,Pier,Hala,,Closed',
    '21/05/2026 12:00,2-4,Refund,-6.00,-0.00,0.00,-6.00,-1.50,Cash,Pier,Hala,,Closed',
    '21/05/2026 13:00,2-5,Sale,99.00,0.00,0.00,99.00,9.00,Cash,Pier,Hala,,Cancelled',
  );
  const byItem = csv(
    'Date,Receipt number,Item,Quantity,Gross sales,Discounts,Net sales,Cost of goods,Taxes,Store,Status',
    '20/05/2026 09:00,2-1,Juice,1.000,6.00,0.00,6.00,1.50,0.00,Pier,Closed',
    '20/05/2026 09:00,2-1,Juice,1.000,6.00,0.00,6.00,1.50,0.00,Pier,Closed',
    '04/05/2026 10:00,2-2,Salad,1.000,23.00,0.00,23.00,0.00,3.00,Pier,Closed',
    '04/05/2026 11:00,2-3,Fish,4.000,48.00,8.00,40.00,16.00,6.00,Pier,Closed',
    '21/05/2026 12:00,2-4,Juice,-1.000,-6.00,-0.00,-6.00,-1.50,-0.00,Pier,Closed',
    '21/05/2026 13:00,2-5,Feast,1.000,99.00,0.00,99.00,9.00,0.00,Pier,Cancelled',
  );

  test('is read with its taxes, tips, costs, refunds and cancellations', async () => {
    const shop = newShop();
    expect(await shop.imports({ 'items.csv': byItem, 'receipts.csv': receipts })).not.toContain('add up');
    const { summary, invoices } = await shop.books();
    expect(summary).toMatchObject({ totalInvoiced: 81, totalReturned: 6, totalPayments: 75, totalOwed: 0 });
    expect(invoices).toMatchObject([
      { number: '2-4', total: -6, paid: -6, items: [{ qty: -1, unitPrice: 6, unitCost: 1.5 }] },
      { number: '2-1', issuerName: 'Hala', items: [{ lineTotal: 6 }, { lineTotal: 6 }] },
      {
        number: '2-3',
        date: '2026-05-04T11:00:00+03:00',
        subtotal: 40,
        total: 46,
        paid: 46,
        taxIncluded: false,
        items: [{ unitPrice: 12, discount: 8, lineTotal: 46, unitCost: 4 }],
      },
      {
        number: '2-2',
        total: 23,
        taxIncluded: true,
        items: [{ lineTotal: 23, unitCost: null }],
        payments: [{ amount: 23, method: 'Cash, Card' }],
      },
    ]);
  });

  test('tells added tax from included where only the lines have Taxes', async () => {
    const shop = newShop();
    await shop.imports({ 'receipts.csv': receipts.replace('Taxes', 'Other'), 'items.csv': byItem });
    expect(await shop.invoice('2-2')).toMatchObject({
      taxTotal: 3,
      taxIncluded: true,
      items: [{ lineTotal: 23 }],
    });
    expect(await shop.invoice('2-3')).toMatchObject({
      subtotal: 40,
      taxTotal: 6,
      items: [{ lineTotal: 46 }],
    });
  });

  test('refuses lines without receipts, and several shops', async () => {
    const shop = newShop();
    expect(await shop.refuses(byItem)).toContain('together with "Receipts"');
    expect(await shop.refuses(receipts.replace('Pier', 'Mall'))).toContain('several shops: "Mall", "Pier"');
  });
});

describe('Square', () => {
  const transactions = csv(
    'Date,Time,Time Zone,Service Charges,Net Sales,Tax,Tip,Total Collected,Card,Cash,Other Tender,Net Total,Transaction ID,Staff Name,Event Type,Location',
    '2026-05-01,09:00:00,Arizona,$5.00,"$1,205.00",$96.00,$0.00,"$1,301.00","$1,301.00",$0.00,$0.00,"$1,260.00",aa,Jo,Payment,Main',
    '2026-05-02,10:00:00,Arizona,$0.00,$50.00,$0.00,$7.00,$57.00,$20.00,$37.00,$0.00,$56.00,bb,Jo,Payment,Main',
    '2026-05-03,11:00:00,Arizona,$0.00,$30.00,$0.00,$0.00,$30.00,$0.00,$0.00,$12.00,$30.00,cc,Jo,Payment,Main',
    '2026-05-04,12:00:00,Arizona,$0.00,($15.00),$0.00,$0.00,($15.00),($15.00),$0.00,$0.00,($14.60),dd,Jo,Refund,Main',
  );
  const items = csv(
    'Date,Time,Item,Qty,Gross Sales,Discounts,Net Sales,Tax,Transaction ID,Location',
    '2026-05-01,09:00:00,Desk,2.0,"$1,300.00",-$100.00,"$1,200.00",$96.00,aa,Main',
    '2026-05-01,09:00:00,Lamp (Voided),1.0,$40.00,$0.00,$40.00,$0.00,aa,Main',
  );

  test('is read with its tenders, tips, discounts, refunds and voided lines', async () => {
    const shop = newShop();
    expect(await shop.imports({ 'a.csv': transactions, 'b.csv': items })).toContain(
      'Voided lines, left out: 1',
    );
    const { summary, invoices } = await shop.books();
    expect(summary).toMatchObject({
      totalInvoiced: 1381,
      totalReturned: 15,
      totalPayments: 1366,
      totalOwed: 0,
    });
    const tenders = ({ payments }) =>
      Object.fromEntries(payments.map(({ method, amount }) => [method, amount]));
    expect(invoices.map(tenders)).toEqual([
      { Card: -15 },
      { 'Other Tender': 12, '': 18 },
      { Card: 20, Cash: 30 },
      { Card: 1301 },
    ]);
    expect(invoices.at(-1)).toMatchObject({
      date: '2026-05-01T09:00:00+03:00',
      taxTotal: 96,
      items: [{ name: 'Desk', unitPrice: 650, discount: 100, lineTotal: 1296 }],
    });
  });

  test('drops the stored lines of a sale whose every line is now voided', async () => {
    const voided = items.replace('Desk', 'Desk (Voided)').replace('$0.00,aa', '$0.00,');
    const shop = newShop();
    await shop.imports({ 'a.csv': transactions, 'b.csv': items });
    await shop.imports({ 'a.csv': transactions, 'b.csv': voided });
    expect((await shop.invoice('aa')).items).toEqual([]);
  });

  test('refuses lines without transactions, and several shops', async () => {
    const shop = newShop();
    expect(await shop.refuses(items)).toContain('together with "Transactions"');
    expect(await shop.refuses(transactions.replace('Main', 'Dock'))).toContain('"Dock", "Main"');
  });
});
