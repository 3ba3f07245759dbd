import type { Coordinates } from '@family-safety/contract/geometry';
import { parseTypedInteger } from '@family-safety/contract/text';
import { ALL_WEEKDAYS } from '@family-safety/contract/time';
import {
  MAX_ZONE_RADIUS_M,
  MIN_ZONE_RADIUS_M,
  SafeZoneSchema,
  ZoneIconSchema,
  ZoneInputSchema,
  ZoneRadiusSchema,
  type SafeZone,
  type ZoneInput,
} from '@family-safety/contract/zones';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { formatCoordinates } from '../devices/describe-location';
import { parseCoordinates } from './parse-coordinates';
import { suggestZoneIcon } from './suggest-zone-icon';

const DEFAULT_RADIUS_M = 150;

function parseRadius(radiusText: string): number {
  return parseTypedInteger(radiusText.replace(/(m|metres|meters)\s*$/i, ''));
}

/** The fields that have the same type in the form as in a zone. */
const UnconvertedFieldsSchema = v.pick(SafeZoneSchema, [
  'name',
  'alertEnter',
  'alertExit',
  'days',
  'startTime',
  'endTime',
  'arrivalDeadline',
  'arrivalPausedUntil',
]);

const ZoneFormFieldsSchema = v.object({
  ...UnconvertedFieldsSchema.entries,
  /** While it is null, the icon follows the name. */
  chosenIcon: v.nullable(ZoneIconSchema),
  centerText: v.pipe(
    v.string(),
    v.nonEmpty('Choose where this zone is'),
    v.transform(parseCoordinates),
    v.object({ lat: v.number(), lng: v.number() }, 'Enter latitude, then longitude, such as 10.7634, 106.7002'),
  ),
  radiusText: v.pipe(v.string(), v.transform(parseRadius), ZoneRadiusSchema),
});

export const ZoneFormSchema = v.pipe(
  ZoneFormFieldsSchema,
  v.transform(
    ({ chosenIcon, centerText: center, radiusText: radiusM, ...fields }): v.InferInput<typeof ZoneInputSchema> => ({
      ...fields,
      ...center,
      radiusM,
      icon: chosenIcon ?? suggestZoneIcon(fields.name),
    }),
  ),
  ZoneInputSchema,
);

export type ZoneFormValues = v.InferInput<typeof ZoneFormSchema>;

export interface ZoneControlProps {
  control: Control<ZoneFormValues, unknown, ZoneInput>;
}

/** The nearest valid radius, which the map and the slider show while `radiusText` is being typed. */
export function calculatePreviewRadiusM(radiusText: string): number {
  const radiusM = parseRadius(radiusText);
  return Number.isNaN(radiusM) ? MIN_ZONE_RADIUS_M : Math.min(Math.max(radiusM, MIN_ZONE_RADIUS_M), MAX_ZONE_RADIUS_M);
}

export function buildNewZoneValues(center: Coordinates | null): ZoneFormValues {
  return {
    name: '',
    chosenIcon: null,
    centerText: center ? formatCoordinates(center) : '',
    radiusText: String(DEFAULT_RADIUS_M),
    alertEnter: true,
    alertExit: true,
    days: [...ALL_WEEKDAYS],
    startTime: null,
    endTime: null,
    arrivalDeadline: null,
    arrivalPausedUntil: null,
  };
}

export function convertZoneToValues(zone: SafeZone): ZoneFormValues {
  return {
    ...v.parse(UnconvertedFieldsSchema, zone),
    chosenIcon: zone.icon,
    // Rounding would count as a move, for which the server resets `lastInside`.
    centerText: `${zone.lat}, ${zone.lng}`,
    radiusText: String(zone.radiusM),
  };
}
