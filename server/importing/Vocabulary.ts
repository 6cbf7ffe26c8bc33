import { nameKey } from '../../domain/text';
import { quoted } from '../printable';

const keysOf = (words: string): Set<string> => new Set(words.split(', ').map(nameKey));

const VOID_STATUSES = keysOf('void, voided, cancelled, canceled, draft, ملغاة, ملغي, ملغية, مسودة');
const OFFER_TYPES = keysOf('quote, quotation, estimate, proforma');
const CREDIT_TYPES = keysOf('credit note, credit memo, refund, return, sales return, مرتجع, إشعار دائن');

const SHOWN_WORDS = 20;

export type Meaning = 'withdrawn' | 'credit note' | 'ordinary';

const EXPLANATIONS: Record<Meaning, string> = {
  withdrawn: 'left out of the books',
  'credit note': 'read as a credit note',
  ordinary: 'no special meaning',
};

const MEANINGS = {
  'Invoice status': (key: string): Meaning => (VOID_STATUSES.has(key) ? 'withdrawn' : 'ordinary'),
  'Expense status': (key: string): Meaning => (VOID_STATUSES.has(key) ? 'withdrawn' : 'ordinary'),
  'Invoice type': (key: string): Meaning =>
    OFFER_TYPES.has(key) ? 'withdrawn' : CREDIT_TYPES.has(key) ? 'credit note' : 'ordinary',
};

/** Reads a file's statuses and invoice types, and counts them for the report. Ask once for each record. */
export class Vocabulary {
  private readonly seen = new Map<string, { field: string; word: string; meaning: Meaning; count: number }>();

  ofInvoice(status: string | null, type: string | null): Meaning {
    const [byStatus, byType] = [this.read('Invoice status', status), this.read('Invoice type', type)];
    return byStatus === 'withdrawn' ? byStatus : byType;
  }

  ofExpense(status: string | null): Meaning {
    return this.read('Expense status', status);
  }

  notes(): string[] {
    const words = [...this.seen.values()];
    const ordinary = words.filter(({ meaning }) => meaning === 'ordinary');
    const hidden = new Set(ordinary.slice(SHOWN_WORDS));
    return words
      .filter((word) => !hidden.has(word))
      .map(
        ({ field, word, meaning, count }) => `${field} ${quoted(word)}: ${count}, ${EXPLANATIONS[meaning]}`,
      )
      .concat(hidden.size > 0 ? [`${hidden.size} more statuses and types have no special meaning`] : []);
  }

  private read(field: keyof typeof MEANINGS, word: string | null): Meaning {
    if (!word) return 'ordinary';
    let entry = this.seen.get(field + word);
    if (!entry)
      this.seen.set(
        field + word,
        (entry = { field, word, meaning: MEANINGS[field](nameKey(word)), count: 0 }),
      );
    entry.count++;
    return entry.meaning;
  }
}
