import { execFile } from 'node:child_process';
import path from 'node:path';
import { SIGN_IN_CODE_LIFETIME_MS, type Challenge } from '@family-safety/contract/auth';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { ApiClient } from '../test/api-client';
import { buildDeviceInput } from '../test/factories';
import { createFamilyAdmin, getDevice } from '../test/scenarios';
import { test } from '../test/server-test';
import { TEST_SECRET_KEY, type TestServer } from '../test/test-server';
import { generateEmailAddress } from '../test/test-user';
import { issueCode } from './cli/issue-code';
import { releaseImei } from './cli/release-imei';

function runCli(server: TestServer, cliArguments: string[], input = '') {
  const nodeArguments = ['--import', 'tsx', path.join(import.meta.dirname, 'cli.ts'), ...cliArguments];
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, SECRET_KEY: TEST_SECRET_KEY };
  return new Promise<{ exitCode: number | null; output: string }>((resolve) => {
    const child = execFile(process.execPath, nodeArguments, { env }, (_error, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, output: stdout + stderr }),
    );
    child.stdin?.end(input);
  });
}

describe('issue-code', () => {
  async function getIssuedCode({ database, clock }: TestServer, emailAddress: string) {
    const output = await issueCode({ database, secretKey: TEST_SECRET_KEY }, emailAddress, clock.now());
    return / is (\d{6})/.exec(output)[1];
  }

  /** Makes the two requests of the app's sign-in screens, and returns the first error code. */
  async function attemptSignIn(server: TestServer, identifier: string, getCode: () => string) {
    const client = new ApiClient(server.url);
    const { body, errorCode } = await client.request<Challenge>('POST', '/v1/auth/codes', { identifier });
    return errorCode ?? (await client.request('POST', '/v1/auth/sessions', { ...body, code: getCode() })).errorCode;
  }

  function alterCode(code: string) {
    return code.replace(/^\d/, (digit) => String((Number(digit) + 1) % 10));
  }

  test('prints a code for an address in any letter case', async ({ server }) => {
    const { output } = await runCli(server, ['issue-code', 'Linh@Example.org']);

    expect(output).toMatch(/linh@example\.org is \d{6}/);
  });

  test('its code signs in while mail is down', async ({ server }) => {
    const emailAddress = generateEmailAddress();
    const sendMail = vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('Connection refused'));
    onTestFinished(() => sendMail.mockRestore());

    const code = await getIssuedCode(server, emailAddress);

    expect(await attemptSignIn(server, emailAddress, () => code)).toBeUndefined();
  });

  test('its code signs in to a locked account', async ({ server }) => {
    const emailAddress = generateEmailAddress();
    const guessCode = () =>
      attemptSignIn(server, emailAddress, () => alterCode(server.mailer.getLatestCode(emailAddress)));
    await guessCode();
    await server.database.$client.query('UPDATE sign_in_challenges SET failure_count = 10 WHERE account_key = $1', [
      emailAddress,
    ]);
    expect(await guessCode()).toBe('sign_in_locked');

    const code = await getIssuedCode(server, emailAddress);

    expect(await attemptSignIn(server, emailAddress, () => code)).toBeUndefined();
  });

  test('its code works once', async ({ server }) => {
    const emailAddress = generateEmailAddress();
    const code = await getIssuedCode(server, emailAddress);

    await attemptSignIn(server, emailAddress, () => code);

    expect(await attemptSignIn(server, emailAddress, () => code)).toBe('sign_in_code_incorrect');
  });

  test('its code expires after 10 minutes', async ({ server }) => {
    const emailAddress = generateEmailAddress();
    const code = await getIssuedCode(server, emailAddress);

    await server.clock.advance(SIGN_IN_CODE_LIFETIME_MS);

    expect(await attemptSignIn(server, emailAddress, () => code)).toBe('sign_in_code_incorrect');
  });

  test('its code allows 5 attempts', async ({ server }) => {
    const emailAddress = generateEmailAddress();
    const code = await getIssuedCode(server, emailAddress);

    for (let attempt = 0; attempt < 5; attempt += 1) await attemptSignIn(server, emailAddress, () => alterCode(code));

    expect(await attemptSignIn(server, emailAddress, () => code)).toBe('sign_in_code_incorrect');
  });

  test('refuses a phone number', async ({ server }) => {
    await expect(getIssuedCode(server, '+84901234567')).rejects.toThrow('expected an e-mail address');
  });
});

describe('release-imei', () => {
  test('lets another family request the IMEI after the answer "yes"', async ({ server, family }) => {
    const { imei } = family.watch;
    const nextAdmin = await createFamilyAdmin(server);

    await runCli(server, ['release-imei', imei.slice(0, 8), imei.slice(8)], 'yes\n');

    expect(await nextAdmin.post('/v1/devices', buildDeviceInput({ imei }))).toMatchObject({ bindState: 'pending' });
  });

  test('fails and keeps the binding without an answer', async ({ server, family }) => {
    const { exitCode } = await runCli(server, ['release-imei', family.watch.imei]);

    expect(exitCode).toBe(1);
    expect(await getDevice(family)).toMatchObject({ bindState: 'bound' });
  });

  test('names the family and what is erased when it asks', async ({ server, family }) => {
    const confirmRelease = vi.fn().mockResolvedValue(true);

    await releaseImei(server.database, family.watch.imei, confirmRelease);

    expect(confirmRelease).toHaveBeenCalledWith(expect.stringMatching(/Tran home.+erases.+locations/s));
  });

  test.for([
    ['12345', 'IMEI must be 15 digits'],
    ['861247000000175', 'no family has bound imei=861247000000175'],
  ])('refuses %s and names the cause', async ([imei, expectedMessage], { server }) => {
    await expect(releaseImei(server.database, imei, vi.fn())).rejects.toThrow(expectedMessage);
  });
});
