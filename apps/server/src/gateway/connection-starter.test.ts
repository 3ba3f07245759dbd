import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { holdDeviceLock } from '../../test/faults/database-faults';
import { listAlertTypes } from '../../test/list-alerts';
import { openRawWatch } from '../../test/raw-watch';
import type { FamilyWithWatch } from '../../test/scenarios';
import { test } from '../../test/server-test';
import type { TestServer } from '../../test/test-server';
import { TestWatch } from '../../test/test-watch';

/** Opens another connection of the family's watch, which sends `frames` and closes while its authentication is blocked. */
async function closeDuringAuthentication(server: TestServer, family: FamilyWithWatch, frames: object[] = []) {
  const lock = await holdDeviceLock(server, family.deviceId);
  const connection = await openRawWatch(server, family.watch.client.credentials);
  for (const frame of frames) connection.sendFrame(frame);
  connection.socket.close();
  await connection.closed;
  await lock.waitForBlockedConnections();
  await lock.release();
  // Connections authenticate in order, so this one finishes after the closed one.
  await new TestWatch(server).connect();
}

async function getConnectionId({ database }: TestServer, { deviceId }: FamilyWithWatch) {
  const { rows } = await database.$client.query('SELECT connection_id FROM devices WHERE id = $1', [deviceId]);
  return rows[0].connection_id;
}

test('a connection that closes during its authentication supersedes no other', async ({ server, family }) => {
  const openConnectionId = await getConnectionId(server, family);

  await closeDuringAuthentication(server, family);

  expect(await getConnectionId(server, family)).toBe(openConnectionId);
});

test('an SOS on a connection that closes during its authentication is stored', async ({ server, family }) => {
  await closeDuringAuthentication(server, family, [{ type: 'sos', id: randomUUID() }]);

  await expect.poll(() => listAlertTypes(family)).toEqual(['sos']);
});
