import type { Header } from '../files/Header';
import type { ExportDescription } from './ExportDescription';
import { loyverse } from './loyverse';
import { square } from './square';

const KNOWN_EXPORTS = [loyverse, square];

export function recognise(
  header: Header,
): { description: ExportDescription; kind: 'sales' | 'lines' } | undefined {
  for (const description of KNOWN_EXPORTS) {
    for (const kind of ['sales', 'lines'] as const) {
      if (description[kind].knownBy.every((name) => header.has(name))) return { description, kind };
    }
  }
  return undefined;
}
