export function isCsv(path: string): boolean {
  return /\.[ct]sv$/i.test(path);
}

/** Each batch is one transaction: a store file, or CSV files that follow one another. */
export function batchesOf<Item>(items: Item[], joins: (item: Item) => boolean): Item[][] {
  const batches: Item[][] = [];
  for (const item of items) {
    const last = batches.at(-1);
    if (last && joins(item) && last.every(joins)) last.push(item);
    else batches.push([item]);
  }
  return batches;
}
