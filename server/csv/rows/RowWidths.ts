import type { Faults } from '../../importing/Faults';
import type { CsvFile } from '../files/openFiles';

const SHIFTED =
  'has more cells than the header, so its values may stand in the wrong columns; put quotation marks around any cell that holds the delimiter';
const CUT_OFF = 'ends the file with fewer cells than the row before, as if it were cut off; export it again';

/** Finds rows whose cells have moved or gone, which could otherwise read as other amounts. */
export class RowWidths {
  private previous?: { row: number; width: number };

  constructor(
    private readonly file: CsvFile,
    private readonly faults: Faults,
  ) {}

  /** Some programs end every row but the header with a delimiter, so blank cells past it pass if all rows have them. */
  fit(cells: string[], row: number, ended: boolean): boolean {
    const { length: width } = cells;
    const before = this.previous?.width ?? width;
    const { width: headerWidth } = this.file;
    if (width > headerWidth && (width > before || cells.slice(headerWidth).some((cell) => cell.trim())))
      return this.refuse(row, SHIFTED);
    if (width < before && !ended) return this.refuse(row, CUT_OFF);
    if (width < before && before > headerWidth) this.refuse(this.previous?.row ?? row, SHIFTED);
    this.previous = { row, width };
    return true;
  }

  private refuse(row: number, problem: string): false {
    this.faults.add(problem, () => `${this.file.name} row ${row} ${problem}`);
    return false;
  }
}
