import type { Database } from 'better-sqlite3';
import { breakdownOf, countedReturns, isCreditNote } from '../../domain/balance';
import { type Exact, toAmount, toMeasure } from '../../domain/money';
import { type Invoice, type InvoiceItem, type ReturnLine } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { creditedInvoice, selectNotesNaming } from '../database/creditLinks';
import { unpackItems, unpackReturns } from '../database/invoiceLines';
import { prepared, queries, type Slot } from '../database/statement';
import { Refusal } from '../Refusal';
import { presentInvoiceSummary, SUMMARY_COLUMNS } from './invoiceList';
import { paymentsOfInvoices } from './payments';

const selectInvoice = prepared((slot: Slot<{ tin: string; id: string }>) =>
  queries
    .selectFrom('invoices')
    .select([
      ...SUMMARY_COLUMNS,
      'issuer_name',
      'subtotal',
      'tax_total',
      'returned',
      'credit_for',
      'items',
      'returns',
    ])
    .where(slot.equal('tin', 'id')),
);

function presentItems(packed: string, { permissions }: Account): InvoiceItem[] {
  const seesCosts = permissions.includes('view_costs');
  return unpackItems(packed).map((item) => ({
    name: item.name,
    qty: toMeasure(item.qty),
    unitPrice: toMeasure(item.unitPrice),
    discount: toAmount(item.discount),
    taxRate: toMeasure(item.taxRate),
    taxAmount: toAmount(item.taxAmount),
    lineTotal: toAmount(item.lineTotal),
    unitCost: seesCosts && item.unitCost !== null ? toMeasure(item.unitCost) : null,
  }));
}

function presentReturns(total: Exact, packed: string, { clock }: Account): ReturnLine[] {
  return countedReturns(total, unpackReturns(packed)).map((line) => ({
    itemName: line.itemName,
    qty: toMeasure(line.qty),
    amount: toAmount(line.amount),
    date: clock.write(line.at),
  }));
}

export function readInvoice(db: Database, account: Account, { id }: { id: string }): Invoice {
  const { tin, clock } = account;
  const [row] = selectInvoice(db, { tin, id });
  if (!row) throw new Refusal('not_found', 'No invoice has this id.');
  const { taxIncluded, adjustment } = breakdownOf(row.subtotal, row.tax_total, row.total);
  const notes = row.has_returns && !isCreditNote(row) ? selectNotesNaming(db, { tin, credit_for: id }) : [];
  return Object.assign(presentInvoiceSummary(row, account), {
    issuerName: row.issuer_name,
    subtotal: toAmount(row.subtotal),
    taxTotal: toAmount(row.tax_total),
    taxIncluded,
    adjustment: toAmount(adjustment),
    returnedTotal: toAmount(row.returned),
    creditFor: creditedInvoice(db, tin, row.credit_for),
    creditNotes: notes.map((note) => ({
      id: note.id,
      number: note.number,
      date: clock.write(Number(note.at)),
      amount: toAmount(-note.total),
    })),
    items: presentItems(row.items, account),
    returns: presentReturns(row.total, row.returns, account),
    payments: paymentsOfInvoices(db, account, [id, ...notes.map((note) => note.id)]),
  });
}
