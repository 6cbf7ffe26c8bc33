import { AMOUNT_LIMIT, magnitude } from '../../../domain/money';
import { asCreditNote } from '../../importing/asCreditNote';
import type { InvoiceRecord } from '../../importing/Delivery';
import type { WrittenDate } from '../../importing/writtenDate';
import { quoted } from '../../printable';
import type { Group } from '../Group';
import { cellName } from '../rows/Row';
import { addsUp, sumOfLines } from './lines';
import type { Sale } from './Sale';
import type { SaleMark } from './SaleMark';
import { tendersOf } from './tendersOf';

const isCreditNote = ({ meaning, creditFor }: Sale): boolean =>
  meaning === 'credit note' || creditFor !== null;

function signOf(sale: Sale): number {
  if (sale.meaning === 'withdrawn') return 0;
  const sign = Math.sign(Number(sale.figures.total ?? sumOfLines(sale.lines, 'lineTotal') ?? 0n));
  return isCreditNote(sale) ? -Math.abs(sign) : sign;
}

export function markOf(sale: Sale, date: WrittenDate, group: Group): SaleMark {
  return { file: sale.file, row: sale.row, day: group.dayOf(date), sign: signOf(sale) };
}

/** Completes a sale from its lines, and gives it its payments. Null for one that is at fault. */
export function invoiceOf(sale: Sale, date: WrittenDate, { faults, tally }: Group): InvoiceRecord | null {
  const { number, figures, cashier } = sale;
  function refuse(column: string, problem: string): null {
    faults.add(problem, () => `${cellName(sale, column)}: invoice ${quoted(number)} ${problem}`);
    return null;
  }

  const linesTotal = sumOfLines(sale.lines, 'lineTotal');
  const total = figures.total ?? linesTotal;
  if (total === null)
    return refuse('total', 'has no total, and no lines to add up; give it one or the other');
  const taxTotal = figures.tax ?? sumOfLines(sale.lines, 'taxAmount') ?? 0n;
  const subtotal = figures.subtotal ?? total - taxTotal;
  const written: InvoiceRecord = {
    id: number,
    number,
    date,
    customerName: sale.customer || null,
    issuerName: cashier,
    subtotal,
    taxTotal,
    total,
    creditFor: sale.creditFor,
    // An array that was pushed to has room for 16 more.
    items: sale.lines && [...sale.lines],
    returns: [],
    payments: [],
  };
  const invoice = isCreditNote(sale) ? asCreditNote(written) : written;

  const tenders = tendersOf(sale, invoice.total);
  if (!tenders)
    return refuse(
      'paid',
      'has more change and tip than was paid; this column must hold all that was handed over',
    );
  if (
    [total, taxTotal, subtotal, ...tenders.map(({ amount }) => amount)].some(
      (amount) => magnitude(amount) >= AMOUNT_LIMIT,
    )
  )
    return refuse('total', 'comes to an amount that is not under ten trillion; check its lines');
  invoice.payments = tenders.map(({ method, amount }, at) => {
    tally.add(sale.paidDate ? 'Payments dated by their paid date' : "Payments given their invoice's date");
    const id = `csv:${number}:${at + 1}`;
    return { id, date: sale.paidDate ?? date, amount, method, issuerId: cashier, issuerName: cashier };
  });
  if (linesTotal !== null && !addsUp(linesTotal, total))
    tally.add('Invoices whose lines do not add up to their total', () => quoted(number));
  return invoice;
}
