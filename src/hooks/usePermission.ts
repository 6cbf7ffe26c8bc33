import type { Permission } from '../../domain/permissions';
import { useSession } from '../state/session';

export function usePermission(permission: Permission): boolean {
  return useSession(({ session }) => session?.permissions.includes(permission) ?? false);
}
