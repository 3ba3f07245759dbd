import { LatitudeSchema, LongitudeSchema, type Coordinates } from '@family-safety/contract/geometry';
import { normalizeDigits } from '@family-safety/contract/text';
import * as v from 'valibot';

const DECIMAL = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SEXAGESIMAL = String.raw`[0-5]?\d(?:[.,]\d+)?`;
/** Decimal degrees, or degrees with minutes and optional seconds. */
const ANGLE = String.raw`${DECIMAL}(?:°(?: ?${SEXAGESIMAL}'(?: ?${SEXAGESIMAL}")?)?)?`;
const LATITUDE = `[+-]?${ANGLE}|${ANGLE} ?[NS]`;
const LONGITUDE = `[+-]?${ANGLE}|${ANGLE} ?[EW]`;
const COORDINATES_PATTERN = new RegExp(`^(${LATITUDE})(?: ?[,;] ?| )(${LONGITUDE})$`);

/** In "10,76" or "10,5,106", any comma could be a decimal separator. */
const AMBIGUOUS_PATTERN = /^[\d,+-]+$/;

function normalizeCoordinatesText(text: string): string {
  return normalizeDigits(text.replace(/º/g, '°'))
    .toUpperCase()
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[′’]/g, "'")
    .replace(/''|”/g, '"')
    .replace(/[\s\p{Cf}()]+/gu, ' ')
    .trim();
}

function parseAngle(angleText: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] =
    angleText
      .replace(/,/g, '.')
      .match(/[\d.]+/g)
      ?.map(Number) ?? [];
  const sign = /[-SW]/.test(angleText) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/**
 * Parses a latitude and a longitude in the formats that map apps copy: "10.7634, 106.7002", "10,7634° N, 106,7002° E"
 * or `10°45'48.2"N 106°42'00.7"E`. Returns null for other text and for values out of range.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeCoordinatesText(text);
  const [, latText, lngText] = COORDINATES_PATTERN.exec(normalizedText) ?? [];
  if (latText === undefined || lngText === undefined || AMBIGUOUS_PATTERN.test(normalizedText)) return null;
  const lat = parseAngle(latText);
  const lng = parseAngle(lngText);
  return v.is(LatitudeSchema, lat) && v.is(LongitudeSchema, lng) ? { lat, lng } : null;
}
