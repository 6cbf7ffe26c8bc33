import { type Compilable, type CreateTableBuilder, sql } from 'kysely';
import { FORMAT_2 } from './format2';
import { queries } from './statement';

/** The steps from one format to the next. A released migration is never edited: add another. */
export type Migration = Compilable[];

interface TablePlan {
  key: string[];
  text: string[];
  whole: string[];
  nullable?: string[];
  /** Stores the rows in key order: right for a table that is read by its key alone. */
  clustered?: boolean;
}

function table(name: string, { key, text, whole, nullable = [], clustered }: TablePlan): Compilable {
  let builder: CreateTableBuilder<string, string> = queries.schema.createTable(name);
  // Numbers first: SQLite reads a row from its start, and some texts are long.
  for (const column of [...whole, ...text]) {
    builder = builder.addColumn(column, text.includes(column) ? 'text' : 'integer', (definition) =>
      nullable.includes(column) ? definition : definition.notNull(),
    );
  }
  // STRICT makes an overflowing sum an error; otherwise SQLite would keep it as a float.
  return builder
    .addPrimaryKeyConstraint(`${name}_key`, key)
    .modifyEnd(clustered ? sql`strict, without rowid` : sql`strict`);
}

function index(on: string, columns: string[]): ReturnType<typeof queries.schema.createIndex> {
  return queries.schema
    .createIndex(`${on}_by_${columns.join('_')}`)
    .on(on)
    .columns(columns);
}

/** An index in page order for every mix of the filters, so a rare mix reads no more rows than it returns. */
function pageIndexes(on: string, filters: string[]): Compilable[] {
  const mixes = filters.reduce<string[][]>(
    (found, next) => [...found, ...found.map((mix) => [...mix, next])],
    [[]],
  );
  return mixes.map((mix) => index(on, ['tin', ...mix, 'at', 'id']));
}

/**
 * Fixed statistics for SQLite's planner: each column before `at` narrows an index tenfold. With none it
 * walks the time index past a rare filter, and gathered ones would let plans drift with the data.
 */
function pinnedStatistics(): Compilable[] {
  const statements = [
    sql`analyze sqlite_schema`,
    sql`insert into sqlite_stat1
      select list.tbl_name, list.name, '10000000 ' || (
        select group_concat(iif(name in ('at', 'id', 'search', 'invoice_id'), 1, 1000000 / cast(pow(10, seqno) as integer)), ' ')
        from pragma_index_info(list.name))
      from sqlite_schema as list
      where list.type = 'index' and list.tbl_name in ('invoices', 'payments', 'expenses')`,
    sql`analyze sqlite_schema`,
  ];
  return statements.map((statement) => ({ compile: () => statement.compile(queries) }));
}

export const RECORD_MIGRATIONS: Migration[] = [
  [
    table('stores', {
      key: ['tin'],
      clustered: true,
      text: ['tin', 'name', 'currency', 'time_zone', 'access_level'],
      whole: ['week_starts_on', 'mobile_access'],
    }),
    table('users', {
      key: ['tin', 'id'],
      text: ['tin', 'id', 'email', 'password_hash', 'credential', 'role', 'permissions'],
      whole: ['active'],
    }),
    index('users', ['tin', 'email']).unique(),
    table('invoices', {
      key: ['tin', 'id'],
      text: ['tin', 'id', 'number', 'customer_name', 'issuer_name', 'status', 'search', 'returns', 'items'],
      whole: ['at', 'subtotal', 'tax_total', 'total', 'returned', 'paid', 'has_returns'],
      nullable: ['customer_name'],
    }),
    index('invoices', ['tin', 'at', 'id', 'search']),
    index('invoices', ['tin', 'status', 'has_returns', 'at', 'id', 'search']),
    table('payments', {
      key: ['tin', 'id'],
      text: ['tin', 'id', 'invoice_id', 'invoice_number', 'method', 'method_key', 'issuer_id', 'issuer_name'],
      whole: ['at', 'amount'],
    }),
    index('payments', ['tin', 'invoice_id', 'at', 'id']),
    ...pageIndexes('payments', ['method_key', 'issuer_id']),
    table('expenses', {
      key: ['tin', 'id'],
      text: [
        'tin',
        'id',
        'type',
        'type_key',
        'method',
        'method_key',
        'issuer_id',
        'issuer_name',
        'reference',
        'note',
      ],
      whole: ['at', 'amount', 'tax'],
      nullable: ['reference', 'note'],
    }),
    ...pageIndexes('expenses', ['method_key', 'type_key', 'issuer_id']),
    table('day_totals', {
      key: ['tin', 'day'],
      clustered: true,
      text: ['tin'],
      whole: ['day', 'invoice_count', 'invoiced', 'paid', 'spent'],
    }),
    table('lookups', {
      key: ['tin', 'kind', 'list', 'id'],
      clustered: true,
      text: ['tin', 'kind', 'list', 'id', 'label'],
      whole: ['at'],
    }),
    ...pinnedStatistics(),
  ],
  FORMAT_2,
];

export const TOKEN_MIGRATIONS: Migration[] = [
  [
    table('tokens', {
      key: ['hash'],
      clustered: true,
      text: ['hash', 'sign_in', 'tin', 'user_id', 'credential'],
      whole: ['reads_until', 'refreshes_until'],
    }),
    index('tokens', ['sign_in']),
    index('tokens', ['refreshes_until']),
  ],
];
