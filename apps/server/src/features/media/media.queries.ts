import { and, eq, isNull, lte, sum } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getSingleRow } from '../../database/results';
import { devices } from '../devices/devices.tables';
import { mediaFiles, type MediaFileRow } from './media.tables';

export async function insertMediaFile(
  database: Queryable,
  mediaFile: typeof mediaFiles.$inferInsert,
): Promise<MediaFileRow> {
  return getSingleRow(await database.insert(mediaFiles).values(mediaFile).returning());
}

export async function findMediaFile(database: Queryable, mediaId: string): Promise<MediaFileRow | undefined> {
  const [mediaFile] = await database.select().from(mediaFiles).where(eq(mediaFiles.id, mediaId));
  return mediaFile;
}

/** The row lock waits for a transaction that is still attaching the file. */
export async function isMediaFileDetached(database: Queryable, mediaId: string): Promise<boolean> {
  const [mediaFile] = await database.select().from(mediaFiles).where(eq(mediaFiles.id, mediaId)).for('share');
  return mediaFile?.deviceId === null;
}

export async function attachMediaFile(database: Queryable, mediaId: string, deviceId: string): Promise<void> {
  await database.update(mediaFiles).set({ deviceId }).where(eq(mediaFiles.id, mediaId));
}

export async function detachMediaFile(database: Queryable, mediaId: string): Promise<void> {
  await database.update(mediaFiles).set({ deviceId: null }).where(eq(mediaFiles.id, mediaId));
}

export async function sumFamilyMediaBytes(database: Queryable, familyId: string): Promise<number> {
  const rows = await database
    .select({ byteCount: sum(mediaFiles.byteCount) })
    .from(mediaFiles)
    .innerJoin(devices, eq(devices.id, mediaFiles.deviceId))
    .where(eq(devices.familyId, familyId));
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
