import type { ServerContext } from '../../server-context';
import { registerAccountRoutes } from './account.routes';

export function registerAccount({ httpServer, database, jobs }: ServerContext): void {
  registerAccountRoutes(httpServer, database, jobs);
}
