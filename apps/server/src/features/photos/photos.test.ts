import { COMMAND_TIMEOUT_MS } from '@family-safety/contract/commands';
import { PHOTO_PAGE_SIZE, type Photo } from '@family-safety/contract/photos';
import type { Page } from '@family-safety/contract/primitives';
import sharp from 'sharp';
import { expect } from 'vitest';
import { getCommand, sendCommand, takePhoto, uploadPhoto } from '../../../test/remote-control';
import { addFamilyMember, createFamilyWithWatch, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { createTestPhoto } from '../../../test/test-photo';
import { deleteCommandsBefore } from '../commands/commands.queries';

function listPhotos({ admin, devicePath }: FamilyWithWatch) {
  return admin.list<Photo>(`${devicePath}/photos`);
}

async function readMetadata({ admin }: FamilyWithWatch, url: string) {
  return sharp(await (await admin.fetch('GET', url)).arrayBuffer()).metadata();
}

test('an upload completes the command with the photo as its resultUrl', async ({ family }) => {
  const command = await takePhoto(family);

  const [photo] = await listPhotos(family);
  expect(await getCommand(family, command)).toMatchObject({ state: 'done', resultUrl: photo.url });
});

test('a photo names the member who requested it', async ({ server, family }) => {
  const member = await addFamilyMember(server, family.admin, 'Grandma');

  await takePhoto(family, { user: member });

  expect(await listPhotos(family)).toMatchObject([{ requestedBy: member.user.id, requesterName: 'Grandma' }]);
});

test('an upload is announced to the family', async ({ family }) => {
  const socket = await family.admin.openSocket();

  await takePhoto(family);

  expect(await socket.takeEvent('photos_updated')).toMatchObject({ deviceId: family.deviceId });
});

test('a photo loses its metadata', async ({ family }) => {
  await takePhoto(family);

  const [photo] = await listPhotos(family);
  expect((await readMetadata(family, photo.url)).exif).toBeUndefined();
});

test('a thumbnail is at most 640 pixels wide', async ({ family }) => {
  await takePhoto(family, { file: await createTestPhoto(800) });

  const [photo] = await listPhotos(family);
  expect((await readMetadata(family, photo.thumbnailUrl)).width).toBe(640);
});

test('a photo of 640 pixels is its own thumbnail', async ({ family }) => {
  await takePhoto(family, { file: await createTestPhoto(640) });

  const [photo] = await listPhotos(family);
  expect(photo.thumbnailUrl).toBe(photo.url);
});

test('an upload may follow the acknowledgement', async ({ family }) => {
  const command = await sendCommand(family, 'photo');
  await family.watch.client.send({ type: 'ack', ack: command.id, ok: true });

  await uploadPhoto(family, command);

  expect(await listPhotos(family)).toHaveLength(1);
});

test('concurrent uploads for one command succeed and store one photo', async ({ family }) => {
  const command = await sendCommand(family, 'photo');

  const responses = await Promise.all([uploadPhoto(family, command), uploadPhoto(family, command)]);

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  expect(await listPhotos(family)).toHaveLength(1);
});

test('an upload for an expired command is refused', async ({ server, family }) => {
  const command = await sendCommand(family, 'photo');
  await server.clock.advance(COMMAND_TIMEOUT_MS);

  const response = await uploadPhoto(family, command);

  expect(await response.json()).toMatchObject({ error: { code: 'command_not_open' } });
});

test('an upload for a command of another type is refused', async ({ family }) => {
  const response = await uploadPhoto(family, await sendCommand(family, 'ring'));

  expect(response.status).toBe(404);
});

test("an upload for another watch's command is refused", async ({ server, family }) => {
  const otherFamily = await createFamilyWithWatch(server);

  const response = await uploadPhoto(family, await sendCommand(otherFamily, 'photo'));

  expect(response.status).toBe(404);
});

test('a file that is not a photo is refused', async ({ family }) => {
  const command = await sendCommand(family, 'photo');

  const response = await uploadPhoto(family, command, new Blob(['text'], { type: 'image/jpeg' }));

  expect(await response.json()).toMatchObject({ error: { code: 'media_invalid' } });
});

test('the second page holds the photo that is older than the first page', async ({ family }) => {
  const oldestCommand = await getCommand(family, await takePhoto(family));
  for (let photoIndex = 0; photoIndex < PHOTO_PAGE_SIZE; photoIndex += 1) await takePhoto(family);
  const { nextCursor } = await family.admin.get<Page<Photo>>(`${family.devicePath}/photos`);

  const secondPage = await family.admin.get(`${family.devicePath}/photos?cursor=${nextCursor}`);

  expect(secondPage).toMatchObject({ items: [{ url: oldestCommand.resultUrl }], nextCursor: null });
});

test('a photo outlives its command', async ({ server, family }) => {
  await takePhoto(family);

  await deleteCommandsBefore(server.database, server.clock.now());

  expect(await listPhotos(family)).toHaveLength(1);
});

test("a deleted photo's files are no longer served", async ({ family }) => {
  await takePhoto(family, { file: await createTestPhoto(800) });
  const [photo] = await listPhotos(family);

  await family.admin.delete(`${family.devicePath}/photos/${photo.id}`);

  const responses = await Promise.all([photo.url, photo.thumbnailUrl].map((url) => family.admin.fetch('GET', url)));
  expect(responses.map(({ status }) => status)).toEqual([404, 404]);
});

test('a repeated upload does not restore a deleted photo', async ({ family }) => {
  const command = await takePhoto(family);
  const [photo] = await listPhotos(family);
  await family.admin.delete(`${family.devicePath}/photos/${photo.id}`);

  await uploadPhoto(family, command);

  expect(await listPhotos(family)).toEqual([]);
});
