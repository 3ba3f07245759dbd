import { useMemo } from 'react';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import { useLocaleSettings } from './use-locale-settings';

/** Formats in the phone's locale. Pass a watch's `timeZone` for the child's times; the default is the phone's. */
export function useDateFormatter(timeZone?: string): DateFormatter {
  const { languageTag, uses24HourClock, timeZone: phoneTimeZone } = useLocaleSettings();
  return useMemo(
    () => createDateFormatter({ languageTag, uses24HourClock, timeZone: timeZone ?? phoneTimeZone }),
    [languageTag, uses24HourClock, timeZone, phoneTimeZone],
  );
}
