import { getAccessLevel, hasPermission, type Permission } from '@family-safety/contract/permissions';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/session.slice';
import { useGetFamilyQuery } from './family.api';

/** Decides whether to show a control. The server enforces the same table. */
export function useHasPermission(permission: Permission): boolean {
  const { data: family } = useGetFamilyQuery();
  const userId = useAppSelector(selectUserId);
  if (!family) return false;
  return hasPermission(getAccessLevel({ userId, role: family.role }, family.adminUserId), permission);
}
