import { quoted } from '../../printable';
import { ask } from '../../terminal';
import { type ColumnName, COLUMNS, type FileKind } from '../columns';
import { locateColumns } from './layout';
import type { CsvFile } from './openFiles';

const NONE = '';
const SHOWN_CHOICES = 12;

interface Shape {
  label: string;
  kind: FileKind;
  required: ColumnName[];
  /** Asked for one by one. The rest of the kind's columns are offered in a list. */
  usual: ColumnName[];
}

const SHAPES: Shape[] = [
  {
    label: 'An invoice or a receipt',
    kind: 'sales',
    required: ['number', 'date', 'total'],
    usual: ['customer', 'status', 'type'],
  },
  {
    label: 'An item that was sold',
    kind: 'sales',
    required: ['number', 'date'],
    usual: ['item', 'quantity', 'unit price', 'line total', 'customer'],
  },
  {
    label: 'An item of an invoice that is in another of these files',
    kind: 'lines',
    required: ['number'],
    usual: ['item', 'quantity', 'unit price', 'line total'],
  },
  { label: 'An expense', kind: 'expenses', required: ['date', 'expense amount'], usual: ['id', 'type'] },
];

const MEANINGS: Partial<Record<ColumnName, string>> = {
  number: "the invoice's or receipt's number",
  total: "the whole invoice's total, with tax",
  'line total': "the item's total, with tax",
  'unit price': 'the price of one',
  'unit cost': 'what one cost the shop',
  status: 'the status, such as Void or Draft',
  type: 'the type, such as Sale, Refund or Rent',
  paid: 'what was paid',
  balance: 'what is still owed',
  'credit for': 'the number of the invoice that a credit note is for',
  id: "the expense's own number",
};

/** The columns that the reading has not mapped yet, each with a value from the file. */
function freeColumns({ header, samples, reading }: CsvFile): { value: string; label: string }[] {
  const taken = new Set(Object.values(reading.columns).flatMap((theirs) => header.find(theirs)));
  return header.names.flatMap((name, column) => {
    if (!name || taken.has(column)) return [];
    const sample = samples.map((cells) => cells[column]?.trim()).find(Boolean);
    return { value: name, label: sample ? `${quoted(name)}, such as ${quoted(sample)}` : quoted(name) };
  });
}

async function askColumn(file: CsvFile, name: ColumnName, isRequired: boolean): Promise<void> {
  const [byName = -1] = locateColumns(file).get(name) ?? [];
  // What --column said stands, unless it leaves the file without a column that it needs.
  if (name in file.reading.columns && (byName >= 0 || !isRequired)) return;
  const free = freeColumns(file);
  if (free.length === 0) return;
  const header = await ask(({ select }) =>
    select<string>({
      message: `Which column holds ${MEANINGS[name] ?? `the ${name}`}?`,
      options: isRequired ? free : [{ value: NONE, label: 'None' }, ...free],
      initialValue: file.header.names[byName],
      maxItems: SHOWN_CHOICES,
    }),
  );
  if (header !== NONE || byName >= 0) file.reading.columns[name] = header;
}

/** Asks what a file with an unknown header holds, and in which columns. The answers go into its reading. */
export async function askMapping(file: CsvFile, besideOthers: boolean): Promise<void> {
  const { kind, required, usual } = await ask(({ select }) =>
    select<Shape>({
      message: `The columns of ${file.name} are new. What is one row of it?`,
      options: SHAPES.filter((shape) => besideOthers || shape.kind !== 'lines').map((shape) => ({
        value: shape,
        label: shape.label,
      })),
    }),
  );
  // A column that happens to be called "Total" would make it a sales file.
  if (kind === 'lines') file.reading.columns.total = NONE;
  for (const name of [...required, ...usual]) await askColumn(file, name, required.includes(name));

  const located = locateColumns(file);
  const settled = new Set<string>([...required, ...usual, ...located.keys(), 'paid', 'balance']);
  if (new Set([...located.values()].flat()).size === file.header.names.filter(Boolean).length) return;
  const others = COLUMNS[kind].filter((name) => !settled.has(name));
  const picked = await ask(({ multiselect }) =>
    multiselect<string>({
      message: 'Does it have any of these too? Space picks one, and Enter goes on.',
      options: others.map((name) => ({ value: name, label: name, hint: MEANINGS[name] })),
      required: false,
      maxItems: SHOWN_CHOICES,
    }),
  );
  for (const name of others) if (picked.includes(name)) await askColumn(file, name, false);
}

export async function askWhatWasPaid(file: CsvFile): Promise<void> {
  const answer = await ask(({ select }) =>
    select<'paid' | 'balance' | 'in full'>({
      message: `How does ${file.name} tell what was paid?`,
      options: [
        { value: 'paid', label: 'A column holds what was paid' },
        { value: 'balance', label: 'A column holds what is still owed' },
        { value: 'in full', label: 'These are till receipts, each paid in full' },
      ],
    }),
  );
  if (answer === 'in full') file.reading.paidInFull = true;
  else await askColumn(file, answer, true);
}
