import type { ServerContext } from '../../server-context';
import { deleteOldPendingErasures } from './pending-erasures';
import { recordSyncAnswer, takePendingSettings } from './settings-sync.service';
import { listDevicesWithUnsyncedSettings } from './watch-settings.queries';
import { registerWatchSettingsRoutes } from './watch-settings.routes';

export function registerWatchSettings({ httpServer, database, uplinks, downlinks, retention }: ServerContext): void {
  registerWatchSettingsRoutes(httpServer, database);
  downlinks.addSource({
    name: 'watch-settings',
    takeDownlinks: (watch) => takePendingSettings(database, watch),
    listPendingDevices: (deviceIds) => listDevicesWithUnsyncedSettings(database, deviceIds),
  });
  uplinks.addHandler('ack', (watch, answer) => recordSyncAnswer(database, watch, answer));
  retention.addTask('deleteOldPendingErasures', (now) => deleteOldPendingErasures(database, now));
}
