import type { Coordinates } from '@family-safety/contract/geometry';
import { addMilliseconds, SECOND_MS } from '@family-safety/contract/time';
import { expect, onTestFinished, vi } from 'vitest';
import { buildPosition } from '../../../test/factories';
import { createZone } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import { openDatabase } from '../../database/database';
import { createLogger } from '../../logger';
import { createLocationPipeline } from './location-pipeline';

const INSIDE = buildPosition(0);
const OUTSIDE = buildPosition(5000);

/** Returns a function that stores the device's next point, and resolves with the writer that has stored it. */
function startPipeline({ database, databaseUrl, jobs, clock }: TestServer, deviceId: string) {
  const priorityDatabase = openDatabase(databaseUrl, 1, createLogger('silent'));
  onTestFinished(() => priorityDatabase.$client.end());
  const connectPriorityWriter = vi.spyOn(priorityDatabase.$client, 'connect');
  const pipeline = createLocationPipeline({ database, priorityDatabase, jobs, clock });
  let recordedAt = clock.now();

  return async (position: Coordinates, accuracyM = 15) => {
    connectPriorityWriter.mockClear();
    recordedAt = addMilliseconds(recordedAt, SECOND_MS);
    const point = { deviceId, recordedAt, ...position, accuracyM, batteryPct: null, isAccuracyAssumed: false };
    await pipeline.enqueue({ ...point, source: 'gps' });
    return connectPriorityWriter.mock.calls.length > 0 ? 'priority' : 'routine';
  };
}

test('an exit goes to the priority writer', async ({ server, family }) => {
  await createZone(family);
  const storePoint = startPipeline(server, family.deviceId);
  await storePoint(INSIDE);

  expect(await storePoint(OUTSIDE)).toBe('priority');
});

test('a point that crosses no edge goes to a routine writer, also while a zone is uncertain', async ({
  server,
  family,
}) => {
  await createZone(family);
  const storePoint = startPipeline(server, family.deviceId);
  await storePoint(INSIDE);
  await storePoint(OUTSIDE, 1000);

  expect(await storePoint(OUTSIDE, 1000)).toBe('routine');
});

test('a deleted zone gives priority to no second point', async ({ server, family }) => {
  const zone = await createZone(family);
  const storePoint = startPipeline(server, family.deviceId);
  await storePoint(INSIDE);
  await family.admin.delete(`${family.devicePath}/zones/${zone.id}`);
  await storePoint(OUTSIDE);

  expect(await storePoint(OUTSIDE)).toBe('routine');
});
