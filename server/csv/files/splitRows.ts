import Papa from 'papaparse';
import { Fault } from '../../Fault';
import { counted } from '../../printable';
import { MAX_COLUMNS, MAX_ROW_LENGTH, MAX_ROWS } from '../limits';

export const DELIMITERS = [',', ';', '\t'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

/** The parser is given a piece at a time, so that it never builds a row far past the limits. */
export const PIECE_LENGTH = 65_536;
/** Where a header is looked for. */
const TOP_LENGTH = 250_000;

export interface CsvText {
  name: string;
  text: string;
  delimiter: Delimiter;
}

/** Gives the parser one kind of line end, and no space before an opening quote, which it would take for text. */
function tidy(piece: string, delimiter: Delimiter): string {
  // A CR at the very end may be half of a CRLF.
  const text = (piece.includes('\r') ? piece.replace(/\r\n|\r(?!$)/g, '\n') : piece).replaceAll('\ufeff', '');
  if (!/"(?<=(?:^|[,;\t\n]) +")/.test(text)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}\n]) *("[^"]*(?:""[^"]*)*"?)`, 'g'), '$1$2');
}

/** The rows at the top of a text, read leniently, since its delimiter is still a guess. */
export function firstRows(text: string, delimiter: Delimiter, count: number): string[][] {
  const piece = tidy(text.slice(0, TOP_LENGTH), delimiter);
  return Papa.parse<string[]>(piece, { delimiter, newline: '\n', fastMode: false, preview: count }).data;
}

/** Visits each row, numbered as a spreadsheet does. `ended` is false for a last row with no line end. */
export function splitRows(
  { name, text, delimiter }: CsvText,
  visit: (cells: string[], row: number, ended: boolean) => void,
): void {
  let row = 1;
  let unfinished = '';
  const refuse = (problem: string): never => {
    throw new Fault(`${name} row ${row}: ${problem}`);
  };

  for (let end = 0; end < text.length;) {
    const start = end;
    // A long row is parsed anew with each piece, so the pieces grow with it.
    end += Math.max(PIECE_LENGTH, unfinished.length);
    const piece = tidy(unfinished + text.slice(start, end), delimiter);
    const isLast = end >= text.length;
    let taken = 0;
    Papa.parse<string[]>(piece, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step({ data: cells, errors, meta: { cursor } }) {
        if (cells.length > MAX_COLUMNS)
          refuse(`it has over ${counted(MAX_COLUMNS, 'column')}; delete those that are not needed`);
        if (cursor - taken > MAX_ROW_LENGTH)
          refuse(
            `it is over ${counted(MAX_ROW_LENGTH, 'character')} long; shorten it, or if a cell opens a quotation mark, close it`,
          );
        if (cursor === taken || (cursor === piece.length && !isLast)) return;
        if (row > MAX_ROWS)
          refuse(`a file holds at most ${counted(MAX_ROWS, 'row')}, blank ones included; split it`);
        if (errors.length > 0)
          refuse(
            'a cell opens a quotation mark and does not end with one; close it, or double one that belongs to the text',
          );
        taken = cursor;
        visit(cells, row++, piece[cursor - 1] === '\n');
      },
    });
    unfinished = piece.slice(taken);
  }
}
