import { randomInt, randomUUID } from 'node:crypto';
import type { Family } from '@family-safety/contract/family';
import { SOS_REPEAT_INTERVAL_MS } from '@family-safety/contract/sos';
import { addMilliseconds, HOUR_MS } from '@family-safety/contract/time';
import { recordStepCounter } from '../src/features/health/step-counter.service';
import { archiveDevicePoints } from '../src/features/locations/archive.queries';
import { callFamily } from './call-scenarios';
import { sendText } from './chat';
import { buildPosition } from './factories';
import { disableNotifications, registerPushToken, waitForNotifications } from './push';
import { takePhoto } from './remote-control';
import { postReward } from './rewards';
import { listMediaIds } from './scan-storage';
import { addFamilyMember, createFamilyWithWatch, createZone, type FamilyWithWatch } from './scenarios';
import { pressSos } from './sos';
import { createTestPhoto } from './test-photo';
import type { TestServer } from './test-server';
import { signIn, type TestUser } from './test-user';
import { createTestVoiceClip } from './test-voice-clip';
import { addSettingsItem } from './watch-settings';

export interface MarkedFamily extends FamilyWithWatch {
  member: TestUser;
  /** The values that occur only in this family's records. */
  familyMarkers: string[];
  /** The values that occur only in the records of `member`. */
  memberMarkers: string[];
  mediaIds: string[];
  /** The media ids of the voice clips that `member` has sent. */
  memberMediaIds: string[];
}

async function createWatchRecords(server: TestServer, family: FamilyWithWatch, marker: string): Promise<void> {
  const { admin, watch, devicePath } = family;
  await admin.put(`${devicePath}/photo`, await createTestPhoto());
  await createZone(family, { name: marker });
  for (const distanceM of [1000, 0]) await watch.reportLocation(buildPosition(distanceM));
  await watch.reportLocation({ t: addMilliseconds(server.clock.now(), -HOUR_MS).toISOString() });
  await archiveDevicePoints(server.database, family.deviceId);
  await addSettingsItem(family, 'contacts', { name: marker });
  await addSettingsItem(family, 'alarms', { label: marker });
  await addSettingsItem(family, 'quiet-blocks');
  await admin.put(`${devicePath}/rewards/goal`, { name: marker, points: 100 });
  await watch.client.send({ type: 'health', date: server.clock.now().toISOString().slice(0, 10), steps: 4210 });
  await watch.client.send({ type: 'chat', body: marker });
}

async function createMemberRecords(
  server: TestServer,
  family: FamilyWithWatch,
  member: TestUser,
  marker: string,
): Promise<void> {
  const { sequence } = await sendText(family, marker, member);
  await member.post(`${family.devicePath}/messages/read`, { sequence });
  await postReward(family, { note: marker }, member);
  await takePhoto(family, { user: member });
  await member.post(`/v1/calls/${await callFamily(family)}/decline`);
  await disableNotifications(member);
  const resolvedSos = await pressSos(family);
  await member.post(`/v1/alerts/${resolvedSos.id}/responses`);
  await member.post(`/v1/alerts/${resolvedSos.id}/resolution`, { outcome: 'safe' });
  await member.post('/v1/alerts/read');
  // An SOS that nobody has opened by its first repeat is also sent by e-mail.
  await pressSos(family);
  await server.clock.advance(SOS_REPEAT_INTERVAL_MS);
}

function generateMarker(): string {
  return `marker-${randomUUID().slice(0, 8)}`;
}

/** Creates a family of two users, with records of every feature. */
export async function createMarkedFamily(server: TestServer): Promise<MarkedFamily> {
  const [familyMarker, memberMarker] = [generateMarker(), generateMarker()];
  const family = await createFamilyWithWatch(server, { childName: familyMarker });
  const { id: familyId } = await family.admin.patch<Family>('/v1/family', { name: familyMarker });
  await registerPushToken(family.admin);
  // Only a SeTracker watch reports a step counter.
  await recordStepCounter(
    server.database,
    { familyId, deviceId: family.deviceId, imei: family.watch.imei },
    100,
    server.clock.now(),
  );

  const member = await addFamilyMember(server, family.admin, memberMarker);
  await signIn(server, member.user.authId);
  const phone = `+8490${randomInt(1_000_000, 10_000_000)}`;
  await member.patch('/v1/me', { phone });
  const pushToken = await registerPushToken(member);
  await member.put(`${family.devicePath}/voice-messages/${randomUUID()}`, await createTestVoiceClip());
  const memberMediaIds = await listMediaIds(server, family.deviceId);

  await createWatchRecords(server, family, familyMarker);
  await createMemberRecords(server, family, member, memberMarker);
  await waitForNotifications(server, familyId);
  return {
    ...family,
    member,
    familyMarkers: [familyMarker, familyId, family.deviceId],
    memberMarkers: [memberMarker, member.user.id, member.user.authId, phone, pushToken],
    mediaIds: await listMediaIds(server, family.deviceId),
    memberMediaIds,
  };
}
