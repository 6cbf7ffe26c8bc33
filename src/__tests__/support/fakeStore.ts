// The fake's books: store files read without the server's importer, so that the contract tests compare two readings.
import { type Exact, parseExact } from '../../../domain/money';
import type { Weekday } from '../../../domain/period';
import type { Permission } from '../../../domain/permissions';
import { StoreClock } from '../../../server/StoreClock';

type Decimal = number | string;

interface Settings {
  tin: string;
  name: string;
  currency: string;
  timeZone: string;
  weekStartsOn: Weekday;
  mobileAccess: boolean;
  accessLevel: Permission[];
}

export interface User {
  id: string;
  email: string;
  password: string;
  role: string;
  active: boolean;
  permissions: Permission[];
}

export interface Cash<Amount = Exact> {
  id: string;
  date: string;
  amount: Amount;
  method: string;
  issuerId: string;
  issuerName: string;
}

export interface StoredExpense<Amount = Exact> extends Cash<Amount> {
  type: string;
  tax?: Amount;
  reference?: string;
  note?: string;
}

export interface StoredInvoice<Amount = Exact> extends Record<'subtotal' | 'taxTotal' | 'total', Amount> {
  id: string;
  number: string;
  date: string;
  customerName: string | null;
  issuerName: string;
  creditFor?: string;
  items: ({ name: string } & Partial<Record<ItemFigure, Decimal>>)[];
  returns: { itemName: string; qty: Decimal; amount: Amount; date: string }[];
  payments: Cash<Amount>[];
}
type ItemFigure = 'qty' | 'unitPrice' | 'discount' | 'taxRate' | 'taxAmount' | 'lineTotal' | 'unitCost';

/** A credit note is written in negative amounts here. */
export interface StoreFile {
  store: Settings;
  exportedAt?: string;
  users?: User[];
  invoices?: StoredInvoice<Decimal>[];
  expenses?: StoredExpense<Decimal>[];
  deleted?: Partial<Record<'users' | 'invoices' | 'expenses', string[]>>;
}

export interface Store extends Settings {
  users: User[];
  invoices: StoredInvoice[];
  expenses: StoredExpense[];
  reportedAt: number | null;
}

export const exact = (value: Decimal = 0): Exact => parseExact(String(value)) ?? 0n;

function merged<Item extends { id: string }>(
  old: Item[] = [],
  given: Item[] = [],
  deleted: string[] = [],
): Item[] {
  const byId = new Map([...old, ...given].map((item) => [item.id, item]));
  return [...byId.values()].filter(({ id }) => !deleted.includes(id));
}

/** The store after an import of `file`. */
export function imported(before: Store | undefined, file: StoreFile): Store {
  const clock = StoreClock.of(file.store.timeZone);
  const instantOf = (date: string): number =>
    /(Z|[+-]\d\d:\d\d)$/.test(date) ? Date.parse(date) : clock.instantOf(Date.parse(`${date}Z`));
  const dated = <Item extends { date: string }>(item: Item): Item => ({
    ...item,
    date: clock.write(instantOf(item.date)),
  });
  const counted = <Item extends { date: string; amount: Decimal }>(item: Item) => ({
    ...dated(item),
    amount: exact(item.amount),
  });

  const invoices = file.invoices?.map((invoice): StoredInvoice => ({
    ...invoice,
    subtotal: exact(invoice.subtotal),
    taxTotal: exact(invoice.taxTotal),
    total: exact(invoice.total),
    returns: invoice.returns.map(counted),
    payments: invoice.payments.map(counted),
  }));
  const expenses = file.expenses?.map((expense): StoredExpense => ({
    ...counted(expense),
    tax: exact(expense.tax),
  }));
  const reportedAt = Math.min(file.exportedAt ? instantOf(file.exportedAt) : Infinity, Date.now());
  return {
    ...structuredClone(file.store),
    users: merged(before?.users, structuredClone(file.users), file.deleted?.users),
    // Dated anew, in case the zone has changed.
    invoices: merged(before?.invoices, invoices, file.deleted?.invoices).map((invoice) => ({
      ...dated(invoice),
      returns: invoice.returns.map(dated),
      payments: invoice.payments.map(dated),
    })),
    expenses: merged(before?.expenses, expenses, file.deleted?.expenses).map(dated),
    reportedAt: invoices ? Math.max(reportedAt, before?.reportedAt ?? 0) : (before?.reportedAt ?? null),
  };
}
