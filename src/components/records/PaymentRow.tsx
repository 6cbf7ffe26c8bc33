import { memo, type ReactElement } from 'react';
import type { Payment } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { RecordRow } from './RecordRow';

/** The method, marked when the money went back to the customer. */
export function usePaymentTitle({ method, amount }: Payment): string {
  const t = useTranslate();
  const { name, line } = useFormats();
  return amount < 0 ? line(t('refund'), name(method)) : name(method) || t('payment');
}

export const PaymentRow = memo(function PaymentRow({ item }: { item: Payment }): ReactElement {
  const { name, code, line, money, briefDateTime } = useFormats();
  const open = useOpenRecord();
  return (
    <RecordRow
      title={usePaymentTitle(item)}
      amount={money(item.amount)}
      detail={line(code(item.invoiceNumber), briefDateTime(item.date), name(item.issuerName))}
      onPress={() => open.invoice(item.invoiceId, item.invoiceNumber)}
    />
  );
});
