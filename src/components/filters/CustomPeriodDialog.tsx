import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { countDays, type Day, type DayRange, rangeFault } from '../../../domain/period';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useTextScale } from '../../hooks/useTextScale';
import { BORDER, RADIUS, SPACE } from '../../styles/layout';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { Dialog, DialogActions } from '../basics/Dialog';
import { LiveText } from '../basics/LiveText';
import { Touchable } from '../basics/Touchable';
import { MonthCalendar } from './MonthCalendar';

type End = keyof DayRange;

interface EndBoxProps {
  end: End;
  day: Day;
  active: boolean;
  onPress: () => void;
}

function EndBox({ end, day, active, onPress }: EndBoxProps): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { palette } = useAppTheme();
  const color = active ? 'onPrimaryContainer' : 'onSurfaceVariant';
  const frame = { flexBasis: 120 * useTextScale(), borderColor: active ? palette.primary : palette.outline };
  return (
    <Touchable
      role="radio"
      aria-checked={active}
      onPress={onPress}
      fill={active ? 'primaryContainer' : undefined}
      style={[styles.end, frame]}
    >
      <AppText variant="detail" color={color}>
        {t(end)}
      </AppText>
      <AppText variant={active ? 'strong' : 'body'} color={color}>
        {formats.day(day)}
      </AppText>
    </Touchable>
  );
}

interface CustomPeriodDialogProps {
  initial: DayRange;
  onApply: (range: DayRange) => void;
  onDismiss: () => void;
}

export function CustomPeriodDialog({ initial, onApply, onDismiss }: CustomPeriodDialogProps): ReactElement {
  const t = useTranslate();
  const [range, setRange] = useState(initial);
  const [editing, setEditing] = useState<End>('from');
  const [month, setMonth] = useState(initial.from);
  const fault = rangeFault(range);

  function pick(day: Day): void {
    setRange({ ...range, [editing]: day });
    setEditing('to');
  }

  function edit(end: End): void {
    setEditing(end);
    setMonth(range[end]);
  }

  const footer = (
    <>
      {' '}
      <LiveText variant="detail" color={fault ? 'error' : 'onSurfaceVariant'} style={styles.verdict}>
        {fault ? t(fault) : t('dayCount', { count: countDays(range) })}
      </LiveText>
      <DialogActions>
        <Button kind="plain" label={t('cancel')} onPress={onDismiss} />
        <Button kind="filled" label={t('apply')} disabled={fault !== null} onPress={() => onApply(range)} />
      </DialogActions>
    </>
  );

  return (
    <Dialog wide footer={footer} title={t('customPeriod')} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={t('period')} style={styles.ends}>
        {(['from', 'to'] as const).map((end) => (
          <EndBox key={end} end={end} day={range[end]} active={editing === end} onPress={() => edit(end)} />
        ))}
      </View>
      <MonthCalendar month={month} onMonthChange={setMonth} range={range} onPick={pick} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  end: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: BORDER,
    borderRadius: RADIUS.card,
  },
  verdict: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
});
