// Imports that change the market's books, for the tests of freshness under the presets and in the browser.
import { ALL, invoice, payment, storeFile, user } from '../../../server/__tests__/support/stores';

/** INV-1042, with its last 60.00 paid. */
export const settled1042 = invoice('1042', '2026-04-15T10:20:00', 100, {
  paid: [40, 60],
  customerName: 'Layla Haddad',
});

/** A payment, a void and a new invoice. April then has 3 invoices, 850.00 invoiced and 280.00 paid. */
export const busyHour = storeFile(
  {},
  { invoices: [settled1042, invoice('1045', '2026-04-15T11:30:00', 500)], deleted: { invoices: ['1043'] } },
);

export const ownerWithout = (permission) =>
  storeFile(
    {},
    {
      users: [
        user(
          'owner',
          ALL.filter((held) => held !== permission),
        ),
      ],
    },
  );

/** With the market's own 3, April has 76 payments. The few by voucher stand late in the first page. */
export const manyPayments = storeFile(
  {},
  {
    invoices: Array.from({ length: 73 }, (_, index) => {
      const date = new Date(Date.parse('2026-04-14T12:00:00Z') - index * 600_000).toISOString();
      const method = index >= 19 && index < 24 ? 'Voucher' : 'Cash';
      return invoice(`${2000 + index}`, date, 5, { payments: [payment(`p${index}`, date, 5, { method })] });
    }),
  },
);

/** Opened in dollars by mistake, and with no records yet, so that its currency can still be corrected. */
export const correctedShop = storeFile(
  { tin: '0007', name: 'New Shop', currency: 'LBP' },
  { invoices: [invoice('1', '2026-04-15T10:00:00', 4_500_000)] },
);
