import type { BatteryForecast } from '@family-safety/contract/device-status';
import { addMilliseconds } from '@family-safety/contract/time';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import type { Database } from '../../database/database';
import { listSampledPoints } from '../locations/history.queries';
import { FORECAST_WINDOW_MS, forecastEmptyTime } from './battery-forecast';
import { hasBatteryLevel } from './battery-rule';

export async function getBatteryForecast(
  database: Database,
  request: DeviceRequest,
  now: Date,
): Promise<BatteryForecast> {
  const { id, isCharging, batteryPct, batteryRecordedAt } = await requireDevicePermission(database, request, 'view');
  if (isCharging || batteryPct === null || batteryRecordedAt === null) return { emptyAt: null };

  const start = addMilliseconds(now, -FORECAST_WINDOW_MS);
  const earlierPoints = await listSampledPoints(database, id, { start, end: batteryRecordedAt });
  // The newest reading can come from a `status` uplink, which stores no point.
  const readings = [...earlierPoints.filter(hasBatteryLevel), { batteryPct, recordedAt: batteryRecordedAt }];
  return { emptyAt: forecastEmptyTime(readings, now)?.toISOString() ?? null };
}
