import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Summary } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useOpen } from '../../hooks/useOpen';
import { useTextScale } from '../../hooks/useTextScale';
import { UNKNOWN } from '../../i18n/numberFormats';
import { cardContentWidth, halfCardContentWidth, SPACE } from '../../styles/layout';
import { largestFittingSize, TYPE } from '../../styles/typography';
import { AppText, Figure } from '../basics/AppText';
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

/** Where a figure would have to be smaller than this, the tiles stack in one column. */
const LEAST_FIGURE_SIZE = 17;
const LARGEST_PAIRED_TEXT_SCALE = 1.3;

/** `figure` is undefined while it loads, and null where it is withheld. */
function TileFigure({
  figure,
  ...fit
}: {
  figure?: string | null;
  width: number;
  peers: string;
}): ReactElement {
  if (figure === undefined) {
    return (
      <Skeleton>
        <Bar width="70%" height={TYPE.figure.lineHeight - 2 * SPACE.xs} />
      </Skeleton>
    );
  }
  if (figure === null) {
    return (
      <View style={styles.line}>
        <AppText variant="figure" color="onSurfaceVariant">
          {UNKNOWN}
        </AppText>
        <Glyph name="lock" size={20} color="onSurfaceVariant" />
      </View>
    );
  }
  return (
    <Figure variant="figure" color="primary" {...fit}>
      {figure}
    </Figure>
  );
}

export function Tiles({ summary }: { summary: Summary | undefined }): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const open = useOpen();
  const { width } = useWindowDimensions();
  const scale = useTextScale();

  const tiles = TILES.map((tile) => {
    const value = summary?.[tile.field];
    return { ...tile, figure: typeof value === 'number' ? formats[tile.format](value) : value };
  });
  const peers = tiles.map(({ figure }) => figure).join(' ');
  const fitsHalf = largestFittingSize(peers, halfCardContentWidth(width)) >= LEAST_FIGURE_SIZE * scale;
  const paired = scale <= LARGEST_PAIRED_TEXT_SCALE && fitsHalf;

  return (
    <View style={styles.grid}>
      {tiles.map(({ field, list, icon, figure }) => (
        <Card
          key={field}
          aria-label={`${t(field)}: ${figure === null ? t('locked') : (figure ?? t('loading'))}`}
          onPress={() => open.list(list)}
          style={[styles.tile, { flexBasis: paired ? '40%' : '100%' }]}
        >
          <View style={styles.line}>
            <Icon name={icon} size={16} />
            <AppText variant="detail" color="onSurfaceVariant" style={styles.label}>
              {t(field)}
            </AppText>
          </View>
          <TileFigure
            figure={figure}
            peers={peers}
            width={(paired ? halfCardContentWidth : cardContentWidth)(width)}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flexShrink: 1 },
});
