import type { Exact } from '../../domain/money';

// Items and returns are only ever read whole, with their invoice, so each list is one JSON text in
// its row: far quicker to write and to read than a row for each line. A line is an array, and an
// Exact is its digits, since a JSON number could lose some.

export interface StoredItem {
  name: string;
  qty: Exact;
  unitPrice: Exact;
  discount: Exact;
  taxRate: Exact;
  taxAmount: Exact;
  lineTotal: Exact;
  unitCost: Exact | null;
}

export interface StoredReturn {
  itemName: string;
  qty: Exact;
  amount: Exact;
  at: number;
}

type PackedItem = [string, string, string, string, string, string, string, string | null];
type PackedReturn = [string, string, string, number];

export function packItems(items: StoredItem[]): string {
  return JSON.stringify(
    items.map(({ name, qty, unitPrice, discount, taxRate, taxAmount, lineTotal, unitCost }): PackedItem => [
      name,
      `${qty}`,
      `${unitPrice}`,
      `${discount}`,
      `${taxRate}`,
      `${taxAmount}`,
      `${lineTotal}`,
      unitCost === null ? null : `${unitCost}`,
    ]),
  );
}

export function unpackItems(text: string): StoredItem[] {
  return (JSON.parse(text) as PackedItem[]).map(
    ([name, qty, unitPrice, discount, taxRate, taxAmount, lineTotal, unitCost]) => ({
      name,
      qty: BigInt(qty),
      unitPrice: BigInt(unitPrice),
      discount: BigInt(discount),
      taxRate: BigInt(taxRate),
      taxAmount: BigInt(taxAmount),
      lineTotal: BigInt(lineTotal),
      unitCost: unitCost === null ? null : BigInt(unitCost),
    }),
  );
}

export function packReturns(returns: StoredReturn[]): string {
  return JSON.stringify(
    returns.map(({ itemName, qty, amount, at }): PackedReturn => [itemName, `${qty}`, `${amount}`, at]),
  );
}

export function unpackReturns(text: string): StoredReturn[] {
  return (JSON.parse(text) as PackedReturn[]).map(([itemName, qty, amount, at]) => ({
    itemName,
    qty: BigInt(qty),
    amount: BigInt(amount),
    at,
  }));
}
