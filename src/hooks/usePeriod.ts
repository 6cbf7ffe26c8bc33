import { type DayRange, presetRange, type Weekday } from '../../domain/period';
import { type PeriodChoice, useFilters } from '../state/filters';
import { useSession } from '../state/session';

export function useWeekStart(): Weekday {
  return useSession(({ session }) => session?.weekStartsOn ?? 0);
}

/** The period that the tabs share, and the store's days that it covers now. */
export function usePeriod(): { choice: PeriodChoice; range: DayRange } {
  const choice = useFilters(({ period }) => period);
  const today = useFilters((filters) => filters.today);
  const weekStartsOn = useWeekStart();
  return { choice, range: typeof choice === 'string' ? presetRange(choice, today, weekStartsOn) : choice };
}
