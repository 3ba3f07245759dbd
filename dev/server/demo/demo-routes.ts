import { CLOSE_CODES, parseJsonFrame } from '@family-safety/contract/transport';
import type { HttpServer } from '@family-safety/server/http/http-server';
import { decodeFrameText } from '@family-safety/server/realtime/json-socket';
import { WatchSnapshotSchema } from '@family-safety/simulated-watch/feature-stores';
import { serializeWatch } from '@family-safety/simulated-watch/saved-watch';
import type { SimulatedWatch } from '@family-safety/simulated-watch/simulated-watch';
import type { WebSocket } from '@fastify/websocket';
import type { Demo } from './demo';

export const DEMO_ROUTES = ['GET /dev/watches/:imei/takeover'];

const takeoverSockets = new WeakMap<SimulatedWatch, WebSocket>();

/**
 * Sends `watch` to a page. The page's own gateway connection then supersedes the headless one, and the page sends each
 * change of state back. The headless watch resumes when `socket` closes, and not when the device goes offline, because
 * the page may be simulating a loss of signal.
 */
function serveTakeover(socket: WebSocket, watch: SimulatedWatch): void {
  takeoverSockets.get(watch)?.close(CLOSE_CODES.superseded);
  takeoverSockets.set(watch, socket);
  socket.send(serializeWatch(watch));

  socket.on('message', (data) => {
    // The gateway supersedes only a bound connection, so an unbound watch is still running here.
    watch.core.stop();
    const snapshot = parseJsonFrame(WatchSnapshotSchema, decodeFrameText(data));
    if (snapshot) watch.core.featureStores.restoreSnapshot(snapshot);
  });
  socket.on('close', () => {
    if (takeoverSockets.get(watch) !== socket) return;
    // After a very short takeover, close code 4409 may still be in transit on the old connection.
    watch.core.stop();
    watch.core.start();
  });
}

export function registerDemoRoutes(server: HttpServer, demo: Demo): void {
  server.get<{ Params: { imei: string } }>(
    '/dev/watches/:imei/takeover',
    { websocket: true, schema: { hide: true } },
    (socket, { params }) => {
      const watch = demo.watches.find(({ core }) => core.client.credentials.imei === params.imei);
      if (watch) serveTakeover(socket, watch);
      else socket.close();
    },
  );

  server.addHook('onResponse', (request, reply, done) => {
    const isSignIn = request.method === 'POST' && request.routeOptions.url === '/v1/auth/sessions';
    if (isSignIn && reply.statusCode < 400) demo.startUnscheduledTrip();
    done();
  });
}
