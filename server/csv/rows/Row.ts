import type { Exact } from '../../../domain/money';
import { DAY_MS } from '../../../domain/period';
import { unmarked } from '../../../domain/text';
import { MAX_KEY_LENGTH, MAX_TEXT_LENGTH } from '../../importing/Delivery';
import type { WrittenDate } from '../../importing/writtenDate';
import { counted, quoted } from '../../printable';
import type { Cell } from '../cells/Cell';
import type { ColumnName } from '../columns';
import type { Group } from '../Group';
import type { SettledFile } from '../files/settleNotation';

/** Where something stands in its file. */
export interface Place {
  readonly file: SettledFile;
  readonly row: number;
}

export const placeName = ({ file, row }: Place): string => `${file.name} row ${row}`;

/** Begins a fault with its file, its row and the user's own name for its column, where the file has one. */
export const cellName = (place: Place, name: string): string =>
  placeName(place) + (place.file.columns.has(name) ? `, column ${quoted(headerOf(place.file, name))}` : '');

/** The file's own header for one of our names. */
export const headerOf = ({ header, columns }: SettledFile, name: string): string =>
  header.names[columns.get(name) ?? -1] ?? name;

/** 1001 as a spreadsheet's number format writes it: 1,001 or 1001.00. */
const FORMATTED_NUMBER = /^(\d+|[1-9]\d{0,2}(?:[,.'’\s]\d{3})+)(?:[.,]00?)?$/;

/** What programs write for "none". As a number it would turn a sale into a credit note, or replace an expense. */
const PLACEHOLDER = /^(?:[-–—]+|#?n\/a|null|none|\\N)$/i;

const TWO_AMOUNTS = 'can be read in two ways; add --decimal point or --decimal comma';
const TWO_DATES = 'can be read in two ways; add --dates day-first or --dates month-first';

/** One of our names, or a header that a known export reads. */
type Name = ColumnName | (string & {});

/** A file's rows, one at a time, as values. A cell that cannot be read is a fault, and reads as blank. */
export class Row implements Place {
  row = 0;
  /** Once a cell is at fault, what follows from it is not worth another message. */
  isFaulty = false;
  /** The first currency sign in the file. */
  currencySign = '';
  private cells: string[] = [];

  constructor(
    readonly file: SettledFile,
    private readonly group: Group,
  ) {}

  moveTo(cells: string[], row: number): void {
    this.cells = cells;
    this.row = row;
    this.isFaulty = false;
  }

  text(name: Name, maxLength: number = MAX_TEXT_LENGTH): string {
    const cell = this.cell(name);
    const text = cell && this.group.reader.text(cell);
    if (text.length <= maxLength) return text;
    this.refuse(name, `is over ${counted(maxLength, 'character')}; shorten it`);
    return text.slice(0, maxLength);
  }

  /** A method, type or name that records are filtered by. */
  label(name: Name): string {
    return this.text(name, MAX_KEY_LENGTH);
  }

  /** An invoice's number or an expense's id, which must be the same however the file was saved. */
  id(name: ColumnName): string {
    const text = this.label(name);
    if (PLACEHOLDER.test(text)) return '';
    if (/^[\w-]*$/.test(text)) return text;
    if (/^\d(?:[.,]\d+)?E\+\d+$/i.test(text))
      this.refuse(
        name,
        'was shortened by a spreadsheet; import the export as it came, or give the column a text format',
      );
    const id = unmarked(text);
    return FORMATTED_NUMBER.exec(id)?.[1]?.replace(/\D/g, '') ?? id;
  }

  amount(name: Name): Exact | null {
    const text = this.cell(name);
    const cell = text ? this.group.reader.amount(text) : null;
    if (!cell) return null;
    if (cell.currencySign && cell.currencySign !== (this.currencySign ||= cell.currencySign))
      this.refuse(
        name,
        `has another currency's sign than the ${quoted(this.currencySign)} before it; convert it`,
      );
    return (
      cell.value ??
      this.choose(name, cell, this.file.decimalMarks.get(this.file.columns.get(name) ?? -1), TWO_AMOUNTS)
    );
  }

  date(name: 'date' | 'paid date'): WrittenDate | null {
    const text = this.cell(name);
    const cell = text ? this.group.reader.date(text) : null;
    return cell && (cell.value ?? this.choose(name, cell, this.file.reading.dates, TWO_DATES));
  }

  /** The date, at the time in the time column where there is one. */
  dateAndTime(): WrittenDate | null {
    const date = this.date('date');
    const text = this.cell('time');
    const cell = text ? this.group.reader.time(text) : null;
    if (cell?.problem) this.refuse('time', cell.problem);
    if (!date || !cell?.value) return date;
    const wallTime = Math.floor(date.wallTime / DAY_MS) * DAY_MS + cell.value.wallTime;
    return { wallTime, offsetMinutes: cell.value.offsetMinutes ?? date.offsetMinutes };
  }

  /** Reports a cell that does not fit the rest, unless the row is at fault already. `detail` varies within a kind. */
  fault(name: Name, problem: string, detail: (problem: string) => string = String): void {
    if (!this.isFaulty) this.refuse(name, problem, detail);
  }

  private refuse(name: Name, problem: string, detail: (problem: string) => string = String): void {
    this.isFaulty = true;
    this.group.faults.add(`${headerOf(this.file, name)} ${problem}`, () => {
      const cell = this.cell(name).trim();
      return `${cellName(this, name)}: ${cell ? quoted(cell) : 'the cell'} ${detail(problem)}`;
    });
  }

  private choose<Value, Way extends string>(
    name: Name,
    cell: Cell<Value, Way>,
    way: Way | undefined,
    doubt: string,
  ): Value | null {
    if (cell.either && way) return cell.either[way];
    this.refuse(name, cell.problem ?? doubt);
    return null;
  }

  private cell(name: Name): string {
    const column = this.file.columns.get(name);
    return column === undefined ? '' : (this.cells[column] ?? '');
  }
}
