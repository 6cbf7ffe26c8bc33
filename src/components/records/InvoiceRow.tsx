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
  return (
    <RecordRow
      title={item.customerName === null ? t('walkIn') : name(item.customerName)}
      amount={money(item.total)}
      detail={line(code(item.number), briefDateTime(item.date))}
      chips={<StatusChips invoice={item} />}
      debt={item.status === 'paid' ? undefined : t('amountOwed', { amount: money(item.remaining) })}
      onPress={() => open.invoice(item.id, item.number)}
    />
  );
});
