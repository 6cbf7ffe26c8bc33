import type { Database } from 'better-sqlite3';
import { emailSchema } from '../../domain/session';
import { Books } from '../books/Books';
import { writeExpenses } from '../books/writeExpenses';
import { writeInvoices } from '../books/writeInvoices';
import { newRevision } from '../books/storeRow';
import type { ExpenseRecord, InvoiceRecord, PaymentRecord } from '../importing/Delivery';
import type { WrittenDate } from '../importing/writtenDate';
import { counted } from '../printable';
import { StoreClock } from '../StoreClock';
import { unpackItems, unpackReturns } from './invoiceLines';

// Format 1's records go through today's writers, so that what is derived from them follows today's rules.

const BATCH = 20_000;
const WORTH_A_WORD = 10_000;
/** What was stored opens, even where its sums are past the limit for an import. */
const ANY_SUM = 2n ** 63n;

const CASH_FIELDS = 'id, at, amount, method, issuer_id as issuerId, issuer_name as issuerName';
const INVOICE_FIELDS = `id, at, number, customer_name as customerName, issuer_name as issuerName, subtotal,
  tax_total as taxTotal, total, items, returns`;

type Stored<Item> = Omit<Item, 'date'> & { id: string; at: bigint };
type StoredInvoice = Stored<Omit<InvoiceRecord, 'items' | 'returns' | 'payments' | 'creditFor'>> & {
  items: string;
  returns: string;
};

function dated<Row extends { at: bigint | number }>(row: Row): Row & { date: WrittenDate } {
  return { ...row, date: { wallTime: Number(row.at), offsetMinutes: 0 } };
}

function* batches<Item>({ db, tin }: Books, list: string, fields: string): Generator<Stored<Item>[]> {
  const select = db.prepare<unknown[], Stored<Item>>(
    `select ${fields} from format_1_${list} where tin = ? and (at, id) > (?, ?) order by at, id limit ${BATCH}`,
  );
  let rows = select.all(tin, Number.MIN_SAFE_INTEGER, '');
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield rows;
    rows = select.all(tin, last.at, last.id);
  }
}

function carryRecords(books: Books): void {
  const selectPayments = books.db.prepare<unknown[], Stored<PaymentRecord>>(
    `select ${CASH_FIELDS} from format_1_payments indexed by payments_by_tin_invoice_id_at_id
    where tin = ? and invoice_id = ? order by rowid`,
  );
  for (const rows of batches<StoredInvoice>(books, 'invoices', INVOICE_FIELDS)) {
    const invoices = rows.map((row) => ({
      ...dated(row),
      creditFor: null,
      items: unpackItems(row.items),
      returns: unpackReturns(row.returns).map(dated),
      payments: selectPayments.all(books.tin, row.id).map(dated),
    }));
    writeInvoices(books, invoices, []);
  }
  for (const rows of batches<ExpenseRecord>(books, 'expenses', `${CASH_FIELDS}, type, tax, reference, note`))
    writeExpenses(books, rows.map(dated), []);
  books.save();
}

/** Sign-in now drops invisible marks from an email, so a stored one must lose them too. */
function unmarkEmails(db: Database): void {
  const update = db.prepare('update or ignore users set email = ? where rowid = ?');
  for (const { rowid, email } of db
    .prepare<[], { rowid: bigint; email: string }>('select rowid, email from users')
    .all())
    update.run(emailSchema.safeParse(email).data ?? email, rowid);
}

/** Moves in the records that the migration to format 2 set aside, if there are any such tables. */
export function carryOver(db: Database): void {
  if (!db.prepare("select 1 from sqlite_schema where name = 'format_1_invoices'").get()) return;
  const size = Number(db.prepare('select count(*) from format_1_invoices').pluck().get());
  if (size >= WORTH_A_WORD) {
    console.error(
      `Upgrading the database: ${counted(size, 'invoice')}, at some 5,000 a second. Stopping it loses nothing.`,
    );
  }
  for (const { tin, zone } of db
    .prepare<[], { tin: string; zone: string }>('select tin, time_zone as zone from stores')
    .all()) {
    carryRecords(new Books(db, tin, StoreClock.of(zone), ANY_SUM));
    newRevision(db, tin);
  }
  unmarkEmails(db);
  for (const list of ['invoices', 'payments', 'expenses']) db.exec(`drop table format_1_${list}`);
}
