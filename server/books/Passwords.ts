import { randomUUID } from 'node:crypto';
import { hashSync, verifySync } from '@node-rs/argon2';
import type { Tables } from '../database/tables';
import type { UserRecord } from '../importing/Delivery';

export type Secret = Pick<Tables['users'], 'password_hash' | 'credential'>;

/** Checks and hashes passwords, and remembers its answers: asked before the write lock, it is instant under it. */
export class Passwords {
  private readonly answers = new Map<UserRecord, { against: string | undefined; secret: Secret }>();

  /** An unchanged password keeps its credential, and so its tokens. The library's default is Argon2id. */
  secretFor(user: UserRecord, known: Secret | undefined): Secret | undefined {
    const kept = known && { password_hash: known.password_hash, credential: known.credential };
    if (!user.password) return kept;
    const answer = this.answers.get(user);
    if (answer && answer.against === kept?.password_hash) return answer.secret;
    const secret =
      kept && verifySync(kept.password_hash, user.password)
        ? kept
        : { password_hash: hashSync(user.password), credential: randomUUID() };
    this.answers.set(user, { against: kept?.password_hash, secret });
    return secret;
  }
}
