import {
  COLUMN_NAMES,
  type ColumnName,
  COLUMNS,
  type FileKind,
  LINE_COLUMNS,
  type Mapping,
  PRICE_COLUMNS,
  REQUIRED,
} from '../columns';
import type { ExportDescription } from '../exports/ExportDescription';
import { recognise } from '../exports/known';
import type { CsvFile } from './openFiles';

/** Which column of a file holds what. */
export interface Layout {
  kind: FileKind;
  /** The columns that are read, by our name, or by their header for a known export's own. */
  columns: Map<string, number>;
  /** Names that more than one column answers to. */
  doubled: string[];
  description?: ExportDescription;
}

const OUR_OWN: Mapping = Object.fromEntries(COLUMN_NAMES.map((name) => [name, name]));

/** The columns that answer to each name. One that the reading maps no longer answers to its own. */
export function locateColumns({ header, reading }: CsvFile): Map<string, number[]> {
  const known = recognise(header);
  const ownHeaders = known ? [known.description.shopColumn, ...(known.description.tenderColumns ?? [])] : [];
  const usual = {
    ...(known?.description[known.kind].columns ?? OUR_OWN),
    ...Object.fromEntries(ownHeaders.map((name) => [name, name])),
  };
  const claimed = new Set(Object.values(reading.columns).flatMap((theirs) => header.find(theirs)));
  const located = new Map<string, number[]>();
  for (const [name, theirs] of Object.entries({ ...usual, ...reading.columns })) {
    const columns = header.find(theirs).filter((column) => name in reading.columns || !claimed.has(column));
    if (columns.length > 0) located.set(name, columns);
  }
  return located;
}

/** Null for a file that is lines beside a sales file, and otherwise sales. */
function ownKind(file: CsvFile): FileKind | null {
  const located = locateColumns(file);
  if (located.has('expense amount')) return 'expenses';
  return recognise(file.header)?.kind ?? (located.has('total') ? 'sales' : null);
}

/** Our columns that the file has, and that mean nothing without, or beside, another. */
function idleColumns(has: (name: ColumnName) => boolean, isKnownExport: boolean): Set<string> {
  return new Set<ColumnName>([
    ...(PRICE_COLUMNS.some(has) ? [] : LINE_COLUMNS),
    ...(has('paid') ? (['balance'] as const) : isKnownExport ? [] : (['change', 'tip'] as const)),
  ]);
}

function layoutAs(file: CsvFile, kind: FileKind): Layout {
  const located = locateColumns(file);
  const description = recognise(file.header)?.description;
  const idle = idleColumns((name) => located.has(name), description !== undefined);
  const ofOtherKinds = new Set<string>(COLUMN_NAMES);
  COLUMNS[kind].forEach((name) => ofOtherKinds.delete(name));
  const used = [...located].filter(([name]) => !idle.has(name) && !ofOtherKinds.has(name));
  return {
    kind,
    description,
    columns: new Map(used.map(([name, [column = 0]]) => [name, column])),
    doubled: used.filter(([, columns]) => columns.length > 1).map(([name]) => name),
  };
}

export type LaidOutFile = CsvFile & Layout;

export function layOut(files: CsvFile[]): LaidOutFile[] {
  const kinds = files.map(ownKind);
  const otherwise = kinds.includes('sales') ? 'lines' : 'sales';
  return files.map((file, at) => ({ ...file, ...layoutAs(file, kinds[at] ?? otherwise) }));
}

/** For each required column that the file lacks, the names that would do. */
export function missingColumns({ kind, columns }: Layout): ColumnName[][] {
  return REQUIRED[kind].filter((names) => !names.some((name) => columns.has(name)));
}

export function lacksWhatWasPaid({ kind, columns, description, reading }: LaidOutFile): boolean {
  return (
    kind === 'sales' && !description && !columns.has('paid') && !columns.has('balance') && !reading.paidInFull
  );
}
