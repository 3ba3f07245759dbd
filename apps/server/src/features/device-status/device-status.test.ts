import type { BatteryForecast } from '@family-safety/contract/device-status';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import type { UplinkOfType } from '@family-safety/contract/watch-protocol';
import { describe, expect } from 'vitest';
import { advanceUptime } from '../../../test/advance-uptime';
import { TOWN_CENTER } from '../../../test/factories';
import { listAlerts, listAlertTypes } from '../../../test/list-alerts';
import { registerPushToken, waitForPush } from '../../../test/push';
import { disconnectWatch, getDevice, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import type { TestServer } from '../../../test/test-server';
import { updateDeviceRow } from '../devices/devices.queries';
import { FORECAST_RESOLUTION_MS } from './battery-forecast';
import { OFFLINE_ALERT_DELAY_MS } from './offline-alerts.service';
import { RECONNECT_GRACE_PERIOD_MS } from './server-availability';

function buildTimestamp({ clock }: TestServer, ageMin: number) {
  return addMilliseconds(clock.now(), -ageMin * MINUTE_MS).toISOString();
}

function reportStatus({ watch }: FamilyWithWatch, status: Omit<UplinkOfType<'status'>, 'type'>) {
  return watch.client.send({ type: 'status', ...status });
}

async function simulateOutage(server: TestServer, family: FamilyWithWatch, durationMs: number) {
  await disconnectWatch(family);
  await advanceUptime(server, durationMs);
}

describe('battery', () => {
  test('a location report below 15% raises an alert with its position', async ({ family }) => {
    await family.watch.reportLocation({ bat: 14 });

    expect(await listAlerts(family)).toMatchObject([
      { type: 'low_battery', payload: { batteryPct: 14, location: TOWN_CENTER } },
    ]);
  });

  test('a status below 15% raises an alert without any location', async ({ server, family }) => {
    await reportStatus(family, { t: buildTimestamp(server, 0), bat: 9 });

    expect(await listAlerts(family)).toMatchObject([
      { type: 'low_battery', payload: { batteryPct: 9, location: null } },
    ]);
  });

  test('the alert is pushed', async ({ server, family }) => {
    const token = await registerPushToken(family.admin);

    await family.watch.reportLocation({ bat: 14 });

    expect(await waitForPush(server, token, 'low_battery')).toMatchObject({ title: "Mai's battery is low" });
  });

  test('a level that fluctuates around 15% raises one alert', async ({ family }) => {
    for (const bat of [16, 14, 15, 14, 16, 13, 19, 14]) await family.watch.reportLocation({ bat });

    expect(await listAlertTypes(family)).toEqual(['low_battery']);
  });

  test('a status and a location report of the same discharge raise one alert', async ({ server, family }) => {
    await reportStatus(family, { t: buildTimestamp(server, 1), bat: 14 });

    await family.watch.reportLocation({ bat: 13 });

    expect(await listAlertTypes(family)).toEqual(['low_battery']);
  });

  test('a late status does not override the level of a newer location report', async ({ server, family }) => {
    await family.watch.reportLocation({ bat: 80 });

    await reportStatus(family, { t: buildTimestamp(server, 5), bat: 10 });

    expect(await getDevice(family)).toMatchObject({ batteryPct: 80 });
  });

  test('a late location report does not override the level of a newer status', async ({ server, family }) => {
    await reportStatus(family, { t: buildTimestamp(server, 0), bat: 80 });

    await family.watch.reportLocation({ t: buildTimestamp(server, 5), bat: 10 });

    expect(await getDevice(family)).toMatchObject({ batteryPct: 80 });
  });
});

describe('forecast', () => {
  async function reportDischarge(server: TestServer, { watch }: FamilyWithWatch) {
    await watch.reportLocation({ t: buildTimestamp(server, 60), bat: 30 });
    await watch.reportLocation({ t: buildTimestamp(server, 30), bat: 25 });
    await watch.reportLocation({ t: buildTimestamp(server, 0), bat: 20 });
  }

  test('the stored reports give the time at which the battery will be empty', async ({ server, family }) => {
    await reportDischarge(server, family);

    const { emptyAt } = await family.admin.get<BatteryForecast>(`${family.devicePath}/battery-forecast`);

    const remainingMs = Date.parse(String(emptyAt)) - server.clock.now().getTime();
    expect(Math.abs(remainingMs - 2 * HOUR_MS)).toBeLessThan(FORECAST_RESOLUTION_MS);
  });

  test('a charging watch has no forecast', async ({ server, family }) => {
    await reportDischarge(server, family);

    await reportStatus(family, { t: buildTimestamp(server, 0), charging: true });

    expect(await family.admin.get(`${family.devicePath}/battery-forecast`)).toEqual({ emptyAt: null });
  });
});

describe('status', () => {
  test("charging reaches the family's sockets", async ({ server, family }) => {
    const socket = await family.admin.openSocket();

    await reportStatus(family, { t: buildTimestamp(server, 0), bat: 40, charging: true });

    const { device } = await socket.takeEvent('device_updated', (event) => event.device.batteryPct === 40);
    expect(device.isCharging).toBe(true);
  });

  test('a late status does not override a newer one', async ({ server, family }) => {
    await reportStatus(family, { t: buildTimestamp(server, 0), charging: false, worn: true });

    await reportStatus(family, { t: buildTimestamp(server, 5), charging: true, worn: false });

    expect(await getDevice(family)).toMatchObject({ isCharging: false, removedAt: null });
  });

  test('a status from the future is refused', async ({ server, family }) => {
    const result = await reportStatus(family, { t: buildTimestamp(server, -3), worn: false });

    expect(result).toMatchObject({ ok: false, error: 'location_in_future' });
  });

  test('several reports of one removal raise one alert', async ({ server, family }) => {
    for (const ageMin of [2, 2, 1]) await reportStatus(family, { t: buildTimestamp(server, ageMin), worn: false });

    expect(await listAlerts(family)).toMatchObject([{ type: 'watch_removed', occurredAt: buildTimestamp(server, 2) }]);
  });

  test('a second removal raises a second alert', async ({ server, family }) => {
    await reportStatus(family, { t: buildTimestamp(server, 3), worn: false });
    await reportStatus(family, { t: buildTimestamp(server, 2), worn: true });

    await reportStatus(family, { t: buildTimestamp(server, 1), worn: false });

    expect(await listAlertTypes(family)).toEqual(['watch_removed', 'watch_removed']);
  });
});

describe('offline', () => {
  test('a long outage raises one alert, after 10 minutes', async ({ server, family }) => {
    await simulateOutage(server, family, 25 * MINUTE_MS);

    expect(await listAlerts(family)).toMatchObject([{ type: 'offline', occurredAt: buildTimestamp(server, 15) }]);
  });

  test.for([
    { bat: 5, charging: false, cause: 'flat_battery' },
    { bat: 5, charging: true, cause: 'no_signal' },
    { bat: 6, charging: false, cause: 'no_signal' },
  ])('with bat=$bat and charging=$charging, the cause is $cause', async ({ cause, ...status }, { server, family }) => {
    await reportStatus(family, { t: buildTimestamp(server, 0), ...status });

    await simulateOutage(server, family, OFFLINE_ALERT_DELAY_MS);

    const [newestAlert] = await listAlerts(family);
    expect(newestAlert).toMatchObject({ type: 'offline', payload: { cause } });
  });

  test('a watch that reconnects every few minutes raises no alert', async ({ server, family }) => {
    for (const outageMin of [4, 9, 6]) {
      await simulateOutage(server, family, outageMin * MINUTE_MS);
      await family.watch.connect();
    }

    expect(await listAlerts(family)).toEqual([]);
  });

  test('a second outage raises a second alert', async ({ server, family }) => {
    await simulateOutage(server, family, OFFLINE_ALERT_DELAY_MS);
    await family.watch.connect();

    await simulateOutage(server, family, OFFLINE_ALERT_DELAY_MS);

    expect(await listAlertTypes(family)).toEqual(['offline', 'offline']);
  });

  test('a reconnection sends the alert again, with its time', async ({ server, family }) => {
    await simulateOutage(server, family, 11 * MINUTE_MS);
    const socket = await family.admin.openSocket();

    await family.watch.connect();

    const { alert } = await socket.takeEvent('alert_updated');
    expect(alert.payload).toMatchObject({
      offlineSince: buildTimestamp(server, 11),
      backOnlineAt: buildTimestamp(server, 0),
    });
  });

  test('a watch that an admin powered off raises no alert', async ({ server, family }) => {
    await updateDeviceRow(server.database, family.deviceId, { poweredOffAt: server.clock.now() });

    await simulateOutage(server, family, OFFLINE_ALERT_DELAY_MS);

    expect(await listAlerts(family)).toEqual([]);
  });

  test('a watch that reconnects soon after server downtime raises no alert', async ({ server, family }) => {
    await disconnectWatch(family);
    await server.clock.advance(HOUR_MS);
    await server.restart();

    await advanceUptime(server, 2 * MINUTE_MS);
    await family.watch.connect();
    await advanceUptime(server, RECONNECT_GRACE_PERIOD_MS);

    expect(await listAlerts(family)).toEqual([]);
  });

  test('a watch that stays offline after server downtime raises an alert', async ({ server, family }) => {
    await disconnectWatch(family);
    await server.clock.advance(HOUR_MS);

    await advanceUptime(server, RECONNECT_GRACE_PERIOD_MS);

    expect(await listAlertTypes(family)).toEqual(['offline']);
  });
});
