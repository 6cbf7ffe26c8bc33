import type { Permission } from '../../domain/permissions';
import { queryClient } from './queryClient';
import { useSession } from './session';

let asked = 0;
let newestHeard = 0;

/**
 * Call before a request. The listener that it returns takes the permissions in the reply, unless a
 * later request has already answered.
 */
export function permissionsListener(): (permissions: Permission[]) => void {
  const turn = ++asked;
  return (permissions) => {
    const { session } = useSession.getState();
    if (!session || turn < newestHeard) return;
    newestHeard = turn;
    if (permissions.join() === session.permissions.join()) return;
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
