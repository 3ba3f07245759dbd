import { SECOND_MS } from '@family-safety/contract/time';
import { screen } from 'expo-router/testing-library';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildFamily, buildLocation } from '../../../test/factories';
import { getCameraCenter, getCircles, getMarkerCoordinates, getPolylines } from '../../../test/fake-map';
import { respondWithError } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import {
  buildGap,
  buildLocalInstant,
  buildStay,
  buildTrip,
  HOME_POSITION,
  PARK_POSITION,
  SCHOOL_POSITION,
  SCHOOL_ZONE,
} from '../../../test/timeline-factory';
import { fillField, pressButton } from '../../../test/user-actions';
import { SAVE_DELAY_MS } from '../../store/offline-cache.listeners';
import { REFETCH_DEBOUNCE_MS } from './use-refetch-on-new-location';

const TIMELINE_ROUTE = 'GET /v1/devices/*/timeline';
const LOCATIONS_ROUTE = 'GET /v1/devices/*/locations';

const TRIP = buildTrip('07:20', '07:32');
const SEGMENTS = [
  TRIP,
  buildStay('07:32', '09:40', { ...SCHOOL_POSITION, zone: SCHOOL_ZONE }),
  buildGap('09:40', '10:05'),
  buildStay('10:05', '10:24'),
];

function buildPoint(timeOfDay, overrides = {}) {
  return buildLocation({ ...HOME_POSITION, recordedAt: buildLocalInstant(timeOfDay), ...overrides });
}

function renderHistory({ segments = SEGMENTS, points = [], responses = {}, ...options } = {}) {
  return renderApp({
    url: '/map?mode=history',
    responses: {
      [TIMELINE_ROUTE]: ({ url }) => ({ items: url.searchParams.get('date') === '2027-01-12' ? segments : [] }),
      [LOCATIONS_ROUTE]: { items: points },
      ...responses,
    },
    ...options,
  });
}

