import { MINUTE_MS } from '@family-safety/contract/time';
import { listDeviceDetailsByIds } from '@family-safety/server/features/devices/device-details.queries';
import type { RunningServer } from '@family-safety/server/start-server';
import { SimulatedWatch } from '@family-safety/simulated-watch/simulated-watch';
import { findContainingPlace } from '@family-safety/simulated-watch/town';
import { DateTime } from 'luxon';
import { WebSocket } from 'ws';
import { getScheduledPlace, isChargingScheduled } from './daily-schedule';
import { DEMO_TOWN } from './demo-town';
import { renderScene } from './render-scene';
import { restoreActivity } from './restore-activity';
import type { SeededChild } from './seed-context';

/** The time after any departure during which the schedule starts no trip, so that an unscheduled trip is completed. */
const MIN_DEPARTURE_INTERVAL_MS = 30 * MINUTE_MS;

function applySchedule({ battery, movement }: SimulatedWatch, { profile, timeZone }: SeededChild): void {
  const now = DateTime.now().setZone(timeZone);
  const currentPlaceId = findContainingPlace(DEMO_TOWN, movement.getPosition());
  const isCharging = currentPlaceId === 'home' && isChargingScheduled(profile, now.hour + now.minute / 60);
  battery.store.setState({ isCharging });

  const scheduledPlaceId = getScheduledPlace(profile, now);
  const canDepart = now.toMillis() - movement.store.getState().departedAtMs >= MIN_DEPARTURE_INTERVAL_MS;
  if (canDepart && currentPlaceId !== scheduledPlaceId) movement.travelTo(scheduledPlaceId);
}

/** Creates a watch that continues from the child's last report, and follows the child's schedule once started. */
export async function createDemoWatch(server: RunningServer, child: SeededChild): Promise<SimulatedWatch> {
  const watch = new SimulatedWatch(DEMO_TOWN, {
    serverUrl: server.url,
    credentials: child.client.credentials,
    openSocket: (url) => new WebSocket(url),
  });
  const [details] = await listDeviceDetailsByIds(server.database, [child.deviceId]);
  if (details?.lastPoint) {
    const { lat, lng, batteryPct } = details.lastPoint;
    watch.movement.store.setState({ path: [{ lat, lng }] });
    if (batteryPct !== null) watch.battery.store.setState({ batteryPct });
  }
  await restoreActivity(server.database, watch, child);
  watch.core.onTick(() => applySchedule(watch, child));
  watch.remoteControl.setCamera(() => renderScene(findContainingPlace(DEMO_TOWN, watch.movement.getPosition())));
  return watch;
}
