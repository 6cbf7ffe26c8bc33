import type { Database } from 'better-sqlite3';
import { sql } from 'kysely';
import type { CashFilters, ListQuery } from '../../domain/queries';
import type { Page, Payment } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { prepared, queries, rowsOf, type Slot } from '../database/statement';
import { CASH_COLUMNS, filteredWithin, presentCashMovement } from './cashMovements';
import { inPageOrder, readPage, type Stretch } from './paging';

const payments = queries.selectFrom('payments').select([...CASH_COLUMNS, 'invoice_id', 'invoice_number']);

const selectOfInvoices = prepared((slot: Slot<{ tin: string; idsAsJson: string }>) =>
  payments
    .where(slot.equal('tin'))
    .where('invoice_id', 'in', sql<string>`(select value from json_each(${slot('idsAsJson')}))`)
    // The plus keeps SQLite from walking the store's time index for the order.
    .orderBy(sql`+at, sort_key, id`),
);
type PaymentRow = ReturnType<typeof selectOfInvoices>[number];

function present(row: PaymentRow, account: Account): Payment {
  return Object.assign(presentCashMovement(row, account), {
    invoiceId: row.invoice_id,
    invoiceNumber: row.invoice_number,
  });
}

export function listPayments(db: Database, account: Account, query: CashFilters & ListQuery): Page<Payment> {
  const select = (stretch: Stretch, rows: number): PaymentRow[] =>
    rowsOf(db, inPageOrder(payments.where(filteredWithin(stretch, query)), rows));
  return readPage('payments', account, query, select, present);
}

/** Oldest first. */
export function paymentsOfInvoices(db: Database, account: Account, ids: string[]): Payment[] {
  if (!account.permissions.includes('view_payments')) return [];
  return selectOfInvoices(db, { tin: account.tin, idsAsJson: JSON.stringify(ids) }).map((row) =>
    present(row, account),
  );
}
