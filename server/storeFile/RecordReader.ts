import * as z from 'zod';
import { asCreditNote } from '../importing/asCreditNote';
import type { DeliveredList, ExpenseRecord, InvoiceRecord, List, UserRecord } from '../importing/Delivery';
import type { Vocabulary } from '../importing/Vocabulary';
import { identifier } from './fields';
import type { Inspection, Path } from './Inspection';
import { type Fields, Keys } from './Keys';
import * as schema from './schema';

const KEYS = {
  users: new Keys('users[].', schema.user),
  expenses: new Keys('expenses[].', schema.wholeExpense),
  invoices: new Keys('invoices[].', schema.wholeInvoice, {
    items: new Keys('invoices[].items[].', schema.item),
    returns: new Keys('invoices[].returns[].', schema.returnLine),
    payments: new Keys('invoices[].payments[].', schema.payment),
  }),
};

/** Exporters write 0, 0.0 or a UUID of zeros where there is no link. */
const NO_LINK = /^0[0.-]*$/;

const invoiceSchema = z.compile(schema.invoice, { strict: true });
const expenseSchema = z.compile(schema.expense, { strict: true });

/** Reads a store file's lists, a record at a time, and sees that no id comes twice. */
export class RecordReader {
  private readonly positions = {
    users: new Map<string, number>(),
    invoices: new Map<string, number>(),
    expenses: new Map<string, number>(),
    payments: new Map<string, number>(),
  };

  constructor(
    private readonly inspection: Inspection,
    private readonly words: Vocabulary,
  ) {}

  users(entries: unknown): DeliveredList<UserRecord> {
    return this.list('users', entries, (fields, path) => this.inspection.read(schema.user, fields, path));
  }

  invoices(entries: unknown): DeliveredList<InvoiceRecord> {
    return this.list('invoices', entries, (fields, path) => {
      const meaning = this.words.ofInvoice(
        this.loose('invoices', fields, 'status'),
        this.loose('invoices', fields, 'type'),
      );
      if (meaning === 'withdrawn') return meaning;
      const read = this.inspection.read(invoiceSchema, fields, path);
      if (!read) return undefined;
      read.payments.forEach(({ id }, index) =>
        this.claim('payments', id, index, [...path, 'payments', index, 'id']),
      );
      const named = this.loose('invoices', fields, 'creditFor');
      const invoice = Object.assign(read, { creditFor: NO_LINK.test(named ?? '') ? null : named });
      return meaning === 'credit note' || invoice.creditFor ? asCreditNote(invoice) : invoice;
    });
  }

  expenses(entries: unknown): DeliveredList<ExpenseRecord> {
    return this.list('expenses', entries, (fields, path) =>
      this.words.ofExpense(this.loose('expenses', fields, 'status')) === 'withdrawn'
        ? 'withdrawn'
        : this.inspection.read(expenseSchema, fields, path),
    );
  }

  deleted(list: List, entries: unknown): string[] {
    const ids = this.inspection.list(entries, ['deleted', list]) ?? [];
    return ids.flatMap((entry, index) => {
      const path = ['deleted', list, index];
      const id = this.inspection.read(identifier, entry, path);
      if (id !== undefined) this.claim(list, id, index, path);
      return id ?? [];
    });
  }

  /** Apart from the reader, so that a delivery does not keep the whole file in memory. */
  places(): (list: List, id: string) => string {
    const { users, invoices, expenses } = this.positions;
    return (list, id) => `${list}[${{ users, invoices, expenses }[list].get(id)}]`;
  }

  private list<Item extends { id: string }>(
    list: List,
    value: unknown,
    read: (fields: Fields, path: Path) => Item | 'withdrawn' | undefined,
  ): DeliveredList<Item> {
    const entries = this.inspection.list(value, [list]);
    if (!entries) return {};
    const records: Item[] = [];
    const withdrawn: string[] = [];
    entries.forEach((entry, index) => {
      const fields = this.inspection.open(KEYS[list], entry, [list, index]);
      const record = fields && read(fields, [list, index]);
      const idPath = [list, index, 'id'];
      // A void or a draft needs nothing but its id.
      const id = record === 'withdrawn' ? this.inspection.read(identifier, fields?.id, idPath) : record?.id;
      if (record === undefined || id === undefined) return;
      this.claim(list, id, index, idPath);
      if (record === 'withdrawn') withdrawn.push(id);
      else records.push(record);
    });
    return { records, withdrawn };
  }

  private loose(list: List, fields: Fields, name: 'status' | 'type' | 'creditFor'): string | null {
    return this.inspection.readLoosely(schema.LOOSE[name], fields[name], KEYS[list].prefix + name);
  }

  private claim(kind: List | 'payments', id: string, index: number, path: Path): void {
    if (this.positions[kind].has(id))
      this.inspection.fault(path, `appears twice among the file's ${kind}`, id);
    else this.positions[kind].set(id, index);
  }
}
