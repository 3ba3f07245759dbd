import type { ServerContext } from '../../server-context';
import { registerRewardRoutes } from './rewards.routes';
import { takePointsEvents } from './take-points-events';

export function registerRewards({ httpServer, database, downlinks }: ServerContext): void {
  registerRewardRoutes(httpServer, database);
  downlinks.addSource((watch) => takePointsEvents(database, watch));
}
