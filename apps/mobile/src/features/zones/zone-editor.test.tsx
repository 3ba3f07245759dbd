import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildFamily, buildLocation, buildZone, DEVICE_ID, ZONE_ID } from '../../../test/factories';
import { dragMarker, getCameraCenter, getCircles, getMarkerCoordinates, pressMap } from '../../../test/fake-map';
import { respondWithError } from '../../../test/fake-server';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';

const ZONES_URL = `/devices/${DEVICE_ID}/zones`;
const LIST_ROUTE = `GET /v1${ZONES_URL}`;
const CREATE_ROUTE = `POST /v1${ZONES_URL}`;
const UPDATE_ROUTE = `PATCH /v1${ZONES_URL}/${ZONE_ID}`;
const DELETE_ROUTE = `DELETE /v1${ZONES_URL}/${ZONE_ID}`;
const CHILD_POSITION = { lat: 10.77, lng: 106.7 };
const SCHOOL_POSITION = { lat: 10.76341, lng: 106.70023 };
const PARK_POSITION = { lat: 10.77297, lng: 106.70038 };
const SCHOOL = buildZone({ ...SCHOOL_POSITION, radiusM: 150 });
const NO_LOCATION_RESPONSES = { 'GET /v1/devices': { items: [buildDevice({ lastLocation: null })] } };

/** Opens the editor from the list, with the button named `buttonName`. */
async function openEditor(buttonName: 'Add a zone' | 'School', { responses, services }: RenderAppOptions = {}) {
  const app = await renderApp({
    url: ZONES_URL,
    responses: {
      [LIST_ROUTE]: { items: [SCHOOL] },
      [CREATE_ROUTE]: SCHOOL,
      [UPDATE_ROUTE]: SCHOOL,
      [DELETE_ROUTE]: null,
      ...responses,
    },
    services,
  });
  await pressButton(buttonName);
  return app;
}

describe('a new zone', () => {
  test("a name alone creates a zone at the child's location", async () => {
    const { server } = await openEditor('Add a zone');

    await fillField('Zone name', 'Home');
    await pressButton('Save zone');

    expect(server.getRequests(CREATE_ROUTE)).toMatchObject([
      { body: { name: 'Home', icon: 'home', ...CHILD_POSITION, radiusM: 150, alertEnter: true, alertExit: true } },
    ]);
  });

  test('a retry sends the same id', async () => {
    const { server } = await openEditor('Add a zone', {
      responses: { [CREATE_ROUTE]: respondWithError('internal_error') },
    });
    await fillField('Zone name', 'Home');
    await pressButton('Save zone');

    await pressButton('Save zone');

    const [firstId, secondId] = server.getRequests(CREATE_ROUTE).map(({ body }) => body.id);
    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
  });

  test('the pin does not follow a child who moves', async () => {
    const { server } = await openEditor('Add a zone');

    await server.emitEvent({
      type: 'device_updated',
      device: buildDevice({ lastLocation: buildLocation(PARK_POSITION) }),
    });

    expect(getMarkerCoordinates('Zone pin')).toEqual(CHILD_POSITION);
  });

  test('a chosen icon no longer follows the name', async () => {
    const { user } = await openEditor('Add a zone');
    await pressButton('Icon, Other');
    await user.press(screen.getByRole('radio', { name: 'Sport' }));

    await fillField('Zone name', 'School');

    expect(screen.getByRole('button', { name: 'Icon, Sport' })).toBeOnTheScreen();
  });

  test('without a location, a center has to be chosen', async () => {
    const { server } = await openEditor('Add a zone', { responses: NO_LOCATION_RESPONSES });

    await fillField('Zone name', 'Home');
    await pressButton('Save zone');

    expect(screen.getByText('Choose where this zone is')).toBeOnTheScreen();
    expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  test('without a location, the map starts at an existing zone', async () => {
    await openEditor('Add a zone', { responses: NO_LOCATION_RESPONSES });

    expect(getCameraCenter('Map of the zone').lat).toBeCloseTo(SCHOOL_POSITION.lat, 5);
  });
});

describe('the center', () => {
  test('dragging the pin moves the zone', async () => {
    const { server } = await openEditor('School');

    await dragMarker('Zone pin', PARK_POSITION);
    await pressButton('Save zone');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: PARK_POSITION }]);
  });

  test('a press on the map moves the pin', async () => {
    await openEditor('School');

    await pressMap('Map of the zone', PARK_POSITION);

    expect(getMarkerCoordinates('Zone pin')).toEqual(PARK_POSITION);
  });

  test("the pin can be moved to the child's location", async () => {
    await openEditor('School');
    await pressButton(/Coordinates/);

    await pressButton("Use Mai's location");

    expect(getMarkerCoordinates('Zone pin')).toEqual(CHILD_POSITION);
  });

  test('a phone without a map saves typed coordinates', async () => {
    const { server } = await openEditor('School', { services: { map: null } });

    await fillField('Coordinates', '10.77297° N, 106.70038° E');
    await pressButton('Save zone');

    expect(server.getRequests(UPDATE_ROUTE)).toMatchObject([{ body: PARK_POSITION }]);
  });
});

