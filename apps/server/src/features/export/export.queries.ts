import { addMilliseconds } from '@family-safety/contract/time';
import { and, eq, gt, gte, isNull, or } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { devices } from '../devices/devices.tables';
import { listPointsAfter } from '../locations/history.queries';
import type { LocationPointRow } from '../locations/locations.tables';
import type { RecordSet } from './record-sets';

export const EXPORT_PAGE_SIZE = 500;

export interface ExportScope {
  deviceId: string;
  /** Older history is omitted, although it is stored until the next retention run. */
  retentionCutoff: Date;
}

/** A device can be deleted during a download, and its history remains until the next retention run. */
export async function isDeviceStored(database: Database, deviceId: string): Promise<boolean> {
  return (await database.$count(devices, eq(devices.id, deviceId))) > 0;
}

/** Yields non-empty pages. Each page is a query of its own, so a slow download holds no database connection. */
export async function* readRecordPages<Row>(
  database: Database,
  { table, keyColumn, columns, retentionColumn }: RecordSet<Row>,
  { deviceId, retentionCutoff }: ExportScope,
): AsyncGenerator<Row[]> {
  const recordColumns: Record<string, typeof keyColumn> = columns;
  const isRetained = retentionColumn && or(isNull(retentionColumn), gte(retentionColumn, retentionCutoff));
  let lastKey: unknown;
  while (await isDeviceStored(database, deviceId)) {
    const rows = await database
      .select({ key: keyColumn, record: recordColumns })
      .from(table)
      .where(and(eq(table.deviceId, deviceId), isRetained, lastKey === undefined ? undefined : gt(keyColumn, lastKey)))
      .orderBy(keyColumn)
      .limit(EXPORT_PAGE_SIZE);
    if (rows.length > 0) yield rows.map((row) => row.record as Row);
    if (rows.length < EXPORT_PAGE_SIZE) return;
    lastKey = rows.at(-1)?.key;
  }
}

/** Like `readRecordPages`, for the points, which are in two tables. */
export async function* readLocationPages(
  database: Database,
  { deviceId, retentionCutoff }: ExportScope,
): AsyncGenerator<Omit<LocationPointRow, 'deviceId'>[]> {
  let cursor = addMilliseconds(retentionCutoff, -1);
  while (await isDeviceStored(database, deviceId)) {
    const points = await listPointsAfter(database, deviceId, cursor, EXPORT_PAGE_SIZE);
    const lastPoint = points.at(-1);
    if (!lastPoint) return;
    yield points.map(({ deviceId: _deviceId, ...point }) => point);
    cursor = lastPoint.recordedAt;
  }
}
