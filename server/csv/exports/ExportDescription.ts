import type { Mapping } from '../columns';
import type { WrittenLine } from '../sales/lines';
import type { Figures } from '../sales/Sale';

interface ExportFile {
  /** What the vendor calls it. */
  title: string;
  /** A file with all of these headers is this one. */
  knownBy: string[];
  /** Any of them may be absent from a file. */
  columns: Mapping;
}

/** A till's pair of exports, which need no mapping. Its sales are paid in full. */
export interface ExportDescription {
  vendor: string;
  sales: ExportFile;
  lines: ExportFile;
  /** The header that names the shop. A file must hold only one. */
  shopColumn: string;
  /** Headers that each hold what was paid by the method of that name, with the tip. */
  tenderColumns?: string[];
  /** Turns a sale's figures as the vendor means them into ours. */
  figures: (written: Figures) => Figures;
  /** The same for a line. `sale` is what `figures` gave. */
  line: (written: WrittenLine, sale: Figures) => WrittenLine;
  /** A line with such an item was never sold. */
  isVoided?: (item: string) => boolean;
}
