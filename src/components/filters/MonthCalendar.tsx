import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day, DayRange } from '../../../domain/period';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { useWeekStart } from '../../hooks/usePeriod';
import { useFilters } from '../../state/filters';
import { RADIUS, TOUCH_TARGET } from '../../styles/layout';
import { MAX_SIZE } from '../../styles/typography';
import { inSameMonth, monthsAfter, weeksOfMonth } from '../../utils/monthGrid';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';
import { Touchable } from '../basics/Touchable';

const DAY_LOOKS = {
  end: { fill: 'primary', pressedFill: 'primaryPressed', text: 'onPrimary' },
  between: { fill: undefined, pressedFill: 'surface', text: 'onPrimaryContainer' },
  outside: { fill: undefined, pressedFill: undefined, text: 'onSurface' },
} as const;

function DayCell({
  day,
  range,
  onPick,
}: { day: Day } & Pick<MonthCalendarProps, 'range' | 'onPick'>): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { colors } = useAppTheme();
  const isToday = useFilters(({ today }) => today === day);
  const ends = (['from', 'to'] as const).filter((end) => range[end] === day);
  const place = ends.length > 0 ? 'end' : day > range.from && day < range.to ? 'between' : 'outside';
  const { fill, pressedFill, text } = DAY_LOOKS[place];
  // The band behind the range is rounded off at its two ends.
  const band = day >= range.from &&
    day <= range.to && [
      { backgroundColor: colors.primaryContainer },
      day === range.from && styles.bandStart,
      day === range.to && styles.bandEnd,
    ];
  return (
    <View style={band}>
      <Touchable
        aria-label={formats.line(formats.spokenDay(day), ...ends.map((end) => t(end)))}
        onPress={() => onPick(day)}
        fill={fill}
        pressedFill={pressedFill}
        outline={isToday ? 'primary' : undefined}
        frame={styles.disc}
        style={styles.day}
      >
        <AppText variant={place === 'end' ? 'strong' : 'body'} color={text} maxSize={MAX_SIZE.day}>
          {formats.dayOfMonth(day)}
        </AppText>
      </Touchable>
    </View>
  );
}

interface MonthCalendarProps {
  /** Any day of the month to show. */
  month: Day;
  onMonthChange: (month: Day) => void;
  range: DayRange;
  onPick: (day: Day) => void;
}

export function MonthCalendar({ month, onMonthChange, range, onPick }: MonthCalendarProps): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const weeks = weeksOfMonth(month, useWeekStart());
  const turn = (months: number) => (): void => onMonthChange(monthsAfter(month, months));
  return (
    <View testID="calendar" style={styles.calendar}>
      <View style={styles.week}>
        <IconButton icon="chevron-double-left" label={t('previousYear')} onPress={turn(-12)} />
        <IconButton icon="chevron-left" label={t('previousMonth')} onPress={turn(-1)} />
        <AppText variant="strong" centered maxSize={MAX_SIZE.day} style={styles.cell}>
          {formats.month(month)}
        </AppText>
        <IconButton icon="chevron-right" label={t('nextMonth')} onPress={turn(1)} />
        <IconButton icon="chevron-double-right" label={t('nextYear')} onPress={turn(12)} />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <AppText key={day} variant="detail" centered maxSize={MAX_SIZE.day} style={styles.cell}>
            {formats.weekday(day)}
          </AppText>
        ))}
      </View>
      {/* Room for six weeks, so that the arrows stay under the thumb from month to month. */}
      <View style={styles.weeks}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((day) => (
              <View key={day} style={styles.cell}>
                {inSameMonth(day, month) && <DayCell day={day} range={range} onPick={onPick} />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { width: 7 * TOUCH_TARGET, maxWidth: '100%', alignSelf: 'center' },
  weeks: { minHeight: 6 * TOUCH_TARGET },
  week: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  bandStart: { borderTopStartRadius: RADIUS.pill, borderBottomStartRadius: RADIUS.pill },
  bandEnd: { borderTopEndRadius: RADIUS.pill, borderBottomEndRadius: RADIUS.pill },
  disc: { height: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.pill },
  day: { alignItems: 'center', justifyContent: 'center' },
});
