import type { User } from '@family-safety/contract/account';
import type { CurrentZone, Device } from '@family-safety/contract/devices';
import type { Family } from '@family-safety/contract/family';
import type { AddressedLocation } from '@family-safety/contract/locations';
import { addMilliseconds, ALL_WEEKDAYS, DAY_MS } from '@family-safety/contract/time';
import type { SafeZone } from '@family-safety/contract/zones';

/** The start time of every screen test: Tuesday, 10:24 in Asia/Ho_Chi_Minh. */
export const NOW = new Date('2027-01-12T03:24:00Z');

export function buildId(serialNumber: number) {
  return `00000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

/** The instant `offsetMs` after `NOW`. */
export function buildInstant(offsetMs = 0) {
  return addMilliseconds(NOW, offsetMs).toISOString();
}

export const USER_ID = buildId(9001);
export const OTHER_USER_ID = buildId(9002);
const FAMILY_ID = buildId(9003);
export const DEVICE_ID = buildId(9004);
export const ZONE_ID = buildId(9005);

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    authId: 'linh@example.org',
    displayName: 'Linh',
    phone: null,
    createdAt: buildInstant(-DAY_MS),
    ...overrides,
  };
}

/** `role` is the role of the signed-in user, Linh. */
export function buildFamily({ role = 'admin', ...overrides }: Partial<Family> = {}): Family {
  const isAdmin = role === 'admin';
  return {
    id: FAMILY_ID,
    name: 'Tran home',
    adminUserId: isAdmin ? USER_ID : OTHER_USER_ID,
    role,
    members: [
      { userId: USER_ID, displayName: 'Linh', role, joinedAt: buildInstant(-DAY_MS) },
      {
        userId: OTHER_USER_ID,
        displayName: 'Grandma',
        role: isAdmin ? 'member' : 'admin',
        joinedAt: buildInstant(-DAY_MS),
      },
    ],
    ...(isAdmin && { inviteCode: 'K7M4QX', inviteExpiresAt: buildInstant(DAY_MS) }),
    ...overrides,
  };
}

export function buildLocation(overrides: Partial<AddressedLocation> = {}): AddressedLocation {
  return {
    deviceId: DEVICE_ID,
    lat: 10.77,
    lng: 106.7,
    accuracyM: 25,
    source: 'gps',
    recordedAt: buildInstant(),
    address: 'Near Lotus Town',
    placeName: 'Lotus Town',
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: DEVICE_ID,
    familyId: FAMILY_ID,
    imei: '861247000000175',
    protocol: 'json',
    childName: 'Mai',
    birthDate: '2018-04-09',
    photoUrl: null,
    colorIndex: 0,
    timeZone: 'Asia/Ho_Chi_Minh',
    simNumber: null,
    bindState: 'bound',
    bindExpiresAt: null,
    bindFailureReason: null,
    isBindCodeSent: false,
    replacesDeviceId: null,
    replacementRequestId: null,
    online: true,
    lastSeenAt: buildInstant(),
    batteryPct: 62,
    isCharging: false,
    removedAt: null,
    poweredOff: null,
    reportIntervalMin: 1,
    stepGoal: 6000,
    pointsBalance: 0,
    lastLocation: buildLocation(),
    currentZone: null,
    ...overrides,
  };
}

export function buildZone(overrides: Partial<SafeZone> = {}): SafeZone {
  return {
    id: ZONE_ID,
    deviceId: DEVICE_ID,
    name: 'School',
    icon: 'school',
    lat: 10.77,
    lng: 106.7,
    radiusM: 150,
    alertEnter: true,
    alertExit: true,
    days: [...ALL_WEEKDAYS],
    startTime: null,
    endTime: null,
    arrivalDeadline: null,
    arrivalPausedUntil: null,
    lastInside: null,
    ...overrides,
  };
}

export function buildCurrentZone(overrides: Partial<CurrentZone> = {}): CurrentZone {
  const { id, name, icon, lat, lng, radiusM } = buildZone();
  return { id, name, icon, lat, lng, radiusM, enteredAt: null, expectedAt: null, ...overrides };
}
