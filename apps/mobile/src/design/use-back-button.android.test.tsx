import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { advanceTime } from '../../test/advance-time';
import { END_ROUTE, placeCall } from '../../test/call-scenarios';
import { buildZone, DEVICE_ID, ZONE_ID } from '../../test/factories';
import { renderApp } from '../../test/render-app';
import { queryCard, renderWithSos } from '../../test/sos-scenarios';
import { fillField, pressButton } from '../../test/user-actions';

const ZONE_URL = `/devices/${DEVICE_ID}/zones/${ZONE_ID}`;

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

function renderZoneEditor() {
  return renderApp({ url: ZONE_URL, responses: { 'GET /v1/devices/*/zones': { items: [buildZone()] } } });
}

test('the back button leaves a screen', async () => {
  await renderZoneEditor();

  await pressBackButton();

  expect(screen).toHavePathname('/');
});

test('the back button asks before it discards typed text', async () => {
  await renderZoneEditor();
  await fillField('Zone name', 'Pool');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('the back button closes a sheet, and not the screen beneath it', async () => {
  await renderZoneEditor();
  await pressButton('Delete zone');

  await pressBackButton();

  expect(screen.getByLabelText('Zone name')).toBeOnTheScreen();
});

test('the back button closes the SOS card, and not the screen beneath it', async () => {
  await renderWithSos();

  await pressBackButton();

  expect(queryCard()).toBeNull();
  expect(screen).toHavePathname('/alerts');
});

test('the back button minimizes a call without ending it', async () => {
  const { server } = await placeCall();

  await pressBackButton();

  expect(server.getRequests(END_ROUTE)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Return to the call with Mai' })).toBeOnTheScreen();
});
