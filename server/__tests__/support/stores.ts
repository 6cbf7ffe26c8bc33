// Made-up store files that the server's, the app's and the browser's tests share.

/** Tests run as if it were this moment: a Wednesday noon in Riyadh. */
export const NOW = '2026-04-15T09:00:00Z';
export const PASSWORD = 'correct horse 7';
export const ALL = ['view_invoices', 'view_payments', 'view_expenses', 'view_costs'];

export function storeFile(store = {}, rest = {}) {
  const usual = {
    tin: '1234',
    name: 'Corner Market',
    currency: 'USD',
    timeZone: 'Asia/Riyadh',
    weekStartsOn: 0,
  };
  return { format: 1, store: { ...usual, mobileAccess: true, accessLevel: ALL, ...store }, ...rest };
}

export function user(id, permissions = ALL, rest = {}) {
  const role = id === 'owner' ? 'owner' : 'manager';
  return { id, email: `${id}@example.com`, password: PASSWORD, role, active: true, permissions, ...rest };
}

export function payment(id, date, amount, rest = {}) {
  return { id, date, amount, method: 'Cash', issuerId: 'sami', issuerName: 'Sami', ...rest };
}

export function expense(id, date, amount, rest = {}) {
  return payment(id, date, amount, { type: 'Rent', ...rest });
}

/** `paid` and `returned` are amounts, dated with the invoice. */
export function invoice(id, date, total, { paid = [], returned = [], ...rest } = {}) {
  return {
    id,
    number: `INV-${id}`,
    date,
    customerName: null,
    issuerName: 'Sami',
    subtotal: total,
    taxTotal: 0,
    total,
    items: [{ name: 'Flour 25 kg', qty: 1, unitPrice: total, lineTotal: total, unitCost: '31.57' }],
    returns: returned.map((amount) => ({ itemName: 'Flour 25 kg', qty: 1, amount, date })),
    payments: paid.map((amount, index) => payment(`${id}-${index}`, date, amount)),
    ...rest,
  };
}

const RANA = { issuerId: 'rana', issuerName: 'Rana' };

/** April has 3 invoices, 450.00 invoiced and 300.00 paid. March has 60 invoices at one instant. */
export const market = storeFile(
  {},
  {
    users: [
      user('owner'),
      user('manager', ['view_invoices', 'view_payments']),
      user('clerk', ['view_invoices']),
      user('teller', ['view_payments']),
      user('former', ALL, { active: false }),
    ],
    invoices: [
      invoice('1042', '2026-04-15T10:20:00', 100, { paid: [40], customerName: 'Layla Haddad' }),
      invoice('1043', '2026-04-10T11:05:00', 100, { paid: [80], returned: [20] }),
      invoice('1044', '2026-03-31T21:30:00Z', 250, {
        customerName: 'أحمد الخطيب',
        payments: [payment('1044-0', '2026-04-02T09:00:00', 180, { method: 'Card', ...RANA })],
      }),
      ...Array.from({ length: 60 }, (_, index) =>
        invoice(`${300 + index}`, '2026-03-10T12:00:00', 10, { paid: [10] }),
      ),
      invoice('owed', '2026-02-11T09:00:00', 100, {
        paid: [100],
        returned: [20],
        customerName: 'Cedar Café',
      }),
      invoice('refunded', '2026-02-10T09:00:00', 100, {
        paid: [100, -20],
        returned: [20],
        number: '750-67-8428',
      }),
      invoice('1038', '2026-02-04T16:30:00', '412.75', {
        customerName: 'Nour Bakery',
        subtotal: '383.75',
        taxTotal: 29,
        paid: [250],
        returned: [50],
        items: [
          {
            name: 'Flour 25 kg',
            qty: 10,
            unitPrice: 30,
            discount: 10,
            taxRate: 10,
            taxAmount: 29,
            lineTotal: 319,
            unitCost: '22.4',
          },
          { name: 'Olive oil', qty: '7.5', unitPrice: '12.5', lineTotal: '93.75' },
        ],
      }),
      invoice('old', '2024-06-01T10:00:00', 1250, { customerName: 'Harbour Guesthouse' }),
    ],
    expenses: [
      expense('e1', '2026-04-01T09:00:00', 1150, {
        tax: 150,
        reference: '750-67-1',
        note: 'Shop and storeroom',
      }),
      expense('e2', '2026-04-03T09:00:00', 200, { type: ' rent', method: 'Transfer', ...RANA }),
      expense('e3', '2026-04-05T09:00:00', '45.50', { type: 'Fuel' }),
      expense('e4', '2026-04-07T09:00:00', 90, { method: 'cash ' }),
      expense('e5', '2026-04-09T09:00:00', 60, { type: 'Fuel' }),
      expense('e6', '2026-04-08T09:00:00', 5, { type: 'Fuel', method: 'Transfer' }),
      expense('e7', '2026-04-11T09:00:00', 10, { type: 'Repairs' }),
    ],
  },
);

/** Reuses the market's ids and email, with amounts in the billions and long names. */
export const grocery = storeFile(
  { tin: '5678', name: 'بقالة النور للمواد الغذائية والتموينية', currency: 'LBP', weekStartsOn: 6 },
  {
    users: [user('owner')],
    invoices: [
      invoice('1042', '2026-04-12T08:00:00', 9876543210, {
        number: 'B-7',
        customerName: 'Second Store Customer with a Remarkably Long Trading Name and Sons',
        paid: [1234567890],
        returned: [1000000],
      }),
    ],
    expenses: [expense('e1', '2026-04-12T08:00:00', 9876543210, { type: 'Generator' })],
  },
);

export const mobileOff = storeFile({ tin: '9012', mobileAccess: false }, { users: [user('owner')] });
export const newStore = storeFile({ tin: '0007', name: 'New Shop' }, { users: [user('owner')] });

export const STORES = [market, grocery, mobileOff, newStore];
