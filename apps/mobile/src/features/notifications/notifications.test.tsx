import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { screen } from 'expo-router/testing-library';
import { advanceTime } from '../../../test/advance-time';
import { buildId } from '../../../test/factories';
import { createFakePushNotifications, PUSH_TOKEN } from '../../../test/fake-push-notifications';
import { deferResponse, respondWithError } from '../../../test/fake-server';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { buildSosAlert } from '../../../test/sos-factory';
import { pressButton } from '../../../test/user-actions';

const TOKEN_ROUTE = 'PUT /v1/me/push-token';
const GET_SETTINGS_ROUTE = 'GET /v1/me/notification-settings';
const UPDATE_SETTINGS_ROUTE = 'PATCH /v1/me/notification-settings';
const TEST_PUSH_ROUTE = 'POST /v1/me/test-push';

const SETTINGS = {
  zones: true,
  arrivals: true,
  lowBattery: true,
  offline: true,
  watchRemoved: true,
  chat: true,
  calls: true,
};
const IDS = { deviceId: buildId(1), alertId: buildId(2), callId: buildId(3) };

function renderWithPhone(phoneOptions: Parameters<typeof createFakePushNotifications>[0]) {
  return renderApp({ services: { pushNotifications: createFakePushNotifications(phoneOptions) } });
}

function renderScreen(responses: RenderAppOptions['responses']) {
  return renderApp({ url: '/settings/notifications', responses: { [GET_SETTINGS_ROUTE]: SETTINGS, ...responses } });
}

