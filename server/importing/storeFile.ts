import * as z from 'zod';
import { WEEKDAYS } from '../../domain/period';
import { PERMISSIONS } from '../../domain/permissions';
import { currencySchema, emailSchema, MAX_PASSWORD_LENGTH, tinSchema } from '../../domain/session';
import {
  date,
  decimal,
  decimalOrNull,
  decimalOrZero,
  identifier,
  label,
  textOrNull,
  timeZone,
} from './fields';

function optionalList<Item extends z.ZodType>(
  item: Item,
): z.ZodPipe<z.ZodOptional<z.ZodNullable<z.ZodArray<Item>>>, z.ZodType<z.output<Item>[]>> {
  return z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);
}

const permissions = z.array(z.enum(PERMISSIONS));

const store = z.object({
  tin: tinSchema,
  name: label,
  currency: currencySchema,
  timeZone,
  weekStartsOn: z.literal(WEEKDAYS),
  mobileAccess: z.boolean(),
  accessLevel: permissions,
});

const user = z.object({
  id: identifier,
  email: emailSchema,
  password: z.string().max(MAX_PASSWORD_LENGTH, 'is too long').nullish(),
  role: label,
  active: z.boolean(),
  permissions,
});

const payment = z.object({
  id: identifier,
  date,
  amount: decimal,
  method: label,
  issuerId: identifier,
  issuerName: z.string(),
});

const item = z.object({
  name: z.string(),
  qty: decimal,
  unitPrice: decimal,
  discount: decimalOrZero,
  taxRate: decimalOrZero,
  taxAmount: decimalOrZero,
  lineTotal: decimal,
  unitCost: decimalOrNull,
});

const invoice = z.object({
  id: identifier,
  number: identifier,
  date,
  customerName: textOrNull,
  issuerName: z.string(),
  subtotal: decimal,
  taxTotal: decimal,
  total: decimal,
  items: z.array(item),
  returns: z.array(z.object({ itemName: z.string(), qty: decimal, amount: decimal, date })),
  payments: z.array(payment),
});

const expense = payment.extend({ type: label, tax: decimalOrZero, reference: textOrNull, note: textOrNull });

const deletedIds = optionalList(identifier);

export const storeFileSchema = z.object({
  format: z.literal(1),
  store,
  users: optionalList(user),
  invoices: optionalList(invoice),
  expenses: optionalList(expense),
  deleted: z.object({ invoices: deletedIds, expenses: deletedIds, users: deletedIds }).nullish(),
});

/** A store file as the back office writes it. */
export type StoreFileInput = z.input<typeof storeFileSchema>;
export type StoreFile = z.output<typeof storeFileSchema>;
export type FileInvoice = StoreFile['invoices'][number];
export type FilePayment = FileInvoice['payments'][number];
