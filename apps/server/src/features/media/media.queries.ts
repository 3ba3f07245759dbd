import { and, eq, isNull, lte, sql, sum } from 'drizzle-orm';
import { cachePreparedQuery } from '../../database/cache-prepared-query';
import { sendStatement, type Queryable, type Transaction } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { devices } from '../devices/devices.tables';
import { mediaFiles, type MediaFileRow, type NewMediaFile } from './media.tables';

/** Returns the id of the new row. */
export async function insertEmptyMediaFile(database: Queryable, now: Date): Promise<string> {
  const row = { contentType: 'application/octet-stream', byteCount: 0, createdAt: now };
  return getSingleRow(await database.insert(mediaFiles).values(row).returning({ id: mediaFiles.id })).id;
}

export async function findMediaFile(database: Queryable, mediaId: string): Promise<MediaFileRow | undefined> {
  const [mediaFile] = await database.select().from(mediaFiles).where(eq(mediaFiles.id, mediaId));
  return mediaFile;
}

const getDetachedFileQuery = cachePreparedQuery((database) =>
  database
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(and(eq(mediaFiles.id, sql.placeholder('mediaId')), isNull(mediaFiles.deviceId)))
    .for('share')
    .prepare('find_detached_media_file'),
);

/** The row lock waits for a transaction that is still attaching the file. */
export async function isMediaFileDetached(database: Queryable, mediaId: string): Promise<boolean> {
  const [mediaFile] = await getDetachedFileQuery(database).execute({ mediaId });
  return mediaFile !== undefined;
}

export function attachMediaFile(
  transaction: Transaction,
  { id, contentType, byteCount }: NewMediaFile,
  deviceId: string,
): void {
  sendStatement(transaction, {
    name: 'attach_media_file',
    text: 'UPDATE media_files SET device_id = $2, content_type = $3, byte_count = $4 WHERE id = $1',
    values: [id, deviceId, contentType, byteCount],
  });
}

export function detachMediaFile(transaction: Transaction, mediaId: string): void {
  sendStatement(transaction, {
    name: 'detach_media_file',
    text: 'UPDATE media_files SET device_id = NULL WHERE id = $1',
    values: [mediaId],
  });
}

const getMediaBytesQuery = cachePreparedQuery((database) =>
  database
    .select({ byteCount: sum(mediaFiles.byteCount) })
    .from(mediaFiles)
    .innerJoin(devices, eq(devices.id, mediaFiles.deviceId))
    .where(eq(devices.familyId, sql.placeholder('familyId')))
    .prepare('sum_family_media_bytes'),
);

export async function sumFamilyMediaBytes(database: Queryable, familyId: string): Promise<number> {
  const rows = await getMediaBytesQuery(database).execute({ familyId });
  return Number(getSingleRow(rows).byteCount ?? 0);
}

export function listDetachedMediaFiles(database: Queryable, createdBefore: Date): Promise<MediaFileRow[]> {
  return database
    .select()
    .from(mediaFiles)
    .where(and(isNull(mediaFiles.deviceId), lte(mediaFiles.createdAt, createdBefore)));
}

export async function deleteMediaFileRow(database: Queryable, mediaId: string): Promise<void> {
  await database.delete(mediaFiles).where(eq(mediaFiles.id, mediaId));
}
