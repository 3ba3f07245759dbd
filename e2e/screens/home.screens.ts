import { BIND_TIMEOUT_MS, MAX_DEVICES_PER_FAMILY, type Device } from '@family-safety/contract/devices';
import { MINUTE_MS } from '@family-safety/contract/time';
import { updateDeviceRow } from '@family-safety/server/features/devices/devices.queries';
import { buildDeviceInput } from '@family-safety/server/test/factories';
import {
  addFamilyMember,
  bindWatch,
  createFamilyAdmin,
  createFamilyWithWatch,
  disconnectWatch,
} from '@family-safety/server/test/scenarios';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';
import { createFamilyInTown } from '../fixtures/family-in-town';

test('two children, online and offline', async ({ server, openApp, advanceTime }) => {
  const { admin, mai, bao } = await createFamilyInTown(server);
  await mai.watch.client.send({ type: 'health', date: '2027-01-12', steps: 4210 });
  await bao.watch.client.send({ type: 'health', date: '2027-01-12', steps: 2875 });
  const page = await openApp({ user: admin });
  await expect(page.getByText('Mai is at School')).toBeVisible();
  await captureScreen(page, 'home');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline · last updated')).toBeVisible();
  await advanceTime(18 * MINUTE_MS);
  await expect(page.getByText('Mai was at School')).toBeVisible();
  await captureScreen(page, 'home-phone-offline');
});

test('an offline watch', async ({ server, openApp }) => {
  const { admin, mai } = await createFamilyInTown(server);
  mai.watch.client.disconnect();
  await server.clock.advance(18 * MINUTE_MS);
  const page = await openApp({ user: admin });
  await expect(page.getByText('Watch last seen').first()).toBeVisible();
  await captureScreen(page, 'home-watch-offline');
});

test('a watch that is charging, taken off or powered off', async ({ server, openApp }) => {
  const { admin, mai, bao } = await createFamilyInTown(server);
  const now = server.clock.now();
  await mai.watch.client.send({ type: 'status', t: now.toISOString(), charging: true, worn: false });
  await updateDeviceRow(server.database, bao.deviceId, { poweredOffAt: now, poweredOffBy: admin.user.id });
  await disconnectWatch(bao);
  const page = await openApp({ user: admin, path: '/?withoutMap' });
  await expect(page.getByText('Powered off by you')).toBeVisible();
  await captureScreen(page, 'home-watch-condition');

  await page.getByText("Mai's watch is at School").click();
  await expect(page.getByText('8 years old')).toBeVisible();
  await captureScreen(page, 'child-watch-condition');
});

test('a watch that is taken off where no address is known', async ({ server, openApp }) => {
  const { admin, watch } = await createFamilyWithWatch(server);
  await watch.reportLocation({ lat: -40, lng: -130 });
  await watch.client.send({ type: 'status', t: server.clock.now().toISOString(), worn: false });
  const page = await openApp({ user: admin, path: '/?withoutMap' });
  await expect(page.getByText("Current location of Mai's watch")).toBeVisible();
  await captureScreen(page, 'home-without-address');
});

test("a phone that does not know the child's time zone", async ({ server, openApp }) => {
  const { admin } = await createFamilyInTown(server);
  const devices = await admin.list<Device>('/v1/devices');
  const items = devices.map((device) => ({ ...device, timeZone: 'Asia/Unknown' }));
  const page = await openApp({
    user: admin,
    preparePage: async (newPage) => {
      await newPage.route('**/v1/devices', (route) => route.fulfill({ json: { items } }));
    },
  });
  await expect(page.getByText("This phone doesn't know Mai's time zone")).toBeVisible();
  await captureScreen(page, 'home-unknown-time-zone');
});

test('no map available', async ({ server, openApp }) => {
  const { admin } = await createFamilyInTown(server);
  const page = await openApp({ user: admin, path: '/?withoutMap' });
  await expect(page.getByText('Mai is at School')).toBeVisible();
  await captureScreen(page, 'home-without-map');
});

test('no watch', async ({ server, openApp }) => {
  const admin = await createFamilyAdmin(server);
  const adminPage = await openApp({ user: admin });
  await expect(adminPage.getByText('No watch yet')).toBeVisible();
  await captureScreen(adminPage, 'home-empty');

  const memberPage = await openApp({ user: await addFamilyMember(server, admin) });
  await expect(memberPage.getByText('No watch yet')).toBeVisible();
  await captureScreen(memberPage, 'home-empty-member');
});

test('bind requests and a long name', async ({ server, openApp }) => {
  const { admin } = await createFamilyWithWatch(server, { childName: 'Nguyễn Hoàng Bảo Ngọc Alexandria' });
  for (const childName of ['Bảo', 'Mai']) {
    await admin.post('/v1/devices', buildDeviceInput({ childName }));
    await server.clock.advance(BIND_TIMEOUT_MS / 2);
  }
  const page = await openApp({ user: admin });
  await expect(page.getByText("Bảo's watch wasn't added")).toBeVisible();
  await captureScreen(page, 'home-bind-requests');
});

test('the watch limit', async ({ server, openApp }) => {
  const admin = await createFamilyAdmin(server);
  for (let childNumber = 1; childNumber <= MAX_DEVICES_PER_FAMILY; childNumber += 1) {
    await bindWatch(server, admin, { childName: `Child ${childNumber}` });
  }
  const page = await openApp({ user: admin });
  await expect(page.getByText('10 of 10 watches')).toBeVisible();
  await captureScreen(page, 'home-limit');
});

test('loading and error', async ({ server, openApp }) => {
  const user = await createFamilyAdmin(server);
  const loadingPage = await openApp({ user, preparePage: (page) => stallRequests(page, '**/v1/devices') });
  await expect(loadingPage.getByText('Tran home')).toBeVisible();
  await captureScreen(loadingPage, 'home-loading');

  const errorPage = await openApp({ user, preparePage: (page) => failRequests(page, '**/v1/devices') });
  await expect(errorPage.getByText("We couldn't load your family")).toBeVisible();
  await captureScreen(errorPage, 'home-error');
});
