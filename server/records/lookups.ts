import type { Database } from 'better-sqlite3';
import { LIST_PERMISSION } from '../../domain/permissions';
import type { Lookup, LookupKind } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { queries, statement } from '../database/statement';

const selectOptions = statement(({ tin, kind }: { tin: string; kind: LookupKind }) =>
  queries
    .selectFrom('lookups')
    .select(['list', 'id', 'label'])
    .where('tin', '=', tin)
    .where('kind', '=', kind)
    .orderBy('at'),
);

const alphabet = new Intl.Collator('en');

export function listLookups(
  db: Database,
  { tin, permissions }: Account,
  { kind }: { kind: LookupKind },
): Lookup[] {
  const visible = selectOptions(db, { tin, kind }).filter(({ list }) =>
    permissions.includes(LIST_PERMISSION[list]),
  );
  // Oldest first, so an option in both lists ends with its newest label.
  const options = new Map(visible.map(({ id, label }) => [id, { id, label, kind }]));
  return [...options.values()].sort((one, other) => alphabet.compare(one.label, other.label));
}
