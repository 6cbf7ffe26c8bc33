import { memo, type ReactElement } from 'react';
import type { Expense } from '../../../domain/records';
import { useFormats } from '../../hooks/useLocale';
import { useOpen } from '../../hooks/useOpen';
import { RecordRow } from './Entry';

export const ExpenseRow = memo(function ExpenseRow({ item }: { item: Expense }): ReactElement {
  const { name, line, money, briefDateTime } = useFormats();
  const open = useOpen();
  return (
    <RecordRow
      title={name(item.type)}
      amount={money(item.amount)}
      detail={line(briefDateTime(item.date), name(item.method))}
      onPress={() => open.expense(item.id)}
    />
  );
});
