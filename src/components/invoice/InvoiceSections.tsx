import { type ReactElement, useMemo } from 'react';
import { SectionList, type SectionListRenderItemInfo, StyleSheet } from 'react-native';
import type { Invoice } from '../../../domain/records';
import { useTranslate } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import type { Refresh } from '../../hooks/useRefresh';
import type { StringKey, Translate } from '../../i18n/translator';
import { AppText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { SectionTitle } from '../basics/SectionTitle';
import { useScrollProps } from '../layout/useScrollProps';
import { ItemLine, PaymentLine, ReturnedLine, TotalLines } from './InvoiceLines';

interface Section {
  title: StringKey;
  data: ReactElement[];
}

function sectionsOf(invoice: Invoice, seesPayments: boolean, t: Translate): Section[] {
  const orRemark = (lines: ReactElement[], remark: StringKey): ReactElement[] =>
    lines.length > 0
      ? lines
      : [
          <AppText key={remark} color="onSurfaceVariant">
            {t(remark)}
          </AppText>,
        ];
  const items = invoice.items.map((item, index) => <ItemLine key={index} item={item} />);
  const returns = invoice.returns.map((line, index) => <ReturnedLine key={index} returned={line} />);
  const payments = invoice.payments.map((payment, index) => <PaymentLine key={index} payment={payment} />);
  return [
    { title: 'items', data: orRemark(items, 'noItems') },
    ...(returns.length > 0 ? [{ title: 'returns' as const, data: returns }] : []),
    { title: 'totals', data: [<TotalLines key="totals" invoice={invoice} />] },
    { title: 'payments', data: orRemark(payments, seesPayments ? 'noInvoicePayments' : 'noPermission') },
  ];
}

/** Each row is a slice of its section's card, so that only those in view are drawn. */
function renderSlice({ item, index, section }: SectionListRenderItemInfo<ReactElement>): ReactElement {
  return (
    <Card style={[index > 0 && styles.continued, index < section.data.length - 1 && styles.continues]}>
      {item}
    </Card>
  );
}

interface InvoiceSectionsProps {
  invoice: Invoice | undefined;
  header: ReactElement;
  refresh: Refresh;
}

export function InvoiceSections({ invoice, header, refresh }: InvoiceSectionsProps): ReactElement {
  const t = useTranslate();
  const seesPayments = usePermission('view_payments');
  const sections = useMemo(
    () => (invoice ? sectionsOf(invoice, seesPayments, t) : []),
    [invoice, seesPayments, t],
  );
  return (
    <SectionList<ReactElement, Section>
      {...useScrollProps(refresh)}
      sections={sections}
      renderItem={renderSlice}
      renderSectionHeader={({ section }) => <SectionTitle>{t(section.title)}</SectionTitle>}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      windowSize={7}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  continued: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  continues: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
