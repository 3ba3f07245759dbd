import { MINUTE_MS } from '@family-safety/contract/time';
import { describe, expect, onTestFinished } from 'vitest';
import { advanceUptime } from '../../../test/advance-uptime';
import { createFamilyWithWatch } from '../../../test/scenarios';
import { requestBinding, startSetrackerServer, test } from '../../../test/setracker-test';
import { SetrackerWatch } from '../../../test/setracker-watch';
import { startTestServer, type TestServer } from '../../../test/test-server';
import { MAX_UNIDENTIFIED_SOCKETS } from './setracker-gateway';
import { FIRST_FRAME_TIMEOUT_MS, IDLE_TIMEOUT_MS } from './setracker-socket';

/** Returns a function that lists the causes logged from now on. */
function trackLoggedCauses({ logLines }: TestServer) {
  const startIndex = logLines.length;
  return () => logLines.slice(startIndex).flatMap((line) => JSON.parse(line).errorCode ?? []);
}

function countTcpListeners() {
  return process.getActiveResourcesInfo().filter((resourceType) => resourceType === 'TCPServerWrap').length;
}

test.for([
  { setting: 'unset', startServer: () => startTestServer(), expectedCount: 1 },
  { setting: 'set', startServer: () => startSetrackerServer(), expectedCount: 2 },
])('the server opens $expectedCount ports if SETRACKER_PORT is $setting', async ({ startServer, expectedCount }) => {
  const initialCount = countTcpListeners();

  const server = await startServer();
  onTestFinished(() => server.stop());

  expect(countTcpListeners() - initialCount).toBe(expectedCount);
});

describe('identification', () => {
  test('a watch that nobody is binding is disconnected without a reply', async ({ server }) => {
    const watch = await new SetrackerWatch(server).connect();

    watch.send('LK');
    await watch.closed;

    expect(watch.received.frames).toEqual([]);
  });

  test('the IMEI of a watch bound over TLS is disconnected without a reply', async ({ server }) => {
    const { imei } = (await createFamilyWithWatch(server)).watch;
    const watch = await new SetrackerWatch({ port: server.port, wireId: imei }).connect();

    watch.send('LK');
    await watch.closed;

    expect(watch.received.frames).toEqual([]);
  });

  test('nothing from a watch is stored before its code is entered', async ({ server }) => {
    const { admin, watch, devicePath } = await requestBinding(server);

    await watch.pressSos();
    watch.disconnect();

    expect(await admin.list('/v1/alerts')).toEqual([]);
    expect(await admin.get(devicePath)).toMatchObject({ batteryPct: null, lastLocation: null });
  });

  test('replies and commands mirror the header of an indexed frame', async ({ family: { watch } }) => {
    const header = { vendor: 'ZJ', wireId: watch.imei };
    watch.ignoredKeywords.add('LZ');
    await watch.connect();

    watch.sendRaw(`[ZJ*${watch.imei}*0021*0002*LK]`);

    await expect.poll(() => watch.received.frames).toContainEqual({ ...header, index: '0021', content: 'LK' });
    await expect.poll(() => watch.received.frames).toContainEqual({ ...header, index: '0001', content: 'LZ,0,7' });
  });

  test('one connection can use both the short id and the IMEI', async ({ family: { watch } }) => {
    watch.sendRaw(`[3G*${watch.imei}*0002*LK]`);

    expect(await watch.takeFrame('LK')).toBe('LK');
  });

  test('a bound watch is told that it is bound', async ({ family: { watch } }) => {
    watch.send('DEVPWDCHECKBIND');

    expect(await watch.takeFrame('DEVPWDCHECKBIND')).toBe('DEVPWDCHECKBIND,1,1');
  });
});

