import { SECOND_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { WATCH_SOCKET_PATH } from '@family-safety/contract/watch-protocol';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { expect } from 'vitest';
import { openRawSocket } from '../../../test/raw-socket';
import { openRawWatch } from '../../../test/raw-watch';
import { getCommand, sendCommand } from '../../../test/remote-control';
import { createFamilyWithWatch, getDevice } from '../../../test/scenarios';
import { test } from '../../../test/server-test';

const REPORT = { t: '2027-01-12T03:00:00Z', lat: 10.77, lng: 106.7, acc: 25, src: 'gps', bat: 62 };
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

test('a new watch is told that it is unbound, and the time', async ({ server }) => {
  const watch = await openRawWatch(server, generateWatchCredentials());

  expect(await watch.received.take()).toEqual({
    type: 'authenticated',
    isBound: false,
    serverTime: server.clock.now().toISOString(),
  });
});

test('a report without `type` and `id` is stored', async ({ server, family }) => {
  const watch = await openRawWatch(server, family.watch.client.credentials);

  watch.sendFrame({ imei: family.watch.imei, ...REPORT });

  await expect.poll(() => getDevice(family)).toMatchObject({ batteryPct: 62, lastLocation: { lat: 10.77 } });
});

test('an answer with only `ack` and `ok` completes its command', async ({ server, family }) => {
  const watch = await openRawWatch(server, family.watch.client.credentials);
  const command = await sendCommand(family, 'ring');
  await watch.received.take((frame) => frame.cmd === 'ring' && frame.id === command.id);

  watch.sendFrame({ ack: command.id, ok: true });

  await expect.poll(() => getCommand(family, command)).toMatchObject({ state: 'done' });
});

test('a resent report is acknowledged again', async ({ server, family }) => {
  const watch = await openRawWatch(server, family.watch.client.credentials);
  watch.sendFrame({ ...REPORT, id: 'r1' });
  await watch.takeResult();

  watch.sendFrame({ ...REPORT, id: 'r1' });

  expect(await watch.takeResult()).toEqual({ ack: 'r1', ok: true });
});

test("a frame with another watch's IMEI is refused", async ({ server, family }) => {
  const otherFamily = await createFamilyWithWatch(server);
  const watch = await openRawWatch(server, family.watch.client.credentials);

  watch.sendFrame({ ...REPORT, imei: otherFamily.watch.imei, id: 'r1' });

  expect(await watch.takeResult()).toMatchObject({ ack: 'r1', ok: false, error: 'imei_mismatch' });
});

test("an unbound watch's report is refused", async ({ server }) => {
  const watch = await openRawWatch(server, generateWatchCredentials());

  watch.sendFrame({ ...REPORT, id: 'r1' });

  expect(await watch.takeResult()).toMatchObject({ ack: 'r1', ok: false, error: 'device_not_bound' });
});

test('a bound IMEI with another secret is closed with 4401 and receives nothing', async ({ server, family }) => {
  const otherConnection = await openRawWatch(server, { ...generateWatchCredentials(), imei: family.watch.imei });

  expect({ closeCode: await otherConnection.closed, frames: otherConnection.received.frames }).toEqual({
    closeCode: 4401,
    frames: [],
  });
});

test('a bound IMEI with another secret stores nothing and leaves the real watch online', async ({ server, family }) => {
  const otherConnection = await openRawWatch(server, { ...generateWatchCredentials(), imei: family.watch.imei });

  otherConnection.sendFrame(REPORT);
  await otherConnection.closed;

  expect(await getDevice(family)).toMatchObject({ online: true, lastLocation: null });
});

test.for(['', '{"t":', 'null', '[]', '"text"', '{}', '{"type":"listen"}', '{"type":"constructor"}'])(
  'the frame %j gets an error',
  async (text, { server, family }) => {
    const watch = await openRawWatch(server, family.watch.client.credentials);

    watch.socket.send(text);

    expect(await watch.takeResult()).toMatchObject({ ok: false, error: 'invalid_input' });
  },
);

test('the connection stays usable after a malformed frame', async ({ server, family }) => {
  const watch = await openRawWatch(server, family.watch.client.credentials);
  watch.socket.send(Buffer.from([0xff, 0x00, 0xfe]));
  await watch.takeResult();

  watch.sendFrame({ ...REPORT, id: 'r1' });

  expect(await watch.takeResult()).toEqual({ ack: 'r1', ok: true });
});

test('an answer to an unknown command id is ignored', async ({ family }) => {
  expect(await family.watch.client.send({ type: 'ack', ack: 'c_91', ok: true })).toMatchObject({ ok: true });
});

test('a frame over 64 KiB closes the connection', async ({ server }) => {
  const watch = await openRawWatch(server, generateWatchCredentials());

  watch.socket.send('x'.repeat(64 * 1024 + 1));

  expect(await watch.closed).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
});

test('a watch that sends 5,000 reports without waiting has each acknowledged', async ({ server, family }) => {
  const watch = await openRawWatch(server, family.watch.client.credentials);

  for (let index = 0; index < 5000; index += 1) watch.sendFrame({ ...REPORT, id: `r${index}` });

  await expect.poll(() => watch.received.frames.filter((frame) => frame.ok === true).length).toBe(5000);
});

test('a first frame other than authenticate closes the connection', async ({ server }) => {
  const rawSocket = await openRawSocket(server.url + WATCH_SOCKET_PATH);

  rawSocket.sendFrame(REPORT);

  expect(await rawSocket.closed).toBe(CLOSE_CODES.unauthenticated);
});

test('a connection that does not authenticate within 10 s is closed', async ({ server }) => {
  const rawSocket = await openRawSocket(server.url + WATCH_SOCKET_PATH);

  await server.clock.advance(10 * SECOND_MS);

  expect(await rawSocket.closed).toBe(CLOSE_CODES.authenticationTimeout);
});
