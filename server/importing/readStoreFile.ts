import { readFileSync, statSync } from 'node:fs';
import { parse } from 'lossless-json';
import { Fault, messageOf } from '../Fault';
import { checkStoreFile } from './checkStoreFile';
import type { StoreFile } from './storeFile';

const MAX_MEGABYTES = 64;
/** A longer number could lose digits as a JavaScript number, so it is kept as text. */
const SAFE_LENGTH = 15;
const LONG_NUMBER = new RegExp(String.raw`[:,[]\s*-?\d[\d.]{${SAFE_LENGTH}}`);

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

/** Keeps every digit, and says where a fault is. */
function parseCarefully(text: string): unknown {
  try {
    return parse(text, null, {
      parseNumber: (digits) => (digits.length > SAFE_LENGTH ? digits : Number(digits)),
      onDuplicateKey: ({ newValue }) => newValue,
    });
  } catch (error) {
    const cause = messageOf(error).replace(/at position (\d+)/, (_, position: string) => {
      const lines = text.slice(0, Number(position)).split('\n');
      return `at line ${lines.length}, column ${(lines.at(-1) ?? '').length + 1}`;
    });
    throw new Fault(`is not valid JSON: ${JSON.stringify(cause).slice(1, -1)}`);
  }
}

/** JSON.parse is several times as fast, and reads a sound file with no long number the same. */
function parseJson(text: string): unknown {
  try {
    if (!LONG_NUMBER.test(text)) return JSON.parse(text);
  } catch {
    // Its messages do not always give the place, and can quote a password.
  }
  return parseCarefully(text);
}

export function readStoreFile(path: string): StoreFile {
  return checkStoreFile(parseJson(readText(path)));
}
