import type { Photo } from '@family-safety/contract/photos';
import { buildId, buildInstant, DEVICE_ID, OTHER_USER_ID } from './factories';

export function buildPhoto(): Photo {
  return {
    id: buildId(1),
    deviceId: DEVICE_ID,
    url: '/v1/media/1',
    thumbnailUrl: '/v1/media/2',
    requestedBy: OTHER_USER_ID,
    requesterName: 'Grandma',
    createdAt: buildInstant(),
  };
}
