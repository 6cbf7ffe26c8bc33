import { countedReturns, isCreditNote, returnSign } from '../../domain/balance';
import { type Exact, toAmount } from '../../domain/money';
import { DAY_MS, dayAt } from '../../domain/period';
import { counted } from '../printable';
import { StoreClock } from '../StoreClock';
import type { Delivery } from './Delivery';
import type { Outcome } from './importDelivery';
import { instantOf, type WrittenDate } from './writtenDate';

const money = new Intl.NumberFormat('en', { minimumFractionDigits: 2 });

/** The count, sum and days of one kind of record. */
class Sum {
  private count = 0;
  private amount = 0n;
  private first = Infinity;
  private last = -Infinity;

  constructor(
    private readonly noun: string,
    private readonly clock: StoreClock,
  ) {}

  add(date: WrittenDate, amount: Exact): void {
    const at = instantOf(date, this.clock);
    this.count++;
    this.amount += amount;
    this.first = Math.min(this.first, at);
    this.last = Math.max(this.last, at);
  }

  lines(currency: string): string[] {
    if (this.count === 0) return [];
    const [from, to] = [this.first, this.last].map((at) => dayAt(this.clock.dayOf(at) * DAY_MS, 0));
    const days = from === to ? `on ${from}` : `from ${from} to ${to}`;
    return [`${counted(this.count, this.noun)} ${days}: ${money.format(toAmount(this.amount))} ${currency}`];
  }
}

/** What the source itself adds up to, to compare with the back office. */
function sumLines({ invoices, expenses }: Delivery, { timeZone, currency }: Outcome['settings']): string[] {
  const sumOf = (noun: string): Sum => new Sum(noun, StoreClock.of(timeZone));
  const sums = {
    sales: sumOf('invoice'),
    notes: sumOf('credit note'),
    returns: sumOf('return'),
    payments: sumOf('payment'),
    expenses: sumOf('expense'),
  };
  for (const invoice of invoices.records ?? []) {
    if (isCreditNote(invoice)) sums.notes.add(invoice.date, -invoice.total);
    else sums.sales.add(invoice.date, invoice.total);
    const sign = returnSign(invoice.returns);
    for (const { date, amount } of countedReturns(invoice.total, invoice.returns))
      sums.returns.add(date, amount * sign);
    for (const { date, amount } of invoice.payments) sums.payments.add(date, amount);
  }
  for (const { date, amount } of expenses.records ?? []) sums.expenses.add(date, amount);
  return Object.values(sums).flatMap((sum) => sum.lines(currency));
}

/** The lines that tell what an import did. */
export function report(delivery: Delivery, { store, settings, lists, notes }: Outcome): string[] {
  const { tin } = delivery.store;
  const storeLines = {
    created: [`Created store ${tin}`],
    changed: ["Changed the store's settings"],
    unchanged: [],
  };
  const listLines = (['invoices', 'expenses', 'users'] as const)
    .filter((list) => delivery[list].records || lists[list].removed > 0)
    .map((list) => {
      const counts = (['added', 'changed', 'unchanged', 'removed'] as const).map(
        (fate) => `${lists[list][fate].toLocaleString('en')} ${fate}`,
      );
      return `${list.charAt(0).toUpperCase()}${list.slice(1)}: ${counts.join(', ')}`;
    });
  return [...storeLines[store], ...listLines, ...sumLines(delivery, settings), ...notes];
}
