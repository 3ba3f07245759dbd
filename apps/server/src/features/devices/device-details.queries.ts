import { and, eq, getTableName, not, sql, type SQL } from 'drizzle-orm';
import { cachePreparedQuery } from '../../database/cache-prepared-query';
import type { Queryable } from '../../database/database';
import { locationPoints, type LocationPointRow } from '../locations/locations.tables';
import { safeZones, type SafeZoneRow } from '../zones/zones.tables';
import { devices, type DeviceRow } from './devices.tables';

/** The rows from which the `Device` resource is built. */
export interface DeviceDetails {
  device: DeviceRow;
  /** The newest point, from a location report or an SOS. */
  lastPoint: LocationPointRow | null;
  /** The smallest zone that the child is known to be in. Null while `lastPoint` is from an SOS, which changes no zone. */
  currentZone: SafeZoneRow | null;
}

interface DetailsQuery {
  execute(placeholderValues: Record<string, unknown>): Promise<DeviceDetails[]>;
}

function prepareDetailsQuery(database: Queryable, statementName: string, condition: SQL): DetailsQuery {
  // The subquery has its table's name, so the outer query's `locationPoints` columns refer to it.
  const newestPoint = database
    .select()
    .from(locationPoints)
    .where(eq(locationPoints.deviceId, devices.id))
    // `limit(1)` would be a parameter, whose cost estimate makes PostgreSQL plan every execution again.
    .orderBy(sql`${locationPoints.recordedAt} DESC LIMIT 1`)
    .as(getTableName(locationPoints));
  const isCurrentZone = and(
    eq(safeZones.deviceId, devices.id),
    eq(safeZones.lastInside, true),
    not(safeZones.isUncertain),
    eq(locationPoints.recordedAt, devices.lastRecordedAt),
  );
  return database
    .selectDistinctOn([devices.createdAt, devices.colorIndex, devices.id], {
      device: devices,
      lastPoint: locationPoints,
      currentZone: safeZones,
    })
    .from(devices)
    .leftJoinLateral(newestPoint, sql`true`)
    .leftJoin(safeZones, isCurrentZone)
    .where(condition)
    .orderBy(devices.createdAt, devices.colorIndex, devices.id, safeZones.radiusM, safeZones.sequence)
    .prepare(statementName);
}

const getQueryByFamily = cachePreparedQuery((database) =>
  prepareDetailsQuery(database, 'list_family_device_details', eq(devices.familyId, sql.placeholder('familyId'))),
);

const getQueryByIds = cachePreparedQuery((database) =>
  prepareDetailsQuery(database, 'list_device_details', sql`${devices.id} = ANY(${sql.placeholder('deviceIds')})`),
);

/** Oldest device first. */
export function listFamilyDeviceDetails(database: Queryable, familyId: string): Promise<DeviceDetails[]> {
  return getQueryByFamily(database).execute({ familyId });
}

export function listDeviceDetailsByIds(database: Queryable, deviceIds: string[]): Promise<DeviceDetails[]> {
  return getQueryByIds(database).execute({ deviceIds });
}
