import { createHmac } from 'node:crypto';
import { runTransaction } from '@family-safety/server/database/database';
import { lockActiveDevice } from '@family-safety/server/features/devices/binding.queries';
import { requestBinding } from '@family-safety/server/features/devices/binding.service';
import { deleteDeviceRow, updateDeviceRow } from '@family-safety/server/features/devices/devices.queries';
import { hashWatchSecret } from '@family-safety/server/features/devices/watch-identity';
import { WatchClient } from '@family-safety/watch-client/watch-client';
import { WebSocket } from 'ws';
import type { ChildProfile } from '../demo-profiles';
import type { SeedContext, SeededChild } from '../seed-context';
import { waitUntilBound } from '../wait-until-bound';

type FamilyContext = Omit<SeedContext, 'children'>;

async function findOrRequestBinding(
  { server: { database }, familyId, adminUserId, now }: FamilyContext,
  { imei, childName, birthDate }: ChildProfile,
  secret: string,
): Promise<Omit<SeededChild, 'profile' | 'client'>> {
  const device = await runTransaction(database, (transaction) => lockActiveDevice(transaction, imei));
  if (device?.bindState === 'bound' && device.familyId === familyId) {
    // `secret` derives from SECRET_KEY, which may have changed since the binding.
    await updateDeviceRow(database, device.id, { secretHash: hashWatchSecret(secret) });
    return { deviceId: device.id, timeZone: device.timeZone, lastRecordedAt: device.lastRecordedAt };
  }
  // The pending request of an interrupted run would block a new one.
  if (device?.bindState === 'pending') await deleteDeviceRow(database, device.id);

  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const deviceId = await requestBinding(database, adminUserId, { imei, childName, birthDate, timeZone }, now);
  return { deviceId, timeZone, lastRecordedAt: null };
}

/** Connects as the child's watch, and binds it to the demo family unless it is bound already. */
export async function seedDevice(
  context: FamilyContext,
  profile: ChildProfile,
  secretKey: string,
): Promise<SeededChild> {
  const secret = createHmac('sha256', secretKey).update(profile.imei).digest('hex');
  const device = await findOrRequestBinding(context, profile, secret);

  const client = new WatchClient({
    serverUrl: context.server.url,
    credentials: { imei: profile.imei, secret },
    openSocket: (url) => new WebSocket(url),
  });
  client.on('command', ({ cmd, id }) => {
    if (cmd === 'bind') client.answerCommand(id, true);
  });
  client.connect();
  await waitUntilBound(client);
  return { ...device, profile, client };
}
