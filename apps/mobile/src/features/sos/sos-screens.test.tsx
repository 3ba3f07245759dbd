import { SECOND_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildId, buildInstant, buildLocation, OTHER_USER_ID } from '../../../test/factories';
import { getMarkerCoordinates } from '../../../test/fake-map';
import { respondWithError, withholdResponse } from '../../../test/fake-server';
import { buildSosAlert } from '../../../test/sos-factory';
import { LIST_ROUTE, OPENED_SOS, OPENING_ROUTE, queryCard, renderWithSos, SOS } from '../../../test/sos-scenarios';
import { pressButton } from '../../../test/user-actions';
import { AUTOMATIC_RETRY_DELAY_MS } from '../../errors/use-automatic-retry';
import { OPENING_RETRY_INTERVAL_MS } from './use-sos-openings';

const RESOLVED_SOS = buildSosAlert({
  resolution: { outcome: 'safe', userId: OTHER_USER_ID, resolvedAt: buildInstant() },
});

const RESPONSE_ROUTE = `POST /v1/alerts/${SOS.id}/responses`;
const RESOLUTION_ROUTE = `POST /v1/alerts/${SOS.id}/resolution`;

test('a new SOS shows the card and plays the siren, which does not count as opening it', async () => {
  const { server, services } = await renderWithSos([]);

  await server.emitEvent({ type: 'alert_created', alert: SOS });

  expect(queryCard()).toBeOnTheScreen();
  expect(services.siren.isPlaying).toBe(true);
  expect(server.getRequests(OPENING_ROUTE)).toEqual([]);
});

test('the app starts with the card of an SOS that only another member has opened', async () => {
  await renderWithSos([buildSosAlert({ openedBy: [OTHER_USER_ID] })]);

  expect(queryCard()).toBeOnTheScreen();
  expect(screen.getByText('Grandma has seen this')).toBeOnTheScreen();
});

test('a failed request for the unresolved SOS is repeated', async () => {
  const { server } = await renderWithSos([], { responses: { [LIST_ROUTE]: respondWithError('internal_error') } });
  server.setResponse(LIST_ROUTE, { items: [SOS] });

  await advanceTime(AUTOMATIC_RETRY_DELAY_MS);

  expect(queryCard()).toBeOnTheScreen();
});

test('the card shows although the list of watches has failed to load', async () => {
  await renderWithSos([SOS], { responses: { 'GET /v1/devices': respondWithError('internal_error') } });

  expect(queryCard('Your child')).toBeOnTheScreen();
});

test('Close stops the siren', async () => {
  const { services } = await renderWithSos();

  await pressButton('Close');

  expect(services.siren.isPlaying).toBe(false);
});

test('Close leaves a banner that brings the card back', async () => {
  await renderWithSos();

  await pressButton('Close');
  await pressButton('Open the SOS from Mai. Not resolved yet');

  expect(queryCard()).toBeOnTheScreen();
});

test('the banner of an unresolved SOS is also on a screen outside the tabs', async () => {
  await renderWithSos([SOS], { url: '/settings/profile' });

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Open the SOS from Mai. Not resolved yet' })).toBeOnTheScreen();
});

test('a failed opening is sent again until the server has recorded it', async () => {
  const { server } = await renderWithSos([SOS], { responses: { [OPENING_ROUTE]: respondWithError('internal_error') } });
  await pressButton('Close');
  server.setResponse(OPENING_ROUTE, OPENED_SOS);

  await advanceTime(OPENING_RETRY_INTERVAL_MS);
  await advanceTime(OPENING_RETRY_INTERVAL_MS);

  expect(server.getRequests(OPENING_ROUTE).map(({ body }) => body)).toEqual([{ pressCount: 1 }, { pressCount: 1 }]);
  expect(queryCard()).toBeNull();
});

test('a new press brings back a closed card', async () => {
  const { server } = await renderWithSos();
  await pressButton('Close');

  await server.emitEvent({ type: 'alert_updated', alert: buildSosAlert({ pressCount: 2 }) });

  expect(screen.getByText('Pressed 2 times, last at 10:24 · just now')).toBeOnTheScreen();
});

