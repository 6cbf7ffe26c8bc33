import { isDeepStrictEqual } from 'node:util';
import { commonPermissions } from '../../domain/permissions';
import { setSuspension, suspendedEmails } from '../auth/suspensions';
import { insertion, prepared, queries, type Slot } from '../database/statement';
import type { UserRecord } from '../importing/Delivery';
import { quoted } from '../printable';
import type { Books, Tally } from './Books';
import type { RecordKey } from './changes';
import type { Passwords } from './Passwords';
import { recordOf, StoredUsers } from './StoredUsers';

const deleteUser = prepared((slot: Slot<RecordKey>) =>
  queries.deleteFrom('users').where(slot.equal('tin', 'id')),
);

const selectByEmail = prepared((slot: Slot<{ tin: string; email: string }>) =>
  queries.selectFrom('users').select('id').where(slot.equal('tin', 'email')),
);

const insertUser = insertion('users');

/** Removes the users with the ids in `gone`, and adds or replaces the given ones. */
export function writeUsers(
  { db, tin }: Books,
  users: UserRecord[],
  gone: string[],
  passwords: Passwords,
  onFault: (id: string, field: string, cause: string) => void,
): Tally {
  const stored = new StoredUsers(db, tin);
  const suspended = suspendedEmails(db, tin);
  const tally = { added: 0, changed: 0, unchanged: 0 };
  const drafts = users.flatMap((user) => {
    const replaced = stored.replacedBy(user);
    const [known] = replaced;
    // No import undoes a suspension, so it follows a user to a new email.
    if (known && suspended.includes(known.email)) setSuspension(db, tin, user.email, true);
    const secret = passwords.secretFor(user, known);
    const record = { ...user, password: null, permissions: commonPermissions(user.permissions) };
    const same =
      known && known.credential === secret?.credential && isDeepStrictEqual(recordOf(known), record);
    tally[same ? 'unchanged' : known ? 'changed' : 'added']++;
    return same ? [] : [{ record, secret, replaced }];
  });

  // All the old versions go first, so that two users can swap emails.
  for (const id of [...gone, ...drafts.flatMap(({ replaced }) => replaced.map((row) => row.id))])
    deleteUser(db, { tin, id });

  for (const { record, secret } of drafts) {
    const { id, email, role, active, permissions } = record;
    const [rival] = selectByEmail(db, { tin, email });
    if (!secret)
      onFault(id, 'password', 'is missing, and a new user needs one. If they were removed, leave them out.');
    else if (rival) onFault(id, 'email', `${quoted(email)} already belongs to user ${quoted(rival.id)}`);
    else
      insertUser(db, {
        tin,
        id,
        email,
        role,
        active: Number(active),
        permissions: permissions.join(','),
        ...secret,
      });
  }
  return tally;
}
