import { randomUUID } from 'node:crypto';
import type { PushData } from '@family-safety/contract/notifications';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { TOWN_CENTER } from '../../../test/factories';
import { DEFAULT_START_TIME } from '../../../test/fake-clock';
import type { ChildAlert } from './alert-pushes.queries';
import { buildAlertPushes } from './build-alert-pushes';
import { buildPushMessage } from './build-push-message';
import { DEFAULT_NOTIFICATION_SETTINGS } from './notification-settings.queries';
import { calculateRetryDelayMs, isPushEnabled } from './push-policy';

const IDS = { deviceId: randomUUID(), alertId: randomUUID(), callId: randomUUID() };
const OFFLINE_TIMES = { offlineSince: DEFAULT_START_TIME.toISOString(), backOnlineAt: null };
const ZONES_DISABLED = { ...DEFAULT_NOTIFICATION_SETTINGS, zones: false };

function buildMessage(type: PushData['type'], options = {}) {
  return buildPushMessage(
    { kind: type, title: 'Title', body: 'Body', data: { type, ...IDS } },
    { token: 'token', remainingLifetimeMs: MINUTE_MS, hasCriticalAlerts: false, ...options },
  );
}

/** A zone entry that is raised on Tuesday at 10:24, `delayMs` after it occurred. */
function buildChildAlert(delayMs: number, payload = {}): ChildAlert {
  const { deviceId } = IDS;
  const occurredAt = addMilliseconds(DEFAULT_START_TIME, -delayMs);
  const location = {
    deviceId,
    ...TOWN_CENTER,
    accuracyM: 20,
    source: 'gps',
    recordedAt: occurredAt.toISOString(),
  } as const;
  return {
    childName: 'Mai',
    timeZone: 'Asia/Ho_Chi_Minh',
    alert: {
      id: randomUUID(),
      sequence: 1,
      familyId: randomUUID(),
      deviceId,
      type: 'zone_enter',
      payload: {
        zoneId: randomUUID(),
        zoneName: 'School',
        location,
        batteryPct: 62,
        arrival: null,
        expectedAt: null,
        ...payload,
      },
      readBy: [],
      occurredAt,
      createdAt: DEFAULT_START_TIME,
    },
  };
}

describe('buildPushMessage', () => {
  test.for(['sos', 'test'] as const)('type=%s has the SOS sound, channel and priority', (type) => {
    expect(buildMessage(type)).toMatchObject({
      sound: 'sos.wav',
      channelId: 'sos_v1',
      priority: 'high',
      interruptionLevel: 'time-sensitive',
    });
  });

  test('hasCriticalAlerts makes an SOS critical', () => {
    expect(buildMessage('sos', { hasCriticalAlerts: true })).toMatchObject({
      interruptionLevel: 'critical',
      sound: { critical: true, name: 'sos.wav' },
    });
  });

  test('hasCriticalAlerts does not affect a chat push', () => {
    expect(buildMessage('chat', { hasCriticalAlerts: true })).toMatchObject({
      interruptionLevel: 'active',
      sound: 'default',
    });
  });

  test.for([
    ['sos', `alert:${IDS.alertId}`],
    ['sos_resolved', `alert:${IDS.alertId}`],
    ['call', `call:${IDS.deviceId}`],
    ['missed_call', `call:${IDS.deviceId}`],
  ] as const)('type=%s replaces the earlier push of its SOS or call', ([type, key]) => {
    expect(buildMessage(type)).toMatchObject({ tag: key, collapseId: key });
  });

  test('ttl is the remaining lifetime, rounded up to a second', () => {
    expect(buildMessage('call', { remainingLifetimeMs: 1 }).ttl).toBe(1);
  });
});

describe('buildAlertPushes', () => {
  test.for([
    [2 * MINUTE_MS - 1, 'Tap to see it on the map.'],
    [2 * MINUTE_MS, 'At 10:22. Tap to see it on the map.'],
    [DAY_MS, 'On Mon 11 Jan at 10:24. Tap to see it on the map.'],
  ] as const)('an alert that is %i ms late has the body "%s"', ([delayMs, body]) => {
    expect(buildAlertPushes([buildChildAlert(delayMs)])).toMatchObject([{ content: { body } }]);
  });

  test.for([
    ['low_battery', { batteryPct: 14 }, '14% left. Charge the watch soon.'],
    ['offline', { ...OFFLINE_TIMES, cause: 'flat_battery' }, 'The battery is probably flat.'],
    ['offline', { ...OFFLINE_TIMES, cause: 'no_signal' }, 'It probably has no signal.'],
    ['arrival_missed', { isReporting: false, currentZoneName: null, placeName: null }, "The watch isn't reporting."],
    ['arrival_missed', { isReporting: true, currentZoneName: 'Home', placeName: null }, 'Still at Home.'],
    [
      'arrival_missed',
      { isReporting: true, currentZoneName: null, placeName: 'Lotus Street' },
      'Tap to see where they are.',
    ],
  ] as const)('%s with %j has the body "%s"', ([type, payload, body]) => {
    const childAlert = buildChildAlert(0, payload);
    childAlert.alert.type = type;

    expect(buildAlertPushes([childAlert])).toMatchObject([{ content: { body } }]);
  });

  test("a watch's backlog yields each recent alert and only the newest stale one", () => {
    const childAlerts = [DAY_MS, 2 * HOUR_MS, HOUR_MS, 0].map((delayMs) => buildChildAlert(delayMs));

    const pushes = buildAlertPushes(childAlerts);

    expect(pushes).toMatchObject(
      childAlerts.slice(1).map(({ alert }) => ({ content: { data: { alertId: alert.id } } })),
    );
  });

  test('a late arrival ignores the zone setting', () => {
    const [{ content }] = buildAlertPushes([buildChildAlert(0, { arrival: 'late' })]);

    expect(isPushEnabled(content, ZONES_DISABLED)).toBe(true);
  });

  test('a stale zone alert follows the zone setting', () => {
    const [{ content }] = buildAlertPushes([buildChildAlert(DAY_MS)]);

    expect(isPushEnabled(content, ZONES_DISABLED)).toBe(false);
  });
});

describe('calculateRetryDelayMs', () => {
  test('the delay doubles with each attempt', () => {
    expect([1, 2, 3].map((attemptCount) => calculateRetryDelayMs('chat', attemptCount, 1))).toEqual([2000, 4000, 8000]);
  });

  test('an SOS is retried after 1 to 15 s, for any attemptCount', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 20_000 }),
        fc.double({ min: 0, max: 1, noNaN: true }),
        (attemptCount, jitter) => {
          const delayMs = calculateRetryDelayMs('sos', attemptCount, jitter);

          expect(delayMs).toBeGreaterThanOrEqual(SECOND_MS);
          expect(delayMs).toBeLessThanOrEqual(15 * SECOND_MS);
        },
      ),
    );
  });
});
