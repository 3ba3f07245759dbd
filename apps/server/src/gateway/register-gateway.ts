import type { ServerContext } from '../server-context';
import { createConnectionStarter } from './connection-starter';
import { FramePacer } from './frame-pacer';
import { sendHeartbeats } from './heartbeat';
import { registerJsonGateway } from './json/json-gateway';
import { WatchConnections } from './watch-connections';

export function registerGateway(context: ServerContext): WatchConnections {
  const { database, clock, logger, uplinks, downlinks, events, scheduler, addSocketRoute } = context;
  const starter = createConnectionStarter({ database, clock, downlinks });
  const connections = new WatchConnections({ database, clock, logger, uplinks, downlinks, starter }, events);
  registerJsonGateway(addSocketRoute, { connections, logger, pacer: new FramePacer() });
  scheduler.addTask('sendHeartbeats', (now) => sendHeartbeats(database, connections.list(), now));
  context.addShutdownStep(() => connections.drain());
  return connections;
}
