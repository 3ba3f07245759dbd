import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Device } from '@family-safety/contract/devices';
import { MAX_MEDIA_BYTES_PER_FAMILY } from '@family-safety/contract/media';
import { HOUR_MS } from '@family-safety/contract/time';
import sharp from 'sharp';
import { expect } from 'vitest';
import { addFamilyMember, createFamilyWithWatch, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { createTestPhoto } from '../../../test/test-photo';
import { mediaFiles } from '../media/media.tables';

async function uploadPhoto({ admin, devicePath }: FamilyWithWatch) {
  const device = await admin.put<Device>(`${devicePath}/photo`, await createTestPhoto());
  return device.photoUrl!;
}

test('a member downloads the photo as a JPEG without metadata', async ({ server, family }) => {
  const photoUrl = await uploadPhoto(family);
  const member = await addFamilyMember(server, family.admin);

  const { format, exif } = await sharp(await member.get<Buffer>(photoUrl)).metadata();

  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
});

test('a token in the URL does not authorize a download', async ({ server, family }) => {
  const photoUrl = await uploadPhoto(family);
  const { token } = family.admin;

  const response = await fetch(`${server.url}${photoUrl}?token=${token}&access_token=${token}`);

  expect(response.status).toBe(401);
});

test("another family's watch cannot download the photo", async ({ server, family }) => {
  const photoUrl = await uploadPhoto(family);
  const otherFamily = await createFamilyWithWatch(server);

  const response = await otherFamily.watch.client.transferFile(`/v1/watch/media/${path.basename(photoUrl)}`);

  expect(response.status).toBe(404);
});

test('a Range request gets that part of the file', async ({ family }) => {
  const photoUrl = await uploadPhoto(family);
  const wholeFile = await family.admin.get<Buffer>(photoUrl);

  const response = await family.admin.fetch('GET', photoUrl, undefined, { Range: 'bytes=2-9' });

  expect({ status: response.status, bytes: Buffer.from(await response.arrayBuffer()) }).toEqual({
    status: 206,
    bytes: wholeFile.subarray(2, 10),
  });
});

test.for([
  [
    'an SVG file',
    async () => new Blob(['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'], { type: 'image/svg+xml' }),
  ],
  ['text labelled as JPEG', async () => new Blob(['hello'], { type: 'image/jpeg' })],
  ['a JPEG labelled as PNG', async () => new Blob([await createTestPhoto()], { type: 'image/png' })],
  ['a truncated JPEG', async () => (await createTestPhoto()).slice(0, 100, 'image/jpeg')],
  ['an empty file', async () => new Blob([], { type: 'image/jpeg' })],
] as const)('%s is refused', async ([, createUpload], { family }) => {
  const response = await family.admin.request('PUT', `${family.devicePath}/photo`, await createUpload());

  expect(response.errorCode).toBe('media_invalid');
});

test('a photo of more than 50 megapixels is refused', async ({ family }) => {
  const response = await family.admin.request('PUT', `${family.devicePath}/photo`, await createTestPhoto(7100));

  expect(response.status).toBe(413);
});

test("a photo beyond the family's quota is refused", async ({ server, family }) => {
  const storedFile = {
    deviceId: family.deviceId,
    contentType: 'image/jpeg',
    byteCount: MAX_MEDIA_BYTES_PER_FAMILY / 4,
    createdAt: server.clock.now(),
  };
  await server.database.insert(mediaFiles).values(Array(4).fill(storedFile));

  const response = await family.admin.request('PUT', `${family.devicePath}/photo`, await createTestPhoto());

  expect(response.errorCode).toBe('media_quota_reached');
});

test('a replaced photo is no longer served', async ({ family }) => {
  const previousUrl = await uploadPhoto(family);

  await uploadPhoto(family);

  expect((await family.admin.request('GET', previousUrl)).status).toBe(404);
});

test('retention deletes the file of a replaced photo and keeps the current one', async ({ server, family }) => {
  const fileNames = [await uploadPhoto(family), await uploadPhoto(family)].map((url) => path.basename(url));

  await server.clock.advance(HOUR_MS);
  await server.retention.runTasks();

  const storedNames = await readdir(server.mediaDirectory);
  expect(fileNames.map((name) => storedNames.includes(name))).toEqual([false, true]);
});
