import type { ColumnType } from 'kysely';
import type { Status } from '../../domain/balance';
import type { Exact } from '../../domain/money';
import type { CashList } from '../../domain/permissions';
import type { LookupKind } from '../../domain/records';

/** Every integer is read as a bigint, so that no amount loses digits. */
type Whole = ColumnType<bigint, number, number>;

/** A value to compare with an integer column. */
export type Bound = bigint;

interface StoreRecord {
  tin: string;
  id: string;
  /** Milliseconds since 1970, UTC. */
  at: Whole;
}

export interface CashColumns extends StoreRecord {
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
  };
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
  invoices: StoreRecord & {
    number: string;
    customer_name: string | null;
    issuer_name: string;
    subtotal: Exact;
    tax_total: Exact;
    total: Exact;
    returned: Exact;
    paid: Exact;
    status: Status;
    has_returns: Whole;
    /** The folded number and customer, on two lines. */
    search: string;
    /** As invoiceLines.ts packs them. */
    items: string;
    returns: string;
  };
  payments: CashColumns & { invoice_id: string; invoice_number: string };
  expenses: CashColumns & {
    type: string;
    type_key: string;
    tax: Exact;
    reference: string | null;
    note: string | null;
  };
  day_totals: {
    tin: string;
    /** The store's day, counted from 1970. */
    day: Whole;
    invoice_count: bigint;
    invoiced: Exact;
    paid: Exact;
    spent: Exact;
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
