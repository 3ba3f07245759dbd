import { EventEmitter } from 'node:events';
import type { Uplink, UplinkResult } from '@family-safety/contract/watch-protocol';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import type { WebSocket } from '@fastify/websocket';
import { expect, test } from 'vitest';
import { TOWN_CENTER } from '../../../test/factories';
import { DEFAULT_START_TIME } from '../../../test/fake-clock';
import { FrameLog } from '../../../test/frame-log';
import { createWatchIdentity } from '../../features/devices/watch-identity';
import { createLogger } from '../../logger';
import { FramePacer, MAX_TASKS_PER_ITERATION } from '../frame-pacer';
import type { WatchConnections } from '../watch-connections';
import { JsonWatchSocket } from './json-watch-socket';

const REPORT_FRAME = { id: 'report', t: DEFAULT_START_TIME, ...TOWN_CENTER, acc: 20, src: 'gps', bat: 62 };
const SOS_FRAME = { id: 'press', type: 'sos' };

/** A socket with a real pacer, and a connection that commits every uplink at once. */
function openWatchSocket() {
  const pacer = new FramePacer();
  const uplinks = new FrameLog<Uplink>();
  const results = new FrameLog<UplinkResult>();
  const identity = createWatchIdentity(generateWatchCredentials());
  const connection = { identity, recordActivity() {}, receive: async (uplink: Uplink) => uplinks.add(uplink) };
  const connections = { add: () => connection } as unknown as WatchConnections;
  const socket = Object.assign(new EventEmitter(), { send: (text: string) => results.add(JSON.parse(text)) });
  new JsonWatchSocket(
    { connections, pacer, logger: createLogger('silent') },
    socket as WebSocket,
    identity,
  ).startListening();
  const receiveFrame = (frame: object) => socket.emit('message', Buffer.from(JSON.stringify(frame)));
  return { pacer, uplinks, results, receiveFrame };
}

test('an SOS is handled before the backlog of reports that preceded it', async () => {
  const { uplinks, receiveFrame } = openWatchSocket();
  for (let frameCount = 0; frameCount < 2 * MAX_TASKS_PER_ITERATION; frameCount += 1) receiveFrame(REPORT_FRAME);

  receiveFrame(SOS_FRAME);

  expect([await uplinks.take(), await uplinks.take()]).toMatchObject([{ type: 'sos' }, { type: 'location' }]);
});

test('an SOS is acknowledged before the backlog of results', async () => {
  const { pacer, results, receiveFrame } = openWatchSocket();
  pacer.scheduleResult(() => results.add({ ack: REPORT_FRAME.id, ok: true }));

  receiveFrame(SOS_FRAME);

  expect(await results.take()).toEqual({ ack: SOS_FRAME.id, ok: true });
});

test('an SOS throttles the pacer until it is acknowledged', async () => {
  const { pacer, results, receiveFrame } = openWatchSocket();

  receiveFrame(SOS_FRAME);
  expect(pacer.pendingSosCount).toBe(1);

  await results.take();
  expect(pacer.pendingSosCount).toBe(0);
});
