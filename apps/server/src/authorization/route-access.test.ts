import { randomUUID } from 'node:crypto';
import { APP_SOCKET_PATH } from '@family-safety/contract/app-socket';
import { DAY_MS } from '@family-safety/contract/time';
import { CLOSE_CODES } from '@family-safety/contract/transport';
import { generateWatchCredentials } from '@family-safety/watch-client/credentials';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import type { AccessRule, AccessRules } from '../../test/access-rule';
import { ApiClient } from '../../test/api-client';
import { DEFAULT_START_TIME } from '../../test/fake-clock';
import { openRawSocket } from '../../test/raw-socket';
import { recordSideEffects } from '../../test/record-side-effects';
import { addFamilyMember, createFamilyWithWatch, disconnectWatch, type FamilyWithWatch } from '../../test/scenarios';
import { startTestServer, TEST_SECRET_KEY } from '../../test/test-server';
import { signIn } from '../../test/test-user';
import { TestWatch } from '../../test/test-watch';
import { deriveKey } from '../features/auth/derive-key';
import { PUBLIC_ROUTES } from '../http/authentication';

type RouteRule = AccessRule & { route: string };

const YEAR_MS = 365 * DAY_MS;

const ruleFiles = import.meta.glob<AccessRules>('../../test/access-rules/*.ts', { eager: true, import: 'default' });
const rules: RouteRule[] = Object.values(ruleFiles).flatMap((file) =>
  Object.entries(file).map(([route, rule]) => ({ route, ...rule })),
);

const registeredRoutes: string[] = [];
const server = await startTestServer({
  startTime: new Date(DEFAULT_START_TIME.getTime() - YEAR_MS),
  extension: {
    register(httpServer) {
      httpServer.addHook('onRoute', ({ method, url }) => void registeredRoutes.push(`${method} ${url}`));
    },
  },
});
afterAll(() => server.stop());

const invalidTokens = await createInvalidTokens();

// Every request of this family is refused, so the tests can share it.
const refusedFamily = await createFamilyWithWatch(server);

async function createInvalidTokens() {
  const expiredUser = await signIn(server);
  await server.clock.advance(YEAR_MS);
  const revokedUser = await signIn(server);
  await revokedUser.delete('/v1/auth/sessions/current');
  const validClaims = decodeJwt((await signIn(server)).token);
  const signToken = (claims: object, secretKey: string) =>
    new SignJWT({ ...claims }).setProtectedHeader({ alg: 'HS256' }).sign(deriveKey(secretKey, 'session'));

  return {
    missing: undefined,
    expired: expiredUser.token,
    revoked: revokedUser.token,
    unsigned: new UnsecuredJWT(validClaims).encode(),
    'signed with another key': await signToken(validClaims, 'another-secret-key'),
    'issued for another purpose': await signToken({ ...validClaims, aud: 'download' }, TEST_SECRET_KEY),
  };
}

function selectRules(isSelected: (rule: RouteRule) => boolean) {
  return rules.filter(isSelected).map((rule) => [rule.route, rule] as const);
}

async function createPathParams(rule: RouteRule, family: FamilyWithWatch) {
  return { deviceId: family.deviceId, ...(await rule.createParams?.(family, server)) };
}

/** For a request that is refused before its handler reads a resource. */
function buildUnknownPathParams({ route }: RouteRule) {
  const entries = [...route.matchAll(/:(\w+)/g)].map(([, name]) => [name, randomUUID()]);
  return { ...Object.fromEntries(entries), deviceId: refusedFamily.deviceId };
}

function buildBody({ body }: RouteRule) {
  return typeof body === 'function' ? body() : body;
}

function buildPath({ route, query }: RouteRule, pathParams: Record<string, string>) {
  const path = route.split(' ')[1].replace(/:(\w+)/g, (_match, name) => pathParams[name]);
  return `${path}?${new URLSearchParams(query)}`;
}

function callRoute(client: ApiClient, rule: RouteRule, pathParams: Record<string, string>, body = buildBody(rule)) {
  return client.request(rule.route.split(' ')[0], buildPath(rule, pathParams), body);
}

/** Calls the route with another family's ids, except for `ownParams`, and records the effects on that family. */
async function callWithForeignIds(caller: ApiClient, rule: RouteRule, ownParams = {}) {
  const otherFamily = await createFamilyWithWatch(server);
  const pathParams = await createPathParams(rule, otherFamily);
  // Deliveries to a connected watch would write to the family's rows in the background.
  await disconnectWatch(otherFamily);
  return recordSideEffects(server, [otherFamily.admin.user.id, ...Object.values(pathParams)], async () => {
    const response = await callRoute(caller, rule, { ...pathParams, ...ownParams });
    return response.errorCode;
  });
}

test('every registered route is public or has an access rule', () => {
  expect(registeredRoutes.sort()).toEqual([...PUBLIC_ROUTES, ...rules.map((rule) => rule.route)].sort());
});