describe('presence', () => {
  test('a new connection closes the old one, and the watch stays online', async ({ family }) => {
    const { admin, watch, devicePath } = family;
    const oldConnectionClosed = watch.closed;

    await watch.connect();
    await watch.sendHeartbeat();
    await oldConnectionClosed;

    expect(await admin.get(devicePath)).toMatchObject({ online: true });
  });

  test('an SOS counts although its connection closes at once', async ({ family: { admin, watch } }) => {
    await watch.connect();

    const reply = watch.pressSos();
    watch.disconnect();
    await reply;

    expect(await admin.list('/v1/alerts')).toMatchObject([{ type: 'sos' }]);
  });

  test('a watch stays online between heartbeats 8 minutes apart', async ({ server, family }) => {
    await advanceUptime(server, 8 * MINUTE_MS);

    expect(await family.admin.get(family.devicePath)).toMatchObject({ online: true });
  });

  test('a watch is offline after 17 minutes of silence', async ({ server, family: { admin, watch, devicePath } }) => {
    await watch.sendHeartbeat();

    await advanceUptime(server, IDLE_TIMEOUT_MS);

    await expect.poll(() => admin.get(devicePath)).toMatchObject({ online: false });
  });
});

describe('bad input', () => {
  test.for([
    ['garbage', 'GET / HTTP/1.1\r\n\r\n'],
    ['wrong_length', '[3G*ID*0087*TKQ]'],
    ['truncated_frame', '[3G*ID*0087*UD,1201'],
    ['unreadable_report', '[3G*ID*0004*UD,x]'],
  ] as const)('%s is logged once, and the connection stays open', async ([cause, input], { server, family }) => {
    const listCauses = trackLoggedCauses(server);

    family.watch.sendRaw(input.replace('ID', family.watch.wireId).repeat(3));
    await family.watch.sendHeartbeat();

    expect(listCauses()).toEqual([cause]);
  });

  test.for([
    ['encrypted_firmware', '\xffAQSH\x00\x2b\x01'],
    ['frame_too_long', `[3G*4700000017*FFFF*TK,${'x'.repeat(200_000)}`],
    ['unknown_id', '[3G*4700000017*0002*LK]'],
  ] as const)('%s is logged, and closes only its connection', async ([cause, input], { server, family }) => {
    const listCauses = trackLoggedCauses(server);
    const peer = await new SetrackerWatch(server).connect();

    peer.sendRaw(input);
    await peer.closed;

    expect(listCauses()).toEqual([cause]);
    expect(await family.watch.sendHeartbeat()).toBe('LK');
  });

  test('a frame with another id closes the connection', async ({ server, family: { watch } }) => {
    const listCauses = trackLoggedCauses(server);

    watch.sendRaw('[3G*4700000017*0002*LK]');
    await watch.closed;

    expect(listCauses()).toEqual(['changed_id']);
  });

  test('a connection without a frame is closed after a minute', async ({ server, family }) => {
    const listCauses = trackLoggedCauses(server);
    const peer = await new SetrackerWatch(server).connect();
    // After this round trip, the server has accepted the connection of `peer`.
    await family.watch.sendHeartbeat();

    await server.clock.advance(FIRST_FRAME_TIMEOUT_MS);
    await peer.closed;

    expect(listCauses()).toEqual(['idle_timeout']);
  });

  test('one unidentified connection too many closes only the oldest one', async ({ server, family }) => {
    const listCauses = trackLoggedCauses(server);
    const oldestPeer = await new SetrackerWatch(server).connect();
    const peers = Array.from({ length: MAX_UNIDENTIFIED_SOCKETS }, () => new SetrackerWatch(server));
    onTestFinished(() => peers.forEach((peer) => peer.disconnect()));

    for (const peer of peers) await peer.connect();
    await oldestPeer.closed;

    expect(await family.watch.sendHeartbeat()).toBe('LK');
    expect(listCauses()).toEqual(['too_many_unidentified']);
  });

  test('an unknown keyword keeps the connection open', async ({ family: { watch } }) => {
    watch.send('appcontacttel');

    expect(await watch.sendHeartbeat()).toBe('LK');
  });

  test('a refused position is logged without its id or coordinates', async ({ server, family: { watch } }) => {
    const listCauses = trackLoggedCauses(server);

    await watch.sendAlarm({ recordedAt: new Date('2099-01-01'), lat: 12.345678 });

    expect(listCauses()).toEqual(['location_in_future']);
    expect(server.logLines.join()).not.toMatch(new RegExp(`${watch.wireId}|12\\.345678`));
  });
});
