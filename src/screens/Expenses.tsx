import type { ReactElement } from 'react';
import { CashList } from './CashList';
import { ExpenseRow } from '../components/records/ExpenseRow';
import { useExpenseList } from '../hooks/useCashLists';

export function Expenses(): ReactElement {
  return <CashList name="expenses" list={useExpenseList()} Row={ExpenseRow} />;
}
