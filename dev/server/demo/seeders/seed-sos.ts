import { addMilliseconds, MINUTE_MS } from '@family-safety/contract/time';
import { alerts } from '@family-safety/server/features/alerts/alerts.tables';
import { listSampledPoints } from '@family-safety/server/features/locations/history.queries';
import { serializeLocationPoint } from '@family-safety/server/features/locations/serialize-location-point';
import { DateTime } from 'luxon';
import type { SeedContext } from '../seed-context';

const SOS_AGE = { days: 2 };
const SOS_TIME_OF_DAY = { hour: 16, minute: 8 };
const RESOLUTION_DELAY_MS = 6 * MINUTE_MS;

/** Gives a new demo one resolved SOS of the first child. It is inserted directly, so that nobody is notified. */
export async function seedSos({
  server: { database },
  children: [child],
  familyId,
  adminUserId,
  memberUserId,
  now,
}: SeedContext): Promise<void> {
  if (child?.lastRecordedAt !== null) return;
  const start = DateTime.fromJSDate(now, { zone: child.timeZone }).minus(SOS_AGE).set(SOS_TIME_OF_DAY).toJSDate();
  const [point] = await listSampledPoints(database, child.deviceId, { start, end: now });
  if (!point) throw new Error(`No demo location: deviceId=${child.deviceId}, start=${start.toISOString()}`);

  const { deviceId, recordedAt: pressedAt } = point;
  const userIds = [memberUserId, adminUserId];
  const resolvedAt = addMilliseconds(pressedAt, RESOLUTION_DELAY_MS).toISOString();
  await database.insert(alerts).values([
    {
      type: 'sos',
      familyId,
      deviceId,
      readBy: userIds,
      occurredAt: pressedAt,
      createdAt: pressedAt,
      payload: {
        pressedAt: pressedAt.toISOString(),
        pressCount: 1,
        location: serializeLocationPoint(point),
        isAccuracyAssumed: false,
        openedBy: userIds,
        respondedBy: [memberUserId],
        resolution: { outcome: 'safe', userId: memberUserId, resolvedAt },
      },
    },
  ]);
}
