import Sqlite from 'better-sqlite3';

/** Every row of a database, to compare before with after. */
export function dump(path) {
  const db = new Sqlite(path).defaultSafeIntegers();
  const tables = db.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
  const rows = tables.map((table) => [table, db.prepare(`select * from ${table}`).raw().all().map(String)]);
  db.close();
  return Object.fromEntries(rows);
}
