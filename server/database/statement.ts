import type { Database, Statement } from 'better-sqlite3';
import {
  type Compilable,
  type Insertable,
  type InsertObject,
  DummyDriver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { Tables } from './tables';

/** Writes SQL, and is connected to nothing: `statement` runs what it writes. */
export const queries = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  },
});

type Bindings = Record<string, unknown>;

/** Stands for an argument while a query is compiled. */
class Slot {
  constructor(readonly read: (args: Bindings) => unknown) {}
}

interface Prepared {
  compiled: Statement<unknown[]>;
  parameters: readonly unknown[];
}

function shapeOf(args: Bindings): string {
  let shape = '';
  for (const name in args) {
    const value = args[name];
    if (value !== undefined) shape += Array.isArray(value) ? `${name}[${value.length}]` : `${name},`;
  }
  return shape;
}

function slotsFor(args: Bindings): Bindings {
  const slots: Bindings = {};
  for (const [name, value] of Object.entries(args)) {
    if (Array.isArray(value))
      slots[name] = value.map((_, at) => new Slot((given) => (given[name] as unknown[])[at]));
    else if (value !== undefined) slots[name] = new Slot((given) => given[name]);
  }
  return slots;
}

/**
 * A query that is compiled and prepared once for each shape of its arguments, since that costs more
 * than running it. `build` is handed placeholders: it may ask whether an argument is undefined and
 * how long an array is, but must not read a value.
 */
export function statement<Args extends object, Row>(
  build: (args: Args) => Compilable<Row>,
  shapeOfArgs: (args: Bindings) => string = shapeOf,
): (db: Database, args: Args) => Row[] {
  const byDatabase = new WeakMap<Database, Map<string, Prepared>>();

  function prepare(db: Database, args: Bindings): Prepared {
    let shapes = byDatabase.get(db);
    if (!shapes) byDatabase.set(db, (shapes = new Map()));
    const shape = shapeOfArgs(args);
    let prepared = shapes.get(shape);
    if (!prepared) {
      const { sql, parameters } = build(slotsFor(args) as Args).compile();
      shapes.set(shape, (prepared = { compiled: db.prepare(sql), parameters }));
    }
    return prepared;
  }

  return (db, args) => {
    const { compiled, parameters } = prepare(db, args as Bindings);
    const values = parameters.map((value) => (value instanceof Slot ? value.read(args as Bindings) : value));
    if (compiled.reader) return compiled.all(...values) as Row[];
    compiled.run(...values);
    return [];
  };
}

/** Inserts a whole row. Every row of a table has one shape, so none is worked out. */
export function insertion<Table extends keyof Tables>(
  table: Table,
): (db: Database, row: Insertable<Tables[Table]>) => void {
  return statement(
    (row: Insertable<Tables[Table]>) => queries.insertInto(table).values(row as InsertObject<Tables, Table>),
    () => '',
  );
}
