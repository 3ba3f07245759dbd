import { sendApiRequest } from './base-query';
import { connectionFailed, serverResponded } from './connectivity.slice';
import { signedOut } from './session.slice';

function createQueryApi(fetch: () => Promise<Response>) {
  const session = { serverUrl: 'https://family.example.org', credentials: { token: 'token' } };
  const abortController = new AbortController();
  const api = { getState: () => ({ session }), dispatch: jest.fn(), signal: abortController.signal, extra: { fetch } };
  return {
    session,
    abortController,
    sendRequest: () => sendApiRequest('/v1/me', api, {}),
    listActionTypes: () => api.dispatch.mock.calls.map(([action]) => action.type),
  };
}

async function respondWithInterruptedBody() {
  return Object.assign(new Response('{'), {
    text: () => Promise.reject(new Error('The network connection was lost.')),
  });
}

async function respondWithUnauthenticated() {
  return Response.json({ error: { code: 'unauthenticated', message: 'Unknown session' } }, { status: 401 });
}

test.each([
  ['a refused connection', 'unreachable', () => Promise.reject(new TypeError('Network request failed'))],
  ['a connection that ends during the body', 'unreachable', respondWithInterruptedBody],
  ["a proxy's 502 page", 'unreachable', async () => new Response('<html>', { status: 502 })],
  ['a page that is not JSON', 'unexpected_response', async () => new Response('<html>')],
  ['an error of the API', 'unauthenticated', respondWithUnauthenticated],
])('%s has the error code %s', async (_cause, expectedCode, fetch) => {
  expect(await createQueryApi(fetch).sendRequest()).toEqual({ error: { code: expectedCode } });
});

test('a failed request marks the server as unreachable', async () => {
  const { sendRequest, listActionTypes } = createQueryApi(() =>
    Promise.reject(new TypeError('Network request failed')),
  );

  await sendRequest();

  expect(listActionTypes()).toEqual([connectionFailed.type]);
});

test('a request that the app aborts does not mark the server as unreachable', async () => {
  const { sendRequest, abortController, listActionTypes } = createQueryApi(() => Promise.reject(new Error('Aborted')));

  const request = sendRequest();
  abortController.abort();
  await request;

  expect(listActionTypes()).toEqual([]);
});

test('a 401 ends the session that sent the request', async () => {
  const { sendRequest, listActionTypes } = createQueryApi(respondWithUnauthenticated);

  await sendRequest();

  expect(listActionTypes()).toEqual([serverResponded.type, signedOut.type]);
});

test('a late 401 for a previous session does not end the current one', async () => {
  const { sendRequest, session, listActionTypes } = createQueryApi(respondWithUnauthenticated);

  const request = sendRequest();
  session.credentials = { token: 'new-token' };
  await request;

  expect(listActionTypes()).toEqual([serverResponded.type]);
});
