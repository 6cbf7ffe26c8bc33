import { Vocabulary } from '../../importing/Vocabulary';
import { quoted } from '../../printable';
import { PRICE_COLUMNS } from '../columns';
import { dayText } from '../days';
import { eachRow } from '../rows/eachRow';
import type { Group } from '../Group';
import { markOf } from './invoiceOf';
import { addLine } from './lines';
import { cellName, headerOf, placeName, type Row } from '../rows/Row';
import type { Figures, Sale } from './Sale';
import { clashOf } from './SaleMark';
import type { SettledFile } from '../files/settleNotation';

const NO_NUMBER = 'is blank; every sale and line needs the number of its invoice';
const REUSED = 'two invoices cannot share a number, so give one of them another';

/** The figures that an invoice's later rows may repeat, each with the column for a line's own. */
const REPEATED = [
  ['total', 'line total'],
  ['subtotal', 'line total'],
  ['tax', 'line tax'],
  ['paid', null],
  ['balance', null],
] as const;

function figuresOf(row: Row): Figures {
  const written: Figures = {
    subtotal: row.amount('subtotal'),
    tax: row.amount('tax'),
    total: row.amount('total'),
    paid: row.amount('paid'),
    balance: row.amount('balance'),
    change: row.amount('change'),
    tip: row.amount('tip'),
  };
  return row.file.description?.figures(written) ?? written;
}

function numberOf(row: Row): string {
  const number = row.id('number');
  if (!number) row.fault('number', NO_NUMBER);
  return number;
}

/** Joins the rows of a group's sales files and lines files by invoice number. */
export class SalesReader {
  readonly sales = new Map<string, Sale>();
  /** Not the group's, which counts for the report only the rows that are taken. */
  private readonly words = new Vocabulary();

  constructor(private readonly group: Group) {}

  readSales(file: SettledFile): void {
    const hasLines = PRICE_COLUMNS.some((name) => file.columns.has(name));
    const repeated = REPEATED.filter(([name]) => file.columns.has(name));
    const replaced: [earlier: Sale, later: Sale][] = [];
    eachRow(file, this.group, (row) => {
      const number = numberOf(row);
      if (!number) return;
      const known = this.sales.get(number);
      if (!known) this.group.countRecord();
      const sale = known?.file === file ? known : this.saleOf(row, number);
      if (sale === known) this.checkLaterRow(row, sale, repeated);
      else this.sales.set(number, sale);
      if (sale === known && !hasLines)
        this.group.tally.add("Rows that repeat an invoice's number, and add nothing to it", () =>
          placeName(row),
        );
      if (known && sale !== known) replaced.push([known, sale]);
      if (hasLines) addLine(row, sale);
    });
    for (const [earlier, later] of replaced) {
      this.checkReplacement(earlier, later);
      later.lines ??= earlier.lines;
    }
  }

  /** Call it after every sales file is read. */
  readLines(file: SettledFile): void {
    const begun = new Set<Sale>();
    eachRow(file, this.group, (row) => {
      const sale = this.sales.get(row.id('number'));
      // A voided line too shows that this file gives the sale's lines, in place of any earlier ones.
      if (sale && !begun.has(sale)) {
        begun.add(sale);
        sale.lines = [];
      }
      if (file.description?.isVoided?.(row.text('item')))
        return this.group.tally.add('Voided lines, left out');
      if (!sale && !numberOf(row)) return;
      if (!sale)
        return row.fault(
          'number',
          'is in no sales file of this import; add the sales file that holds it, or export both for the same days',
        );
      addLine(row, sale);
    });
  }

  private saleOf(row: Row, number: string): Sale {
    const [status, type, creditFor] = [row.label('status'), row.label('type'), row.id('credit for')];
    const sale: Sale = {
      file: row.file,
      row: row.row,
      number,
      date: row.dateAndTime(),
      paidDate: row.date('paid date'),
      customer: row.text('customer'),
      cashier: row.label('cashier'),
      method: row.label('method'),
      status,
      type,
      meaning: this.words.ofInvoice(status, type),
      creditFor: creditFor === '' || creditFor === '0' ? null : creditFor,
      figures: figuresOf(row),
      tenders: row.file.description?.tenderColumns
        ?.map((method) => ({ method, amount: row.amount(method) ?? 0n }))
        .filter(({ amount }) => amount !== 0n),
      lines: null,
      isFaulty: false,
    };
    if (!sale.date) row.fault('date', 'is blank; the first row of every invoice needs its date');
    sale.isFaulty = row.isFaulty;
    return sale;
  }

  private checkLaterRow(row: Row, sale: Sale, repeated: (typeof REPEATED)[number][]): void {
    const date = row.dateAndTime();
    const [status, type] = [row.label('status'), row.label('type')];
    const figures = repeated.length > 0 ? figuresOf(row) : sale.figures;
    if (sale.isFaulty) return;
    const first = (): string => `number ${quoted(sale.number)} has in row ${sale.row}`;
    if (date && sale.date && date !== sale.date && this.group.dayOf(date) !== this.group.dayOf(sale.date))
      row.fault('date', 'is another day', (problem) => `${problem} than ${first()}; ${REUSED}`);
    if (type && type !== sale.type && this.words.ofInvoice(sale.status, type) !== sale.meaning)
      row.fault('type', 'is another type', (problem) => `${problem} than ${first()}; ${REUSED}`);
    if (status && status !== sale.status)
      this.group.tally.add("Rows with another status than their invoice's first row, which decides", () =>
        placeName(row),
      );
    for (const [name, ofLine] of repeated) {
      if (figures[name] === null || figures[name] === (sale.figures[name] ?? 0n)) continue;
      row.fault(name, `is another ${name}`, (problem) => {
        const advice = ofLine
          ? `If the column is each line's own, add --column ${quoted(`${ofLine}=${headerOf(row.file, name)}`)}`
          : "Give the whole invoice's in its first row";
        return `${problem} than ${first()}. ${advice}; otherwise ${REUSED}`;
      });
    }
  }

  private checkReplacement(earlier: Sale, later: Sale): void {
    if (earlier.isFaulty || later.isFaulty || !earlier.date || !later.date) return;
    const first = markOf(earlier, earlier.date, this.group);
    const clash = clashOf(first, markOf(later, later.date, this.group));
    if (!clash) return;
    this.group.faults.add(`reused ${clash}`, () => {
      const there = clash === 'day' ? `is dated ${dayText(first.day)}` : 'has the other sign';
      return `${cellName(later, 'number')}: ${quoted(later.number)} ${there} in ${placeName(earlier)}; ${REUSED}`;
    });
  }
}
