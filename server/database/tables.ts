import type { ColumnType } from 'kysely';
import type { Status } from '../../domain/balance';
import type { Exact } from '../../domain/money';
import type { CashList } from '../../domain/permissions';
import type { LookupKind } from '../../domain/records';

/** Every integer is read as a bigint, so that no amount loses digits. */
type Whole = ColumnType<bigint, number, number>;

interface StoreRecord {
  tin: string;
  id: string;
  /** Milliseconds since 1970, UTC. */
  at: Whole;
}

interface ListedRecord extends StoreRecord {
  /** Orders the records of one instant; see `countingKey`. */
  sort_key: string;
}

/** What a total is kept for. `owed` holds the `remaining` of each partial or unpaid invoice. */
export const BOOKS = ['invoices', 'credit notes', 'owed', 'returns', 'payments', 'expenses'] as const;
export type Book = (typeof BOOKS)[number];

export interface CashColumns extends ListedRecord {
  amount: Exact;
  method: string;
  method_key: string;
  issuer_id: string;
  issuer_name: string;
}

export interface Tables {
  stores: {
    tin: string;
    name: string;
    currency: string;
    time_zone: string;
    week_starts_on: Whole;
    mobile_access: Whole;
    /** Permissions, joined by commas. */
    access_level: string;
    revision: string;
    as_of: Whole | null;
    /** The latest `exportedAt` that has been applied. */
    exported_at: Whole | null;
  };
  /** Made by command, and touched by no import. A blank email stands for the whole store. */
  suspensions: { tin: string; email: string };
  csv_readings: { tin: string; header: string; reading: string };
  /** Every batch that a folder has brought, by the time that its files bear in done/. */
  applied_batches: { applied_at: Whole };
  /** A folder's files that are applied and not yet in done/. */
  unmoved_files: { path: string; version: string; applied_at: Whole; place: Whole };
  users: {
    tin: string;
    id: string;
    email: string;
    password_hash: string;
    /** Random, and new with each password: a token counts only while it carries the same one. */
    credential: string;
    role: string;
    active: Whole;
    permissions: string;
  };
  invoices: ListedRecord & {
    /** Rises with the store and the time; see searchIndex.ts. */
    key: bigint;
    /** Of all that was delivered, payments included. */
    digest: string;
    number: string;
    customer_name: string | null;
    issuer_name: string;
    subtotal: Exact;
    tax_total: Exact;
    total: Exact;
    /** Only a credit note has one. */
    credit_for: string | null;
    own_paid: Exact;
    /** These six are its `Standing`, credit notes included. */
    returned: Exact;
    paid: Exact;
    remaining: Exact;
    overpaid: Exact;
    status: Status;
    has_returns: bigint;
    /** As invoiceLines.ts packs them. */
    items: string;
    returns: string;
  };
  invoice_search: { rowid: bigint; text: string };
  payments: CashColumns & { invoice_id: string; invoice_number: string };
  expenses: CashColumns & {
    digest: string;
    type: string;
    type_key: string;
    tax: Exact;
    reference: string | null;
    note: string | null;
  };
  totals: {
    tin: string;
    book: Book;
    /** The filters that these records meet; see totalKeys.ts. */
    filters: string;
    /** The store's day, counted from 1970, or `ALL_DATES`. */
    day: bigint;
    count: bigint;
    amount: Exact;
    /** The sum with no signs, which bounds the sum of any part. */
    gross: Exact;
  };
  /** For each filter option in each list, its label on the newest record. */
  lookups: StoreRecord & { kind: LookupKind; list: CashList; label: string };
  /** The one table of the tokens file. */
  tokens: {
    hash: string;
    sign_in: string;
    tin: string;
    user_id: string;
    credential: string;
    reads_until: Whole;
    refreshes_until: Whole;
  };
}
