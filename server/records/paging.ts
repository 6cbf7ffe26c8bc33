import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import * as z from 'zod';
import { dayNumber } from '../../domain/period';
import type { ListName } from '../../domain/permissions';
import type { ListQuery } from '../../domain/queries';
import type { Page } from '../../domain/records';
import type { Account } from '../auth/accounts';
import type { Tables } from '../database/tables';
import { Refusal } from '../Refusal';

/** The stretch of a store's list that a page may draw on: from `since` up to, not including, a position. */
export interface Window {
  tin: string;
  since: number;
  beforeAt: number;
  beforeId: string;
  rows: number;
}

type Position = [at: number, id: string];

const cursorSchema = z.tuple([z.string(), z.int(), z.string()]);

export function within({ tin, since, beforeAt, beforeId }: Window): Expression<SqlBool> {
  return sql`tin = ${tin} and at >= ${since} and (at, id) < (${beforeAt}, ${beforeId})`;
}

export function inPageOrder<Query extends SelectQueryBuilder<Tables, ListName, object>>(
  query: Query,
  { rows }: Window,
): Query {
  // SQLite prepares a statement anew on each run if its limit is a bare parameter.
  return query
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(sql<number>`${rows} + 0`) as Query;
}

/** A cursor is only a position. Its scope is there to catch a mix-up; the store always comes from the token. */
function readCursor(cursor: string, scope: string): Position {
  try {
    const [from, ...position] = cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    if (from === scope) return position;
  } catch {
    // Refused below, like a cursor of another list.
  }
  throw new Refusal('bad_request', 'cursor: must be a nextCursor of this list');
}

function windowOf({ tin, clock }: Account, scope: string, { from, to, cursor, limit }: ListQuery): Window {
  const end = to ? clock.startOfDay(dayNumber(to) + 1) : Number.MAX_SAFE_INTEGER;
  const resume = cursor ? readCursor(cursor, scope) : null;
  // One upper bound: given the period's end as well, SQLite may walk down from there on a deep page.
  const [beforeAt, beforeId] = resume && resume[0] < end ? resume : [end, ''];
  const since = from ? clock.startOfDay(dayNumber(from)) : Number.MIN_SAFE_INTEGER;
  // The extra row tells whether another page follows.
  return { tin, since, beforeAt, beforeId, rows: limit + 1 };
}

/** One page of a list, newest first. `select` must go through `inPageOrder`. */
export function readPage<Row extends { at: bigint; id: string }, Item>(
  list: ListName,
  account: Account,
  query: ListQuery,
  select: (window: Window) => Row[],
  present: (row: Row, account: Account) => Item,
): Page<Item> {
  const scope = `${account.tin}/${list}`;
  const rows = select(windowOf(account, scope, query));
  const last = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit).map((row) => present(row, account)),
    nextCursor: last
      ? Buffer.from(JSON.stringify([scope, Number(last.at), last.id])).toString('base64url')
      : null,
  };
}
