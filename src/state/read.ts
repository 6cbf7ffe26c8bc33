import { type Caller, failureOf, TIMEOUT_MS } from '../api/ApiClient';
import { withDeadline } from '../utils/withDeadline';
import { currentSignIn, endIfRefused, renew, renewQuietly, type SignIn } from './auth';
import { permissionsListener } from './permissions';

type Request<Reply> = (caller: Caller) => Promise<Reply>;

async function ask<Reply>(signIn: SignIn, signal: AbortSignal, request: Request<Reply>): Promise<Reply> {
  const hearPermissions = permissionsListener();
  const onPermissions: Caller['onPermissions'] = (held) => {
    if (!signIn.ended.signal.aborted) hearPermissions(held);
  };
  try {
    return await request({ token: signIn.token, signal, onPermissions });
  } catch (error) {
    // A 401 may only mean that the token's hour is up.
    if (failureOf(error) !== 'unauthorized') endIfRefused(signIn, error);
    throw error;
  }
}

/** Makes a data request as the signed-in user: within the timeout, renewing the token where it must. */
export async function read<Reply>(request: Request<Reply>, cancelled: AbortSignal): Promise<Reply> {
  const signIn = currentSignIn();
  return withDeadline(TIMEOUT_MS, [cancelled, signIn.ended.signal], async (signal) => {
    if (Date.now() >= signIn.renewAt) await renewQuietly();
    const { token } = signIn;
    try {
      return await ask(signIn, signal, request);
    } catch (error) {
      if (failureOf(error) !== 'unauthorized' || signal.aborted) throw error;
      // Another request may have renewed it meanwhile.
      if (token === signIn.token) await renew(signIn);
      return ask(signIn, signal, request);
    }
  });
}
