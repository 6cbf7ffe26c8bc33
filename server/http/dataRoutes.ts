import type { Database } from 'better-sqlite3';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { errorReplySchema } from '../../domain/errors';
import { AS_OF_HEADER, REVISION_HEADER } from '../../domain/freshness';
import { LIST_PERMISSION, type Permission, PERMISSIONS_HEADER } from '../../domain/permissions';
import {
  expenseFiltersSchema,
  expenseQuerySchema,
  invoiceFiltersSchema,
  invoiceQuerySchema,
  lookupQuerySchema,
  paymentFiltersSchema,
  paymentQuerySchema,
  recordPathSchema,
  summaryQuerySchema,
} from '../../domain/queries';
import {
  expensePageSchema,
  expenseSchema,
  invoicePageSchema,
  invoiceSchema,
  invoiceTotalsSchema,
  listTotalsSchema,
  lookupsSchema,
  paymentPageSchema,
  summarySchema,
} from '../../domain/records';
import type { Account } from '../auth/accounts';
import type { Gate } from '../auth/Gate';
import { listExpenses, readExpense } from '../records/expenses';
import { readInvoice } from '../records/invoiceDetail';
import { listInvoices } from '../records/invoiceList';
import { listLookups } from '../records/lookups';
import { listPayments } from '../records/payments';
import { readSummary } from '../records/summary';
import { cashTotals, readInvoiceTotals } from '../records/totals';
import { Refusal } from '../Refusal';
import { BEARER_SECURITY, bearerOf } from './bearer';

interface DataRoute<Input, Output> {
  summary: string;
  /** Null where any account may ask, and `read` itself withholds. */
  needs: Permission | null;
  /** The path's parameters where it has any, and otherwise the query string. */
  input: z.ZodType<Input>;
  output: z.ZodType<Output>;
  read: (db: Database, account: Account, input: Input) => Output;
}

export function addDataRoutes(app: FastifyInstance, db: Database, gate: Gate): void {
  function get<Input, Output>(
    path: string,
    { summary, needs, input, output, read }: DataRoute<Input, Output>,
  ): void {
    const inPath = path.includes(':');
    // One snapshot for the account and its records, so a reply never straddles an import.
    const answer = db.transaction((request: FastifyRequest, reply: FastifyReply): Output => {
      const account = gate.reader(bearerOf(request));
      reply.header(PERMISSIONS_HEADER, account.permissions.join(',') || 'none');
      reply.header(REVISION_HEADER, account.revision);
      if (account.asOf !== null) reply.header(AS_OF_HEADER, account.clock.write(account.asOf));
      if (needs && !account.permissions.includes(needs))
        throw new Refusal('no_permission', `This needs ${needs}.`);
      if (request.validationError) throw request.validationError;
      return read(db, account, (inPath ? request.params : request.query) as Input);
    });
    const schema = {
      summary,
      security: BEARER_SECURITY,
      [inPath ? 'params' : 'querystring']: input,
      response: { 200: output, default: errorReplySchema },
    };
    app.get(path, { schema, attachValidation: true }, (request, reply) => answer(request, reply));
  }

  get('/summary', {
    summary: "A period's totals; a figure that the account may not see is null",
    needs: null,
    input: summaryQuerySchema,
    output: summarySchema,
    read: readSummary,
  });
  get('/invoices', {
    summary: 'Invoices, newest first',
    needs: LIST_PERMISSION.invoices,
    input: invoiceQuerySchema,
    output: invoicePageSchema,
    read: listInvoices,
  });
  get('/invoices/:id', {
    summary: 'An invoice; unitCost needs view_costs, and payments need view_payments',
    needs: LIST_PERMISSION.invoices,
    input: recordPathSchema,
    output: invoiceSchema,
    read: readInvoice,
  });
  get('/payments', {
    summary: 'Payments and refunds, newest first',
    needs: LIST_PERMISSION.payments,
    input: paymentQuerySchema,
    output: paymentPageSchema,
    read: listPayments,
  });
  get('/expenses', {
    summary: 'Expenses, newest first',
    needs: LIST_PERMISSION.expenses,
    input: expenseQuerySchema,
    output: expensePageSchema,
    read: listExpenses,
  });
  get('/expenses/:id', {
    summary: 'An expense',
    needs: LIST_PERMISSION.expenses,
    input: recordPathSchema,
    output: expenseSchema,
    read: readExpense,
  });
  get('/totals/invoices', {
    summary: 'The count and sum of all that the invoice list holds under these filters',
    needs: LIST_PERMISSION.invoices,
    input: invoiceFiltersSchema,
    output: invoiceTotalsSchema,
    read: readInvoiceTotals,
  });
  get('/totals/payments', {
    summary: 'The count and sum of all that the payment list holds under these filters',
    needs: LIST_PERMISSION.payments,
    input: paymentFiltersSchema,
    output: listTotalsSchema,
    read: cashTotals('payments'),
  });
  get('/totals/expenses', {
    summary: 'The count and sum of all that the expense list holds under these filters',
    needs: LIST_PERMISSION.expenses,
    input: expenseFiltersSchema,
    output: listTotalsSchema,
    read: cashTotals('expenses'),
  });
  get('/lookups', {
    summary: 'Filter options, from the lists that the account may view',
    needs: null,
    input: lookupQuerySchema,
    output: lookupsSchema,
    read: listLookups,
  });
}
