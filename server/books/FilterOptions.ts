import type { Database } from 'better-sqlite3';
import type { CashList } from '../../domain/permissions';
import type { LookupKind } from '../../domain/records';
import { unmarked } from '../../domain/text';
import { insertion, prepared, queries, type Slot } from '../database/statement';

const COLUMNS = {
  method: { key: 'method_key', label: 'method' },
  type: { key: 'type_key', label: 'type' },
  issuer: { key: 'issuer_id', label: 'issuer_name' },
} as const;

interface Source {
  list: CashList;
  kind: LookupKind;
  selectNewest: (db: Database, option: { tin: string; id: string }) => { at: bigint; label: string }[];
}

function source(list: CashList, kind: LookupKind): Source {
  const { key, label } = COLUMNS[kind];
  const selectNewest = prepared((slot: Slot<{ tin: string; id: string }>) =>
    queries
      .selectFrom(list)
      .select((eb) => ['at', eb.ref(label).as('label')])
      .where('tin', '=', slot('tin'))
      .where(key, '=', slot('id'))
      .orderBy('at', 'desc')
      .orderBy('sort_key', 'desc')
      .orderBy('id', 'desc')
      .limit(1),
  );
  return { list, kind, selectNewest };
}

const SOURCES = [
  source('payments', 'method'),
  source('payments', 'issuer'),
  source('expenses', 'method'),
  source('expenses', 'type'),
  source('expenses', 'issuer'),
];

const deleteOption = prepared((slot: Slot<{ tin: string; kind: LookupKind; list: CashList; id: string }>) =>
  queries.deleteFrom('lookups').where(slot.equal('tin', 'kind', 'list', 'id')),
);

const insertOption = insertion('lookups');

/** Notes which filter options an import touches, and afterwards brings just those up to date. */
export class FilterOptions {
  private readonly touched = SOURCES.map((from) => ({ ...from, ids: new Set<string>() }));

  constructor(
    private readonly db: Database,
    private readonly tin: string,
  ) {}

  touch(list: CashList, record: { method_key: string; issuer_id: string; type_key?: string }): void {
    for (const from of this.touched) {
      const id = record[COLUMNS[from.kind].key];
      if (from.list === list && id) from.ids.add(id);
    }
  }

  save(): void {
    const { db, tin } = this;
    for (const { list, kind, selectNewest, ids } of this.touched) {
      for (const id of ids) {
        deleteOption(db, { tin, kind, list, id });
        const [newest] = selectNewest(db, { tin, id });
        if (newest)
          insertOption(db, { tin, kind, list, id, label: unmarked(newest.label), at: Number(newest.at) });
      }
    }
  }
}
