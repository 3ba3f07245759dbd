import type { Device } from '@family-safety/contract/devices';
import { buildDeviceInput } from '@family-safety/server/test/factories';
import { createFamilyAdmin, createFamilyWithWatch } from '@family-safety/server/test/scenarios';
import { TestWatch } from '@family-safety/server/test/test-watch';
import { expect } from '@playwright/test';
import { test } from '../fixtures/app-test';

test('a new simulated watch reports its location once it has joined a family', async ({ server, openWatch }) => {
  const admin = await createFamilyAdmin(server);
  const watch = new TestWatch(server);
  const face = await openWatch(watch);
  await expect(face.getByText(watch.imei)).toBeVisible();

  const { id } = await admin.post<Device>('/v1/devices', buildDeviceInput({ imei: watch.imei }));
  await expect(face.getByRole('heading', { name: 'Join Tran home?' })).toBeVisible();
  await face.getByRole('button', { name: 'Join' }).click();

  await expect(face.getByRole('button', { name: 'Menu' })).toBeVisible();
  await expect
    .poll(() => admin.get<Device>(`/v1/devices/${id}`))
    .toMatchObject({
      bindState: 'bound',
      lastLocation: { lat: expect.closeTo(10.768, 3), lng: expect.closeTo(106.6997, 3) },
    });
});

test('a simulated watch that runs low and is taken off raises both alerts', async ({ server, openApp, openWatch }) => {
  const { admin, watch } = await createFamilyWithWatch(server);
  const page = await openApp({ user: admin, path: '/alerts' });
  const face = await openWatch(watch);

  await face.getByRole('button', { name: 'Run low' }).click();
  await face.getByRole('button', { name: 'Take off' }).click();

  await expect(page.getByText("Mai's battery is low")).toBeVisible();
  await expect(page.getByText("Mai's watch was taken off")).toBeVisible();
});
