import { chmodSync, existsSync, mkdirSync, readdirSync, renameSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

/** With the longest prefix, so many characters of any script fit in a file's name. */
const KEPT_CHARACTERS = 55;
const NAME = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)-\d{4,}-/;

/**
 * Where applied files are kept. A name begins with the time of its batch and its place in it, so the order of the
 * imports survives any copy of the folder.
 */
export class DoneFolder {
  readonly path: string;

  constructor(inbox: string) {
    this.path = join(inbox, 'done');
  }

  take(file: string, appliedAt: number, place: number): void {
    mkdirSync(this.path, { recursive: true });
    // Store files can hold passwords.
    if (statSync(this.path).mode & 0o077) chmodSync(this.path, 0o700);
    const time = new Date(appliedAt).toISOString().replaceAll(':', '');
    const name = [...basename(file)].slice(-KEPT_CHARACTERS).join('');
    renameSync(file, join(this.path, `${time}-${String(place).padStart(4, '0')}-${name}`));
  }

  /** The files of each batch by its time, oldest first. */
  batches(): Map<number, string[]> {
    const batches = new Map<number, string[]>();
    for (const name of existsSync(this.path) ? readdirSync(this.path).sort() : []) {
      const appliedAt = Date.parse(NAME.exec(name)?.slice(1).join(':') ?? '');
      if (appliedAt) batches.set(appliedAt, [...(batches.get(appliedAt) ?? []), join(this.path, name)]);
    }
    return batches;
  }
}
