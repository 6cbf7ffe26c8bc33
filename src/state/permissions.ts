import type { Permission } from '../../domain/permissions';
import { queryClient } from './queryClient';
import { useSession } from './session';

/** Call before a request. The listener that it returns takes the reply's permissions, unless they have changed since. */
export function permissionsListener(): (permissions: Permission[]) => void {
  const before = useSession.getState().session?.permissions;
  return (permissions) => {
    const { session } = useSession.getState();
    if (!session || session.permissions !== before || permissions.join() === before.join()) return;
    useSession.setState({ session: { ...session, permissions } });
    // Permissions shape nearly every reply and rarely change, so the whole cache goes.
    void queryClient.resetQueries();
  };
}

/** Whether someone is signed in, with the permission if one is needed. */
export function holds(permission: Permission | undefined): boolean {
  const { session } = useSession.getState();
  return session !== null && (!permission || session.permissions.includes(permission));
}
