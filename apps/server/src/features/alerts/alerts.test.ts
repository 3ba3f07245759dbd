import { ALERT_PAGE_SIZE, type Alert } from '@family-safety/contract/alerts';
import type { Page } from '@family-safety/contract/primitives';
import { expect } from 'vitest';
import { buildPosition } from '../../../test/factories';
import { addFamilyMember, bindWatch, createZone, type FamilyWithWatch } from '../../../test/scenarios';
import { test } from '../../../test/server-test';

async function raiseZoneAlerts(family: FamilyWithWatch, crossingCount: number, zoneCount = 1) {
  await Promise.all(Array.from({ length: zoneCount }, () => createZone(family)));
  await Promise.all(
    Array.from({ length: crossingCount + 1 }, (_, index) =>
      family.watch.reportLocation(buildPosition(1000 * (index % 2))),
    ),
  );
}

test('pages contain each alert once, also where alerts share an instant', async ({ family }) => {
  await raiseZoneAlerts(family, 20, 3);

  const firstPage = await family.admin.get<Page<Alert>>('/v1/alerts');
  const secondPage = await family.admin.get<Page<Alert>>(`/v1/alerts?cursor=${firstPage.nextCursor}`);

  const alertIds = [...firstPage.items, ...secondPage.items].map((alert) => alert.id);
  expect([alertIds.length, new Set(alertIds).size]).toEqual([60, 60]);
});

test('a full last page has no next cursor', async ({ family }) => {
  await raiseZoneAlerts(family, ALERT_PAGE_SIZE);

  expect(await family.admin.get('/v1/alerts')).toMatchObject({ nextCursor: null });
});

test('a malformed cursor is refused', async ({ family }) => {
  expect((await family.admin.request('GET', '/v1/alerts?cursor=yesterday')).errorCode).toBe('invalid_input');
});

test("the device filter returns one child's alerts", async ({ server, family }) => {
  const sibling = await bindWatch(server, family.admin);
  await raiseZoneAlerts(family, 1);
  await raiseZoneAlerts(sibling, 1);

  expect(await family.admin.list(`/v1/alerts?deviceId=${sibling.deviceId}`)).toMatchObject([
    { deviceId: sibling.deviceId },
  ]);
});

test('reading one alert leaves the others unread', async ({ family }) => {
  await raiseZoneAlerts(family, 3);
  const [alert] = await family.admin.list<Alert>('/v1/alerts');

  await family.admin.post(`/v1/alerts/${alert.id}/read`);

  expect(await family.admin.get('/v1/alerts/unread-count')).toEqual({ unreadCount: 2 });
});

test('marking all as read twice records that member, and only that member, once', async ({ server, family }) => {
  const member = await addFamilyMember(server, family.admin);
  await raiseZoneAlerts(family, 1);

  await Promise.all([member.post('/v1/alerts/read'), member.post('/v1/alerts/read')]);

  expect(await family.admin.list('/v1/alerts')).toMatchObject([{ readBy: [member.user.id] }]);
});
