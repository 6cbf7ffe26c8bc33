import { memo, type ReactElement } from 'react';
import type { Expense } from '../../../domain/records';
import { useFormats } from '../../hooks/useLocale';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { RecordRow } from './RecordRow';

export const ExpenseRow = memo(function ExpenseRow({ item }: { item: Expense }): ReactElement {
  const { name, line, money, briefDateTime } = useFormats();
  const open = useOpenRecord();
  return (
    <RecordRow
      title={name(item.type)}
      amount={money(item.amount)}
      detail={line(briefDateTime(item.date), name(item.method))}
      onPress={() => open.expense(item.id)}
    />
  );
});
