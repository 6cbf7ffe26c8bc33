import { Fault } from '../../Fault';
import type { ImportOptions } from '../../importing/ImportOptions';
import { quoted } from '../../printable';
import { onTerminal } from '../../terminal';
import type { Cell, DateOrder, DecimalMark } from '../cells/Cell';
import type { CellReader } from '../cells/CellReader';
import { AMOUNT_COLUMNS, DATE_COLUMNS } from '../columns';
import type { LaidOutFile } from './layout';
import { askDateOrder, askDecimalMark } from './questions';
import { splitRows } from './splitRows';

/** A file, with the decimal mark of each column of amounts, where that is known. Its reading has its date order. */
export interface SettledFile extends LaidOutFile {
  decimalMarks: Map<number, DecimalMark | undefined>;
}

/** What one column's cells show of the way in which it is written. */
class Evidence<Way extends string> {
  /** The first cell that shows each way. */
  readonly shown = new Map<Way, string>();
  /** The first cell that could be read in both. */
  doubt?: string;
  private previous?: string;

  constructor(
    private readonly file: LaidOutFile,
    readonly column: number,
    private readonly read: (cell: string) => Cell<unknown, Way> | null,
  ) {}

  weigh(cells: string[], row: number): void {
    const text = cells[this.column];
    if (!text || text === this.previous) return;
    const cell = this.read((this.previous = text));
    if (cell?.either) this.doubt ??= text.trim();
    else if (cell?.shows && !this.shown.has(cell.shows)) {
      const { name, header } = this.file;
      this.shown.set(
        cell.shows,
        `${name} row ${row}, column ${quoted(header.names[this.column])} has ${quoted(text)}`,
      );
    }
  }
}

interface Survey {
  file: LaidOutFile;
  dates: Evidence<DateOrder>[];
  amounts: Evidence<DecimalMark>[];
}

function survey(file: LaidOutFile, reader: CellReader): Survey {
  const columnsOf = (names: string[]): number[] => names.flatMap((name) => file.columns.get(name) ?? []);
  const dates = columnsOf(DATE_COLUMNS).map((column) => new Evidence(file, column, reader.date));
  const amounts = columnsOf([...AMOUNT_COLUMNS, ...(file.description?.tenderColumns ?? [])]).map(
    (column) => new Evidence(file, column, reader.amount),
  );
  const all = [...dates, ...amounts];
  splitRows(file, (cells, row) => {
    if (row > file.headerRow) for (const evidence of all) evidence.weigh(cells, row);
  });
  return { file, dates, amounts };
}

function soleWay<Way extends string>(columns: Evidence<Way>[]): Way | undefined {
  const [way, other] = new Set(columns.flatMap(({ shown }) => [...shown.keys()]));
  return other ? undefined : way;
}

async function settleDates(surveys: Survey[], given: DateOrder | undefined): Promise<void> {
  const all = surveys.flatMap(({ dates }) => dates);
  const example = (order: DateOrder): string | undefined =>
    all.map(({ shown }) => shown.get(order)).find(Boolean);
  const [dayFirst, monthFirst] = [example('day-first'), example('month-first')];
  if (dayFirst && monthFirst)
    throw new Fault(
      `The dates are in both orders: ${dayFirst}, with the day first, and ${monthFirst}, with the month first. Write them one way, or import files that differ one at a time`,
    );

  const ofGroup = soleWay(all);
  for (const { file, dates } of surveys) {
    const { reading } = file;
    const alike = surveys.filter((other) => other.file.reading === reading);
    const own = soleWay(alike.flatMap((other) => other.dates));
    const doubt = dates.find((column) => column.doubt)?.doubt;
    // What is remembered for this header counts for more than the dates of another kind of export.
    if (own || given) reading.dates = own ?? ofGroup ?? given;
    else if (doubt)
      reading.dates ??= ofGroup ?? (onTerminal() ? await askDateOrder(file.name, doubt) : undefined);
  }
}

async function decimalMarksOf(
  { file, amounts }: Survey,
  given: DecimalMark | undefined,
): Promise<SettledFile['decimalMarks']> {
  const { reading } = file;
  if (given) reading.decimal = given;
  const ofFile = soleWay(amounts);
  const marks: SettledFile['decimalMarks'] = new Map();
  for (const evidence of amounts) {
    const shown = soleWay([evidence]) ?? ofFile;
    if (!shown && evidence.doubt && onTerminal())
      reading.decimal ??= await askDecimalMark(file.name, evidence.doubt);
    marks.set(evidence.column, shown ?? reading.decimal);
  }
  return marks;
}

/** Goes through the files once before they are read, since the last row can settle what the first one means. */
export async function settleNotation(
  files: LaidOutFile[],
  reader: CellReader,
  options: ImportOptions,
): Promise<SettledFile[]> {
  const surveys = files.map((file) => survey(file, reader));
  await settleDates(surveys, options.dates);
  const settled: SettledFile[] = [];
  for (const found of surveys) {
    const decimalMarks = await decimalMarksOf(found, options.decimal);
    settled.push({ ...found.file, decimalMarks });
  }
  return settled;
}
