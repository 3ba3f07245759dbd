import type { Permission } from '@family-safety/contract/permissions';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useGetFamilyQuery } from './family.api';
import { useHasPermission } from './use-has-permission';

/** Returns a user without `permission` to Home. Only a link or a change of role leads such a user to `children`. */
export function PermissionGuard({ permission, children }: { permission: Permission; children: ReactNode }): ReactNode {
  const { data: family } = useGetFamilyQuery();
  const isPermitted = useHasPermission(permission);
  const isForbidden = Boolean(family) && !isPermitted;

  useEffect(() => {
    if (isForbidden) router.dismissTo('/');
  }, [isForbidden]);

  return isForbidden ? null : children;
}
