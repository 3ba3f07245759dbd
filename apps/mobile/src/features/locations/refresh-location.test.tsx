import { LOCATE_TIMEOUT_MS } from '@family-safety/contract/commands';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildCommand } from '../../../test/command-factory';
import { buildDevice, buildId, buildInstant, buildLocation, DEVICE_ID } from '../../../test/factories';
import { respondWithError } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';

const CREATE_ROUTE = `POST /v1/devices/${DEVICE_ID}/commands`;
const LIST_ROUTE = `GET /v1/devices/${DEVICE_ID}/commands`;
const TWO_DEVICES = { items: [buildDevice(), buildDevice({ id: buildId(2), childName: 'Bảo' })] };
const QUEUED_TEXT = 'Waiting to reach the watch…';
const SENT_TEXT = 'Sent. The watch is finding its location…';

function buildCommandEvent(state) {
  return { type: 'command_updated', command: buildCommand({ state }) } as const;
}

function buildLocatedDevice(offsetMs) {
  return buildDevice({ lastLocation: buildLocation({ recordedAt: buildInstant(offsetMs), accuracyM: 8 }) });
}

function getRefreshButton() {
  return screen.getByRole('button', { name: 'Refresh location' });
}

async function requestLocation(responses = {}) {
  const app = await renderApp({ url: '/map', responses: { [CREATE_ROUTE]: buildCommand(), ...responses } });
  await app.user.press(getRefreshButton());
  await advanceTime();
  return app;
}

test('a second press sends no second locate command', async () => {
  const { server, user } = await requestLocation();

  await user.press(getRefreshButton());
  await advanceTime();

  expect(server.getRequests(CREATE_ROUTE).map(({ body }) => body)).toMatchObject([{ type: 'locate' }]);
});

test.each([
  ['queued', QUEUED_TEXT],
  ['sent', SENT_TEXT],
  ['failed', "The watch couldn't find its location"],
])('a %s command reads "%s"', async (state, expectedText) => {
  const { server } = await requestLocation();

  await server.emitEvent(buildCommandEvent(state));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a new location completes the refresh', async () => {
  const { server } = await requestLocation();

  await server.emitEvent({ type: 'device_updated', device: buildLocatedDevice(SECOND_MS) });

  expect(screen.getByText('Location updated')).toBeOnTheScreen();
  expect(getRefreshButton()).toBeEnabled();
});

test("the previous location does not complete the refresh when the watch's clock is ahead", async () => {
  await requestLocation({ 'GET /v1/devices': { items: [buildLocatedDevice(MINUTE_MS)] } });

  expect(screen.getByText(QUEUED_TEXT)).toBeOnTheScreen();
});

test.each([
  ['the created command', CREATE_ROUTE, buildCommand()],
  ['the first command list', LIST_ROUTE, { items: [buildCommand()] }],
])('an event is not reverted by a later response with %s', async (_description, route, staleBody) => {
  const respondAfterOneSecond = () => new Promise((resolve) => setTimeout(resolve, SECOND_MS, staleBody));
  const { server } = await requestLocation({ [route]: respondAfterOneSecond });
  server.setResponse(LIST_ROUTE, { items: [buildCommand({ state: 'sent' })] });
  await server.emitEvent(buildCommandEvent('sent'));

  await advanceTime(SECOND_MS);

  expect(screen.getByText(SENT_TEXT)).toBeOnTheScreen();
});

test('"Watch did not answer" is shown after 60 s', async () => {
  await requestLocation();

  await advanceTime(60 * SECOND_MS);

  expect(screen.getByText('Watch did not answer')).toBeOnTheScreen();
  expect(getRefreshButton()).toBeEnabled();
});

test("the timeout does not elapse early when the phone's clock is ahead of the server's", async () => {
  await requestLocation({ [CREATE_ROUTE]: buildCommand({ createdAt: buildInstant(-HOUR_MS) }) });

  await advanceTime(LOCATE_TIMEOUT_MS - SECOND_MS);

  expect(screen.getByText(QUEUED_TEXT)).toBeOnTheScreen();
});

test('a late location replaces "Watch did not answer"', async () => {
  const { server } = await requestLocation();
  await advanceTime(LOCATE_TIMEOUT_MS);

  await server.emitEvent({ type: 'device_updated', device: buildLocatedDevice(LOCATE_TIMEOUT_MS) });

  expect(screen.getByText('GPS · within 8 m')).toBeOnTheScreen();
  expect(screen.queryByText('Watch did not answer')).not.toBeOnTheScreen();
});

test('a refused command shows the reason', async () => {
  await requestLocation({ [CREATE_ROUTE]: respondWithError('command_limit_reached') });

  expect(screen.getByRole('alert')).toHaveTextContent(/Many requests are already waiting/);
});

test("one child's refresh is not shown for another", async () => {
  const { user } = await requestLocation({ 'GET /v1/devices': TWO_DEVICES });

  await user.press(screen.getByRole('tab', { name: 'Bảo' }));

  expect(screen.queryByText(QUEUED_TEXT)).not.toBeOnTheScreen();
});

test('a refresh continues while another child is selected', async () => {
  const { user } = await requestLocation({ 'GET /v1/devices': TWO_DEVICES });
  await user.press(screen.getByRole('tab', { name: 'Bảo' }));

  await user.press(screen.getByRole('tab', { name: 'Mai' }));

  expect(screen.getByText(QUEUED_TEXT)).toBeOnTheScreen();
});

test('the button is disabled while the phone is offline', async () => {
  const { services } = await renderApp({ url: '/map' });

  await services.networkMonitor.setValue(false);

  expect(getRefreshButton()).toBeDisabled();
});
