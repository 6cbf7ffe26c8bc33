import type { Database } from 'better-sqlite3';
import { type Selectable, sql } from 'kysely';
import { STATUSES } from '../../domain/balance';
import { toAmount } from '../../domain/money';
import type { InvoiceFilters, ListQuery } from '../../domain/queries';
import type { InvoiceSummary, Page } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { prepared, queries, rowsOf, type Slot } from '../database/statement';
import type { Tables } from '../database/tables';
import { matchesOf, newestKeys } from './invoiceSearch';
import { inPageOrder, POSITION_COLUMNS, readPage, type Stretch, within } from './paging';

export const SUMMARY_COLUMNS = [
  ...POSITION_COLUMNS,
  'number',
  'customer_name',
  'total',
  'paid',
  'remaining',
  'overpaid',
  'status',
  'has_returns',
] as const;
type SummaryRow = Pick<Selectable<Tables['invoices']>, (typeof SUMMARY_COLUMNS)[number]>;

const invoices = queries.selectFrom('invoices').select(SUMMARY_COLUMNS);

const selectByKeys = prepared((slot: Slot<{ keysAsJson: string; rows: number }>) =>
  inPageOrder(
    invoices.where('key', 'in', sql<bigint>`(select value from json_each(${slot('keysAsJson')}))`),
    slot('rows'),
  ),
);

function selectFiltered(
  db: Database,
  stretch: Stretch,
  { status, hasReturns }: InvoiceFilters,
  rows: number,
): SummaryRow[] {
  const all = invoices.where(within(stretch));
  if (!status && hasReturns === undefined) return rowsOf(db, inPageOrder(all, rows));
  // IN would sort every match. One arm for each pair keeps the index's order, and the arms are merged.
  const arms = (status ?? STATUSES).flatMap((one) =>
    (hasReturns === undefined ? [false, true] : [hasReturns]).map((flag) =>
      all.where('status', '=', one).where('has_returns', '=', BigInt(flag)),
    ),
  );
  return rowsOf(
    db,
    inPageOrder(
      arms.reduce((merged, arm) => merged.unionAll(arm)),
      rows,
    ),
  );
}

export function presentInvoiceSummary(row: SummaryRow, { clock }: Account): InvoiceSummary {
  return {
    id: row.id,
    number: row.number,
    date: clock.write(Number(row.at)),
    customerName: row.customer_name,
    total: toAmount(row.total),
    paid: toAmount(row.paid),
    remaining: toAmount(row.remaining),
    overpaid: toAmount(row.overpaid),
    status: row.status,
    hasReturns: Boolean(row.has_returns),
  };
}

export function listInvoices(
  db: Database,
  account: Account,
  query: InvoiceFilters & ListQuery,
): Page<InvoiceSummary> {
  const select = (stretch: Stretch, rows: number): SummaryRow[] => {
    const matches = matchesOf(stretch, query);
    return matches
      ? selectByKeys(db, { keysAsJson: `[${newestKeys(db, matches, rows).join()}]`, rows })
      : selectFiltered(db, stretch, query, rows);
  };
  return readPage('invoices', account, query, select, presentInvoiceSummary);
}
