import { balanceOf } from '../../../domain/balance';
import { sumExact, toAmount, toMeasure } from '../../../domain/money';
import { commonPermissions, LIST_PERMISSION } from '../../../domain/permissions';
import { foldForSearch, optionKey } from '../../../domain/text';
import { checkStoreFile } from '../../../server/importing/checkStoreFile';
import { instantOf } from '../../../server/importing/fields';
import { StoreClock } from '../../../server/StoreClock';
import { ApiError } from '../../api/ApiClient';

const sum = (records, field = 'amount') => sumExact(records.map((record) => record[field]));
const position = ({ date, id }) => `${new Date(date).toISOString()} ${id}`;
const newestFirst = (records) =>
  [...records].sort((one, other) => (position(one) < position(other) ? 1 : -1));
const optionOf = (record, kind) =>
  kind === 'issuer' ? record.issuerId : record[kind] && optionKey(record[kind]);

/** A store file, with its dates as the API writes them. */
function readStore(input) {
  const file = checkStoreFile(input);
  const clock = StoreClock.of(file.store.timeZone);
  const dated = (record) => ({ ...record, date: clock.write(instantOf(record.date, clock)) });
  const invoices = file.invoices.map((invoice) => ({
    ...dated(invoice),
    returns: invoice.returns.map(dated),
    payments: invoice.payments.map((paid) => ({
      ...dated(paid),
      invoiceId: invoice.id,
      invoiceNumber: invoice.number,
    })),
  }));
  const payments = invoices.flatMap((invoice) => invoice.payments);
  return { ...file.store, clock, users: file.users, invoices, payments, expenses: file.expenses.map(dated) };
}

const showPayment = (payment) => ({ ...payment, amount: toAmount(payment.amount) });
const showExpense = (expense) => ({ ...showPayment(expense), tax: toAmount(expense.tax) });
const balance = (invoice) => balanceOf(invoice.total, sum(invoice.returns), sum(invoice.payments));

function showInvoiceRow(invoice) {
  const { id, number, date, customerName, total, payments, returns } = invoice;
  const { remaining, status } = balance(invoice);
  const figures = { total: toAmount(total), paid: toAmount(sum(payments)), remaining: toAmount(remaining) };
  return { id, number, date, customerName, ...figures, status, hasReturns: returns.length > 0 };
}

function showInvoice(invoice, may) {
  return {
    ...showInvoiceRow(invoice),
    issuerName: invoice.issuerName,
    subtotal: toAmount(invoice.subtotal),
    taxTotal: toAmount(invoice.taxTotal),
    returnedTotal: toAmount(sum(invoice.returns)),
    overpaid: toAmount(balance(invoice).overpaid),
    items: invoice.items.map((item) => ({
      name: item.name,
      ...Object.fromEntries(['qty', 'unitPrice', 'taxRate'].map((field) => [field, toMeasure(item[field])])),
      ...Object.fromEntries(
        ['discount', 'taxAmount', 'lineTotal'].map((field) => [field, toAmount(item[field])]),
      ),
      unitCost: may('view_costs') && item.unitCost !== null ? toMeasure(item.unitCost) : null,
    })),
    returns: invoice.returns.map((line) => ({ ...showPayment(line), qty: toMeasure(line.qty) })),
    payments: may('view_payments') ? invoice.payments.map(showPayment) : [],
  };
}

const within = (records, { from, to }) =>
  records.filter(({ date }) => !from || (date >= from && date.slice(0, 10) <= to));

function page(rows, request) {
  const { cursor, limit = 25 } = request;
  const rest = newestFirst(within(rows, request)).filter((row) => !cursor || position(row) < cursor);
  return { items: rest.slice(0, limit), nextCursor: rest.length > limit ? position(rest[limit - 1]) : null };
}

function cashPage(rows, request) {
  const matches = (row) =>
    ['method', 'type', 'issuer'].every((kind) => !request[kind] || optionOf(row, kind) === request[kind]);
  return page(rows.filter(matches), request);
}

function found(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new ApiError('not_found');
  return record;
}

