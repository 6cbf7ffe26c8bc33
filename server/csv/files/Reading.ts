import type { Database } from 'better-sqlite3';
import { execute, queries, rowsOf } from '../../database/statement';
import type { DateOrder, DecimalMark } from '../cells/Cell';
import type { Mapping } from '../columns';
import { Header } from './Header';

/** How a store's files with one header row are read. It is stored as this JSON, so only add to it. */
export interface Reading {
  columns: Mapping;
  encoding?: string;
  dates?: DateOrder;
  decimal?: DecimalMark;
  paidInFull?: boolean;
}

/** A store's readings, by header row. Files with the same header share one, and change it in place. */
export class Readings {
  private readonly byHeader = new Map<string, { header: string; reading: Reading }>();
  private readonly inUse = new Set<string>();

  constructor(db: Database, tin: string) {
    const stored = queries.selectFrom('csv_readings').select(['header', 'reading']).where('tin', '=', tin);
    for (const { header, reading } of rowsOf(db, stored)) {
      const { key } = new Header(JSON.parse(header) as string[]);
      this.byHeader.set(key, { header, reading: JSON.parse(reading) as Reading });
    }
  }

  get encodings(): string[] {
    return [...new Set([...this.byHeader.values()].flatMap(({ reading }) => reading.encoding ?? []))];
  }

  find(header: Header): Reading | undefined {
    return this.byHeader.get(header.key)?.reading;
  }

  /** The header's reading, an empty one if it is new. `save` will keep it. */
  use({ key, names }: Header): Reading {
    const entry = this.byHeader.get(key) ?? { header: JSON.stringify(names), reading: { columns: {} } };
    this.byHeader.set(key, entry);
    this.inUse.add(key);
    return entry.reading;
  }

  save(db: Database, tin: string): void {
    for (const [key, entry] of this.byHeader) {
      if (!this.inUse.has(key)) continue;
      const reading = JSON.stringify(entry.reading);
      execute(
        db,
        queries
          .insertInto('csv_readings')
          .values({ tin, header: entry.header, reading })
          .onConflict((conflict) => conflict.columns(['tin', 'header']).doUpdateSet({ reading })),
      );
    }
  }
}
