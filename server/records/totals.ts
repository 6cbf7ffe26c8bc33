import type { Database } from 'better-sqlite3';
import { sql } from 'kysely';
import { toAmount } from '../../domain/money';
import type { CashList } from '../../domain/permissions';
import type { CashFilters, InvoiceFilters } from '../../domain/queries';
import type { InvoiceTotals, ListTotals } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { rowsOf } from '../database/statement';
import { filteredColumns } from './cashMovements';
import { type Matches, matchesOf } from './invoiceSearch';
import { keptSum } from './keptSum';
import { stretchOf } from './paging';

type InvoiceSums = Record<keyof InvoiceTotals, bigint | null>;

/** No total can be kept for a search, so its matches are added up. */
function sumsOfMatches(db: Database, matches: Matches): InvoiceSums | undefined {
  const sums = matches.select([
    sql<bigint | null>`sum(total >= 0)`.as('count'),
    sql<bigint | null>`sum(max(total, 0))`.as('amount'),
    sql<bigint | null>`sum(total < 0)`.as('creditNoteCount'),
    sql<bigint | null>`sum(min(total, 0))`.as('creditNoteAmount'),
    sql<bigint | null>`sum(remaining) filter (where status != 'paid')`.as('remaining'),
  ]);
  return rowsOf(db, sums)[0];
}

function keptSums(db: Database, tin: string, filters: InvoiceFilters): InvoiceSums {
  const has_returns = filters.hasReturns === undefined ? undefined : BigInt(filters.hasReturns);
  const alternatives = (filters.status ?? [undefined]).map((status) => ({ status, has_returns }));
  const notes = keptSum(db, tin, 'credit notes', filters, alternatives);
  return {
    ...keptSum(db, tin, 'invoices', filters, alternatives),
    creditNoteCount: notes.count,
    creditNoteAmount: notes.amount,
    remaining: keptSum(db, tin, 'owed', filters, alternatives).amount,
  };
}

export function readInvoiceTotals(db: Database, account: Account, filters: InvoiceFilters): InvoiceTotals {
  const matches = matchesOf(stretchOf(account, filters), filters);
  const sums = matches ? sumsOfMatches(db, matches) : keptSums(db, account.tin, filters);
  return {
    count: Number(sums?.count ?? 0n),
    amount: toAmount(sums?.amount ?? 0n),
    creditNoteCount: Number(sums?.creditNoteCount ?? 0n),
    creditNoteAmount: toAmount(-(sums?.creditNoteAmount ?? 0n)),
    remaining: toAmount(sums?.remaining ?? 0n),
  };
}

export function cashTotals(
  list: CashList,
): (db: Database, account: Account, filters: CashFilters) => ListTotals {
  return (db, { tin }, filters) => {
    const { count, amount } = keptSum(db, tin, list, filters, [filteredColumns(filters)]);
    return { count: Number(count), amount: toAmount(amount) };
  };
}
