import { printParseErrorCode, visit } from 'jsonc-parser';
import { Fault } from '../Fault';
import { quoted } from '../printable';

// Each is far above what a real export of 64 MB holds, and together they keep a wrong file under 1 GB of memory.
const MAX_DEPTH = 100;
const MAX_KEYS = 1000;
const MAX_CONTAINERS = 2_500_000;
const MAX_VALUES = 8_000_000;
const LONGEST_RUN = 2_000_000;

/** A JavaScript number holds any decimal written in so many characters. */
const SAFE_LENGTH = 15;

type Container = unknown[] | Record<string, unknown>;

/** The parser spends some 60 bytes on each escape in a text, before any limit could be checked. */
function refuseEndlessText(text: string): void {
  for (let start = 0; start + LONGEST_RUN <= text.length; start += LONGEST_RUN) {
    const run = text.slice(start, start + LONGEST_RUN);
    if (run.includes('\\') && !/[^\\]"/.test(run))
      throw new Fault('a text runs on for millions of characters');
  }
}

/** Unlike JSON.parse, this loses no digit of a long amount or id, refuses a key that is given twice, and has limits. */
export function parseJson(text: string): unknown {
  refuseEndlessText(text);
  const root: unknown[] = [];
  const outer: { container: Container; keys: number }[] = [];
  let open: (typeof outer)[number] = { container: root, keys: 0 };
  let key = '';
  let containers = 0;
  let values = 0;

  const refuse = (cause: string, line: number, column: number): never => {
    throw new Fault(`${cause}, at line ${line + 1}, column ${column + 1}`);
  };
  const put = (value: unknown): void => {
    if (++values > MAX_VALUES) throw new Fault('it holds over 8 million values');
    if (Array.isArray(open.container)) open.container.push(value);
    else open.container[key] = value;
  };
  const enter = (container: Container, line: number, column: number): void => {
    if (outer.length === MAX_DEPTH)
      refuse(`lists and objects are nested over ${MAX_DEPTH} deep`, line, column);
    if (++containers > MAX_CONTAINERS) throw new Fault('it holds over 2.5 million lists and objects');
    put(container);
    outer.push(open);
    open = { container, keys: 0 };
  };
  const leave = (): void => void (open = outer.pop() ?? open);

  visit(
    text,
    {
      onObjectBegin: (_offset, _length, line, column) => enter({}, line, column),
      onArrayBegin: (_offset, _length, line, column) => enter([], line, column),
      onObjectEnd: leave,
      onArrayEnd: leave,
      onObjectProperty: (name, _offset, _length, line, column) => {
        if (Object.hasOwn(open.container, name))
          refuse(`the key ${quoted(name)} is given twice`, line, column);
        if (++open.keys > MAX_KEYS) refuse(`an object has over ${MAX_KEYS} keys`, line, column);
        key = name;
      },
      onLiteralValue: (value: unknown, offset, length) => {
        // Reading a text joins the pieces that its escapes left it in, and frees them.
        if (typeof value === 'string' && value.length + 2 < length) value.charCodeAt(0);
        put(typeof value === 'number' && length > SAFE_LENGTH ? text.slice(offset, offset + length) : value);
      },
      // The text at fault is not shown, since it could be part of a password.
      onError: (code, _offset, _length, line, column) =>
        refuse(
          `it is not valid JSON:${printParseErrorCode(code)
            .replace(/[A-Z]+/g, ' $&')
            .toLowerCase()}`,
          line,
          column,
        ),
    },
    { disallowComments: true },
  );
  return root[0];
}
