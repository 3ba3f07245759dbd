import type { ServerContext } from '../../server-context';
import { calculateRetentionCutoff } from '../locations/retention-cutoff';
import { deleteAlertsBefore } from './alerts.queries';
import { registerAlertRoutes } from './alerts.routes';

export function registerAlerts({ httpServer, database, retention }: ServerContext): void {
  registerAlertRoutes(httpServer, database);
  retention.addTask('deleteOldAlerts', (now) => deleteAlertsBefore(database, calculateRetentionCutoff(now)));
}
