import type { ReactElement } from 'react';
import { isCreditNote } from '../../../domain/balance';
import type { Invoice, InvoiceItem, Payment, ReturnLine } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { UNKNOWN } from '../../i18n/numberFormats';
import { AmountLine } from '../basics/AmountLine';
import { AppText } from '../basics/AppText';
import { CardDivider } from '../basics/CardDivider';
import { Figure } from '../basics/Figure';
import { usePaymentTitle } from '../records/PaymentRow';

// What stands in the rows of an invoice's sections.

function Entry({ detail, ...line }: { label: string; amount: string; detail: string }): ReactElement {
  return (
    <>
      <AmountLine look="entry" {...line} />
      <AppText variant="detail">{detail}</AppText>
    </>
  );
}

export function ItemLine({ item }: { item: InvoiceItem }): ReactElement {
  const t = useTranslate();
  const { name, line, money, percent, price, times } = useFormats();
  const seesCosts = usePermission('view_costs');
  const discount = item.discount === 0 ? [] : [t('discountAmount', { amount: money(item.discount) })];
  // A tax with no rate is one whose rate the back office did not state.
  const rateKnown = item.taxRate !== 0 || item.taxAmount === 0;
  const tax = t(rateKnown ? 'taxAtRate' : 'taxAmount', {
    rate: percent(item.taxRate),
    amount: money(item.taxAmount),
  });
  return (
    <>
      <AmountLine look="entry" label={name(item.name) || t('item')} amount={money(item.lineTotal)} />
      <Figure variant="detail">{line(times(item.qty, item.unitPrice), ...discount, tax)}</Figure>
      {seesCosts && (
        <Figure variant="detail">
          {t('unitCost', { amount: item.unitCost === null ? UNKNOWN : price(item.unitCost) })}
        </Figure>
      )}
    </>
  );
}

export function ReturnedLine({ returned }: { returned: ReturnLine }): ReactElement {
  const t = useTranslate();
  const { name, line, money, quantity, briefDateTime } = useFormats();
  const detail = line(t('quantity', { qty: quantity(returned.qty) }), briefDateTime(returned.date));
  return (
    <Entry label={name(returned.itemName) || t('item')} amount={money(returned.amount)} detail={detail} />
  );
}

export function PaymentLine({ payment }: { payment: Payment }): ReactElement {
  const { name, line, money, briefDateTime } = useFormats();
  const detail = line(briefDateTime(payment.date), name(payment.issuerName));
  return <Entry label={usePaymentTitle(payment)} amount={money(payment.amount)} detail={detail} />;
}

export function TotalLines({ invoice }: { invoice: Invoice }): ReactElement {
  const t = useTranslate();
  const { money, deduction } = useFormats();
  return (
    <>
      <AmountLine label={t('subtotal')} amount={money(invoice.subtotal)} />
      <AmountLine label={t(invoice.taxIncluded ? 'taxIncluded' : 'tax')} amount={money(invoice.taxTotal)} />
      {invoice.adjustment !== 0 && <AmountLine label={t('adjustment')} amount={money(invoice.adjustment)} />}
      <AmountLine look="strong" label={t('grandTotal')} amount={money(invoice.total)} />
      {!isCreditNote(invoice) && (
        <AmountLine label={t('returnedTotal')} amount={deduction(invoice.returnedTotal)} />
      )}
      {invoice.paid < 0 ? (
        <AmountLine label={t('refundedTotal')} amount={deduction(invoice.paid)} />
      ) : (
        <AmountLine label={t('paidTotal')} amount={money(invoice.paid)} />
      )}
      <CardDivider />
      <AmountLine look="strong" label={t('remaining')} amount={money(invoice.remaining)} />
      {invoice.overpaid > 0 && (
        <AmountLine look="strong" label={t('owedToCustomer')} amount={money(invoice.overpaid)} />
      )}
    </>
  );
}
