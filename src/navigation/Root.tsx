import type { ReactElement } from 'react';
import { Resuming } from '../screens/Resuming';
import { SignIn } from '../screens/SignIn';
import { useSession } from '../state/session';
import { Tabs } from './Tabs';

/** Sign-in and the tabs are separate branches: neither can be reached from the other. */
export function Root(): ReactElement {
  const signedOut = useSession(({ stage }) => stage === 'signedOut');
  const account = useSession(({ session }) => session && `${session.storeTin} ${session.userId}`);
  // Keyed by the account, so that nothing of one store's screens outlives its session.
  if (account) return <Tabs key={account} />;
  return signedOut ? <SignIn /> : <Resuming />;
}
