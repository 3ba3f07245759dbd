import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { UplinkRouter } from './uplink-router';

const WATCH = { imei: 'imei', deviceId: 'device', familyId: 'family', connectionId: 'connection' };

/** Routes 10 uplinks to a handler that never finishes, and counts those that it has started. */
async function countStartedUplinks(options: { isSequential: boolean }) {
  const router = new UplinkRouter();
  let startedCount = 0;
  router.addHandler('ping', () => new Promise(() => (startedCount += 1)), options);
  for (let index = 0; index < 10; index += 1)
    void router.getRoute('ping').handleUplink(WATCH, { type: 'ping' }, new Date(0));
  await setImmediate();
  return startedCount;
}

test('a sequential handler runs at most 3 uplinks at once', async () => {
  expect(await countStartedUplinks({ isSequential: true })).toBe(3);
});

test('an uplink that is not sequential waits for no other', async () => {
  expect(await countStartedUplinks({ isSequential: false })).toBe(10);
});
