import { hasPermission, type Permission } from '@family-safety/contract/permissions';
import { useGetFamilyQuery } from './family.api';

/** Decides whether to show a control. The server enforces the same table. */
export function useHasPermission(permission: Permission): boolean {
  const { data: family } = useGetFamilyQuery();
  return family ? hasPermission(family.role, permission) : false;
}
