import type { Database, Statement } from 'better-sqlite3';
import {
  type Compilable,
  DummyDriver,
  type Insertable,
  type InsertObject,
  Kysely,
  type RawBuilder,
  sql,
  type SqlBool,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { Tables } from './tables';

/** Writes SQL, and is connected to nothing: the functions below run what it writes. */
export const queries = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  },
});

const statements = new WeakMap<Database, Map<string, Statement<unknown[]>>>();

function statementFor(db: Database, text: string): Statement<unknown[]> {
  let known = statements.get(db);
  if (!known) statements.set(db, (known = new Map()));
  let statement = known.get(text);
  if (!statement) known.set(text, (statement = db.prepare(text)));
  return statement;
}

function run<Row>(db: Database, text: string, values: readonly unknown[]): Row[] {
  const statement = statementFor(db, text);
  if (statement.reader) return statement.all(...values) as Row[];
  statement.run(...values);
  return [];
}

/** Runs a query that was built from real values, and so may branch on them. */
export function rowsOf<Row>(db: Database, query: Compilable<Row>): Row[] {
  const { sql: text, parameters } = query.compile();
  return run(db, text, parameters);
}

export function execute(db: Database, query: Compilable): void {
  rowsOf(db, query);
}

/** Like `rowsOf`, a row at a time. The database takes no write until the loop has ended. */
export function eachRowOf<Row>(db: Database, query: Compilable<Row>): Iterable<Row> {
  const { sql: text, parameters } = query.compile();
  return statementFor(db, text).iterate(...parameters) as Iterable<Row>;
}

/** What SQLite binds. A flag, a list or an optional argument asks for a branch, and so for `rowsOf`. */
type Bindable<Args> = { [Name in keyof Args]-?: string | number | bigint | null };

/** Names the arguments of a prepared query. It gives SQL, never a value. */
export interface Slot<Args> {
  <Name extends keyof Args & string>(name: Name): RawBuilder<Args[Name]>;
  /** Each of these columns equals the argument of its name. */
  equal: (...names: (keyof Args & string)[]) => RawBuilder<SqlBool>;
}

class Placeholder {
  constructor(readonly name: string) {}
}

const placeholder = <Value>(name: string): RawBuilder<Value> => sql`${new Placeholder(name)}`;
const equal = (...names: string[]): RawBuilder<SqlBool> =>
  sql`${sql.join(
    names.map((name) => sql`${sql.ref(name)} = ${placeholder(name)}`),
    sql` and `,
  )}`;

function compiledOnce<Row>(query: Compilable<Row>): (db: Database, args: object) => Row[] {
  const { sql: text, parameters } = query.compile();
  return (db, args) =>
    run(
      db,
      text,
      parameters.map((value) =>
        value instanceof Placeholder ? (args as Record<string, unknown>)[value.name] : value,
      ),
    );
}

/** A query of one fixed shape, for where compiling would cost more than running. It is built before any call. */
export function prepared<Args extends Bindable<Args>, Row>(
  build: (slot: Slot<Args>) => Compilable<Row>,
): (db: Database, args: Args) => Row[] {
  return compiledOnce(build(Object.assign(placeholder, { equal })));
}

/** Inserts a whole row. Every row of a table has the same columns, so the first one gives the shape. */
export function insertion<Table extends keyof Tables>(
  table: Table,
): (db: Database, row: Required<Insertable<Tables[Table]>>) => void {
  let insert: ((db: Database, row: object) => unknown) | undefined;
  return (db, row) => {
    if (!insert) {
      const slots = Object.fromEntries(Object.keys(row).map((name) => [name, placeholder(name)]));
      insert = compiledOnce(queries.insertInto(table).values(slots as InsertObject<Tables, Table>));
    }
    insert(db, row);
  };
}
