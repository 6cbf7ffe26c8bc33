// One query for each route: its key, the permission that it needs, and its request.
import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  queryOptions,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { DayRange } from '../../domain/period';
import { type CashList, LIST_PERMISSION, type ListName, type Permission } from '../../domain/permissions';
import { PAGE_SIZE } from '../../domain/queries';
import type * as records from '../../domain/records';
import type { Caller, CashRequest, InvoiceRequest, PageRequest } from '../api/ApiClient';
import { api } from './api';
import { queryClient } from './queryClient';
import { read, type Reply } from './read';
import { useRevision } from './revision';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { needs?: Permission };
  }
}

type PageReply<Item> = Reply<records.Page<Item>>;
export type Query<Value> = UseQueryOptions<Reply<Value>>;
export type ListQuery<Item> = UseInfiniteQueryOptions<
  PageReply<Item>,
  Error,
  InfiniteData<PageReply<Item>>,
  QueryKey,
  string | undefined
>;
type Route<Input, Value> = (caller: Caller, input: Input) => Promise<Value>;

function query<Input, Value>(
  name: string,
  list: ListName | null,
  route: Route<Input, Value>,
  input: Input,
): Query<Value> {
  return queryOptions({
    queryKey: [name, input] as QueryKey,
    meta: { needs: list ? LIST_PERMISSION[list] : undefined },
    queryFn: ({ signal }) => read((caller) => route(caller, input), signal),
  });
}

function listQuery<Input extends PageRequest, Item>(
  list: ListName,
  route: Route<Input, records.Page<Item>>,
  input: Input,
): ListQuery<Item> {
  return infiniteQueryOptions({
    queryKey: [list, input] as QueryKey,
    meta: { needs: LIST_PERMISSION[list] },
    queryFn: ({ pageParam: cursor, signal }) =>
      read((caller) => route(caller, { limit: PAGE_SIZE, ...input, cursor }), signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ value }) => value.nextCursor,
  });
}

export const queries = {
  summary: (period: DayRange): Query<records.Summary> => query('summary', null, api.summary, period),
  invoices: (request: InvoiceRequest & PageRequest): ListQuery<records.InvoiceSummary> =>
    listQuery('invoices', api.invoices, request),
  invoiceTotals: (request: InvoiceRequest): Query<records.InvoiceTotals> =>
    query('invoiceTotals', 'invoices', api.invoiceTotals, request),
  invoice: (id: string): Query<records.Invoice> => query('invoice', 'invoices', api.invoice, id),
  payments: (request: CashRequest): ListQuery<records.Payment> =>
    listQuery('payments', api.payments, request),
  paymentTotals: (request: CashRequest): Query<records.ListTotals> =>
    query('paymentTotals', 'payments', api.paymentTotals, request),
  expenses: (request: CashRequest): ListQuery<records.Expense> =>
    listQuery('expenses', api.expenses, request),
  expenseTotals: (request: CashRequest): Query<records.ListTotals> =>
    query('expenseTotals', 'expenses', api.expenseTotals, request),
  expense: (id: string): Query<records.Expense> => query('expense', 'expenses', api.expense, id),
  lookups: (kind: records.LookupKind, list: CashList): Query<records.Lookup[]> =>
    query('lookups', list, api.lookups, { kind, list }),
};

/** A record's row in any loaded list, if it is up to date. */
export function listedRow<Item extends { id: string }>(list: ListName, id: string): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<PageReply<Item>>>({ queryKey: [list] })
    .flatMap(([, data]) => data?.pages ?? [])
    .filter(({ revision }) => revision === useRevision.getState().revision)
    .flatMap(({ value }) => value.items)
    .find((row) => row.id === id);
}
