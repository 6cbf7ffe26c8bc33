import type { ReactElement } from 'react';
import type { Invoice, InvoiceItem, Payment, ReturnLine } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { UNKNOWN } from '../../i18n/numberFormats';
import { Figure } from '../basics/AppText';
import { Fact } from '../basics/Fact';
import { Rule } from '../basics/Rule';
import { Entry } from '../records/Entry';
import { usePaymentTitle } from '../records/PaymentRow';

// What stands in the rows of an invoice's sections.

export function ItemLine({ item }: { item: InvoiceItem }): ReactElement {
  const t = useTranslate();
  const { name, line, money, percent, times } = useFormats();
  const seesCosts = usePermission('view_costs');
  const discount = item.discount === 0 ? [] : [t('discountAmount', { amount: money(item.discount) })];
  const tax = t('taxAtRate', { rate: percent(item.taxRate), amount: money(item.taxAmount) });
  return (
    <>
      <Entry
        title={name(item.name)}
        amount={money(item.lineTotal)}
        detail={line(times(item.qty, item.unitPrice), ...discount, tax)}
      />
      {seesCosts && (
        <Figure variant="detail" color="onSurfaceVariant">
          {t('unitCost', { amount: item.unitCost === null ? UNKNOWN : money(item.unitCost) })}
        </Figure>
      )}
    </>
  );
}

export function ReturnedLine({ returned }: { returned: ReturnLine }): ReactElement {
  const t = useTranslate();
  const { name, line, money, quantity, briefDateTime } = useFormats();
  const detail = line(t('quantity', { qty: quantity(returned.qty) }), briefDateTime(returned.date));
  return <Entry title={name(returned.itemName)} amount={money(returned.amount)} detail={detail} />;
}

export function PaymentLine({ payment }: { payment: Payment }): ReactElement {
  const { name, line, money, briefDateTime } = useFormats();
  const detail = line(briefDateTime(payment.date), name(payment.issuerName));
  return <Entry title={usePaymentTitle(payment)} amount={money(payment.amount)} detail={detail} />;
}

export function TotalLines({ invoice }: { invoice: Invoice }): ReactElement {
  const t = useTranslate();
  const { money, deduction } = useFormats();
  return (
    <>
      <Fact figure label={t('subtotal')} value={money(invoice.subtotal)} />
      <Fact figure label={t('tax')} value={money(invoice.taxTotal)} />
      <Fact figure strong label={t('grandTotal')} value={money(invoice.total)} />
      <Fact figure label={t('returnedTotal')} value={deduction(invoice.returnedTotal)} />
      <Fact figure label={t('paidTotal')} value={deduction(invoice.paid)} />
      <Rule />
      <Fact figure strong label={t('remaining')} value={money(invoice.remaining)} />
      {invoice.overpaid > 0 && (
        <Fact figure strong label={t('owedToCustomer')} value={money(invoice.overpaid)} />
      )}
    </>
  );
}
