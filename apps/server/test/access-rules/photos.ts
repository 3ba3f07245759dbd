import type { Photo } from '@family-safety/contract/photos';
import type { AccessRules } from '../access-rule';
import { sendCommand, takePhoto } from '../remote-control';
import type { FamilyWithWatch } from '../scenarios';
import { createTestPhoto } from '../test-photo';

async function createPhotoParams(family: FamilyWithWatch) {
  await takePhoto(family);
  const [photo] = await family.admin.list<Photo>(`${family.devicePath}/photos`);
  return { photoId: photo.id };
}

async function createUploadParams(family: FamilyWithWatch) {
  return { commandId: (await sendCommand(family, 'photo')).id };
}

export default {
  'GET /v1/devices/:deviceId/photos': { role: 'member' },
  'DELETE /v1/devices/:deviceId/photos/:photoId': { role: 'admin', createParams: createPhotoParams },
  'PUT /v1/watch/photos/:commandId': { role: 'watch', body: await createTestPhoto(), createParams: createUploadParams },
} satisfies AccessRules;
