import { MAX_MEDIA_BYTES_PER_FAMILY, type Upload } from '@family-safety/contract/media';
import { addMilliseconds, HOUR_MS } from '@family-safety/contract/time';
import { AppError } from '../../app-error';
import { findDeviceAccess } from '../../authorization/authorization.queries';
import { lockKey, type Database, type Transaction } from '../../database/database';
import type { Logger } from '../../logger';
import type { FileStorage } from './file-storage';
import {
  attachMediaFile,
  deleteMediaFileRow,
  findMediaFile,
  insertEmptyMediaFile,
  isMediaFileDetached,
  listDetachedMediaFiles,
  sumFamilyMediaBytes,
} from './media.queries';
import type { MediaFileRow, NewMediaFile } from './media.tables';

// A new file is detached until `attachMedia` commits, so retention leaves recent files alone.
const ATTACHMENT_TIMEOUT_MS = HOUR_MS;

export interface MediaDependencies {
  database: Database;
  fileStorage: FileStorage;
}

/**
 * Stores `upload` as a detached file. The row precedes the file, so that no failure leaves an untracked file. It is
 * inserted while a promised `upload` is being encoded.
 */
export async function storeMedia(
  { database, fileStorage }: MediaDependencies,
  upload: Upload | Promise<Upload>,
  now: Date,
): Promise<NewMediaFile> {
  const [id, [encoding]] = await Promise.all([insertEmptyMediaFile(database, now), Promise.allSettled([upload])]);
  if (encoding.status === 'rejected') {
    await deleteMediaFileRow(database, id);
    throw encoding.reason;
  }
  const { contentType, bytes } = encoding.value;
  await fileStorage.write(id, bytes);
  return { id, contentType, byteCount: bytes.byteLength };
}

/** Makes a stored file available to the family of `deviceId`, within that family's quota. */
export async function attachMedia(
  transaction: Transaction,
  mediaFile: NewMediaFile,
  { deviceId, familyId }: { deviceId: string; familyId: string },
): Promise<void> {
  lockKey(transaction, `media:${familyId}`);
  const usedByteCount = await sumFamilyMediaBytes(transaction, familyId);
  if (usedByteCount + mediaFile.byteCount > MAX_MEDIA_BYTES_PER_FAMILY) {
    throw new AppError(
      'media_quota_reached',
      `Media quota reached: usedByteCount=${usedByteCount}, byteCount=${mediaFile.byteCount}`,
    );
  }
  attachMediaFile(transaction, mediaFile, deviceId);
}

export async function getMemberMedia(database: Database, userId: string, mediaId: string): Promise<MediaFileRow> {
  const mediaFile = await findMediaFile(database, mediaId);
  if (!mediaFile?.deviceId || !(await findDeviceAccess(database, userId, mediaFile.deviceId))) {
    throw new AppError('not_found', `Media not found: mediaId=${mediaId}`);
  }
  return mediaFile;
}

export async function getWatchMedia(database: Database, deviceId: string, mediaId: string): Promise<MediaFileRow> {
  const mediaFile = await findMediaFile(database, mediaId);
  if (mediaFile?.deviceId !== deviceId) throw new AppError('not_found', `Media not found: mediaId=${mediaId}`);
  return mediaFile;
}

async function deleteMedia({ database, fileStorage }: MediaDependencies, mediaId: string): Promise<void> {
  await fileStorage.delete(mediaId);
  await deleteMediaFileRow(database, mediaId);
}

/** Ends an upload. A refused or repeated one counts towards no quota, so its files must not wait for retention. */
export async function discardUnattachedMedia(dependencies: MediaDependencies, files: NewMediaFile[]): Promise<void> {
  for (const { id } of files) {
    if (await isMediaFileDetached(dependencies.database, id)) await deleteMedia(dependencies, id);
  }
}

export async function deleteDetachedMedia(dependencies: MediaDependencies, logger: Logger, now: Date): Promise<void> {
  const files = await listDetachedMediaFiles(dependencies.database, addMilliseconds(now, -ATTACHMENT_TIMEOUT_MS));
  for (const { id } of files) {
    await deleteMedia(dependencies, id).catch((error: unknown) =>
      logger.error({ err: error }, 'Deleting a media file failed'),
    );
  }
}
