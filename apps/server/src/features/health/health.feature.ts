import type { ServerContext } from '../../server-context';
import { registerHealthRoutes } from './health.routes';
import { recordHealthReport } from './health.service';

export function registerHealth({ httpServer, database, uplinks }: ServerContext): void {
  registerHealthRoutes(httpServer, database);
  uplinks.addHandler('health', (watch, report, now) => recordHealthReport(database, watch.deviceId, report, now));
}
