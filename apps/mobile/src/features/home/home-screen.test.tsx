import { MAX_DEVICES_PER_FAMILY, type Device } from '@family-safety/contract/devices';
import { MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildFamily, buildId, buildInstant, buildLocation, DEVICE_ID } from '../../../test/factories';
import { respondWithError, withholdResponse } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import { trackRenders } from '../../../test/render-tracker';
import { pressButton } from '../../../test/user-actions';
import { REFETCH_DEBOUNCE_MS } from '../history/use-refetch-on-new-location';
import { LocationCard } from './location-card';

const MAI = buildDevice();
const BAO = buildDevice({ id: buildId(2), childName: 'Bảo' });
const LAN = buildDevice({ id: buildId(3), childName: 'Lan' });

function renderHome(devices: Device[], family = buildFamily()) {
  return renderApp({ responses: { 'GET /v1/devices': { items: devices }, 'GET /v1/family': family } });
}

describe.each([
  { watchCount: 1, devices: [MAI] },
  { watchCount: 3, devices: [MAI, BAO, LAN] },
])('from the start of the app, with watchCount=$watchCount', ({ devices }) => {
  test("every child's location takes no tap", async () => {
    await renderHome(devices);

    for (const { childName } of devices) expect(screen.getByText(`${childName} is near Lotus Town`)).toBeVisible();
  });

  test('a call to the last child takes one tap', async () => {
    const callRoute = `POST /v1/devices/${devices.at(-1).id}/calls`;
    const { server, user } = await renderHome(devices);
    server.setResponse(callRoute, withholdResponse);

    await user.press(screen.getAllByRole('button', { name: 'Call' }).at(-1));
    await advanceTime();

    expect(server.getRequests(callRoute)).toHaveLength(1);
  });
});

describe('a card', () => {
  test('updates when the watch reports', async () => {
    const { server } = await renderApp();
    const lastLocation = buildLocation({ address: 'Near Hội An', placeName: 'Hội An' });

    await server.emitEvent({ type: 'device_updated', device: buildDevice({ lastLocation }) });

    expect(screen.getByText('Mai is near Hội An')).toBeOnTheScreen();
  });

  test("is the only one that renders for its watch's location", async () => {
    const { server } = await renderHome([MAI, BAO]);
    const [countMaiRenders, countBaoRenders] = screen.UNSAFE_getAllByType(LocationCard).map(trackRenders);
    const lastLocation = buildLocation({ lat: 10.8, recordedAt: buildInstant(SECOND_MS) });

    await server.emitEvent({ type: 'device_updated', device: { ...BAO, lastLocation } });
    await advanceTime(REFETCH_DEBOUNCE_MS);

    expect(countBaoRenders()).toBeGreaterThan(0);
    expect(countMaiRenders()).toBe(0);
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

  test('opens the chat for its watch', async () => {
    await renderApp();

    await pressButton('Chat');

    expect(screen).toHavePathname(`/chat/${DEVICE_ID}`);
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
