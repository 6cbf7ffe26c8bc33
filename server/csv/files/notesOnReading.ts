import { quoted } from '../../printable';
import { listOfNames } from './Header';
import type { LaidOutFile } from './layout';

function howRead({ kind, description, reading, columns }: LaidOutFile): string {
  const what =
    description && kind !== 'expenses' ? `${description.vendor}'s "${description[kind].title}"` : kind;
  const mapped = Object.entries(reading.columns).filter(([name]) => columns.has(name));
  return [
    `as ${what}`,
    ...mapped.map(([name, header]) => `${name} from ${quoted(header)}`),
    ...(reading.dates && columns.has('date') ? [`dates ${reading.dates}`] : []),
    ...(reading.paidInFull && !columns.has('paid') && !columns.has('balance') ? ['paid in full'] : []),
  ].join(', ');
}

/** For each header row in the group: how it was read, and the columns that were not. */
export function notesOnReading(files: LaidOutFile[]): string[] {
  const firsts = files.filter((file) => file === files.find(({ reading }) => reading === file.reading));
  return firsts.flatMap((file) => {
    const others = files.filter(({ reading }) => reading === file.reading).length - 1;
    const used = new Set(file.columns.values());
    const unused = file.header.names.filter((name, column) => name && !used.has(column));
    return [
      `Read ${file.name}${others > 0 ? ` and ${others} more like it` : ''} ${howRead(file)}`,
      ...(unused.length > 0 ? [`Columns not used: ${listOfNames(unused)}`] : []),
    ];
  });
}
