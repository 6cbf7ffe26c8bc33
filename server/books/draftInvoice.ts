import { isCreditNote, returnSign } from '../../domain/balance';
import { magnitude } from '../../domain/money';
import { packItems, packReturns, type StoredReturn } from '../database/invoiceLines';
import type { InvoiceRecord } from '../importing/Delivery';
import { instantOf } from '../importing/writtenDate';
import type { Books } from './Books';
import { cashContent } from './cashColumns';
import { digestOf } from './changes';
import { storedItems } from './stored';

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

export function draftInvoice(books: Books, record: InvoiceRecord): InvoiceDraft {
  const { clock } = books;
  const { id, number, customerName, issuerName, subtotal, taxTotal, total, items } = record;
  const at = instantOf(record.date, clock);
  const creditFor = isCreditNote(record) ? record.creditFor : null;
  const packedItems = packItems(items ?? storedItems(books, id));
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
