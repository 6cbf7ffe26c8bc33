import type { Day } from '../../domain/period';
import type { ListQuery, Query } from '../state/queries';
import type { Remote } from './remote';
import { type Notice, useNotice } from './useNotice';
import { type PagedList, usePagedList } from './usePagedList';
import { useRemote } from './useRemote';

export interface SummedList<Item, Totals> extends PagedList<Item> {
  /** Loaded beside the first page. */
  totals: Remote<Totals>;
  notice: Notice | null;
}

/** A list with the figures above it. Reloading either reloads both. */
export function useSummedList<Item, Totals>(
  listQuery: ListQuery<Item>,
  totalsQuery: Query<Totals>,
  inView: boolean,
  lastDay: Day | undefined,
): SummedList<Item, Totals> {
  const totals = useRemote(totalsQuery, inView);
  const list = usePagedList(listQuery, inView);
  const reload = (): Promise<unknown> => Promise.all([totals.reload(), list.reload()]);
  return { ...list, reload, totals: { ...totals, reload }, notice: useNotice([totals, list], lastDay) };
}
