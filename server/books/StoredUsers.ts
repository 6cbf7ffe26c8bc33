import { randomUUID } from 'node:crypto';
import type { Database } from 'better-sqlite3';
import type { Selectable } from 'kysely';
import { commonPermissions } from '../../domain/permissions';
import { queries, rowsOf } from '../database/statement';
import type { Tables } from '../database/tables';
import type { UserRecord } from '../importing/Delivery';

export type UserRow = Selectable<Tables['users']>;

const BY_COMMAND = 'by-command:';

/** The id of an account that `user add` makes. */
export function newAccountId(): string {
  return BY_COMMAND + randomUUID();
}

export function recordOf({ id, email, role, active, permissions }: UserRow): UserRecord {
  return {
    id,
    email,
    role,
    password: null,
    active: Boolean(active),
    permissions: commonPermissions(permissions.split(',')),
  };
}

/** A store's users as they stand. */
export class StoredUsers {
  readonly all: UserRow[];
  readonly byId: Map<string, UserRow>;
  readonly byEmail: Map<string, UserRow>;

  constructor(db: Database, tin: string) {
    this.all = rowsOf(db, queries.selectFrom('users').selectAll().where('tin', '=', tin).orderBy('email'));
    this.byId = new Map(this.all.map((user) => [user.id, user]));
    this.byEmail = new Map(this.all.map((user) => [user.email, user]));
  }

  /** The rows that a delivered user takes the place of: its own, then an account that `user add` made with its email. */
  replacedBy({ id, email }: UserRecord): UserRow[] {
    const account = this.byEmail.get(email);
    const displaced = account?.id.startsWith(BY_COMMAND) && account.id !== id ? account : undefined;
    return [this.byId.get(id), displaced].filter((row) => row !== undefined);
  }
}
