import type { ServerContext } from '../../server-context';
import { calculateRetentionCutoff } from '../locations/retention-cutoff';
import { completeCommand, expireCommands, takePendingCommands } from './command-lifecycle.service';
import { deleteCommandsBefore } from './commands.queries';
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
  downlinks.addSource((watch, now) => takePendingCommands(database, watch, now));
  uplinks.addHandler('ack', (watch, answer, now) => completeCommand(database, watch, answer, now));
  scheduler.addTask('expireCommands', (now) => expireCommands(database, now));
  retention.addTask('deleteOldCommands', (now) => deleteCommandsBefore(database, calculateRetentionCutoff(now)));
}
