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

const periodSchema = z
  .object({ from: daySchema.optional(), to: daySchema.optional() })
  .superRefine(checkRange);

export const invoiceFiltersSchema = periodSchema.safeExtend({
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
export type InvoiceFilters = z.infer<typeof invoiceFiltersSchema>;

const optionSchema = z.string().max(400).optional();

export const paymentFiltersSchema = periodSchema.safeExtend({ method: optionSchema, issuer: optionSchema });
export const expenseFiltersSchema = paymentFiltersSchema.safeExtend({ type: optionSchema });
export type CashFilters = z.infer<typeof expenseFiltersSchema>;

const paging = {
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(PAGE_SIZE),
};
export type ListQuery = Partial<DayRange> & { cursor?: string; limit: number };

export const invoiceQuerySchema = invoiceFiltersSchema.safeExtend(paging);
export const paymentQuerySchema = paymentFiltersSchema.safeExtend(paging);
export const expenseQuerySchema = expenseFiltersSchema.safeExtend(paging);

export const lookupQuerySchema = z.object({
  kind: z.enum(LOOKUP_KINDS),
  list: z.enum(['payments', 'expenses']).optional(),
});
export type LookupQuery = z.infer<typeof lookupQuerySchema>;

export const recordPathSchema = z.object({ id: z.string() });
