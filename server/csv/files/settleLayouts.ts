import { Faults } from '../../importing/Faults';
import { quoted } from '../../printable';
import { onTerminal } from '../../terminal';
import type { FileKind } from '../columns';
import { listOfNames } from './Header';
import { lacksWhatWasPaid, type LaidOutFile, layOut, missingColumns } from './layout';
import type { CsvFile } from './openFiles';
import { askMapping, askWhatWasPaid } from './askMapping';

const IF_ANOTHER_KIND: Record<FileKind, string> = {
  sales:
    "If it holds expenses, name its date and expense amount instead; if only invoices' lines, import it together with a sales file that has their total",
  lines: 'If it holds sales or expenses, name its total or its expense amount instead',
  expenses: '',
};

/** Settles what each file holds and in which columns, asking on a terminal what the headers leave open. */
export async function settleLayouts(files: CsvFile[], paidInFull: boolean): Promise<LaidOutFile[]> {
  // An answer about one file can change another's kind, so each question starts from a fresh layout.
  async function askEach(
    isOpen: (file: LaidOutFile) => boolean,
    ask: (file: LaidOutFile) => Promise<void>,
  ): Promise<void> {
    const asked = new Set<string>();
    for (;;) {
      const file = layOut(files).find((other) => !asked.has(other.header.key) && isOpen(other));
      if (!file) return;
      asked.add(file.header.key);
      await ask(file);
    }
  }

  if (onTerminal()) {
    const besideOthers = new Set(files.map(({ header }) => header.key)).size > 1;
    await askEach(
      (file) => missingColumns(file).length > 0,
      (file) => askMapping(file, besideOthers),
    );
    if (!paidInFull) await askEach(lacksWhatWasPaid, askWhatWasPaid);
  }
  const laidOut = layOut(files);
  if (paidInFull) for (const { reading } of laidOut.filter(lacksWhatWasPaid)) reading.paidInFull = true;

  const faults = new Faults();
  for (const file of laidOut) {
    for (const problem of problemsOf(file, laidOut)) faults.add(problem, () => `${file.name} ${problem}`);
  }
  faults.throwIfAny();
  return laidOut;
}

function* problemsOf(file: LaidOutFile, group: LaidOutFile[]): Generator<string> {
  const { header, kind, description } = file;
  const missing = missingColumns(file);
  if (missing.length > 0) {
    const lacks = missing.map((names) => names.join(' or ')).join(', nor for ');
    yield `has no column for ${lacks}. Row ${file.headerRow} has ${listOfNames(header.names.filter(Boolean))}; say which is which, as in --column "${missing[0]?.[0]}=THEIR HEADER". ${IF_ANOTHER_KIND[kind]}`.trim();
  }
  if (lacksWhatWasPaid(file))
    yield 'does not say what was paid. Name its column with --column "paid=THEIR HEADER" or --column "balance=THEIR HEADER", or add --paid-in-full if these are till receipts';
  for (const name of file.doubled)
    yield `has more than one column named ${quoted(header.names[file.columns.get(name) ?? 0])}; rename those that are not the ${name}`;
  if (
    description &&
    kind === 'lines' &&
    !group.some((other) => other.kind === 'sales' && other.description === description)
  )
    yield `is ${description.vendor}'s "${description.lines.title}", which cannot tell a sale's total or how it was paid. Import it together with "${description.sales.title}" for the same days`;
}
