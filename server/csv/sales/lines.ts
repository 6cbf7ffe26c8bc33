import {
  AMOUNT_LIMIT,
  divideExact,
  type Exact,
  magnitude,
  multiplyExact,
  ONE,
  toHundredths,
} from '../../../domain/money';
import type { StoredItem } from '../../database/invoiceLines';
import { MAX_LINES } from '../../importing/Delivery';
import { counted } from '../../printable';
import type { Row } from '../rows/Row';
import type { Sale } from './Sale';

/** A line's cells. Null is blank. */
export interface WrittenLine {
  item: string;
  quantity: Exact | null;
  unitPrice: Exact | null;
  lineTotal: Exact | null;
  discount: Exact | null;
  tax: Exact | null;
  unitCost: Exact | null;
}

function writtenLine(row: Row): WrittenLine {
  return {
    item: row.text('item'),
    quantity: row.amount('quantity'),
    unitPrice: row.amount('unit price'),
    lineTotal: row.amount('line total'),
    discount: row.amount('discount'),
    tax: row.amount('line tax'),
    unitCost: row.amount('unit cost'),
  };
}

/** Fills in what is blank from: line total = quantity × unit price − discount + tax. */
function itemOf(line: WrittenLine): StoredItem {
  const qty = line.quantity ?? ONE;
  const discount = line.discount ?? 0n;
  const taxAmount = line.tax ?? 0n;
  const lineTotal = line.lineTotal ?? multiplyExact(qty, line.unitPrice ?? 0n) - discount + taxAmount;
  const unitPrice = line.unitPrice ?? (qty === 0n ? 0n : divideExact(lineTotal + discount - taxAmount, qty));
  return {
    name: line.item,
    qty,
    unitPrice,
    discount,
    taxRate: 0n,
    taxAmount,
    lineTotal,
    unitCost: line.unitCost,
  };
}

const priceColumn = ({ file }: Row): string => (file.columns.has('line total') ? 'line total' : 'unit price');

/** Adds the row's line, if it has one, to the sale's. */
export function addLine(row: Row, sale: Sale): void {
  if (sale.meaning === 'withdrawn') return;
  const lines = (sale.lines ??= []);
  const written = writtenLine(row);
  const line = row.file.description?.line(written, sale.figures) ?? written;
  if (line.unitPrice === null && line.lineTotal === null) {
    if (line.item || line.quantity || line.discount || line.tax)
      row.fault(priceColumn(row), 'is blank, so the line has no price; write 0 for an item that was free');
  } else if (lines.length === MAX_LINES) {
    row.fault(
      'number',
      `has over ${counted(MAX_LINES, 'line')}; check that this column is the invoice's number`,
    );
  } else {
    const item = itemOf(line);
    if (magnitude(item.lineTotal) >= AMOUNT_LIMIT || magnitude(item.unitPrice) >= AMOUNT_LIMIT)
      row.fault(priceColumn(row), 'and the quantity give an amount that is not under ten trillion');
    lines.push(item);
  }
  sale.isFaulty ||= row.isFaulty;
}

/** Null where there are no lines. */
export function sumOfLines(lines: StoredItem[] | null, amount: 'lineTotal' | 'taxAmount'): Exact | null {
  return lines?.length ? lines.reduce((sum, line) => sum + line[amount], 0n) : null;
}

export const addsUp = (linesTotal: Exact, total: Exact): boolean =>
  toHundredths(linesTotal) === toHundredths(total);
