import type { Database } from 'better-sqlite3';
import { StoreClock } from '../StoreClock';
import { DayTotals } from './DayTotals';
import { FilterOptions } from './FilterOptions';
import type { ImportContext } from './ImportContext';
import type { StoreFile } from './storeFile';
import { removeExpense, writeExpenses } from './writeExpenses';
import { removeInvoice, writeInvoices } from './writeInvoices';
import { writeStore } from './writeStore';
import { removeUser, writeUsers } from './writeUsers';

export interface ImportCounts {
  written: { invoices: number; payments: number; expenses: number; users: number };
  deleted: { invoices: number; expenses: number; users: number };
}

/** Applies a checked store file in one transaction: all of it, or none. */
export function importStore(
  db: Database,
  file: StoreFile,
  onInvoiceWritten: (count: number) => void = () => {},
): ImportCounts {
  const { store, users, invoices, expenses } = file;
  const { tin } = store;
  const clock = StoreClock.of(store.timeZone);
  const context: ImportContext = {
    db,
    tin,
    clock,
    totals: new DayTotals(db, tin, clock),
    options: new FilterOptions(db, tin),
  };
  const remove = (ids: string[] = [], removeOne: typeof removeUser): number =>
    ids.filter((id) => removeOne(context, id)).length;

  return db
    .transaction((): ImportCounts => {
      writeStore(context, store);
      const deleted = {
        invoices: remove(file.deleted?.invoices, removeInvoice),
        expenses: remove(file.deleted?.expenses, removeExpense),
        users: remove(file.deleted?.users, removeUser),
      };
      writeUsers(context, users);
      writeInvoices(context, invoices, onInvoiceWritten);
      writeExpenses(context, expenses);
      context.totals.save();
      context.options.save();
      const payments = invoices.reduce((count, invoice) => count + invoice.payments.length, 0);
      return {
        written: { invoices: invoices.length, payments, expenses: expenses.length, users: users.length },
        deleted,
      };
    })
    .immediate();
}
