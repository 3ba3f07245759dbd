import { MINUTE_MS } from '@family-safety/contract/time';
import { screen } from 'expo-router/testing-library';
import { buildDevice, buildFamily, buildId, buildInstant, DEVICE_ID } from '../../../test/factories';
import { respondWithError } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';

const NEW_IMEI = '861247000009999';
const UNBIND_ROUTE = `DELETE /v1/devices/${DEVICE_ID}`;
const REPLACEMENT_ROUTE = `POST /v1/devices/${DEVICE_ID}/replacements`;
const REQUEST = buildDevice({
  id: buildId(1),
  imei: NEW_IMEI,
  replacesDeviceId: DEVICE_ID,
  bindState: 'pending',
  bindExpiresAt: buildInstant(MINUTE_MS),
});

async function selectWatch(responses = {}) {
  const app = await renderApp({ url: '/settings', responses });
  await pressButton(/^Mai's watch/);
  return app;
}

function renderRequest(request = REQUEST) {
  const responses = { 'GET /v1/devices': { items: [buildDevice(), request] }, [REPLACEMENT_ROUTE]: REQUEST };
  return renderApp({ url: `/bind/${request.id}`, responses });
}

test("a member's press opens the child's page instead of the actions", async () => {
  await selectWatch({ 'GET /v1/family': buildFamily({ role: 'member' }) });

  expect(screen).toHavePathname(`/devices/${DEVICE_ID}`);
});

test('Unbind says that the records are erased before it sends a request', async () => {
  const { server } = await selectWatch();

  await pressButton(/^Unbind watch/);

  expect(screen.getByText(/^This erases Mai's records for good/)).toBeOnTheScreen();
  expect(server.getRequests(UNBIND_ROUTE)).toEqual([]);
});

test('Unbind says that an offline SeTracker watch keeps its contacts', async () => {
  await selectWatch({ 'GET /v1/devices': { items: [buildDevice({ protocol: 'setracker', online: false })] } });

  await pressButton(/^Unbind watch/);

  expect(screen.getByText(/It will keep your contacts and SOS numbers/)).toBeOnTheScreen();
});

test('a failed Unbind keeps the dialog open, with the reason', async () => {
  await selectWatch({ [UNBIND_ROUTE]: respondWithError('forbidden') });
  await pressButton(/^Unbind watch/);

  await pressButton('Unbind and erase');

  expect(screen.getByText('Only a family admin can do this.')).toBeOnTheScreen();
});

test("Replace sends the new IMEI without asking for the child's details", async () => {
  const { server } = await selectWatch({ [REPLACEMENT_ROUTE]: REQUEST });
  await pressButton(/^Replace watch/);
  await fillField('IMEI', NEW_IMEI);

  await pressButton('Send to watch');

  expect(server.getRequests(REPLACEMENT_ROUTE).map(({ body }) => body)).toEqual([{ imei: NEW_IMEI, protocol: 'json' }]);
  expect(screen.getByText("Confirm on Mai's new watch")).toBeOnTheScreen();
});

test("a replacement completes when the child's device names its request", async () => {
  const { server } = await renderRequest();

  await server.emitEvent({ type: 'device_updated', device: buildDevice({ replacementRequestId: REQUEST.id }) });

  expect(screen.getByText("Mai's new watch is ready")).toBeOnTheScreen();
});

test('a completed replacement leaves Home', async () => {
  const { server } = await renderApp({ responses: { 'GET /v1/devices': { items: [buildDevice(), REQUEST] } } });
  expect(screen.getByText("Adding Mai's new watch")).toBeOnTheScreen();

  await server.emitEvent({ type: 'device_updated', device: buildDevice({ replacementRequestId: REQUEST.id }) });

  expect(screen.queryByText("Adding Mai's new watch")).toBeNull();
});

test('Try again repeats a failed replacement, and adds no second child', async () => {
  const { server } = await renderRequest({ ...REQUEST, id: buildId(2), bindState: 'failed' });

  await pressButton('Try again');

  expect(server.getRequests(REPLACEMENT_ROUTE)).toMatchObject([{ body: { imei: NEW_IMEI } }]);
});
