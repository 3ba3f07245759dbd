import type { Alert } from '@family-safety/contract/alerts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildAlert, buildZoneAlert } from '../../../test/alert-factory';
import { buildDevice, buildId, buildInstant, DEVICE_ID, OTHER_USER_ID, USER_ID } from '../../../test/factories';
import { respondWithError, type FakeServer, type RecordedRequest } from '../../../test/fake-server';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { buildSosAlert } from '../../../test/sos-factory';
import { pressButton } from '../../../test/user-actions';
import { ALERT_BATCH_WINDOW_MS } from './use-alert-batches';

const SCHOOL_ENTRY = buildZoneAlert();
const HOME_EXIT = buildZoneAlert({
  id: buildId(1),
  type: 'zone_exit',
  zoneName: 'Home',
  occurredAt: buildInstant(-DAY_MS),
});
const SIBLING_DEVICE = buildDevice({ id: buildId(2), childName: 'Bảo' });
const TWO_WATCH_RESPONSES = { 'GET /v1/devices': { items: [buildDevice(), SIBLING_DEVICE] } };
const OTHER_SCREEN_URL = `/devices/${DEVICE_ID}/zones`;

function buildPage(items: Alert[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

function respondWithTwoPages(respondWithSecondPage: () => unknown) {
  return ({ url }: RecordedRequest) =>
    url.searchParams.get('cursor') === 'page-2' ? respondWithSecondPage() : buildPage([SCHOOL_ENTRY], 'page-2');
}

function renderAlerts(alerts: Alert[], responses: RenderAppOptions['responses'] = {}) {
  return renderApp({ url: '/alerts', responses: { 'GET /v1/alerts': buildPage(alerts), ...responses } });
}

async function emitAlerts(server: FakeServer, alerts: Alert[]) {
  for (const alert of alerts) await server.emitEvent({ type: 'alert_created', alert });
  await advanceTime(ALERT_BATCH_WINDOW_MS);
}

function getDaysAndTitles() {
  return screen.getAllByText(/^(Today|Yesterday|Mai (entered|left) \w+)$/).flatMap((text) => text.props.children);
}

describe('the list', () => {
  test("an SOS row opens the SOS's own screen", async () => {
    const alert = buildSosAlert({ resolution: { outcome: 'safe', userId: OTHER_USER_ID, resolvedAt: buildInstant() } });
    await renderAlerts([alert]);

    await pressButton(/SOS from Mai, 10:24, Resolved by Grandma · safe/);

    expect(screen).toHavePathname(`/sos/${alert.id}`);
  });

  test.each([
    { batteryPct: 12, expectedText: '14% · should last until about 13:00' },
    { batteryPct: 30, expectedText: '14% left' },
  ])('at batteryPct=$batteryPct, a low-battery alert reads "$expectedText"', async ({ batteryPct, expectedText }) => {
    await renderAlerts([buildAlert('low_battery')], {
      'GET /v1/devices': { items: [buildDevice({ batteryPct })] },
      'GET /v1/devices/*/battery-forecast': { emptyAt: '2027-01-12T06:00:00Z' },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a low-battery alert loses its forecast when the watch reports a higher level', async () => {
    const { server } = await renderAlerts([buildAlert('low_battery')], {
      'GET /v1/devices': { items: [buildDevice({ batteryPct: 12 })] },
      'GET /v1/devices/*/battery-forecast': { emptyAt: '2027-01-12T06:00:00Z' },
    });
    await screen.findByText(/should last until/);

    await server.emitEvent({ type: 'device_updated', device: buildDevice({ batteryPct: 30 }) });

    expect(screen.getByText('14% left')).toBeOnTheScreen();
  });

  test('alerts are grouped by day', async () => {
    await renderAlerts([SCHOOL_ENTRY, HOME_EXIT]);

    expect(getDaysAndTitles()).toEqual(['Today', 'Mai entered School', 'Yesterday', 'Mai left Home']);
  });

  test('a note explains the times of a child in another time zone', async () => {
    await renderAlerts([SCHOOL_ENTRY], { 'GET /v1/devices': { items: [buildDevice({ timeZone: 'Asia/Tokyo' })] } });

    expect(screen.getByText("Times are Mai's local time, now 12:24")).toBeOnTheScreen();
  });

  test('a family with one watch has no filter', async () => {
    await renderAlerts([SCHOOL_ENTRY]);

    expect(screen.queryByRole('tab', { name: 'All' })).toBeNull();
  });

  test("selecting a child shows only that child's alerts", async () => {
    const siblingAlert = buildZoneAlert({ id: buildId(3), deviceId: SIBLING_DEVICE.id });
    const { user } = await renderAlerts([], {
      ...TWO_WATCH_RESPONSES,
      'GET /v1/alerts': ({ url }: RecordedRequest) =>
        buildPage(url.searchParams.get('deviceId') === SIBLING_DEVICE.id ? [siblingAlert] : [SCHOOL_ENTRY]),
    });

    await user.press(screen.getByRole('tab', { name: 'Bảo' }));

    expect(await screen.findByText('Bảo entered School')).toBeOnTheScreen();
    expect(screen.queryByText('Mai entered School')).toBeNull();
  });

  test('the next page loads when the end of the list is visible', async () => {
    await renderAlerts([], { 'GET /v1/alerts': respondWithTwoPages(() => buildPage([HOME_EXIT])) });

    expect(await screen.findByText('Mai left Home')).toBeOnTheScreen();
  });

  test('a page that failed to load can be requested again', async () => {
    const { server, user } = await renderAlerts([], {
      'GET /v1/alerts': respondWithTwoPages(respondWithError('internal_error')),
    });
    await screen.findByText(/Something went wrong/);
    server.setResponse(
      'GET /v1/alerts',
      respondWithTwoPages(() => buildPage([HOME_EXIT])),
    );

    await user.press(screen.getByRole('button', { name: 'Show earlier alerts' }));

    expect(await screen.findByText('Mai left Home')).toBeOnTheScreen();
  });

  test('pull to refresh reloads the list', async () => {
    const { server } = await renderAlerts([HOME_EXIT]);
    server.setResponse('GET /v1/alerts', buildPage([SCHOOL_ENTRY, HOME_EXIT]));

    act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTime();

    expect(screen.getByText('Mai entered School')).toBeOnTheScreen();
  });
});

describe('read state', () => {
  test('an alert that only another member has read is unread', async () => {
    await renderAlerts([buildZoneAlert({ readBy: [OTHER_USER_ID] })]);

    expect(screen.getByRole('button', { name: 'Unread, Mai entered School, 10:24, Battery 62%' })).toBeOnTheScreen();
  });

  test('an alert that the user has read is not announced as unread', async () => {
    await renderAlerts([buildZoneAlert({ readBy: [USER_ID] })]);

    expect(screen.getByRole('button', { name: 'Mai entered School, 10:24, Battery 62%' })).toBeOnTheScreen();
  });

  test('the tab shows the unread count', async () => {
    await renderAlerts([SCHOOL_ENTRY], { 'GET /v1/alerts/unread-count': { unreadCount: 3 } });

    expect(screen.getByRole('tab', { name: 'Alerts, 3 unread' })).toBeOnTheScreen();
  });

  test("reading on the user's other phone clears the tab's count", async () => {
    const { server } = await renderAlerts([SCHOOL_ENTRY], { 'GET /v1/alerts/unread-count': { unreadCount: 1 } });
    server.setResponse('GET /v1/alerts/unread-count', { unreadCount: 0 });

    await server.emitEvent({ type: 'alerts_read' });

    expect(screen.queryByRole('tab', { name: /unread/ })).toBeNull();
  });

  test('"Mark all read" applies to the selected child only', async () => {
    const { server, user } = await renderAlerts([SCHOOL_ENTRY], {
      ...TWO_WATCH_RESPONSES,
      'GET /v1/alerts/unread-count': { unreadCount: 1 },
      'POST /v1/alerts/read': null,
    });
    await user.press(screen.getByRole('tab', { name: 'Mai' }));

    await user.press(await screen.findByRole('button', { name: 'Mark all read' }));
    await advanceTime();

    expect(server.getRequests('POST /v1/alerts/read').map(({ url }) => url.search)).toEqual([`?deviceId=${DEVICE_ID}`]);
  });

  test('a failure of "Mark all read" is reported', async () => {
    const { user } = await renderAlerts([SCHOOL_ENTRY], {
      'GET /v1/alerts/unread-count': { unreadCount: 1 },
      'POST /v1/alerts/read': respondWithError('internal_error'),
    });

    await user.press(screen.getByRole('button', { name: 'Mark all read' }));
    await advanceTime();

    expect(screen.getByText("We couldn't mark them read")).toBeOnTheScreen();
  });
});

describe('incoming alerts', () => {
  const backlog = Array.from({ length: 20 }, (_, index) =>
    buildZoneAlert({
      id: buildId(100 + index),
      zoneName: `Zone${index}`,
      occurredAt: buildInstant(index * MINUTE_MS - HOUR_MS),
    }),
  );

  test('a new alert appears in the list, without a toast', async () => {
    const { server } = await renderAlerts([HOME_EXIT]);
    server.setResponse('GET /v1/alerts', buildPage([SCHOOL_ENTRY, HOME_EXIT]));

    await emitAlerts(server, [SCHOOL_ENTRY]);

    expect(screen.getByRole('button', { name: /^Unread, Mai entered School/ })).toBeOnTheScreen();
    expect(screen.queryByText(/New alert/)).toBeNull();
  });

  test('an offline alert says when the watch is back', async () => {
    const { server } = await renderAlerts([buildAlert('offline')]);
    const alert = buildAlert('offline', { backOnlineAt: buildInstant(11 * MINUTE_MS) });
    server.setResponse('GET /v1/alerts', buildPage([alert]));

    await server.emitEvent({ type: 'alert_updated', alert });

    expect(await screen.findByText('Back online after 21 min')).toBeOnTheScreen();
  });

  test('an SOS gets no toast', async () => {
    const { server } = await renderApp({ url: OTHER_SCREEN_URL });

    await emitAlerts(server, [buildSosAlert()]);

    expect(screen.queryByText(/New alert/, { includeHiddenElements: true })).toBeNull();
  });

  test('a backlog causes one refetch', async () => {
    const { server } = await renderAlerts([HOME_EXIT]);
    const initialRequestCount = server.getRequests('GET /v1/alerts').length;

    await emitAlerts(server, backlog);

    expect(server.getRequests('GET /v1/alerts')).toHaveLength(initialRequestCount + 1);
  });

  test('on another screen, the toast of one alert opens that alert', async () => {
    const { server, user } = await renderApp({ url: OTHER_SCREEN_URL });
    await emitAlerts(server, [SCHOOL_ENTRY]);

    await user.press(screen.getByRole('button', { name: 'Mai entered School, New alert · just now' }));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Mai entered School' })).toBeOnTheScreen();
  });

  test.each([OTHER_SCREEN_URL, '/settings'])("on %s, a backlog's one toast opens the Alerts tab", async (url) => {
    const { server, user } = await renderApp({ url });
    await emitAlerts(server, backlog);

    await user.press(screen.getByRole('button', { name: 'Mai entered Zone19, 20 new alerts · 41 min ago' }));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('the empty state leads to the safe zones', async () => {
    const { user } = await renderAlerts([]);

    await user.press(screen.getByRole('button', { name: "Mai's safe zones" }));

    expect(await screen.findByText('No safe zones yet')).toBeOnTheScreen();
  });

  test('Retry loads the alerts after a failure', async () => {
    const { server, user } = await renderAlerts([], { 'GET /v1/alerts': respondWithError('internal_error') });
    server.setResponse('GET /v1/alerts', buildPage([SCHOOL_ENTRY]));

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Mai entered School')).toBeOnTheScreen();
  });

  test('cached alerts stay visible offline', async () => {
    const { services } = await renderAlerts([SCHOOL_ENTRY]);

    await services.networkMonitor.setValue(false);

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText('Mai entered School')).toBeOnTheScreen();
  });
});
