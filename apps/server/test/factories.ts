import type { DeviceInput } from '@family-safety/contract/devices';
import { calculateDestination, type Coordinates } from '@family-safety/contract/geometry';
import type { ZoneInputSchema } from '@family-safety/contract/zones';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import type { InferInput } from 'valibot';

export type ZoneRequestBody = InferInput<typeof ZoneInputSchema>;

/** The default centre of a zone, and the default position of a report. */
export const TOWN_CENTER: Coordinates = { lat: 10.77, lng: 106.7 };

/** A position `distanceM` north of `TOWN_CENTER`. */
export function buildPosition(distanceM: number): Coordinates {
  return calculateDestination(TOWN_CENTER, distanceM, 0);
}

export function buildDeviceInput(overrides: Partial<DeviceInput> = {}): DeviceInput {
  const { imei } = generateWatchCredentials();
  return { imei, childName: 'Mai', birthDate: '2018-04-09', timeZone: 'Asia/Ho_Chi_Minh', ...overrides };
}

export function buildZoneInput(overrides: Partial<ZoneRequestBody> = {}): ZoneRequestBody {
  return { name: 'School', ...TOWN_CENTER, radiusM: 150, alertEnter: true, alertExit: true, ...overrides };
}
