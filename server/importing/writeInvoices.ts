import { balanceOf } from '../../domain/balance';
import { AMOUNT_LIMIT, type Exact, magnitude, sumExact } from '../../domain/money';
import { foldForSearch } from '../../domain/text';
import { packItems, packReturns } from '../database/invoiceLines';
import { insertion, queries, statement } from '../database/statement';
import { codeOf, Fault } from '../Fault';
import { cashColumns, COUNTED_COLUMNS } from './cashColumns';
import { quoted } from './checkStoreFile';
import { instantOf } from './fields';
import type { ImportContext } from './ImportContext';
import type { FileInvoice } from './storeFile';

interface RecordKey {
  tin: string;
  id: string;
}

// Most invoices in a file are new, and a select finds that out faster than a delete.
const selectInvoice = statement((key: RecordKey) =>
  queries
    .selectFrom('invoices')
    .select(['at', 'total as amount'])
    .where((eb) => eb.and(key)),
);
const deleteInvoice = statement((key: RecordKey) =>
  queries.deleteFrom('invoices').where((eb) => eb.and(key)),
);
const deletePayments = statement((key: { tin: string; invoice_id: string }) =>
  queries
    .deleteFrom('payments')
    .where((eb) => eb.and(key))
    .returning(COUNTED_COLUMNS),
);

const insertInvoice = insertion('invoices');
const insertPayment = insertion('payments');

const selectPaymentOwner = statement((key: RecordKey) =>
  queries
    .selectFrom('payments')
    .select('invoice_id')
    .where((eb) => eb.and(key)),
);

/** Removes an invoice with its items, returns and payments, and tells whether there was one. */
export function removeInvoice({ db, tin, totals, options }: ImportContext, id: string): boolean {
  const [removed] = selectInvoice(db, { tin, id });
  if (!removed) return false;
  deleteInvoice(db, { tin, id });
  totals.count('invoices', removed, -1n);

  for (const payment of deletePayments(db, { tin, invoice_id: id })) {
    totals.count('payments', payment, -1n);
    options.touch('payments', payment);
  }
  return true;
}

function sumOf(invoice: FileInvoice, list: 'returns' | 'payments', index: number): Exact {
  const sum = sumExact(invoice[list].map(({ amount }) => amount));
  if (magnitude(sum) >= AMOUNT_LIMIT)
    throw new Fault(`invoices[${index}].${list}: their sum is not under ten trillion`);
  return sum;
}

function writeInvoice({ db, tin, clock, totals }: ImportContext, invoice: FileInvoice, index: number): void {
  const at = instantOf(invoice.date, clock);
  const returned = sumOf(invoice, 'returns', index);
  const paid = sumOf(invoice, 'payments', index);
  insertInvoice(db, {
    tin,
    id: invoice.id,
    at,
    number: invoice.number,
    customer_name: invoice.customerName,
    issuer_name: invoice.issuerName,
    subtotal: invoice.subtotal,
    tax_total: invoice.taxTotal,
    total: invoice.total,
    returned,
    paid,
    status: balanceOf(invoice.total, returned, paid).status,
    has_returns: Number(invoice.returns.length > 0),
    // No folded term holds a line break, so a match cannot span the two.
    search: `${foldForSearch(invoice.number)}\n${foldForSearch(invoice.customerName ?? '')}`,
    items: packItems(invoice.items),
    returns: packReturns(invoice.returns.map((line) => ({ ...line, at: instantOf(line.date, clock) }))),
  });
  totals.count('invoices', { at, amount: invoice.total }, 1n);
}

function writePayments(context: ImportContext, invoice: FileInvoice, index: number): void {
  const { db, tin, totals, options } = context;
  invoice.payments.forEach((payment, position) => {
    const row = Object.assign(cashColumns(context, payment), {
      invoice_id: invoice.id,
      invoice_number: invoice.number,
    });
    try {
      insertPayment(db, row);
    } catch (error) {
      if (codeOf(error) !== 'SQLITE_CONSTRAINT_PRIMARYKEY') throw error;
      const owner = selectPaymentOwner(db, { tin, id: payment.id })[0]?.invoice_id;
      throw new Fault(
        `invoices[${index}].payments[${position}].id: ${quoted(payment.id)} belongs to invoice ${quoted(owner)}; to move it, put both invoices in the file`,
      );
    }
    totals.count('payments', row, 1n);
    options.touch('payments', row);
  });
}

export function writeInvoices(
  context: ImportContext,
  invoices: FileInvoice[],
  onWritten: (count: number) => void,
): void {
  // All the old versions go first, so that a payment can move between two of them.
  for (const { id } of invoices) removeInvoice(context, id);
  invoices.forEach((invoice, index) => {
    writeInvoice(context, invoice, index);
    writePayments(context, invoice, index);
    onWritten(index + 1);
  });
}
