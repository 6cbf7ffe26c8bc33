import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CreditNoteLink } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { SPACE } from '../../styles/layout';
import { AmountLine } from '../basics/AmountLine';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';

// The rows that lead from an invoice to its credit note, and back.

export function CreditNoteLine({ note }: { note: CreditNoteLink }): ReactElement {
  const t = useTranslate();
  const { code, money, briefDateTime } = useFormats();
  const label = t('creditNoteNumber', { code: code(note.number) });
  return (
    <AmountLine
      linked
      look="entry"
      label={label}
      detail={briefDateTime(note.date)}
      amount={money(note.amount)}
    />
  );
}

export function CreditedInvoiceLine({ number }: { number: string }): ReactElement {
  const t = useTranslate();
  const { code } = useFormats();
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <AppText variant="strong">{code(number)}</AppText>
        <AppText variant="detail">{t('settledThere')}</AppText>
      </View>
      <Icon name="chevron-right" />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACE.xs },
  words: { flex: 1 },
});
