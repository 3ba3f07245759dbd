import path from 'node:path';
import type { Device } from '@family-safety/contract/devices';
import { updateDeviceRow } from '../../src/features/devices/devices.queries';
import type { AccessRules } from '../access-rule';
import { buildDeviceInput } from '../factories';
import type { FamilyWithWatch } from '../scenarios';
import { createTestPhoto } from '../test-photo';
import type { TestServer } from '../test-server';

const BIND_CODE = '482913';

async function createMediaParams({ admin, devicePath }: FamilyWithWatch) {
  const device = await admin.put<Device>(`${devicePath}/photo`, await createTestPhoto());
  return { mediaId: path.basename(device.photoUrl!) };
}

async function createCodeRequestParams({ admin }: FamilyWithWatch, { database }: TestServer) {
  const { id: deviceId } = await admin.post<Device>('/v1/devices', buildDeviceInput());
  await updateDeviceRow(database, deviceId, { protocol: 'setracker', bindCode: BIND_CODE, isBindCodeSent: true });
  return { deviceId };
}

export default {
  'GET /v1/watch-gateways': { role: 'user' },
  'POST /v1/devices/:deviceId/replacements': { role: 'admin', body: () => ({ imei: buildDeviceInput().imei }) },
  'POST /v1/devices/:deviceId/bind-code': {
    role: 'admin',
    body: { code: BIND_CODE },
    createParams: createCodeRequestParams,
  },
  'GET /v1/devices': { role: 'member' },
  'POST /v1/devices': { role: 'admin', body: buildDeviceInput },
  'GET /v1/devices/:deviceId': { role: 'member' },
  'PATCH /v1/devices/:deviceId': { role: 'admin', body: { childName: 'Bảo' } },
  'DELETE /v1/devices/:deviceId': { role: 'admin' },
  'PUT /v1/devices/:deviceId/photo': { role: 'admin', body: await createTestPhoto() },
  'DELETE /v1/devices/:deviceId/photo': { role: 'admin' },
  'GET /v1/devices/:deviceId/locations': { role: 'member', query: { date: '2027-01-12' } },
  'GET /v1/media/:mediaId': { role: 'member', createParams: createMediaParams },
  'GET /v1/watch/media/:mediaId': { role: 'watch', createParams: createMediaParams },
} satisfies AccessRules;
