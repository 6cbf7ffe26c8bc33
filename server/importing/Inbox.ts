import { chmodSync, existsSync, mkdirSync, readdirSync, realpathSync, renameSync, statSync } from 'node:fs';
import { dirname, join, parse } from 'node:path';
import type { Database } from 'better-sqlite3';
import { execute, queries, rowsOf } from '../database/statement';
import { Fault } from '../Fault';
import { printable } from '../printable';
import { batchesOf, isCsv } from './batches';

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

const isAsListed = ({ path, version }: Arrival): boolean => arrivalAt(path)?.version === version;

/**
 * A folder of scheduled exports. A file is noted as applied in its own transaction and moved after it, so a run that
 * is killed between the two leaves only the move to the next.
 */
export class Inbox {
  private readonly folder: string;

  constructor(
    private readonly db: Database,
    folder: string,
  ) {
    this.folder = realpathSync(folder);
  }

  /** The batches to apply now, oldest first, and the files that must wait for a later run. */
  plan(): { ready: Arrival[][]; waiting: Arrival[] } {
    const applied = new Map(this.applied().map(({ path, version }) => [path, version]));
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
    for (const arrival of batch) {
      const { path, version } = arrival;
      if (!isAsListed(arrival))
        throw new Fault(`${printable(path)} changed while it was read. The next run takes it.`);
      execute(this.db, queries.replaceInto('applied_files').values({ path, version }));
    }
  }

  /** Moves every applied file into done/. A newer file that has taken its name stays. */
  moveApplied(): void {
    for (const { path, version } of this.applied()) {
      const target = this.freeNameInDone(path);
      if (arrivalAt(path)?.version === version) renameSync(path, target);
      execute(this.db, queries.deleteFrom('applied_files').where('path', '=', path));
    }
  }

  private applied(): { path: string; version: string }[] {
    const all = rowsOf(this.db, queries.selectFrom('applied_files').selectAll());
    return all.filter(({ path }) => dirname(path) === this.folder);
  }

  private freeNameInDone(path: string): string {
    const done = join(this.folder, 'done');
    mkdirSync(done, { recursive: true });
    // Store files can hold passwords.
    if (statSync(done).mode & 0o077) chmodSync(done, 0o700);
    const { base, name, ext } = parse(path);
    let target = join(done, base);
    for (let copy = 2; existsSync(target); copy++) target = join(done, `${name}.${copy}${ext}`);
    return target;
  }
}
