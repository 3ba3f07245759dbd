import { screen } from '@testing-library/react-native';
import { buildDevice } from '../../../test/factories';
import { deferResponse } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';

test("a response that predates a watch's events does not revert them", async () => {
  const { server } = await renderApp();
  const sendResponse = deferResponse(server, 'GET /v1/devices');
  await server.emitEvent({ type: 'authenticated' });
  await server.emitEvent({ type: 'device_updated', device: buildDevice({ batteryPct: 42 }) });
  await server.emitEvent({ type: 'device_updated', device: buildDevice({ batteryPct: 41 }) });

  await sendResponse({ items: [buildDevice({ batteryPct: 62 })] });

  expect(screen.getByText('41%')).toBeOnTheScreen();
});
