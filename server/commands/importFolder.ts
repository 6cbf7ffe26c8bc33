import { realpathSync } from 'node:fs';
import type { Database } from 'better-sqlite3';
import { takeTurn } from '../database/takeTurn';
import type { ImportOptions } from '../importing/ImportOptions';
import { Inbox } from '../importing/Inbox';
import { printable } from '../printable';
import { importBatch } from './importBatch';

/** Brings a restored database up to date, before anything newer is applied to it. */
async function replayMissed(db: Database, inbox: Inbox, options: ImportOptions): Promise<void> {
  const missed = inbox.missed();
  if (missed.length > 0) console.error('This database lacks files that are in done/, so they come first.');
  // Each was accepted once, perhaps by force, and this run's --complete is not about them.
  const asBefore = { ...options, force: true, complete: undefined };
  for (const [appliedAt, paths] of missed)
    await importBatch(db, paths, asBefore, { isLast: false, beforeCommit: () => inbox.noteBatch(appliedAt) });
}

async function applyFolder(
  db: Database,
  inbox: Inbox,
  options: ImportOptions,
  isLast: boolean,
): Promise<void> {
  const moveApplied = (): void => (options.dryRun ? undefined : inbox.moveApplied());
  moveApplied();
  await replayMissed(db, inbox, options);
  const { ready, waiting } = inbox.plan();
  for (const batch of ready) {
    const paths = batch.map(({ path }) => path);
    await importBatch(db, paths, options, {
      isLast: isLast && batch === ready.at(-1) && waiting.length === 0,
      beforeCommit: () => inbox.noteApplied(batch),
    });
    moveApplied();
  }
  if (waiting.length > 0)
    console.log(
      `Left for the next run, as one may be half written: ${waiting.map(({ path }) => printable(path)).join(', ')}`,
    );
}

/** Applies a folder's files in order and moves them into done/, one run at a time. */
export function importFolder(
  db: Database,
  folder: string,
  options: ImportOptions,
  isLast: boolean,
): Promise<void> {
  const apply = (): Promise<void> => applyFolder(db, new Inbox(db, folder), options, isLast);
  return options.dryRun ? apply() : takeTurn(`${realpathSync(db.name)}.lock`, apply);
}
