import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InvoiceSummary } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useOpen } from '../../hooks/useOpen';
import { SPACE } from '../../styles/layout';
import { Figure } from '../basics/AppText';
import { RecordRow } from './Entry';
import { StatusChips } from './StatusChips';

export const InvoiceRow = memo(function InvoiceRow({ item }: { item: InvoiceSummary }): ReactElement {
  const t = useTranslate();
  const { name, code, line, money, briefDateTime } = useFormats();
  const open = useOpen();
  return (
    <RecordRow
      title={item.customerName === null ? t('walkIn') : name(item.customerName)}
      amount={money(item.total)}
      detail={line(code(item.number), briefDateTime(item.date))}
      onPress={() => open.invoice(item.id, item.number)}
    >
      <View style={styles.standing}>
        <StatusChips invoice={item} />
        {item.status !== 'paid' && (
          <Figure variant="detail">{t('amountOwed', { amount: money(item.remaining) })}</Figure>
        )}
      </View>
    </RecordRow>
  );
});

const styles = StyleSheet.create({
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    marginTop: SPACE.xs,
  },
});
