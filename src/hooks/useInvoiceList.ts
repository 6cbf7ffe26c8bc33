import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import type { InvoiceSummary, InvoiceTotals } from '../../domain/records';
import { type InvoiceFilters, STATUS_FILTERS, useFilters } from '../state/filters';
import { queries } from '../state/queries';
import type { Remote } from './remote';
import { useInView } from './useInView';
import { usePeriod } from './usePeriod';
import { useRemote } from './useRemote';
import { type SummedList, useSummedList } from './useSummedList';

const SEARCH_DELAY_MS = 400;

interface InvoiceList {
  list: SummedList<InvoiceSummary, InvoiceTotals>;
  /** The filters that the list was asked for with: its search lags the typing. */
  applied: InvoiceFilters;
  /** Whether anything but the period narrows the list. */
  filtered: boolean;
  /** How many more rows a search or "Still owed" has on other dates. 0 until that is known. */
  onOtherDates: number;
}

function useSettledSearch(typed: string): string | undefined {
  const [settled, { flush }] = useDebounce(typed, SEARCH_DELAY_MS);
  // A cleared box applies at once.
  useEffect(() => {
    if (!typed) flush();
  }, [typed, flush]);
  return (typed && settled) || undefined;
}

/** NaN while unknown, so that counts of two revisions are never compared. */
function rowCount({ data, outdated }: Remote<InvoiceTotals>): number {
  return data && !outdated ? data.count + data.creditNoteCount : NaN;
}

export function useInvoiceList(): InvoiceList {
  const filters = useFilters(({ invoices }) => invoices);
  const { status, hasReturns, allDates } = filters;
  const search = useSettledSearch(filters.search?.trim() ?? '');
  const { range } = usePeriod();
  const inView = useInView();

  const anyDate = {
    q: search,
    status: status && STATUS_FILTERS[status],
    hasReturns: hasReturns || undefined,
  };
  const period = allDates ? undefined : range;
  const request = { ...period, ...anyDate };
  const list = useSummedList(queries.invoices(request), queries.invoiceTotals(request), inView, period?.to);

  // Under any other filter this is the list's own query, which costs no request and leaves no difference.
  const looksFurther = search !== undefined || status === 'stillOwed';
  const widest = useRemote(queries.invoiceTotals(looksFurther ? anyDate : request), inView);
  return {
    list,
    applied: { ...filters, search },
    filtered: Boolean(search || status || hasReturns),
    onOtherDates: rowCount(widest) - rowCount(list.totals) || 0,
  };
}
