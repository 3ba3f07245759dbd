import type { ServerContext } from '../../server-context';
import { parseReportTime } from '../locations/parse-location-report';
import { registerDeviceStatusRoutes } from './device-status.routes';
import { recordStatus } from './device-status.service';
import { raiseOfflineAlerts } from './offline-alerts.service';
import { createAvailabilityCheck } from './server-availability';

export function registerDeviceStatus({ httpServer, database, jobs, clock, uplinks, scheduler }: ServerContext): void {
  registerDeviceStatusRoutes(httpServer, database);
  uplinks.addHandler('status', ({ deviceId }, status, now) =>
    recordStatus({ database, jobs }, deviceId, { ...status, recordedAt: parseReportTime(status.t, now) }, now),
  );

  const checkAvailability = createAvailabilityCheck(database, clock.now());
  scheduler.addTask('raiseOfflineAlerts', async (now) => {
    const { isInGracePeriod } = await checkAvailability(now);
    if (!isInGracePeriod) await raiseOfflineAlerts(database, jobs, now);
  });
}
