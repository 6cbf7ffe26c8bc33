import type { ReactElement } from 'react';
import type { ListName } from '../../../domain/permissions';
import type { InvoiceTotals, ListTotals } from '../../../domain/records';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import type { SummedList } from '../../hooks/useSummedList';
import { AmountLine } from '../basics/AmountLine';
import { Card } from '../basics/Card';
import { RetryRow } from '../feedback/RetryRow';
import { CardSkeleton } from '../feedback/Skeleton';

const COUNTS = {
  invoices: 'countOfInvoices',
  payments: 'countOfPayments',
  expenses: 'countOfExpenses',
} as const;

interface ListTotalsCardProps {
  name: ListName;
  list: SummedList<unknown, ListTotals & Partial<InvoiceTotals>>;
}

/** The count and sum of all that a list's filters hold. A list that is empty or absent speaks for itself. */
export function ListTotalsCard({ name, list }: ListTotalsCardProps): ReactElement | null {
  const t = useTranslate();
  const { money, deduction } = useFormats();
  const { colors } = useAppTheme();
  const { data, gap, reload, retrying } = list.totals;
  if (list.data ? list.data.length === 0 : list.gap !== 'loading') return null;
  if (gap === 'loading') return <CardSkeleton lines={name === 'invoices' ? 2 : 1} />;
  if (!data) return gap === 'failed' && list.data ? <RetryRow onRetry={reload} retrying={retrying} /> : null;

  const { count, amount, remaining, creditNoteCount = 0, creditNoteAmount = 0 } = data;
  return (
    <Card
      testID="list-totals"
      style={{ backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant }}
    >
      <AmountLine look="sum" label={t(COUNTS[name], { count })} amount={money(amount)} />
      {remaining !== undefined && <AmountLine look="debt" label={t('totalOwed')} amount={money(remaining)} />}
      {creditNoteCount > 0 && (
        <AmountLine
          look="aside"
          label={t('countOfCreditNotes', { count: creditNoteCount })}
          amount={deduction(creditNoteAmount)}
        />
      )}
    </Card>
  );
}
