import { createBatchQueue } from '../../batch-queue';
import type { ServerContext } from '../../server-context';
import { deleteOldBindCodeFailures } from './bind-code-failures';
import { registerBindingRoutes } from './binding.routes';
import { deleteFailedBindRequests, expireBindRequests } from './binding.service';
import { deleteOrphanedHistories } from './device-histories.service';
import { registerDeviceRoutes } from './devices.routes';
import { loadDevices } from './devices.service';
import { deleteExpiredClaims } from './presence.queries';
import { expirePresence } from './presence.service';
import { listWatchGateways } from './watch-gateways';

const MAX_DEVICES_PER_LOAD = 200;

/** Loads a changed device only if an app of its family is connected here. One queue keeps the updates in order. */
function forwardDeviceChanges({
  events,
  appConnections,
  database,
  findAddress,
  clock,
  logger,
  addShutdownStep,
}: ServerContext): void {
  const changeQueue = createBatchQueue<string>(MAX_DEVICES_PER_LOAD, async (deviceIds) => {
    for (const device of await loadDevices({ database, findAddress }, deviceIds, clock.now())) {
      appConnections.sendToFamily(device.familyId, { type: 'device_updated', device });
    }
  });
  events.subscribe('devices_changed', async ({ devices }) => {
    const subscribedDevices = devices.filter(([familyId]) => appConnections.hasFamily(familyId));
    try {
      await Promise.all(subscribedDevices.map(([, deviceId]) => changeQueue.enqueue(deviceId)));
    } catch (error) {
      logger.error({ err: error }, 'Forwarding device changes failed');
      for (const [familyId] of subscribedDevices) appConnections.closeFamilySockets(familyId);
    }
  });
  addShutdownStep(() => changeQueue.drain());
}

export function registerDevices(context: ServerContext): void {
  const { httpServer, database, fileStorage, findAddress, scheduler, retention, config, logger } = context;
  registerBindingRoutes(httpServer, { database, findAddress }, listWatchGateways(config));
  registerDeviceRoutes(httpServer, { database, fileStorage, findAddress });
  forwardDeviceChanges(context);
  scheduler.addTask('expireBindRequests', (now) => expireBindRequests(database, now));
  scheduler.addTask('expirePresence', (now) => expirePresence(database, now));
  retention.addTask('deleteFailedBindRequests', (now) => deleteFailedBindRequests(database, now));
  retention.addTask('deleteOrphanedHistories', () => deleteOrphanedHistories(database, logger));
  retention.addTask('deleteOldBindCodeFailures', (now) => deleteOldBindCodeFailures(database, now));
  retention.addTask('deleteExpiredClaims', (now) => deleteExpiredClaims(database, now));
}
