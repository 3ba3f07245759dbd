import type { Alert, AlertOfType } from '@family-safety/contract/alerts';
import { MINUTE_MS } from '@family-safety/contract/time';
import type { DateFormatter } from '../../formatting/date-formatter';
import { formatDuration } from '../../formatting/durations';

interface SummaryContext {
  /** In the time zone of the alert's watch. */
  formatter: DateFormatter;
  formatMember: (userId: string) => string;
  /** The current battery forecast, if it applies to the alert. */
  batteryEmptyAt: string | null;
}

function formatInterval(start: string, end: string): string {
  return formatDuration(Math.max(MINUTE_MS, Date.parse(end) - Date.parse(start)));
}

function summarizeBattery(batteryPct: number | null): string | undefined {
  return batteryPct === null ? undefined : `Battery ${batteryPct}%`;
}

function summarizeSos({ payload: { resolution } }: AlertOfType<'sos'>, { formatMember }: SummaryContext): string {
  if (!resolution) return 'Not resolved yet';
  return `Resolved by ${formatMember(resolution.userId)} · ${resolution.outcome === 'safe' ? 'safe' : 'false alarm'}`;
}

function summarizeCrossing({ payload, occurredAt }: AlertOfType<'zone_enter' | 'zone_exit'>): string | undefined {
  if (payload.expectedAt === null) return summarizeBattery(payload.batteryPct);
  return payload.arrival === 'late' ? `${formatInterval(payload.expectedAt, occurredAt)} late` : 'On time';
}

function summarizeMissedArrival({ payload }: AlertOfType<'arrival_missed'>, { formatter }: SummaryContext): string {
  const { isReporting, location, currentZoneName, placeName } = payload;
  if (!isReporting || !location) return "The watch wasn't reporting";
  const timeText = formatter.formatTime(location.recordedAt);
  if (currentZoneName !== null) return `Was at ${currentZoneName} at ${timeText}`;
  return placeName === null ? `Was somewhere else at ${timeText}` : `Was near ${placeName} at ${timeText}`;
}

function summarizeLowBattery(
  { payload }: AlertOfType<'low_battery'>,
  { formatter, batteryEmptyAt }: SummaryContext,
): string {
  if (batteryEmptyAt === null) return `${payload.batteryPct}% left`;
  return `${payload.batteryPct}% · should last until about ${formatter.formatTime(batteryEmptyAt)}`;
}

function summarizeOutage({ payload: { cause, offlineSince, backOnlineAt } }: AlertOfType<'offline'>): string {
  if (backOnlineAt !== null) return `Back online after ${formatInterval(offlineSince, backOnlineAt)}`;
  return cause === 'flat_battery' ? 'The battery is probably flat' : 'It probably has no signal';
}

/** The line below an alert's title. */
export function summarizeAlert(alert: Alert, context: SummaryContext): string | undefined {
  switch (alert.type) {
    case 'sos':
      return summarizeSos(alert, context);
    case 'zone_enter':
    case 'zone_exit':
      return summarizeCrossing(alert);
    case 'arrival_missed':
      return summarizeMissedArrival(alert, context);
    case 'low_battery':
      return summarizeLowBattery(alert, context);
    case 'offline':
      return summarizeOutage(alert);
    case 'watch_removed':
      return summarizeBattery(alert.payload.batteryPct);
  }
}
