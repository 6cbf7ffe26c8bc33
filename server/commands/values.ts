import { text as readAll } from 'node:stream/consumers';
import * as z from 'zod';
import { type Permission, PERMISSIONS } from '../../domain/permissions';
import { emailSchema } from '../../domain/session';
import { Fault } from '../Fault';
import { quoted } from '../printable';
import * as fields from '../storeFile/fields';
import { ask, onTerminal } from '../terminal';

/** A value that a command takes: its name on the command line, and how to ask for it. */
export class Value<Output> {
  constructor(
    private readonly name: string,
    private readonly question: string,
    private readonly schema: z.ZodType<Output>,
  ) {}

  optional(given: string | undefined): Output | undefined {
    return given === undefined ? undefined : this.read(given);
  }

  /** On a terminal, one that is lacking is asked for. */
  async required(given: string | undefined): Promise<Output> {
    if (given !== undefined) return this.read(given);
    if (!onTerminal()) throw new Fault(`${this.name} is missing. ${this.question}.`);
    return this.read(
      await ask(({ text }) =>
        text({ message: this.question, validate: (typed) => this.faultIn(typed ?? '') }),
      ),
    );
  }

  private faultIn(text: string): string | undefined {
    const [issue] = this.schema.safeParse(text).error?.issues ?? [];
    return issue && `${quoted(text)} ${issue.message}`;
  }

  private read(text: string): Output {
    const fault = this.faultIn(text);
    if (fault) throw new Fault(`${this.name}: ${fault}`);
    return this.schema.parse(text);
  }
}

const LIST_FORM = `all, none, or some of ${PERMISSIONS.join(',')}`;

const permissionList = z
  .string()
  .trim()
  .transform((list) => (list === 'all' ? [...PERMISSIONS] : list === 'none' ? [] : list.split(/\s*,\s*/)))
  .pipe(z.array(z.enum(PERMISSIONS, `must be ${LIST_FORM}`)));

export const filePath = z.string().min(1, 'is blank');

export const TIN = new Value('TIN', "The store's four-digit TIN", fields.tin);
export const STORE = new Value('--store', 'The TIN of the store that the CSV files are for', fields.tin);
export const EMAIL = new Value('EMAIL', "The user's email", emailSchema);
export const NAME = new Value('--name', "The store's name", fields.label);
export const CURRENCY = new Value('--currency', "Its currency's code, such as USD", fields.currency);
export const TIME_ZONE = new Value('--time-zone', 'Its time zone, such as Asia/Riyadh', fields.timeZone);
export const WEEK_START = new Value('--week-starts-on', 'The first day of its week', fields.weekday);
export const ACCESS_LEVEL = new Value('--access-level', 'The most that its users may see', permissionList);
export const ROLE = new Value('--role', 'Their role, such as owner or manager', fields.label);
export const PERMITTED = new Value('--permissions', `What they may see: ${LIST_FORM}`, permissionList);

export function writePermissions(permissions: Permission[]): string {
  return permissions.join(',') || 'none';
}

/** Never from an argument, where other users of the machine and the shell's history would see it. */
export async function readPassword(fromStdin: boolean): Promise<string> {
  let typed: string;
  // Typing would be echoed, wherever the output goes.
  if (process.stdin.isTTY) {
    typed = await ask(({ password }) =>
      password({
        message: 'Their password',
        output: process.stderr,
        validate: (text) => (text ? undefined : 'It must not be empty'),
      }),
    );
    if (
      typed !== (await ask(({ password }) => password({ message: 'The same again', output: process.stderr })))
    )
      throw new Fault('The two passwords differ, so nothing was changed.');
  } else if (fromStdin) {
    typed = (await readAll(process.stdin)).replace(/\r?\n$/, '');
  } else {
    throw new Fault('--password-stdin is missing: there is no terminal on which to ask for the password.');
  }
  const { data, error } = fields.password.safeParse(typed);
  if (!data) throw new Fault(`The password ${error?.issues[0]?.message ?? 'is empty'}.`);
  return data;
}
