import { optionKey } from '../../domain/text';
import { insertion, queries, statement } from '../database/statement';
import { cashColumns, COUNTED_COLUMNS } from './cashColumns';
import type { ImportContext } from './ImportContext';
import type { StoreFile } from './storeFile';

const deleteExpense = statement((key: { tin: string; id: string }) =>
  queries
    .deleteFrom('expenses')
    .where((eb) => eb.and(key))
    .returning([...COUNTED_COLUMNS, 'type_key']),
);

const insertExpense = insertion('expenses');

/** Whether there was such an expense. */
export function removeExpense({ db, tin, totals, options }: ImportContext, id: string): boolean {
  const [removed] = deleteExpense(db, { tin, id });
  if (!removed) return false;
  totals.count('expenses', removed, -1n);
  options.touch('expenses', removed);
  return true;
}

export function writeExpenses(context: ImportContext, expenses: StoreFile['expenses']): void {
  for (const expense of expenses) {
    removeExpense(context, expense.id);
    const { type, tax, reference, note } = expense;
    const row = { ...cashColumns(context, expense), type, type_key: optionKey(type), tax, reference, note };
    insertExpense(context.db, row);
    context.totals.count('expenses', row, 1n);
    context.options.touch('expenses', row);
  }
}
