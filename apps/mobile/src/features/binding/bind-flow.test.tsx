import { BIND_TIMEOUT_MS, type Device } from '@family-safety/contract/devices';
import { SECOND_MS } from '@family-safety/contract/time';
import { screen } from 'expo-router/testing-library';
import { advanceTime } from '../../../test/advance-time';
import { buildDevice, buildFamily, buildId, buildInstant, DEVICE_ID } from '../../../test/factories';
import { fakePhotoPicker, PICKED_PHOTO } from '../../../test/fake-photo-picker';
import { respondWithError, withholdResponse } from '../../../test/fake-server';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';

const IMEI = '861247000000175';
const EXPECTED_BODY = { imei: IMEI, childName: 'Mai', birthDate: '2018-04-09', timeZone: 'Asia/Ho_Chi_Minh' };
const PENDING_DEVICE = buildDevice({ bindState: 'pending', bindExpiresAt: buildInstant(BIND_TIMEOUT_MS) });
const FAILED_DEVICE = buildDevice({ id: buildId(1), bindState: 'failed', bindFailureReason: 'timeout' });
const BIND_ROUTE = 'POST /v1/devices';
const PHOTO_ROUTE = `PUT /v1/devices/${PENDING_DEVICE.id}/photo`;

function renderFlow({ url = '/bind', responses, services }: RenderAppOptions = {}) {
  return renderApp({
    url,
    responses: {
      'GET /v1/devices': { items: [] },
      [BIND_ROUTE]: PENDING_DEVICE,
      [PHOTO_ROUTE]: PENDING_DEVICE,
      'DELETE /v1/devices/*': null,
      ...responses,
    },
    services: { photoPicker: fakePhotoPicker, ...services },
  });
}

function renderStatus(device: Device) {
  return renderFlow({ url: `/bind/${device.id}`, responses: { 'GET /v1/devices': { items: [device] } } });
}

async function enterDetails(typedImei = IMEI) {
  await fillField('IMEI', typedImei);
  await pressButton('Continue');
  await fillField('Name', 'Mai');
  await pressButton(/^Birth date/);
  await fillField('Birth date picker', '2018-04-09');
}

