import { standingOf } from '../../domain/balance';
import { sumExact } from '../../domain/money';
import { countingKey } from '../../domain/text';
import { packReturns } from '../database/invoiceLines';
import { END_OF_KEYS, indexedText, keysAround } from '../database/searchIndex';
import { insertion, prepared, queries, type Slot } from '../database/statement';
import { codeOf } from '../Fault';
import type { InvoiceRecord } from '../importing/Delivery';
import type { Books, Tally } from './Books';
import { cashColumns } from './cashColumns';
import { findChanges, type RecordKey } from './changes';
import { countCash, COUNTED_CASH, COUNTED_INVOICE, countInvoice } from './counting';
import { draftInvoice, type InvoiceDraft } from './draftInvoice';
import { settleCreditNotes, standingColumns } from './settleCreditNotes';

export interface InvoiceEvents {
  onWritten?: (count: number, of: number) => void;
  /** A payment's id already belongs to another invoice. The payment is not written. */
  onPaymentTaken?: (invoiceId: string, paymentId: string, ownerId: string) => void;
}

const TAKEN = ['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'];

const deleteInvoice = prepared((slot: Slot<RecordKey>) =>
  queries
    .deleteFrom('invoices')
    .where(slot.equal('tin', 'id'))
    .returning(['key', 'id', 'credit_for', ...COUNTED_INVOICE]),
);
const deletePayments = prepared((slot: Slot<{ tin: string; invoice_id: string }>) =>
  queries.deleteFrom('payments').where(slot.equal('tin', 'invoice_id')).returning(COUNTED_CASH),
);
const deleteFromSearch = prepared((slot: Slot<{ rowid: bigint }>) =>
  queries.deleteFrom('invoice_search').where(slot.equal('rowid')),
);
const selectLastKey = prepared((slot: Slot<{ first: bigint; last: bigint }>) =>
  queries
    .selectFrom('invoices')
    .select(({ fn }) => fn.max<bigint | null>('key').as('key'))
    .where((eb) => eb.between('key', slot('first'), slot('last'))),
);
const selectPaymentOwner = prepared((slot: Slot<RecordKey>) =>
  queries.selectFrom('payments').select('invoice_id').where(slot.equal('tin', 'id')),
);

const insertInvoice = insertion('invoices');
const insertPayment = insertion('payments');
const insertIntoSearch = insertion('invoice_search');

function remove(books: Books, id: string): ReturnType<typeof deleteInvoice> {
  const { db, tin } = books;
  for (const payment of deletePayments(db, { tin, invoice_id: id }))
    countCash(books, 'payments', payment, -1n);
  const removed = deleteInvoice(db, { tin, id });
  for (const invoice of removed) countInvoice(books, invoice, -1n);
  return removed;
}

function writePayments(books: Books, invoice: InvoiceRecord, { onPaymentTaken }: InvoiceEvents): void {
  const { db, tin } = books;
  for (const payment of invoice.payments) {
    const row = Object.assign(cashColumns(books, payment), {
      invoice_id: invoice.id,
      invoice_number: invoice.number,
    });
    countCash(books, 'payments', row, 1n);
    try {
      insertPayment(db, row);
    } catch (error) {
      if (!TAKEN.includes(codeOf(error) ?? '') || !onPaymentTaken) throw error;
      for (const owner of selectPaymentOwner(db, { tin, id: payment.id }))
        onPaymentTaken(invoice.id, payment.id, owner.invoice_id);
    }
  }
}

/** Writes an invoice as if it had no credit notes, and gives its key. */
function insert(
  books: Books,
  { id, digest, record, at, creditFor, packedItems, returns }: InvoiceDraft,
): bigint {
  const { db, tin } = books;
  const keys = keysAround(tin, at);
  const lastKey = selectLastKey(db, keys)[0]?.key ?? null;
  const paid = sumExact(record.payments.map(({ amount }) => amount));
  const row = {
    key: lastKey === null ? keys.first : lastKey + 1n,
    tin,
    id,
    at,
    digest,
    sort_key: countingKey(record.number),
    number: record.number,
    customer_name: record.customerName,
    issuer_name: record.issuerName,
    subtotal: record.subtotal,
    tax_total: record.taxTotal,
    total: record.total,
    credit_for: creditFor,
    own_paid: paid,
    items: packedItems,
    returns: packReturns(returns),
    ...standingColumns(standingOf({ total: record.total, paid, returns })),
  };
  countInvoice(books, row, 1n);
  insertInvoice(db, row);
  return row.key;
}

/** Removes the invoices with the ids in `gone`, and adds or replaces the given ones, each with its payments. */
export function writeInvoices(
  books: Books,
  invoices: InvoiceRecord[],
  gone: string[],
  events: InvoiceEvents = {},
): Tally {
  const { db } = books;
  const { drafts, outdated, tally } = findChanges(books, 'invoices', invoices, (record) =>
    draftInvoice(books, record),
  );
  // All the old versions go first, so that a payment can move between two of them.
  const removed = [...gone, ...outdated].flatMap((id) => remove(books, id));

  // In the order of time, keys rise, and the tables are only appended to.
  const written = drafts
    .sort((one, other) => one.at - other.at)
    .map((draft, index) => {
      writePayments(books, draft.record, events);
      const key = insert(books, draft);
      events.onWritten?.(index + 1, drafts.length);
      return { key, id: draft.id, credit_for: draft.creditFor, record: draft.record };
    });
  settleCreditNotes(books, [...removed, ...written]);

  // The index writes out its buffer whenever its rows stop rising or another statement comes between.
  for (const { key } of removed) deleteFromSearch(db, { rowid: END_OF_KEYS - key });
  for (const { key, record } of written.reverse())
    insertIntoSearch(db, { rowid: END_OF_KEYS - key, text: indexedText(record.number, record.customerName) });
  return tally;
}
