import type { CashList } from '../../domain/permissions';
import type { Expense, Lookup, LookupKind, Payment } from '../../domain/records';
import type { CashRequest } from '../api/ApiClient';
import { api } from '../state/api';
import { useFilters } from '../state/filters';
import { read } from '../state/read';
import type { Remote } from './remote';
import { type PagedList, usePagedList } from './usePagedList';
import { usePeriod } from './usePeriod';
import { useRemote } from './useRemote';

function useCashRequest(list: CashList): CashRequest {
  const { method, type, issuer } = useFilters((filters) => filters[list]);
  return { ...usePeriod().range, method: method?.id, type: type?.id, issuer: issuer?.id };
}

export function usePaymentList(): PagedList<Payment> {
  return usePagedList('payments', useCashRequest('payments'), api.payments);
}

export function useExpenseList(): PagedList<Expense> {
  return usePagedList('expenses', useCashRequest('expenses'), api.expenses);
}

export function useIsFiltered(list: CashList): boolean {
  return useFilters((filters) => Object.values(filters[list]).some(Boolean));
}

export function useLookups(kind: LookupKind): Remote<Lookup[]> {
  return useRemote(['lookups', kind], (signal) => read((caller) => api.lookups(caller, kind), signal), {
    alwaysFresh: true,
  });
}
