import type { Status } from '../../domain/balance';
import type { ErrorCode } from '../../domain/errors';
import type { DayRange } from '../../domain/period';
import type { CashList, Permission } from '../../domain/permissions';
import type {
  Expense,
  Invoice,
  InvoiceSummary,
  InvoiceTotals,
  ListTotals,
  Lookup,
  LookupKind,
  Page,
  Payment,
  Summary,
} from '../../domain/records';
import type { Credentials, Session } from '../../domain/session';

export const TIMEOUT_MS = 15_000;

/** `network`: no reply came. `bad_reply`: it does not fit the schema. `blocked`: a 4xx that is not the API's own. */
export type Failure = ErrorCode | 'network' | 'bad_reply' | 'blocked';

export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    readonly retryAfterSeconds?: number,
  ) {
    super(failure);
  }
}

export function failureOf(error: unknown): Failure | null {
  return error instanceof ApiError ? error.failure : null;
}

/** What a data reply's headers say of the moment at which the server answered. */
export interface Standing {
  permissions: Permission[];
  revision: string | null;
  /** The time up to which the back office has reported, if it has. */
  asOf: string | null;
}

/** Who is asking. */
export interface Caller {
  token?: string;
  signal?: AbortSignal;
  /** Called before the request settles, also when the record is refused. */
  onStanding?: (standing: Standing) => void;
}

export interface InvoiceRequest extends Partial<DayRange> {
  q?: string;
  status?: readonly Status[];
  hasReturns?: boolean;
}

export type CashRequest = Partial<DayRange & Record<LookupKind, string>>;

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

export interface LookupRequest {
  kind: LookupKind;
  list?: CashList;
}

/** The routes that answer with a store's data. */
export interface DataRoutes {
  summary(caller: Caller, period: DayRange): Promise<Summary>;
  invoices(caller: Caller, request: InvoiceRequest & PageRequest): Promise<Page<InvoiceSummary>>;
  invoiceTotals(caller: Caller, request: InvoiceRequest): Promise<InvoiceTotals>;
  invoice(caller: Caller, id: string): Promise<Invoice>;
  payments(caller: Caller, request: CashRequest & PageRequest): Promise<Page<Payment>>;
  paymentTotals(caller: Caller, request: CashRequest): Promise<ListTotals>;
  expenses(caller: Caller, request: CashRequest & PageRequest): Promise<Page<Expense>>;
  expenseTotals(caller: Caller, request: CashRequest): Promise<ListTotals>;
  expense(caller: Caller, id: string): Promise<Expense>;
  lookups(caller: Caller, request: LookupRequest): Promise<Lookup[]>;
}

/** The server's routes. A refusal or a lost reply rejects with an ApiError. */
export interface ApiClient extends DataRoutes {
  health(caller: Caller): Promise<void>;
  signIn(caller: Caller, credentials: Credentials): Promise<Session>;
  refresh(caller: Caller): Promise<Session>;
  logOut(caller: Caller): Promise<void>;
}
