import { hash } from 'node:crypto';
import { prepared, queries, type Slot } from '../database/statement';
import type { Books, Tally } from './Books';

export interface RecordKey {
  tin: string;
  id: string;
}

const digestIn = (list: 'invoices' | 'expenses') =>
  prepared((slot: Slot<RecordKey>) =>
    queries.selectFrom(list).select('digest').where(slot.equal('tin', 'id')),
  );

const selectDigest = { invoices: digestIn('invoices'), expenses: digestIn('expenses') };

/** Tells an unchanged record without reading it back. */
export function digestOf(content: string): string {
  return hash('sha256', content, 'base64url').slice(0, 20);
}

/** Drafts each record, and keeps the drafts that differ from what is stored. `outdated` are the ids that they replace. */
export function findChanges<Item, Draft extends { id: string; digest: string }>(
  { db, tin }: Books,
  list: 'invoices' | 'expenses',
  records: Item[],
  draftOf: (record: Item) => Draft,
): { drafts: Draft[]; outdated: string[]; tally: Tally } {
  const drafts: Draft[] = [];
  const outdated: string[] = [];
  for (const record of records) {
    const draft = draftOf(record);
    const [stored] = selectDigest[list](db, { tin, id: draft.id });
    if (stored?.digest === draft.digest) continue;
    drafts.push(draft);
    if (stored) outdated.push(draft.id);
  }
  const tally = {
    added: drafts.length - outdated.length,
    changed: outdated.length,
    unchanged: records.length - drafts.length,
  };
  return { drafts, outdated, tally };
}
