import type { InfiniteData, Query } from '@tanstack/react-query';
import type { ListName } from '../../domain/permissions';
import type { Page } from '../../domain/records';
import { failureOf } from '../api/ApiClient';
import { queryClient } from './queryClient';

// A record can be cached several times: in lists with different filters, and as a detail. Each reply
// corrects the other copies, so that no screen goes on showing a balance that is known to be wrong.

interface Row {
  id: string;
}

type CachedList = Page<Row> | InfiniteData<Page<Row>>;

export const detailKey = (list: ListName, id: string): string[] => ['detail', list, id];

function cachedLists(list: ListName): { query: Query; data: CachedList; pages: Page<Row>[] }[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [list] })
    .flatMap((query) => {
      const data = query.state.data as CachedList | undefined;
      return data ? [{ query, data, pages: 'pages' in data ? data.pages : [data] }] : [];
    });
}

export function listedRow<Item extends Row>(list: ListName, id: string): Item | undefined {
  const rows = cachedLists(list).flatMap(({ pages }) => pages.flatMap(({ items }) => items));
  return rows.find((row) => row.id === id) as Item | undefined;
}

/** Whether `record`, which may have more fields, says all that `row` says. */
function agrees(row: Row, record: Row | null): boolean {
  return Object.entries(row).every(([field, value]) => record?.[field as keyof Row] === value);
}

/** `news` maps an id to the record as it is now, or to null where it is gone. */
function correctRows(list: ListName, news: Map<string, Row | null>): void {
  const outdated = (row: Row): boolean => news.has(row.id) && !agrees(row, news.get(row.id) ?? null);
  const correct = (row: Row): Row | null => (outdated(row) ? (news.get(row.id) ?? null) : row);
  const affected = cachedLists(list).filter(({ pages }) => pages.some(({ items }) => items.some(outdated)));
  for (const { query, data, pages } of affected) {
    const corrected = pages.map((page) => ({
      ...page,
      items: page.items.flatMap((row) => correct(row) ?? []),
    }));
    // Not setQueryData, which would pass the rest of the list off as fresh.
    query.setState({ data: 'pages' in data ? { ...data, pages: corrected } : corrected[0] });
  }
  if (affected.length > 0)
    void queryClient.invalidateQueries({ queryKey: ['summary'] }, { cancelRefetch: false });
}

/** Passes on a page of a list, having learned from it. */
export async function learningFromPage<Item extends Row>(
  list: ListName,
  reply: Promise<Page<Item>>,
): Promise<Page<Item>> {
  const page = await reply;
  correctRows(list, new Map(page.items.map((row) => [row.id, row])));
  for (const row of page.items) {
    const queryKey = detailKey(list, row.id);
    const detail = queryClient.getQueryData<Row>(queryKey);
    if (detail && !agrees(row, detail)) void queryClient.resetQueries({ queryKey });
  }
  return page;
}

/** Passes on a detail, having learned from it, or from its absence. */
export async function learningFromDetail<Item extends Row>(
  list: ListName,
  id: string,
  reply: Promise<Item>,
  toRow: (detail: Item) => Row = (detail) => detail,
): Promise<Item> {
  try {
    const detail = await reply;
    correctRows(list, new Map([[id, toRow(detail)]]));
    return detail;
  } catch (error) {
    if (failureOf(error) === 'not_found') correctRows(list, new Map([[id, null]]));
    throw error;
  }
}
