import { addMilliseconds, ALL_WEEKDAYS, DAY_MS } from '@family-safety/contract/time';
import type { ZoneInput } from '@family-safety/contract/zones';
import { createZone, listZones } from '@family-safety/server/features/zones/zones.service';
import { getPlacePosition, PLACE_NAMES, type PlaceId } from '@family-safety/simulated-watch/town';
import { MAI, type ChildProfile } from '../demo-profiles';
import { DEMO_TOWN } from '../demo-town';
import type { SeedContext } from '../seed-context';

function buildZone(placeId: PlaceId, { icon, radiusM }: Pick<ZoneInput, 'icon' | 'radiusM'>): ZoneInput {
  return {
    name: PLACE_NAMES[placeId],
    ...getPlacePosition(DEMO_TOWN, placeId),
    icon,
    radiusM,
    alertEnter: true,
    alertExit: true,
    days: [...ALL_WEEKDAYS],
    startTime: null,
    endTime: null,
    arrivalDeadline: null,
    arrivalPausedUntil: null,
  };
}

const SCHOOL_DEADLINE = { days: [1, 2, 3, 4, 5], arrivalDeadline: '07:45' };

/** Mai's School has no deadline, so that it is active on every day and a simulated trip there always alerts. */
function buildZones(profile: ChildProfile): ZoneInput[] {
  const school = buildZone('school', { icon: 'school', radiusM: 120 });
  return [
    buildZone('home', { icon: 'home', radiusM: 100 }),
    profile === MAI ? school : { ...school, ...SCHOOL_DEADLINE },
    buildZone('park', { icon: 'park', radiusM: 120 }),
    buildZone('grandparent', { icon: 'family', radiusM: 100 }),
  ];
}

/** Skips a watch that has already reported, so that a restart keeps the zones as they were edited. */
export async function seedZones({ server: { database }, adminUserId, children, now }: SeedContext): Promise<void> {
  // With an earlier creation time, the deadlines also apply to the uploaded history.
  const createdAt = addMilliseconds(now, -7 * DAY_MS);
  for (const { deviceId, profile } of children.filter((child) => child.lastRecordedAt === null)) {
    const request = { userId: adminUserId, deviceId };
    const existingNames = (await listZones(database, request)).map((zone) => zone.name);
    const missingZones = buildZones(profile).filter((zone) => !existingNames.includes(zone.name));
    for (const zone of missingZones) await createZone(database, request, zone, createdAt);
  }
}
