import { type ReactElement, useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import type { Invoice } from '../../../domain/records';
import { useTranslate } from '../../hooks/useLocale';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePermission } from '../../hooks/usePermission';
import type { Refresh } from '../../hooks/useRefresh';
import type { StringKey, Translate } from '../../i18n/translator';
import { AppText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { SectionTitle } from '../basics/SectionTitle';
import { useScrollProps } from '../layout/useScrollProps';
import { CreditedInvoiceLine, CreditNoteLine } from './CreditLinks';
import { ItemLine, PaymentLine, ReturnedLine, TotalLines } from './InvoiceLines';

interface Row {
  line: ReactElement;
  opens?: { id: string; number: string };
}

interface Section {
  key: StringKey;
  title: string;
  data: Row[];
}

function sectionsOf(invoice: Invoice, seesPayments: boolean, t: Translate): Section[] {
  const { creditFor } = invoice;
  const section = (key: StringKey, rows: Row[], ifNone?: StringKey): Section[] => {
    const remark = ifNone ? [{ line: <AppText color="onSurfaceVariant">{t(ifNone)}</AppText> }] : [];
    const data = rows.length > 0 ? rows : remark;
    return data.length > 0 ? [{ key, title: t(key), data }] : [];
  };
  const credited = creditFor
    ? [{ line: <CreditedInvoiceLine number={creditFor.number} />, opens: creditFor }]
    : [];
  const items = invoice.items.map((item) => ({ line: <ItemLine item={item} /> }));
  const returns = invoice.returns.map((returned) => ({ line: <ReturnedLine returned={returned} /> }));
  const notes = invoice.creditNotes.map((note) => ({ line: <CreditNoteLine note={note} />, opens: note }));
  const payments = invoice.payments.map((payment) => ({ line: <PaymentLine payment={payment} /> }));
  return [
    ...section('creditedInvoice', credited),
    ...section('items', items, 'noItems'),
    ...section('returns', [...returns, ...notes]),
    ...section('totals', [{ line: <TotalLines invoice={invoice} /> }]),
    ...section('payments', payments, seesPayments ? 'noInvoicePayments' : 'noPermission'),
  ];
}

interface InvoiceSectionsProps {
  invoice: Invoice | undefined;
  header: ReactElement;
  refresh: Refresh;
}

/** Each row is a slice of its section's card, so that a thousand lines open as fast as ten. */
export function InvoiceSections({ invoice, header, refresh }: InvoiceSectionsProps): ReactElement {
  const t = useTranslate();
  const open = useOpenRecord();
  const seesPayments = usePermission('view_payments');
  const sections = useMemo(
    () => (invoice ? sectionsOf(invoice, seesPayments, t) : []),
    [invoice, seesPayments, t],
  );
  return (
    <SectionList<Row, Section>
      {...useScrollProps(refresh)}
      sections={sections}
      renderSectionHeader={({ section }) => <SectionTitle>{section.title}</SectionTitle>}
      renderItem={({ item: { line, opens }, index, section }) => (
        <Card
          onPress={opens && (() => open.invoice(opens.id, opens.number))}
          style={[index > 0 && styles.continued, index < section.data.length - 1 && styles.continues]}
        >
          {line}
        </Card>
      )}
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
