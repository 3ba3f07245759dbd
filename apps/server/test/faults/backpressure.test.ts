import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { addMilliseconds } from '@family-safety/contract/time';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import type { WebSocket, WebSocketServer } from 'ws';
import { runTransaction } from '../../src/database/database';
import { publishEvents, type ServerEvent } from '../../src/realtime/events';
import { MAX_BUFFERED_BYTES } from '../../src/realtime/json-socket';
import { TOWN_CENTER } from '../factories';
import { openRawWatch } from '../raw-watch';
import { createFamilyWithWatch, type FamilyWithWatch } from '../scenarios';
import { pressSos } from '../sos';
import { startTestServer, type TestServer } from '../test-server';
import type { TestUser } from '../test-user';
import { holdDeviceLock } from './database-faults';

let server: TestServer;
let socketServer: WebSocketServer;

beforeAll(async () => {
  server = await startTestServer({
    extension: {
      register(httpServer) {
        socketServer = httpServer.websocketServer;
      },
    },
  });
});
afterAll(() => server.stop());

/** The server's end of the socket that was opened last. */
function getNewestServerSocket(): WebSocket {
  const serverSocket = [...socketServer.clients].at(-1);
  assert(serverSocket);
  return serverSocket;
}

describe('a phone that stops reading', () => {
  const EVENT_BYTE_COUNT = 7000;

  /** Opens a socket that reads and one that does not. `sendEvents` sends 350 kB to both. */
  async function openSocketPair(user: TestUser) {
    const readingSocket = await user.openSocket();
    const stalledSocket = await user.openSocket();
    const serverSocket = getNewestServerSocket();
    stalledSocket.socket.pause();
    onTestFinished(() => stalledSocket.socket.terminate());

    async function sendEvents() {
      const eventIds = Array.from({ length: 50 }, () => randomUUID());
      const events = eventIds.map<ServerEvent>((eventId) => ({
        type: 'user_event',
        userId: user.user.id,
        event: { type: 'member_joined', userId: eventId, displayName: 'x'.repeat(EVENT_BYTE_COUNT) },
      }));
      await runTransaction(server.database, (transaction) => publishEvents(transaction, events));
      await readingSocket.takeEvent('member_joined', ({ userId }) => userId === eventIds.at(-1));
    }
    return { readingSocket, serverSocket, sendEvents };
  }

  test('is disconnected when its buffer exceeds MAX_BUFFERED_BYTES', async () => {
    const { admin } = await createFamilyWithWatch(server);
    const { serverSocket, sendEvents } = await openSocketPair(admin);

    while (socketServer.clients.has(serverSocket) && serverSocket.bufferedAmount < 2 * MAX_BUFFERED_BYTES)
      await sendEvents();

    expect(socketServer.clients.has(serverSocket)).toBe(false);
  });

  test("does not delay the SOS on the family's other phone", async () => {
    const family = await createFamilyWithWatch(server);
    const { readingSocket, serverSocket, sendEvents } = await openSocketPair(family.admin);
    while (serverSocket.bufferedAmount === 0) await sendEvents();

    const { id } = await pressSos(family);

    expect(await readingSocket.takeEvent('alert_created')).toMatchObject({ alert: { id } });
    expect(serverSocket.bufferedAmount).toBeGreaterThan(0);
  });
});

describe('a watch that floods', () => {
  async function openFloodingWatch({ watch }: FamilyWithWatch) {
    watch.client.disconnect();
    const rawWatch = await openRawWatch(server, watch.client.credentials);
    await rawWatch.takeFrame('authenticated');
    onTestFinished(() => rawWatch.socket.terminate());
    return rawWatch;
  }

  /** Sends 5,000 reports while none can be stored, and waits until the server has stopped reading. */
  async function floodWithReports() {
    const family = await createFamilyWithWatch(server);
    const rawWatch = await openFloodingWatch(family);
    const serverSocket = getNewestServerSocket();
    let readFrameCount = 0;
    serverSocket.on('message', () => (readFrameCount += 1));
    const lock = await holdDeviceLock(server, family.deviceId);

    for (let index = 0; index < 5000; index += 1) {
      const t = addMilliseconds(server.clock.now(), index).toISOString();
      rawWatch.sendFrame({
        id: randomUUID(),
        imei: family.watch.imei,
        t,
        ...TOWN_CENTER,
        acc: 20,
        src: 'gps',
        bat: 62,
      });
    }
    await expect.poll(() => serverSocket.isPaused).toBe(true);
    await lock.waitForBlockedConnections();
    return { rawWatch, lock, readFrameCount };
  }

  test('has fewer than 2,000 of its frames in memory', async () => {
    const { readFrameCount } = await floodWithReports();

    expect(readFrameCount).toBeLessThan(2000);
  });

  test('has every report acknowledged once its reports can be stored', async () => {
    const { rawWatch, lock } = await floodWithReports();

    await lock.release();

    await expect.poll(() => rawWatch.received.frames.filter(({ ok }) => ok).length).toBe(5000);
  });

  test("with reports does not delay another watch's SOS", async () => {
    const family = await createFamilyWithWatch(server);
    const socket = await family.admin.openSocket();
    await floodWithReports();

    const { id } = await pressSos(family);

    expect(await socket.takeEvent('alert_created')).toMatchObject({ alert: { id } });
  });

  test("with SOS presses does not delay another watch's SOS", async () => {
    const pressCount = 200;
    const family = await createFamilyWithWatch(server);
    const floodingFamily = await createFamilyWithWatch(server);
    const rawWatch = await openFloodingWatch(floodingFamily);
    for (let index = 0; index < pressCount; index += 1)
      rawWatch.sendFrame({ type: 'sos', id: randomUUID(), imei: floodingFamily.watch.imei });
    await rawWatch.takeResult();

    await family.watch.client.send({ type: 'sos' });

    expect(rawWatch.received.frames.filter(({ ok }) => ok).length).toBeLessThan(pressCount / 2);
  });
});
