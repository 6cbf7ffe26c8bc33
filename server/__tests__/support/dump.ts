import Sqlite from 'better-sqlite3';

/** Every row of a database, to compare before with after. How current a store is moves with every file, and is left out. */
export function dump(path) {
  const db = new Sqlite(path).defaultSafeIntegers();
  const tables = db
    .prepare("select name from pragma_table_list where type = 'table' and name not like 'sqlite%'")
    .pluck()
    .all();
  const written = ({ as_of: _, ...row }) => String(Object.values(row));
  const rows = tables.sort().map((table) => [table, db.prepare(`select * from ${table}`).all().map(written)]);
  db.close();
  return Object.fromEntries(rows);
}
