// Made-up stores with every kind of figure: credit notes, debts on other dates, and a back office gone silent.
import { expense, invoice, payment, storeFile, user } from '../../server/__tests__/support/stores';

export const FIGURES_TIN = '2468';
export const SILENT_TIN = '1357';

const NOUR = { customerName: 'Nour Bakery' };
const NAMELESS = { issuerId: '', issuerName: '' };

/** April: 762.75 invoiced in 5, and 91.50 returned. 1,052.75 is owed on 3, of which 900.00 from last year. */
const figures = storeFile(
  { tin: FIGURES_TIN },
  {
    exportedAt: '2026-04-15T11:40:00+03:00',
    users: [user('owner'), user('teller', ['view_payments'])],
    invoices: [
      invoice('cn88', '2026-04-15T10:12:00', '-11.50', {
        ...NOUR,
        number: 'CN-88',
        items: [{ name: 'Olive oil', qty: -1, unitPrice: '11.50', lineTotal: '-11.50' }],
      }),
      invoice('4712', '2026-04-14T00:00:00', 100, {
        customerName: 'Hana Darwish',
        issuerName: '',
        taxTotal: 13,
        payments: [payment('4712-0', '2026-04-14T00:00:00', 100, { method: 'Card', ...NAMELESS })],
        items: [
          {
            name: 'Labels',
            qty: 1000,
            unitPrice: '0.0045',
            taxAmount: '0.59',
            lineTotal: '4.50',
            unitCost: '0.003',
          },
        ],
      }),
      invoice('4711', '2026-04-13T09:00:00', 100, {
        customerName: 'Cedar Café',
        paid: [100],
        returned: [20],
      }),
      invoice('cn87', '2026-04-05T09:00:00', -60, { ...NOUR, number: 'CN-87', creditFor: '4709' }),
      invoice('4709', '2026-04-04T19:05:00', '412.75', { ...NOUR, subtotal: 390, taxTotal: 39, paid: [250] }),
      invoice('4688', '2026-04-02T08:40:00', 50, NOUR),
      invoice('4680', '2026-04-01T08:00:00', 100, {
        payments: [payment('4680-0', '2026-04-01T08:00:00', 100, { issuerId: 'sami2' })],
      }),
      invoice('4500', '2026-03-20T12:00:00', 30, { paid: [30] }),
      invoice('4102', '2025-11-09T12:00:00', 900, NOUR),
    ],
    expenses: [expense('e1', '2026-04-03T09:00:00', 200, { method: 'Cheque' })],
  },
);

const silent = storeFile(
  { tin: SILENT_TIN },
  {
    exportedAt: '2026-04-12T15:00:00+03:00',
    users: [user('owner')],
    invoices: [invoice('1', '2026-04-10T10:00:00', 75, { paid: [75] })],
  },
);

export const FIGURE_STORES = [figures, silent];
