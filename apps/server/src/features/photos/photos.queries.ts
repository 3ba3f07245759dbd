import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { users } from '../account/account.tables';
import { photos, type PhotoRow } from './photos.tables';

export interface PhotoKey {
  deviceId: string;
  photoId: string;
}

export type PhotoDetails = PhotoRow & { requesterName: string | null };

export async function insertPhoto(database: Queryable, photo: typeof photos.$inferInsert): Promise<void> {
  await database.insert(photos).values(photo);
}

export function listNewestPhotos(
  database: Queryable,
  { deviceId, beforeSequence }: { deviceId: string; beforeSequence: number | undefined },
  maxCount: number,
): Promise<PhotoDetails[]> {
  const isBeforeCursor = beforeSequence === undefined ? undefined : lt(photos.sequence, beforeSequence);
  return database
    .select({ ...getTableColumns(photos), requesterName: users.displayName })
    .from(photos)
    .leftJoin(users, eq(users.id, photos.requestedBy))
    .where(and(eq(photos.deviceId, deviceId), isBeforeCursor))
    .orderBy(desc(photos.sequence))
    .limit(maxCount);
}

export async function deletePhotoRow(
  database: Queryable,
  { deviceId, photoId }: PhotoKey,
): Promise<PhotoRow | undefined> {
  const [photo] = await database
    .delete(photos)
    .where(and(eq(photos.id, photoId), eq(photos.deviceId, deviceId)))
    .returning();
  return photo;
}
