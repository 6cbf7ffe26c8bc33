import type { Database } from 'better-sqlite3';
import type { PaymentQuery } from '../../domain/queries';
import type { Page, Payment } from '../../domain/records';
import type { Account } from '../auth/accounts';
import { queries, statement } from '../database/statement';
import {
  CASH_COLUMNS,
  type CashWindow,
  cashWindow,
  presentCashMovement,
  withinCashWindow,
} from './cashMovements';
import { inPageOrder, readPage } from './paging';

const payments = queries.selectFrom('payments').select([...CASH_COLUMNS, 'invoice_id', 'invoice_number']);

const selectPage = statement((window: CashWindow) =>
  inPageOrder(payments.where(withinCashWindow(window)), window),
);

const selectOfInvoice = statement(({ tin, invoiceId }: { tin: string; invoiceId: string }) =>
  payments.where('tin', '=', tin).where('invoice_id', '=', invoiceId).orderBy('at').orderBy('id'),
);

function present(row: ReturnType<typeof selectPage>[number], account: Account): Payment {
  return Object.assign(presentCashMovement(row, account), {
    invoiceId: row.invoice_id,
    invoiceNumber: row.invoice_number,
  });
}

export function listPayments(db: Database, account: Account, query: PaymentQuery): Page<Payment> {
  return readPage('payments', account, query, (window) => selectPage(db, cashWindow(window, query)), present);
}

export function paymentsOfInvoice(db: Database, account: Account, invoiceId: string): Payment[] {
  if (!account.permissions.includes('view_payments')) return [];
  return selectOfInvoice(db, { tin: account.tin, invoiceId }).map((row) => present(row, account));
}
