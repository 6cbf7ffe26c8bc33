import type { InvoiceRecord } from '../importing/Delivery';
import { DaySpan } from './days';
import type { Group } from './Group';
import { invoiceOf } from './invoiceOf';
import type { Sale } from './Sale';
import { SalesReader } from './SalesReader';
import type { SettledFile } from './settleNotation';

export interface GroupInvoices {
  records: InvoiceRecord[];
  withdrawn: string[];
  /** By number, the withdrawn ones too. */
  sales: Map<string, Sale>;
  days: DaySpan;
}

/** The invoices of a group's sales files and lines files. */
export function readInvoices(files: SettledFile[], group: Group): GroupInvoices {
  const reader = new SalesReader(group);
  for (const file of files) if (file.kind === 'sales') reader.readSales(file);
  for (const file of files) if (file.kind === 'lines') reader.readLines(file);

  const invoices: GroupInvoices = { records: [], withdrawn: [], sales: reader.sales, days: new DaySpan() };
  for (const sale of reader.sales.values()) {
    if (sale.isFaulty || !sale.date) continue;
    invoices.days.add(group.dayOf(sale.date));
    if (group.vocabulary.ofInvoice(sale.status, sale.type) === 'withdrawn') {
      invoices.withdrawn.push(sale.number);
    } else {
      const invoice = invoiceOf(sale, sale.date, group);
      if (invoice) invoices.records.push(invoice);
    }
  }
  return invoices;
}
