import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import * as z from 'zod';
import type { ListName } from '../../domain/permissions';
import type { ListQuery } from '../../domain/queries';
import type { Page } from '../../domain/records';
import type { Account } from '../auth/accounts';
import type { Tables } from '../database/tables';
import { Refusal } from '../Refusal';

type Position = [at: number, sortKey: string, id: string];

/** A stretch of a store's list: from `since` up to, not including, a position. */
export interface Stretch {
  tin: string;
  since: number;
  before: Position;
}

export const POSITION_COLUMNS = ['at', 'sort_key', 'id'] as const;

const cursorSchema = z.tuple([z.string(), z.int(), z.string(), z.string()]);

export function within({ tin, since, before: [at, sortKey, id] }: Stretch): Expression<SqlBool> {
  return sql`tin = ${tin} and at >= ${since} and (at, sort_key, id) < (${at}, ${sortKey}, ${id})`;
}

export function inPageOrder<Query extends SelectQueryBuilder<Tables, ListName, object>>(
  query: Query,
  rows: number | Expression<number>,
): Query {
  // SQLite prepares a statement anew on each run if its limit is a bare parameter.
  return query.modifyEnd(sql`order by at desc, sort_key desc, id desc limit ${rows} + 0`) as Query;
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

/** A period's stretch, or what is left of it after a position. */
export function stretchOf(
  { tin, clock }: Account,
  period: Pick<ListQuery, 'from' | 'to'>,
  resume?: Position,
): Stretch {
  const { since, until } = clock.span(period);
  // One upper bound: given the period's end as well, SQLite may walk down from there on a deep page.
  return { tin, since, before: resume && resume[0] < until ? resume : [until, '', ''] };
}

/** One page of a list, newest first. `select` must go through `inPageOrder`. */
export function readPage<Row extends { at: bigint; sort_key: string; id: string }, Item>(
  list: ListName,
  account: Account,
  query: ListQuery,
  select: (stretch: Stretch, rows: number) => Row[],
  present: (row: Row, account: Account) => Item,
): Page<Item> {
  const scope = `${account.tin}/${list}`;
  const resume = query.cursor ? readCursor(query.cursor, scope) : undefined;
  // The extra row tells whether another page follows.
  const rows = select(stretchOf(account, query, resume), query.limit + 1);
  const last = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit).map((row) => present(row, account)),
    nextCursor: last
      ? Buffer.from(JSON.stringify([scope, Number(last.at), last.sort_key, last.id])).toString('base64url')
      : null,
  };
}
