import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Preset, presetRange, PRESETS } from '../../../domain/period';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { usePeriod, useWeekStart } from '../../hooks/usePeriod';
import { choosePeriod, type PeriodChoice, useFilters } from '../../state/filters';
import type { Choice } from '../basics/RadioRow';
import { CustomPeriodDialog } from './CustomPeriodDialog';
import { OptionList } from './OptionList';
import { PeriodArrows } from './PeriodArrows';
import { PickerPill } from './PickerPill';

type Option = Preset | 'custom' | 'allDates';

/** What the period just before a current one is called. */
const BEFORE = { today: 'yesterday', week: 'lastWeek', month: 'lastMonth', year: 'lastYear' } as const;

interface PeriodPickerProps {
  /** Offers "All dates", which belongs to one list and leaves the shared period as it is. */
  allDates?: { chosen: boolean; onChange: (chosen: boolean) => void };
}

export function PeriodPicker({ allDates }: PeriodPickerProps): ReactElement {
  const t = useTranslate();
  const formats = useFormats();
  const { choice, range, next } = usePeriod();
  const today = useFilters((filters) => filters.today);
  const weekStartsOn = useWeekStart();
  const [customizing, setCustomizing] = useState(false);

  const shared = typeof choice === 'string' ? choice : 'custom';
  const value = allDates?.chosen ? 'allDates' : shared;

  const options = (): Choice<Option>[] => [
    ...PRESETS.map((preset) => ({
      value: preset,
      label: t(preset),
      detail: formats.range(presetRange(preset, today, weekStartsOn)),
    })),
    { value: 'custom', label: t('custom'), detail: shared === 'custom' ? formats.range(range) : undefined },
    ...(allDates ? [{ value: 'allDates' as const, label: t('allDates') }] : []),
  ];

  function apply(period: PeriodChoice): void {
    setCustomizing(false);
    allDates?.onChange(false);
    choosePeriod(period);
  }

  function choose(option: Option): void {
    if (option === 'custom') setCustomizing(true);
    else if (option === 'allDates') allDates?.onChange(true);
    else apply(option);
  }

  return (
    <>
      <View style={value !== 'allDates' && styles.line}>
        <PickerPill
          name={t('period')}
          icon="calendar-outline"
          chosen={t(value === 'custom' && typeof next === 'string' ? BEFORE[next] : value)}
        >
          {(close) => (
            <OptionList
              title={t('period')}
              options={options()}
              value={value}
              onChoose={choose}
              onClose={close}
            />
          )}
        </PickerPill>
        {value !== 'allDates' && <PeriodArrows />}
      </View>
      {customizing && (
        <CustomPeriodDialog initial={range} onApply={apply} onDismiss={() => setCustomizing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
  },
});
