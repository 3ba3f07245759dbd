import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { LocationPointRow } from './locations.tables';
import {
  createPointRouter,
  MAX_PRIORITY_POINTS_PER_DEVICE,
  SATURATION_DEVICE_COUNT,
  type PointBatch,
} from './point-router';

const PRIORITY_SOURCE = 'gps';
const BACKLOG_SIZE = 2500;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function buildPoint({ deviceId, isPriority }: { deviceId: string; isPriority: boolean }) {
  return { deviceId, source: isPriority ? PRIORITY_SOURCE : 'wifi' } as LocationPointRow;
}

/** A routine batch takes 100 ms, and a priority batch 10 ms. */
function createRouter() {
  const storedPoints: LocationPointRow[] = [];
  const storeBatch = vi.fn(async ({ points, isPriority }: PointBatch) => {
    await new Promise((resolve) => setTimeout(resolve, isPriority ? 10 : 100));
    storedPoints.push(...points);
  });
  const router = createPointRouter({ storeBatch, isPriorityPoint: (point) => point.source === PRIORITY_SOURCE });
  return { router, storeBatch, storedPoints };
}

function enqueuePriorityBacklog(router: ReturnType<typeof createPointRouter>) {
  for (let pointCount = 0; pointCount < BACKLOG_SIZE; pointCount += 1)
    void router.enqueue(buildPoint({ deviceId: '1', isPriority: true }));
}

test("a priority point is stored before another device's routine point", async () => {
  const { router, storedPoints } = createRouter();

  void router.enqueue(buildPoint({ deviceId: '1', isPriority: false }));
  void router.enqueue(buildPoint({ deviceId: '2', isPriority: true }));
  await vi.runAllTimersAsync();

  expect(storedPoints.map((point) => point.deviceId)).toEqual(['2', '1']);
});

test('priority points share a batch while more than SATURATION_DEVICE_COUNT devices have queued points', async () => {
  const { router, storeBatch } = createRouter();
  for (let deviceIndex = 0; deviceIndex < SATURATION_DEVICE_COUNT; deviceIndex += 1)
    void router.enqueue(buildPoint({ deviceId: `routine-${deviceIndex}`, isPriority: false }));

  void router.enqueue(buildPoint({ deviceId: '2', isPriority: true }));
  await vi.advanceTimersByTimeAsync(99);
  void router.enqueue(buildPoint({ deviceId: '3', isPriority: true }));
  await vi.runAllTimersAsync();

  expect(storeBatch.mock.calls.filter(([batch]) => batch.isPriority)).toHaveLength(1);
});

test("one device's backlog does not delay another device's priority point", async () => {
  const { router, storeBatch } = createRouter();
  for (let pointCount = 0; pointCount < 2 * SATURATION_DEVICE_COUNT; pointCount += 1)
    void router.enqueue(buildPoint({ deviceId: '1', isPriority: false }));

  void router.enqueue(buildPoint({ deviceId: '2', isPriority: true }));
  await vi.advanceTimersByTimeAsync(0);

  expect(storeBatch).toHaveBeenCalledWith(expect.objectContaining({ isPriority: true }));
});

test("a backlog that starts with a priority point does not delay another device's priority point", async () => {
  const { router, storedPoints } = createRouter();
  enqueuePriorityBacklog(router);

  void router.enqueue(buildPoint({ deviceId: '2', isPriority: true }));
  await vi.runAllTimersAsync();

  expect(storedPoints.findIndex((point) => point.deviceId === '2')).toBe(MAX_PRIORITY_POINTS_PER_DEVICE);
});

test('countItems includes the points that wait to change their writer', () => {
  const { router } = createRouter();

  enqueuePriorityBacklog(router);

  expect(router.countItems()).toBe(BACKLOG_SIZE);
});

test('drain waits for the points that change their writer', async () => {
  const { router, storedPoints } = createRouter();
  enqueuePriorityBacklog(router);

  const storedPointCount = router.drain().then(() => storedPoints.length);
  await vi.runAllTimersAsync();

  expect(await storedPointCount).toBe(BACKLOG_SIZE);
});

test('a device whose backlog has been stored can use the priority writer', async () => {
  const { router, storeBatch } = createRouter();
  enqueuePriorityBacklog(router);
  await vi.runAllTimersAsync();

  void router.enqueue(buildPoint({ deviceId: '1', isPriority: true }));
  await vi.runAllTimersAsync();

  expect(storeBatch).toHaveBeenLastCalledWith({ points: [expect.anything()], isPriority: true });
});

test('a backlog waits for its first points while the priority writer is slow', async () => {
  const { router, storeBatch } = createRouter();
  storeBatch.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  enqueuePriorityBacklog(router);
  await vi.advanceTimersByTimeAsync(999);

  expect(storeBatch).toHaveBeenCalledOnce();
});

test('a device whose routine point has been stored can use the priority writer', async () => {
  const { router, storeBatch } = createRouter();
  void router.enqueue(buildPoint({ deviceId: '1', isPriority: false }));
  await vi.runAllTimersAsync();

  void router.enqueue(buildPoint({ deviceId: '1', isPriority: true }));
  await vi.runAllTimersAsync();

  expect(storeBatch).toHaveBeenLastCalledWith(expect.objectContaining({ isPriority: true }));
});

test('a device whose routine batch has failed can use the priority writer', async () => {
  const { router, storeBatch } = createRouter();
  storeBatch.mockRejectedValueOnce(new Error('Deadlock detected'));
  await Promise.allSettled([router.enqueue(buildPoint({ deviceId: '1', isPriority: false }))]);

  void router.enqueue(buildPoint({ deviceId: '1', isPriority: true }));
  await vi.runAllTimersAsync();

  expect(storeBatch).toHaveBeenLastCalledWith(expect.objectContaining({ isPriority: true }));
});

test("each device's points are stored in order of arrival", async () => {
  const burst = fc.record({
    deviceId: fc.constantFrom('1', '2', 'f'),
    isPriority: fc.boolean(),
    pointCount: fc.integer({ min: 1, max: 2 * MAX_PRIORITY_POINTS_PER_DEVICE }),
    gapMs: fc.nat(150),
  });
  const sortByDevice = (points: LocationPointRow[]) =>
    points.toSorted((first, second) => first.deviceId.localeCompare(second.deviceId));

  await fc.assert(
    fc.asyncProperty(fc.array(burst), async (bursts) => {
      const { router, storedPoints } = createRouter();
      const points: LocationPointRow[] = [];

      for (const { pointCount, gapMs, ...fields } of bursts) {
        for (let pointIndex = 0; pointIndex < pointCount; pointIndex += 1) {
          const point = { ...buildPoint(fields), recordedAt: new Date(points.length) };
          points.push(point);
          void router.enqueue(point);
        }
        await vi.advanceTimersByTimeAsync(gapMs);
      }
      await vi.runAllTimersAsync();

      expect(sortByDevice(storedPoints)).toEqual(sortByDevice(points));
    }),
  );
});
