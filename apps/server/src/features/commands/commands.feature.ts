import type { ServerContext } from '../../server-context';
import { calculateRetentionCutoff } from '../locations/retention-cutoff';
import { completeCommand, expireCommands, takePendingCommands } from './command-lifecycle.service';
import { deleteCommandsBefore, listDevicesWithOpenCommands } from './commands.queries';
import { registerCommandRoutes } from './commands.routes';

export function registerCommands({
  httpServer,
  database,
  uplinks,
  downlinks,
  scheduler,
  retention,
}: ServerContext): void {
  registerCommandRoutes(httpServer, database);
  downlinks.addSource({
    name: 'commands',
    takeDownlinks: (watch, now) => takePendingCommands(database, watch, now),
    listPendingDevices: (deviceIds) => listDevicesWithOpenCommands(database, deviceIds),
  });
  uplinks.addHandler('ack', (watch, answer, now) => completeCommand(database, watch, answer, now));
  scheduler.addTask('expireCommands', (now) => expireCommands(database, now));
  retention.addTask('deleteOldCommands', (now) => deleteCommandsBefore(database, calculateRetentionCutoff(now)));
}
