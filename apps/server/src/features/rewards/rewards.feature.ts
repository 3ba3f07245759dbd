import type { ServerContext } from '../../server-context';
import { listDevicesWithAccount } from './reward-accounts.queries';
import { registerRewardRoutes } from './rewards.routes';
import { takePointsEvents } from './take-points-events';

export function registerRewards({ httpServer, database, downlinks }: ServerContext): void {
  registerRewardRoutes(httpServer, database);
  downlinks.addSource({
    name: 'rewards',
    takeDownlinks: (watch) => takePointsEvents(database, watch),
    listPendingDevices: (deviceIds) => listDevicesWithAccount(database, deviceIds),
  });
}
