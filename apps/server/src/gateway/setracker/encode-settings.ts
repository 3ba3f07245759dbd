import type { Alarm } from '@family-safety/contract/alarms';
import { MAX_SOS_CONTACTS_PER_DEVICE, type Contact } from '@family-safety/contract/contacts';
import { MAX_QUIET_BLOCKS_PER_DEVICE, type QuietBlock } from '@family-safety/contract/quiet-hours';
import { ALL_WEEKDAYS } from '@family-safety/contract/time';
import { WATCH_CAPABILITIES } from '@family-safety/contract/watch-capabilities';
import type { SettingsDocument } from '@family-safety/contract/watch-settings';
import { IANAZone } from 'luxon';
import { encodeName } from './encode-text';

const { maxContacts, maxContactNameLength, maxAlarms } = WATCH_CAPABILITIES.setracker;
const CONTACTS_PER_COMMAND = 5;
const MAX_DISPLAYED_POINTS = 99;

/** One setting. Firmware that does not answer `commands` may know `fallbackCommands`. */
export interface SettingsPart {
  commands: string[];
  fallbackCommands?: string[];
}

/** Returns exactly `slotCount` values. A watch keeps the old value of a slot that a command omits. */
function fillSlots(values: string[], slotCount: number, emptyValue: string): string[] {
  return Array.from({ length: slotCount }, (_, slotIndex) => values[slotIndex] ?? emptyValue);
}

function encodeList(keyword: string, values: string[], slotCount: number, emptyValue: string): string {
  return [keyword, ...fillSlots(values, slotCount, emptyValue)].join(',');
}

function encodeContactLists(keywords: string[], values: string[], emptyValue: string): string[] {
  return keywords.map((keyword, listIndex) =>
    encodeList(keyword, values.slice(listIndex * CONTACTS_PER_COMMAND), CONTACTS_PER_COMMAND, emptyValue),
  );
}

function encodePhoneNumber({ phone }: Contact): string {
  return phone.replace(/[^\d+]/g, '');
}

function encodeWeekdays(days: number[]): string {
  return ALL_WEEKDAYS.map((day) => Number(days.includes(day))).join('');
}

function isDaily({ days }: { days: number[] }): boolean {
  return days.length === ALL_WEEKDAYS.length;
}

function encodePhoneBook(contacts: Contact[]): SettingsPart {
  const entries = contacts.map((contact) => ({
    number: encodePhoneNumber(contact),
    name: encodeName(contact.name, maxContactNameLength),
  }));
  const listEntries = entries.map(({ number, name }) => `${number},${name}`);
  const slotEntries = entries.map(({ number, name }) => `${name},${number}`);
  return {
    commands: encodeContactLists(['PHB', 'PHB2'], listEntries, ','),
    // The last field of PHBX is a photo, which stays empty.
    fallbackCommands: fillSlots(slotEntries, maxContacts, ',').map((entry, index) => `PHBX,${index + 1},${entry},`),
  };
}

function encodeSosNumbers(contacts: Contact[]): SettingsPart {
  const numbers = contacts.filter((contact) => contact.isSos).map(encodePhoneNumber);
  return { commands: [encodeList('SOS', numbers, MAX_SOS_CONTACTS_PER_DEVICE, '')] };
}

function encodeAlarms(alarms: Alarm[]): SettingsPart {
  const values = alarms.map((alarm) => {
    const repetition = isDaily(alarm) ? '2' : `3-${encodeWeekdays(alarm.days)}`;
    return `${alarm.time}-${Number(alarm.enabled)}-${repetition}`;
  });
  return { commands: [encodeList('REMIND', values, maxAlarms, '00:00-0-1')] };
}

function encodeQuietHours(quietBlocks: QuietBlock[]): SettingsPart {
  const blocks = quietBlocks.filter((block) => block.enabled);
  const weeklyWindows = blocks.map(({ start, end, days }) => `${start}-${end}-${encodeWeekdays(days)}`);
  const commands = [encodeList('SILENCETIME2', weeklyWindows, MAX_QUIET_BLOCKS_PER_DEVICE, '00:00-00:00-0000000')];
  // SILENCETIME has no weekdays, so it would block the family's calls on days that they did not choose.
  if (!blocks.every(isDaily)) return { commands };

  const windows = blocks.map(({ start, end }) => `${start}-${end}`);
  const fallbackCommands = [encodeList('SILENCETIME', windows, MAX_QUIET_BLOCKS_PER_DEVICE, '00:00-00:00')];
  return { commands, fallbackCommands };
}

/** Without contacts, a watch that rejects unknown callers could not be called at all. */
function encodeAllowList(contacts: Contact[]): string[] {
  return [
    ...encodeContactLists(['WHITELIST1', 'WHITELIST2'], contacts.map(encodePhoneNumber), ''),
    `DEVREFUSEPHONESWITCH,${Number(contacts.length > 0)}`,
  ];
}

export function getUtcOffsetHours(timeZone: string, now: Date): number {
  return IANAZone.create(timeZone).offset(now.getTime()) / 60;
}

/** The first field of LZ is the language, and 0 is English. */
export function encodeUtcOffset(offsetHours: number): SettingsPart {
  return { commands: [`LZ,0,${offsetHours}`], fallbackCommands: [`ZONE,${offsetHours}`] };
}

export function encodePoints(balance: number): string {
  return `FLOWER,${Math.min(balance, MAX_DISPLAYED_POINTS)}`;
}

/** The parts that a watch has to echo before `settings` counts as acknowledged. */
export function encodeSettingsParts(settings: SettingsDocument, now: Date): SettingsPart[] {
  return [
    encodePhoneBook(settings.contacts),
    encodeSosNumbers(settings.contacts),
    encodeAlarms(settings.alarms),
    encodeQuietHours(settings.quietBlocks),
    { commands: [`UPLOAD,${settings.reportIntervalMin * 60}`] },
    encodeUtcOffset(getUtcOffsetHours(settings.timeZone, now)),
  ];
}

/** The allow list, the pedometer and the removal alarm. A model that lacks one of them does not echo its command. */
export function encodeOptionalCommands({ contacts }: SettingsDocument): string[] {
  return [...encodeAllowList(contacts), 'WALKTIME,00:00-23:59,00:00-00:00,00:00-00:00', 'PEDO,1', 'REMOVE,1'];
}

/** Erases a family's data in every dialect. Every model knows the last command, so its echo confirms the whole list. */
export function encodeErasureCommands(): string[] {
  const parts = [encodePhoneBook([]), encodeAlarms([]), encodeQuietHours([])];
  return [
    ...parts.flatMap(({ commands, fallbackCommands = [] }) => [...commands, ...fallbackCommands]),
    ...encodeAllowList([]),
    encodePoints(0),
    ...encodeSosNumbers([]).commands,
  ];
}
