import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { usePeriod } from '../../hooks/usePeriod';
import { useNarrow } from '../../hooks/useRoom';
import { useTextScale } from '../../hooks/useTextScale';
import { choosePeriod } from '../../state/filters';
import { TOUCH_TARGET } from '../../styles/layout';
import { IconButton } from '../basics/IconButton';
import { LiveText } from '../basics/LiveText';

const DATES_WIDTH = 120;

/** The period's dates, between arrows that step it by its own unit. On a narrow screen they fill a line. */
export function PeriodArrows(): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { range, previous, next } = usePeriod();
  const narrow = useNarrow();
  // Its width does not follow the dates, so the arrows stay under the thumb from step to step.
  const beside = { flex: 1, maxWidth: 2 * TOUCH_TARGET + DATES_WIDTH * useTextScale() };
  return (
    <View style={[styles.line, narrow ? styles.alone : beside]}>
      <IconButton
        icon="chevron-left"
        label={t('previousPeriod')}
        disabled={!previous}
        onPress={() => previous && choosePeriod(previous)}
      />
      <LiveText announce={false} centered variant="detail" color="onSurface" style={styles.dates}>
        {narrow ? formats.briefRange(range) : formats.range(range)}
      </LiveText>
      <IconButton
        icon="chevron-right"
        label={t('nextPeriod')}
        disabled={!next}
        onPress={() => next && choosePeriod(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  alone: { width: '100%' },
  dates: { flex: 1 },
});
