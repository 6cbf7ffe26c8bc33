import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList } from 'react-native';
import type { Invoice } from '../../../domain/records';
import { useTranslate } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import type { Refresh } from '../../hooks/useRefresh';
import type { StringKey } from '../../i18n/translator';
import { AppText } from '../basics/AppText';
import { CardSlice } from '../basics/Card';
import { SectionTitle } from '../basics/SectionTitle';
import { useScrollProps } from '../layout/useScrollProps';
import { ItemLine, PaymentLine, ReturnedLine, TotalLines } from './InvoiceLines';

interface Slice {
  section: StringKey;
  position: number;
  last: boolean;
  draw: () => ReactElement;
}

function Remark({ text }: { text: StringKey }): ReactElement {
  return <AppText color="onSurfaceVariant">{useTranslate()(text)}</AppText>;
}

/** A section's rows. With none, it shows the remark, or is left out where there is no remark. */
function section<Line>(
  name: StringKey,
  lines: Line[],
  draw: (line: Line) => ReactElement,
  remark?: StringKey,
): Slice[] {
  if (lines.length === 0 && remark) return section(name, [remark], (text) => <Remark text={text} />);
  return lines.map((line, position) => ({
    section: name,
    position,
    last: position === lines.length - 1,
    draw: () => draw(line),
  }));
}

function slicesOf(invoice: Invoice, seesPayments: boolean): Slice[] {
  const noPayments = seesPayments ? 'noInvoicePayments' : 'noPermission';
  return [
    ...section('items', invoice.items, (item) => <ItemLine item={item} />, 'noItems'),
    ...section('returns', invoice.returns, (returned) => <ReturnedLine returned={returned} />),
    ...section('totals', [invoice], () => <TotalLines invoice={invoice} />),
    ...section('payments', invoice.payments, (payment) => <PaymentLine payment={payment} />, noPayments),
  ];
}

const SliceRow = memo(function SliceRow({ slice }: { slice: Slice }): ReactElement {
  const t = useTranslate();
  const first = slice.position === 0;
  return (
    <>
      {first && <SectionTitle>{t(slice.section)}</SectionTitle>}
      <CardSlice first={first} last={slice.last}>
        {slice.draw()}
      </CardSlice>
    </>
  );
});

const renderSlice = ({ item }: { item: Slice }): ReactElement => <SliceRow slice={item} />;
const keyOf = (slice: Slice): string => `${slice.section} ${slice.position}`;

interface InvoiceSectionsProps {
  invoice: Invoice | undefined;
  header: ReactNode;
  refresh: Refresh;
}

/** Items, returns, totals and payments as one list, so that a thousand lines open as fast as ten. */
export function InvoiceSections({ invoice, header, refresh }: InvoiceSectionsProps): ReactElement {
  const seesPayments = usePermission('view_payments');
  const slices = useMemo(() => invoice && slicesOf(invoice, seesPayments), [invoice, seesPayments]);
  return (
    <FlatList
      {...useScrollProps(refresh)}
      data={slices}
      keyExtractor={keyOf}
      renderItem={renderSlice}
      windowSize={7}
      ListHeaderComponent={<>{header}</>}
    />
  );
}