describe('entering the details', () => {
  test('a 14-digit IMEI is refused on the first step', async () => {
    await renderFlow();

    await fillField('IMEI', IMEI.slice(1));
    await pressButton('Continue');

    expect(screen.getByText('IMEI must be 15 digits')).toBeOnTheScreen();
    expect(screen).toHavePathname('/bind');
  });

  test('an IMEI that was corrected after an error leads to the second step', async () => {
    await renderFlow();
    await pressButton('Continue');

    await fillField('IMEI', IMEI);
    await pressButton('Continue');

    expect(screen.getByText('Who wears this watch?')).toBeOnTheScreen();
  });

  test("the request has the IMEI without separators, and the phone's time zone", async () => {
    const { server } = await renderFlow();
    await enterDetails(' 86-124700 000017-5');

    await pressButton('Send to watch');

    expect(server.getRequests(BIND_ROUTE)).toMatchObject([{ body: EXPECTED_BODY }]);
  });

  test('going back a step keeps the input', async () => {
    await renderFlow();
    await enterDetails();

    await pressButton('Back');
    await pressButton('Continue');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mai');
  });

  test('leaving with unsent input asks first', async () => {
    await renderFlow();
    await fillField('IMEI', '8612');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('an IMEI that is already bound returns to the first step with the reason', async () => {
    await renderFlow({ responses: { [BIND_ROUTE]: respondWithError('imei_already_bound') } });
    await enterDetails();

    await pressButton('Send to watch');

    expect(screen.getByText(/already belongs to a family/)).toBeOnTheScreen();
    expect(screen.getByLabelText('IMEI')).toHaveDisplayValue(IMEI);
  });

  test('going back from a sent request leads to Home', async () => {
    await renderFlow();
    await enterDetails();
    await pressButton('Send to watch');

    await pressButton('Back');

    expect(screen.getByText("Adding Mai's watch")).toBeOnTheScreen();
  });

  test('a failed photo upload is shown, and Retry sends the same photo', async () => {
    const { server } = await renderFlow({ responses: { [PHOTO_ROUTE]: respondWithError('internal_error') } });
    server.setResponse('GET /v1/devices', { items: [PENDING_DEVICE] });
    await enterDetails();
    await pressButton('Add a photo');
    await pressButton('Send to watch');

    await pressButton('Retry');

    expect(screen.getByText(/The photo wasn't saved/)).toBeOnTheScreen();
    expect(server.getRequests(PHOTO_ROUTE).map(({ body }) => body)).toEqual([PICKED_PHOTO.bytes, PICKED_PHOTO.bytes]);
  });

  test('a member who follows a link is returned to Home', async () => {
    await renderFlow({ responses: { 'GET /v1/family': buildFamily({ role: 'member' }) } });

    expect(screen).toHavePathname('/');
  });
});

describe('a pending request', () => {
  test('counts down', async () => {
    await renderStatus(PENDING_DEVICE);

    await advanceTime(2 * SECOND_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('1:58 left');
  });

  test('Cancel deletes it and returns to Home', async () => {
    const { server } = await renderStatus(PENDING_DEVICE);

    await pressButton('Cancel');

    expect(server.getRequests(`DELETE /v1/devices/${PENDING_DEVICE.id}`)).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });

  test.each([
    { bindState: 'bound', bindFailureReason: null, expectedTitle: "Mai's watch is ready" },
    { bindState: 'failed', bindFailureReason: 'declined', expectedTitle: 'Declined on the watch' },
    { bindState: 'failed', bindFailureReason: 'conflict', expectedTitle: 'Two watches have this IMEI' },
    { bindState: 'failed', bindFailureReason: 'timeout', expectedTitle: "The watch didn't answer" },
  ] as const)('can end with "$expectedTitle"', async ({ expectedTitle, ...outcome }) => {
    const { server } = await renderStatus(PENDING_DEVICE);

    await server.emitEvent({ type: 'device_updated', device: buildDevice(outcome) });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('the next steps of a bound watch', () => {
  test.each([
    ['Add an SOS contact', `/devices/${DEVICE_ID}/contacts/new`],
    ['Add a safe zone', `/devices/${DEVICE_ID}/zones/new`],
  ])('"%s" opens its form', async (title, expectedPathname) => {
    await renderStatus(buildDevice());

    await pressButton(new RegExp(`^${title}`));

    expect(screen).toHavePathname(expectedPathname);
  });

  test('inviting is marked as done in a family with another member', async () => {
    await renderStatus(buildDevice());

    expect(screen.getByRole('button', { name: /Done$/ })).toHaveAccessibleName('Invite your family, Done');
  });
});

describe('a failed request', () => {
  test('Try again sends the same details and shows the new request', async () => {
    const { server } = await renderStatus(FAILED_DEVICE);

    await pressButton('Try again');

    expect(server.getRequests(BIND_ROUTE)).toMatchObject([{ body: EXPECTED_BODY }]);
    expect(screen.getByText('Waiting for the watch')).toBeOnTheScreen();
  });

  test('Try again keeps a photo that only the server has', async () => {
    const { server } = await renderStatus({ ...FAILED_DEVICE, photoUrl: `/v1/media/${buildId(2)}` });
    const headers = { 'Content-Type': PICKED_PHOTO.contentType };
    server.setResponse('GET /v1/media/*', () => new Response(PICKED_PHOTO.bytes, { headers }));

    await pressButton('Try again');

    expect(server.getRequests(PHOTO_ROUTE).map(({ body }) => body)).toEqual([PICKED_PHOTO.bytes]);
  });

  test('is not reported as missing while Try again replaces it', async () => {
    const { server } = await renderStatus(FAILED_DEVICE);
    server.setResponse(BIND_ROUTE, withholdResponse);
    await pressButton('Try again');

    await server.emitEvent({ type: 'device_removed', deviceId: FAILED_DEVICE.id });

    expect(screen.getByText('Asking the watch')).toBeOnTheScreen();
  });

  test('shows why Try again was refused', async () => {
    const { server } = await renderStatus(FAILED_DEVICE);
    server.setResponse(BIND_ROUTE, respondWithError('imei_already_bound'));

    await pressButton('Try again');

    expect(screen.getByText(/already belongs to a family/)).toBeOnTheScreen();
  });

  test('can be corrected in the form, which has its IMEI', async () => {
    await renderStatus(FAILED_DEVICE);

    await pressButton(/Check Mai's details/);

    expect(screen.getByLabelText('IMEI')).toHaveDisplayValue(IMEI);
  });
});
