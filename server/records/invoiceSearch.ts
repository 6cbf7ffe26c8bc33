import type { Database } from 'better-sqlite3';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { InvoiceFilters } from '../../domain/queries';
import { searchWords } from '../../domain/text';
import { END_OF_KEYS, inSameSlot, keysAround, matchingAll } from '../database/searchIndex';
import { eachRowOf, queries } from '../database/statement';
import type { Tables } from '../database/tables';
import { type Stretch, within } from './paging';

export type Matches = SelectQueryBuilder<Tables, 'invoices' | 'invoice_search', object>;

/** The invoices that a search finds under the other filters, or null where there is nothing to search for. */
export function matchesOf(stretch: Stretch, { q = '', status, hasReturns }: InvoiceFilters): Matches | null {
  const words = searchWords(q);
  if (words.length === 0) return null;
  const { tin, since, before } = stretch;
  // A cross join keeps the search index outermost.
  let matches = queries
    .selectFrom('invoice_search')
    .crossJoin('invoices')
    .where(
      sql<SqlBool>`invoice_search match ${matchingAll(words)} and key = ${END_OF_KEYS} - invoice_search.rowid
        and invoice_search.rowid between ${END_OF_KEYS - keysAround(tin, before[0]).last} and ${END_OF_KEYS - keysAround(tin, since).first}`,
    )
    .where(within(stretch));
  if (status) matches = matches.where('status', 'in', status);
  return hasReturns === undefined ? matches : matches.where('has_returns', '=', BigInt(hasReturns));
}

/** Keys among which the newest `rows` matches are sure to be. Keys are in the order of time only from slot to slot. */
export function newestKeys(db: Database, matches: Matches, rows: number): bigint[] {
  const keys: bigint[] = [];
  for (const { key } of eachRowOf(db, matches.select('key').orderBy('invoice_search.rowid'))) {
    if (keys.length >= rows && !inSameSlot(key, keys.at(-1) ?? key)) break;
    keys.push(key);
  }
  return keys;
}
