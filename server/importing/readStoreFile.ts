import { readFileSync, statSync } from 'node:fs';
import { isSafeNumber, parse } from 'lossless-json';
import { Fault, messageOf } from '../Fault';
import { checkStoreFile } from './checkStoreFile';
import type { StoreFile } from './storeFile';

const MAX_MEGABYTES = 64;

function readText(path: string): string {
  try {
    if (statSync(path).size > MAX_MEGABYTES * 1024 * 1024) {
      throw new Error(`it is over ${MAX_MEGABYTES} MB; split a long history into several files`);
    }
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  } catch (error) {
    throw new Fault(`cannot be read: ${messageOf(error)}`);
  }
}

function placeIn(text: string, position: number): string {
  const lines = text.slice(0, position).split('\n');
  return `at line ${lines.length}, column ${(lines.at(-1) ?? '').length + 1}`;
}

/** Unlike JSON.parse, this loses no digit of a long amount or id, and refuses a key that is given twice. */
function parseJson(text: string): unknown {
  try {
    return parse(text, null, (digits) => (isSafeNumber(digits) ? Number(digits) : digits));
  } catch (error) {
    const cause = messageOf(error)
      // The quoted text could be part of a password.
      .replace(/^(Invalid [\w ]+) '.*'/s, '$1')
      .replace(/at position (\d+)/, (_, position: string) => placeIn(text, Number(position)));
    throw new Fault(`is not valid JSON: ${JSON.stringify(cause).slice(1, -1)}`);
  }
}

export function readStoreFile(path: string): StoreFile {
  return checkStoreFile(parseJson(readText(path)));
}
