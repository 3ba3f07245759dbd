import type { ServerContext } from '../../server-context';
import type { WatchConnections } from '../watch-connections';

/** Does nothing unless `SETRACKER_PORT` is set. */
export async function startSetrackerGateway(context: ServerContext, _connections: WatchConnections): Promise<void> {
  if (context.config.SETRACKER_PORT === undefined) return;
  await context.transcoder.checkAvailability();
}
