import { getCalendarDate } from '@family-safety/contract/calendar-date';
import { MINUTE_MS } from '@family-safety/contract/time';
import type { Database } from '@family-safety/server/database/database';
import { listHealthDayRows } from '@family-safety/server/features/health/health.queries';
import { findPointsEvent } from '@family-safety/server/features/rewards/reward-accounts.queries';
import type { SimulatedWatch } from '@family-safety/simulated-watch/simulated-watch';
import type { SeededChild } from './seed-context';

/** Makes `watch` count on from today's stored steps, and celebrate only the points that are sent from now on. */
export async function restoreActivity(
  database: Database,
  watch: SimulatedWatch,
  { deviceId, timeZone }: SeededChild,
): Promise<void> {
  const date = getCalendarDate(new Date(), timeZone);
  const [day] = await listHealthDayRows(database, deviceId, { from: date, to: date });
  watch.settings.store.setState({ timeZone });
  watch.health.store.setState({ date, steps: day?.steps ?? 0, exerciseMs: (day?.exerciseMin ?? 0) * MINUTE_MS });

  const pointsEvent = await findPointsEvent(database, deviceId);
  watch.points.store.setState({ earnedTotal: pointsEvent?.earnedTotal ?? null });
}
