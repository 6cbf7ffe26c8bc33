// Made-up stores with the names, numbers and amounts that strain a small screen.
import { expense, invoice, storeFile, user } from '../../server/__tests__/support/stores';

export const LONG_TIN = '4321';
export const LONG_NAME = 'Levantine Building Supplies and General Trading Company';
export const LONG_NUMBER = 'A7F3C9E1B2D84F60A5C7E9B1D3F5A7C9E0B24D68';

const long = storeFile(
  { tin: LONG_TIN, name: LONG_NAME },
  {
    users: [user('owner')],
    invoices: [
      invoice('1', '2026-04-14T10:00:00', 1234567890, {
        number: LONG_NUMBER,
        customerName: 'Mediterranean Construction',
        paid: [1000],
        items: [{ name: 'A4 ورق طباعة', qty: 1, unitPrice: 1234567890, lineTotal: 1234567890 }],
      }),
      invoice('2', '2026-04-13T10:00:00', 1250000, { customerName: 'مؤسسة الاتصالات', paid: [1250000] }),
      invoice('3', '2026-04-12T10:00:00', 1250, { customerName: 'Telecommunications' }),
      invoice('4', '2026-04-11T10:00:00', 12, { paid: [12] }),
    ],
    expenses: [
      expense('e1', '2026-04-12T08:00:00', 75, {
        note: 'First line.\nSecond line.\nدفعة عن الفاتورة 750-67-8428',
      }),
    ],
  },
);

const pounds = storeFile(
  { tin: '5679', name: 'Beirut Mobile', currency: 'LBP' },
  {
    users: [user('owner')],
    invoices: [invoice('1', '2026-04-14T10:00:00', 1665000, { customerName: 'Telecommunications' })],
  },
);

export const HARD_STORES = [long, pounds];