const READS = {
  summary({ store, may }, period) {
    const tile = (list, figure) => (may(LIST_PERMISSION[list]) ? figure(within(store[list], period)) : null);
    return {
      period,
      invoiceCount: tile('invoices', (records) => records.length),
      totalInvoiced: tile('invoices', (records) => toAmount(sum(records, 'total'))),
      totalPayments: tile('payments', (records) => toAmount(sum(records))),
      totalExpenses: tile('expenses', (records) => toAmount(sum(records))),
    };
  },
  invoices({ open }, request) {
    const { q = '', status, hasReturns } = request;
    const matches = (row) =>
      [row.number, row.customerName ?? ''].some((text) => foldForSearch(text).includes(foldForSearch(q))) &&
      (status?.includes(row.status) ?? true) &&
      (hasReturns ?? row.hasReturns) === row.hasReturns;
    return page(open('invoices').map(showInvoiceRow).filter(matches), request);
  },
  invoice: ({ open, may }, id) => showInvoice(found(open('invoices'), id), may),
  payments: ({ open }, request) => cashPage(open('payments').map(showPayment), request),
  expenses: ({ open }, request) => cashPage(open('expenses').map(showExpense), request),
  expense: ({ open }, id) => showExpense(found(open('expenses'), id)),
  lookups({ store, may }, kind) {
    const records = ['payments', 'expenses'].flatMap((list) =>
      may(LIST_PERMISSION[list]) ? store[list] : [],
    );
    const labels = newestFirst(records)
      .reverse()
      .map((record) => [optionOf(record, kind), record[kind] ?? record.issuerName]);
    const options = [...new Map(labels)].filter(([id]) => id).map(([id, label]) => ({ id, label, kind }));
    return options.sort((one, other) => one.label.localeCompare(other.label));
  },
};

/**
 * Stands in for the server. `client` is an ApiClient that answers from store files; the rest of the
 * class makes it refuse, dawdle or drop off the network. It ignores abort signals on purpose, so
 * that a late reply really does arrive.
 */
export class FakeServer {
  client = Object.fromEntries(
    ['health', 'signIn', 'refresh', 'logOut', ...Object.keys(READS)].map((route) => [
      route,
      (...args) => this.answer(route, ...args),
    ]),
  );

  reset(storeFiles) {
    this.stores = storeFiles.map(readStore);
    this.tokens = new Map();
    this.issued = 0;
    this.calls = [];
    this.troubles = [];
    this.offline = false;
  }

  /** The arguments of each call to a route so far. */
  asked(route) {
    return this.calls.filter((call) => call.route === route).map(({ input }) => input);
  }

  failNext(route, failure, retryAfterSeconds) {
    this.troubles.push({ route, error: new ApiError(failure, retryAfterSeconds) });
  }

  delayNext(route, delay) {
    this.troubles.push({ route, delay });
  }

  /** Makes every token answer 401 until it is refreshed. */
  expireTokens() {
    for (const grant of this.tokens.values()) grant.readsUntil = 0;
  }

  store(tin = '1234') {
    return this.stores.find((store) => store.tin === tin);
  }

  user(id) {
    return this.store().users.find((user) => user.id === id);
  }

  async answer(route, caller, input) {
    this.calls.push({ route, input });
    if (this.offline) throw new ApiError('network');
    const index = this.troubles.findIndex((trouble) => trouble.route === route);
    const [{ error, delay } = {}] = index < 0 ? [] : this.troubles.splice(index, 1);
    if (error) throw error;
    const heard = [];
    try {
      return this.respond(route, caller.token, input, (permissions) => heard.push(permissions));
    } finally {
      await (delay && new Promise((resolve) => setTimeout(resolve, delay)));
      for (const permissions of heard) caller.onPermissions?.(permissions);
    }
  }

  respond(route, token, input, announce) {
    if (route === 'health') return undefined;
    if (route === 'signIn') return this.issue(this.checkCredentials(input));
    const grant = this.tokens.get(token);
    if (!grant || (READS[route] && grant.readsUntil <= Date.now())) throw new ApiError('unauthorized');
    if (route === 'refresh') return this.issue(grant.account);
    if (route === 'logOut') {
      for (const [other, { account }] of this.tokens)
        if (account === grant.account) this.tokens.delete(other);
      return undefined;
    }
    const permissions = this.admit(grant.account);
    announce(permissions);
    const { store } = grant.account;
    const may = (permission) => permissions.includes(permission);
    const open = (list) => {
      if (!may(LIST_PERMISSION[list])) throw new ApiError('no_permission');
      return store[list];
    };
    return READS[route]({ store, may, open }, input);
  }

  checkCredentials({ tin, email, password }) {
    const store = this.store(tin);
    if (!store) throw new ApiError('store_not_found');
    const user = store.users.find(
      (known) => known.email === email.trim().toLowerCase() && known.password === password,
    );
    if (!user) throw new ApiError('invalid_credentials');
    return { store, user };
  }

  admit({ store, user }) {
    if (!store.mobileAccess) throw new ApiError('mobile_disabled');
    if (!user.active) throw new ApiError('inactive');
    return commonPermissions(user.permissions, store.accessLevel);
  }

  issue(account) {
    const { store, user } = account;
    const permissions = this.admit(account);
    const idToken = `token-${++this.issued}`;
    const readsUntil = Date.now() + 3_600_000;
    this.tokens.set(idToken, { account, readsUntil });
    return {
      storeTin: store.tin,
      storeName: store.name,
      userId: user.id,
      email: user.email,
      role: user.role,
      permissions,
      idToken,
      expiresAt: new Date(readsUntil).toISOString(),
      currency: store.currency,
      utcOffsetMinutes: store.clock.offsetMinutesAt(Date.now()),
      weekStartsOn: store.weekStartsOn,
    };
  }
}
