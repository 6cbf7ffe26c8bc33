// The fake's data routes. Each reply passes through its schema, as the server's does.
import { balanceOf, isCreditNote } from '../../../domain/balance';
import { type Exact, sumExact, toAmount, toMeasure } from '../../../domain/money';
import type { DayRange } from '../../../domain/period';
import { type CashList, LIST_PERMISSION, type ListName, type Permission } from '../../../domain/permissions';
import * as records from '../../../domain/records';
import { countingKey, foldForSearch, optionKey, searchWords } from '../../../domain/text';
import {
  ApiError,
  type CashRequest,
  type DataRoutes,
  type InvoiceRequest,
  type PageRequest,
} from '../../api/ApiClient';
import { type Cash, exact, type Store, type StoredExpense, type StoredInvoice } from './fakeStore';

export interface Account {
  store: Store;
  permissions: Permission[];
}

export type Route = keyof DataRoutes;
export type InputOf<Name extends Route> = Parameters<DataRoutes[Name]>[1];
export type ReplyOf<Name extends Route> = Awaited<ReturnType<DataRoutes[Name]>>;

interface Listed {
  id: string;
  date: string;
  number?: string;
}

const sum = (lines: { amount: Exact }[]): Exact => sumExact(lines.map(({ amount }) => amount));
const totalOf = (invoices: StoredInvoice[]): Exact => sumExact(invoices.map(({ total }) => total));
const position = ({ date, id, number }: Listed): string =>
  `${new Date(date).toISOString()} ${countingKey(number ?? id)} ${id}`;
const oldestFirst = <Item extends Listed>(items: Item[]): Item[] =>
  [...items].sort((one, other) => (position(one) < position(other) ? -1 : 1));
const within = <Item extends { date: string }>(items: Item[], { from, to }: Partial<DayRange>): Item[] =>
  items.filter(({ date }) => !from || !to || (date >= from && date.slice(0, 10) <= to));

function page<Item extends Listed>(rows: Item[], { cursor, limit = 25 }: PageRequest): records.Page<Item> {
  const rest = oldestFirst(rows)
    .reverse()
    .filter((row) => !cursor || position(row) < cursor);
  const items = rest.slice(0, limit);
  return { items, nextCursor: rest.length > limit ? position(items[limit - 1]!) : null };
}

function found<Item extends Listed>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError('not_found');
  return item;
}

const may = ({ permissions }: Account, list: ListName): boolean =>
  permissions.includes(LIST_PERMISSION[list]);

function open(account: Account, list: ListName): Store {
  if (!may(account, list)) throw new ApiError('no_permission');
  return account.store;
}

const paymentsOf = ({ id, number, payments }: StoredInvoice) =>
  payments.map((payment) => ({ ...payment, invoiceId: id, invoiceNumber: number }));
const returnsOf = (invoice: StoredInvoice) => (isCreditNote(invoice) ? [] : invoice.returns);
const showCash = <Item extends Cash>(item: Item) => ({
  ...item,
  method: item.method.trim(),
  amount: toAmount(item.amount),
});
const showExpense = (expense: StoredExpense) => ({
  reference: null,
  note: null,
  ...showCash(expense),
  type: expense.type.trim(),
  tax: toAmount(expense.tax ?? 0n),
});

/** An invoice with its balance, after the credit notes that are settled on it. */
function settle({ invoices }: Store, invoice: StoredInvoice) {
  const credits = (note: StoredInvoice, sale: StoredInvoice): boolean =>
    note.creditFor === sale.id && isCreditNote(note) && !isCreditNote(sale);
  const creditNotes = oldestFirst(invoices.filter((note) => credits(note, invoice)));
  const credited = invoices.find((sale) => credits(invoice, sale));
  const payments = [invoice, ...creditNotes].flatMap(paymentsOf);
  const returned = sum(returnsOf(invoice)) - totalOf(creditNotes);
  const balance = credited ? balanceOf(0n, 0n, 0n) : balanceOf(invoice.total, returned, sum(payments));
  const hasReturns = isCreditNote(invoice) || invoice.returns.length + creditNotes.length > 0;
  return { ...invoice, ...balance, creditNotes, credited, payments, returned, hasReturns };
}
type Settled = ReturnType<typeof settle>;

const showRow = (invoice: Settled) => ({
  ...invoice,
  total: toAmount(invoice.total),
  paid: toAmount(sum(invoice.payments)),
  remaining: toAmount(invoice.remaining),
  overpaid: toAmount(invoice.overpaid),
});

function showInvoice(account: Account, invoice: Settled) {
  const { total, subtotal, taxTotal, credited } = invoice;
  const taxIncluded = subtotal === total && taxTotal !== 0n;
  const seesCosts = account.permissions.includes('view_costs');
  return {
    ...showRow(invoice),
    subtotal: toAmount(subtotal),
    taxTotal: toAmount(taxTotal),
    taxIncluded,
    adjustment: taxIncluded ? 0 : toAmount(total - subtotal - taxTotal),
    returnedTotal: toAmount(invoice.returned),
    items: invoice.items.map((item) => ({
      name: item.name,
      qty: toMeasure(exact(item.qty)),
      unitPrice: toMeasure(exact(item.unitPrice)),
      taxRate: toMeasure(exact(item.taxRate)),
      discount: toAmount(exact(item.discount)),
      taxAmount: toAmount(exact(item.taxAmount)),
      lineTotal: toAmount(exact(item.lineTotal)),
      unitCost: seesCosts && item.unitCost !== undefined ? toMeasure(exact(item.unitCost)) : null,
    })),
    returns: returnsOf(invoice).map((line) => ({
      ...line,
      qty: toMeasure(exact(line.qty)),
      amount: toAmount(line.amount),
    })),
    payments: may(account, 'payments') ? oldestFirst(invoice.payments).map(showCash) : [],
    creditNotes: invoice.creditNotes.map((note) => ({ ...note, amount: toAmount(-note.total) })),
    creditFor: credited ?? null,
  };
}

