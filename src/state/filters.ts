import { create } from 'zustand';
import { type Day, dayAt, type PeriodChoice, type Preset } from '../../domain/period';
import type { ListName } from '../../domain/permissions';
import type { Lookup, LookupKind } from '../../domain/records';
import { savePreferences, usePreferences } from './preferences';
import { useSession } from './session';

export type { PeriodChoice };

export const STATUS_FILTERS = {
  stillOwed: ['partial', 'unpaid'],
  paid: ['paid'],
  partial: ['partial'],
  unpaid: ['unpaid'],
} as const;
export type StatusFilter = keyof typeof STATUS_FILTERS;

export interface InvoiceFilters {
  allDates?: boolean;
  search?: string;
  status?: StatusFilter;
  hasReturns?: boolean;
}

export type CashFilters = Partial<Record<LookupKind, Lookup>>;

interface Filters {
  /** The store's day, which the presets are worked out from. */
  today: Day;
  /** Shared by the tabs. */
  period: PeriodChoice;
  invoices: InvoiceFilters;
  payments: CashFilters;
  expenses: CashFilters;
}

function storeToday(): Day {
  return dayAt(Date.now(), useSession.getState().session?.utcOffsetMinutes ?? 0);
}

function freshFilters(): Filters {
  const period = usePreferences.getState().defaultPeriod;
  return { today: storeToday(), period, invoices: {}, payments: {}, expenses: {} };
}

export const useFilters = create<Filters>(freshFilters);

export function resetFilters(): void {
  useFilters.setState(freshFilters());
}

export function syncToday(): void {
  useFilters.setState({ today: storeToday() });
}

export function choosePeriod(period: PeriodChoice): void {
  useFilters.setState({ period, today: storeToday() });
}

export function chooseDefaultPeriod(defaultPeriod: Preset): void {
  void savePreferences({ defaultPeriod });
  choosePeriod(defaultPeriod);
}

export function filterList<List extends ListName>(list: List, change: Filters[List]): void {
  useFilters.setState((filters) => ({ [list]: { ...filters[list], ...change } }));
}

export function clearListFilters(list: ListName): void {
  useFilters.setState({ [list]: {} });
}

/** Every debt, whatever its date: the list behind Overview's "Still owed". */
export function filterToStillOwed(): void {
  useFilters.setState({ invoices: { allDates: true, status: 'stillOwed' } });
}
