import { memo, type ReactElement } from 'react';
import type { InvoiceSummary } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { RecordRow } from './RecordRow';
import { StatusChips } from './StatusChips';

export const InvoiceRow = memo(function InvoiceRow({ item }: { item: InvoiceSummary }): ReactElement {
  const t = useTranslate();
  const { name, code, line, money, briefDateTime } = useFormats();
  const open = useOpenRecord();

  function debt(): string | undefined {
    if (item.overpaid > 0) return t('amountOwedToCustomer', { amount: money(item.overpaid) });
    return item.remaining > 0 ? t('amountOwed', { amount: money(item.remaining) }) : undefined;
  }

  return (
    <RecordRow
      title={name(item.customerName ?? '') || t('walkIn')}
      amount={money(item.total)}
      detail={line(code(item.number), briefDateTime(item.date))}
      chips={<StatusChips invoice={item} />}
      debt={debt()}
      onPress={() => open.invoice(item.id, item.number)}
    />
  );
});
