import type { Database } from 'better-sqlite3';
import type { Exact } from '../../domain/money';
import type { DayRange, Weekday } from '../../domain/period';
import type { Permission } from '../../domain/permissions';
import type { StoredItem } from '../database/invoiceLines';
import type { StoreClock } from '../StoreClock';
import type { Faults } from './Faults';
import type { WrittenDate } from './writtenDate';

/** The longest id, invoice number, method, type or role. */
export const MAX_KEY_LENGTH = 200;
/** The most items, returns or payments of one invoice. */
export const MAX_LINES = 20_000;
/** The longest text of any other kind. */
export const MAX_TEXT_LENGTH = 100_000;

export interface StoreSettings {
  name: string;
  currency: string;
  timeZone: string;
  weekStartsOn: Weekday;
  mobileAccess: boolean;
  accessLevel: Permission[];
}

export interface UserRecord {
  id: string;
  email: string;
  /** Null keeps the stored one. */
  password: string | null;
  role: string;
  active: boolean;
  permissions: Permission[];
}

/** `method`, `issuerId` and `issuerName` may be blank. */
export interface PaymentRecord {
  id: string;
  date: WrittenDate;
  amount: Exact;
  method: string;
  issuerId: string;
  issuerName: string;
}

export interface ExpenseRecord extends PaymentRecord {
  type: string;
  tax: Exact;
  reference: string | null;
  note: string | null;
}

/** A credit note's amounts are negative here; see `asCreditNote`. */
export interface InvoiceRecord {
  id: string;
  number: string;
  date: WrittenDate;
  customerName: string | null;
  issuerName: string;
  subtotal: Exact;
  taxTotal: Exact;
  total: Exact;
  creditFor: string | null;
  /** Null keeps the stored ones. */
  items: StoredItem[] | null;
  returns: { itemName: string; qty: Exact; amount: Exact; date: WrittenDate }[];
  payments: PaymentRecord[];
}

export type List = 'users' | 'invoices' | 'expenses';

export interface DeliveredList<Item> {
  /** Absent where the source has no such list, which is not the same as an empty one. */
  records?: Item[];
  /** Ids to remove. One that is not there is reported. */
  deleted?: string[];
  /** Ids of voids, drafts and quotes: removed, or never added. */
  withdrawn?: string[];
  /** The list is whole, in all or over these days: what the store has there and the list lacks is removed. */
  complete?: true | DayRange;
}

/** The store as it stands inside the import's transaction, before anything is written. */
export interface StoreView {
  db: Database;
  tin: string;
  clock: StoreClock;
  faults: Faults;
}

/** What one store file, or one group of CSV files, hands to the importer. Ids are unique within their kind. */
export interface Delivery {
  store: { tin: string } & Partial<StoreSettings>;
  exportedAt?: WrittenDate;
  /** When the file that holds the invoices was last changed. */
  modifiedAt: number;
  users: DeliveredList<UserRecord>;
  invoices: DeliveredList<InvoiceRecord>;
  expenses: DeliveredList<ExpenseRecord>;
  /** Printable lines for the report: how words were read, what was not used. */
  notes: string[];
  /** Where a record stands in its source, to begin a fault with. */
  placeOf: (list: List, id: string) => string;
  /** The source's own checks and writes. It may add faults, and returns further notes. */
  beforeWriting?: (store: StoreView) => string[];
}
