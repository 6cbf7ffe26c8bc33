import { type Expression, expressionBuilder, type Selectable, type SqlBool } from 'kysely';
import { toAmount } from '../../domain/money';
import type { ExpenseQuery } from '../../domain/queries';
import type { CashMovement } from '../../domain/records';
import { optionKey } from '../../domain/text';
import type { Account } from '../auth/accounts';
import type { CashColumns, Tables } from '../database/tables';
import { type Window, within } from './paging';

// What the payments and expenses lists share.

export const CASH_COLUMNS = ['id', 'at', 'amount', 'method', 'issuer_id', 'issuer_name'] as const;
export type CashRow = Pick<Selectable<CashColumns>, (typeof CASH_COLUMNS)[number]>;

export interface CashWindow extends Window {
  method_key?: string;
  type_key?: string;
  issuer_id?: string;
}

export function cashWindow(window: Window, { method, type, issuer }: ExpenseQuery): CashWindow {
  return {
    ...window,
    method_key: method ? optionKey(method) : undefined,
    type_key: type ? optionKey(type) : undefined,
    issuer_id: issuer || undefined,
  };
}

export function withinCashWindow(window: CashWindow): Expression<SqlBool> {
  const { method_key, type_key, issuer_id } = window;
  const { and } = expressionBuilder<Tables, 'expenses'>();
  return and([within(window), and({ method_key, type_key, issuer_id })]);
}

export function presentCashMovement(row: CashRow, { clock }: Account): CashMovement {
  return {
    id: row.id,
    date: clock.write(Number(row.at)),
    amount: toAmount(row.amount),
    method: row.method,
    issuerId: row.issuer_id,
    issuerName: row.issuer_name,
  };
}
