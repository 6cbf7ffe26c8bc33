import type { ReactElement } from 'react';
import type { Invoice, InvoiceSummary } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useCramped } from '../../hooks/useRoom';
import { SPACE } from '../../styles/layout';
import { AmountLine } from '../basics/AmountLine';
import { AppText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { CardDivider } from '../basics/CardDivider';
import { SplitLine } from '../basics/SplitLine';
import { StatusChips } from '../records/StatusChips';

interface InvoiceHeadingProps {
  invoice: InvoiceSummary & Partial<Invoice>;
  /** Shows the number, where it is too long for the header. */
  numbered: boolean;
}

/** Who, when, and what is still owed. A list's row is enough to draw it. */
export function InvoiceHeading({ invoice, numbered }: InvoiceHeadingProps): ReactElement {
  const t = useTranslate();
  const { name, code, line, money, dateTime } = useFormats();
  const cashier = name(invoice.issuerName ?? '');
  const owedBack = invoice.overpaid > 0;
  return (
    <Card testID="invoice-heading">
      <SplitLine style={{ marginBottom: SPACE.xs }}>
        <AppText variant={useCramped() ? 'strong' : 'title'}>
          {name(invoice.customerName ?? '') || t('walkIn')}
        </AppText>
        <StatusChips invoice={invoice} />
      </SplitLine>
      {numbered && <AppText variant="label">{code(invoice.number)}</AppText>}
      <AppText variant="detail">
        {line(dateTime(invoice.date), cashier && t('cashier', { name: cashier }))}
      </AppText>
      <CardDivider />
      <AmountLine label={t('total')} amount={money(invoice.total)} />
      <AmountLine
        look={owedBack ? 'plain' : 'headline'}
        label={t('remaining')}
        amount={money(invoice.remaining)}
      />
      {owedBack && (
        <AmountLine look="headline" label={t('owedToCustomer')} amount={money(invoice.overpaid)} />
      )}
    </Card>
  );
}
