import { randomUUID } from 'node:crypto';
import { hashSync, verifySync } from '@node-rs/argon2';
import { insertion, queries, statement } from '../database/statement';
import type { Tables } from '../database/tables';
import { Fault } from '../Fault';
import { quoted } from './checkStoreFile';
import type { ImportContext } from './ImportContext';
import type { StoreFile } from './storeFile';

type Secret = Pick<Tables['users'], 'password_hash' | 'credential'>;

const deleteUser = statement((key: { tin: string; id: string }) =>
  queries
    .deleteFrom('users')
    .where((eb) => eb.and(key))
    .returning(['password_hash', 'credential']),
);

const selectByEmail = statement((key: { tin: string; email: string }) =>
  queries
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and(key)),
);

const insertUser = insertion('users');

/** Whether there was such a user. */
export function removeUser({ db, tin }: ImportContext, id: string): boolean {
  return deleteUser(db, { tin, id }).length > 0;
}

/** An unchanged password keeps its credential, and so its tokens. The library's default is Argon2id. */
function secretFor(password: string | null | undefined, known: Secret | undefined): Secret | undefined {
  if (!password || (known && verifySync(known.password_hash, password))) return known;
  return { password_hash: hashSync(password), credential: randomUUID() };
}

export function writeUsers({ db, tin }: ImportContext, users: StoreFile['users']): void {
  // All the old versions go first, so that two users can swap emails.
  const known = users.map(({ id }) => deleteUser(db, { tin, id })[0]);
  users.forEach(({ id, email, password, role, active, permissions }, index) => {
    const secret = secretFor(password, known[index]);
    if (!secret) throw new Fault(`users[${index}].password: is missing, and a new user needs one`);
    const [rival] = selectByEmail(db, { tin, email });
    if (rival)
      throw new Fault(`users[${index}].email: ${quoted(email)} already belongs to user ${quoted(rival.id)}`);
    insertUser(db, {
      tin,
      id,
      email,
      ...secret,
      role,
      active: Number(active),
      permissions: permissions.join(','),
    });
  });
}
