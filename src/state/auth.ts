import { MINUTE_MS } from '../../domain/period';
import type { Credentials, Session } from '../../domain/session';
import { failureOf, TIMEOUT_MS } from '../api/ApiClient';
import { Cancelled, withDeadline } from '../utils/withDeadline';
import { api } from './api';
import { Backoff, mayPass } from './Backoff';
import { resetFilters, syncToday } from './filters';
import { permissionsListener } from './permissions';
import { forgetQueries, FRESH_FOR_MS } from './queryClient';
import { forgetRevision, useRevision } from './revision';
import { type Ending, ENDINGS, useSession } from './session';
import { readToken, writeToken } from './tokenStore';

const RENEW_EARLY_MS = 2 * MINUTE_MS;

/** One sign-in, from its first token to logout. Whatever was started under it stops when it ends. */
export interface SignIn {
  token: string;
  readonly ended: AbortController;
  /** When the session last came from the server, and when it is next due. */
  renewedAt: number;
  renewAt: number;
  /** The store's revision that the session's settings are at least as new as. */
  revision?: string | null;
  renewal?: Promise<void>;
  timer?: ReturnType<typeof setTimeout>;
}

let current: SignIn | null = null;
const resumptions = new Backoff(resumeSession);
let lastTokenWrite: Promise<void> = Promise.resolve();

/** Writes in turn, so a slow save cannot undo a logout. A failed save costs only a sign-in at the next launch. */
function storeToken(token: string | null): void {
  lastTokenWrite = lastTokenWrite.then(() => writeToken(token)).catch(() => {});
}

function begin(token: string): SignIn {
  current = { token, ended: new AbortController(), renewedAt: 0, renewAt: 0 };
  return current;
}

export function currentSignIn(): SignIn {
  if (!current) throw new Cancelled();
  return current;
}

function adopt(signIn: SignIn, session: Session): void {
  const before = useSession.getState().session;
  signIn.token = session.idToken;
  storeToken(session.idToken);
  // The floor keeps a phone whose clock runs ahead from renewing in a loop.
  const wait = Math.max(Date.parse(session.expiresAt) - Date.now() - RENEW_EARLY_MS, MINUTE_MS);
  signIn.renewedAt = Date.now();
  signIn.renewAt = Date.now() + wait;
  clearTimeout(signIn.timer);
  signIn.timer = setTimeout(renewQuietly, Math.min(wait, 60 * MINUTE_MS));

  // A change of permissions goes through their listener, which also drops the cache.
  const permissions = before?.permissions ?? session.permissions;
  useSession.setState({ stage: 'signedIn', session: { ...session, permissions }, ending: null });
  if (before) syncToday();
  else resetFilters();
}

/** Ends the session here at once, and on the server if it can be reached. */
export function logOut(ending: Ending | null = null): void {
  if (!current) return;
  const { token, ended, timer } = current;
  current = null;
  clearTimeout(timer);
  resumptions.reset();
  storeToken(null);
  useSession.setState({ stage: 'signedOut', session: null, ending });
  forgetQueries();
  forgetRevision();
  ended.abort();
  resetFilters();
  withDeadline(TIMEOUT_MS, [], (signal) => api.logOut({ token, signal })).catch(() => {});
}

/** Logs out with a notice when the server has refused this sign-in for good. */
export function endIfRefused(signIn: SignIn, error: unknown): void {
  const ending = ENDINGS.find((known) => known === failureOf(error));
  if (ending && signIn === current) logOut(ending);
}

async function exchangeToken(signIn: SignIn): Promise<void> {
  const hearPermissions = permissionsListener();
  const { revision } = useRevision.getState();
  try {
    const session = await withDeadline(TIMEOUT_MS, [signIn.ended.signal], (signal) =>
      api.refresh({ token: signIn.token, signal }),
    );
    if (signIn !== current) throw new Cancelled();
    signIn.revision = revision;
    adopt(signIn, session);
    hearPermissions(session.permissions);
  } catch (error) {
    endIfRefused(signIn, error);
    throw error;
  } finally {
    signIn.renewal = undefined;
  }
}

/** Exchanges the token for a new session. Callers at the same moment share one request. */
export function renew(signIn: SignIn): Promise<void> {
  return (signIn.renewal ??= exchangeToken(signIn));
}

/** For renewals that nobody waits on: the next request meets the same trouble, and shows it. */
export async function renewQuietly(): Promise<void> {
  if (current) await renew(current).catch(() => {});
}

export function renewIfStale(): void {
  if (current && Date.now() - current.renewedAt > FRESH_FOR_MS) void renewQuietly();
}

export async function signInWith(credentials: Credentials): Promise<void> {
  useSession.setState({ ending: null });
  const session = await withDeadline(TIMEOUT_MS, [], (signal) => api.signIn({ signal }, credentials));
  if (!current) adopt(begin(session.idToken), session);
}

/** Tries the kept token. It is given up only when the server refuses it. */
export async function resumeSession(): Promise<void> {
  const signIn = current;
  if (!signIn || useSession.getState().session) return;
  useSession.setState(({ stage }) => ({ stage: stage === 'restoring' ? stage : 'retrying' }));
  await renew(signIn).catch((error: unknown) => {
    if (signIn !== current) return;
    useSession.setState({ stage: 'unreachable' });
    if (mayPass(error)) resumptions.schedule();
  });
}

export async function restoreSession(): Promise<void> {
  const token = await readToken().catch(() => null);
  if (!token) return useSession.setState({ stage: 'signedOut' });
  begin(token);
  await resumeSession();
}
