import { randomUUID } from 'node:crypto';
import type { Downlink } from '@family-safety/contract/watch-protocol';
import { runTransaction } from '../src/database/database';
import { createSecretlessIdentity } from '../src/features/devices/watch-identity';
import { createConnectionStarter } from '../src/gateway/connection-starter';
import { DownlinkSources } from '../src/gateway/downlink-sources';
import { UplinkRouter } from '../src/gateway/uplink-router';
import { WatchConnections } from '../src/gateway/watch-connections';
import { createLogger } from '../src/logger';
import { createEventListener } from '../src/realtime/event-listener';
import { publishEvents } from '../src/realtime/events';
import { FrameLog } from './frame-log';
import type { TestServer } from './test-server';

/** The protocol-independent gateway of a second process, which shares only its database with `server`. */
export async function startSecretlessGateway({ database, databaseUrl, clock }: TestServer) {
  const logger = createLogger('silent');
  const events = createEventListener(databaseUrl, logger);
  await events.connect();
  const dependencies = { database, clock, logger, uplinks: new UplinkRouter(), downlinks: new DownlinkSources() };
  const connections = new WatchConnections({ ...dependencies, starter: createConnectionStarter(dependencies) }, events);

  const supersededConnectionIds = new FrameLog<string>();
  events.subscribe('watch_superseded', ({ connectionId }) => supersededConnectionIds.add(connectionId));

  /** Events arrive in commit order, so an event for an unknown connection follows all that were committed before it. */
  async function waitForEarlierEvents(imei: string) {
    const connectionId = randomUUID();
    await runTransaction(database, (transaction) =>
      publishEvents(transaction, [{ type: 'watch_superseded', imei, connectionId }]),
    );
    await supersededConnectionIds.take((supersededId) => supersededId === connectionId);
  }

  async function connectWatch(imei: string) {
    // A late `binding_changed` event would close the new connection.
    await waitForEarlierEvents(imei);
    const downlinks = new FrameLog<Downlink>();
    const closeCodes = new FrameLog<number>();
    const connection = connections.add(createSecretlessIdentity(imei, 'setracker'), {
      send: (downlink) => downlinks.add(downlink),
      ping: () => connection.recordActivity(),
      close: (closeCode) => closeCodes.add(closeCode),
    });
    await connection.identityUpdated;
    const takeBindCommand = () =>
      downlinks.take((downlink): downlink is Required<Extract<Downlink, { cmd: 'bind' }>> => 'code' in downlink);
    return { connection, downlinks, closeCodes, takeBindCommand };
  }

  return { connectWatch, stop: () => events.stop() };
}
