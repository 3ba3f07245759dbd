import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildId, DEVICE_ID } from '../../../test/factories';
import { createFakePushNotifications } from '../../../test/fake-push-notifications';
import { respondWithError, withholdResponse } from '../../../test/fake-server';
import { buildSosAlert } from '../../../test/sos-factory';
import { OPENED_SOS, queryCard, renderWithSos, SOS } from '../../../test/sos-scenarios';
import { pressButton } from '../../../test/user-actions';
import { buildContact, buildWatchSettings, SETTINGS_ROUTE } from '../../../test/watch-settings-factory';
import { SAVE_DELAY_MS } from '../../store/offline-cache.listeners';

const SIM_NUMBER = '+84912345678';
const CALL_ROUTE = 'POST /v1/devices/*/calls';
const SOS_PUSH = { type: 'sos', deviceId: DEVICE_ID, alertId: SOS.id } as const;

describe('a call takes one tap', () => {
  test('from the card of a new SOS', async () => {
    const { server } = await renderWithSos([], { responses: { [CALL_ROUTE]: withholdResponse } });
    await server.emitEvent({ type: 'alert_created', alert: SOS });

    await pressButton('Call Mai');

    expect(server.getRequests(CALL_ROUTE)).toMatchObject([{ body: { kind: 'voice' } }]);
  });

  test('after the notification has launched the app', async () => {
    const { server } = await renderWithSos([SOS], {
      url: '/',
      responses: { [CALL_ROUTE]: withholdResponse },
      services: { pushNotifications: createFakePushNotifications({ launchData: SOS_PUSH }) },
    });

    await pressButton('Call Mai');

    expect(server.getRequests(CALL_ROUTE)).toMatchObject([{ body: { kind: 'voice' } }]);
  });

  test('after the notification has launched an app that cannot reach the server', async () => {
    const responses = { 'GET /v1/devices': { items: [buildDevice({ simNumber: SIM_NUMBER })] } };
    const { server, services, restartApp } = await renderWithSos([], { url: '/', responses });
    await advanceTime(SAVE_DELAY_MS);
    server.isReachable = false;
    services.pushNotifications = createFakePushNotifications({ launchData: SOS_PUSH });
    await restartApp();

    await pressButton('Call Mai');

    expect(services.externalApps.dialNumber).toHaveBeenCalledWith(SIM_NUMBER);
  });
});

describe('a watch that may reject the call', () => {
  const responses = {
    'GET /v1/devices': { items: [buildDevice({ protocol: 'setracker', simNumber: SIM_NUMBER })] },
    [SETTINGS_ROUTE]: buildWatchSettings({ contacts: [buildContact({ name: 'Hoa' })] }),
  };

  test('has a card that names who can call it', async () => {
    await renderWithSos([SOS], { responses });

    expect(screen.getByText('The watch may only take calls from Hoa.')).toBeOnTheScreen();
  });

  test.each([
    { card: 'the card that appears by itself', url: '/alerts', alert: SOS },
    { card: 'the SOS screen', url: `/sos/${SOS.id}`, alert: OPENED_SOS },
  ])('can be sent a message from $card', async ({ url, alert }) => {
    await renderWithSos([alert], { url, responses });

    await pressButton('Send a message');

    expect(queryCard()).toBeNull();
    expect(screen.getByRole('heading', { name: 'Mai and family' })).toBeOnTheScreen();
  });
});

test('Call dials the SIM number of an offline watch', async () => {
  const devices = [buildDevice({ online: false, simNumber: SIM_NUMBER })];
  const { services } = await renderWithSos([SOS], { responses: { 'GET /v1/devices': { items: devices } } });

  await pressButton('Call Mai');

  expect(services.externalApps.dialNumber).toHaveBeenCalledWith(SIM_NUMBER);
});

test('Call dials the SIM number from an offline phone', async () => {
  const devices = [buildDevice({ simNumber: SIM_NUMBER })];
  const { services } = await renderWithSos([SOS], { responses: { 'GET /v1/devices': { items: devices } } });
  await services.networkMonitor.setValue(false);

  await pressButton('Call Mai');

  expect(services.externalApps.dialNumber).toHaveBeenCalledWith(SIM_NUMBER);
});

test('Call during a call with another child says which call has to end', async () => {
  const sibling = buildDevice({ id: buildId(1), childName: 'Bảo' });
  const { server } = await renderWithSos([], {
    url: `/chat/${sibling.id}`,
    responses: { 'GET /v1/devices': { items: [buildDevice(), sibling] }, [CALL_ROUTE]: withholdResponse },
  });
  await pressButton('Voice call');
  await pressButton('Minimise call');
  await server.emitEvent({ type: 'alert_created', alert: SOS });

  await pressButton('Call Mai');

  expect(screen.getByText('End this call to call Mai', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('during a call, a new press neither covers the call nor plays the siren', async () => {
  const { server, services } = await renderWithSos([SOS], { responses: { [CALL_ROUTE]: withholdResponse } });
  await pressButton('Call Mai');

  await server.emitEvent({ type: 'alert_updated', alert: buildSosAlert({ pressCount: 2 }) });

  expect(queryCard()).toBeNull();
  expect(services.siren.isPlaying).toBe(false);
});

test('the banner on the call screen minimizes the call and shows the card', async () => {
  await renderWithSos([SOS], { url: `/sos/${SOS.id}`, responses: { [CALL_ROUTE]: withholdResponse } });
  await pressButton('Call Mai');

  await pressButton('Open the SOS from Mai. Not resolved yet');

  expect(queryCard()).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Return to the call with Mai' })).toBeOnTheScreen();
});

test('the banner replaces the screen of a failed call with the card', async () => {
  await renderWithSos([SOS], { responses: { [CALL_ROUTE]: respondWithError('internal_error') } });
  await pressButton('Call Mai');

  await pressButton('Open the SOS from Mai. Not resolved yet');

  expect(queryCard()).toBeOnTheScreen();
});

test('a new press replaces the screen of a failed call', async () => {
  const { server } = await renderWithSos([SOS], { responses: { [CALL_ROUTE]: respondWithError('internal_error') } });
  await pressButton('Call Mai');

  await server.emitEvent({ type: 'alert_updated', alert: buildSosAlert({ pressCount: 2 }) });

  expect(queryCard()).toBeOnTheScreen();
});
