import type { CashList } from '../../domain/permissions';
import type { Expense, ListTotals, Lookup, LookupKind, Payment } from '../../domain/records';
import type { CashRequest } from '../api/ApiClient';
import { useFilters } from '../state/filters';
import { queries } from '../state/queries';
import type { Remote } from './remote';
import { useInView } from './useInView';
import { usePeriod } from './usePeriod';
import { useRemote } from './useRemote';
import { type SummedList, useSummedList } from './useSummedList';

function useCashRequest(list: CashList): CashRequest {
  const { method, type, issuer } = useFilters((filters) => filters[list]);
  return { ...usePeriod().range, method: method?.id, type: type?.id, issuer: issuer?.id };
}

export function usePaymentList(): SummedList<Payment, ListTotals> {
  const request = useCashRequest('payments');
  return useSummedList(queries.payments(request), queries.paymentTotals(request), useInView(), request.to);
}

export function useExpenseList(): SummedList<Expense, ListTotals> {
  const request = useCashRequest('expenses');
  return useSummedList(queries.expenses(request), queries.expenseTotals(request), useInView(), request.to);
}

/** Whether anything but the period narrows the list. */
export function useIsFiltered(list: CashList): boolean {
  return useFilters((filters) => Object.values(filters[list]).some(Boolean));
}

/** The options that one list holds, for a picker that is open. A person with no name, or a shared one, is told by their id. */
export function useLookups(kind: LookupKind, list: CashList): Remote<Lookup[]> {
  const lookups = useRemote(queries.lookups(kind, list), true);
  const data = lookups.data?.map((option, _, options) => {
    if (!option.label) return { ...option, label: option.id };
    const hasNamesake = options.some(({ id, label }) => label === option.label && id !== option.id);
    return hasNamesake ? { ...option, label: `${option.label} (${option.id})` } : option;
  });
  return { ...lookups, data };
}
