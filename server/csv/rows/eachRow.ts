import { nameKey } from '../../../domain/text';
import { quoted } from '../../printable';
import type { ColumnName, FileKind } from '../columns';
import type { Group } from '../Group';
import { Header, listOfNames } from '../files/Header';
import { headerOf, placeName, Row } from './Row';
import { RowWidths } from './RowWidths';
import type { SettledFile } from '../files/settleNotation';
import { splitRows } from '../files/splitRows';

/** A row with nothing in these is no record. */
const TELLING_COLUMNS: Record<FileKind, ColumnName[]> = {
  sales: ['number', 'date', 'item'],
  lines: ['number', 'item'],
  expenses: ['date', 'id'],
};

const TOTAL_WORDS = new Set(
  ['total', 'totals', 'subtotal', 'grand total', 'sum', 'الإجمالي', 'إجمالي', 'المجموع'].map(nameKey),
);

/** Whether the row has no number, date or item, or only the word "Total" in their place. */
function isNoRecord(row: Row): boolean {
  let word = '';
  for (const name of TELLING_COLUMNS[row.file.kind]) {
    const text = row.text(name);
    if (text && (word || /\d/.test(text))) return false;
    word ||= text;
  }
  return !word || TOTAL_WORDS.has(nameKey(word.replace(/:$/, '')));
}

/** Visits the rows that hold a record. The others are left out and reported. */
export function eachRow(file: SettledFile, group: Group, visit: (row: Row) => void): void {
  const { faults, tally, reader } = group;
  const row = new Row(file, group);
  const widths = new RowWidths(file, faults);
  const shops = new Set<string>();
  const place = (): string => placeName(row);
  const [leading = 'date'] = TELLING_COLUMNS[file.kind];
  const leadingHeader = headerOf(file, leading);

  splitRows(file, (cells, number, ended) => {
    if (number === file.headerRow || !cells.some((cell) => cell.trim())) return;
    row.moveTo(cells, number);
    if (number < file.headerRow) return tally.add('Rows above the header, left out', place);
    if (isNoRecord(row)) return tally.add('Rows with no number, date or item, left out', place);
    if (row.text(leading) === leadingHeader && new Header(cells).key === file.header.key)
      return tally.add('Rows that repeat the header, left out', place);
    group.countRow(file.name);
    if (!widths.fit(cells, number, ended)) return;
    if (cells.length < file.header.names.length)
      tally.add('Rows with fewer cells than the header, whose last columns were read as blank', place);
    if (file.description) shops.add(row.text(file.description.shopColumn));
    visit(row);
  });

  shops.delete('');
  if (shops.size > 1)
    faults.add(
      'shops',
      () =>
        `${file.name} holds several shops: ${listOfNames([...shops])}. Export one shop at a time, and import each into a store of its own`,
    );
  if (row.currencySign && !reader.signs.isOwn(row.currencySign))
    tally.add(
      `Files whose amounts are marked ${quoted(row.currencySign)}, read as ${reader.signs.code}`,
      () => file.name,
    );
}
