import type { Device } from '@family-safety/contract/devices';
import { MINUTE_MS } from '@family-safety/contract/time';
import { screen } from 'expo-router/testing-library';
import { buildDevice, buildId, buildInstant, DEVICE_ID } from '../../../test/factories';
import { respondWithError } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';

const SIM_NUMBER = '+84901234567';
const CODE_ROUTE = `POST /v1/devices/${DEVICE_ID}/bind-code`;
const GATEWAY_RESPONSES = {
  'GET /v1/watch-gateways': { items: [{ protocol: 'setracker', host: 'family.example.org', port: 8001 }] },
};
const REQUEST = buildDevice({
  protocol: 'setracker',
  simNumber: SIM_NUMBER,
  bindState: 'pending',
  bindExpiresAt: buildInstant(15 * MINUTE_MS),
});

function renderRequest(overrides: Partial<Device> = {}) {
  return renderApp({
    url: `/bind/${DEVICE_ID}`,
    responses: { ...GATEWAY_RESPONSES, 'GET /v1/devices': { items: [{ ...REQUEST, ...overrides }] } },
  });
}

async function openSimStep(url: string) {
  const app = await renderApp({
    url,
    responses: {
      ...GATEWAY_RESPONSES,
      'POST /v1/devices': { ...REQUEST, id: buildId(1) },
      'POST /v1/devices/*/replacements': { ...REQUEST, id: buildId(1), replacesDeviceId: DEVICE_ID },
    },
  });
  await pressButton(/^SeTracker watch/);
  await pressButton('I understand');
  await fillField('IMEI', REQUEST.imei);
  await pressButton('Continue');
  return app;
}

function getNewPassword() {
  return /\d{6}/.exec(screen.getByText(/^Write down the new password/).props.children)![0];
}

test('choosing a SeTracker watch warns that its connection is not encrypted', async () => {
  await renderApp({ url: '/bind', responses: GATEWAY_RESPONSES });

  await pressButton(/^SeTracker watch/);

  expect(screen.getByRole('heading', { name: 'This watch is not encrypted' })).toBeOnTheScreen();
});

test('the SIM number is required', async () => {
  await openSimStep('/bind');

  await pressButton('Continue');

  expect(screen.getByText(/^Enter a full phone number/)).toBeOnTheScreen();
});

test('the request has the protocol, and the SIM number in E.164 format', async () => {
  const { server } = await openSimStep('/bind');
  await fillField('SIM number', '+84 90-123 4567');
  await pressButton('Continue');
  await fillField('Name', 'Mai');
  await pressButton(/^Birth date/);
  await fillField('Birth date picker', '2018-04-09');

  await pressButton('Continue');

  expect(server.getRequests('POST /v1/devices')).toMatchObject([
    { body: { protocol: 'setracker', simNumber: SIM_NUMBER } },
  ]);
});

test('a replacement whose IMEI is refused returns from the SIM number to the IMEI', async () => {
  const { server } = await openSimStep(`/bind?deviceId=${DEVICE_ID}`);
  server.setResponse('POST /v1/devices/*/replacements', respondWithError('imei_already_bound'));
  await fillField('SIM number', SIM_NUMBER);

  await pressButton('Continue');

  expect(screen).toHavePathname('/bind/imei');
  expect(screen.getByText(/already belongs to a family/)).toBeOnTheScreen();
});

test('the two texts set the new password, and then the server address with that password', async () => {
  const { services } = await renderRequest();
  await fillField('Current password', '523 681');

  await pressButton('Send text 1');
  await pressButton('Send text 2');

  expect(jest.mocked(services.externalApps.sendSms).mock.calls).toEqual([
    [SIM_NUMBER, `pw,523681,pw,${getNewPassword()}#`],
    [SIM_NUMBER, `pw,${getNewPassword()},ip,family.example.org,8001#`],
  ]);
});

test('a current password that is not 6 digits cannot be sent', async () => {
  await renderRequest();

  await fillField('Current password', '1,ip#');

  expect(screen.getByRole('button', { name: 'Send text 1' })).toBeDisabled();
});

test('the new password is the same after a restart', async () => {
  const { restartApp } = await renderRequest();
  const expectedPassword = getNewPassword();

  await restartApp();

  expect(getNewPassword()).toBe(expectedPassword);
});

test('a phone without a messaging app shows the number to text', async () => {
  const { services } = await renderRequest();
  jest.mocked(services.externalApps.sendSms).mockRejectedValue(new Error('No application handles sms:'));

  await pressButton('Send text 1');

  expect(screen.getByText(/Send this text to \+84 901 234 567 yourself/)).toBeOnTheScreen();
});

test('the sixth digit submits the code', async () => {
  const { server } = await renderRequest({ isBindCodeSent: true });
  server.setResponse(CODE_ROUTE, buildDevice());
  server.setResponse('GET /v1/devices', { items: [buildDevice()] });

  await fillField('6-digit code', '482 913');

  expect(server.getRequests(CODE_ROUTE)).toMatchObject([{ body: { code: '482913' } }]);
  expect(screen.getByText("Mai's watch is ready")).toBeOnTheScreen();
});

test('a wrong code is cleared, with the reason', async () => {
  const { server } = await renderRequest({ isBindCodeSent: true });
  server.setResponse(CODE_ROUTE, respondWithError('bind_code_incorrect'));

  await fillField('6-digit code', '000000');

  expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});
