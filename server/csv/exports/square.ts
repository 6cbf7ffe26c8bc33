import type { ExportDescription } from './ExportDescription';

export const square: ExportDescription = {
  vendor: 'Square',
  shopColumn: 'Location',
  tenderColumns: ['Card', 'Cash', 'Square Gift Card', 'Cash App', 'Other Tender'],
  sales: {
    title: 'Transactions',
    knownBy: ['Transaction ID', 'Total Collected'],
    columns: {
      number: 'Transaction ID',
      date: 'Date',
      time: 'Time',
      type: 'Event Type',
      status: 'Transaction Status',
      tax: 'Tax',
      tip: 'Tip',
      total: 'Total Collected',
      cashier: 'Staff Name',
      customer: 'Customer Name',
    },
  },
  lines: {
    title: 'Item details',
    knownBy: ['Transaction ID', 'Item', 'Net Sales'],
    columns: {
      number: 'Transaction ID',
      item: 'Item',
      quantity: 'Qty',
      discount: 'Discounts',
      'line total': 'Net Sales',
      'line tax': 'Tax',
    },
  },

  figures: (written) => ({
    ...written,
    total: written.total === null ? null : written.total - (written.tip ?? 0n),
  }),

  line: (written) => ({
    ...written,
    discount: -(written.discount ?? 0n),
    lineTotal: written.lineTotal === null ? null : written.lineTotal + (written.tax ?? 0n),
  }),

  isVoided: (item) => item.endsWith('(Voided)'),
};
