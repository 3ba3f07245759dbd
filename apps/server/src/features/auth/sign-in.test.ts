import type { Challenge, Session } from '@family-safety/contract/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@family-safety/contract/time';
import { expect, onTestFinished, vi } from 'vitest';
import { ApiClient } from '../../../test/api-client';
import { test } from '../../../test/server-test';
import { startTestServer, TEST_SECRET_KEY, type TestServer } from '../../../test/test-server';
import { generateEmailAddress, signIn } from '../../../test/test-user';
import { findChallenge } from './sign-in.queries';

function requestCode(server: TestServer, identifier: string) {
  return new ApiClient(server.url).request<Challenge>('POST', '/v1/auth/codes', { identifier });
}

async function startChallenge(server: TestServer, emailAddress = generateEmailAddress(), identifier = emailAddress) {
  const { challengeId } = (await requestCode(server, identifier)).body;
  const code = server.mailer.getLatestCode(emailAddress);
  const submitCode = (submittedCode = code) =>
    new ApiClient(server.url).request<Session>('POST', '/v1/auth/sessions', { challengeId, code: submittedCode });
  const submitIncorrectCodes = (attemptCount: number) =>
    Promise.all(Array.from({ length: attemptCount }, () => submitCode(code === '000000' ? '000001' : '000000')));
  return { challengeId, code, submitCode, submitIncorrectCodes };
}

async function lockAccount(server: TestServer, emailAddress: string) {
  for (const attemptCount of [5, 5])
    await (await startChallenge(server, emailAddress)).submitIncorrectCodes(attemptCount);
}

test('a first sign-in creates a user named after the address', async ({ server }) => {
  const { user } = await signIn(server, 'linh.tran84+watch@example.org');

  expect(user).toMatchObject({ authId: 'linh.tran84+watch@example.org', displayName: 'Linh Tran' });
});

test('an address in another letter case signs in to the same account', async ({ server }) => {
  const { user } = await signIn(server);
  const challenge = await startChallenge(server, user.authId, ` ${user.authId.toUpperCase()} `);

  const response = await challenge.submitCode();

  expect(response.body.user.id).toBe(user.id);
});

test("a phone alias signs in with a code sent to the account's address", async ({ server }) => {
  const parent = await signIn(server);
  await parent.patch('/v1/me', { phone: '+84901110001' });
  const challenge = await startChallenge(server, parent.user.authId, '+84 90-111 0001');

  const response = await challenge.submitCode();

  expect(response.body.user.id).toBe(parent.user.id);
});

test('an unknown phone number gets the same response as a known one', async ({ server }) => {
  const response = await requestCode(server, '+84901110002');

  expect(response).toMatchObject({ status: 201, body: { challengeId: expect.any(String) } });
});

test('a mail failure does not reveal that a phone number is known', async ({ server }) => {
  await (await signIn(server)).patch('/v1/me', { phone: '+84901110003' });
  vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));

  const response = await requestCode(server, '+84901110003');

  expect(response.status).toBe(201);
});

test("a phone number cannot be two accounts' alias", async ({ server }) => {
  await (await signIn(server)).patch('/v1/me', { phone: '+84901110004' });

  const response = await (await signIn(server)).request('PATCH', '/v1/me', { phone: '+84901110004' });

  expect(response.errorCode).toBe('phone_in_use');
});

test('a mail failure is reported for an e-mail address', async ({ server }) => {
  vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));

  const response = await requestCode(server, generateEmailAddress());

  expect(response.errorCode).toBe('mail_unavailable');
});

test('a code has 6 digits', async ({ server }) => {
  expect((await startChallenge(server)).code).toMatch(/^\d{6}$/);
});

test('the code is not stored in plaintext', async ({ server }) => {
  const { challengeId, code } = await startChallenge(server);

  const storedChallenge = await findChallenge(server.database, challengeId);

  expect(Object.values(storedChallenge!)).not.toContain(code);
});

test("a code's stored hash is keyed with SECRET_KEY", async () => {
  const environment = { SECRET_KEY: TEST_SECRET_KEY };
  const server = await startTestServer({ environment });
  onTestFinished(() => server.stop());
  const challenge = await startChallenge(server);

  environment.SECRET_KEY = `another-${TEST_SECRET_KEY}`;
  await server.restart();

  expect((await challenge.submitCode()).errorCode).toBe('sign_in_code_incorrect');
});

test('of two concurrent uses of a code, one succeeds', async ({ server }) => {
  const challenge = await startChallenge(server);

  const responses = await Promise.all([challenge.submitCode(), challenge.submitCode()]);

  expect(responses.filter((response) => response.status === 201)).toHaveLength(1);
});

test('a code is valid until its 10 minutes have passed', async ({ server }) => {
  const challenge = await startChallenge(server);

  await server.clock.advance(10 * MINUTE_MS - 1);

  expect((await challenge.submitCode()).status).toBe(201);
});

test('a code expires after 10 minutes', async ({ server }) => {
  const challenge = await startChallenge(server);

  await server.clock.advance(10 * MINUTE_MS);

  expect((await challenge.submitCode()).errorCode).toBe('sign_in_code_expired');
});

test('the correct code is refused after 5 incorrect attempts', async ({ server }) => {
  const challenge = await startChallenge(server);

  await challenge.submitIncorrectCodes(5);

  expect((await challenge.submitCode()).errorCode).toBe('sign_in_attempts_exhausted');
});

test('50 concurrent guesses use 5 attempts', async ({ server }) => {
  const challenge = await startChallenge(server);

  const responses = await challenge.submitIncorrectCodes(50);

  expect(responses.filter((response) => response.errorCode === 'sign_in_code_incorrect')).toHaveLength(5);
});

test('an account gets 5 codes an hour, also under concurrent requests', async ({ server }) => {
  const emailAddress = generateEmailAddress();

  await Promise.all(Array.from({ length: 8 }, () => requestCode(server, emailAddress)));

  expect(server.mailer.sentMails.filter((mail) => mail.to === emailAddress)).toHaveLength(5);
});

test('10 failures across several codes lock the account', async ({ server }) => {
  const emailAddress = generateEmailAddress();
  await lockAccount(server, emailAddress);

  await server.clock.advance(23 * HOUR_MS);
  await server.retention.runTasks();

  expect((await requestCode(server, emailAddress)).errorCode).toBe('sign_in_locked');
});

test('a locked account can sign in a day later', async ({ server }) => {
  const emailAddress = generateEmailAddress();
  await lockAccount(server, emailAddress);

  await server.clock.advance(DAY_MS);

  expect((await signIn(server, emailAddress)).user.authId).toBe(emailAddress);
});

test('failures do not end an existing session', async ({ server }) => {
  const parent = await signIn(server);

  await lockAccount(server, parent.user.authId);

  expect((await parent.request('GET', '/v1/me')).status).toBe(200);
});
