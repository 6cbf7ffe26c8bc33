import { optionKey } from '../../domain/text';
import { insertion, prepared, queries, type Slot } from '../database/statement';
import type { ExpenseRecord } from '../importing/Delivery';
import type { Books, Tally } from './Books';
import { cashColumns, cashContent } from './cashColumns';
import { digestOf, findChanges, type RecordKey } from './changes';
import { countCash, COUNTED_CASH } from './counting';

const deleteExpense = prepared((slot: Slot<RecordKey>) =>
  queries
    .deleteFrom('expenses')
    .where(slot.equal('tin', 'id'))
    .returning([...COUNTED_CASH, 'type_key']),
);

const insertExpense = insertion('expenses');

/** Removes the expenses with the ids in `gone`, and adds or replaces the given ones. */
export function writeExpenses(books: Books, expenses: ExpenseRecord[], gone: string[]): Tally {
  const { db, tin } = books;
  const { drafts, outdated, tally } = findChanges(books, 'expenses', expenses, (expense) => {
    const { id, type, tax, reference, note } = expense;
    const content = [cashContent(books, expense), type, `${tax}`, reference, note];
    return { id, digest: digestOf(JSON.stringify(content)), expense };
  });
  for (const id of [...gone, ...outdated])
    for (const removed of deleteExpense(db, { tin, id })) countCash(books, 'expenses', removed, -1n);

  for (const { digest, expense } of drafts) {
    const { type, tax, reference, note } = expense;
    const row = Object.assign(cashColumns(books, expense), {
      digest,
      type,
      type_key: optionKey(type),
      tax,
      reference,
      note,
    });
    countCash(books, 'expenses', row, 1n);
    insertExpense(db, row);
  }
  return tally;
}
