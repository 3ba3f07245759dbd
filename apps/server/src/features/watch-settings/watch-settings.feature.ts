import type { ServerContext } from '../../server-context';
import { recordSyncAnswer, takePendingSettings } from './settings-sync.service';
import { registerWatchSettingsRoutes } from './watch-settings.routes';

export function registerWatchSettings({ httpServer, database, uplinks, downlinks }: ServerContext): void {
  registerWatchSettingsRoutes(httpServer, database);
  downlinks.addSource((watch) => takePendingSettings(database, watch));
  uplinks.addHandler('ack', (watch, answer) => recordSyncAnswer(database, watch, answer));
}
