import { createHash } from 'node:crypto';
import { commonPermissions } from '../../../domain/permissions';
import type { Credentials, Session } from '../../../domain/session';
import { StoreClock } from '../../../server/StoreClock';
import { type ApiClient, ApiError, type Caller, type Failure, type Standing } from '../../api/ApiClient';
import { type Account, type InputOf, type ReplyOf, type Route, ROUTES } from './fakeRoutes';
import { imported, type Store, type StoreFile, type User } from './fakeStore';

type AnyRoute = keyof ApiClient;

interface SignIn {
  tin: string;
  userId: string;
}

function standingOf({ store: { reportedAt, ...books }, permissions }: Account): Standing {
  // Worked out at each reply, so that a test may also change a record in place.
  const text = JSON.stringify(books, (_, value: unknown) =>
    typeof value === 'bigint' ? String(value) : value,
  );
  const asOf = reportedAt === null ? null : StoreClock.of(books.timeZone).write(reportedAt);
  return { permissions, revision: createHash('sha1').update(text).digest('hex'), asOf };
}

/**
 * Stands in for the server. `client` answers from store files; the rest of the class makes it refuse, dawdle
 * or drop off the network. It ignores abort signals on purpose, so that a late reply really does arrive.
 */
export class FakeServer {
  readonly client: ApiClient = {
    health: () => this.answer('health', undefined, () => {}),
    signIn: (_, credentials) =>
      this.answer('signIn', credentials, () => this.issue(this.checkCredentials(credentials))),
    refresh: (caller) => this.answer('refresh', undefined, () => this.issue(this.grantOf(caller).signIn)),
    logOut: (caller) => this.answer('logOut', undefined, () => this.end(this.grantOf(caller).signIn)),
    summary: this.dataRoute('summary'),
    invoices: this.dataRoute('invoices'),
    invoiceTotals: this.dataRoute('invoiceTotals'),
    invoice: this.dataRoute('invoice'),
    payments: this.dataRoute('payments'),
    paymentTotals: this.dataRoute('paymentTotals'),
    expenses: this.dataRoute('expenses'),
    expenseTotals: this.dataRoute('expenseTotals'),
    expense: this.dataRoute('expense'),
    lookups: this.dataRoute('lookups'),
  };

  calls: { route: AnyRoute; input: unknown }[] = [];
  tokens = new Map<string, { signIn: SignIn; readsUntil: number }>();
  offline = false;
  /** While set, every request fails with this. */
  outage: Failure | null = null;
  private stores = new Map<string, Store>();
  private troubles: { route: AnyRoute; error?: ApiError; delay?: number }[] = [];
  private issued = 0;

  reset(files: StoreFile[]): void {
    Object.assign(this, { calls: [], offline: false, outage: null, troubles: [], issued: 0 });
    this.tokens.clear();
    this.stores.clear();
    for (const file of files) this.load(file);
  }

  /** Imports a store file. */
  load(file: StoreFile): void {
    this.stores.set(file.store.tin, imported(this.stores.get(file.store.tin), file));
  }

  /** The arguments of each call to a route so far. */
  asked(route: AnyRoute): unknown[] {
    return this.calls.filter((call) => call.route === route).map(({ input }) => input);
  }

  failNext(route: AnyRoute, failure: Failure, retryAfterSeconds?: number): void {
    this.troubles.push({ route, error: new ApiError(failure, retryAfterSeconds) });
  }

  delayNext(route: AnyRoute, delay: number): void {
    this.troubles.push({ route, delay });
  }

  /** Makes every token answer 401 until it is refreshed. */
  expireTokens(): void {
    for (const grant of this.tokens.values()) grant.readsUntil = 0;
  }

  store(tin = '1234'): Store {
    const store = this.stores.get(tin);
    if (!store) throw new ApiError('store_not_found');
    return store;
  }

  user(id: string, tin?: string): User {
    const user = this.store(tin).users.find((known) => known.id === id);
    if (!user) throw new ApiError('unauthorized');
    return user;
  }

  /** The reply is made at once, and a delay holds it up on its way back. */
  private async answer<Reply>(route: AnyRoute, input: unknown, respond: () => Reply): Promise<Reply> {
    this.calls.push({ route, input });
    if (this.offline) throw new ApiError('network');
    if (this.outage) throw new ApiError(this.outage);
    const index = this.troubles.findIndex((trouble) => trouble.route === route);
    const [trouble] = index < 0 ? [] : this.troubles.splice(index, 1);
    if (trouble?.error) throw trouble.error;
    try {
      return respond();
    } finally {
      await (trouble?.delay && new Promise((resolve) => setTimeout(resolve, trouble.delay)));
    }
  }

  private dataRoute<Name extends Route>(
    route: Name,
  ): (caller: Caller, input: InputOf<Name>) => Promise<ReplyOf<Name>> {
    return (caller, input) => {
      let standing: Standing | undefined;
      return this.answer(route, input, () => {
        const { signIn, readsUntil } = this.grantOf(caller);
        if (readsUntil <= Date.now()) throw new ApiError('unauthorized');
        const account = this.admit(signIn);
        standing = standingOf(account);
        return ROUTES[route](account, input);
      }).finally(() => standing && caller.onStanding?.(standing));
    };
  }

  private grantOf({ token = '' }: Caller): { signIn: SignIn; readsUntil: number } {
    const grant = this.tokens.get(token);
    if (!grant) throw new ApiError('unauthorized');
    return grant;
  }

  private end(ended: SignIn): void {
    for (const [token, { signIn }] of this.tokens) if (signIn === ended) this.tokens.delete(token);
  }

  private checkCredentials({ tin, email, password }: Credentials): SignIn {
    const user = this.store(tin).users.find(
      (known) => known.email === email.trim().toLowerCase() && known.password === password,
    );
    if (!user) throw new ApiError('invalid_credentials');
    return { tin, userId: user.id };
  }

  private admit({ tin, userId }: SignIn): Account & { user: User } {
    const [store, user] = [this.store(tin), this.user(userId, tin)];
    if (!store.mobileAccess) throw new ApiError('mobile_disabled');
    if (!user.active) throw new ApiError('inactive');
    return { store, user, permissions: commonPermissions(user.permissions, store.accessLevel) };
  }

  private issue(signIn: SignIn): Session {
    const { store, user, permissions } = this.admit(signIn);
    const idToken = `token-${++this.issued}`;
    const readsUntil = Date.now() + 3_600_000;
    this.tokens.set(idToken, { signIn, readsUntil });
    return {
      storeTin: store.tin,
      storeName: store.name,
      userId: user.id,
      email: user.email,
      role: user.role,
      permissions,
      idToken,
      expiresAt: new Date(readsUntil).toISOString(),
      currency: store.currency,
      utcOffsetMinutes: StoreClock.of(store.timeZone).offsetMinutesAt(Date.now()),
      weekStartsOn: store.weekStartsOn,
    };
  }
}
