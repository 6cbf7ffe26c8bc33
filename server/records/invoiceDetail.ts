import type { Database } from 'better-sqlite3';
import { balanceOf } from '../../domain/balance';
import { toAmount, toMeasure } from '../../domain/money';
import type { Invoice, InvoiceItem, ReturnLine } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { unpackItems, unpackReturns } from '../database/invoiceLines';
import { queries, statement } from '../database/statement';
import { Refusal } from '../Refusal';
import { presentInvoiceSummary, SUMMARY_COLUMNS } from './invoiceList';
import { paymentsOfInvoice } from './payments';

const selectInvoice = statement(({ tin, id }: { tin: string; id: string }) =>
  queries
    .selectFrom('invoices')
    .select([...SUMMARY_COLUMNS, 'issuer_name', 'subtotal', 'tax_total', 'items', 'returns'])
    .where('tin', '=', tin)
    .where('id', '=', id),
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

function presentReturns(packed: string, { clock }: Account): ReturnLine[] {
  return unpackReturns(packed).map((line) => ({
    itemName: line.itemName,
    qty: toMeasure(line.qty),
    amount: toAmount(line.amount),
    date: clock.write(line.at),
  }));
}

export function readInvoice(db: Database, account: Account, { id }: { id: string }): Invoice {
  const [row] = selectInvoice(db, { tin: account.tin, id });
  if (!row) throw new Refusal('not_found', 'No invoice has this id.');
  return Object.assign(presentInvoiceSummary(row, account), {
    issuerName: row.issuer_name,
    subtotal: toAmount(row.subtotal),
    taxTotal: toAmount(row.tax_total),
    returnedTotal: toAmount(row.returned),
    overpaid: toAmount(balanceOf(row.total, row.returned, row.paid).overpaid),
    items: presentItems(row.items, account),
    returns: presentReturns(row.returns, account),
    payments: paymentsOfInvoice(db, account, id),
  });
}
