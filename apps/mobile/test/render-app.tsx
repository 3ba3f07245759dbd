import path from 'node:path';
import { screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../src/app-providers';
import type { PlatformServices } from '../src/platform/platform-services';
import { writeStoredSession } from '../src/store/session-storage';
import { advanceTime } from './advance-time';
import { buildDefaultResponses } from './default-responses';
import { NOW, USER_ID } from './factories';
import { FakeServer, type FakeResponse } from './fake-server';
import { createFakeServices, SERVER_URL } from './fake-services';

export const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');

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

  async function startApp(initialUrl: string) {
    renderRouter(ROUTES_DIRECTORY, {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    await advanceTime();
  }

  /** Kills the app and, after `downtimeMs`, starts it with a new store on the same storage and server. */
  async function restartApp({ url: restartUrl = url, downtimeMs = 0 } = {}) {
    const restartTimeMs = Date.now() + downtimeMs;
    screen.unmount();
    jest.clearAllTimers();
    jest.setSystemTime(restartTimeMs);
    await startApp(restartUrl);
  }

  await startApp(url);
  return { server, services, restartApp, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}
