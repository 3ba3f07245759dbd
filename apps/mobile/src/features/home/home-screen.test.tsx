import { MAX_DEVICES_PER_FAMILY, type Device } from '@family-safety/contract/devices';
import { MINUTE_MS } from '@family-safety/contract/time';
import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildFamily, buildId, buildInstant, buildLocation, DEVICE_ID } from '../../../test/factories';
import { fakeMap } from '../../../test/fake-map';
import { respondWithError, withholdResponse } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import type { MapViewProps } from '../../platform/map-view';

function renderHome(devices: Device[], family = buildFamily()) {
  return renderApp({ responses: { 'GET /v1/devices': { items: devices }, 'GET /v1/family': family } });
}

describe('a card', () => {
  test('updates when the watch reports', async () => {
    const { server } = await renderApp();
    const lastLocation = buildLocation({ address: 'Near Hội An', placeName: 'Hội An' });

    await server.emitEvent({ type: 'device_updated', device: buildDevice({ lastLocation }) });

    expect(screen.getByText('Mai is near Hội An')).toBeOnTheScreen();
  });

  test("does not render again for another watch's event", async () => {
    const secondDevice = buildDevice({ id: buildId(2), childName: 'Bảo' });
    const MapView = jest.fn((_props: MapViewProps) => null);
    const { server } = await renderApp({
      responses: { 'GET /v1/devices': { items: [buildDevice(), secondDevice] } },
      services: { map: { ...fakeMap, View: MapView } },
    });
    MapView.mockClear();

    await server.emitEvent({ type: 'device_updated', device: { ...secondDevice, batteryPct: 61 } });

    expect(MapView.mock.calls.map(([{ label }]) => label)).toEqual(['Map around Bảo']);
  });

  test('changes "is" to "was" when no report arrives', async () => {
    await renderApp();

    await advanceTime(4 * MINUTE_MS);

    expect(screen.getByText('Mai was near Lotus Town')).toBeOnTheScreen();
    expect(screen.getByLabelText('Located 4 min ago')).toBeOnTheScreen();
  });

  test("shows when an offline watch was last seen, in the child's time zone", async () => {
    await renderHome([buildDevice({ online: false, lastSeenAt: '2027-01-12T03:06:00Z', timeZone: 'Asia/Tokyo' })]);

    expect(screen.getByText('Watch last seen at 12:06')).toBeOnTheScreen();
  });

  test('stays visible without "Online" while the phone is offline', async () => {
    const { services } = await renderApp();
    expect(screen.getByText('Online · just now')).toBeOnTheScreen();

    await services.networkMonitor.setValue(false);

    expect(screen.getByText('Mai is near Lotus Town')).toBeOnTheScreen();
    expect(screen.queryByText(/Online/)).not.toBeOnTheScreen();
  });

  test.each([
    { batteryPct: 15, expectedLabel: 'Battery 15%' },
    { batteryPct: 14, expectedLabel: 'Battery low, 14%' },
    { batteryPct: null, expectedLabel: 'Battery unknown' },
  ])('announces batteryPct=$batteryPct as "$expectedLabel"', async ({ batteryPct, expectedLabel }) => {
    await renderHome([buildDevice({ batteryPct })]);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test("shows the child's avatar on a phone without a map", async () => {
    await renderApp({ services: { map: null } });

    expect(screen.getByText('M', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('opens the map for its watch', async () => {
    await renderApp({ services: { map: null } });

    await pressButton('Map');

    expect(screen).toHavePathnameWithParams(`/map?deviceId=${DEVICE_ID}`);
  });
});

describe('adding a watch', () => {
  test('an admin without a watch is offered Bind watch', async () => {
    await renderHome([]);

    await pressButton('Bind watch');

    expect(screen).toHavePathname('/bind');
  });

  test('a member gets a sentence instead of controls', async () => {
    await renderHome([buildDevice({ bindState: 'failed' })], buildFamily({ role: 'member' }));

    expect(screen.getByText(/When your family's admin binds a watch/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /watch/ })).not.toBeOnTheScreen();
  });

  test('is disabled at the limit, with the reason', async () => {
    const devices = Array.from({ length: MAX_DEVICES_PER_FAMILY }, (_, index) => buildDevice({ id: buildId(index) }));

    await renderHome(devices);

    expect(screen.getByRole('button', { name: 'Add a watch' })).toBeDisabled();
    expect(screen.getByText(/10 of 10 watches/)).toBeOnTheScreen();
  });

  test("a pending request's card opens its status", async () => {
    await renderHome([buildDevice({ bindState: 'pending', bindExpiresAt: buildInstant(MINUTE_MS) })]);

    await pressButton(/Adding Mai's watch/);

    expect(screen.getByText("Confirm on Mai's watch")).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('shows a skeleton until the watches arrive', async () => {
    await renderApp({ responses: { 'GET /v1/devices': withholdResponse } });

    expect(screen.getByRole('progressbar', { name: 'Loading your family' })).toBeOnTheScreen();
  });

  test('Retry loads the watches after an error', async () => {
    const { server } = await renderApp({ responses: { 'GET /v1/devices': respondWithError('internal_error') } });
    server.setResponse('GET /v1/devices', { items: [buildDevice()] });

    await pressButton('Retry');

    expect(screen.getByText('Mai is near Lotus Town')).toBeOnTheScreen();
  });

  test('a failed pull to refresh keeps the cards under a warning', async () => {
    const { server } = await renderApp();
    server.setResponse('GET /v1/devices', respondWithError('internal_error'));

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(screen.getByText('This may be out of date')).toBeOnTheScreen();
    expect(screen.getByText('Mai is near Lotus Town')).toBeOnTheScreen();
  });
});
