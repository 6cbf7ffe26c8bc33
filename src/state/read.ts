import { type Caller, failureOf, type Standing, TIMEOUT_MS } from '../api/ApiClient';
import { withDeadline } from '../utils/withDeadline';
import { currentSignIn, endIfRefused, renew, renewQuietly, type SignIn } from './auth';
import { permissionsListener } from './permissions';
import { revisionListener, useRevision } from './revision';

type Request<Value> = (caller: Caller) => Promise<Value>;

/** An answer, with the state of the store that it tells of. */
export interface Reply<Value> extends Omit<Standing, 'permissions'> {
  value: Value;
}

async function ask<Value>(
  signIn: SignIn,
  signal: AbortSignal,
  request: Request<Value>,
): Promise<Reply<Value>> {
  const [hearPermissions, hearRevision] = [permissionsListener(), revisionListener()];
  let heard: Standing | undefined;
  function onStanding(standing: Standing): void {
    if (signIn.ended.signal.aborted) return;
    heard = standing;
    hearRevision(standing);
    hearPermissions(standing.permissions);
    // A session just issued has the first reply's settings, which spares a launch a third round trip.
    if (Date.now() - signIn.renewedAt < TIMEOUT_MS) signIn.revision ??= standing.revision;
  }
  try {
    const value = await request({ token: signIn.token, signal, onStanding });
    return { value, revision: heard?.revision ?? null, asOf: heard?.asOf ?? null };
  } catch (error) {
    // A 401 may only mean that the token's hour is up.
    if (failureOf(error) !== 'unauthorized') endIfRefused(signIn, error);
    throw error;
  }
}

/** Makes a data request as the signed-in user: within the timeout, renewing the session where it must. */
export async function read<Value>(request: Request<Value>, cancelled: AbortSignal): Promise<Reply<Value>> {
  const signIn = currentSignIn();
  return withDeadline(TIMEOUT_MS, [cancelled, signIn.ended.signal], async (signal) => {
    if (Date.now() >= signIn.renewAt) await renewQuietly();
    const { token } = signIn;
    const reply = await ask(signIn, signal, request).catch(async (error: unknown) => {
      if (failureOf(error) !== 'unauthorized' || signal.aborted) throw error;
      // Another request may have renewed it meanwhile.
      if (token === signIn.token) await renew(signIn);
      return ask(signIn, signal, request);
    });
    // A new revision may bring a new currency or zone, and its figures must not be drawn with the old.
    while (!signal.aborted && signIn.revision !== useRevision.getState().revision) await renew(signIn);
    return reply;
  });
}
