import { nameKey } from '../../../domain/text';
import { Fault } from '../../Fault';
import { Faults } from '../../importing/Faults';
import { quoted } from '../../printable';
import { COLUMN_NAMES, type ColumnName } from '../columns';
import { listOfNames } from './Header';
import type { CsvFile } from './openFiles';

export interface ColumnOption {
  name: ColumnName;
  /** Blank for "the file has no such column". */
  header: string;
}

export function parseColumnOption(option: string): ColumnOption {
  const [ours = '', ...theirs] = option.split('=');
  const name = COLUMN_NAMES.find((known) => nameKey(known) === nameKey(ours));
  if (name && theirs.length > 0) return { name, header: theirs.join('=').trim() };
  throw new Fault(
    `--column ${quoted(option)} is not "NAME=THEIR HEADER", where NAME is one of: ${COLUMN_NAMES.join(', ')}`,
  );
}

/** Adds the options to the reading of each file that has their header, in place of what it said of that header. */
export function applyColumnOptions(files: CsvFile[], options: ColumnOption[]): void {
  checkOptions(files, options);
  for (const file of files) {
    const { reading } = file;
    const fitting = optionsFitting(file, options);
    const claimed = new Set(fitting.map((option) => nameKey(option.header)).filter(Boolean));
    reading.columns = Object.fromEntries([
      ...Object.entries(reading.columns).filter(([, theirs]) => !claimed.has(nameKey(theirs))),
      ...fitting.map((option) => [option.name, option.header] as const),
    ]);
  }
}

/** A sales file and its lines often both say "Amount". Given as both totals, it is the line's where there are items. */
function optionsFitting({ header, reading }: CsvFile, options: ColumnOption[]): ColumnOption[] {
  const fitting = options.filter((option) => !option.header || header.has(option.header));
  const headerFor = (name: ColumnName): string =>
    fitting.findLast((option) => option.name === name)?.header ?? '';
  if (!headerFor('total') || nameKey(headerFor('total')) !== nameKey(headerFor('line total'))) return fitting;
  const hasItems = header.has(headerFor('item') || (reading.columns.item ?? 'item'));
  return fitting.filter(({ name }) => name !== (hasItems ? 'total' : 'line total'));
}

function checkOptions(files: CsvFile[], options: ColumnOption[]): void {
  const faults = new Faults();
  for (const { name, header } of options.filter((option) => option.header)) {
    const option = `--column ${quoted(`${name}=${header}`)}`;
    const [first, ...others] = files.filter((file) => file.header.has(header));
    const unlike = others.find((file) => file.header.key !== first?.header.key);
    if (!first) {
      const names = [...new Set(files.flatMap((file) => file.header.names))].filter(Boolean);
      faults.add(option, () => `${option}: no file has that header; there are ${listOfNames(names)}`);
    } else if (unlike && name === 'expense amount') {
      // It would turn a sales file with the same "Amount" into expenses.
      faults.add(
        option,
        () =>
          `${option} fits both ${first.name} and ${unlike.name}; import the expenses by themselves this once`,
      );
    }
  }
  faults.throwIfAny();
}
