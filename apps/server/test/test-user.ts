import { randomUUID } from 'node:crypto';
import type { User } from '@family-safety/contract/account';
import { APP_SOCKET_PATH, type AppEvent, type AppEventOfType } from '@family-safety/contract/app-socket';
import type { Challenge, Session } from '@family-safety/contract/auth';
import { findOrInsertUser } from '../src/features/account/account.queries';
import { signSessionToken } from '../src/features/auth/session-token';
import { insertSession } from '../src/features/auth/sessions.queries';
import { ApiClient } from './api-client';
import { openRawSocket, type RawSocket } from './raw-socket';
import { TEST_SECRET_KEY, type TestServer } from './test-server';

export interface TestAppSocket extends RawSocket<AppEvent> {
  takeEvent<Type extends AppEvent['type']>(
    type: Type,
    isMatch?: (event: AppEventOfType<Type>) => boolean,
  ): Promise<AppEventOfType<Type>>;
}

/** A signed-in user, who calls the API and opens sockets as the app does. */
export class TestUser extends ApiClient {
  declare readonly token: string;
  readonly user: User;

  constructor(serverUrl: string, { token, user }: Session) {
    super(serverUrl, token);
    this.user = user;
  }

  async openSocket(): Promise<TestAppSocket> {
    const rawSocket = await openRawSocket<AppEvent>(this.serverUrl + APP_SOCKET_PATH);
    const appSocket: TestAppSocket = {
      ...rawSocket,
      takeEvent: <Type>(type: Type, isMatch: (event: AppEventOfType<Type>) => boolean = () => true) =>
        rawSocket.received.take(
          (event): event is AppEventOfType<Type> => event.type === type && isMatch(event as AppEventOfType<Type>),
        ),
    };
    appSocket.sendFrame({ type: 'authenticate', token: this.token });
    await appSocket.takeEvent('authenticated');
    return appSocket;
  }
}

export function generateEmailAddress(): string {
  return `parent+${randomUUID()}@example.org`;
}

/** Stores a user and a session directly, which takes a tenth of the queries of `signIn`. */
export async function createUser({ url, database, clock }: TestServer, displayName: string): Promise<TestUser> {
  const user = await findOrInsertUser(database, {
    authId: generateEmailAddress(),
    displayName,
    createdAt: clock.now(),
  });
  const sessionId = await insertSession(database, { userId: user.id }, clock.now());
  return new TestUser(url, { user, token: await signSessionToken(TEST_SECRET_KEY, { userId: user.id, sessionId }) });
}

export async function signIn(
  server: Pick<TestServer, 'url' | 'mailer'>,
  emailAddress = generateEmailAddress(),
  phoneName?: string,
): Promise<TestUser> {
  const client = new ApiClient(server.url);
  const { challengeId } = await client.post<Challenge>('/v1/auth/codes', { identifier: emailAddress });
  const session = await client.post<Session>('/v1/auth/sessions', {
    challengeId,
    code: server.mailer.getLatestCode(emailAddress),
    phoneName,
  });
  return new TestUser(server.url, session);
}
