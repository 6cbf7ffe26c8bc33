import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Summary } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useOpenList } from '../../hooks/useOpenList';
import { CARD_PADDING, SPACE } from '../../styles/layout';
import { AmountLine } from '../basics/AmountLine';
import { Card } from '../basics/Card';
import { Touchable } from '../basics/Touchable';

/** The card under the tiles. Its figures are withheld together, and it is then left out. */
export function ReturnsAndDebts({ summary }: { summary: Summary }): ReactElement | null {
  const t = useTranslate();
  const { money, deduction } = useFormats();
  const open = useOpenList();
  const { totalReturned, netInvoiced, owingCount, totalOwed } = summary;
  if (totalReturned === null || netInvoiced === null || owingCount === null || totalOwed === null)
    return null;
  return (
    <Card flush testID="returns-and-debts">
      <View style={styles.part}>
        <AmountLine label={t('returns')} amount={deduction(totalReturned)} />
        <AmountLine label={t('netInvoiced')} amount={money(netInvoiced)} />
      </View>
      <Divider bold style={styles.divider} />
      <Touchable onPress={open.stillOwed} style={styles.part}>
        <AmountLine
          linked
          look="sum"
          label={t('totalOwed')}
          detail={t('owingCount', { count: owingCount })}
          amount={money(totalOwed)}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACE.sm + 2 },
  divider: { marginHorizontal: CARD_PADDING },
});