describe.for(Object.entries(invalidTokens))('a token that is %s', ([, token]) => {
  test('gets 401 from every route that is not public', async () => {
    const privateRoutes = registeredRoutes
      .filter((route) => !PUBLIC_ROUTES.includes(route))
      .map((route) => route.split(' '));

    const responses = await Promise.all(
      privateRoutes.map(([method, path]) => new ApiClient(server.url, token).request(method, path)),
    );

    expect(responses.map((response) => response.status)).toEqual(privateRoutes.map(() => 401));
  });

  test("closes the app's socket with 4401", async () => {
    const rawSocket = await openRawSocket(server.url + APP_SOCKET_PATH);

    rawSocket.sendFrame({ type: 'authenticate', token });

    expect(await rawSocket.closed).toBe(CLOSE_CODES.unauthenticated);
  });
});

test.for(selectRules(({ role }) => role === 'member' || role === 'admin'))(
  '%s succeeds for the role in its rule',
  async ([, rule]) => {
    const family = await createFamilyWithWatch(server);
    const caller = rule.role === 'admin' ? family.admin : await addFamilyMember(server, family.admin);

    const response = await callRoute(caller, rule, await createPathParams(rule, family));

    expect(response.errorCode).toBeUndefined();
  },
);

test.for(selectRules(({ role }) => role === 'admin'))('%s gives a member 403', async ([, rule]) => {
  const family = await createFamilyWithWatch(server);
  const member = await addFamilyMember(server, family.admin);

  const response = await callRoute(member, rule, await createPathParams(rule, family));

  expect(response.status).toBe(403);
});

test.for(selectRules(({ route, role }) => route.includes('/:') && role !== 'watch'))(
  "%s gives 404 for another family's ids, without a write or an event",
  async ([, rule]) => {
    const outcome = await callWithForeignIds(refusedFamily.admin, rule);

    expect(outcome).toEqual({ result: 'not_found', sideEffects: [] });
  },
);

// A PUT creates the resource that its nested id names.
test.for(selectRules(({ route }) => /^(?!PUT).*:deviceId.*:\w+Id/.test(route)))(
  "%s gives 404 for an own deviceId with another family's nested id, without a write or an event",
  async ([, rule]) => {
    const { admin, deviceId } = refusedFamily;

    const outcome = await callWithForeignIds(admin, rule, { deviceId });

    expect(outcome).toEqual({ result: 'not_found', sideEffects: [] });
  },
);

test.for(selectRules(({ body }) => body !== undefined && !(body instanceof Blob)))(
  '%s refuses a body with a field that the server owns',
  async ([, rule]) => {
    const pathParams = buildUnknownPathParams(rule);
    const body = buildBody(rule);
    const serverFields = ['role', 'familyId', 'pointsBalance', 'bindState'].filter((field) => !(field in body));

    const responses = await Promise.all(
      serverFields.map((field) => callRoute(refusedFamily.admin, rule, pathParams, { ...body, [field]: 'admin' })),
    );

    expect(responses.map((response) => response.errorCode)).toEqual(serverFields.map(() => 'invalid_input'));
  },
);

function buildOversizedBody({ body }: RouteRule) {
  if (!(body instanceof Blob)) return { padding: 'x'.repeat(64 * 1024) };
  const maxByteCount = (body.type.startsWith('image/') ? 10 : 2) * 1024 ** 2;
  return new Blob([Buffer.alloc(maxByteCount + 1)], { type: body.type });
}

test.for(selectRules(({ body }) => body !== undefined))(
  '%s gives 413 above 64 KiB of JSON, 2 MiB of voice or 10 MiB of photo',
  async ([, rule]) => {
    const pathParams = buildUnknownPathParams(rule);
    const body = buildOversizedBody(rule);

    const response = await (rule.role === 'watch'
      ? refusedFamily.watch.client.transferFile(buildPath(rule, pathParams), body)
      : callRoute(refusedFamily.admin, rule, pathParams, body));

    expect(response.status).toBe(413);
  },
);

describe.for(selectRules(({ role }) => role === 'watch'))('%s', ([, rule]) => {
  async function callAsWatch(watch: TestWatch, family: FamilyWithWatch) {
    return watch.client.transferFile(buildPath(rule, await createPathParams(rule, family)), buildBody(rule));
  }

  test('succeeds for the bound watch', async () => {
    const family = await createFamilyWithWatch(server);

    expect((await callAsWatch(family.watch, family)).ok).toBe(true);
  });

  test('gives 401 for its IMEI with another secret', async () => {
    const family = await createFamilyWithWatch(server);
    const otherWatch = new TestWatch(server, { ...generateWatchCredentials(), imei: family.watch.imei });

    expect((await callAsWatch(otherWatch, family)).status).toBe(401);
  });
});
