import type { Alarm } from '@family-safety/contract/alarms';
import type { Contact } from '@family-safety/contract/contacts';
import type { QuietBlock } from '@family-safety/contract/quiet-hours';
import type { WatchSettings } from '@family-safety/contract/watch-settings';
import { buildId } from './factories';

export const SETTINGS_ROUTE = 'GET /v1/devices/*/settings';

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return { id: buildId(1), name: 'Hoa', phone: '+84901234567', relation: 'Aunt', isSos: false, ...overrides };
}

export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return { id: buildId(2), time: '17:30', days: [2, 4], label: 'Piano', enabled: true, ...overrides };
}

/** By default it includes `NOW`. */
export function buildQuietBlock(overrides: Partial<QuietBlock> = {}): QuietBlock {
  return { id: buildId(3), start: '10:00', end: '11:30', days: [1, 2, 3, 4, 5], enabled: true, ...overrides };
}

export function buildWatchSettings(overrides: Partial<WatchSettings> = {}): WatchSettings {
  return {
    version: 1,
    syncState: 'synced',
    contacts: [],
    alarms: [],
    quietBlocks: [],
    stepGoal: 6000,
    timeZone: 'Asia/Ho_Chi_Minh',
    reportIntervalMin: 1,
    ...overrides,
  };
}