describe('the radius', () => {
  test('a typed radius resizes the circle', async () => {
    await openEditor('School');

    await fillField('Radius in metres', '1,500');

    expect(getCircles()).toEqual([{ ...SCHOOL_POSITION, radiusM: 1500 }]);
  });

  test('a hint advises a radius wider than the grounds', async () => {
    await openEditor('School');

    expect(screen.getByText(/wider than the grounds/)).toBeOnTheScreen();
  });

  test('50 m is refused without a request', async () => {
    const { server } = await openEditor('School');

    await fillField('Radius in metres', '50');
    await pressButton('Save zone');

    expect(screen.getByText('Choose a radius of 100–2,000 m')).toBeOnTheScreen();
    expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test.each([
    ['increment', '160'],
    ['decrement', '140'],
  ])("a screen reader's %s action moves the slider from 150 to %s", async (actionName, expectedText) => {
    await openEditor('School');

    fireEvent(screen.getByRole('adjustable', { name: 'Radius' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime();

    expect(screen.getByLabelText('Radius in metres')).toHaveDisplayValue(expectedText);
  });
});

describe('leaving the editor', () => {
  test('a save returns to the updated list', async () => {
    const { server } = await openEditor('School');
    server.setResponse(LIST_ROUTE, { items: [buildZone({ name: 'Academy' })] });

    await fillField('Zone name', 'Academy');
    await pressButton('Save zone');

    expect(screen.getByRole('button', { name: /^Academy/ })).toBeOnTheScreen();
  });

  test('a failed save shows its reason and keeps the input', async () => {
    await openEditor('Add a zone', {
      responses: { [CREATE_ROUTE]: respondWithError('zone_limit_reached') },
    });

    await fillField('Zone name', 'Pool');
    await pressButton('Save zone');

    expect(screen.getByText(/already has 10 safe zones/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Zone name')).toHaveDisplayValue('Pool');
  });

  test('Back asks before discarding a moved pin', async () => {
    await openEditor('School');
    await dragMarker('Zone pin', PARK_POSITION);

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a deletion requires confirmation', async () => {
    const { server } = await openEditor('School');

    await pressButton('Delete zone');

    expect(screen.getByText('Delete School?')).toBeOnTheScreen();
    expect(server.getRequests(DELETE_ROUTE)).toEqual([]);
  });

  test('a confirmed deletion returns to the list, despite unsaved changes', async () => {
    const { server } = await openEditor('School');
    await fillField('Zone name', 'Academy');
    server.setResponse(LIST_ROUTE, { items: [] });

    await pressButton('Delete zone');
    await pressButton('Delete');

    expect(server.getRequests(DELETE_ROUTE)).toHaveLength(1);
    expect(screen.getByText('No safe zones yet')).toBeOnTheScreen();
  });

  test("a member's link to the editor leads to Home", async () => {
    await renderApp({ url: `${ZONES_URL}/new`, responses: { 'GET /v1/family': buildFamily({ role: 'member' }) } });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('a link to a deleted zone leads to the list', async () => {
    await renderApp({ url: `${ZONES_URL}/${ZONE_ID}` });

    expect(screen.getByRole('heading', { name: "Mai's safe zones" })).toBeOnTheScreen();
  });
});
