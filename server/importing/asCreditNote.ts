import type { InvoiceRecord } from './Delivery';

/** A credit note as the books keep it: one that was written in positive amounts has its signs turned. */
export function asCreditNote(invoice: InvoiceRecord): InvoiceRecord {
  if (invoice.total <= 0n) return invoice;
  return {
    ...invoice,
    subtotal: -invoice.subtotal,
    taxTotal: -invoice.taxTotal,
    total: -invoice.total,
    items:
      invoice.items?.map((item) => ({
        ...item,
        qty: -item.qty,
        discount: -item.discount,
        taxAmount: -item.taxAmount,
        lineTotal: -item.lineTotal,
      })) ?? null,
    payments: invoice.payments.map((payment) => ({ ...payment, amount: -payment.amount })),
  };
}
