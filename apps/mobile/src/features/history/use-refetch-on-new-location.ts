import { getCalendarDate } from '@family-safety/contract/calendar-date';
import type { Device } from '@family-safety/contract/devices';
import { SECOND_MS } from '@family-safety/contract/time';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** A watch that reconnects uploads its buffered reports in a burst, which then causes one request. */
export const REFETCH_DEBOUNCE_MS = SECOND_MS;

interface DayQuery {
  date: string;
  /** The time of the newest report in the query's data. */
  newestRecordedAt: string | undefined;
  refetch: () => unknown;
}

function findMissingReportTime(
  { lastLocation, timeZone }: Device,
  { date, newestRecordedAt }: DayQuery,
): string | null {
  if (!lastLocation || getCalendarDate(new Date(lastLocation.recordedAt), timeZone) !== date) return null;
  const isIncluded =
    newestRecordedAt !== undefined && Date.parse(newestRecordedAt) >= Date.parse(lastLocation.recordedAt);
  return isIncluded ? null : lastLocation.recordedAt;
}

/** While the screen is focused, refetches `query` once for each `device.lastLocation` on its date that it lacks. */
export function useRefetchOnNewLocation(device: Device, query: DayQuery): void {
  const { refetch } = query;
  const missingReportTime = findMissingReportTime(device, query);

  useFocusEffect(
    useCallback(() => {
      if (missingReportTime === null) return;
      const timer = setTimeout(() => void refetch(), REFETCH_DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }, [missingReportTime, refetch]),
  );
}
