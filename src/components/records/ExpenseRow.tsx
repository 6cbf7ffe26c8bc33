import { memo, type ReactElement } from 'react';
import type { Expense } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { RecordRow } from './RecordRow';

export const ExpenseRow = memo(function ExpenseRow({ item }: { item: Expense }): ReactElement {
  const t = useTranslate();
  const { name, line, money, briefDateTime } = useFormats();
  const open = useOpenRecord();
  return (
    <RecordRow
      title={name(item.type) || t('expense')}
      amount={money(item.amount)}
      detail={line(briefDateTime(item.date), name(item.method))}
      onPress={() => open.expense(item.id)}
    />
  );
});
