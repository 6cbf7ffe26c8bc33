import { type Exact, toHundredths } from './money';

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
