import { CHILD_PHOTO_SIDE_PX, type Upload } from '@family-safety/contract/media';
import { requireDevicePermission, type DeviceRequest } from '../../authorization/require-permission';
import { runTransaction, type Database, type Transaction } from '../../database/database';
import { detachMediaFile } from '../media/media.queries';
import { attachMedia, discardUnattachedMedia, storeMedia, type MediaDependencies } from '../media/media.service';
import { sanitizePhoto } from '../media/sanitize-photo';
import { publishDeviceChanges } from './device-events';
import { lockDeviceRow, updateDeviceRow } from './devices.queries';

async function replacePhoto(transaction: Transaction, deviceId: string, photoMediaId: string | null): Promise<void> {
  const device = await lockDeviceRow(transaction, deviceId);
  if (device.photoMediaId) detachMediaFile(transaction, device.photoMediaId);
  await updateDeviceRow(transaction, deviceId, { photoMediaId });
  publishDeviceChanges(transaction, [device]);
}

export async function setChildPhoto(
  dependencies: MediaDependencies,
  request: DeviceRequest,
  upload: Upload,
  now: Date,
): Promise<void> {
  const { id: deviceId, familyId } = await requireDevicePermission(dependencies.database, request, 'manage_devices');
  const mediaFile = await storeMedia(dependencies, sanitizePhoto(upload, CHILD_PHOTO_SIDE_PX), now);
  await runTransaction(dependencies.database, async (transaction) => {
    await replacePhoto(transaction, deviceId, mediaFile.id);
    await attachMedia(transaction, mediaFile, { deviceId, familyId });
  }).finally(() => discardUnattachedMedia(dependencies, [mediaFile]));
}

export function deleteChildPhoto(database: Database, request: DeviceRequest): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await requireDevicePermission(transaction, request, 'manage_devices');
    await replacePhoto(transaction, request.deviceId, null);
  });
}
