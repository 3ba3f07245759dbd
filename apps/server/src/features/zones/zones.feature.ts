import type { ServerContext } from '../../server-context';
import { registerZoneRoutes } from './zones.routes';

export function registerZones({ httpServer, database }: ServerContext): void {
  registerZoneRoutes(httpServer, database);
}
