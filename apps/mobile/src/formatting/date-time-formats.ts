import { findSupportedTimeZone } from '@family-safety/contract/time-zone-names';

const formatsByKey = new Map<string, Intl.DateTimeFormat>();

/**
 * Returns a cached format, because a list needs one for each row. On Android, Hermes searches the names of all time
 * zones and loads ICU data for each new one.
 */
export function getDateTimeFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions & { timeZone: string },
): Intl.DateTimeFormat {
  const key = JSON.stringify([languageTag, options]);
  const format =
    formatsByKey.get(key) ??
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: findSupportedTimeZone(options.timeZone) });
  formatsByKey.set(key, format);
  return format;
}
