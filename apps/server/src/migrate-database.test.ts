import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SOS_REPEAT_INTERVAL_MS } from '@family-safety/contract/sos';
import { test as baseTest, describe, expect, onTestFinished } from 'vitest';
import journal from '../migrations/meta/_journal.json';
import { registerPushToken, waitForPush } from '../test/push';
import { createReleaseDatabase } from '../test/release-database';
import { findTablesContaining } from '../test/scan-storage';
import { startTestServer, type TestServer } from '../test/test-server';
import { signIn, type TestUser } from '../test/test-user';
import { TestWatch } from '../test/test-watch';
import { connectClient } from './database/connect-client';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from './migrate-database';

// These describe the family in test/release-0.1.0.sql.
const DUMP_TIME = new Date('2027-01-12T03:26:00Z');
const ADMIN_EMAIL_ADDRESS = 'parent+378ffada-b438-4462-93f6-4f22f58a8b6c@example.org';
const DEVICE_PATH = '/v1/devices/7e210298-0ce8-49aa-abc0-76a774b38573';
const WATCH_CREDENTIALS = {
  imei: '860795649482783',
  secret: '83083d5a1a84f3945217c3640c814d7fd6687f670278d1362cf21add935052dd',
};

const test = baseTest.extend<{ server: TestServer; admin: TestUser }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ database: await createReleaseDatabase(), startTime: DUMP_TIME });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  admin: [async ({ server }, provide) => provide(await signIn(server, ADMIN_EMAIL_ADDRESS)), { scope: 'file' }],
});

function readSnapshot({ tag }: { tag: string }) {
  return JSON.parse(readFileSync(path.join(MIGRATIONS_DIRECTORY, `meta/${tag.slice(0, 4)}_snapshot.json`), 'utf8'));
}

async function listAllRows(databaseUrl: string) {
  const client = await connectClient(databaseUrl);
  const { rows: tables } = await client.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1");
  const allRows = [];
  for (const { tablename } of tables) allRows.push(...(await client.query(`SELECT * FROM ${tablename}`)).rows);
  await client.end();
  return allRows;
}

test("the journal's timestamps increase, because Drizzle skips a migration older than the last applied one", () => {
  const timestamps = journal.entries.map(({ when }) => when);

  expect(timestamps).toEqual([...new Set(timestamps)].sort((first, second) => first - second));
});

test('each snapshot refers to that of the previous migration', () => {
  const snapshots = journal.entries.map(readSnapshot);

  expect(snapshots.slice(1).map(({ prevId }) => prevId)).toEqual(snapshots.slice(0, -1).map(({ id }) => id));
});

test('the migrations keep every row and value of version 0.1.0', async () => {
  const database = await createReleaseDatabase();
  onTestFinished(() => database.drop());
  const releaseRows = await listAllRows(database.url);

  await migrateDatabase(database.url);

  expect(releaseRows).not.toEqual([]);
  expect(await listAllRows(database.url)).toEqual(
    expect.arrayContaining(releaseRows.map((row) => expect.objectContaining(row))),
  );
});

test('retention deletes the points of a watch that was removed before the upgrade', async () => {
  const database = await createReleaseDatabase();
  const deviceId = randomUUID();
  const client = await connectClient(database.url);
  // This foreign key of version 0.1.0 prevents such points. Its replacement lets a migration drop it by name.
  await client.query(`
    ALTER TABLE location_points DROP CONSTRAINT location_points_device_id_devices_id_fk,
    ADD CONSTRAINT location_points_device_id_devices_id_fk CHECK (true)`);
  await client.query('UPDATE location_points SET device_id = $1', [deviceId]);
  await client.end();
  const server = await startTestServer({ database, startTime: DUMP_TIME });
  onTestFinished(() => server.stop());

  await server.retention.runTasks();

  expect(await findTablesContaining(server, [deviceId])).toEqual([]);
});

describe('after an upgrade from version 0.1.0', () => {
  test.for([
    ['members', 2, '/v1/family/members'],
    ['alerts', 3, '/v1/alerts'],
    ['locations', 2, `${DEVICE_PATH}/locations?date=2027-01-12`],
    ['zones', 1, `${DEVICE_PATH}/zones`],
    ['messages', 5, `${DEVICE_PATH}/messages`],
    ['calls', 1, `${DEVICE_PATH}/calls`],
    ['photos', 1, `${DEVICE_PATH}/photos`],
    ['health days', 1, `${DEVICE_PATH}/health`],
    ['rewards', 1, `${DEVICE_PATH}/rewards`],
  ] as const)('the list of %s has the length %i', async ([, expectedLength, listPath], { admin }) => {
    expect(await admin.list(listPath)).toHaveLength(expectedLength);
  });

  test('the settings have their contact, alarm and quiet block', async ({ admin }) => {
    expect(await admin.get(`${DEVICE_PATH}/settings`)).toMatchObject({
      contacts: [{}],
      alarms: [{}],
      quietBlocks: [{}],
    });
  });

  test('the watch reports with its stored secret', async ({ server }) => {
    const watch = await new TestWatch(server, WATCH_CREDENTIALS).connect();

    expect(await watch.reportLocation({ t: '2027-01-11T03:00:00Z' })).toMatchObject({ ok: true });
  });

  test('an unopened SOS is still repeated', async ({ server, admin }) => {
    const token = await registerPushToken(admin);

    await server.clock.advance(SOS_REPEAT_INTERVAL_MS);

    expect((await waitForPush(server, token, 'sos')).body).toContain('Nobody has opened this yet');
  });
});
