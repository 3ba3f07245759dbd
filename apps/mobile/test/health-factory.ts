import type { HealthDay } from '@family-safety/contract/health';
import { buildInstant, DEVICE_ID } from './factories';

/** By default, the report at `NOW` of a watch that only counts steps. */
export function buildHealthDay(overrides: Partial<HealthDay> = {}): HealthDay {
  return {
    deviceId: DEVICE_ID,
    date: '2027-01-12',
    steps: 4210,
    exerciseMin: null,
    sleepDeepMin: null,
    sleepLightMin: null,
    awakeMin: null,
    updatedAt: buildInstant(),
    ...overrides,
  };
}
