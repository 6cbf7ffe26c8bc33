import type { ReactElement } from 'react';
import { CashListScreen } from '../components/records/CashListScreen';
import { ExpenseRow } from '../components/records/ExpenseRow';
import { useExpenseList } from '../hooks/useCashLists';

export function Expenses(): ReactElement {
  return <CashListScreen name="expenses" list={useExpenseList()} Row={ExpenseRow} />;
}
