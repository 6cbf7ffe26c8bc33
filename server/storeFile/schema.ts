import * as z from 'zod';
import { PERMISSIONS } from '../../domain/permissions';
import { emailSchema } from '../../domain/session';
import {
  currency,
  date,
  decimal,
  decimalOrNull,
  decimalOrZero,
  flag,
  identifier,
  label,
  labelOrBlank,
  password,
  textOrBlank,
  textOrNull,
  timeZone,
  tin,
  weekday,
} from './fields';

/** A list that must be there, and may be null for empty. */
function lines<Item extends z.ZodType>(
  item: Item,
): z.ZodPipe<z.ZodNullable<z.ZodArray<Item>>, z.ZodType<z.output<Item>[]>> {
  return z
    .array(item)
    .nullable()
    .transform((items) => items ?? []);
}

const permissions = z.array(z.enum(PERMISSIONS));

export const format = z.literal([1, '1']);

export const store = z.object({
  tin,
  name: label.optional(),
  currency: currency.optional(),
  timeZone: timeZone.optional(),
  weekStartsOn: weekday.optional(),
  mobileAccess: flag.optional(),
  accessLevel: permissions.optional(),
});

export const user = z.object({
  id: identifier,
  email: emailSchema,
  password,
  role: label,
  active: flag,
  permissions,
});

export const payment = z.object({
  id: identifier,
  date,
  amount: decimal,
  method: labelOrBlank,
  issuerId: labelOrBlank,
  issuerName: textOrBlank,
});

export const item = z.object({
  name: textOrBlank,
  qty: decimal,
  unitPrice: decimal,
  discount: decimalOrZero,
  taxRate: decimalOrZero,
  taxAmount: decimalOrZero,
  lineTotal: decimal,
  unitCost: decimalOrNull,
});

export const returnLine = z.object({ itemName: textOrBlank, qty: decimal, amount: decimal, date });

export const invoice = z.object({
  id: identifier,
  number: identifier,
  date,
  customerName: textOrNull,
  issuerName: textOrBlank,
  subtotal: decimal,
  taxTotal: decimal,
  total: decimal,
  items: lines(item),
  returns: lines(returnLine),
  payments: lines(payment),
});

export const expense = payment.extend({
  type: label,
  tax: decimalOrZero,
  reference: textOrNull,
  note: textOrNull,
});

export const days = z.object({ from: z.iso.date(), to: z.iso.date() }).refine(({ from, to }) => from <= to);

/** Back offices use these names for other things too, so one of another shape is reported, and is no fault. */
export const LOOSE = {
  exportedAt: date,
  status: label,
  type: label,
  creditFor: identifier,
  completeUsers: flag,
  completeRecords: z.union([flag, days]),
};

const status = LOOSE.status.nullish();
export const wholeInvoice = invoice.extend({
  status,
  type: LOOSE.type.nullish(),
  creditFor: LOOSE.creditFor.nullish(),
});
export const wholeExpense = expense.extend({ status });

export const complete = z
  .object({ users: LOOSE.completeUsers, invoices: LOOSE.completeRecords, expenses: LOOSE.completeRecords })
  .partial();

const ids = z.array(identifier).nullish();
export const deleted = z.strictObject({ users: ids, invoices: ids, expenses: ids });

/** The whole file. It is read a record at a time, with the parts above. */
export const storeFileSchema = z.object({
  format,
  exportedAt: LOOSE.exportedAt.nullish(),
  store,
  complete: complete.nullish(),
  users: z.array(user).nullish(),
  invoices: z.array(wholeInvoice).nullish(),
  expenses: z.array(wholeExpense).nullish(),
  deleted: deleted.nullish(),
});

/** A store file as the back office writes it. */
export type StoreFileInput = z.input<typeof storeFileSchema>;
