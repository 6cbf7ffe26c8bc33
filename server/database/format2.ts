import { type Compilable, sql } from 'kysely';
import { queries } from './statement';

// Released: never edit. The records of format 1 are set aside here, and carryOver.ts then moves them in.

const CASH_COLUMNS = `at integer not null, amount integer not null, tin text not null, id text not null,
  sort_key text not null, method text not null, method_key text not null, issuer_id text not null,
  issuer_name text not null`;

const CASH_MIXES = ['method_key, ', 'issuer_id, ', 'method_key, issuer_id, '];

/**
 * One index for each mix of a list's filters, so that a rare mix reads no more rows than it returns. Payments and
 * expenses are stored in page order, and need none for the whole list.
 */
const PAGE_INDEXES = {
  invoices: ['', 'status, has_returns, '],
  payments: CASH_MIXES,
  expenses: ['type_key, ', ...CASH_MIXES.flatMap((mix) => [mix, `${mix}type_key, `])],
};
const IN_PAGE_ORDER = 'unique (tin, id), primary key (tin, at, sort_key, id)) strict, without rowid';

const STEPS = [
  `alter table stores add revision text not null default ''`,
  `alter table stores add as_of integer`,
  `alter table stores add exported_at integer`,
  `create table suspensions (tin text not null, email text not null, primary key (tin, email)) strict, without rowid`,
  `create table csv_readings (tin text not null, header text not null, reading text not null,
    primary key (tin, header)) strict`,
  `create table applied_batches (applied_at integer primary key) strict`,
  `create table unmoved_files (path text not null primary key, version text not null, applied_at integer not null,
    place integer not null) strict`,

  ...['invoices', 'payments', 'expenses'].map((list) => `alter table ${list} rename to format_1_${list}`),
  `drop table day_totals`,
  `delete from lookups`,

  `create table invoices (key integer primary key, at integer not null, subtotal integer not null,
    tax_total integer not null, total integer not null, own_paid integer not null, returned integer not null,
    paid integer not null, remaining integer not null, overpaid integer not null, has_returns integer not null,
    status text not null, tin text not null, id text not null, sort_key text not null, digest text not null,
    credit_for text, number text not null, customer_name text, issuer_name text not null, returns text not null,
    items text not null, unique (tin, id)) strict`,
  `create index invoices_crediting on invoices (tin, credit_for, at, sort_key, id) where credit_for is not null`,
  `create virtual table invoice_search using fts5 (text, content = '', contentless_delete = 1,
    tokenize = 'trigram case_sensitive 1')`,
  // A search visits every segment of the index, so these keep the segments few.
  `insert into invoice_search (invoice_search, rank) values ('hashsize', 33554432), ('automerge', 2), ('crisismerge', 4)`,
  `create table payments (${CASH_COLUMNS}, invoice_id text not null, invoice_number text not null,
    ${IN_PAGE_ORDER}`,
  `create index payments_of_invoice on payments (tin, invoice_id)`,
  `create table expenses (tax integer not null, ${CASH_COLUMNS}, digest text not null, type text not null,
    type_key text not null, reference text, note text, ${IN_PAGE_ORDER}`,
  ...Object.entries(PAGE_INDEXES).flatMap(([list, mixes]) =>
    mixes.map(
      (mix) =>
        `create index ${list}_${mix.replaceAll(', ', '_')}page on ${list} (tin, ${mix}at, sort_key, id)`,
    ),
  ),
  `create table totals (day integer not null, count integer not null, amount integer not null,
    gross integer not null, tin text not null, book text not null, filters text not null,
    primary key (tin, book, filters, day)) strict, without rowid`,

  // Fixed statistics, so that plans do not drift with the data: each filter narrows an index tenfold.
  `delete from sqlite_stat1`,
  `insert into sqlite_stat1
    select lists.value, iif(list.origin = 'pk', lists.value, list.name), '10000000 ' || (
      select group_concat(iif(name in ('at', 'sort_key', 'id', 'invoice_id', 'credit_for'), 1, 1000000 / cast(pow(10, seqno) as integer)), ' ')
      from pragma_index_info(list.name))
    from json_each('["invoices", "payments", "expenses"]') as lists, pragma_index_list(lists.value) as list`,
  `analyze sqlite_schema`,
];

export const FORMAT_2: Compilable[] = STEPS.map((step) => ({
  compile: () => sql.raw(step).compile(queries),
}));
