import { closeSync, existsSync, fsyncSync, linkSync, openSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Fault } from '../Fault';
import { printable } from '../printable';
import { filePath, Value } from './values';
import { existingDatabasePath } from './withRecords';

const FILE = new Value('FILE', 'Where to write the backup', filePath);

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
export async function backup(file: string | undefined): Promise<void> {
  const [source, target] = [existingDatabasePath(), resolve(await FILE.required(file))];
  if (existsSync(target))
    throw new Fault(`${printable(target)} already exists, and a backup never replaces a file.`);
  const partial = `${target}.${process.pid}.partial`;
  try {
    copyDatabase(source, partial);
    // Unlike a rename, a link fails where the name has since been taken.
    linkSync(partial, target);
  } finally {
    rmSync(partial, { force: true });
  }
  console.log(`Wrote the backup ${printable(target)}`);
}
