import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Summary } from '../../../domain/records';
import type { Remote } from '../../hooks/remote';
import { useFormats } from '../../hooks/useLocale';
import { usePeriod } from '../../hooks/usePeriod';
import { SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { GapNotice } from '../feedback/GapNotice';
import { PeriodPicker } from '../filters/PeriodPicker';
import { Tiles } from './Tiles';

/** The period, the dates that it covers, and its four figures. */
export function PeriodTotals({ summary }: { summary: Remote<Summary> }): ReactElement {
  const formats = useFormats();
  const { range } = usePeriod();
  const loading = summary.gap === 'loading';
  return (
    <>
      <View style={styles.period}>
        <PeriodPicker datesShownBeside />
        <AppText variant="detail" color="onSurfaceVariant" style={styles.dates}>
          {formats.range(range)}
        </AppText>
      </View>
      {!loading && <GapNotice of={summary} />}
      {(loading || summary.data) && <Tiles summary={summary.data} />}
    </>
  );
}

const styles = StyleSheet.create({
  period: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  dates: { flexShrink: 1 },
});
