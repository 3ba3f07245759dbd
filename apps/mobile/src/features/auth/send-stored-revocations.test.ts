import { SECOND_MS } from '@family-safety/contract/time';
import { USER_ID } from '../../../test/factories';
import { FakeServer, respondWithError, stallUntilAborted, type FakeResponse } from '../../../test/fake-server';
import { createFakeServices, SERVER_URL } from '../../../test/fake-services';
import { writeStoredSession } from '../../store/session-storage';
import { sendStoredRevocations } from './send-stored-revocations';

const REVOKE_ROUTE = 'DELETE /v1/auth/sessions/current';

function buildSession(pendingTokens: string[], currentToken?: string) {
  return {
    serverUrl: SERVER_URL,
    credentials: currentToken === undefined ? null : { token: currentToken, userId: USER_ID },
    pendingRevocations: pendingTokens.map((token) => ({ serverUrl: SERVER_URL, token })),
  };
}

async function createScenario({ session = buildSession(['old']), response = null as FakeResponse } = {}) {
  const server = new FakeServer({ [REVOKE_ROUTE]: response });
  const services = createFakeServices(server);
  await writeStoredSession(services.secureStorage, session);
  await services.revocationTask.schedule();
  return { server, services };
}

function listAuthorizations(server: FakeServer) {
  return server.getRequests(REVOKE_ROUTE).map(({ headers }) => headers.get('Authorization'));
}

afterEach(() => jest.useRealTimers());

test('every stored revocation is sent', async () => {
  const { server, services } = await createScenario({ session: buildSession(['first', 'second']) });

  await sendStoredRevocations(services);

  expect(listAuthorizations(server)).toEqual(['Bearer first', 'Bearer second']);
});

test('the current session is never revoked', async () => {
  const { server, services } = await createScenario({ session: buildSession(['old', 'current'], 'current') });

  await sendStoredRevocations(services);

  expect(listAuthorizations(server)).toEqual(['Bearer old']);
});

test('secure storage is not written', async () => {
  const { services } = await createScenario();
  const setItem = jest.spyOn(services.secureStorage, 'setItem');

  await sendStoredRevocations(services);

  expect(setItem).not.toHaveBeenCalled();
});

test.each([
  ['204', null, false],
  ['401', respondWithError('unauthenticated'), false],
  ['500', respondWithError('internal_error'), true],
])('status %s decides whether the task stays scheduled', async (_status, response, expectedIsScheduled) => {
  const { services } = await createScenario({ response });

  await sendStoredRevocations(services);

  expect(services.revocationTask.isScheduled()).toBe(expectedIsScheduled);
});

test('a request times out after 30 seconds', async () => {
  jest.useFakeTimers();
  const { server, services } = await createScenario({ response: stallUntilAborted });

  const run = sendStoredRevocations(services);
  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
  await run;

  expect(server.requests.map(({ signal }) => signal.aborted)).toEqual([true]);
});

test('a sign-out during the run keeps the task scheduled', async () => {
  const { server, services } = await createScenario();
  server.setResponse(REVOKE_ROUTE, async () => {
    await writeStoredSession(services.secureStorage, buildSession(['old', 'new']));
    return null;
  });

  await sendStoredRevocations(services);

  expect(services.revocationTask.isScheduled()).toBe(true);
});

test('the push token is invalidated while the server is unreachable', async () => {
  const { server, services } = await createScenario();
  server.isReachable = false;

  await sendStoredRevocations(services);

  expect(services.pushNotifications.unregister).toHaveBeenCalled();
});

test("the next session's push token is not invalidated", async () => {
  const { server, services } = await createScenario({ session: buildSession(['old'], 'current') });
  server.isReachable = false;

  await sendStoredRevocations(services);

  expect(services.pushNotifications.unregister).not.toHaveBeenCalled();
});
