import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../test/advance-time';
import { buildZoneAlert } from '../../test/alert-factory';
import { buildDevice, buildFamily, buildId, buildZone, DEVICE_ID } from '../../test/factories';
import { respondWithError, withholdResponse } from '../../test/fake-server';
import { buildHealthDay } from '../../test/health-factory';
import { renderApp, type RenderAppOptions } from '../../test/render-app';
import { pressButton } from '../../test/user-actions';
import { cachedQueries } from '../database/cached-queries.tables';
import { SAVE_DELAY_MS } from './offline-cache.listeners';
import { readWatchPassword, writeWatchPassword } from './watch-password-storage';

type App = Awaited<ReturnType<typeof renderApp>>;

const ZONES_URL = `/devices/${DEVICE_ID}/zones`;
const ZONE_RESPONSES = { 'GET /v1/devices/*/zones': { items: [buildZone()] } };

async function renderAndSave(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await advanceTime(SAVE_DELAY_MS);
  return app;
}

function restartOffline({ server, restartApp }: App, options?: Parameters<App['restartApp']>[0]) {
  server.isReachable = false;
  return restartApp(options);
}

function listRows({ services }: App) {
  return services.localDatabase.getConnection().select().from(cachedQueries).all();
}

test("the app starts without a network, and shows Home with the data's age", async () => {
  const app = await renderAndSave();
  await app.services.networkMonitor.setValue(false);

  await restartOffline(app, { downtimeMs: DAY_MS });

  expect(screen.getByText('Tran home')).toBeOnTheScreen();
  expect(screen.getByText('62%')).toBeOnTheScreen();
  expect(screen.getByText('Offline · last updated 24 h ago')).toBeOnTheScreen();
});

test('a screen shows the age of its own data, not of the last server contact', async () => {
  const app = await renderAndSave({ url: ZONES_URL, responses: ZONE_RESPONSES });
  app.server.setResponse('GET /v1/devices/*/zones', respondWithError('internal_error'));
  await app.restartApp({ downtimeMs: HOUR_MS });

  await app.services.networkMonitor.setValue(false);

  expect(screen.getByText('Offline · last updated 1 h ago')).toBeOnTheScreen();
});

test('unchanged data counts as current until the app leaves the foreground', async () => {
  const app = await renderAndSave();
  await advanceTime(MINUTE_MS + 50 * SECOND_MS);
  await app.services.foregroundMonitor.setValue(false);
  app.server.isReachable = false;
  await app.services.foregroundMonitor.setValue(true);

  await restartOffline(app, { downtimeMs: 10 * MINUTE_MS + 30 * SECOND_MS });

  expect(screen.getByText('Offline · last updated 10 min ago')).toBeOnTheScreen();
});

test('the first page of alerts is restored', async () => {
  const responses = { 'GET /v1/alerts': { items: [buildZoneAlert()], nextCursor: null } };
  const app = await renderAndSave({ url: '/alerts', responses });

  await restartOffline(app);

  expect(screen.getByText('Mai entered School')).toBeOnTheScreen();
});

test("today's steps are restored", async () => {
  const responses = { 'GET /v1/devices/*/health': { items: [buildHealthDay({ steps: 4210 })] } };
  const app = await renderAndSave({ responses });

  await restartOffline(app);

  expect(screen.getByLabelText('4,210 steps today')).toBeOnTheScreen();
});

test('a result is saved while its refetch is pending', async () => {
  const app = await renderApp();
  app.server.setResponse('GET /v1/family', withholdResponse);
  await app.server.emitEvent({ type: 'family_updated' });
  await advanceTime(SAVE_DELAY_MS);

  await restartOffline(app);

  expect(screen.getByText('Tran home')).toBeOnTheScreen();
});

test('an update from a socket event is restored', async () => {
  const app = await renderAndSave();
  await app.server.emitEvent({ type: 'device_updated', device: buildDevice({ batteryPct: 41 }) });
  await advanceTime(SAVE_DELAY_MS);

  await restartOffline(app);

  expect(screen.getByText('41%')).toBeOnTheScreen();
});

