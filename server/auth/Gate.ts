import { randomUUID } from 'node:crypto';
import { hashSync, verify } from '@node-rs/argon2';
import type { Database } from 'better-sqlite3';
import type { Credentials, Session } from '../../domain/session';
import { Refusal } from '../Refusal';
import { type Account, admit, findLogin } from './accounts';
import { AttemptLimiter } from './AttemptLimiter';
import { networkOf } from './networkOf';
import { type IssuedToken, Tokens } from './tokens';

/** Decides who a request comes from: sign-in, refresh, logout and the check on each read. */
export class Gate {
  private readonly tokens: Tokens;
  private readonly attempts: AttemptLimiter;
  /** Checked for an unknown email, so that it takes as long as a wrong password. */
  private readonly decoyHash = hashSync(randomUUID());

  constructor(
    private readonly records: Database,
    tokens: Database,
    private readonly now: () => number,
  ) {
    this.tokens = new Tokens(tokens, now);
    this.attempts = new AttemptLimiter(now);
  }

  async signIn({ tin, email, password }: Credentials, address: string): Promise<Session> {
    const giveBack = this.attempts.count(networkOf(address), `${tin} ${email}`);
    const login = findLogin(this.records, tin, email);
    const matches = await verify(login?.passwordHash ?? this.decoyHash, password);
    if (!login || !matches) throw new Refusal('invalid_credentials', 'Wrong email or password.');
    giveBack();
    return this.sessionOf(admit(this.records, login.holder), this.tokens.start(login.holder));
  }

  refresh(token: string): Session {
    const known = this.tokens.find(token, 'refreshes_until');
    const account = admit(this.records, known.holder);
    return this.sessionOf(account, this.tokens.rotate(known));
  }

  logOut(token: string): void {
    this.tokens.end(this.tokens.find(token, 'refreshes_until'));
  }

  reader(token: string): Account {
    return admit(this.records, this.tokens.find(token, 'reads_until').holder);
  }

  private sessionOf({ tin, clock, ...shown }: Account, { token, expiresAt }: IssuedToken): Session {
    return {
      ...shown,
      storeTin: tin,
      utcOffsetMinutes: clock.offsetMinutesAt(this.now()),
      idToken: token,
      expiresAt: new Date(expiresAt).toISOString(),
    };
  }
}
