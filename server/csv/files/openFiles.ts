import { Fault } from '../../Fault';
import { readSourceFile, type SourceFile, textOf } from '../../importing/sourceFile';
import { onTerminal } from '../../terminal';
import { findHeader, HEADER_WITHIN_ROWS, type Heading } from './findHeader';
import { MAX_GROUP_MEGABYTES } from '../limits';
import { askEncoding } from './questions';
import type { Reading, Readings } from './Reading';
import type { CsvText } from './splitRows';

export interface CsvFile extends CsvText, Heading {
  modifiedAt: number;
  reading: Reading;
}

type Opened = CsvText & Heading;

/** Excel's hint of the delimiter, which it does not count as a row. */
const DELIMITER_HINT = /^sep=.(?:\r\n?|\n)/i;

class EncodingFault extends Fault {}

function decode(source: SourceFile, encoding: string | undefined): string {
  let text: string;
  try {
    text = textOf(source, encoding);
  } catch (error) {
    throw error instanceof Fault ? new EncodingFault(error.message) : error;
  }
  if (text.slice(0, 2).includes('\0'))
    throw new EncodingFault(
      `${source.name} is not UTF-8 text. Name its encoding with --encoding, such as utf-16le.`,
    );
  return text.replace(DELIMITER_HINT, '');
}

/** Opens a file in the encoding that is given, or else in UTF-8, or else in the one remembered for its header. */
async function openFile(
  source: SourceFile,
  readings: Readings,
  mapped: string[],
  givenEncoding: string | undefined,
): Promise<CsvFile> {
  const { name, modifiedAt } = source;

  function openAs(encoding: string | undefined): Opened {
    const text = decode(source, encoding);
    const heading = findHeader(text, mapped, (header) => readings.find(header) !== undefined);
    if (heading) return { name, text, ...heading };
    if (!/\S/.test(text)) throw new Fault(`${name} is empty; export it again`);
    throw new Fault(
      `${name} has no header in its first ${HEADER_WITHIN_ROWS} rows: it needs a row of column names, with commas, semicolons or tabs between them`,
    );
  }

  function openAsRemembered(): Opened | undefined {
    for (const encoding of readings.encodings) {
      try {
        const opened = openAs(encoding);
        if (readings.find(opened.header)?.encoding === encoding) return opened;
      } catch (error) {
        if (!(error instanceof Fault)) throw error;
      }
    }
    return undefined;
  }

  let encoding = givenEncoding;
  let opened: Opened | undefined;
  try {
    opened = openAs(encoding);
  } catch (error) {
    if (encoding || !(error instanceof EncodingFault)) throw error;
    opened = openAsRemembered();
    if (!opened && !onTerminal()) throw error;
    opened ??= openAs((encoding = await askEncoding(name)));
  }
  const reading = readings.use(opened.header);
  if (encoding) reading.encoding = encoding;
  return { ...opened, modifiedAt, reading };
}

/** `mapped` are the headers that the user named. */
export async function openFiles(
  paths: string[],
  readings: Readings,
  mapped: string[],
  givenEncoding: string | undefined,
): Promise<CsvFile[]> {
  const files: CsvFile[] = [];
  let bytes = 0;
  for (const path of paths) {
    const source = await readSourceFile(path);
    if ((bytes += source.bytes.length) > MAX_GROUP_MEGABYTES * 2 ** 20)
      throw new Fault(`These files hold over ${MAX_GROUP_MEGABYTES} MB; import fewer at a time`);
    files.push(await openFile(source, readings, mapped, givenEncoding));
  }
  return files;
}
