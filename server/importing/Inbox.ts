import { readdirSync, realpathSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Database } from 'better-sqlite3';
import type { Selectable } from 'kysely';
import { storeTins } from '../books/storeRow';
import { execute, prepared, queries, rowsOf, type Slot } from '../database/statement';
import type { Tables } from '../database/tables';
import { Fault } from '../Fault';
import { printable } from '../printable';
import { batchesOf, isCsv } from './batches';
import { DoneFolder } from './DoneFolder';

/** A file changed so lately may be half written. */
const SETTLING_MS = 5000;

export interface Arrival {
  path: string;
  /** Differs for any other content under this name. */
  version: string;
  modifiedAt: number;
  settled: boolean;
}

function arrivalAt(path: string): Arrival | undefined {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) return undefined;
  return {
    path,
    version: `${file.ino} ${file.size} ${file.mtimeMs}`,
    modifiedAt: file.mtimeMs,
    // A copied file can bring a time in the future from another machine's clock.
    settled: Date.now() - Math.min(file.mtimeMs, file.ctimeMs) >= SETTLING_MS,
  };
}

const isAsListed = ({ path, version }: Pick<Arrival, 'path' | 'version'>): boolean =>
  arrivalAt(path)?.version === version;

const selectBatch = prepared((slot: Slot<{ applied_at: number }>) =>
  queries.selectFrom('applied_batches').selectAll().where(slot.equal('applied_at')),
);

/**
 * A folder of scheduled exports. A file is noted as applied in its own transaction and moved after it, so a run that
 * is killed between the two leaves only the move to the next.
 */
export class Inbox {
  private readonly folder: string;
  private readonly done: DoneFolder;

  constructor(
    private readonly db: Database,
    folder: string,
  ) {
    this.folder = realpathSync(folder);
    this.done = new DoneFolder(this.folder);
  }

  /** The batches in done/ that the database lacks, as a restored backup does, by their times and in their order. */
  missed(): [appliedAt: number, paths: string[]][] {
    const missed = [...this.done.batches()].filter(
      ([applied_at]) => selectBatch(this.db, { applied_at }).length === 0,
    );
    // Building on nothing would serve part of the books, with no one suspended, as if all were well.
    if (missed.length > 0 && storeTins(this.db).length === 0) {
      throw new Fault(
        `${printable(this.done.path)} holds files that were imported, but this database has no store. Check DATABASE_URL, or restore a backup. To begin anew, empty that folder.`,
      );
    }
    return missed;
  }

  /** The batches to apply now, oldest first, and the files that must wait for a later run. */
  plan(): { ready: Arrival[][]; waiting: Arrival[] } {
    const applied = new Map(this.unmoved().map(({ path, version }) => [path, version]));
    const arrivals = readdirSync(this.folder)
      // Hidden files are how rsync and macOS name what is unfinished or not data.
      .filter((name) => !name.startsWith('.') && (isCsv(name) || /\.json$/i.test(name)))
      .flatMap((name) => arrivalAt(join(this.folder, name)) ?? [])
      .filter(({ path, version }) => applied.get(path) !== version)
      .sort((one, other) => one.modifiedAt - other.modifiedAt || (one.path < other.path ? -1 : 1));
    const batches = batchesOf(arrivals, ({ path }) => isCsv(path));
    const held = batches.findIndex((batch) => batch.some(({ settled }) => !settled));
    const waiting = held < 0 ? [] : batches.splice(held).flat();
    return { ready: batches, waiting };
  }

  /** Call this inside the batch's transaction. */
  noteApplied(batch: Arrival[]): void {
    const newest = queries.selectFrom('applied_batches').selectAll().orderBy('applied_at', 'desc').limit(1);
    // A clock that is set back must not change the order.
    const applied_at = Math.max(Date.now(), Number(rowsOf(this.db, newest)[0]?.applied_at ?? 0) + 1);
    this.noteBatch(applied_at);
    batch.forEach(({ path, version }, index) => {
      if (!isAsListed({ path, version }))
        throw new Fault(`${printable(path)} changed while it was read. The next run takes it.`);
      execute(
        this.db,
        queries.replaceInto('unmoved_files').values({ path, version, applied_at, place: index + 1 }),
      );
    });
  }

  noteBatch(applied_at: number): void {
    execute(this.db, queries.insertInto('applied_batches').values({ applied_at }));
  }

  /** Moves every applied file into done/. A newer file that has taken its name stays. */
  moveApplied(): void {
    for (const file of this.unmoved()) {
      if (isAsListed(file)) this.done.take(file.path, Number(file.applied_at), Number(file.place));
      execute(this.db, queries.deleteFrom('unmoved_files').where('path', '=', file.path));
    }
  }

  private unmoved(): Selectable<Tables['unmoved_files']>[] {
    const all = rowsOf(this.db, queries.selectFrom('unmoved_files').selectAll());
    return all.filter(({ path }) => dirname(path) === this.folder);
  }
}
