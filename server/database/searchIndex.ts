import { MINUTE_MS } from '../../domain/period';
import { foldForSearch } from '../../domain/text';

// The search index gives its matches in the order of their keys. An invoice's key is its store, then its ten
// minutes of time, then a count, so a search can start at a period's end and stop when its page is full.

const SLOT_MS = 10 * MINUTE_MS;
const FIRST_TIME = Date.UTC(1899, 0);
const SLOTS_PER_STORE = 450_000_000;
const KEYS_PER_SLOT = 2_000_000n;

/** The keys that a store's invoices can have in the ten minutes around an instant. */
export function keysAround(tin: string, at: number): { first: bigint; last: bigint } {
  const slot = Math.min(Math.max(Math.floor((at - FIRST_TIME) / SLOT_MS), 0), SLOTS_PER_STORE - 1);
  const first = BigInt(Number(tin) * SLOTS_PER_STORE + slot) * KEYS_PER_SLOT;
  return { first, last: first + KEYS_PER_SLOT - 1n };
}

export function inSameSlot(key: bigint, other: bigint): boolean {
  return key / KEYS_PER_SLOT === other / KEYS_PER_SLOT;
}

// The index knows only runs of three characters. So it also gets the text with a spacer around each character,
// where a word of one or two makes a run of three. Folded text holds neither a spacer nor a line break.
const SPACER = '\u0001';

export function indexedText(number: string, customerName: string | null): string {
  const text = `${foldForSearch(number)}\n${customerName ? foldForSearch(customerName) : ''}`;
  return `${text}\n${SPACER}${[...text].join(SPACER)}${SPACER}`;
}

/** The index's query for text that holds all of these folded words. */
export function matchingAll(words: string[]): string {
  const runs = words.map((word) => {
    const letters = [...word];
    return letters.length === 1 ? SPACER + word + SPACER : letters.length === 2 ? letters.join(SPACER) : word;
  });
  return [...new Set(runs)].map((run) => `"${run.replaceAll('"', '""')}"`).join(' ');
}
