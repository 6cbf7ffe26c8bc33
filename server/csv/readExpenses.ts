import { hash } from 'node:crypto';
import type { ExpenseRecord } from '../importing/Delivery';
import { Vocabulary } from '../importing/Vocabulary';
import { DaySpan } from './days';
import { eachRow } from './rows/eachRow';
import type { Group } from './Group';
import { type Place, placeName, type Row } from './rows/Row';
import type { SettledFile } from './files/settleNotation';

interface ExpenseRow extends Place {
  record: ExpenseRecord;
  status: string;
}

export interface GroupExpenses {
  records: ExpenseRecord[];
  withdrawn: string[];
  /** By id, the withdrawn ones too. */
  rows: Map<string, ExpenseRow>;
  days: DaySpan;
  daysOfFiles: Map<SettledFile, DaySpan>;
}

export const isKnownByContent = (id: string): boolean => /^csv:[\da-f]{32}:\d+$/.test(id);

/** Stored ids are made of this, so it must never change. */
function digestOf({ date, amount, tax, type, method, issuerName, reference, note }: ExpenseRecord): string {
  const content = [
    date.wallTime,
    date.offsetMinutes,
    `${amount}`,
    `${tax}`,
    type,
    method,
    issuerName,
    reference,
    note,
  ];
  return hash('sha256', JSON.stringify(content)).slice(0, 32);
}

function expenseOf(row: Row): ExpenseRow | null {
  const [amount, date, cashier] = [row.amount('expense amount'), row.dateAndTime(), row.label('cashier')];
  const details = {
    id: row.id('id'),
    type: row.label('type'),
    tax: row.amount('tax') ?? 0n,
    method: row.label('method'),
    reference: row.text('reference') || null,
    note: row.text('note') || null,
  };
  const status = row.label('status');
  if (!date) row.fault('date', 'is blank; every expense needs its date');
  if (!date || row.isFaulty) return null;
  return {
    file: row.file,
    row: row.row,
    status,
    record: { date, amount: amount ?? 0n, issuerId: cashier, issuerName: cashier, ...details },
  };
}

/** One file's expenses, by id. One with no id gets its content's, numbered among the rows that equal it. */
function expensesIn(file: SettledFile, group: Group): Map<string, ExpenseRow> {
  const byId = new Map<string, ExpenseRow>();
  const withoutId: Record<'standing' | 'withdrawn', ExpenseRow[]> = { standing: [], withdrawn: [] };
  const words = new Vocabulary();
  eachRow(file, group, (row) => {
    const isVoid = words.ofExpense(row.label('status')) === 'withdrawn';
    // A void that has lost its amount must still remove the expense with its id.
    if (!row.text('expense amount') && !(isVoid && row.id('id')))
      return group.tally.add('Expenses with a blank amount, left out', () => placeName(row));
    group.countRecord();
    const expense = expenseOf(row);
    if (!expense) return;
    const { id } = expense.record;
    const earlier = byId.get(id);
    if (earlier)
      row.fault(
        'id',
        'is also the id',
        (problem) => `${problem} of row ${earlier.row}; give each expense its own`,
      );
    else if (id) byId.set(id, expense);
    else withoutId[isVoid ? 'withdrawn' : 'standing'].push(expense);
  });

  // Voids take the last numbers, so that an equal row that stands keeps the id that it would have alone.
  const equals = new Map<string, number>();
  for (const expense of [...withoutId.standing, ...withoutId.withdrawn]) {
    const digest = digestOf(expense.record);
    const count = (equals.get(digest) ?? 0) + 1;
    equals.set(digest, count);
    byId.set((expense.record.id = `csv:${digest}:${count}`), expense);
  }
  return byId;
}

/** Two exports of the same days share rows. A row that only the earlier one has may have been edited since. */
function checkForEdits(
  earlier: Map<string, ExpenseRow>,
  later: Map<string, ExpenseRow>,
  file: SettledFile,
  days: DaySpan,
  group: Group,
): void {
  const sharing = new Set<SettledFile | undefined>();
  for (const id of later.keys()) sharing.add(earlier.get(id)?.file);
  for (const [id, expense] of earlier) {
    if (
      !sharing.has(expense.file) ||
      later.has(id) ||
      !isKnownByContent(id) ||
      !days.holds(group.dayOf(expense.record.date))
    )
      continue;
    group.faults.add(
      'edited',
      () =>
        `${placeName(expense)} is not in ${file.name}, which covers its day. If it was edited it would count twice: leave out the older file, or add --force to keep the rows of both`,
    );
  }
}

export function readExpenses(files: SettledFile[], group: Group, force: boolean): GroupExpenses {
  const expenses: GroupExpenses = {
    records: [],
    withdrawn: [],
    rows: new Map(),
    days: new DaySpan(),
    daysOfFiles: new Map(),
  };
  for (const file of files.filter(({ kind }) => kind === 'expenses')) {
    const rows = expensesIn(file, group);
    const days = new DaySpan();
    for (const { record } of rows.values()) days.add(group.dayOf(record.date));
    expenses.daysOfFiles.set(file, days);
    if (!force) checkForEdits(expenses.rows, rows, file, days, group);
    for (const [id, expense] of rows) expenses.rows.set(id, expense);
  }
  for (const { record, status } of expenses.rows.values()) {
    expenses.days.add(group.dayOf(record.date));
    if (group.vocabulary.ofExpense(status) === 'withdrawn') expenses.withdrawn.push(record.id);
    else expenses.records.push(record);
  }
  return expenses;
}
