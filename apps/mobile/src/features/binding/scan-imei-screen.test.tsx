import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { createFakePermission } from '../../../test/fake-permission';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import type { QrScannerViewProps } from '../../platform/qr-scanner';

const IMEI = '861247000000175';

async function renderScanner(permission = createFakePermission()) {
  const CameraView = (_props: QrScannerViewProps) => null;
  const app = await renderApp({
    url: '/bind',
    services: { qrScanner: { permission, View: CameraView } },
  });
  await pressButton('Scan QR code');
  return { ...app, getCamera: () => screen.UNSAFE_queryByType(CameraView)?.props };
}

test('a scanned IMEI leads to the next step and stops the camera', async () => {
  const { getCamera } = await renderScanner();

  await act(async () => getCamera().onScan(`https://example.org/bind?imei=${IMEI}`));

  expect(screen.getByText('IMEI ending 0175')).toBeOnTheScreen();
  expect(getCamera()).toBeUndefined();
});

test('scans after the accepted one are ignored', async () => {
  const { getCamera } = await renderScanner();

  await act(async () => [IMEI, '861247000009999'].forEach(getCamera().onScan));

  expect(screen.getByText('IMEI ending 0175')).toBeOnTheScreen();
});

test.each([
  { qrText: 'https://example.org', expectedMessage: /isn't the watch's code/ },
  { qrText: `${IMEI},861247000009999`, expectedMessage: /more than one IMEI/ },
])('the code "$qrText" is refused with its reason', async ({ qrText, expectedMessage }) => {
  const { getCamera } = await renderScanner();

  act(() => getCamera().onScan(qrText));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a permission that is granted at the prompt starts the camera without another step', async () => {
  const { getCamera } = await renderScanner(createFakePermission('requestable'));

  expect(getCamera()).toBeDefined();
});

test('a dismissed prompt can be opened again', async () => {
  const permission = createFakePermission('requestable');
  permission.request.mockResolvedValueOnce('requestable');
  const { getCamera } = await renderScanner(permission);
  expect(getCamera()).toBeUndefined();

  await pressButton('Allow camera');

  expect(getCamera()).toBeDefined();
});

test("a blocked permission links to the phone's settings", async () => {
  const { services } = await renderScanner(createFakePermission('blocked'));

  await pressButton('Open Settings');

  expect(services.externalApps.openSettings).toHaveBeenCalled();
});

test('a blocked permission still lets the IMEI be typed', async () => {
  await renderScanner(createFakePermission('blocked'));

  await pressButton('Type the IMEI');

  expect(screen.getByLabelText('IMEI')).toBeEnabled();
});

test('Try again restarts the camera after an error', async () => {
  const { getCamera } = await renderScanner();
  act(() => getCamera().onCameraError());

  await pressButton('Try again');

  expect(getCamera()).toBeDefined();
});
