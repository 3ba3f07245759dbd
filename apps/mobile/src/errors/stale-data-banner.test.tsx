import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../test/advance-time';
import { buildDevice } from '../../test/factories';
import { deferResponse, respondWithError, withholdResponse } from '../../test/fake-server';
import { renderApp } from '../../test/render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

const DEVICES_ROUTE = 'GET /v1/devices';

async function resumeAfter({ services }: App, backgroundDurationMs: number) {
  await services.foregroundMonitor.setValue(false);
  jest.setSystemTime(Date.now() + backgroundDurationMs);
  await advanceTime(5 * SECOND_MS);
  await services.foregroundMonitor.setValue(true);
}

async function resumeWithPendingRefetch(app: App, backgroundDurationMs: number) {
  app.server.setResponse(DEVICES_ROUTE, withholdResponse);
  await resumeAfter(app, backgroundDurationMs);
}

test("a slow refetch after a resume shows the data's age", async () => {
  await resumeWithPendingRefetch(await renderApp(), 3 * HOUR_MS);

  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText('Updating · last updated 3 h ago')).toBeOnTheScreen();
});

test('the responses to other requests do not reduce the age', async () => {
  const app = await renderApp();
  await resumeWithPendingRefetch(app, 3 * HOUR_MS);

  await app.services.networkMonitor.setValue(false);

  expect(screen.getByText('Offline · last updated 3 h ago')).toBeOnTheScreen();
});

test('a second reconnection does not reduce the age', async () => {
  const app = await renderApp();
  await resumeWithPendingRefetch(app, 3 * HOUR_MS);

  await resumeAfter(app, HOUR_MS);
  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText('Updating · last updated 4 h ago')).toBeOnTheScreen();
});

test('a response that arrives after a resume is as old as its request', async () => {
  const app = await renderApp();
  const sendResponse = deferResponse(app.server, DEVICES_ROUTE);
  await resumeAfter(app, 0);
  await resumeAfter(app, 3 * HOUR_MS);

  await sendResponse({ items: [buildDevice()] });
  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText('Updating · last updated 3 h ago')).toBeOnTheScreen();
});

test('the age counts from the end of the socket connection, not from the request', async () => {
  const app = await renderApp();
  await advanceTime(5 * MINUTE_MS);
  await resumeWithPendingRefetch(app, 10 * MINUTE_MS);

  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText('Updating · last updated 10 min ago')).toBeOnTheScreen();
});

test('an open socket does not reduce the age of data whose refetch has failed', async () => {
  const app = await renderApp();
  app.server.setResponse(DEVICES_ROUTE, respondWithError('internal_error'));
  await resumeAfter(app, 0);
  await advanceTime(5 * MINUTE_MS);

  await app.services.networkMonitor.setValue(false);

  expect(screen.getByText('Offline · last updated 5 min ago')).toBeOnTheScreen();
});

test('no banner shows in the first 2 seconds after a resume', async () => {
  await resumeWithPendingRefetch(await renderApp(), 3 * HOUR_MS);

  await advanceTime(2 * SECOND_MS - 1);

  expect(screen.queryByText(/last updated/)).toBeNull();
});

test('a slow refetch of data that is less than a minute old shows no banner', async () => {
  await resumeWithPendingRefetch(await renderApp(), 0);

  await advanceTime(10 * SECOND_MS);

  expect(screen.queryByText(/last updated/)).toBeNull();
});

test('the response to the refetch removes the banner', async () => {
  const app = await renderApp();
  const sendResponse = deferResponse(app.server, DEVICES_ROUTE);
  await resumeAfter(app, 3 * HOUR_MS);
  await advanceTime(2 * SECOND_MS);

  await sendResponse({ items: [buildDevice()] });

  expect(screen.queryByText(/last updated/)).toBeNull();
});
