import { type Expression, expressionBuilder, type Selectable, type SqlBool } from 'kysely';
import { toAmount } from '../../domain/money';
import type { CashFilters } from '../../domain/queries';
import type { CashMovement } from '../../domain/records';
import { optionKey, unmarked } from '../../domain/text';
import type { Account } from '../auth/accounts';
import type { CashColumns, Tables } from '../database/tables';
import { POSITION_COLUMNS, type Stretch, within } from './paging';

// What the payments and expenses lists share.

export const CASH_COLUMNS = [...POSITION_COLUMNS, 'amount', 'method', 'issuer_id', 'issuer_name'] as const;
export type CashRow = Pick<Selectable<CashColumns>, (typeof CASH_COLUMNS)[number]>;

/** The value that each filtered column must have. */
export function filteredColumns({
  method = '',
  type = '',
  issuer = '',
}: CashFilters): Record<'method_key' | 'type_key' | 'issuer_id', string | undefined> {
  return {
    method_key: optionKey(method) || undefined,
    type_key: optionKey(type) || undefined,
    issuer_id: unmarked(issuer) || undefined,
  };
}

export function filteredWithin(stretch: Stretch, filters: CashFilters): Expression<SqlBool> {
  const { and } = expressionBuilder<Tables, 'expenses'>();
  return and([within(stretch), and(filteredColumns(filters))]);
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
