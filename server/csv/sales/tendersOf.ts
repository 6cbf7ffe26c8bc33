import { type Exact, magnitude, sumExact } from '../../../domain/money';
import type { Sale, Tender } from './Sale';

/** What went toward an invoice with this total, or null where change and tip are more than was paid. */
function paidToward(total: Exact, { figures, file }: Sale): Exact | null {
  // Exports differ on the sign of what was paid back, so a credit note's figures count by their size.
  const sign = total < 0n ? -1n : 1n;
  const stated = (amount: Exact | null): Exact => (total < 0n ? magnitude(amount ?? 0n) : (amount ?? 0n));
  if (file.columns.has('paid')) {
    const paid = stated(figures.paid);
    const handedOn = magnitude(figures.change ?? 0n) + magnitude(figures.tip ?? 0n);
    return handedOn > 0n && handedOn > paid ? null : sign * (paid - handedOn);
  }
  return file.columns.has('balance') ? total - sign * stated(figures.balance) : total;
}

/** The tip comes off the largest tender, and what the tenders leave uncovered has no method. */
function splitByTender(paid: Exact, tenders: Tender[], tip: Exact): Tender[] {
  const isTurned = paid * sumExact(tenders.map(({ amount }) => amount)) < 0n;
  const split = tenders.map(({ method, amount }) => ({ method, amount: isTurned ? -amount : amount }));
  let tipLeft = magnitude(tip);
  for (const tender of split.toSorted((one, other) =>
    Number(magnitude(other.amount) - magnitude(one.amount)),
  )) {
    const taken = tipLeft < magnitude(tender.amount) ? tipLeft : magnitude(tender.amount);
    tender.amount -= tender.amount < 0n ? -taken : taken;
    tipLeft -= taken;
  }
  return [...split, { method: '', amount: paid - sumExact(split.map(({ amount }) => amount)) }];
}

/** How a sale was paid. `total` is negative for a credit note. Null where its figures contradict each other. */
export function tendersOf(sale: Sale, total: Exact): Tender[] | null {
  const paid = paidToward(total, sale);
  if (paid === null) return null;
  const tenders = sale.tenders
    ? splitByTender(paid, sale.tenders, sale.figures.tip ?? 0n)
    : [{ method: sale.method, amount: paid }];
  return tenders.filter(({ amount }) => amount !== 0n);
}
