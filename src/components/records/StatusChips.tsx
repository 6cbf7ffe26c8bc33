import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isCreditNote } from '../../../domain/balance';
import type { InvoiceSummary } from '../../../domain/records';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTranslate } from '../../hooks/useLocale';
import { useTextScale } from '../../hooks/useTextScale';
import { RADIUS, SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { Glyph } from '../basics/Glyph';

const CHIPS = {
  paid: { fill: 'paid', text: 'onPaid', word: 'paid' },
  partial: { fill: 'partial', text: 'onPartial', word: 'partial' },
  unpaid: { fill: 'unpaid', text: 'onUnpaid', word: 'unpaid' },
  returned: { fill: 'returned', text: 'onReturned', word: 'returnBadge' },
  creditNote: { fill: 'returned', text: 'onReturned', word: 'creditNote' },
} as const;

/** A colour, an icon and a word, so that it reads without the colour. */
function Chip({ kind }: { kind: keyof typeof CHIPS }): ReactElement {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { fill, text, word } = CHIPS[kind];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <Glyph name={fill} size={14 * useTextScale()} color={text} />
      <AppText variant="chip" color={text}>
        {t(word)}
      </AppText>
    </View>
  );
}

export function StatusChips({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  if (isCreditNote(invoice)) return <Chip kind="creditNote" />;
  return (
    <View style={styles.chips}>
      <Chip kind={invoice.status} />
      {invoice.hasReturns && <Chip kind="returned" />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    maxWidth: '100%',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.chip,
  },
});
