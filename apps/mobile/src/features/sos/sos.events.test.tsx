import { screen } from '@testing-library/react-native';
import { buildDevice, buildId, buildInstant, OTHER_USER_ID } from '../../../test/factories';
import { deferResponse } from '../../../test/fake-server';
import { buildSosAlert } from '../../../test/sos-factory';
import { LIST_ROUTE, queryCard, renderWithSos, SOS } from '../../../test/sos-scenarios';

test('a response that predates a new SOS does not stop its siren', async () => {
  const { server, services } = await renderWithSos([]);
  const sendResponse = deferResponse(server, LIST_ROUTE);
  await server.emitEvent({ type: 'authenticated' });
  await server.emitEvent({ type: 'alert_created', alert: SOS });

  await sendResponse({ items: [] });

  expect(services.siren.isPlaying).toBe(true);
});

test("another child's SOS in an ignored response is fetched again", async () => {
  const sibling = buildDevice({ id: buildId(1), childName: 'Bảo' });
  const siblingSos = buildSosAlert({}, { id: buildId(2), deviceId: sibling.id });
  const { server } = await renderWithSos([], { responses: { 'GET /v1/devices': { items: [buildDevice(), sibling] } } });
  const sendResponse = deferResponse(server, LIST_ROUTE);
  await server.emitEvent({ type: 'authenticated' });
  await server.emitEvent({ type: 'alert_created', alert: SOS });

  await sendResponse({ items: [siblingSos] });
  await sendResponse({ items: [siblingSos, SOS] });

  expect(queryCard('Bảo')).toBeOnTheScreen();
});

test('a response that predates the resolution does not bring the card back', async () => {
  const { server } = await renderWithSos([SOS], { url: `/sos/${SOS.id}` });
  const sendResponse = deferResponse(server, `GET /v1/alerts/${SOS.id}`);
  await server.emitEvent({ type: 'authenticated' });
  const resolution = { outcome: 'safe', userId: OTHER_USER_ID, resolvedAt: buildInstant() } as const;
  await server.emitEvent({ type: 'alert_updated', alert: buildSosAlert({ resolution }) });

  await sendResponse(SOS);

  expect(screen.getByRole('heading', { name: 'Mai is safe' })).toBeOnTheScreen();
});
