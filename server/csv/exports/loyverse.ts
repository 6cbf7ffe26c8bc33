import { divideExact, magnitude, ONE } from '../../../domain/money';
import type { ExportDescription } from './ExportDescription';

export const loyverse: ExportDescription = {
  vendor: 'Loyverse',
  shopColumn: 'Store',
  sales: {
    title: 'Receipts',
    knownBy: ['Receipt number', 'Total collected'],
    columns: {
      number: 'Receipt number',
      date: 'Date',
      type: 'Receipt type',
      status: 'Status',
      subtotal: 'Net sales',
      tax: 'Taxes',
      tip: 'Tips',
      total: 'Total collected',
      method: 'Payment type',
      cashier: 'Cashier name',
      customer: 'Customer name',
    },
  },
  lines: {
    title: 'Receipts by item',
    knownBy: ['Receipt number', 'Item', 'Net sales'],
    columns: {
      number: 'Receipt number',
      item: 'Item',
      quantity: 'Quantity',
      discount: 'Discounts',
      'line total': 'Net sales',
      'line tax': 'Taxes',
      'unit cost': 'Cost of goods',
    },
  },

  figures(written) {
    if (written.total === null) return written;
    const total = written.total - (written.tip ?? 0n);
    const { tax } = written;
    if (tax === null) return { ...written, total };
    // Added tax is what the total has beyond Net sales, give or take cash rounding. Included tax is inside both.
    const beyond = written.subtotal === null ? tax : total - written.subtotal;
    const isTaxAdded = magnitude(beyond - tax) < magnitude(beyond);
    return { ...written, total, subtotal: isTaxAdded ? total - tax : total };
  },

  line(written, sale) {
    const { lineTotal, tax, unitCost: costOfLine } = written;
    const quantity = written.quantity ?? ONE;
    const addedTax = sale.subtotal === sale.total ? 0n : (tax ?? 0n);
    return {
      ...written,
      lineTotal: lineTotal === null ? null : lineTotal + addedTax,
      unitCost: costOfLine && quantity ? divideExact(costOfLine, quantity) : null,
    };
  },
};
