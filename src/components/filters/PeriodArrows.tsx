import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { usePeriod } from '../../hooks/usePeriod';
import { useTextScale } from '../../hooks/useTextScale';
import { choosePeriod } from '../../state/filters';
import { TOUCH_TARGET } from '../../styles/layout';
import { IconButton } from '../basics/IconButton';
import { LiveText } from '../basics/LiveText';

const ARROWS = 2 * TOUCH_TARGET;
const DATES = { least: 94, most: 120 };

/** The period's dates, between arrows that step it by its own unit. */
export function PeriodArrows(): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { range, previous, next } = usePeriod();
  const scale = useTextScale();
  // Its width does not follow the dates, so the arrows stay under the thumb from step to step.
  const room = { flexBasis: ARROWS + DATES.least * scale, maxWidth: ARROWS + DATES.most * scale };
  return (
    <View style={[styles.line, room]}>
      <IconButton
        icon="chevron-left"
        label={t('previousPeriod')}
        disabled={!previous}
        onPress={() => previous && choosePeriod(previous)}
      />
      <LiveText announce={false} centered variant="detail" style={styles.dates}>
        {formats.range(range)}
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
  line: { flexDirection: 'row', alignItems: 'center', flexGrow: 100, flexShrink: 1 },
  dates: { flex: 1 },
});
