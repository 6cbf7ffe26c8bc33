import type { Status } from '../../domain/balance';
import type { ErrorCode } from '../../domain/errors';
import type { DayRange } from '../../domain/period';
import type { Permission } from '../../domain/permissions';
import type {
  Expense,
  Invoice,
  InvoiceSummary,
  Lookup,
  LookupKind,
  Page,
  Payment,
  Summary,
} from '../../domain/records';
import type { Credentials, Session } from '../../domain/session';

export const TIMEOUT_MS = 15_000;

/** `network`: no reply came. `bad_reply`: one came that does not fit the schema. */
export type Failure = ErrorCode | 'network' | 'bad_reply';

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

/** Who is asking. */
export interface Caller {
  token?: string;
  signal?: AbortSignal;
  /** Hears the account's permissions as they stood when the server answered. */
  onPermissions?: (permissions: Permission[]) => void;
}

export interface PageRequest extends Partial<DayRange> {
  cursor?: string;
  limit?: number;
}

export interface InvoiceRequest extends PageRequest {
  q?: string;
  status?: readonly Status[];
  hasReturns?: boolean;
}

export type CashRequest = PageRequest & Partial<Record<LookupKind, string>>;

/** The server's routes. A refusal or a lost reply rejects with an ApiError. */
export interface ApiClient {
  health(caller: Caller): Promise<void>;
  signIn(caller: Caller, credentials: Credentials): Promise<Session>;
  refresh(caller: Caller): Promise<Session>;
  logOut(caller: Caller): Promise<void>;
  summary(caller: Caller, period: DayRange): Promise<Summary>;
  invoices(caller: Caller, request: InvoiceRequest): Promise<Page<InvoiceSummary>>;
  invoice(caller: Caller, id: string): Promise<Invoice>;
  payments(caller: Caller, request: CashRequest): Promise<Page<Payment>>;
  expenses(caller: Caller, request: CashRequest): Promise<Page<Expense>>;
  expense(caller: Caller, id: string): Promise<Expense>;
  lookups(caller: Caller, kind: LookupKind): Promise<Lookup[]>;
}
