import type { Exact } from '../../../domain/money';
import type { StoredItem } from '../../database/invoiceLines';
import type { Meaning } from '../../importing/Vocabulary';
import type { WrittenDate } from '../../importing/writtenDate';
import type { Place } from '../rows/Row';

/** The amounts that belong to a whole invoice. Null is blank. */
export interface Figures {
  subtotal: Exact | null;
  tax: Exact | null;
  total: Exact | null;
  paid: Exact | null;
  balance: Exact | null;
  change: Exact | null;
  tip: Exact | null;
}

export interface Tender {
  method: string;
  amount: Exact;
}

/** An invoice as its first row states it, with the lines found so far. */
export interface Sale extends Place {
  number: string;
  /** Null only in a faulty one. */
  date: WrittenDate | null;
  paidDate: WrittenDate | null;
  customer: string;
  cashier: string;
  method: string;
  status: string;
  type: string;
  meaning: Meaning;
  creditFor: string | null;
  figures: Figures;
  tenders: Tender[] | undefined;
  /** Null until a file gives its lines. */
  lines: StoredItem[] | null;
  isFaulty: boolean;
}
