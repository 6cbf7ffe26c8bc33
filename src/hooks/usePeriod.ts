import {
  type DayRange,
  type PeriodChoice,
  type PeriodUnit,
  rangeOf,
  stepPeriod,
  unitOf,
  type Weekday,
} from '../../domain/period';
import { useFilters } from '../state/filters';
import { useSession } from '../state/session';

interface Period {
  /** A preset only while it is the current one. */
  choice: PeriodChoice;
  /** The store's days that it covers now. */
  range: DayRange;
  unit: PeriodUnit;
  /** What each arrow chooses. There is no `next` from a period that reaches today. */
  previous: PeriodChoice | null;
  next: PeriodChoice | null;
}

export function useWeekStart(): Weekday {
  return useSession(({ session }) => session?.weekStartsOn ?? 0);
}

/** The period that the tabs share. */
export function usePeriod(): Period {
  const choice = useFilters(({ period }) => period);
  const calendar = { today: useFilters(({ today }) => today), weekStartsOn: useWeekStart() };
  return {
    choice,
    range: rangeOf(choice, calendar),
    unit: unitOf(choice, calendar),
    previous: stepPeriod(choice, -1, calendar),
    next: stepPeriod(choice, 1, calendar),
  };
}
