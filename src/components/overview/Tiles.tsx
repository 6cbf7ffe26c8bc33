import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Summary } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useOpenList } from '../../hooks/useOpenList';
import { useTextScale } from '../../hooks/useTextScale';
import { UNKNOWN } from '../../i18n/numberFormats';
import { cardContentWidth, halfCardContentWidth, SPACE } from '../../styles/layout';
import { largestFittingSize, TYPE } from '../../styles/typography';
import { AppText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { Glyph } from '../basics/Glyph';
import { Icon } from '../basics/Icon';
import { Bar, Skeleton } from '../feedback/Skeleton';

const TILES = [
  { field: 'invoiceCount', list: 'invoices', icon: 'receipt-text-outline', format: 'quantity' },
  { field: 'totalInvoiced', list: 'invoices', icon: 'chart-line', format: 'money' },
  { field: 'totalPayments', list: 'payments', icon: 'credit-card-outline', format: 'money' },
  { field: 'totalExpenses', list: 'expenses', icon: 'wallet-outline', format: 'money' },
] as const;

/** Where an amount would have to be smaller than this, the tiles stack in one column. */
const LEAST_PAIRED_SIZE = 17;
const LARGEST_PAIRED_TEXT_SCALE = 1.3;

export function Tiles({ summary }: { summary: Summary | undefined }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const open = useOpenList();
  const { width } = useWindowDimensions();
  const scale = useTextScale();

  // A figure is undefined while it loads, and null where it is withheld.
  const tiles = TILES.map((tile) => {
    const value = summary?.[tile.field];
    return { ...tile, figure: typeof value === 'number' ? formats[tile.format](value) : value };
  });
  const figures = tiles.map(({ figure }) => figure).join(' ');
  const pairedSize = largestFittingSize(figures, halfCardContentWidth(width));
  const paired = scale <= LARGEST_PAIRED_TEXT_SCALE && pairedSize >= LEAST_PAIRED_SIZE * scale;

  return (
    <View style={styles.grid}>
      {tiles.map(({ field, list, icon, figure }) => {
        const maxSize = paired ? pairedSize : largestFittingSize(figure ?? '', cardContentWidth(width));
        const name = `${t(field)}: ${figure === null ? t('locked') : (figure ?? t('loading'))}`;
        return (
          <View key={field} style={{ flexGrow: 1, flexBasis: paired ? '40%' : '100%' }}>
            <Card aria-label={name} onPress={() => open.behindTile(list)} style={paired && styles.level}>
              <View style={[styles.line, styles.top]}>
                <Icon name={icon} size={16} />
                <AppText variant="detail" maxSize={maxSize} style={styles.label}>
                  {t(field)}
                </AppText>
              </View>
              {figure === undefined ? (
                <Skeleton>
                  <Bar width="70%" height={TYPE.figure.lineHeight * scale - 2 * SPACE.xs} />
                </Skeleton>
              ) : (
                <View style={styles.line}>
                  <AppText variant="figure" color={figure ? 'primary' : 'onSurfaceVariant'} maxSize={maxSize}>
                    {figure ?? UNKNOWN}
                  </AppText>
                  {figure === null && <Glyph name="lock" size={20} color="onSurfaceVariant" />}
                </View>
              )}
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  level: { height: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  top: { flexGrow: 1, marginBottom: SPACE.xs },
  label: { flexShrink: 1 },
});
