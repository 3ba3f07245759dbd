import type { AlarmInput } from '@family-safety/contract/alarms';
import type { ContactInput } from '@family-safety/contract/contacts';
import type { QuietBlockInput } from '@family-safety/contract/quiet-hours';

const SCHOOL_DAYS = [1, 2, 3, 4, 5];

/** Ofcom reserves the range +44 7700 900xxx for fiction, so no demo contact can be dialed. */
export const DEMO_CONTACTS: ContactInput[] = [
  { name: 'Linh', phone: '+447700900114', relation: 'Mum', isSos: true },
  { name: 'Minh', phone: '+447700900237', relation: 'Dad', isSos: true },
  { name: 'Bà Hoa', phone: '+447700900352', relation: 'Grandma', isSos: true },
  { name: 'Ông Tâm', phone: '+447700900468', relation: 'Grandpa', isSos: false },
  { name: 'Thảo', phone: '+447700900571', relation: 'Aunt', isSos: false },
  { name: 'Cô Lan', phone: '+447700900689', relation: 'Teacher', isSos: false },
];

export const DEMO_ALARMS: AlarmInput[] = [
  { time: '06:30', days: SCHOOL_DAYS, label: 'Wake up', enabled: true },
  { time: '17:30', days: [2, 4], label: 'Piano', enabled: true },
  { time: '08:00', days: [6], label: 'Swimming', enabled: false },
];

export const DEMO_QUIET_BLOCKS: QuietBlockInput[] = [
  { start: '07:45', end: '11:30', days: SCHOOL_DAYS, enabled: true },
  { start: '13:30', end: '16:00', days: SCHOOL_DAYS, enabled: true },
];
