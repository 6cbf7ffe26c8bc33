import type { Database } from 'better-sqlite3';
import { type Exact, magnitude } from '../../domain/money';
import { execute, prepared, queries, rowsOf, type Slot } from '../database/statement';
import { type Book, BOOKS, type Tables } from '../database/tables';
import { ALL_DATES, type Filters, filtersKey, keysMatching } from '../database/totalKeys';
import { Fault } from '../Fault';
import type { StoreClock } from '../StoreClock';

type Row = Tables['totals'];
type Sums = Pick<Row, 'count' | 'amount' | 'gross'>;

/** 1 for a record written, and -1 for one removed. */
export type Sign = 1n | -1n;

const KEY = ['tin', 'book', 'filters', 'day'] as const;
const SUMS = ['count', 'amount', 'gross'] as const;

const addToRow = prepared((slot: Slot<Row>) =>
  queries
    .insertInto('totals')
    .values({
      tin: slot('tin'),
      book: slot('book'),
      filters: slot('filters'),
      day: slot('day'),
      count: slot('count'),
      amount: slot('amount'),
      gross: slot('gross'),
    })
    .onConflict((conflict) =>
      conflict
        .columns(KEY)
        .doUpdateSet((eb) =>
          Object.fromEntries(SUMS.map((sum) => [sum, eb(`totals.${sum}`, '+', eb.ref(`excluded.${sum}`))])),
        ),
    ),
);

const deleteIfEmpty = prepared((slot: Slot<Row>) =>
  queries
    .deleteFrom('totals')
    .where(slot.equal(...KEY))
    .where('count', '=', 0n),
);

function add<Key>(sums: Map<Key, Sums>, key: Key, count: bigint, amount: Exact, gross: Exact): void {
  const known = sums.get(key);
  if (!known) return void sums.set(key, { count, amount, gross });
  known.count += count;
  known.amount += amount;
  known.gross += gross;
}

/** Gathers what an import adds to and takes from each total, so that a sum reads days, not records. */
export class KeptTotals {
  private readonly groups = new Map<string, { book: Book; values: Filters; days: Map<number, Sums> }>();
  private readonly room = new Map<Book, { used: Exact; most: Exact }>();

  constructor(
    private readonly db: Database,
    private readonly tin: string,
    private readonly clock: StoreClock,
    private readonly limit: Exact,
  ) {}

  /** `values` are the record's own, for each filter of its list. Refuses a sum that would stop being exact. */
  count(book: Book, values: Filters, at: number | bigint, amount: Exact, sign: Sign): void {
    const gross = magnitude(amount) * sign;
    const room = this.roomIn(book);
    room.used += gross;
    // What is owed is bounded by the other books, and runs high until credit notes are settled.
    if (room.used > room.most && book !== 'owed')
      throw new Fault(
        `the store's ${book} would add up to thirty trillion or more, past which sums are not exact`,
      );

    let name: string = book;
    for (const filter in values) name += `\u0000${values[filter]}`;
    let group = this.groups.get(name);
    if (!group) this.groups.set(name, (group = { book, values, days: new Map() }));
    add(group.days, this.clock.dayOf(Number(at)), sign, amount * sign, gross);
  }

  /** Forgets the stored totals, for a caller that will count every record again. */
  clear(): void {
    for (const book of BOOKS) this.roomIn(book).used = 0n;
    execute(this.db, queries.deleteFrom('totals').where('tin', '=', this.tin));
  }

  save(): void {
    const series = new Map<string, { book: Book; filters: string; days: Map<number, Sums> }>();
    for (const { book, values, days } of this.groups.values()) {
      for (const filters of keysMatching(values)) {
        const merged = series.get(book + filters) ?? { book, filters, days: new Map() };
        series.set(book + filters, merged);
        for (const [day, { count, amount, gross }] of days) {
          add(merged.days, day, count, amount, gross);
          add(merged.days, Number(ALL_DATES), count, amount, gross);
        }
      }
    }
    for (const { book, filters, days } of series.values()) {
      for (const [day, { count, amount, gross }] of days) {
        if (!count && !amount && !gross) continue;
        const row = { tin: this.tin, book, filters, day: BigInt(day), count, amount, gross };
        addToRow(this.db, row);
        if (count < 0n) deleteIfEmpty(this.db, row);
      }
    }
  }

  private roomIn(book: Book): { used: Exact; most: Exact } {
    let room = this.room.get(book);
    if (!room) {
      const key = { tin: this.tin, book, filters: filtersKey({}), day: ALL_DATES };
      const used =
        rowsOf(
          this.db,
          queries
            .selectFrom('totals')
            .select('gross')
            .where((eb) => eb.and(key)),
        )[0]?.gross ?? 0n;
      // A store that came over the limit from an older release may still be corrected.
      this.room.set(book, (room = { used, most: used >= this.limit ? used : this.limit - 1n }));
    }
    return room;
  }
}
