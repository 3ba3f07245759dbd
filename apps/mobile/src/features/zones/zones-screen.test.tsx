import { HOUR_MS } from '@family-safety/contract/time';
import type { SafeZone } from '@family-safety/contract/zones';
import { screen } from '@testing-library/react-native';
import {
  buildCurrentZone,
  buildDevice,
  buildFamily,
  buildId,
  buildInstant,
  buildLocation,
  buildZone,
  DEVICE_ID,
} from '../../../test/factories';
import { getCircles } from '../../../test/fake-map';
import { respondWithError, withholdResponse } from '../../../test/fake-server';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';

const ZONES_ROUTE = 'GET /v1/devices/*/zones';
const OCCUPIED_ZONE = buildZone({ lastInside: true });

function buildZones(zoneCount: number) {
  return Array.from({ length: zoneCount }, (_, index) => buildZone({ id: buildId(index), name: `Zone ${index}` }));
}

function renderZones(zones: SafeZone[], responses: RenderAppOptions['responses'] = {}) {
  return renderApp({
    url: `/devices/${DEVICE_ID}/zones`,
    responses: { [ZONES_ROUTE]: { items: zones }, ...responses },
  });
}

test('the zones are counted against the limit', async () => {
  await renderZones(buildZones(3));

  expect(screen.getByText('3 of 10')).toBeOnTheScreen();
});

test('the map outlines every zone', async () => {
  await renderZones([buildZone({ id: buildId(1), radiusM: 100 }), buildZone({ id: buildId(2), radiusM: 400 })]);

  expect(getCircles().map((circle) => circle.radiusM)).toEqual([100, 400]);
});

test.each([
  { locationAgeMs: 0, expectedText: 'Mai is here' },
  { locationAgeMs: HOUR_MS, expectedText: 'Mai was here' },
])(
  'the zone around a location aged $locationAgeMs ms reads "$expectedText"',
  async ({ locationAgeMs, expectedText }) => {
    const device = buildDevice({
      lastLocation: buildLocation({ recordedAt: buildInstant(-locationAgeMs) }),
      currentZone: buildCurrentZone(),
    });

    await renderZones([OCCUPIED_ZONE], { 'GET /v1/devices': { items: [device] } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('no zone names a child whose currentZone is null', async () => {
  await renderZones([OCCUPIED_ZONE], { 'GET /v1/devices': { items: [buildDevice({ currentZone: null })] } });

  expect(screen.getByRole('button', { name: 'School, 150 m · Every day' })).toBeOnTheScreen();
});

test('at the limit, the reason replaces the Add button', async () => {
  await renderZones(buildZones(10));

  expect(screen.getByText(/already has 10 safe zones/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a zone' })).toBeNull();
});

test('a member sees the zones with no control but Back', async () => {
  await renderZones([buildZone()], { 'GET /v1/family': buildFamily({ role: 'member' }) });

  expect(screen.getByText('School')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

test('a zone that is added on another phone appears', async () => {
  const { server } = await renderZones([]);
  server.setResponse(ZONES_ROUTE, { items: [buildZone({ name: 'Pool' })] });

  await server.emitEvent({ type: 'zones_updated', deviceId: DEVICE_ID });

  expect(screen.getByText('Pool')).toBeOnTheScreen();
});

test('a skeleton is shown while the zones load', async () => {
  await renderZones([], { [ZONES_ROUTE]: withholdResponse });

  expect(screen.getByRole('progressbar', { name: 'Loading safe zones' })).toBeOnTheScreen();
});

test('Retry loads the zones after a failure', async () => {
  const { server, user } = await renderZones([], { [ZONES_ROUTE]: respondWithError('internal_error') });
  server.setResponse(ZONES_ROUTE, { items: [buildZone()] });

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('School')).toBeOnTheScreen();
});

test('cached zones stay visible offline', async () => {
  const { services } = await renderZones([buildZone()]);

  await services.networkMonitor.setValue(false);

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText('School')).toBeOnTheScreen();
});
