import { createBatchQueue, type BatchQueue } from '../../batch-queue';
import type { LocationPointRow } from './locations.tables';

const MAX_BATCH_SIZE = 1000;

/** Without it, a busy writer continuously commits small batches, which leaves no CPU time for alerts. */
const ROUTINE_LINGER_MS = 50;

/**
 * The writers are saturated while more devices than this have queued points. A count of points would let the backlog
 * of a few devices delay the priority points of all others.
 */
export const SATURATION_DEVICE_COUNT = 1000;

/** While the writers are saturated, a transaction for each priority point would lower the throughput. */
const SATURATED_PRIORITY_LINGER_MS = 100;

/** The further points of an assignment go to a routine writer, so that a backlog delays no other device's zone alert. */
export const MAX_PRIORITY_POINTS_PER_DEVICE = 10;

type Writer = BatchQueue<LocationPointRow>;

interface WriterAssignment {
  writer: Writer;
  lastPoint: LocationPointRow;
  /** The points since the start of the assignment. */
  pointCount: number;
  /** Set when the device exceeds `MAX_PRIORITY_POINTS_PER_DEVICE`. Resolves when its priority points have been processed. */
  priorityPointsProcessed?: Promise<void>;
}

export interface PointBatch {
  /** In order of arrival. */
  points: LocationPointRow[];
  isPriority: boolean;
}

interface PointRouterOptions {
  isPriorityPoint: (point: LocationPointRow) => boolean;
  storeBatch: (batch: PointBatch) => Promise<void>;
}

function getRoutineLingerMs(queuedPointCount: number): number {
  return queuedPointCount > 0 ? ROUTINE_LINGER_MS : 0;
}

/**
 * Distributes points among three writers. A priority point has a writer of its own, so that it waits for no routine
 * batch. Two routine writers let Node prepare one batch while PostgreSQL executes the other.
 */
export function createPointRouter({ isPriorityPoint, storeBatch }: PointRouterOptions): Writer {
  /** An assignment lasts until the device's last point has been processed, which preserves the order of its points. */
  const assignmentsByDeviceId = new Map<string, WriterAssignment>();
  let deferredPointCount = 0;

  function releaseWriters(processedPoints: LocationPointRow[]): void {
    for (const point of processedPoints) {
      if (assignmentsByDeviceId.get(point.deviceId)?.lastPoint === point) assignmentsByDeviceId.delete(point.deviceId);
    }
  }

  function getPriorityLingerMs(): number {
    const isSaturated = assignmentsByDeviceId.size > SATURATION_DEVICE_COUNT;
    return isSaturated ? SATURATED_PRIORITY_LINGER_MS : 0;
  }

  function createWriter({ isPriority }: Pick<PointBatch, 'isPriority'>): Writer {
    return createBatchQueue(
      MAX_BATCH_SIZE,
      (points) => storeBatch({ points, isPriority }).finally(() => releaseWriters(points)),
      isPriority ? getPriorityLingerMs : getRoutineLingerMs,
    );
  }
  const priorityWriter = createWriter({ isPriority: true });
  const lowIdWriter = createWriter({ isPriority: false });
  const highIdWriter = createWriter({ isPriority: false });
  const writers = [priorityWriter, lowIdWriter, highIdWriter];

  function selectRoutineWriter(deviceId: string): Writer {
    // Device ids are random UUIDs, so half of them start with a hexadecimal digit below 8.
    return deviceId < '8' ? lowIdWriter : highIdWriter;
  }

  function createAssignment(point: LocationPointRow): WriterAssignment {
    const writer = isPriorityPoint(point) ? priorityWriter : selectRoutineWriter(point.deviceId);
    const assignment = { writer, lastPoint: point, pointCount: 0 };
    assignmentsByDeviceId.set(point.deviceId, assignment);
    return assignment;
  }

  /** The calls that await the same promise resume in their order, so the points keep theirs. */
  async function deferToRoutineWriter(point: LocationPointRow, priorityPointsProcessed: Promise<void>): Promise<void> {
    deferredPointCount += 1;
    await priorityPointsProcessed;
    deferredPointCount -= 1;
    return selectRoutineWriter(point.deviceId).enqueue(point);
  }

  return {
    enqueue(point) {
      const assignment = assignmentsByDeviceId.get(point.deviceId) ?? createAssignment(point);
      assignment.lastPoint = point;
      assignment.pointCount += 1;
      if (assignment.writer !== priorityWriter || assignment.pointCount <= MAX_PRIORITY_POINTS_PER_DEVICE)
        return assignment.writer.enqueue(point);

      assignment.priorityPointsProcessed ??= priorityWriter.drain();
      return deferToRoutineWriter(point, assignment.priorityPointsProcessed);
    },
    countItems: () => writers.reduce((itemCount, writer) => itemCount + writer.countItems(), deferredPointCount),
    async drain() {
      // The deferred points reach their routine writers only after this.
      await priorityWriter.drain();
      await Promise.all([lowIdWriter.drain(), highIdWriter.drain()]);
    },
  };
}