function invoicesFor(store: Store, request: InvoiceRequest): Settled[] {
  const words = searchWords(request.q ?? '');
  return within(store.invoices, request)
    .filter(({ number, customerName }) =>
      words.every((word) => foldForSearch(`${number}|${customerName ?? ''}`).includes(word)),
    )
    .map((invoice) => settle(store, invoice))
    .filter(({ status }) => request.status?.includes(status) ?? true)
    .filter(({ hasReturns }) => (request.hasReturns ?? hasReturns) === hasReturns);
}

function invoiceTotals(store: Store, request: InvoiceRequest): records.InvoiceTotals {
  const invoices = invoicesFor(store, request);
  const notes = invoices.filter(isCreditNote);
  return {
    count: invoices.length - notes.length,
    amount: toAmount(totalOf(invoices) - totalOf(notes)),
    creditNoteCount: notes.length,
    creditNoteAmount: toAmount(-totalOf(notes)),
    remaining: toAmount(
      sumExact(invoices.filter(({ status }) => status !== 'paid').map(({ remaining }) => remaining)),
    ),
  };
}

type Optioned = Cash & { type?: string };
const optionOf = (item: Optioned, kind: records.LookupKind): string =>
  kind === 'issuer' ? item.issuerId : optionKey(item[kind] ?? '');
const allPayments = ({ invoices }: Store) => invoices.flatMap(paymentsOf);
const cashFor = <Item extends Optioned>(items: Item[], request: CashRequest): Item[] =>
  within(items, request).filter((item) =>
    records.LOOKUP_KINDS.every((kind) => !request[kind] || optionOf(item, kind) === request[kind]),
  );
const cashTotals = (items: Cash[]): records.ListTotals => ({
  count: items.length,
  amount: toAmount(sum(items)),
});

export const ROUTES: { [Name in Route]: (account: Account, input: InputOf<Name>) => ReplyOf<Name> } = {
  summary(account, period) {
    const { store } = account;
    const figure = (list: ListName, value: number): number | null => (may(account, list) ? value : null);
    const dated = within(store.invoices, period);
    const sales = dated.filter((invoice) => !isCreditNote(invoice));
    const returned =
      sum(within(store.invoices.flatMap(returnsOf), period)) - totalOf(dated.filter(isCreditNote));
    const owing = invoiceTotals(store, { status: ['partial', 'unpaid'] });
    return records.summarySchema.parse({
      period,
      invoiceCount: figure('invoices', sales.length),
      totalInvoiced: figure('invoices', toAmount(totalOf(sales))),
      totalReturned: figure('invoices', toAmount(returned)),
      netInvoiced: figure('invoices', toAmount(totalOf(sales) - returned)),
      owingCount: figure('invoices', owing.count + owing.creditNoteCount),
      totalOwed: figure('invoices', owing.remaining),
      totalPayments: figure('payments', toAmount(sum(within(allPayments(store), period)))),
      totalExpenses: figure('expenses', toAmount(sum(within(store.expenses, period)))),
    });
  },
  invoices: (account, request) =>
    records.invoicePageSchema.parse(
      page(invoicesFor(open(account, 'invoices'), request).map(showRow), request),
    ),
  invoiceTotals: (account, request) => invoiceTotals(open(account, 'invoices'), request),
  invoice: (account, id) =>
    records.invoiceSchema.parse(
      showInvoice(account, settle(account.store, found(open(account, 'invoices').invoices, id))),
    ),
  payments: (account, request) =>
    records.paymentPageSchema.parse(
      page(cashFor(allPayments(open(account, 'payments')), request).map(showCash), request),
    ),
  paymentTotals: (account, request) => cashTotals(cashFor(allPayments(open(account, 'payments')), request)),
  expenses: (account, request) =>
    records.expensePageSchema.parse(
      page(cashFor(open(account, 'expenses').expenses, request).map(showExpense), request),
    ),
  expenseTotals: (account, request) => cashTotals(cashFor(open(account, 'expenses').expenses, request)),
  expense: (account, id) =>
    records.expenseSchema.parse(showExpense(found(open(account, 'expenses').expenses, id))),
  lookups(account, { kind, list }) {
    const lists: Record<CashList, Optioned[]> = {
      payments: allPayments(account.store),
      expenses: account.store.expenses,
    };
    const items = (list ? [list] : (['payments', 'expenses'] as const)).flatMap((name) =>
      may(account, name) ? lists[name] : [],
    );
    const labels = new Map(
      oldestFirst(items).map((item) => [
        optionOf(item, kind),
        kind === 'issuer' ? item.issuerName : (item[kind] ?? '').trim(),
      ]),
    );
    const options = [...labels].filter(([id]) => id).map(([id, label]) => ({ id, label, kind }));
    return options.sort((one, other) => one.label.localeCompare(other.label));
  },
};
