import type { ServerContext } from '../../server-context';
import { registerAddressRoutes } from './addresses.routes';

export function registerAddresses({ httpServer, database, townIndex }: ServerContext): void {
  registerAddressRoutes(httpServer, { database, townIndex });
}
