import * as z from 'zod';
import { errorReplySchema } from '../../domain/errors';
import { AS_OF_HEADER, REVISION_HEADER } from '../../domain/freshness';
import { commonPermissions, PERMISSIONS_HEADER } from '../../domain/permissions';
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
import { sessionSchema } from '../../domain/session';
import { type ApiClient, ApiError, type Caller } from './ApiClient';

function withQuery(path: string, query: object): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return `${path}?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}`;
}

function refusalIn(response: Response, body: unknown): ApiError {
  // Only the API's own errors count as refusals: a proxy's 401 page must not sign anyone out.
  const failure =
    errorReplySchema.safeParse(body).data?.error ?? (response.status < 500 ? 'blocked' : 'server_error');
  return new ApiError(failure, Number(response.headers.get('retry-after')) || undefined);
}

export function createHttpClient(address: string): ApiClient {
  async function send<Reply>(
    method: 'GET' | 'POST',
    path: string,
    { token, signal, onStanding }: Caller,
    schema: z.ZodType<Reply>,
    payload?: object,
  ): Promise<Reply> {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && { 'content-type': 'application/json' }),
    };
    const response = await fetch(address + path, {
      method,
      headers,
      signal,
      body: JSON.stringify(payload),
    }).catch(() => {
      throw new ApiError('network');
    });
    const body: unknown = await response.json().catch(() => undefined);
    const held = response.headers.get(PERMISSIONS_HEADER);
    if (held !== null) {
      onStanding?.({
        permissions: commonPermissions(held.split(',')),
        revision: response.headers.get(REVISION_HEADER),
        asOf: response.headers.get(AS_OF_HEADER),
      });
    }
    if (!response.ok) throw refusalIn(response, body);
    const reply = schema.safeParse(body);
    if (!reply.success) throw new ApiError('bad_reply');
    return reply.data;
  }

  function search<Reply>(path: string, schema: z.ZodType<Reply>) {
    return (caller: Caller, query: object): Promise<Reply> =>
      send('GET', withQuery(path, query), caller, schema);
  }

  return {
    health: async (caller) => void (await send('GET', '/health', caller, z.object({ ok: z.literal(true) }))),
    signIn: (caller, credentials) => send('POST', '/auth/login', caller, sessionSchema, credentials),
    refresh: (caller) => send('POST', '/auth/refresh', caller, sessionSchema),
    logOut: (caller) => send('POST', '/auth/logout', caller, z.void()),
    summary: search('/summary', summarySchema),
    invoices: search('/invoices', invoicePageSchema),
    invoiceTotals: search('/totals/invoices', invoiceTotalsSchema),
    invoice: (caller, id) => send('GET', `/invoices/${encodeURIComponent(id)}`, caller, invoiceSchema),
    payments: search('/payments', paymentPageSchema),
    paymentTotals: search('/totals/payments', listTotalsSchema),
    expenses: search('/expenses', expensePageSchema),
    expenseTotals: search('/totals/expenses', listTotalsSchema),
    expense: (caller, id) => send('GET', `/expenses/${encodeURIComponent(id)}`, caller, expenseSchema),
    lookups: search('/lookups', lookupsSchema),
  };
}
