import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { ALERT_ID, buildAlert, buildZoneAlert } from '../../../test/alert-factory';
import { buildZone, USER_ID } from '../../../test/factories';
import { getCircles, getMarkerCoordinates } from '../../../test/fake-map';
import { respondWithError } from '../../../test/fake-server';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';

const ALERT_ROUTE = `GET /v1/alerts/${ALERT_ID}`;
const MARK_READ_ROUTE = `POST /v1/alerts/${ALERT_ID}/read`;
const POSITION = { lat: 10.77, lng: 106.7 };

function openAlertLink({ responses, services }: RenderAppOptions = {}) {
  return renderApp({
    url: `/alerts/${ALERT_ID}`,
    responses: { [ALERT_ROUTE]: buildZoneAlert(), [MARK_READ_ROUTE]: null, ...responses },
    services,
  });
}

test("a deep link shows the alert's title, time, source and accuracy", async () => {
  await openAlertLink();

  expect(screen.getByRole('heading', { name: 'Mai entered School' })).toBeOnTheScreen();
  expect(screen.getByText('Today at 10:24')).toBeOnTheScreen();
  expect(screen.getByText('GPS · within 25 m')).toBeOnTheScreen();
});

test("the map shows the alert's location and zone", async () => {
  await openAlertLink({
    responses: { 'GET /v1/devices/*/zones': { items: [buildZone({ ...POSITION, radiusM: 300 })] } },
  });

  expect(getMarkerCoordinates('Where Mai was at 10:24')).toEqual(POSITION);
  expect(getCircles()).toContainEqual({ ...POSITION, radiusM: 300 });
});

test('a phone without a map shows the coordinates', async () => {
  await openAlertLink({ services: { map: null } });

  expect(screen.getByText('10.77000, 106.70000')).toBeOnTheScreen();
});

test('an alert without a location offers the live map but no Directions', async () => {
  await openAlertLink({ responses: { [ALERT_ROUTE]: buildAlert('watch_removed', { location: null }) } });

  expect(screen.getByRole('button', { name: 'Live map' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
});

test("Directions leads to the alert's location", async () => {
  const { services, user } = await openAlertLink();

  await user.press(screen.getByRole('button', { name: 'Directions' }));

  expect(services.externalApps.openDirections).toHaveBeenCalledWith(expect.objectContaining(POSITION));
});

test('opening an unread alert marks it as read', async () => {
  const { server } = await openAlertLink();

  expect(server.getRequests(MARK_READ_ROUTE)).toHaveLength(1);
});

test('opening a read alert does not mark it again', async () => {
  const { server } = await openAlertLink({ responses: { [ALERT_ROUTE]: buildZoneAlert({ readBy: [USER_ID] }) } });

  expect(server.getRequests(MARK_READ_ROUTE)).toHaveLength(0);
});

test('a listed alert opens while the server is unreachable', async () => {
  const { server, user } = await renderApp({
    url: '/alerts',
    responses: { 'GET /v1/alerts': { items: [buildZoneAlert()], nextCursor: null } },
  });
  server.isReachable = false;

  await user.press(screen.getByText('Mai entered School'));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Mai entered School' })).toBeOnTheScreen();
});

test.each(['not_found', 'invalid_input'] as const)('the error %s is shown as a missing alert', async (code) => {
  await openAlertLink({ responses: { [ALERT_ROUTE]: respondWithError(code) } });

  expect(screen.getByText('This alert is no longer here')).toBeOnTheScreen();
});
