import type { Permission } from '../../domain/permissions';
import { holds } from '../state/permissions';
import { useSession } from '../state/session';

export function usePermission(permission: Permission | undefined): boolean {
  return useSession(() => holds(permission));
}
