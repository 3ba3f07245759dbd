import { HISTORY_RETENTION_MS } from '@family-safety/contract/locations';
import { ALERT_ID, buildZoneAlert } from '../../test/alert-factory';
import { buildId, buildInstant, buildLocation, DEVICE_ID, NOW } from '../../test/factories';
import { createFakeLocalDatabase } from '../../test/fake-local-database';
import { OfflineCache } from './offline-cache';

const CACHE_KEY = 'key';
const UNLIMITED_SCOPE = { cutoffMs: 0, deviceIds: undefined };
const CURRENT_SCOPE = { cutoffMs: NOW.getTime() - HISTORY_RETENTION_MS, deviceIds: [DEVICE_ID] };

async function createCacheWith(endpointName: string, data: unknown, argument?: unknown) {
  const localDatabase = createFakeLocalDatabase();
  await localDatabase.open();
  const cache = new OfflineCache(localDatabase);
  cache.writeResults(
    [{ cacheKey: CACHE_KEY, endpointName, argument, data, updatedAtMs: NOW.getTime() }],
    UNLIMITED_SCOPE,
  );
  return cache;
}

function buildAlertPages(...pages: object[][]) {
  return { pages: pages.map((items) => ({ items, nextCursor: 'cursor' })), pageParams: pages.map(() => null) };
}

test("data that does not match the endpoint's schema is not restored", async () => {
  const cache = await createCacheWith('listZones', [{ name: 'School' }]);

  expect(cache.readResult(CACHE_KEY)).toBeUndefined();
});

test('a location that version 0.1.0 stored is restored', async () => {
  const location = {
    deviceId: DEVICE_ID,
    lat: 10.77,
    lng: 106.7,
    accuracyM: 25,
    source: 'gps',
    recordedAt: buildInstant(0),
  };

  const cache = await createCacheWith('listLocations', [location]);

  expect(cache.readResult(CACHE_KEY)?.data).toEqual([location]);
});

test('only the first page of alerts is stored', async () => {
  const cache = await createCacheWith(
    'listAlerts',
    buildAlertPages([buildZoneAlert()], [buildZoneAlert({ id: buildId(2) })]),
  );

  expect(cache.readResult(CACHE_KEY)?.data).toMatchObject(buildAlertPages([{ id: ALERT_ID }]));
});

test.each([
  ['older than 30 days', { occurredAt: buildInstant(-HISTORY_RETENTION_MS - 1) }],
  ['of a removed watch', { deviceId: buildId(1) }],
])('pruning drops an alert %s', async (_description, overrides) => {
  const cache = await createCacheWith(
    'listAlerts',
    buildAlertPages([buildZoneAlert(), buildZoneAlert({ id: buildId(2), ...overrides })]),
  );

  cache.pruneResults(CURRENT_SCOPE);

  expect(cache.readResult(CACHE_KEY)?.data).toMatchObject(buildAlertPages([{ id: ALERT_ID }]));
});

test.each([
  ['2026-12-13', false],
  ['2026-12-14', true],
])('with the cutoff on 2026-12-13, the history of %s is kept: %s', async (date, isKept) => {
  const cache = await createCacheWith('listLocations', [buildLocation()], { deviceId: DEVICE_ID, date });

  cache.pruneResults(CURRENT_SCOPE);

  expect(cache.readResult(CACHE_KEY) !== undefined).toBe(isKept);
});

test("removing the family's last watch drops its history", async () => {
  const cache = await createCacheWith('listLocations', [buildLocation()], { deviceId: DEVICE_ID, date: '2027-01-12' });

  cache.pruneResults({ ...CURRENT_SCOPE, deviceIds: [] });

  expect(cache.readResult(CACHE_KEY)).toBeUndefined();
});
