import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Invoice, InvoiceSummary } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { Rule } from '../basics/Rule';
import { Headline } from '../records/Headline';
import { StatusChips } from '../records/StatusChips';

/** Who, when, and what is still owed. A list's row is enough to draw it. */
export function InvoiceHeading({ invoice }: { invoice: InvoiceSummary & Partial<Invoice> }): ReactElement {
  const t = useTranslate();
  const { name, line, money, dateTime } = useFormats();
  const cashier = invoice.issuerName ? [t('cashier', { name: name(invoice.issuerName) })] : [];
  return (
    <Card testID="invoice-heading">
      <View style={styles.top}>
        <AppText variant="title" style={styles.customer}>
          {invoice.customerName === null ? t('walkIn') : name(invoice.customerName)}
        </AppText>
        <View style={styles.chips}>
          <StatusChips invoice={invoice} />
        </View>
      </View>
      <AppText variant="detail" color="onSurfaceVariant">
        {line(dateTime(invoice.date), ...cashier)}
      </AppText>
      <Rule />
      <Headline label={t('remaining')} amount={money(invoice.remaining)} />
      {invoice.overpaid ? <Headline label={t('owedToCustomer')} amount={money(invoice.overpaid)} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    marginBottom: SPACE.xs,
  },
  customer: { flexShrink: 1 },
  chips: { maxWidth: '100%' },
});