describe('token registration', () => {
  test('the token is registered at launch and after a rotation', async () => {
    const { server, services } = await renderApp();

    await services.pushNotifications.rotateToken('ExponentPushToken[second]');

    expect(server.getRequests(TOKEN_ROUTE).map(({ body }) => body)).toEqual([
      { token: PUSH_TOKEN },
      { token: 'ExponentPushToken[second]' },
    ]);
  });

  test('Home warns about a failing registration until a retry succeeds', async () => {
    const { server } = await renderApp({ responses: { [TOKEN_ROUTE]: respondWithError('internal_error') } });
    await advanceTime(SECOND_MS);
    expect(screen.getByText(/^Notifications aren't working/)).toBeOnTheScreen();

    server.setResponse(TOKEN_ROUTE, null);
    await advanceTime(2 * SECOND_MS);

    expect(screen.queryByText(/^Notifications aren't working/)).not.toBeOnTheScreen();
  });

  test('Home warns about a token request that never settles', async () => {
    const pushNotifications = createFakePushNotifications();
    pushNotifications.getToken.mockReturnValue(new Promise(() => undefined));
    await renderApp({ services: { pushNotifications } });

    await advanceTime(MINUTE_MS / 2);

    expect(screen.getByText(/^Notifications aren't working/)).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('accepting the explanation shows the system prompt and returns to Home', async () => {
    const { services } = await renderWithPhone({ permission: 'requestable' });

    await pressButton('Turn on alerts');

    expect(services.pushNotifications.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname('/');
  });

  test('declining the explanation leaves a warning on Home, without the system prompt', async () => {
    const { services } = await renderWithPhone({ permission: 'requestable' });

    await pressButton('Not now');

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
    expect(services.pushNotifications.requestPermission).not.toHaveBeenCalled();
  });

  test('a launch after the explanation was declined starts on Home', async () => {
    const { restartApp } = await renderWithPhone({ permission: 'requestable' });
    await pressButton('Not now');

    await restartApp();

    expect(screen).toHavePathname('/');
  });

  test("the warning about a silenced SOS channel opens that channel's settings", async () => {
    const { services } = await renderWithPhone({ isSosChannelSilenced: true });

    await pressButton('Open Settings');

    expect(services.pushNotifications.openSettings).toHaveBeenCalledWith('sos_channel');
  });

  test("the warning ends when the user returns from enabling sound in the phone's settings", async () => {
    const { services } = await renderWithPhone({ isSoundDisabled: true });
    expect(screen.getByText(/^Alert sounds are off/)).toBeOnTheScreen();

    await services.foregroundMonitor.setValue(false);
    services.pushNotifications.status.isSoundDisabled = false;
    await services.foregroundMonitor.setValue(true);

    expect(screen.queryByText(/^Alert sounds are off/)).not.toBeOnTheScreen();
  });
});

describe('a push that arrives while the app is open', () => {
  test('is hidden if the socket delivers its event', async () => {
    const { services } = await renderApp();

    expect(await services.pushNotifications.receivePush({ type: 'zone_enter', ...IDS })).toBe(false);
  });

  test("is shown if an SOS card covers the message's thread", async () => {
    const responses = { 'GET /v1/sos/unresolved': { items: [buildSosAlert()] } };
    const { services } = await renderApp({ url: '/chat', responses });

    expect(await services.pushNotifications.receivePush({ type: 'chat', ...IDS })).toBe(true);
  });

  test('is shown if the socket is open but does not answer', async () => {
    const { server, services } = await renderApp();

    server.isReachable = false;

    expect(await services.pushNotifications.receivePush({ type: 'call', ...IDS })).toBe(true);
  });
});

describe('a tap', () => {
  test("opens the push's screen", async () => {
    const { services } = await renderApp();

    await services.pushNotifications.tapPush({ type: 'member_joined' });

    expect(screen).toHavePathname('/settings');
  });

  test('on an SOS passes its watch, its press and its time to the SOS screen', async () => {
    const { services } = await renderApp();

    await services.pushNotifications.tapPush({ type: 'sos', ...IDS, pressCount: 2 });

    expect(screen).toHavePathnameWithParams(
      `/sos/${IDS.alertId}?deviceId=${IDS.deviceId}&pressCount=2&tappedAt=${Date.now()}`,
    );
  });

  test("that launched the app opens the push's screen above Home", async () => {
    await renderWithPhone({ launchData: { type: 'zone_exit', ...IDS } });
    expect(screen).toHavePathname(`/alerts/${IDS.alertId}`);

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });
});

describe('the Notifications screen', () => {
  test('a toggle saves only its own setting', async () => {
    const { server, user } = await renderScreen({ [UPDATE_SETTINGS_ROUTE]: { ...SETTINGS, chat: false } });

    await user.press(screen.getByRole('switch', { name: 'Chat' }));
    await advanceTime();

    expect(server.getRequests(UPDATE_SETTINGS_ROUTE).map(({ body }) => body)).toEqual([{ chat: false }]);
    expect(screen.getByRole('switch', { name: 'Chat' })).not.toBeChecked();
  });

  test('a toggle that fails to save is reverted with a message', async () => {
    const { user } = await renderScreen({ [UPDATE_SETTINGS_ROUTE]: respondWithError('internal_error') });

    await user.press(screen.getByRole('switch', { name: 'Chat' }));
    await advanceTime();

    expect(screen.getByRole('switch', { name: 'Chat' })).toBeChecked();
    expect(screen.getByText("We couldn't save that")).toBeOnTheScreen();
  });

  test.each([
    ['a saved toggle', { ...SETTINGS, chat: false }, false],
    ['the undoing of a failed toggle', respondWithError('internal_error'), true],
  ])('an older response does not revert %s', async (_change, updateResponse, isExpectedOn) => {
    const { server, user } = await renderScreen({ [UPDATE_SETTINGS_ROUTE]: updateResponse });
    const sendSettings = deferResponse(server, GET_SETTINGS_ROUTE);
    await server.emitEvent({ type: 'authenticated' });
    await user.press(screen.getByRole('switch', { name: 'Chat' }));
    await advanceTime();

    await sendSettings(SETTINGS);

    expect(screen.getByRole('switch', { name: 'Chat', checked: isExpectedOn })).toBeOnTheScreen();
  });

  test('a fetch that overtakes the request of a toggle does not revert it', async () => {
    const { server, user } = await renderScreen({});
    const sendUpdateResponse = deferResponse(server, UPDATE_SETTINGS_ROUTE);
    await user.press(screen.getByRole('switch', { name: 'Chat' }));
    await server.emitEvent({ type: 'authenticated' });
    deferResponse(server, GET_SETTINGS_ROUTE);

    await sendUpdateResponse({ ...SETTINGS, chat: false });

    expect(screen.getByRole('switch', { name: 'Chat' })).not.toBeChecked();
  });

  test("a toggle's slow response does not revert a later toggle", async () => {
    const { server, user } = await renderScreen({});
    const sendUpdateResponse = deferResponse(server, UPDATE_SETTINGS_ROUTE);
    await user.press(screen.getByRole('switch', { name: 'Chat' }));
    server.setResponse(GET_SETTINGS_ROUTE, { ...SETTINGS, chat: false });
    await server.emitEvent({ type: 'authenticated' });
    await user.press(screen.getByRole('switch', { name: 'Chat' }));
    server.setResponse(GET_SETTINGS_ROUTE, SETTINGS);

    await sendUpdateResponse({ ...SETTINGS, chat: false });
    await sendUpdateResponse(SETTINGS);

    expect(screen.getByRole('switch', { name: 'Chat' })).toBeChecked();
  });

  test('Retry loads the settings after an error', async () => {
    const { server } = await renderScreen({ [GET_SETTINGS_ROUTE]: respondWithError('internal_error') });
    server.setResponse(GET_SETTINGS_ROUTE, SETTINGS);

    await pressButton('Retry');

    expect(screen.getByText('Always on')).toBeOnTheScreen();
  });

  test('a test alert is confirmed', async () => {
    await renderScreen({ [TEST_PUSH_ROUTE]: null });

    await pressButton('Send a test alert');

    expect(screen.getByText(/^Sent\./)).toBeOnTheScreen();
  });

  test('a test alert that finds no token on the server registers the token again', async () => {
    const { server } = await renderScreen({ [TEST_PUSH_ROUTE]: respondWithError('push_token_missing') });

    await pressButton('Send a test alert');

    expect(server.getRequests(TOKEN_ROUTE)).toHaveLength(2);
  });

  test('the silent-mode note is shown on an iPhone without critical alerts', async () => {
    const pushNotifications = createFakePushNotifications({ isMutedBySilentMode: true });
    await renderApp({ url: '/settings', services: { pushNotifications } });

    await pressButton('Notifications, On for this phone');

    expect(screen.getByText(/^An iPhone on silent makes no sound/)).toBeOnTheScreen();
  });
});
