import type { ServerContext } from '../../server-context';
import { registerAccountRoutes } from './account.routes';
import { eraseDeletedUsers } from './erase-users.service';

export function registerAccount({ httpServer, database, jobs, scheduler, logger }: ServerContext): void {
  registerAccountRoutes(httpServer, database, jobs);
  scheduler.addTask('eraseDeletedUsers', () => eraseDeletedUsers(database, logger));
}
