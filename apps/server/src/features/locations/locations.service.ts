import type { LocationPoint } from '@family-safety/contract/locations';
import { AppError } from '../../app-error';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import type { Database } from '../../database/database';
import { getDayRange } from '../../local-time';
import { listPoints } from './locations.queries';
import { calculateRetentionCutoff } from './retention-cutoff';
import { serializeLocationPoint } from './serialize-location-point';

/** Returns the retained points of the calendar day `date` in the watch's time zone, oldest first. */
export async function listDayLocations(
  database: Database,
  request: DeviceRequest,
  date: string,
  now: Date,
): Promise<LocationPoint[]> {
  const { id: deviceId, timeZone } = await requireDevicePermission(database, request, 'view');
  const { start, end } = getDayRange(date, timeZone);
  if (start > now)
    throw new AppError('invalid_input', `Invalid date: ${date} is in the future in timeZone=${timeZone}`);
  const cutoff = calculateRetentionCutoff(now);
  const points = await listPoints(database, deviceId, { start: start > cutoff ? start : cutoff, end });
  return points.map(serializeLocationPoint);
}
