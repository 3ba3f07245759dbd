import { LatitudeSchema, LongitudeSchema, type Coordinates } from '@family-safety/contract/geometry';
import { BatteryPctSchema, WatchTimestampSchema } from '@family-safety/contract/watch-frame';
import * as v from 'valibot';

const FIELD_INDEXES = { date: 0, time: 1, validity: 2, latitude: 3, longitude: 5, battery: 12, steps: 13, status: 15 };
const STATUS_BITS = { offWrist: 1 << 3, sos: 1 << 16, removalAlarm: 1 << 20 };

export interface GpsFix extends Coordinates {
  accuracyM?: number;
}

/** The fields of a position or an alarm. Each is parsed by itself, and is undefined if it is absent or invalid. */
export interface Report {
  recordedAt?: string;
  fix?: GpsFix;
  batteryPct?: number;
  stepCounter?: number;
  isSos?: boolean;
  isWorn?: boolean;
}

export function parseCount(field = ''): number | undefined {
  return /^\d{1,9}$/.test(field) ? Number(field) : undefined;
}

export function parseBatteryPct(field?: string): number | undefined {
  const batteryPct = parseCount(field);
  return v.is(BatteryPctSchema, batteryPct) ? batteryPct : undefined;
}

/** `date` is DDMMYY and `time` is hhmmss, in UTC. */
function parseTimestamp(date = '', time = ''): string | undefined {
  const timestamp = `${date},${time}`.replace(/^(\d\d)(\d\d)(\d\d),(\d\d)(\d\d)(\d\d)$/, '20$3-$2-$1T$4:$5:$6Z');
  return v.is(WatchTimestampSchema, timestamp) ? timestamp : undefined;
}

/** Firmware marks a negative value with a minus sign, with the `hemisphere`, or with both. */
function parseDegrees([degrees = '', hemisphere = '']: string[]): number | undefined {
  if (!/^[+-]?\d+(\.\d*)?$/.test(degrees)) return undefined;
  return /^[SW]$/i.test(hemisphere) ? -Math.abs(Number(degrees)) : Number(degrees);
}

/** The lists of cells and Wi-Fi networks end in integers, so a last field with a decimal point is the accuracy. */
function parseAccuracyM(fields: string[]): number | undefined {
  const lastField = fields.slice(FIELD_INDEXES.status + 1).at(-1) ?? '';
  return /^\d{1,5}\.\d+$/.test(lastField) && Number(lastField) > 0 ? Math.ceil(Number(lastField)) : undefined;
}

/** Without the validity `A`, the coordinates are zero, or an earlier fix with a new timestamp. */
function parseFix(fields: string[]): GpsFix | undefined {
  if (fields[FIELD_INDEXES.validity]?.toUpperCase() !== 'A') return undefined;
  const lat = parseDegrees(fields.slice(FIELD_INDEXES.latitude));
  const lng = parseDegrees(fields.slice(FIELD_INDEXES.longitude));
  if (!v.is(LatitudeSchema, lat) || !v.is(LongitudeSchema, lng) || (lat === 0 && lng === 0)) return undefined;
  return { lat, lng, accuracyM: parseAccuracyM(fields) };
}

function parseStatus(field = ''): Pick<Report, 'isSos' | 'isWorn'> {
  if (!/^[\da-f]{1,8}$/i.test(field)) return {};
  const status = Number.parseInt(field, 16);
  const isSos = (status & STATUS_BITS.sos) !== 0;
  if (status & STATUS_BITS.removalAlarm) return { isSos, isWorn: false };
  // Models disagree on the meaning of `offWrist`, so that bit alone never reports a removal.
  return { isSos, isWorn: status & STATUS_BITS.offWrist ? undefined : true };
}

export function parseReport(fields: string[]): Report {
  return {
    recordedAt: parseTimestamp(fields[FIELD_INDEXES.date], fields[FIELD_INDEXES.time]),
    fix: parseFix(fields),
    batteryPct: parseBatteryPct(fields[FIELD_INDEXES.battery]),
    stepCounter: parseCount(fields[FIELD_INDEXES.steps]),
    ...parseStatus(fields[FIELD_INDEXES.status]),
  };
}
