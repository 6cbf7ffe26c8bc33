import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import type { InvoiceSummary } from '../../domain/records';
import { api } from '../state/api';
import { type InvoiceFilters, STATUS_FILTERS, useFilters } from '../state/filters';
import { type PagedList, usePagedList } from './usePagedList';
import { usePeriod } from './usePeriod';

const SEARCH_DELAY_MS = 400;

/** The list, and the filters that it was asked for with: its search lags the typing. */
export function useInvoiceList(): { list: PagedList<InvoiceSummary>; applied: InvoiceFilters } {
  const filters = useFilters(({ invoices }) => invoices);
  const { range } = usePeriod();
  const typed = filters.search?.trim() ?? '';
  const [settled, { flush }] = useDebounce(typed, SEARCH_DELAY_MS);
  // A cleared box applies at once.
  useEffect(() => {
    if (!typed) flush();
  }, [typed, flush]);
  const search = (typed && settled) || undefined;
  const request = {
    ...(!filters.allDates && range),
    q: search,
    status: filters.status && STATUS_FILTERS[filters.status],
    hasReturns: filters.hasReturns || undefined,
  };
  return { list: usePagedList('invoices', request, api.invoices), applied: { ...filters, search } };
}
