import { hasPermission, type Permission, type Role } from '@family-safety/contract/permissions';
import { AppError } from '../app-error';
import type { Queryable } from '../database/database';
import type { DeviceRow } from '../features/devices/devices.tables';
import type { MembershipRow } from '../features/family/family.tables';
import { findDeviceAccess, findMembership } from './authorization.queries';

/** A user's request that concerns one device. */
export interface DeviceRequest {
  userId: string;
  deviceId: string;
}

function requireRolePermission(role: Role, permission: Permission): void {
  if (!hasPermission(role, permission))
    throw new AppError('forbidden', `Permission denied: permission=${permission}, role=${role}`);
}

export async function requireFamilyPermission(
  database: Queryable,
  userId: string,
  permission: Permission,
): Promise<MembershipRow> {
  const membership = await findMembership(database, userId);
  if (!membership) throw new AppError('not_found', `Family not found: userId=${userId} has no membership`);
  requireRolePermission(membership.role, permission);
  return membership;
}

/** Another family's device gets the same `not_found` error as an unknown `deviceId`. */
export async function requireDevicePermission(
  database: Queryable,
  { userId, deviceId }: DeviceRequest,
  permission: Permission,
): Promise<DeviceRow> {
  const access = await findDeviceAccess(database, userId, deviceId);
  if (!access) throw new AppError('not_found', `Device not found: deviceId=${deviceId}`);
  requireRolePermission(access.role, permission);
  return access.device;
}
