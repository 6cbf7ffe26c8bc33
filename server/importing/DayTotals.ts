import type { Database } from 'better-sqlite3';
import type { Insertable } from 'kysely';
import type { Exact } from '../../domain/money';
import { DAY_MS, dayAt } from '../../domain/period';
import type { ListName } from '../../domain/permissions';
import { queries, statement } from '../database/statement';
import type { Tables } from '../database/tables';
import { Fault } from '../Fault';
import type { StoreClock } from '../StoreClock';

type DayRow = Insertable<Tables['day_totals']>;

const TOTAL_OF = { invoices: 'invoiced', payments: 'paid', expenses: 'spent' } as const;

const addToDay = statement((row: DayRow) =>
  queries
    .insertInto('day_totals')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['tin', 'day']).doUpdateSet((eb) => ({
        invoice_count: eb('day_totals.invoice_count', '+', eb.ref('excluded.invoice_count')),
        invoiced: eb('day_totals.invoiced', '+', eb.ref('excluded.invoiced')),
        paid: eb('day_totals.paid', '+', eb.ref('excluded.paid')),
        spent: eb('day_totals.spent', '+', eb.ref('excluded.spent')),
      })),
    ),
);

const deleteDays = statement(({ tin }: { tin: string }) =>
  queries.deleteFrom('day_totals').where('tin', '=', tin),
);

const selectAmounts = {
  invoices: statement(({ tin }: { tin: string }) =>
    queries.selectFrom('invoices').select(['at', 'total as amount']).where('tin', '=', tin),
  ),
  payments: statement(({ tin }: { tin: string }) =>
    queries.selectFrom('payments').select(['at', 'amount']).where('tin', '=', tin),
  ),
  expenses: statement(({ tin }: { tin: string }) =>
    queries.selectFrom('expenses').select(['at', 'amount']).where('tin', '=', tin),
  ),
};

/** Gathers what an import adds to and takes from each day, so that a summary reads days, not records. */
export class DayTotals {
  private readonly changes = new Map<number, DayRow>();

  constructor(
    private readonly db: Database,
    private readonly tin: string,
    private readonly clock: StoreClock,
  ) {}

  /** `times` is 1 for a record written and -1 for one removed. */
  count(list: ListName, { at, amount }: { at: number | bigint; amount: Exact }, times: 1n | -1n): void {
    const day = this.clock.dayOf(Number(at));
    const change = this.changes.get(day) ?? {
      tin: this.tin,
      day,
      invoice_count: 0n,
      invoiced: 0n,
      paid: 0n,
      spent: 0n,
    };
    change[TOTAL_OF[list]] += amount * times;
    if (list === 'invoices') change.invoice_count += times;
    this.changes.set(day, change);
  }

  /** Sorts the stored records into days anew. A new time zone needs this before anything else is counted. */
  recount(): void {
    const store = { tin: this.tin };
    deleteDays(this.db, store);
    for (const list of ['invoices', 'payments', 'expenses'] as const) {
      for (const record of selectAmounts[list](this.db, store)) this.count(list, record, 1n);
    }
  }

  save(): void {
    for (const change of this.changes.values()) {
      if (Object.values(TOTAL_OF).some((total) => BigInt.asIntN(64, change[total]) !== change[total])) {
        throw new Fault(
          `the amounts dated ${dayAt(change.day * DAY_MS, 0)} add up to more than can be stored`,
        );
      }
      addToDay(this.db, change);
    }
  }
}
