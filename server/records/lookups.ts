import type { Database } from 'better-sqlite3';
import { LIST_PERMISSION } from '../../domain/permissions';
import type { LookupQuery } from '../../domain/queries';
import type { Lookup, LookupKind } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { prepared, queries, type Slot } from '../database/statement';

const selectOptions = prepared((slot: Slot<{ tin: string; kind: LookupKind }>) =>
  queries
    .selectFrom('lookups')
    .select(['list', 'id', 'label'])
    .where(slot.equal('tin', 'kind'))
    .orderBy('at'),
);

const alphabet = new Intl.Collator('en');

export function listLookups(
  db: Database,
  { tin, permissions }: Account,
  { kind, list: only }: LookupQuery,
): Lookup[] {
  const visible = selectOptions(db, { tin, kind }).filter(
    ({ list }) => permissions.includes(LIST_PERMISSION[list]) && list === (only ?? list),
  );
  // Oldest first, so an option in both lists ends with its newest label.
  const options = new Map(visible.map(({ id, label }) => [id, { id, label, kind }]));
  return [...options.values()].sort((one, other) => alphabet.compare(one.label, other.label));
}
