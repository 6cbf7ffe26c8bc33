import { type Exact, sumExact, toHundredths } from './money';

export const STATUSES = ['paid', 'partial', 'unpaid'] as const;
export type Status = (typeof STATUSES)[number];

export interface Balance {
  remaining: Exact;
  /** What the floor on `remaining` hides: the shop owes this to the customer. */
  overpaid: Exact;
  status: Status;
}

export function balanceOf(total: Exact, returned: Exact, paid: Exact): Balance {
  const owed = total - returned - paid;
  const remaining = owed > 0n ? owed : 0n;
  const overpaid = owed < 0n ? -owed : 0n;
  // Judged on the rounded figures, so the status agrees with the amounts shown beside it.
  const status = toHundredths(remaining) === 0n ? 'paid' : toHundredths(paid) > 0n ? 'partial' : 'unpaid';
  return { remaining, overpaid, status };
}

/** An invoice or a credit note, with only what is written on it. */
export interface OwnFigures {
  total: Exact;
  paid: Exact;
  returns: readonly { amount: Exact }[];
}

/** All that is shown of what an invoice owes. */
export interface Standing extends Balance {
  returned: Exact;
  paid: Exact;
  hasReturns: boolean;
}

export function isCreditNote({ total }: { total: number | bigint }): boolean {
  return total < 0;
}

/** Returns that add up to less than 0 come from a back office that writes them negative. */
export function returnSign(returns: OwnFigures['returns']): 1n | -1n {
  return sumExact(returns.map(({ amount }) => amount)) < 0n ? -1n : 1n;
}

/** A credit note's own returns would repeat its items, so they count for nothing. */
export function countedReturns<Line>(total: Exact, returns: readonly Line[]): readonly Line[] {
  return isCreditNote({ total }) ? [] : returns;
}

/** An invoice's standing, with the credit notes that are settled on it. */
export function standingOf(own: OwnFigures, notes: readonly Omit<OwnFigures, 'returns'>[] = []): Standing {
  const returns = countedReturns(own.total, own.returns);
  const returned = sumExact(returns.map(({ amount }) => amount)) - sumExact(notes.map(({ total }) => total));
  const paid = own.paid + sumExact(notes.map((note) => note.paid));
  const hasReturns = isCreditNote(own) || returns.length + notes.length > 0;
  return { returned, paid, hasReturns, ...balanceOf(own.total, returned, paid) };
}

/** A credit note that is settled on its invoice owes nothing itself. */
export function standingOfSettledNote(note: OwnFigures): Standing {
  return { ...standingOf(note), ...balanceOf(0n, 0n, 0n) };
}

/** What makes an invoice's totals add up on screen. */
export function breakdownOf(
  subtotal: Exact,
  tax: Exact,
  total: Exact,
): { taxIncluded: boolean; adjustment: Exact } {
  const taxIncluded = subtotal === total && tax !== 0n;
  return { taxIncluded, adjustment: taxIncluded ? 0n : total - subtotal - tax };
}
