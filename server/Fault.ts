import { printable } from './printable';

/** Something that the person at the command line can put right. It is printed with no stack trace. */
export class Fault extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** The code of a system or SQLite error, such as EADDRINUSE. */
export function codeOf(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException | undefined)?.code;
}

/** What to tell the person at the command line, or undefined where the error is a bug of ours. */
export function explain(error: unknown): string | undefined {
  if (error instanceof Fault) return error.message;
  if (codeOf(error)?.startsWith('SQLITE_')) return `The database refused it: ${messageOf(error)}`;
  // The system's own message names the call and the path, such as a folder that cannot be written.
  return error instanceof Error && 'syscall' in error ? printable(error.message) : undefined;
}
