import { afterAll, expect, test, vi } from 'vitest';
import { buildTextInput, sendText } from '../test/chat';
import { buildDeviceInput, buildZoneInput } from '../test/factories';
import { findPersonalData } from '../test/find-personal-data';
import { registerPushToken } from '../test/push';
import { createFamilyWithWatch } from '../test/scenarios';
import { createSentryCapture } from '../test/sentry-capture';
import { startTestServer } from '../test/test-server';
import { signIn } from '../test/test-user';

const MESSAGE_TEXT = 'Meet me at the library';

const sentry = await createSentryCapture();
const server = await startTestServer({ errorReporter: sentry.errorReporter });
afterAll(() => server.stop());

const family = await createFamilyWithWatch(server);
const { admin, watch, devicePath } = family;
await signIn(server, admin.user.authId);
const pushToken = await registerPushToken(admin);
await sendText(family, MESSAGE_TEXT);

/** PostgreSQL's error quotes the refused row, and Drizzle's quotes the query's parameters. */
async function runWithFailingTable(tableName: string, action: () => Promise<unknown>) {
  await server.database.execute(`ALTER TABLE ${tableName} ADD CONSTRAINT failure CHECK (false) NOT VALID`);
  const previousEventCount = sentry.listEvents().length;
  // A watch resends an uplink until it is stored, so `action` may finish only after the table has recovered.
  const actionFinished = action();
  await vi.waitUntil(() => sentry.listEvents().length > previousEventCount, { timeout: 20_000 });
  await server.database.execute(`ALTER TABLE ${tableName} DROP CONSTRAINT failure`);
  await actionFinished;
}

function findLeaks() {
  return findPersonalData(server, [...server.logLines, ...sentry.lines]);
}

test.for([
  ['a coordinate', 10.77],
  ['a coordinate in a text', 'params: 10.77,106.7'],
  ['a message', MESSAGE_TEXT],
  ['an e-mail address', admin.user.authId],
  ['an IMEI', watch.imei],
  ['a sign-in code', server.mailer.getLatestCode(admin.user.authId)],
  ['a session token', admin.token],
  ['a push token', pushToken],
  ["a watch's secret", watch.client.credentials.secret],
])('the scan recognizes %s', async ([, value]) => {
  expect(await findPersonalData(server, [JSON.stringify({ nested: [value] })])).toEqual([String(value)]);
});

test.for<[string, string, () => Promise<unknown>]>([
  ['a zone', 'safe_zones', () => admin.request('POST', `${devicePath}/zones`, buildZoneInput())],
  ['a message', 'messages', () => admin.request('POST', `${devicePath}/messages`, buildTextInput(MESSAGE_TEXT))],
  ['a binding', 'devices', () => admin.request('POST', '/v1/devices', buildDeviceInput())],
  ['a profile', 'users', () => admin.request('PATCH', '/v1/me', { phone: '+84901234567' })],
  ['a push token', 'push_tokens', () => admin.request('PUT', '/v1/me/push-token', { token: pushToken })],
  ['a location', 'location_points', () => watch.reportLocation()],
  ["a watch's message", 'messages', () => watch.client.send({ type: 'chat', body: MESSAGE_TEXT })],
])('a failure to store %s is logged and reported without personal data', async ([, tableName, action]) => {
  await runWithFailingTable(tableName, action);

  expect(await findLeaks()).toEqual([]);
});

test('a mail failure is logged and reported without the address or the code', async () => {
  vi.spyOn(server.mailer, 'send').mockImplementationOnce((mail) => Promise.reject(new Error(JSON.stringify(mail))));

  await admin.request('POST', '/v1/auth/codes', { identifier: admin.user.authId });

  await expect.poll(() => sentry.lines.join()).toContain('mail_unavailable');
  expect(await findLeaks()).toEqual([]);
});

test('a URL is not logged', async () => {
  await admin.request('GET', `/v1/unknown/${watch.imei}?lat=10.77&token=${admin.token}`);

  expect(await findLeaks()).toEqual([]);
});

test("a failed request is reported with its route and the user's id", async () => {
  await runWithFailingTable('users', () => admin.request('PATCH', '/v1/me', { displayName: 'Linh Tran' }));

  expect(sentry.listEvents().at(-1)).toMatchObject({ user: { id: admin.user.id }, tags: { route: '/v1/me' } });
});
