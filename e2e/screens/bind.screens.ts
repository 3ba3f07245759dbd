import { BIND_TIMEOUT_MS, type Device } from '@family-safety/contract/devices';
import { buildDeviceInput } from '@family-safety/server/test/factories';
import { addFamilyMember, createFamilyAdmin } from '@family-safety/server/test/scenarios';
import { TestWatch } from '@family-safety/server/test/test-watch';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { enterChildDetails, submitImei } from '../fixtures/bind-steps';
import { captureScreen } from '../fixtures/capture-screen';

test('the three steps', async ({ server, openApp }) => {
  const watch = await new TestWatch(server).connect();
  const admin = await createFamilyAdmin(server);
  const page = await openApp({ user: admin, path: '/bind' });
  await expect(page.getByText("Find the watch's code")).toBeVisible();
  await captureScreen(page, 'bind-imei');

  await submitImei(page, '86 124700 000017');
  await expect(page.getByText('IMEI must be 15 digits')).toBeVisible();
  await captureScreen(page, 'bind-imei-invalid');

  await submitImei(page, watch.imei);
  await page.getByRole('button', { name: 'Send to watch' }).click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await captureScreen(page, 'bind-child-invalid');

  await enterChildDetails(page);
  await captureScreen(page, 'bind-child');

  await failRequests(page, '**/photo');
  await page.getByRole('button', { name: 'Send to watch' }).click();
  await expect(page.getByText("The photo wasn't saved")).toBeVisible();
  await captureScreen(page, 'bind-photo-failed');

  await page.unroute('**/photo');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('the photo')).toBeHidden();
  await captureScreen(page, 'bind-pending');

  watch.client.answerCommand((await watch.takeCommand('bind')).id, true);
  await expect(page.getByText("Mai's watch is ready")).toBeVisible();
  await captureScreen(page, 'bind-bound');

  await page.getByRole('button', { name: 'Invite your family' }).click();
  await addFamilyMember(server, admin);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Invite your family, Done' })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeVisible();
  await captureScreen(page, 'bind-bound-step-done-offline');
});

test('failed requests', async ({ server, openApp, advanceTime }) => {
  const admin = await createFamilyAdmin(server);
  const watch = await new TestWatch(server).connect();
  const device = await admin.post<Device>('/v1/devices', buildDeviceInput({ imei: watch.imei }));
  watch.client.answerCommand((await watch.takeCommand('bind')).id, false);
  const page = await openApp({ user: admin, path: `/bind/${device.id}` });
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(page.getByRole('heading', { name: 'Declined on the watch' })).toBeVisible();
  await captureScreen(page, 'bind-declined');

  await new TestWatch(server, { imei: watch.imei, secret: 'a'.repeat(64) }).connect();
  await retryButton.click();
  watch.client.answerCommand((await watch.takeCommand('bind')).id, true);
  await expect(page.getByRole('heading', { name: 'Two watches have this IMEI' })).toBeVisible();
  await captureScreen(page, 'bind-conflict');

  await retryButton.click();
  await expect(page.getByText('Waiting for the watch')).toBeVisible();
  await advanceTime(BIND_TIMEOUT_MS);
  await expect(page.getByRole('heading', { name: "The watch didn't answer" })).toBeVisible();
  await captureScreen(page, 'bind-timeout');

  await stallRequests(page, '**/v1/devices');
  await retryButton.click();
  await expect(page.getByText('Asking the watch')).toBeVisible();
  await captureScreen(page, 'bind-retrying');
});

test('scanning', async ({ server, openApp }) => {
  const user = await createFamilyAdmin(server);
  const page = await openApp({ user, path: '/bind/scan', permissionStates: { camera: 'requestable' } });
  await expect(page.getByText('Scan with your camera')).toBeVisible();
  await captureScreen(page, 'bind-scan-permission');

  await page.getByRole('button', { name: 'Allow camera' }).click();
  await expect(page.getByText('Scan the code')).toBeVisible();
  await captureScreen(page, 'bind-scan');

  await page.evaluate(() => window.postMessage({ qrText: 'https://example.org/manual' }));
  await expect(page.getByText("That isn't the watch's code")).toBeVisible();
  await captureScreen(page, 'bind-scan-no-imei');

  await page.evaluate(() => window.postMessage({ hasCameraError: true }));
  await expect(page.getByText("The camera didn't start")).toBeVisible();
  await captureScreen(page, 'bind-scan-camera-error');

  const blockedPage = await openApp({ user, path: '/bind/scan', permissionStates: { camera: 'blocked' } });
  await expect(blockedPage.getByText('Camera access is off')).toBeVisible();
  await captureScreen(blockedPage, 'bind-scan-blocked');
});
