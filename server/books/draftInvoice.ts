import { isCreditNote, returnSign } from '../../domain/balance';
import { magnitude } from '../../domain/money';
import { packItems, packReturns, type StoredReturn } from '../database/invoiceLines';
import { prepared, queries, type Slot } from '../database/statement';
import type { InvoiceRecord } from '../importing/Delivery';
import { instantOf } from '../importing/writtenDate';
import type { Books } from './Books';
import { cashContent } from './cashColumns';
import { digestOf, type RecordKey } from './changes';

/** An invoice in the form in which it is compared and stored. */
export interface InvoiceDraft {
  id: string;
  digest: string;
  record: InvoiceRecord;
  at: number;
  creditFor: string | null;
  packedItems: string;
  returns: StoredReturn[];
}

const selectItems = prepared((slot: Slot<RecordKey>) =>
  queries.selectFrom('invoices').select('items').where(slot.equal('tin', 'id')),
);

export function draftInvoice(books: Books, record: InvoiceRecord): InvoiceDraft {
  const { db, tin, clock } = books;
  const { id, number, customerName, issuerName, subtotal, taxTotal, total, items } = record;
  const at = instantOf(record.date, clock);
  const creditFor = isCreditNote(record) ? record.creditFor : null;
  const packedItems = items ? packItems(items) : (selectItems(db, { tin, id })[0]?.items ?? packItems([]));
  const sign = returnSign(record.returns);
  const returns = record.returns.map(({ itemName, qty, amount, date }) => ({
    itemName,
    qty: magnitude(qty),
    amount: amount * sign,
    at: instantOf(date, clock),
  }));
  const payments = record.payments.map((payment) => cashContent(books, payment));
  const content = [
    number,
    at,
    customerName,
    issuerName,
    `${subtotal} ${taxTotal} ${total}`,
    creditFor,
    payments,
  ];
  const digest = digestOf(JSON.stringify(content) + packedItems + packReturns(returns));
  return { id, digest, record, at, creditFor, packedItems, returns };
}
