import type { Database } from 'better-sqlite3';
import { balanceOf } from '../../domain/balance';
import { toAmount, toMeasure } from '../../domain/money';
import type { Invoice, InvoiceItem, ReturnLine } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { queries, statement } from '../database/statement';
import { Refusal } from '../Refusal';
import { presentInvoiceSummary, SUMMARY_COLUMNS } from './invoiceList';
import { paymentsOfInvoice } from './payments';

interface InvoiceKey {
  tin: string;
  id: string;
}

const selectInvoice = statement(({ tin, id }: InvoiceKey) =>
  queries
    .selectFrom('invoices')
    .select([...SUMMARY_COLUMNS, 'issuer_name', 'subtotal', 'tax_total'])
    .where('tin', '=', tin)
    .where('id', '=', id),
);

const selectItems = statement(({ tin, id }: InvoiceKey) =>
  queries
    .selectFrom('invoice_items')
    .select(['name', 'qty', 'unit_price', 'discount', 'tax_rate', 'tax_amount', 'line_total', 'unit_cost'])
    .where('tin', '=', tin)
    .where('invoice_id', '=', id)
    .orderBy('position'),
);

const selectReturns = statement(({ tin, id }: InvoiceKey) =>
  queries
    .selectFrom('invoice_returns')
    .select(['item_name', 'qty', 'amount', 'at'])
    .where('tin', '=', tin)
    .where('invoice_id', '=', id)
    .orderBy('position'),
);

function itemsOf(db: Database, { tin, permissions }: Account, id: string): InvoiceItem[] {
  const seesCosts = permissions.includes('view_costs');
  return selectItems(db, { tin, id }).map((item) => ({
    name: item.name,
    qty: toMeasure(item.qty),
    unitPrice: toMeasure(item.unit_price),
    discount: toAmount(item.discount),
    taxRate: toMeasure(item.tax_rate),
    taxAmount: toAmount(item.tax_amount),
    lineTotal: toAmount(item.line_total),
    unitCost: seesCosts && item.unit_cost !== null ? toMeasure(item.unit_cost) : null,
  }));
}

function returnsOf(db: Database, { tin, clock }: Account, id: string): ReturnLine[] {
  return selectReturns(db, { tin, id }).map((line) => ({
    itemName: line.item_name,
    qty: toMeasure(line.qty),
    amount: toAmount(line.amount),
    date: clock.write(Number(line.at)),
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
    items: itemsOf(db, account, id),
    returns: row.has_returns ? returnsOf(db, account, id) : [],
    payments: paymentsOfInvoice(db, account, id),
  });
}
