import type { Database } from 'better-sqlite3';
import { toAmount } from '../../domain/money';
import type { DayRange } from '../../domain/period';
import { LIST_PERMISSION, type ListName } from '../../domain/permissions';
import type { Summary } from '../../domain/records';
import type { Account } from '../auth/accounts';
import type { Book } from '../database/tables';
import { keptSum, type Sum } from './keptSum';

export function readSummary(db: Database, { tin, permissions }: Account, period: DayRange): Summary {
  const inPeriod = (book: Book): Sum => keptSum(db, tin, book, period);
  const given = (list: ListName, figure: number): number | null =>
    permissions.includes(LIST_PERMISSION[list]) ? figure : null;
  const invoiced = inPeriod('invoices');
  const returned = inPeriod('returns').amount - inPeriod('credit notes').amount;
  const owed = keptSum(db, tin, 'owed');
  return {
    period,
    invoiceCount: given('invoices', Number(invoiced.count)),
    totalInvoiced: given('invoices', toAmount(invoiced.amount)),
    totalReturned: given('invoices', toAmount(returned)),
    netInvoiced: given('invoices', toAmount(invoiced.amount - returned)),
    owingCount: given('invoices', Number(owed.count)),
    totalOwed: given('invoices', toAmount(owed.amount)),
    totalPayments: given('payments', toAmount(inPeriod('payments').amount)),
    totalExpenses: given('expenses', toAmount(inPeriod('expenses').amount)),
  };
}
