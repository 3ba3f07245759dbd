import type { Device, DeviceInput } from '@family-safety/contract/devices';
import type { Family } from '@family-safety/contract/family';
import type { SafeZone } from '@family-safety/contract/zones';
import { buildDeviceInput, buildZoneInput, type ZoneRequestBody } from './factories';
import type { TestServer } from './test-server';
import { createUser, type TestUser } from './test-user';
import { TestWatch } from './test-watch';

export interface FamilyWithWatch {
  admin: TestUser;
  watch: TestWatch;
  deviceId: string;
  /** `/v1/devices/<deviceId>` */
  devicePath: string;
}

/** A new user, Linh, creates the family "Tran home". */
export async function createFamilyAdmin(server: TestServer): Promise<TestUser> {
  const admin = await createUser(server, 'Linh');
  await admin.post('/v1/family', { name: 'Tran home' });
  return admin;
}

export async function addFamilyMember(server: TestServer, admin: TestUser, displayName = 'Grandma'): Promise<TestUser> {
  const { inviteCode } = await admin.get<Family>('/v1/family');
  const member = await createUser(server, displayName);
  await member.post('/v1/family/members', { inviteCode });
  return member;
}

/** Connects a new watch, requests its binding and confirms on the watch. */
export async function bindWatch(
  server: TestServer,
  admin: TestUser,
  input: Partial<DeviceInput> = {},
): Promise<FamilyWithWatch> {
  const watch = await new TestWatch(server).connect();
  const device = await admin.post<Device>('/v1/devices', buildDeviceInput({ ...input, imei: watch.imei }));
  const bindCommand = await watch.takeCommand('bind');
  watch.client.answerCommand(bindCommand.id, true);
  await watch.takeEvent('bind_result');
  return { admin, watch, deviceId: device.id, devicePath: `/v1/devices/${device.id}` };
}

export async function createFamilyWithWatch(
  server: TestServer,
  input?: Partial<DeviceInput>,
): Promise<FamilyWithWatch> {
  return bindWatch(server, await createFamilyAdmin(server), input);
}

export function createZone(
  { admin, devicePath }: FamilyWithWatch,
  input?: Partial<ZoneRequestBody>,
): Promise<SafeZone> {
  return admin.post<SafeZone>(`${devicePath}/zones`, buildZoneInput(input));
}

export function getDevice({ admin, devicePath }: FamilyWithWatch): Promise<Device> {
  return admin.get<Device>(devicePath);
}

/** Closes the watch's connection, and waits until the server reports it as offline. */
export async function disconnectWatch({ admin, watch, deviceId }: FamilyWithWatch): Promise<void> {
  const appSocket = await admin.openSocket();
  watch.client.disconnect();
  await appSocket.takeEvent('device_updated', ({ device }) => device.id === deviceId && !device.online);
  appSocket.socket.close();
}
