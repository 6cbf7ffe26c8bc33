import type { Database } from 'better-sqlite3';
import { setSuspension, suspendedEmails, WHOLE_STORE } from '../auth/suspensions';
import { newAccountId, recordOf, StoredUsers } from '../books/StoredUsers';
import { Fault } from '../Fault';
import type { UserRecord } from '../importing/Delivery';
import { printable } from '../printable';
import { onTerminal } from '../terminal';
import { changeStore } from './changeStore';
import { EMAIL, PERMITTED, readPassword, ROLE, TIN, writePermissions } from './values';
import { requireStore, withRecords } from './withRecords';

interface UserOptions {
  role?: string;
  permissions?: string;
  passwordStdin?: boolean;
}

/** The user whom a command names. */
class NamedUser {
  readonly shown: string;

  constructor(
    readonly db: Database,
    readonly tin: string,
    readonly email: string,
  ) {
    this.shown = `${printable(email)} in store ${tin}`;
  }

  stored(): UserRecord {
    const row = new StoredUsers(this.db, this.tin).byEmail.get(this.email);
    if (!row) throw new Fault(`There is no user ${this.shown}. "user list" shows who there is.`);
    return recordOf(row);
  }

  requireAbsent(): void {
    if (new StoredUsers(this.db, this.tin).byEmail.has(this.email))
      throw new Fault(`There already is a user ${this.shown}. "user set" changes them.`);
  }

  /** The change is worked out under the write lock, since an import may have come between. */
  change(workOut: () => { records?: UserRecord[]; deleted?: string[] }): void {
    this.db.transaction(() => changeStore(this.db, { tin: this.tin }, workOut())).immediate();
  }
}

type Given = string | undefined;

async function withUser(
  givenTin: Given,
  givenEmail: Given,
  work: (user: NamedUser) => Promise<void> | void,
): Promise<void> {
  const [tin, email] = [await TIN.required(givenTin), await EMAIL.required(givenEmail)];
  await withRecords('change', (db) => {
    requireStore(db, tin);
    return work(new NamedUser(db, tin, email));
  });
}

export function addUser(tin: Given, email: Given, options: UserOptions): Promise<void> {
  return withUser(tin, email, async (user) => {
    user.requireAbsent();
    const role = await ROLE.required(options.role);
    const permissions = await PERMITTED.required(options.permissions);
    const password = await readPassword(Boolean(options.passwordStdin));
    user.change(() => {
      user.requireAbsent();
      return {
        records: [{ id: newAccountId(), email: user.email, password, role, permissions, active: true }],
      };
    });
    const suspended = suspendedEmails(user.db, user.tin).includes(user.email);
    console.log(`Added ${user.shown}.${suspended ? ' This email is suspended until "user resume".' : ''}`);
  });
}

export function setUser(tin: Given, email: Given, options: UserOptions): Promise<void> {
  return withUser(tin, email, async (user) => {
    user.stored();
    const [role, permissions] = [ROLE.optional(options.role), PERMITTED.optional(options.permissions)];
    const nothingNamed = Object.keys(options).length === 0;
    if (nothingNamed && !onTerminal())
      throw new Fault('Name what to change: --role, --permissions or --password-stdin.');
    const password = nothingNamed || options.passwordStdin ? await readPassword(true) : null;
    user.change(() => {
      const before = user.stored();
      return {
        records: [
          { ...before, password, role: role ?? before.role, permissions: permissions ?? before.permissions },
        ],
      };
    });
    console.log(`Changed ${user.shown}. A later store file that lists them overrides this.`);
  });
}

export function removeUser(tin: Given, email: Given): Promise<void> {
  return withUser(tin, email, (user) => {
    user.change(() => ({ deleted: [user.stored().id] }));
    console.log(
      `Removed ${user.shown}. A later store file that lists them brings them back, or is refused if it lacks their password.`,
    );
  });
}

export function suspendUser(tin: Given, email: Given, suspended: boolean): Promise<void> {
  return withUser(tin, email, (user) => {
    // A suspension outlives its account, and can still be ended.
    if (!suspendedEmails(user.db, user.tin).includes(user.email)) user.stored();
    setSuspension(user.db, user.tin, user.email, suspended);
    console.log(`${user.shown} is ${suspended ? 'suspended until "user resume"' : 'not suspended'}.`);
  });
}

export async function listUsers(givenTin: Given): Promise<void> {
  const tin = await TIN.required(givenTin);
  await withRecords('read', (db) => {
    requireStore(db, tin);
    const users = new StoredUsers(db, tin);
    const suspended = suspendedEmails(db, tin).filter((email) => email !== WHOLE_STORE);
    const rows = [
      ...users.all
        .map(recordOf)
        .map(({ email, role, active, permissions }) => [
          email,
          role,
          suspended.includes(email) ? 'suspended' : active ? 'active' : 'inactive',
          writePermissions(permissions),
        ]),
      ...suspended
        .filter((email) => !users.byEmail.has(email))
        .map((email) => [email, 'no account', 'suspended']),
    ];
    const lines = rows.map((cells) => cells.map(printable).join('  '));
    console.log(lines.join('\n') || `Store ${tin} has no users. "user add" makes one.`);
  });
}
