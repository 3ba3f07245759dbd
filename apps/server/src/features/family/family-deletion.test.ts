import { describe, expect, vi } from 'vitest';
import { startActiveCall } from '../../../test/call-scenarios';
import { createMarkedFamily } from '../../../test/marked-family';
import {
  findStoredMediaIds,
  findTablesContaining,
  listFamilyTables,
  runNextRetention,
} from '../../../test/scan-storage';
import { addFamilyMember, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { storeUnsuccessfulJobs } from '../../../test/unsuccessful-jobs';
import { buildMediaUrl } from '../media/media-url';

describe('family deletion', () => {
  test('a marked family has rows in every table that stores family data', async ({ server }) => {
    const { familyMarkers } = await createMarkedFamily(server);

    const tableNames = await findTablesContaining(server, familyMarkers);

    expect(tableNames).toEqual(expect.arrayContaining(await listFamilyTables(server)));
  });

  test('only the history contains a marker of the deleted family, or the IMEI of its offline watch', async ({
    server,
  }) => {
    const { admin, watch, familyMarkers } = await createMarkedFamily(server);
    watch.client.disconnect();

    await admin.delete('/v1/family');

    expect(await findTablesContaining(server, [...familyMarkers, watch.imei])).toEqual(
      [
        'calls',
        'device_histories',
        'health_days',
        'location_archives',
        'location_points',
        'media_files',
        'messages',
        'photos',
        'reward_entries',
      ].map((tableName) => `public.${tableName}`),
    );
  });

  test('no table contains a marker of the deleted family after the next retention run', async ({ server }) => {
    const { admin, familyMarkers } = await createMarkedFamily(server);

    await admin.delete('/v1/family');
    await runNextRetention(server);

    expect(await findTablesContaining(server, familyMarkers)).toEqual([]);
  });

  test("the family's queued and archived jobs are deleted", async ({ server, family }) => {
    await storeUnsuccessfulJobs(server, { deviceId: family.deviceId });
    expect(await findTablesContaining(server, [family.deviceId])).toEqual(
      expect.arrayContaining(['pgboss.job', 'pgboss.archive']),
    );

    await family.admin.delete('/v1/family');

    expect(await findTablesContaining(server, [family.deviceId])).toEqual(['public.device_histories']);
  });

  test("the next retention run deletes the family's files", async ({ server }) => {
    const { admin, mediaIds } = await createMarkedFamily(server);

    await admin.delete('/v1/family');
    await runNextRetention(server);

    expect(await findStoredMediaIds(server, mediaIds)).toEqual([]);
    expect(await findTablesContaining(server, mediaIds)).toEqual([]);
  });

  test('a file that cannot be deleted does not keep the other files', async ({ server }) => {
    const { admin, mediaIds } = await createMarkedFamily(server);
    await runNextRetention(server);
    vi.spyOn(server.fileStorage, 'delete').mockRejectedValueOnce(new Error('EACCES'));

    await admin.delete('/v1/family');
    await runNextRetention(server);

    expect(await findStoredMediaIds(server, mediaIds)).toHaveLength(1);
  });

  test('another family keeps its rows', async ({ server, family }) => {
    const { familyMarkers } = await createMarkedFamily(server);
    const expectedTableNames = await findTablesContaining(server, familyMarkers);

    await family.admin.delete('/v1/family');
    await server.retention.runTasks();

    expect(await findTablesContaining(server, familyMarkers)).toEqual(expectedTableNames);
  });

  test('another family keeps its files', async ({ server, family }) => {
    const { mediaIds } = await createMarkedFamily(server);

    await family.admin.delete('/v1/family');
    await runNextRetention(server);

    expect(mediaIds).not.toEqual([]);
    expect(await findStoredMediaIds(server, mediaIds)).toEqual(mediaIds);
  });

  test('the other members are told by e-mail', async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);

    await family.admin.delete('/v1/family');

    await expect
      .poll(() => server.mailer.sentMails)
      .toContainEqual(
        expect.objectContaining({ to: member.user.authId, subject: expect.stringMatching(/^Your family was deleted/) }),
      );
  });
});

describe("a deleted family's connected watch", () => {
  async function deleteFamily({ admin, watch }: FamilyWithWatch) {
    await admin.delete('/v1/family');
    return watch.takeEvent('authenticated');
  }

  test('reconnects as unbound', async ({ family }) => {
    expect(await deleteFamily(family)).toMatchObject({ isBound: false });
  });

  test('restores no marker of the family', async ({ server }) => {
    const family = await createMarkedFamily(server);
    await deleteFamily(family);
    await server.retention.runTasks();

    await family.watch.reportLocation();

    expect(await findTablesContaining(server, family.familyMarkers)).toEqual([]);
  });

  test('has its IMEI in its claim only', async ({ server, family }) => {
    await deleteFamily(family);

    await family.watch.reportLocation();

    expect(await findTablesContaining(server, [family.watch.imei])).toEqual(['public.imei_claims']);
  });

  test('loses its claim when it disconnects', async ({ server, family }) => {
    await deleteFamily(family);

    family.watch.client.disconnect();

    await expect.poll(() => findTablesContaining(server, [family.watch.imei])).toEqual([]);
  });
});

describe("before retention has deleted a removed watch's history", () => {
  test('its files cannot be downloaded', async ({ server }) => {
    const { admin, devicePath, mediaIds } = await createMarkedFamily(server);

    await admin.delete(devicePath);

    const responses = await Promise.all(mediaIds.map((mediaId) => admin.fetch('GET', buildMediaUrl(mediaId))));
    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([404]));
  });

  test('a member who was in a call with it can delete the account', async ({ family }) => {
    await startActiveCall(family);
    await family.admin.delete(family.devicePath);

    expect((await family.admin.request('DELETE', '/v1/me')).status).toBe(204);
  });
});
