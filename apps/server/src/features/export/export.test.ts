import { randomBytes } from 'node:crypto';
import { EXPORT_PATH } from '@family-safety/contract/export';
import { addMilliseconds, DAY_MS, SECOND_MS } from '@family-safety/contract/time';
import { getTableName } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { expect, onTestFinished, vi } from 'vitest';
import { TOWN_CENTER } from '../../../test/factories';
import { createMarkedFamily } from '../../../test/marked-family';
import { addFamilyMember, bindWatch, createFamilyWithWatch, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import type { TestUser } from '../../../test/test-user';
import { runTransaction } from '../../database/database';
import { archiveDevicePoints } from '../locations/archive.queries';
import { locationPoints } from '../locations/locations.tables';
import { attachMediaFile } from '../media/media.queries';
import { storeMedia } from '../media/media.service';
import { EXPORT_PAGE_SIZE } from './export.queries';
import { RECORD_SETS_BY_FILE_NAME } from './record-sets';

/** The tables that profiles.ts exports. */
const PROFILE_TABLES = ['devices', 'families', 'memberships', 'notification_settings', 'sessions', 'users'];

const LOCATION_TABLES = ['location_archives', 'location_points'];

const INTERNAL_TABLES = {
  credentials: ['bind_code_failures', 'imei_claims', 'invite_failures', 'push_tokens', 'sign_in_challenges'],
  deliveryState: [
    'call_signals',
    'pending_erasures',
    'push_deliveries',
    'push_tickets',
    'read_markers',
    'sos_escalations',
    'sos_uplinks',
  ],
  parentRows: ['device_histories'],
  rawReadings: ['step_counters'],
  publicMapData: ['places', 'street_points'],
};

/** Exceeds the buffers between the archive and the client, so that an unread download stays open. */
const LARGE_FILE_BYTES = 32 * 1024 ** 2;

async function downloadArchive(user: TestUser) {
  const files = unzipSync(await user.get<Buffer>(EXPORT_PATH));
  const textPaths = Object.keys(files).filter((path) => !path.includes('/media/'));
  const readText = (path: string) => strFromU8(files[path]);
  return { files, readText, allText: textPaths.map(readText).join('\n') };
}

async function addMediaFile(server: TestServer, { deviceId }: FamilyWithWatch, bytes: Buffer<ArrayBuffer>) {
  const file = await storeMedia(server, { contentType: 'image/jpeg', bytes }, server.clock.now());
  await runTransaction(server.database, (transaction) => attachMediaFile(transaction, file, deviceId));
  return file.id;
}

async function startSecondAdminDownload(server: TestServer, family: FamilyWithWatch) {
  await addMediaFile(server, family, Buffer.alloc(LARGE_FILE_BYTES));
  const secondAdmin = await addFamilyMember(server, family.admin);
  const memberPath = `/v1/family/members/${secondAdmin.user.id}`;
  await family.admin.patch(memberPath, { role: 'admin' });
  const response = await secondAdmin.fetch('GET', EXPORT_PATH);
  return { memberPath, response };
}

/** By then, the export has listed every watch, and the first page of the first watch's files. */
async function downloadUntilFirstMediaFile(server: TestServer, user: TestUser) {
  const readFile = vi.spyOn(server.fileStorage, 'read').mockClear();
  const response = await user.fetch('GET', EXPORT_PATH);
  await vi.waitUntil(() => readFile.mock.calls.length > 0, { timeout: 20_000 });
  return response;
}

async function listPaths(response: Response) {
  return Object.keys(unzipSync(new Uint8Array(await response.arrayBuffer())));
}

test('every table is exported or listed as internal', async ({ server }) => {
  const recordTables = Object.values(RECORD_SETS_BY_FILE_NAME).map(({ table }) => getTableName(table));
  const expectedTables = [recordTables, PROFILE_TABLES, LOCATION_TABLES, ...Object.values(INTERNAL_TABLES)].flat();

  const { rows } = await server.database.$client.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");

  expect(rows.map((row) => row.tablename).sort()).toEqual(expectedTables.sort());
});

test('a family that has used every feature has records in every file', async ({ server }) => {
  const { admin } = await createMarkedFamily(server);

  const { readText } = await downloadArchive(admin);

  const fileNames = Object.keys(RECORD_SETS_BY_FILE_NAME);
  expect(fileNames.filter((fileName) => JSON.parse(readText(`watch-1/${fileName}`)).length === 0)).toEqual([]);
});

test('the README describes every file', async ({ family }) => {
  const { files, readText } = await downloadArchive(family.admin);

  const fileNames = Object.keys(files).map((path) => path.replace('watch-1/', ''));
  expect(fileNames.filter((fileName) => !readText('README.txt').includes(fileName))).toEqual(['README.txt']);
});

test("an export contains nothing of another family's", async ({ server, family }) => {
  const { familyMarkers, memberMarkers, mediaIds } = await createMarkedFamily(server);

  const { allText } = await downloadArchive(family.admin);

  expect([...familyMarkers, ...memberMarkers, ...mediaIds].filter((marker) => allText.includes(marker))).toEqual([]);
});

test('an export contains no secret, hash, code or token', async ({ server }) => {
  const { admin } = await createMarkedFamily(server);
  const { rows } = await server.database.$client.query(`
    SELECT secret_hash AS secret FROM devices WHERE secret_hash IS NOT NULL
    UNION SELECT code_hash FROM sign_in_challenges UNION SELECT invite_code FROM families
    UNION SELECT token FROM push_tokens UNION SELECT id::text FROM sessions`);

  const { allText } = await downloadArchive(admin);

  expect(rows.filter(({ secret }) => allText.includes(secret))).toEqual([]);
});

test.for([0, EXPORT_PAGE_SIZE, 2 * EXPORT_PAGE_SIZE + 1])(
  '%d locations are exported once each, oldest first',
  async (pointCount, { server, family: { admin, deviceId } }) => {
    const times = Array.from({ length: pointCount }, (_, index) =>
      addMilliseconds(server.clock.now(), index - pointCount),
    );
    const rows = times.map((recordedAt) => ({ deviceId, recordedAt, ...TOWN_CENTER, accuracyM: 20, source: 'gps' }));
    if (pointCount > 0) await server.database.insert(locationPoints).values(rows.toReversed());

    const { readText } = await downloadArchive(admin);

    const points = JSON.parse(readText('watch-1/locations.json'));
    expect(points.map((point) => new Date(point.recordedAt))).toEqual(times);
  },
);

test('a location older than 30 days is not exported', async ({ server, family: { admin, deviceId } }) => {
  const cutoff = addMilliseconds(server.clock.now(), -30 * DAY_MS);
  const times = [addMilliseconds(cutoff, -1), cutoff];
  const rows = times.map((recordedAt) => ({ deviceId, recordedAt, ...TOWN_CENTER, accuracyM: 20, source: 'gps' }));
  await server.database.insert(locationPoints).values(rows);

  const { readText } = await downloadArchive(admin);

  expect(JSON.parse(readText('watch-1/locations.json'))).toMatchObject([{ recordedAt: cutoff.toISOString() }]);
});

test.for([
  { table: 'alerts', column: 'occurred_at' },
  { table: 'calls', column: 'ended_at' },
  { table: 'commands', column: 'created_at' },
])('$table older than 30 days are not exported', async ({ table, column }, { server }) => {
  const { admin } = await createMarkedFamily(server);
  const expiredTime = addMilliseconds(server.clock.now(), -30 * DAY_MS - 1);
  await server.database.$client.query(`UPDATE ${table} SET ${column} = $1`, [expiredTime]);

  const { readText } = await downloadArchive(admin);

  expect(JSON.parse(readText(`watch-1/${table}.json`))).toEqual([]);
});

test('an archived location is exported with all of its fields', async ({ server, family }) => {
  await family.watch.reportLocation({ t: '2027-01-11T03:00:00Z', lat: 10.5, lng: 106.5, acc: 9, src: 'wifi', bat: 7 });
  await family.watch.reportLocation();
  await archiveDevicePoints(server.database, family.deviceId);

  const { readText } = await downloadArchive(family.admin);

  expect(JSON.parse(readText('watch-1/locations.json'))[0]).toEqual({
    recordedAt: '2027-01-11T03:00:00.000Z',
    lat: 10.5,
    lng: 106.5,
    accuracyM: 9,
    batteryPct: 7,
    source: 'wifi',
    isAccuracyAssumed: false,
  });
});

test('the watches are numbered in the order of their binding', async ({ server, family }) => {
  await bindWatch(server, family.admin, { childName: 'Bảo' });
  await family.watch.reportLocation();

  const { readText } = await downloadArchive(family.admin);

  expect(JSON.parse(readText('watch-1/watch.json'))).toMatchObject({ id: family.deviceId });
});

test('GPX has decimal notation for a longitude near zero', async ({ family }) => {
  await family.watch.reportLocation({ lat: 51.4779, lng: 1e-7 });

  const { readText } = await downloadArchive(family.admin);

  expect(readText('watch-1/locations.gpx')).toContain('<trkpt lat="51.4779000" lon="0.0000001">');
});

test("a child's name is escaped in GPX", async ({ server }) => {
  const { admin } = await createFamilyWithWatch(server, { childName: 'Bảo & </name>' });

  const { readText } = await downloadArchive(admin);

  expect(readText('watch-1/locations.gpx')).toContain('<name>Bảo &amp; &lt;/name&gt;</name>');
});

test("a child's name is in no path", async ({ server }) => {
  const { admin } = await createFamilyWithWatch(server, { childName: '../Mai' });

  const { files } = await downloadArchive(admin);

  expect(Object.keys(files).join()).not.toContain('Mai');
});

test('a media file is exported unchanged', async ({ server, family }) => {
  const bytes = randomBytes(1000);
  const mediaId = await addMediaFile(server, family, bytes);

  const { files } = await downloadArchive(family.admin);

  expect(Buffer.from(files[`watch-1/media/${mediaId}.jpg`])).toEqual(bytes);
});

test('a lost media file is listed as missing', async ({ server, family }) => {
  const mediaId = await addMediaFile(server, family, randomBytes(1000));
  await server.fileStorage.delete(mediaId);

  const { readText } = await downloadArchive(family.admin);

  expect(readText('MISSING-FILES.txt')).toContain(mediaId);
});

test("removing an admin ends that admin's download", async ({ server, family }) => {
  const { memberPath, response } = await startSecondAdminDownload(server, family);

  await family.admin.delete(memberPath);

  await expect(listPaths(response)).rejects.toThrow('terminated');
});

test("demoting an admin ends that admin's download", async ({ server, family }) => {
  const { memberPath, response } = await startSecondAdminDownload(server, family);

  await family.admin.patch(memberPath, { role: 'member' });

  await expect(listPaths(response)).rejects.toThrow('terminated');
});

test("confirming an admin's role keeps that admin's download", async ({ server, family }) => {
  const { memberPath, response } = await startSecondAdminDownload(server, family);

  await family.admin.patch(memberPath, { role: 'admin' });

  expect(await listPaths(response)).toContain('family.json');
});

test('a download omits a watch that is removed before its turn', async ({ server, family }) => {
  await addMediaFile(server, family, Buffer.alloc(LARGE_FILE_BYTES));
  const sibling = await bindWatch(server, family.admin);
  const response = await downloadUntilFirstMediaFile(server, family.admin);

  await family.admin.delete(sibling.devicePath);

  expect((await listPaths(response)).filter((path) => path.startsWith('watch-2/'))).toEqual([]);
});

test("a download omits a removed watch's remaining files", async ({ server, family }) => {
  await addMediaFile(server, family, Buffer.alloc(LARGE_FILE_BYTES));
  await addMediaFile(server, family, Buffer.alloc(LARGE_FILE_BYTES));
  const response = await downloadUntilFirstMediaFile(server, family.admin);

  await family.admin.delete(family.devicePath);

  expect((await listPaths(response)).filter((path) => path.includes('/media/'))).toHaveLength(1);
});

test("a download continues with a removed watch's sibling", async ({ server, family }) => {
  await addMediaFile(server, family, Buffer.alloc(LARGE_FILE_BYTES));
  await bindWatch(server, family.admin);
  const response = await downloadUntilFirstMediaFile(server, family.admin);

  await family.admin.delete(family.devicePath);

  expect(await listPaths(response)).toContain('watch-2/watch.json');
});

test("signing out ends that session's download", async ({ server, family }) => {
  await addMediaFile(server, family, Buffer.alloc(LARGE_FILE_BYTES));
  const response = await family.admin.fetch('GET', EXPORT_PATH);

  await family.admin.delete('/v1/auth/sessions/current');

  await expect(listPaths(response)).rejects.toThrow('terminated');
});

test('losing the LISTEN connection ends a download', async ({ server, family }) => {
  // The server reconnects at its next tick.
  onTestFinished(() => server.clock.advance(SECOND_MS));
  await addMediaFile(server, family, Buffer.alloc(LARGE_FILE_BYTES));
  const response = await family.admin.fetch('GET', EXPORT_PATH);

  await server.database.execute(
    "SELECT pg_terminate_backend(pid, timeout => 5000) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'",
  );

  await expect(listPaths(response)).rejects.toThrow('terminated');
});

test('a fourth export within a minute is refused', async ({ family }) => {
  for (let exportCount = 0; exportCount < 3; exportCount += 1) await family.admin.get(EXPORT_PATH);

  expect(await family.admin.request('GET', EXPORT_PATH)).toMatchObject({ errorCode: 'rate_limited' });
});