test('a burst of events causes one write', async () => {
  const { server, services } = await renderAndSave();
  services.localDatabase.file.onWrite.mockClear();

  for (const batteryPct of [61, 60, 59, 58, 57]) {
    await server.emitEvent({ type: 'device_updated', device: buildDevice({ batteryPct }) });
  }
  await advanceTime(SAVE_DELAY_MS);

  expect(services.localDatabase.file.onWrite).toHaveBeenCalledTimes(1);
});

test('restored data is refetched once the server is reachable', async () => {
  const app = await renderAndSave();
  await restartOffline(app);
  app.server.setResponse('GET /v1/devices', { items: [buildDevice({ batteryPct: 41 })] });

  app.server.isReachable = true;
  await advanceTime(10 * SECOND_MS);

  expect(screen.getByText('41%')).toBeOnTheScreen();
  expect(screen.queryByText(/last updated/)).toBeNull();
});

test('restored data shows its age while the server is slow', async () => {
  const { server, restartApp } = await renderAndSave();
  server.setResponse('GET /v1/devices', withholdResponse);

  await restartApp({ downtimeMs: HOUR_MS });
  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText('Updating · last updated 1 h ago')).toBeOnTheScreen();
});

test('signing out erases the cache', async () => {
  const app = await renderAndSave({ url: '/settings' });

  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
  await advanceTime(SAVE_DELAY_MS);

  expect(listRows(app)).toEqual([]);
});

test.each(['unauthenticated', 'not_found'] as const)('the error %s for the family erases the cache', async (code) => {
  const app = await renderAndSave();
  app.server.setResponse('GET /v1/family', respondWithError(code));

  await app.server.emitEvent({ type: 'family_updated' });
  await advanceTime(SAVE_DELAY_MS);

  expect(listRows(app)).toEqual([]);
});

test.each([
  ['a revoked session', respondWithError('unauthenticated')],
  ['a change of family on another phone', buildFamily({ id: buildId(9) })],
])("%s erases the watches' SMS passwords", async (_cause, familyResponse) => {
  const { imei } = buildDevice();
  const { server, services } = await renderApp();
  await writeWatchPassword(services.secureStorage, imei, '480213');
  server.setResponse('GET /v1/family', familyResponse);

  await server.emitEvent({ type: 'family_updated' });

  expect(await readWatchPassword(services.secureStorage, imei)).toBeNull();
});

test("a removed member's delivered notifications are dismissed", async () => {
  const { server, services } = await renderApp();
  server.setResponse('GET /v1/family', respondWithError('not_found'));

  await server.emitEvent({ type: 'family_updated' });

  expect(services.pushNotifications.dismissNotifications).toHaveBeenCalled();
});

test("a member's delivered notifications are kept at startup", async () => {
  const { services } = await renderApp();

  expect(services.pushNotifications.dismissNotifications).not.toHaveBeenCalled();
});

test('a removed watch leaves nothing in the cache', async () => {
  const app = await renderAndSave({ url: ZONES_URL, responses: ZONE_RESPONSES });

  await app.server.emitEvent({ type: 'device_removed', deviceId: DEVICE_ID });
  await app.services.foregroundMonitor.setValue(false);

  expect(JSON.stringify(listRows(app))).not.toContain(DEVICE_ID);
});

test('a start after 31 days drops the last location and keeps the watch', async () => {
  const app = await renderAndSave();

  await restartOffline(app, { downtimeMs: 31 * DAY_MS });

  expect(JSON.stringify(listRows(app))).not.toContain('Lotus Town');
  expect(screen.getByText('62%')).toBeOnTheScreen();
});

test('a failed write is reported', async () => {
  const { services } = await renderApp();
  const error = new Error('database or disk is full');
  services.localDatabase.file.onWrite.mockImplementationOnce(() => {
    throw error;
  });

  await advanceTime(SAVE_DELAY_MS);

  expect(services.errorReporter.reportError).toHaveBeenCalledTimes(1);
});
