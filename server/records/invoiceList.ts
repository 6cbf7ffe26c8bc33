import type { Database } from 'better-sqlite3';
import { type Selectable, type SqlBool, sql } from 'kysely';
import { balanceOf, type Status, STATUSES } from '../../domain/balance';
import { toAmount } from '../../domain/money';
import type { InvoiceQuery } from '../../domain/queries';
import type { InvoiceSummary, Page } from '../../domain/records';
import { foldForSearch } from '../../domain/text';
import type { Account } from '../auth/accounts';
import { queries, statement } from '../database/statement';
import type { Bound, Tables } from '../database/tables';
import { inPageOrder, readPage, type Window, within } from './paging';

export const SUMMARY_COLUMNS = [
  'id',
  'at',
  'number',
  'customer_name',
  'total',
  'returned',
  'paid',
  'has_returns',
] as const;
type SummaryRow = Pick<Selectable<Tables['invoices']>, (typeof SUMMARY_COLUMNS)[number]>;

interface Filters {
  term?: string;
  statuses?: readonly Status[];
  returns: Bound[];
}

const selectPage = statement(({ term, statuses, returns, ...window }: Window & Filters) => {
  let matching = queries.selectFrom('invoices').select(SUMMARY_COLUMNS).where(within(window));
  if (term !== undefined)
    matching = matching.where(sql<SqlBool>`search like '%' || ${term} || '%' escape '!'`);
  // IN would sort every match. One arm for each pair keeps the index's order, and the arms are merged.
  const arms = statuses?.flatMap((status) =>
    returns.map((flag) => matching.where('status', '=', status).where('has_returns', '=', flag)),
  );
  return inPageOrder(
    (arms ?? [matching]).reduce((merged, arm) => merged.unionAll(arm)),
    window,
  );
});

function filtersOf({ q, status, hasReturns }: InvoiceQuery): Filters {
  const term = foldForSearch(q ?? '');
  return {
    term: term.replace(/[!%_]/g, '!$&') || undefined,
    statuses: status ?? (hasReturns === undefined ? undefined : STATUSES),
    returns: hasReturns === undefined ? [0n, 1n] : [BigInt(hasReturns)],
  };
}

export function presentInvoiceSummary(row: SummaryRow, { clock }: Account): InvoiceSummary {
  const { remaining, status } = balanceOf(row.total, row.returned, row.paid);
  return {
    id: row.id,
    number: row.number,
    date: clock.write(Number(row.at)),
    customerName: row.customer_name,
    total: toAmount(row.total),
    paid: toAmount(row.paid),
    remaining: toAmount(remaining),
    status,
    hasReturns: Boolean(row.has_returns),
  };
}

export function listInvoices(db: Database, account: Account, query: InvoiceQuery): Page<InvoiceSummary> {
  const select = (window: Window): SummaryRow[] => selectPage(db, { ...window, ...filtersOf(query) });
  return readPage('invoices', account, query, select, presentInvoiceSummary);
}
