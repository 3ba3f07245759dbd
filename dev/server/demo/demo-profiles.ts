import type { PlaceId } from '@family-safety/simulated-watch/town';

export const DEMO_FAMILY_NAME = 'Tran home';
export const DEMO_ADMIN = { authId: 'linh@example.org', displayName: 'Linh' };
export const DEMO_MEMBER = { authId: 'grandma@example.org', displayName: 'Grandma' };

/** Destinations by departure time (`HH:mm`), earliest first. Every day starts and ends at home. */
type DaySchedule = Record<string, PlaceId>;

export interface ChildProfile {
  imei: string;
  childName: string;
  birthDate: string;
  /** Monday first. */
  weekSchedule: DaySchedule[];
  /** The hours of the day, with fractions, at which the watch is put on its charger and taken off it. */
  charging: { startHour: number; endHour: number };
}

export const MAI: ChildProfile = {
  imei: '869900000000114',
  childName: 'Mai',
  birthDate: '2018-04-09',
  weekSchedule: [
    { '07:20': 'school', '16:05': 'home' },
    { '07:20': 'school', '16:05': 'park', '17:30': 'home' },
    { '07:20': 'school', '16:05': 'grandparent', '18:45': 'home' },
    { '07:20': 'school', '16:05': 'home' },
    { '07:20': 'school', '15:15': 'home', '16:40': 'park', '17:50': 'home' },
    { '09:10': 'park', '11:15': 'home', '15:30': 'grandparent', '17:20': 'home' },
    { '10:30': 'grandparent', '15:40': 'park', '17:10': 'home' },
  ],
  charging: { startHour: 20.5, endHour: 7 },
};

const BAO: ChildProfile = {
  imei: '869900000000221',
  childName: 'Bảo',
  birthDate: '2015-09-23',
  weekSchedule: [
    { '07:05': 'school', '16:30': 'park', '18:00': 'home' },
    { '07:05': 'school', '16:30': 'home' },
    { '07:50': 'school', '16:30': 'grandparent', '18:45': 'home' },
    { '07:05': 'school', '16:30': 'park', '18:00': 'home' },
    { '07:05': 'school', '15:45': 'home' },
    { '08:00': 'park', '10:20': 'grandparent', '13:30': 'home' },
    { '10:30': 'grandparent', '14:15': 'home' },
  ],
  charging: { startHour: 21.25, endHour: 5.75 },
};

export const CHILD_PROFILES = [MAI, BAO];
