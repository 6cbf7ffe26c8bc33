import { hash as digest, randomBytes, randomUUID } from 'node:crypto';
import type { Database } from 'better-sqlite3';
import { DAY_MS, MINUTE_MS } from '../../domain/period';
import { insertion, prepared, queries, type Slot } from '../database/statement';
import { Refusal } from '../Refusal';
import type { Holder } from './accounts';

const READ_LIFE_MS = 60 * MINUTE_MS;
const REFRESH_LIFE_MS = 30 * DAY_MS;
/** Lets requests that were under way during a refresh finish with the old token. */
const GRACE_MS = MINUTE_MS;

export interface IssuedToken {
  token: string;
  expiresAt: number;
}

export interface KnownToken {
  hash: string;
  signIn: string;
  holder: Holder;
  readsUntil: number;
}

const insertToken = insertion('tokens');

const selectToken = prepared((slot: Slot<{ hash: string }>) =>
  queries
    .selectFrom('tokens')
    .select(['sign_in', 'tin', 'user_id', 'credential', 'reads_until', 'refreshes_until'])
    .where(slot.equal('hash')),
);

const setReadsUntil = prepared((slot: Slot<{ hash: string; until: number }>) =>
  queries
    .updateTable('tokens')
    .set({ reads_until: slot('until') })
    .where(slot.equal('hash')),
);

const deleteSignIn = prepared((slot: Slot<{ sign_in: string; keep: string | null }>) =>
  queries.deleteFrom('tokens').where(slot.equal('sign_in')).where('hash', 'is not', slot('keep')),
);

const deleteSpent = prepared((slot: Slot<{ now: bigint }>) =>
  queries.deleteFrom('tokens').where('refreshes_until', '<=', slot('now')),
);

/** Tokens, stored as hashes. A sign-in holds two at most: the current and the previous. */
export class Tokens {
  constructor(
    private readonly db: Database,
    private readonly now: () => number,
  ) {}

  start(holder: Holder): IssuedToken {
    return this.db
      .transaction(() => {
        deleteSpent(this.db, { now: BigInt(this.now()) });
        return this.issue(randomUUID(), holder);
      })
      .immediate();
  }

  /** Refuses a token that is unknown, or too old for the use. */
  find(token: string, use: 'reads_until' | 'refreshes_until'): KnownToken {
    const hash = digest('sha256', token);
    const [row] = selectToken(this.db, { hash });
    if (!row || row[use] <= this.now())
      throw new Refusal('unauthorized', 'The token is missing, unknown or expired.');
    const holder = { tin: row.tin, user_id: row.user_id, credential: row.credential };
    return { hash, signIn: row.sign_in, holder, readsUntil: Number(row.reads_until) };
  }

  /** The given token stays refreshable until its successor is refreshed, in case this reply is lost. */
  rotate({ hash, signIn, holder, readsUntil }: KnownToken): IssuedToken {
    return this.db
      .transaction(() => {
        deleteSignIn(this.db, { sign_in: signIn, keep: hash });
        setReadsUntil(this.db, { hash, until: Math.min(readsUntil, this.now() + GRACE_MS) });
        return this.issue(signIn, holder);
      })
      .immediate();
  }

  end({ signIn }: KnownToken): void {
    deleteSignIn(this.db, { sign_in: signIn, keep: null });
  }

  private issue(signIn: string, holder: Holder): IssuedToken {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = this.now() + READ_LIFE_MS;
    insertToken(this.db, {
      ...holder,
      hash: digest('sha256', token),
      sign_in: signIn,
      reads_until: expiresAt,
      refreshes_until: this.now() + REFRESH_LIFE_MS,
    });
    return { token, expiresAt };
  }
}
