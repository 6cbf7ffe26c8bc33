import type { Database } from 'better-sqlite3';
import { sql } from 'kysely';
import type { Exact } from '../../domain/money';
import { dayNumber, type DayRange } from '../../domain/period';
import { prepared, queries, type Slot } from '../database/statement';
import type { Book } from '../database/tables';
import { ALL_DATES, type Filters, filtersKey } from '../database/totalKeys';

export interface Sum {
  count: bigint;
  amount: Exact;
}

const selectSum = prepared(
  (slot: Slot<{ tin: string; book: Book; filters: string; first: bigint; last: bigint }>) =>
    queries
      .selectFrom('totals')
      .select([sql<bigint | null>`sum(count)`.as('count'), sql<Exact | null>`sum(amount)`.as('amount')])
      .where(slot.equal('tin', 'book', 'filters'))
      .where((eb) => eb.between('day', slot('first'), slot('last'))),
);

/** A book's kept total over a period, or all dates, for the records that meet any one of `alternatives`. */
export function keptSum(
  db: Database,
  tin: string,
  book: Book,
  { from, to }: Partial<DayRange> = {},
  alternatives: Filters[] = [{}],
): Sum {
  const [first, last] =
    from && to ? [BigInt(dayNumber(from)), BigInt(dayNumber(to))] : [ALL_DATES, ALL_DATES];
  const sum = { count: 0n, amount: 0n };
  for (const filters of alternatives) {
    const [row] = selectSum(db, { tin, book, filters: filtersKey(filters), first, last });
    sum.count += row?.count ?? 0n;
    sum.amount += row?.amount ?? 0n;
  }
  return sum;
}
