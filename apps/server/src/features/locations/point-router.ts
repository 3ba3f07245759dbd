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

type Writer = BatchQueue<LocationPointRow>;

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
  /** A device keeps its writer until its last point has been processed, which preserves the order of its points. */
  const assignmentsByDeviceId = new Map<string, { writer: Writer; lastPoint: LocationPointRow }>();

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

  function selectWriter(point: LocationPointRow): Writer {
    if (isPriorityPoint(point)) return priorityWriter;
    // Device ids are random UUIDs, so half of them start with a hexadecimal digit below 8.
    return point.deviceId < '8' ? lowIdWriter : highIdWriter;
  }

  return {
    enqueue(point) {
      const writer = assignmentsByDeviceId.get(point.deviceId)?.writer ?? selectWriter(point);
      assignmentsByDeviceId.set(point.deviceId, { writer, lastPoint: point });
      return writer.enqueue(point);
    },
    countItems: () => writers.reduce((itemCount, writer) => itemCount + writer.countItems(), 0),
    async drain() {
      await Promise.all(writers.map((writer) => writer.drain()));
    },
  };
}
