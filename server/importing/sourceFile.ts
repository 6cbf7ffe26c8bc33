import { createReadStream, statSync } from 'node:fs';
import { Fault, messageOf } from '../Fault';
import { printable, quoted } from '../printable';

const MAX_MEGABYTES = 64;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

export interface SourceFile {
  /** Its path, printable. */
  name: string;
  bytes: Buffer;
  modifiedAt: number;
}

/** Reads a file or a pipe, but never more than a byte past the limit. */
export async function readSourceFile(path: string): Promise<SourceFile> {
  const name = printable(path);
  try {
    const bytes = Buffer.concat(
      await createReadStream(path, { end: MAX_BYTES, highWaterMark: 1 << 20 }).toArray(),
    );
    if (bytes.length > MAX_BYTES)
      throw new Error(`it is over ${MAX_MEGABYTES} MB; split a long history into several files`);
    return { name, bytes, modifiedAt: Math.floor(statSync(path).mtimeMs) };
  } catch (error) {
    throw new Fault(`${name} cannot be read: ${printable(messageOf(error))}`);
  }
}

export function textOf({ name, bytes }: SourceFile, encoding: string = 'utf-8'): string {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Unless it streams, Node takes windows-1252 for Latin-1, and loses € and ’.
    return decoder.decode(bytes, { stream: decoder.encoding === 'windows-1252' });
  } catch {
    throw new Fault(
      `${name} is not text in the encoding ${quoted(encoding)}. Save it as UTF-8, or name its encoding with --encoding, such as windows-1256 (Arabic), windows-1252 (Western) or utf-16le.`,
    );
  }
}
