import { formatAlertTitle } from '@family-safety/contract/alert-titles';
import { formatSosOutcome, type SosAlert, type SosOutcome } from '@family-safety/contract/sos';
import { describeInstant } from '../../local-time';
import type { FamilyPush } from '../notifications/enqueue-push';
import type { SosDevice } from './sos.queries';

/** "Mai pressed the SOS button at 16:42." The time is the child's. */
export function describePress({ payload }: SosAlert, { childName, timeZone }: SosDevice, now: Date): string {
  const time = describeInstant(new Date(payload.pressedAt), now, timeZone);
  return `${childName} pressed the SOS button ${payload.pressCount > 1 ? 'again ' : ''}${time}.`;
}

function buildSosPush(alert: SosAlert, { familyId, childName }: SosDevice, body: string): FamilyPush {
  return {
    familyId,
    title: formatAlertTitle(alert, childName),
    body,
    data: { type: 'sos', deviceId: alert.deviceId, alertId: alert.id, pressCount: alert.payload.pressCount },
  };
}

export function buildPressPush(alert: SosAlert, device: SosDevice, now: Date): FamilyPush {
  return buildSosPush(alert, device, `${describePress(alert, device, now)} Tap to help.`);
}

export function buildRepeatPush(alert: SosAlert, device: SosDevice, now: Date): FamilyPush {
  return buildSosPush(alert, device, `Nobody has opened this yet. ${describePress(alert, device, now)}`);
}

export function buildReminderPush(alert: SosAlert, device: SosDevice): FamilyPush {
  return buildSosPush(alert, device, `This SOS is still open. Is ${device.childName} safe?`);
}

export function buildResolutionPush(
  alert: SosAlert,
  { familyId, childName }: SosDevice,
  { outcome, displayName }: { outcome: SosOutcome; displayName: string },
): FamilyPush {
  return {
    familyId,
    title: formatSosOutcome(outcome, childName),
    body: `${displayName} resolved the SOS.`,
    data: { type: 'sos_resolved', deviceId: alert.deviceId, alertId: alert.id },
  };
}
