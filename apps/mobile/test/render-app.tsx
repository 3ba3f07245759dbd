import path from 'node:path';
import { userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../src/app-providers';
import type { PlatformServices } from '../src/platform/platform-services';
import { writeStoredSession } from '../src/store/session-storage';
import { advanceTime } from './advance-time';
import { buildDefaultResponses } from './default-responses';
import { NOW, USER_ID } from './factories';
import { FakeServer, type FakeResponse } from './fake-server';
import { createFakeServices, SERVER_URL } from './fake-services';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');

export const SESSION_TOKEN = 'session-token';

export interface RenderAppOptions {
  url?: string;
  isSignedIn?: boolean;
  isServerReachable?: boolean;
  /** Added to `buildDefaultResponses()`. */
  responses?: Record<string, FakeResponse>;
  services?: Partial<PlatformServices>;
}

/** Renders the real routes and store with stand-ins and a fake clock, and waits until the first screen has its data. */
export async function renderApp({
  url = '/',
  isSignedIn = true,
  isServerReachable = true,
  ...options
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: NOW });
  const server = new FakeServer({ ...buildDefaultResponses(), ...options.responses });
  server.isReachable = isServerReachable;
  const services = Object.assign(createFakeServices(server), options.services);
  if (isSignedIn) {
    await writeStoredSession(services.secureStorage, {
      serverUrl: SERVER_URL,
      credentials: { token: SESSION_TOKEN, userId: USER_ID },
    });
  }

  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return { server, services, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}
