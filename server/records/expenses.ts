import type { Database } from 'better-sqlite3';
import { toAmount } from '../../domain/money';
import type { ExpenseQuery } from '../../domain/queries';
import type { Expense, Page } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { queries, statement } from '../database/statement';
import { Refusal } from '../Refusal';
import {
  CASH_COLUMNS,
  type CashWindow,
  cashWindow,
  presentCashMovement,
  withinCashWindow,
} from './cashMovements';
import { inPageOrder, readPage } from './paging';

const expenses = queries.selectFrom('expenses').select([...CASH_COLUMNS, 'type', 'tax', 'reference', 'note']);

const selectPage = statement((window: CashWindow) =>
  inPageOrder(expenses.where(withinCashWindow(window)), window),
);

const selectOne = statement(({ tin, id }: { tin: string; id: string }) =>
  expenses.where('tin', '=', tin).where('id', '=', id),
);

function present(row: ReturnType<typeof selectPage>[number], account: Account): Expense {
  return Object.assign(presentCashMovement(row, account), {
    type: row.type,
    tax: toAmount(row.tax),
    reference: row.reference,
    note: row.note,
  });
}

export function listExpenses(db: Database, account: Account, query: ExpenseQuery): Page<Expense> {
  return readPage('expenses', account, query, (window) => selectPage(db, cashWindow(window, query)), present);
}

export function readExpense(db: Database, account: Account, { id }: { id: string }): Expense {
  const [row] = selectOne(db, { tin: account.tin, id });
  if (!row) throw new Refusal('not_found', 'No expense has this id.');
  return present(row, account);
}
