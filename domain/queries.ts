import * as z from 'zod';
import { type Status, STATUSES } from './balance';
import { type DayRange, MAX_PERIOD_DAYS, rangeFault } from './period';
import { LOOKUP_KINDS } from './records';

export const PAGE_SIZE = 25;
export const MAX_SEARCH_LENGTH = 200;

const daySchema = z.iso.date({ error: 'must be a date written YYYY-MM-DD', abort: true });
const anyStatus = `(${STATUSES.join('|')})`;

const RANGE_FAULTS = {
  reversed: 'from must be on or before to',
  tooLong: `a period covers at most ${MAX_PERIOD_DAYS} days`,
};

function checkRange({ from, to }: Partial<DayRange>, context: z.RefinementCtx): void {
  if (from && to) {
    const fault = rangeFault({ from, to });
    if (fault) context.addIssue(RANGE_FAULTS[fault]);
  } else if (from || to) {
    context.addIssue('from and to must be given together');
  }
}

export const summaryQuerySchema = z.object({ from: daySchema, to: daySchema }).superRefine(checkRange);

const listQuerySchema = z
  .object({
    from: daySchema.optional(),
    to: daySchema.optional(),
    cursor: z.string().max(2000).optional(),
    limit: z.coerce.number().int().min(1).max(100).default(PAGE_SIZE),
  })
  .superRefine(checkRange);
export type ListQuery = z.infer<typeof listQuerySchema>;

export const invoiceQuerySchema = listQuerySchema.safeExtend({
  q: z.string().max(MAX_SEARCH_LENGTH).optional(),
  status: z
    .string()
    .regex(
      new RegExp(`^${anyStatus}(,${anyStatus})*$`),
      `must be ${STATUSES.join(', ')}, or several joined by commas`,
    )
    .transform((text): Status[] => STATUSES.filter((status) => text.split(',').includes(status)))
    .optional(),
  hasReturns: z
    .enum(['true', 'false'])
    .transform((text) => text === 'true')
    .optional(),
});
export type InvoiceQuery = z.infer<typeof invoiceQuerySchema>;

const optionSchema = z.string().max(400).optional();

export const paymentQuerySchema = listQuerySchema.safeExtend({ method: optionSchema, issuer: optionSchema });
export type PaymentQuery = z.infer<typeof paymentQuerySchema>;

export const expenseQuerySchema = paymentQuerySchema.safeExtend({ type: optionSchema });
export type ExpenseQuery = z.infer<typeof expenseQuerySchema>;

export const lookupQuerySchema = z.object({ kind: z.enum(LOOKUP_KINDS) });
export const recordPathSchema = z.object({ id: z.string() });
