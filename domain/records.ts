import * as z from 'zod';
import { STATUSES } from './balance';

/** The store's wall-clock time, with its offset at that instant. */
const dateSchema = z.iso.datetime({ offset: true });

export const summarySchema = z.object({
  period: z.object({ from: z.iso.date(), to: z.iso.date() }),
  invoiceCount: z.int().nullable(),
  totalInvoiced: z.number().nullable(),
  totalReturned: z.number().nullable(),
  netInvoiced: z.number().nullable(),
  /** These two are of all dates, whatever the period. */
  owingCount: z.int().nullable(),
  totalOwed: z.number().nullable(),
  totalPayments: z.number().nullable(),
  totalExpenses: z.number().nullable(),
});
export type Summary = z.infer<typeof summarySchema>;

const cashMovementSchema = z.object({
  id: z.string(),
  date: dateSchema,
  amount: z.number(),
  method: z.string(),
  issuerId: z.string(),
  issuerName: z.string(),
});
/** What a payment and an expense have in common. */
export type CashMovement = z.infer<typeof cashMovementSchema>;

const paymentSchema = cashMovementSchema.extend({ invoiceId: z.string(), invoiceNumber: z.string() });
export type Payment = z.infer<typeof paymentSchema>;

export const expenseSchema = cashMovementSchema.extend({
  type: z.string(),
  tax: z.number(),
  reference: z.string().nullable(),
  note: z.string().nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;

const invoiceSummarySchema = z.object({
  id: z.string(),
  number: z.string(),
  date: dateSchema,
  customerName: z.string().nullable(),
  total: z.number(),
  paid: z.number(),
  remaining: z.number(),
  overpaid: z.number(),
  status: z.enum(STATUSES),
  hasReturns: z.boolean(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

const invoiceItemSchema = z.object({
  name: z.string(),
  qty: z.number(),
  unitPrice: z.number(),
  discount: z.number(),
  taxRate: z.number(),
  taxAmount: z.number(),
  lineTotal: z.number(),
  unitCost: z.number().nullable(),
});
export type InvoiceItem = z.infer<typeof invoiceItemSchema>;

const returnLineSchema = z.object({
  itemName: z.string(),
  qty: z.number(),
  amount: z.number(),
  date: dateSchema,
});
export type ReturnLine = z.infer<typeof returnLineSchema>;

const invoiceLinkSchema = z.object({ id: z.string(), number: z.string() });
const creditNoteLinkSchema = invoiceLinkSchema.extend({ date: dateSchema, amount: z.number() });
export type CreditNoteLink = z.infer<typeof creditNoteLinkSchema>;

export const invoiceSchema = invoiceSummarySchema.extend({
  issuerName: z.string(),
  subtotal: z.number(),
  taxTotal: z.number(),
  taxIncluded: z.boolean(),
  adjustment: z.number(),
  returnedTotal: z.number(),
  creditFor: invoiceLinkSchema.nullable(),
  creditNotes: z.array(creditNoteLinkSchema),
  items: z.array(invoiceItemSchema),
  returns: z.array(returnLineSchema),
  payments: z.array(paymentSchema),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const LOOKUP_KINDS = ['method', 'type', 'issuer'] as const;
export type LookupKind = (typeof LOOKUP_KINDS)[number];

export const lookupsSchema = z.array(
  z.object({ id: z.string(), label: z.string(), kind: z.enum(LOOKUP_KINDS) }),
);
export type Lookup = z.infer<typeof lookupsSchema>[number];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const invoicePageSchema = pageSchema(invoiceSummarySchema);
export const paymentPageSchema = pageSchema(paymentSchema);
export const expensePageSchema = pageSchema(expenseSchema);

/** The count and sum of all that a list holds under its filters. */
export const listTotalsSchema = z.object({ count: z.int(), amount: z.number() });
export type ListTotals = z.infer<typeof listTotalsSchema>;

/** `count` and `amount` leave out credit notes, whose own amount is positive. */
export const invoiceTotalsSchema = listTotalsSchema.extend({
  creditNoteCount: z.int(),
  creditNoteAmount: z.number(),
  remaining: z.number(),
});
export type InvoiceTotals = z.infer<typeof invoiceTotalsSchema>;
