import { AppError } from '../../app-error';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import type { Database } from '../../database/database';
import { getDayRange, type TimeRange } from '../../local-time';
import { listPointJsonChunks } from './history.queries';
import { calculateRetentionCutoff } from './retention-cutoff';

/** Returns the retained part of the calendar day `date` in `timeZone`, or throws if that day is in the future. */
export function getHistoryRange(date: string, timeZone: string, now: Date): TimeRange {
  const { start, end } = getDayRange(date, timeZone);
  if (start > now)
    throw new AppError('invalid_input', `Invalid date: ${date} is in the future in timeZone=${timeZone}`);
  const cutoff = calculateRetentionCutoff(now);
  return { start: start > cutoff ? start : cutoff, end };
}

/** Returns the chunks of a JSON array's content, without the commas between them. */
export async function listDayLocationChunks(
  database: Database,
  request: DeviceRequest,
  date: string,
  now: Date,
): Promise<string[]> {
  const device = await requireDevicePermission(database, request, 'view');
  return listPointJsonChunks(database, device.id, getHistoryRange(date, device.timeZone, now));
}
