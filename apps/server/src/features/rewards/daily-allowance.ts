import { getCalendarDate } from '@family-safety/contract/calendar-date';
import { MAX_DAILY_POINTS, type RewardSummary } from '@family-safety/contract/rewards';
import type { Queryable } from '../../database/database';
import { getDayRange } from '../../local-time';
import type { DeviceRow } from '../devices/devices.tables';
import { sumSentPoints } from './reward-entries.queries';

/** The watch's current date, and the points that `userId` can still send to it on that date. */
export async function getDailyAllowance(
  database: Queryable,
  userId: string,
  { id: deviceId, timeZone }: DeviceRow,
  now: Date,
): Promise<Pick<RewardSummary, 'date' | 'remainingPoints'>> {
  const date = getCalendarDate(now, timeZone);
  const sentPoints = await sumSentPoints(database, { userId, deviceId }, getDayRange(date, timeZone));
  // After a change of `timeZone`, one date can contain the rewards of two earlier dates.
  return { date, remainingPoints: Math.max(0, MAX_DAILY_POINTS - sentPoints) };
}
