// A total is kept for each day and for all dates, under every mix of its list's filters. Any period under any
// filters is then the sum of at most 366 rows.

/** Stands in the day's place, and is earlier than any. */
export const ALL_DATES = -1_000_000n;

/** A list's filters, by name. Undefined lets any value through. */
export type Filters = Record<string, string | bigint | undefined>;

export function filtersKey(filters: Filters): string {
  const set = Object.entries(filters).filter(([, value]) => value !== undefined);
  return set
    .map(([name, value]) => `${name}=${JSON.stringify(String(value))}`)
    .sort()
    .join();
}

/** The key of every mix of filters that lets a record with these values through. */
export function keysMatching(values: Filters): string[] {
  const mixes = Object.entries(values).reduce<Filters[]>(
    (found, [name, value]) =>
      value === undefined ? found : found.flatMap((mix) => [mix, { ...mix, [name]: value }]),
    [{}],
  );
  return mixes.map(filtersKey);
}
