import { isDeepStrictEqual } from 'node:util';
import type { Database } from 'better-sqlite3';
import { Books, type Tally } from '../books/Books';
import { recount } from '../books/counting';
import { Passwords } from '../books/Passwords';
import { StoredUsers } from '../books/StoredUsers';
import { writeExpenses } from '../books/writeExpenses';
import { type InvoiceEvents, writeInvoices } from '../books/writeInvoices';
import { findStore, newRevision, writeStore } from '../books/storeRow';
import { writeUsers } from '../books/writeUsers';
import { creditedInvoice } from '../database/creditLinks';
import { counted, listed, quoted } from '../printable';
import { StoreClock } from '../StoreClock';
import type { Delivery, List, StoreSettings, StoreView } from './Delivery';
import { Faults } from './Faults';
import { nextStore } from './nextStore';
import { removals } from './removals';

export interface ImportSettings {
  force?: boolean;
  now?: () => number;
  onInvoiceWritten?: InvoiceEvents['onWritten'];
  /** Runs last in the transaction. */
  beforeCommit?: () => void;
}

export interface Outcome {
  store: 'created' | 'changed' | 'unchanged';
  settings: StoreSettings;
  lists: Record<List, Tally & { removed: number }>;
  notes: string[];
}

/** A placeholder in `creditFor` turns a sale into a credit note, and this is where that shows. */
function unlinkedNotes({ db, tin }: StoreView, { invoices }: Delivery): string[] {
  const absent = (invoices.records ?? []).flatMap(({ creditFor }) =>
    creditFor === null || creditedInvoice(db, tin, creditFor) ? [] : creditFor,
  );
  if (absent.length === 0) return [];
  return [
    `${counted(absent.length, 'credit note')} for an invoice that is not in the store: ${listed([...new Set(absent)])}`,
  ];
}

function writeLists(
  books: Books,
  view: StoreView,
  delivery: Delivery,
  passwords: Passwords,
  { force = false, onInvoiceWritten }: ImportSettings,
): Pick<Outcome, 'lists' | 'notes'> {
  const { faults } = view;
  const fault = (list: List, id: string, field: string, cause: string): void =>
    faults.add(`${list} ${field}`, () => `${delivery.placeOf(list, id)}.${field}: ${cause}`);
  const ownNotes = delivery.beforeWriting?.(view) ?? [];
  const users = removals(view, delivery, 'users', force);
  const invoices = removals(view, delivery, 'invoices', force);
  const expenses = removals(view, delivery, 'expenses', force);
  faults.throwIfAny();

  const lists = {
    invoices: {
      removed: invoices.gone.length,
      ...writeInvoices(books, delivery.invoices.records ?? [], invoices.gone, {
        onWritten: onInvoiceWritten,
        onPaymentTaken: (invoice, payment, owner) =>
          fault(
            'invoices',
            invoice,
            'payments',
            `the id ${quoted(payment)} belongs to invoice ${quoted(owner)}; to move it, put both invoices in the file`,
          ),
      }),
    },
    expenses: {
      removed: expenses.gone.length,
      ...writeExpenses(books, delivery.expenses.records ?? [], expenses.gone),
    },
    users: {
      removed: users.gone.length,
      ...writeUsers(books, delivery.users.records ?? [], users.gone, passwords, (...place) =>
        fault('users', ...place),
      ),
    },
  };
  faults.throwIfAny();
  const notes = [
    delivery.notes,
    ownNotes,
    unlinkedNotes(view, delivery),
    invoices.notes,
    expenses.notes,
    users.notes,
  ];
  return { lists, notes: notes.flat() };
}

/** Hashing is slow by design, so it is done before the write lock is taken. */
function checkPasswords(db: Database, { store, users }: Delivery): Passwords {
  const passwords = new Passwords();
  const stored = new StoredUsers(db, store.tin);
  for (const user of users.records ?? []) passwords.secretFor(user, stored.replacedBy(user)[0]);
  return passwords;
}

/** Applies a delivery in one transaction: all of it, or none. */
export function importDelivery(db: Database, delivery: Delivery, options: ImportSettings = {}): Outcome {
  const { tin } = delivery.store;
  const { force = false, now = Date.now } = options;
  const passwords = checkPasswords(db, delivery);
  return db
    .transaction((): Outcome => {
      const before = findStore(db, tin);
      const after = nextStore(db, delivery, before, { now: now(), force });
      const { settings } = after;
      writeStore(db, tin, after);
      const clock = StoreClock.of(settings.timeZone);
      const books = new Books(db, tin, clock);
      if (before && before.settings.timeZone !== settings.timeZone) recount(books);

      const { lists, notes } = writeLists(
        books,
        { db, tin, clock, faults: new Faults() },
        delivery,
        passwords,
        options,
      );
      books.save();

      const store = !before
        ? 'created'
        : isDeepStrictEqual(before.settings, settings)
          ? 'unchanged'
          : 'changed';
      const listsChanged = Object.values(lists).some(
        ({ added, changed, removed }) => added + changed + removed > 0,
      );
      if (store !== 'unchanged' || listsChanged) newRevision(db, tin);
      options.beforeCommit?.();
      return { store, settings, lists, notes };
    })
    .immediate();
}
