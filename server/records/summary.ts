import type { Database } from 'better-sqlite3';
import { toAmount } from '../../domain/money';
import { dayNumber, type DayRange } from '../../domain/period';
import { LIST_PERMISSION, type ListName } from '../../domain/permissions';
import type { Summary } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { queries, statement } from '../database/statement';
import type { Bound } from '../database/tables';

const selectTotals = statement(({ tin, first, last }: { tin: string; first: Bound; last: Bound }) =>
  queries
    .selectFrom('day_totals')
    .select(({ fn }) =>
      (['invoice_count', 'invoiced', 'paid', 'spent'] as const).map((total) =>
        fn.sum<bigint | null>(total).as(total),
      ),
    )
    .where('tin', '=', tin)
    .where('day', '>=', first)
    .where('day', '<=', last),
);

export function readSummary(db: Database, { tin, permissions }: Account, period: DayRange): Summary {
  const [sums] = selectTotals(db, {
    tin,
    first: BigInt(dayNumber(period.from)),
    last: BigInt(dayNumber(period.to)),
  });
  const given = (list: ListName, figure: number): number | null =>
    permissions.includes(LIST_PERMISSION[list]) ? figure : null;
  return {
    period,
    invoiceCount: given('invoices', Number(sums?.invoice_count ?? 0n)),
    totalInvoiced: given('invoices', toAmount(sums?.invoiced ?? 0n)),
    totalPayments: given('payments', toAmount(sums?.paid ?? 0n)),
    totalExpenses: given('expenses', toAmount(sums?.spent ?? 0n)),
  };
}
