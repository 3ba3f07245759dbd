import type { ServerContext } from '../../server-context';
import { registerTimelineRoutes } from './timeline.routes';

export function registerTimeline({ httpServer, database, findAddress }: ServerContext): void {
  registerTimelineRoutes(httpServer, { database, findAddress });
}
