import type { InvoiceRecord } from '../../importing/Delivery';
import { DaySpan } from '../days';
import type { Group } from '../Group';
import { invoiceOf, markOf } from './invoiceOf';
import type { SaleMark } from './SaleMark';
import { SalesReader } from './SalesReader';
import type { SettledFile } from '../files/settleNotation';

export interface GroupInvoices {
  records: InvoiceRecord[];
  withdrawn: string[];
  /** By number, the withdrawn ones too. */
  marks: Map<string, SaleMark>;
  days: DaySpan;
  /** Those that came with no lines and no tax, each with whether it states its subtotal. */
  untaxed: Map<InvoiceRecord, boolean>;
}

/** The invoices of a group's sales files and lines files. */
export function readInvoices(files: SettledFile[], group: Group): GroupInvoices {
  const reader = new SalesReader(group);
  for (const file of files) if (file.kind === 'sales') reader.readSales(file);
  for (const file of files) if (file.kind === 'lines') reader.readLines(file);

  const invoices: GroupInvoices = {
    records: [],
    withdrawn: [],
    marks: new Map(),
    days: new DaySpan(),
    untaxed: new Map(),
  };
  for (const sale of reader.sales.values()) {
    // Its record needs the room.
    reader.sales.delete(sale.number);
    if (sale.isFaulty || !sale.date) continue;
    const mark = markOf(sale, sale.date, group);
    invoices.marks.set(sale.number, mark);
    invoices.days.add(mark.day);
    if (group.vocabulary.ofInvoice(sale.status, sale.type) === 'withdrawn') {
      invoices.withdrawn.push(sale.number);
    } else {
      const invoice = invoiceOf(sale, sale.date, group);
      if (!invoice) continue;
      invoices.records.push(invoice);
      if (!sale.lines && sale.figures.tax === null)
        invoices.untaxed.set(invoice, sale.figures.subtotal !== null);
    }
  }
  return invoices;
}
