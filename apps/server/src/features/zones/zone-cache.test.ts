import { expect } from 'vitest';
import { buildPosition } from '../../../test/factories';
import { createZone } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import { runTransaction } from '../../database/database';
import { lockDeviceRow } from '../devices/devices.queries';
import type { LocationPointRow } from '../locations/locations.tables';
import { ZoneCache } from './zone-cache';
import { listZoneRows } from './zones.queries';

function loadSummaries({ database }: TestServer, cache: ZoneCache, deviceId: string) {
  return runTransaction(database, async (transaction) =>
    cache.getSummaries(transaction, [await lockDeviceRow(transaction, deviceId)]),
  );
}

async function createCacheWithUncommittedEntry({ database }: TestServer, deviceId: string) {
  const cache = new ZoneCache();
  const [zone] = await listZoneRows(database, [deviceId]);
  cache.setUncommittedZones(deviceId, [{ ...zone, lastInside: true }]);
  return cache;
}

test.for([
  [0, false],
  [1000, true],
] as const)(
  'after an uncommitted entry, the prediction for distanceM=%i is %s',
  async ([distanceM, expectedPrediction], { server, family }) => {
    await createZone(family);
    const cache = await createCacheWithUncommittedEntry(server, family.deviceId);
    const point = { deviceId: family.deviceId, ...buildPosition(distanceM), accuracyM: 15 } as LocationPointRow;

    expect(cache.predictZoneCrossing(point)).toBe(expectedPrediction);
  },
);

test('a batch gets the stored zones instead of uncommitted ones', async ({ server, family }) => {
  await createZone(family);
  const cache = await createCacheWithUncommittedEntry(server, family.deviceId);

  const summaries = await loadSummaries(server, cache, family.deviceId);

  expect(summaries).toEqual(await loadSummaries(server, new ZoneCache(), family.deviceId));
});
