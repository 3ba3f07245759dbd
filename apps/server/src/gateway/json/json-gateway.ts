import { WATCH_SOCKET_PATH, WatchAuthenticateSchema } from '@family-safety/contract/watch-protocol';
import { createWatchIdentity } from '../../features/devices/watch-identity';
import type { AddSocketRoute } from '../../realtime/socket-routes';
import { JsonWatchSocket, type JsonGatewayDependencies } from './json-watch-socket';

export function registerJsonGateway(addSocketRoute: AddSocketRoute, dependencies: JsonGatewayDependencies): void {
  addSocketRoute(WATCH_SOCKET_PATH, WatchAuthenticateSchema, (socket, credentials) =>
    new JsonWatchSocket(dependencies, socket, createWatchIdentity(credentials)).startListening(),
  );
}
