import type { Database } from 'better-sqlite3';
import { toAmount } from '../../domain/money';
import type { CashFilters, ListQuery } from '../../domain/queries';
import type { Expense, Page } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { prepared, queries, rowsOf, type Slot } from '../database/statement';
import { Refusal } from '../Refusal';
import { CASH_COLUMNS, filteredWithin, presentCashMovement } from './cashMovements';
import { inPageOrder, readPage, type Stretch } from './paging';

const expenses = queries.selectFrom('expenses').select([...CASH_COLUMNS, 'type', 'tax', 'reference', 'note']);

const selectOne = prepared((slot: Slot<{ tin: string; id: string }>) =>
  expenses.where(slot.equal('tin', 'id')),
);
type ExpenseRow = ReturnType<typeof selectOne>[number];

function present(row: ExpenseRow, account: Account): Expense {
  return Object.assign(presentCashMovement(row, account), {
    type: row.type,
    tax: toAmount(row.tax),
    reference: row.reference,
    note: row.note,
  });
}

export function listExpenses(db: Database, account: Account, query: CashFilters & ListQuery): Page<Expense> {
  const select = (stretch: Stretch, rows: number): ExpenseRow[] =>
    rowsOf(db, inPageOrder(expenses.where(filteredWithin(stretch, query)), rows));
  return readPage('expenses', account, query, select, present);
}

export function readExpense(db: Database, account: Account, { id }: { id: string }): Expense {
  const [row] = selectOne(db, { tin: account.tin, id });
  if (!row) throw new Refusal('not_found', 'No expense has this id.');
  return present(row, account);
}
