import { screen } from '@testing-library/react-native';
import { buildFamily } from '../../test/factories';
import { deferResponse, withholdResponse } from '../../test/fake-server';
import { renderApp } from '../../test/render-app';

const FAMILY_ROUTE = 'GET /v1/family';

test('an invalidated query is refetched while an unrelated request is pending', async () => {
  const { server } = await renderApp({ responses: { 'GET /v1/devices/*/health': withholdResponse } });
  server.setResponse(FAMILY_ROUTE, buildFamily({ name: 'New name' }));

  await server.emitEvent({ type: 'family_updated' });

  expect(screen.getByText('New name')).toBeOnTheScreen();
});

test('a query that is invalidated while in flight is fetched again after its response', async () => {
  const { server } = await renderApp();
  const sendResponse = deferResponse(server, FAMILY_ROUTE);
  await server.emitEvent({ type: 'family_updated' });
  server.setResponse(FAMILY_ROUTE, buildFamily({ name: 'Second name' }));

  await server.emitEvent({ type: 'family_updated' });
  await sendResponse(buildFamily({ name: 'First name' }));

  expect(screen.getByText('Second name')).toBeOnTheScreen();
});
