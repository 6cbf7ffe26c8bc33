import { closeSync, existsSync, fsyncSync, linkSync, openSync, rmSync, utimesSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Fault } from '../Fault';
import { printable } from '../printable';
import { existingDatabasePath } from './withRecords';

function copyDatabase(from: string, to: string): void {
  // Opened as it is, with no migration, so that a backup made before an upgrade suits the older release.
  const source = new Sqlite(from, { fileMustExist: true });
  try {
    if (
      !source.prepare("select 1 from sqlite_schema where name = 'stores'").get() ||
      !source.prepare('select 1 from stores').get()
    )
      throw new Fault(
        `${printable(resolve(from))} holds no store, so no backup was made. Is DATABASE_URL right?`,
      );
    source.prepare('vacuum into ?').run(to);
  } finally {
    source.close();
  }
  const copy = new Sqlite(to, { readonly: true });
  const verdict = copy.pragma('quick_check', { simple: true });
  copy.close();
  if (verdict !== 'ok') throw new Fault(`The copy is not sound, so it was not kept: ${verdict}`);
  const written = openSync(to, 'r+');
  fsyncSync(written);
  closeSync(written);
}

/** Writes one snapshot of the records. The file appears only when it is whole. */
export function backup(file: string): void {
  const [source, target] = [existingDatabasePath(), resolve(file)];
  if (existsSync(target))
    throw new Fault(`${printable(target)} already exists, and a backup never replaces a file.`);
  const partial = `${target}.${process.pid}.partial`;
  const startedAt = new Date();
  try {
    copyDatabase(source, partial);
    // Its time tells which imported files it may lack.
    utimesSync(partial, startedAt, startedAt);
    // Unlike a rename, a link fails where the name has since been taken.
    linkSync(partial, target);
  } finally {
    rmSync(partial, { force: true });
  }
  console.log(`Wrote the backup ${printable(target)}`);
}