describe('the day', () => {
  test('opens from the Live map as a timeline of today', async () => {
    const { user } = await renderHistory({ url: '/map' });

    await user.press(screen.getByRole('tab', { name: 'History' }));
    await advanceTime();

    expect(screen.getByText('2 places · 0.6 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lotus Park, 19 min · Tamarind Avenue, since 10:05' })).toBeOnTheScreen();
  });

  test('reads "No movement recorded" for a picked date without points', async () => {
    await renderHistory();
    await pressButton('Choose a day');

    await fillField('Day picker', '2027-01-11');

    expect(screen.getByRole('heading', { name: 'No movement recorded' })).toBeOnTheScreen();
  });

  test("is one of the 30 dates that end with today in the child's time zone", async () => {
    const device = buildDevice({ timeZone: 'America/New_York' });

    await renderHistory({ responses: { 'GET /v1/devices': { items: [device] } } });

    const dayTabs = screen.getAllByRole('tab', { name: /December|January/ });
    expect(dayTabs).toHaveLength(30);
    expect(dayTabs.at(-1)).toHaveAccessibleName('Monday 11 January');
  });

  test('opens offline after it has been viewed', async () => {
    const { server, restartApp } = await renderHistory();
    await advanceTime(SAVE_DELAY_MS);
    server.isReachable = false;

    await restartApp();

    expect(screen.getByText('Walked 640 m')).toBeOnTheScreen();
  });

  test('loads with Retry after an error', async () => {
    const { server } = await renderHistory({ responses: { [TIMELINE_ROUTE]: respondWithError('internal_error') } });
    server.setResponse(TIMELINE_ROUTE, { items: SEGMENTS });

    await pressButton('Retry');

    expect(screen.getByText('Walked 640 m')).toBeOnTheScreen();
  });

  test("lists a segment's points on a platform without a map", async () => {
    await renderHistory({ points: [buildPoint('07:25'), buildPoint('10:10')], services: { map: null } });
    await pressButton(/^Lotus Park/);

    await pressButton('Show, 1 location');

    expect(screen.getByRole('heading', { name: 'Mai at 10:10' })).toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('draws a trip solid and a gap dotted', async () => {
    await renderHistory();

    expect(getPolylines()).toEqual([
      { path: TRIP.path, isDotted: false },
      { path: [SCHOOL_POSITION, PARK_POSITION], isDotted: true },
    ]);
  });

  test('draws a coarse stay as an area', async () => {
    await renderHistory({ segments: [buildStay('10:05', '10:24', { accuracyM: 600 })] });

    expect(getCircles()).toEqual([{ ...PARK_POSITION, radiusM: 600 }]);
  });

  test('frames the selected row', async () => {
    await renderHistory();

    await pressButton(/^Lotus Park/);

    expect(getCameraCenter('History map').lng).toBeCloseTo(PARK_POSITION.lng, 5);
  });

  test('zooms into a cluster, whose points then show their time, source and accuracy', async () => {
    const wifiPoint = buildPoint('10:11', { lng: 106.6944, source: 'wifi', accuracyM: 40 });
    await renderHistory({ points: [buildPoint('10:10'), wifiPoint] });
    await pressButton('Group of 2 locations');

    await pressButton('Location at 10:11');

    expect(screen.getByRole('heading', { name: 'Mai at 10:11' })).toBeOnTheScreen();
    expect(screen.getByText('Wi-Fi · within 40 m')).toBeOnTheScreen();
  });

  test('steps through the points of a cluster that no zoom separates', async () => {
    await renderHistory({ points: [buildPoint('10:10'), buildPoint('10:11')] });
    await pressButton('Group of 2 locations');

    await pressButton('Later location');

    expect(screen.getByRole('heading', { name: 'Mai at 10:11' })).toBeOnTheScreen();
  });

  test("shows the first point of a stay after a press on the stay's marker", async () => {
    await renderHistory({ points: [buildPoint('07:25'), buildPoint('07:32', SCHOOL_POSITION)] });

    await pressButton('Place: School');

    expect(screen.getByRole('heading', { name: /^Mai at 0?7:32$/ })).toBeOnTheScreen();
  });

  test('replays the day to its last position, and then pauses', async () => {
    await renderHistory({ segments: [buildGap('09:40', '10:24')] });

    await pressButton('Replay the day');
    for (let stepIndex = 0; stepIndex < 12; stepIndex += 1) await advanceTime(SECOND_MS / 10);

    expect(getMarkerCoordinates('Mai in the replay')).toEqual(PARK_POSITION);
    expect(screen.getByRole('button', { name: 'Replay the day' })).toBeOnTheScreen();
  });
});

describe('after a visit to another tab', () => {
  test("Home's Map button opens the live map, not History", async () => {
    const { user } = await renderHistory({ url: '/map' });
    await user.press(screen.getByRole('tab', { name: 'History' }));
    await user.press(screen.getByRole('tab', { name: 'Home' }));
    await advanceTime();

    await pressButton('Map');

    expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
  });

  test("a point's details are closed", async () => {
    const { user } = await renderHistory({ points: [buildPoint('07:32', SCHOOL_POSITION)] });
    await pressButton('Place: School');

    await user.press(screen.getByRole('tab', { name: 'Home' }));
    await user.press(screen.getByRole('tab', { name: 'Map' }));
    await advanceTime();

    expect(screen.getByRole('heading', { name: "Mai's day so far" })).toBeOnTheScreen();
  });
});

describe('"Save as safe zone"', () => {
  test('opens the zone editor at the stay', async () => {
    await renderHistory();
    await pressButton(/^Lotus Park/);

    await pressButton(/Save as safe zone/);

    expect(getMarkerCoordinates('Zone pin')).toEqual(PARK_POSITION);
    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Lotus Park');
  });

  test('is not offered to a member', async () => {
    await renderHistory({ responses: { 'GET /v1/family': buildFamily({ role: 'member' }) } });

    await pressButton(/^Lotus Park/);

    expect(screen.queryByText('Save as safe zone')).not.toBeOnTheScreen();
  });
});

describe("today's timeline", () => {
  test.each([
    { url: '/map?mode=history', expectedText: 'Travelled 640 m' },
    { url: '/', expectedText: 'Mai is on the move' },
  ])('grows with a new location at $url', async ({ url, expectedText }) => {
    const { server } = await renderHistory({ url });
    server.setResponse(TIMELINE_ROUTE, { items: [...SEGMENTS, buildTrip('10:24', '10:25')] });

    await server.emitEvent({ type: 'device_updated', device: buildDevice({ lastLocation: buildPoint('10:25') }) });
    await advanceTime(REFETCH_DEBOUNCE_MS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is not refetched for an event without a new location', async () => {
    const { server } = await renderHistory();
    const initialRequestCount = server.getRequests(TIMELINE_ROUTE).length;

    await server.emitEvent({ type: 'device_updated', device: buildDevice({ batteryPct: 61 }) });
    await advanceTime(REFETCH_DEBOUNCE_MS);

    expect(server.getRequests(TIMELINE_ROUTE)).toHaveLength(initialRequestCount);
  });
});
