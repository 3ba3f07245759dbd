import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect } from 'vitest';
import { takePhoto } from '../../../test/remote-control';
import { listMediaIds } from '../../../test/scan-storage';
import type { FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { createTestPhoto } from '../../../test/test-photo';
import type { TestServer } from '../../../test/test-server';
import { createTestVoiceClip } from '../../../test/test-voice-clip';
import { mediaFiles } from './media.tables';

const photo = await createTestPhoto();
const voiceClip = await createTestVoiceClip();

async function listFilesAddedBy({ mediaDirectory }: TestServer, action: () => Promise<unknown>) {
  const previousFileNames = await readdir(mediaDirectory);
  await action();
  return (await readdir(mediaDirectory)).filter((fileName) => !previousFileNames.includes(fileName));
}

/** Uses several rows, because the quota exceeds the range of `byteCount`. */
async function fillQuota({ database, clock }: TestServer, { deviceId }: FamilyWithWatch) {
  const row = {
    deviceId,
    contentType: 'image/jpeg',
    byteCount: (5 * 1024 ** 3) / 4,
    createdAt: clock.now(),
  };
  await database.insert(mediaFiles).values([row, row, row, row]);
}

test.for<[string, (family: FamilyWithWatch) => Promise<unknown>]>([
  [
    'voice clip',
    ({ admin, devicePath }) => admin.request('PUT', `${devicePath}/voice-messages/${randomUUID()}`, voiceClip),
  ],
  ["child's photo", ({ admin, devicePath }) => admin.request('PUT', `${devicePath}/photo`, photo)],
  ['chat photo', ({ watch }) => watch.client.transferFile('/v1/watch/photo-messages/1', photo)],
  ['remote photo with a thumbnail', async (family) => takePhoto(family, { file: await createTestPhoto(800) })],
])("a %s beyond the family's 5 GiB leaves no file", async ([, upload], { server, family }) => {
  await fillQuota(server, family);

  expect(await listFilesAddedBy(server, () => upload(family))).toEqual([]);
});

test('an invalid photo leaves no row', async ({ server, family: { admin, devicePath } }) => {
  const expectedRowCount = await server.database.$count(mediaFiles);

  await admin.request('PUT', `${devicePath}/photo`, new Blob(['text'], { type: 'image/jpeg' }));

  expect(await server.database.$count(mediaFiles)).toBe(expectedRowCount);
});

test('a repeated upload leaves no second file', async ({ server, family: { admin, devicePath } }) => {
  const path = `${devicePath}/voice-messages/${randomUUID()}`;
  await admin.put(path, voiceClip);

  expect(await listFilesAddedBy(server, () => admin.put(path, voiceClip))).toEqual([]);
});

test('an upload whose id contains "../" is stored under a name that the server generates', async ({
  server,
  family,
}) => {
  const path = `/v1/watch/photo-messages/${encodeURIComponent('../photo.jpg')}`;

  const fileNames = await listFilesAddedBy(server, () => family.watch.client.transferFile(path, photo));

  const [mediaId] = await listMediaIds(server, family.deviceId);
  expect(fileNames).toStrictEqual([mediaId]);
});
