import type { LocationPoint } from '@family-safety/contract/locations';
import { AppError } from '../../app-error';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import type { Database } from '../../database/database';
import { getDayRange } from '../../local-time';
import type { DeviceRow } from '../devices/devices.tables';
import { listPoints } from './locations.queries';
import type { LocationPointRow } from './locations.tables';
import { calculateRetentionCutoff } from './retention-cutoff';
import { serializeLocationPoint } from './serialize-location-point';

/** Returns the retained points of the calendar day `date` in the watch's time zone, oldest first. */
export async function listDayPoints(
  database: Database,
  { id: deviceId, timeZone }: DeviceRow,
  date: string,
  now: Date,
): Promise<LocationPointRow[]> {
  const { start, end } = getDayRange(date, timeZone);
  if (start > now)
    throw new AppError('invalid_input', `Invalid date: ${date} is in the future in timeZone=${timeZone}`);
  const cutoff = calculateRetentionCutoff(now);
  return listPoints(database, deviceId, { start: start > cutoff ? start : cutoff, end });
}

export async function listDayLocations(
  database: Database,
  request: DeviceRequest,
  date: string,
  now: Date,
): Promise<LocationPoint[]> {
  const device = await requireDevicePermission(database, request, 'view');
  const points = await listDayPoints(database, device, date, now);
  return points.map(serializeLocationPoint);
}
