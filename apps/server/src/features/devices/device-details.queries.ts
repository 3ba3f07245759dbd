import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { locationPoints, type LocationPointRow } from '../locations/locations.tables';
import { safeZones, type SafeZoneRow } from '../zones/zones.tables';
import { devices, type DeviceRow } from './devices.tables';

/** The rows from which the `Device` resource is built. */
export interface DeviceDetails {
  device: DeviceRow;
  lastPoint: LocationPointRow | null;
  /** The smallest zone that the child is known to be in. */
  currentZone: SafeZoneRow | null;
}

function listDeviceDetails(database: Queryable, condition: SQL): Promise<DeviceDetails[]> {
  return database
    .selectDistinctOn([devices.createdAt, devices.colorIndex, devices.id], {
      device: devices,
      lastPoint: locationPoints,
      currentZone: safeZones,
    })
    .from(devices)
    .leftJoin(
      locationPoints,
      and(eq(locationPoints.deviceId, devices.id), eq(locationPoints.recordedAt, devices.lastRecordedAt)),
    )
    .leftJoin(
      safeZones,
      and(eq(safeZones.deviceId, devices.id), eq(safeZones.lastInside, true), not(safeZones.isUncertain)),
    )
    .where(condition)
    .orderBy(devices.createdAt, devices.colorIndex, devices.id, safeZones.radiusM, safeZones.sequence);
}

/** Oldest device first. */
export function listFamilyDeviceDetails(database: Queryable, familyId: string): Promise<DeviceDetails[]> {
  return listDeviceDetails(database, eq(devices.familyId, familyId));
}

export function listDeviceDetailsByIds(database: Queryable, deviceIds: string[]): Promise<DeviceDetails[]> {
  return listDeviceDetails(database, inArray(devices.id, deviceIds));
}