test('following a link to an SOS opens it', async () => {
  const { server, services } = await renderWithSos([SOS], { url: `/sos/${SOS.id}` });

  await server.emitEvent({ type: 'alert_updated', alert: OPENED_SOS });

  expect(queryCard()).toBeOnTheScreen();
  expect(server.getRequests(OPENING_ROUTE)).toHaveLength(1);
  expect(services.siren.isPlaying).toBe(false);
});

test("a card that the user has touched yields to a tapped notification's screen", async () => {
  const { services } = await renderWithSos([SOS], { responses: { [RESPONSE_ROUTE]: withholdResponse } });
  await pressButton("I'm on it");

  await services.pushNotifications.tapPush({ type: 'chat', deviceId: SOS.deviceId });

  expect(screen.getByRole('heading', { name: 'Mai and family' })).toBeOnTheScreen();
});

test('a link to a resolved SOS shows its outcome', async () => {
  await renderWithSos([], { url: `/sos/${SOS.id}`, responses: { [`GET /v1/alerts/${SOS.id}`]: RESOLVED_SOS } });

  expect(screen.getByRole('heading', { name: 'Mai is safe' })).toBeOnTheScreen();
  expect(screen.getByText('Resolved by Grandma')).toBeOnTheScreen();
});

test('the map follows a newer location', async () => {
  const { server } = await renderWithSos();
  const lastLocation = buildLocation({ lat: 10.78, lng: 106.71, recordedAt: buildInstant(SECOND_MS) });

  await server.emitEvent({ type: 'device_updated', device: buildDevice({ lastLocation }) });

  expect(getMarkerCoordinates('Mai on the SOS map')).toEqual({ lat: 10.78, lng: 106.71 });
});

test('without a map, the card gives the coordinates and directions to them', async () => {
  const { services } = await renderWithSos([SOS], { services: { map: null } });

  await pressButton('Directions');

  expect(screen.getByText('10.77000, 106.70000')).toBeOnTheScreen();
  expect(services.externalApps.openDirections).toHaveBeenCalledWith({ lat: 10.77, lng: 106.7 });
});

test('a failed "I\'m on it" is shown, so that nobody relies on it', async () => {
  const { server } = await renderWithSos([OPENED_SOS], { url: `/sos/${SOS.id}` });
  server.setResponse(RESPONSE_ROUTE, () => new Response(null, { status: 503 }));

  await pressButton("I'm on it");

  expect(screen.getByText("We couldn't tell your family", { includeHiddenElements: true })).toBeOnTheScreen();
});

test('once someone is on it, Resolve sends the chosen outcome', async () => {
  const { server } = await renderWithSos([buildSosAlert({ respondedBy: [OTHER_USER_ID] })]);
  server.setResponse(RESOLUTION_ROUTE, RESOLVED_SOS);

  await pressButton('Resolve');
  await pressButton('It was a false alarm');

  expect(server.getRequests(RESOLUTION_ROUTE)).toMatchObject([{ body: { outcome: 'false_alarm' } }]);
});

test("another member's resolution replaces the card with a toast", async () => {
  const { server } = await renderWithSos();

  await server.emitEvent({ type: 'alert_updated', alert: RESOLVED_SOS });

  expect(queryCard()).toBeNull();
  expect(screen.getByRole('button', { name: 'Mai is safe, Resolved by Grandma' })).toBeOnTheScreen();
});

test("closing one child's card shows the other child's", async () => {
  const sibling = buildDevice({ id: buildId(1), childName: 'Bảo' });
  await renderWithSos([SOS, buildSosAlert({}, { id: buildId(2), deviceId: sibling.id })], {
    responses: { 'GET /v1/devices': { items: [buildDevice(), sibling] } },
  });

  await pressButton('Close');

  expect(queryCard('Bảo')).toBeOnTheScreen();
});
