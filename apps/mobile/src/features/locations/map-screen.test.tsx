import { MINUTE_MS } from '@family-safety/contract/time';
import { within } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { advanceTime } from '../../../test/advance-time';
import {
  buildCurrentZone,
  buildDevice,
  buildId,
  buildInstant,
  buildLocation,
  buildZone,
  DEVICE_ID,
} from '../../../test/factories';
import { fakeMap, getCameraCenter, getCircles, getMarkerCoordinates, panMap } from '../../../test/fake-map';
import { respondWithError, withholdResponse } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';

const MAI = buildDevice({ lastLocation: buildLocation({ lat: 10.77, lng: 106.7 }) });
const BAO = buildDevice({ id: buildId(2), childName: 'Bảo', lastLocation: buildLocation({ lat: 10.9 }) });
const MAI_MOVED_EVENT = {
  type: 'device_updated',
  device: { ...MAI, lastLocation: buildLocation({ lat: 10.8, lng: 106.7 }) },
} as const;

function renderMap(devices, { zones = [], ...options } = {}) {
  const responses = { 'GET /v1/devices': { items: devices }, 'GET /v1/devices/*/zones': { items: zones } };
  return renderApp({ url: '/map', responses, ...options });
}

describe('the location', () => {
  test('is described with its age, accuracy and the battery', async () => {
    await renderMap([MAI]);

    expect(screen.getByRole('heading', { name: 'Mai is near Lotus Town' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Located just now')).toBeOnTheScreen();
    expect(screen.getByText('GPS · within 25 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Battery 62%')).toBeOnTheScreen();
  });

  test('has neither an accuracy figure nor a circle when its accuracy is assumed', async () => {
    await renderMap([buildDevice({ lastLocation: buildLocation({ accuracyM: 100, isAccuracyAssumed: true }) })]);

    expect(screen.getByText('Accuracy unknown')).toBeOnTheScreen();
    expect(getCircles()).toEqual([]);
  });

  test("is compared with its zone's arrival deadline", async () => {
    const currentZone = buildCurrentZone({ enteredAt: '2027-01-12T03:02:00Z', expectedAt: '2027-01-12T03:15:00Z' });

    await renderMap([buildDevice({ currentZone })]);

    expect(screen.getByText('Arrived at 10:02, expected by 10:15')).toBeOnTheScreen();
  });

  test('cannot be refreshed while the watch is powered off', async () => {
    await renderMap([buildDevice({ online: false, poweredOff: { at: buildInstant(), userId: null } })]);

    expect(screen.getByRole('button', { name: 'Refresh location' })).toBeDisabled();
  });

  test('is shown as coordinates when it has no address', async () => {
    await renderMap([buildDevice({ lastLocation: buildLocation({ address: null, placeName: null }) })]);

    expect(screen.getByText(/10\.77000, 106\.70000/)).toBeOnTheScreen();
  });

  test('shows its age on the marker once it is old', async () => {
    await renderMap([MAI]);

    await advanceTime(4 * MINUTE_MS);

    expect(within(screen.getByLabelText(/Mai's location/)).getByText('4 min ago')).toBeOnTheScreen();
  });

  test('is the destination of Directions', async () => {
    const { services, user } = await renderMap([MAI]);

    await user.press(screen.getByRole('button', { name: 'Directions' }));

    expect(services.externalApps.openDirections).toHaveBeenCalledWith({ lat: 10.77, lng: 106.7 });
  });
});

describe('a report', () => {
  test('moves the marker and the camera', async () => {
    const { server } = await renderMap([MAI]);

    await server.emitEvent(MAI_MOVED_EVENT);

    expect(getMarkerCoordinates(/Mai's location/)).toEqual({ lat: 10.8, lng: 106.7 });
    expect(getCameraCenter('Live map').lat).toBeCloseTo(10.8);
  });

  test('does not move the camera after the user has panned', async () => {
    const { server } = await renderMap([MAI]);
    await panMap('Live map');

    await server.emitEvent(MAI_MOVED_EVENT);

    expect(getCameraCenter('Live map').lat).toBeCloseTo(10.77);
  });

  test('moves the camera again after the user has recentered', async () => {
    const { server, user } = await renderMap([MAI]);
    await panMap('Live map');
    await user.press(screen.getByRole('button', { name: 'Centre on Mai' }));

    await server.emitEvent(MAI_MOVED_EVENT);

    expect(getCameraCenter('Live map').lat).toBeCloseTo(10.8);
  });

  test("renders neither another child's marker nor a zone's label", async () => {
    const Marker = jest.fn(fakeMap.Marker);
    const { server } = await renderMap([MAI, BAO], { zones: [buildZone()], services: { map: { ...fakeMap, Marker } } });
    Marker.mockClear();

    await server.emitEvent(MAI_MOVED_EVENT);

    expect(Marker.mock.calls.map(([{ label }]) => label)).toEqual(["Mai's location, just now"]);
  });

  test('shows the map of a child who had no location', async () => {
    const { server } = await renderMap([{ ...MAI, lastLocation: null }]);

    await server.emitEvent(MAI_MOVED_EVENT);

    expect(screen.getByLabelText('Live map')).toBeOnTheScreen();
  });
});

describe('the selected child', () => {
  test('is replaced by the first child when its watch is removed', async () => {
    const { server } = await renderMap([MAI, BAO], { url: `/map?deviceId=${BAO.id}` });

    await server.emitEvent({ type: 'device_removed', deviceId: BAO.id });

    expect(screen.getByRole('heading', { name: 'Mai is near Lotus Town' })).toBeOnTheScreen();
  });

  test('is the one that deviceId names', async () => {
    await renderMap([MAI, BAO], { url: `/map?deviceId=${BAO.id}` });

    expect(screen.getByRole('heading', { name: /^Bảo is/ })).toBeOnTheScreen();
  });

  test('is the first one when deviceId is unknown', async () => {
    await renderMap([MAI, BAO], { url: '/map?deviceId=unknown' });

    expect(screen.getByRole('tab', { name: 'Mai' })).toBeSelected();
  });

  test('changes with a press on a marker', async () => {
    const { user } = await renderMap([MAI, BAO]);

    await user.press(screen.getByRole('button', { name: /Bảo's location/ }));

    expect(screen.getByRole('tab', { name: 'Bảo' })).toBeSelected();
    expect(getCameraCenter('Live map').lat).toBeCloseTo(10.9);
  });

  test('can be one who has no location', async () => {
    const { user } = await renderMap([MAI, { ...BAO, lastLocation: null }]);

    await user.press(screen.getByRole('tab', { name: 'Bảo' }));

    expect(screen.getByRole('heading', { name: 'No location for Bảo yet' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Directions' })).not.toBeOnTheScreen();
  });

  test('has no selector in a family with one watch', async () => {
    await renderMap([MAI]);

    expect(screen.queryByRole('tab', { name: 'Mai' })).not.toBeOnTheScreen();
  });

  test('is the only one whose zones and accuracy are drawn', async () => {
    const { user } = await renderApp({
      url: '/map',
      responses: {
        'GET /v1/devices': { items: [MAI, BAO] },
        [`GET /v1/devices/${MAI.id}/zones`]: { items: [buildZone({ radiusM: 150 })] },
        [`GET /v1/devices/${BAO.id}/zones`]: { items: [buildZone({ radiusM: 400 })] },
      },
    });

    await user.press(screen.getByRole('tab', { name: 'Bảo' }));

    expect(getCircles()).toMatchObject([{ radiusM: 400 }, { lat: 10.9, radiusM: 25 }]);
  });
});

test('every zone but the current one has a label', async () => {
  const zones = [buildZone(), buildZone({ id: buildId(7), name: 'Pool' })];

  await renderMap([buildDevice({ currentZone: buildCurrentZone() })], { zones });

  expect(screen.getByLabelText(/^Safe zone:/)).toHaveTextContent('Pool');
});

test("the Safe zones button opens the child's zones", async () => {
  const { user } = await renderMap([MAI]);

  await user.press(screen.getByRole('button', { name: 'Safe zones' }));

  expect(screen).toHavePathname(`/devices/${DEVICE_ID}/zones`);
});

test('a failure to open a maps app is reported', async () => {
  const { services, user } = await renderMap([MAI]);
  services.externalApps.openDirections.mockRejectedValue(new Error('No activity found'));

  await user.press(screen.getByRole('button', { name: 'Directions' }));

  expect(screen.getByText("We couldn't open a maps app")).toBeOnTheScreen();
});

describe('states', () => {
  test('a skeleton is shown while the watches load', async () => {
    await renderApp({ url: '/map', responses: { 'GET /v1/devices': withholdResponse } });

    expect(screen.getByLabelText('Loading the map')).toBeOnTheScreen();
  });

  test('Retry loads the map after an error', async () => {
    const responses = { 'GET /v1/devices': respondWithError('internal_error') };
    const { server, user } = await renderApp({ url: '/map', responses });
    server.setResponse('GET /v1/devices', { items: [MAI] });

    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime();

    expect(screen.getByLabelText('Live map')).toBeOnTheScreen();
  });

  test('a family without a bound watch is offered Bind watch', async () => {
    await renderMap([buildDevice({ bindState: 'failed', bindFailureReason: 'timeout' })]);

    expect(screen.getByRole('button', { name: 'Bind watch' })).toBeOnTheScreen();
  });

  test('a platform without a map keeps the description and Directions', async () => {
    await renderMap([MAI], { services: { map: null } });

    expect(screen.getByRole('heading', { name: 'Mai is near Lotus Town' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Directions' })).toBeEnabled();
  });

  test('an offline watch is marked', async () => {
    await renderMap([{ ...MAI, online: false }]);

    expect(screen.getByText('Watch offline')).toBeOnTheScreen();
  });

  test('an offline phone keeps the last location under a banner', async () => {
    const { services } = await renderMap([MAI]);

    await services.networkMonitor.setValue(false);

    expect(screen.getByRole('alert')).toHaveTextContent(/Offline/);
    expect(screen.getByLabelText(/Mai's location/)).toBeOnTheScreen();
  });
});
