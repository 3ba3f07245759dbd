import { hasPermission, type AccessLevel, type Permission } from '@family-safety/contract/permissions';
import { AppError } from '../app-error';
import type { Queryable, Transaction } from '../database/database';
import type { DeviceRow } from '../features/devices/devices.tables';
import { findDeviceAccess, findFamilyAccess, lockFamilyAccess, type FamilyAccess } from './authorization.queries';

/** A user's request that concerns one device. */
export interface DeviceRequest {
  userId: string;
  deviceId: string;
}

export function requirePermission(accessLevel: AccessLevel, permission: Permission): void {
  if (!hasPermission(accessLevel, permission))
    throw new AppError('forbidden', `Permission denied: permission=${permission}, accessLevel=${accessLevel}`);
}

export async function requireFamilyPermission(
  database: Queryable,
  userId: string,
  permission: Permission,
): Promise<FamilyAccess> {
  const access = await findFamilyAccess(database, userId);
  if (!access) throw new AppError('not_found', `Family not found: userId=${userId} has no membership`);
  requirePermission(access.accessLevel, permission);
  return access;
}

/** Checks under the family's lock, so that a concurrent removal or demotion cannot invalidate the result. */
export async function lockFamilyWithPermission(
  transaction: Transaction,
  userId: string,
  permission: Permission,
): Promise<FamilyAccess> {
  lockFamilyAccess(transaction, userId);
  return requireFamilyPermission(transaction, userId, permission);
}

/** Another family's member gets the same `not_found` error as an unknown `userId`. */
export async function requireFamilyMember(
  database: Queryable,
  familyId: string,
  userId: string,
): Promise<FamilyAccess> {
  const access = await findFamilyAccess(database, userId);
  if (access?.familyId !== familyId) throw new AppError('not_found', `Member not found: userId=${userId}`);
  return access;
}

/** Another family's device gets the same `not_found` error as an unknown `deviceId`. */
export async function requireDevicePermission(
  database: Queryable,
  { userId, deviceId }: DeviceRequest,
  permission: Permission,
): Promise<DeviceRow> {
  const access = await findDeviceAccess(database, userId, deviceId);
  if (!access) throw new AppError('not_found', `Device not found: deviceId=${deviceId}`);
  requirePermission(access.role, permission);
  return access.device;
}
