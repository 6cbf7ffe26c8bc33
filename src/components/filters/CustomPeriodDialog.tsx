import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { countDays, type Day, type DayRange, rangeFault } from '../../../domain/period';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useCramped } from '../../hooks/useRoom';
import { RADIUS, SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { Dialog } from '../basics/Dialog';
import { LiveText } from '../basics/LiveText';
import { Touchable } from '../basics/Touchable';
import { MonthCalendar } from './MonthCalendar';

interface CustomPeriodDialogProps {
  initial: DayRange;
  onApply: (range: DayRange) => void;
  onDismiss: () => void;
}

export function CustomPeriodDialog({ initial, onApply, onDismiss }: CustomPeriodDialogProps): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const cramped = useCramped();
  const [range, setRange] = useState(initial);
  const [next, setNext] = useState<keyof DayRange>('from');
  const [month, setMonth] = useState(initial.from);
  const tooLong = rangeFault(range) !== null;

  /** A tap either ends the range that has been started, or starts a new one, so none runs backwards. */
  function pick(day: Day): void {
    const ends = next === 'to' && day >= range.from;
    setRange({ from: ends ? range.from : day, to: day });
    setNext(ends ? 'from' : 'to');
  }

  const ends = (
    <View role="radiogroup" aria-label={t('period')} style={[styles.ends, !cramped && styles.paired]}>
      {(['from', 'to'] as const).map((end) => (
        <Touchable
          key={end}
          role="radio"
          aria-checked={end === next}
          onPress={() => {
            setNext(end);
            setMonth(range[end]);
          }}
          fill={end === next ? 'surfaceVariant' : undefined}
          outline={end === next ? 'primary' : 'outline'}
          frame={styles.frame}
          style={styles.end}
        >
          <AppText variant="detail">{t(end)}</AppText>
          <AppText variant={end === next ? 'strong' : 'body'}>{formats.day(range[end])}</AppText>
        </Touchable>
      ))}
    </View>
  );

  const actions = (
    <>
      <LiveText variant="detail" color={tooLong ? 'error' : 'onSurfaceVariant'} style={styles.verdict}>
        {tooLong ? t('tooLong') : t('dayCount', { count: countDays(range) })}
      </LiveText>
      <Button kind="plain" label={t('cancel')} onPress={onDismiss} />
      <Button kind="filled" label={t('apply')} disabled={tooLong} onPress={() => onApply(range)} />
    </>
  );

  return (
    <Dialog wide title={t('customPeriod')} actions={actions} onDismiss={onDismiss}>
      {!cramped && ends}
      <MonthCalendar month={month} onMonthChange={setMonth} range={range} onPick={pick} />
      {cramped && ends}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  ends: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  paired: { flexDirection: 'row', flexWrap: 'wrap' },
  frame: { flexGrow: 1, borderRadius: RADIUS.card },
  end: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  verdict: { width: '100%' },
});
