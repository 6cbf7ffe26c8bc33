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

/** The index is quickest forwards, and pages run newest first, so an invoice's row there is this less its key. */
export const END_OF_KEYS = 10_000n * BigInt(SLOTS_PER_STORE) * KEYS_PER_SLOT;

export function inSameSlot(key: bigint, other: bigint): boolean {
  return key / KEYS_PER_SLOT === other / KEYS_PER_SLOT;
}

// The index knows only runs of three characters. So it also gets the text with a spacer around each character,
// where a word of one or two makes a run of three. Folded text holds neither a spacer nor a line break.
const SPACER = '\u0001';

// Among a million invoices, any three digits are common. So each run of five also stands there as one rare character.
const DIGITS_MARK = '\u0002';
const FIRST_RARE = 0x20000;

function digitRuns(text: string): string[] {
  const runs = text.match(/\d{5,}/g) ?? [];
  return runs.flatMap((run) =>
    Array.from({ length: run.length - 4 }, (_, at) =>
      String.fromCodePoint(FIRST_RARE + Number(run.slice(at, at + 5))),
    ),
  );
}

const around = (mark: string, parts: string[]): string => mark + parts.join(mark) + mark;

export function indexedText(number: string, customerName: string | null): string {
  const text = `${foldForSearch(number)}\n${customerName ? foldForSearch(customerName) : ''}`;
  return `${text}\n` + around(SPACER, [...text]) + around(DIGITS_MARK, digitRuns(text));
}

/** The index's query for text that holds all of these folded words. */
export function matchingAll(words: string[]): string {
  const phrases = words.flatMap((word) => {
    const letters = [...word];
    if (letters.length < 3) return letters.length === 1 ? around(SPACER, letters) : letters.join(SPACER);
    return [
      ...digitRuns(word)
        .slice(-1)
        .map((run) => around(DIGITS_MARK, [run])),
      word,
    ];
  });
  return [...new Set(phrases)].map((phrase) => `"${phrase.replaceAll('"', '""')}"`).join(' ');
}
