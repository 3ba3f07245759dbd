import { formatAlertTitle } from '@family-safety/contract/alert-titles';
import type { Alert } from '@family-safety/contract/alerts';
import { HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import { describeInstant } from '../../local-time';
import type { AlertRow } from '../alerts/alerts.tables';
import { serializeAlert } from '../alerts/serialize-alert';
import type { ChildAlert } from './alert-pushes.queries';
import type { AddressedPush } from './push-deliveries.service';
import { getPushTag, type PushKind } from './push-policy';

/** From this delay, a push states the time of its alert. */
const LATE_ALERT_DELAY_MS = 2 * MINUTE_MS;
/** From this delay, a push is silent. */
const STALE_ALERT_DELAY_MS = 2 * HOUR_MS;

/** Omits `placeName`, which can be an address. */
function formatAlertDetail({ type, payload }: Alert): string {
  switch (type) {
    case 'arrival_missed':
      if (!payload.isReporting) return "The watch isn't reporting.";
      return payload.currentZoneName === null ? 'Tap to see where they are.' : `Still at ${payload.currentZoneName}.`;
    case 'low_battery':
      return `${payload.batteryPct}% left. Charge the watch soon.`;
    case 'offline':
      return payload.cause === 'flat_battery' ? 'The battery is probably flat.' : 'It probably has no signal.';
    default:
      return 'Tap to see it on the map.';
  }
}

function calculateDelayMs({ occurredAt, createdAt }: AlertRow): number {
  return createdAt.getTime() - occurredAt.getTime();
}

function getPushKind(alert: AlertRow): PushKind {
  if ('arrival' in alert.payload && alert.payload.arrival === 'late') return 'late_arrival';
  return calculateDelayMs(alert) >= STALE_ALERT_DELAY_MS ? 'stale_alert' : alert.type;
}

/** "At 08:12." */
function formatOccurrence({ alert, timeZone }: ChildAlert): string {
  const time = describeInstant(alert.occurredAt, alert.createdAt, timeZone);
  return `${time.charAt(0).toUpperCase()}${time.slice(1)}.`;
}

function buildAlertPush(childAlert: ChildAlert): AddressedPush {
  const { alert, childName } = childAlert;
  const serializedAlert = serializeAlert(alert);
  const detail = formatAlertDetail(serializedAlert);
  return {
    familyId: alert.familyId,
    // These pushes share no tag with those that `enqueuePush` numbers.
    sequence: alert.sequence,
    content: {
      kind: getPushKind(alert),
      title: formatAlertTitle(serializedAlert, childName),
      body: calculateDelayMs(alert) >= LATE_ALERT_DELAY_MS ? `${formatOccurrence(childAlert)} ${detail}` : detail,
      data: { type: alert.type, deviceId: alert.deviceId, alertId: alert.id },
    },
  };
}

/** `childAlerts` is ordered oldest first. The stale alerts of a watch share one tag, so only the newest remains. */
export function buildAlertPushes(childAlerts: ChildAlert[]): AddressedPush[] {
  const pushesByTag = new Map(childAlerts.map(buildAlertPush).map((push) => [getPushTag(push.content), push]));
  return [...pushesByTag.values()];
}
