import { SIGN_IN_CODE_LIFETIME_MS } from '@family-safety/contract/auth';
import { expect } from '@playwright/test';
import { failRequests, stallRequests } from '../fixtures/api-faults';
import { test } from '../fixtures/app-test';
import { captureScreen } from '../fixtures/capture-screen';
import { enterSignInCode, requestSignInCode, submitIdentifier } from '../fixtures/sign-in-steps';

const EMAIL_ADDRESS = 'linh@example.org';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitIdentifier(page, 'linh@example');
  await expect(page.getByText(/^Enter an e-mail address/)).toBeVisible();
  await captureScreen(page, 'sign-in-invalid');

  await failRequests(page, '**/v1/auth/codes');
  await submitIdentifier(page, EMAIL_ADDRESS);
  await expect(page.getByText(/^Something went wrong/)).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await stallRequests(page, '**/v1/auth/codes');
  await submitIdentifier(page, EMAIL_ADDRESS);
  await captureScreen(page, 'sign-in-busy');
});

test('sign-in, offline', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  await page.context().setOffline(true);

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('sign-in code', async ({ server, openApp, advanceTime }) => {
  const page = await openApp();
  await requestSignInCode(page, EMAIL_ADDRESS);
  const code = server.mailer.getLatestCode(EMAIL_ADDRESS);
  await enterSignInCode(page, '482');
  await captureScreen(page, 'sign-in-code');

  await enterSignInCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText(/^That code isn't right/)).toBeVisible();
  await captureScreen(page, 'sign-in-code-incorrect');

  await advanceTime(SIGN_IN_CODE_LIFETIME_MS);
  await enterSignInCode(page, code);
  await expect(page.getByText(/^That code has expired/)).toBeVisible();
  await captureScreen(page, 'sign-in-code-expired');

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await captureScreen(page, 'sign-in-code-resent');
});

test('sign-in code for a phone number, being checked', async ({ openApp }) => {
  const page = await openApp({ preparePage: (newPage) => stallRequests(newPage, '**/v1/auth/sessions') });
  await requestSignInCode(page, '+84 90 123 4567');

  await enterSignInCode(page, '482 913');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  await captureScreen(page, 'sign-in-code-phone-busy');
});

test('server address', async ({ openApp }) => {
  const page = await openApp({ storageState: { cookies: [], origins: [] } });
  await expect(page.getByRole('button', { name: 'Enter server address' })).toBeVisible();
  await captureScreen(page, 'sign-in-no-server');

  await page.getByRole('button', { name: 'Enter server address' }).click();
  await expect(page.getByRole('button', { name: 'Connect' })).toBeVisible();
  await captureScreen(page, 'sign-in-server');

  await page.route('**/readiness', (route) => route.abort());
  await page.getByRole('textbox', { name: 'Server address' }).fill('family.example.org');
  await page.getByRole('button', { name: 'Connect' }).click();
  await expect(page.getByText(/^We can't reach this server/)).toBeVisible();
  await captureScreen(page, 'sign-in-server-unreachable');
});

test('invitation link', async ({ server, openApp }) => {
  const path = `/join?${new URLSearchParams({ server: server.url, code: 'K7M4QX' })}`;
  const page = await openApp({ path, storageState: { cookies: [], origins: [] } });
  await expect(page.getByText('Connect only if you trust')).toBeVisible();
  await captureScreen(page, 'sign-in-invited-server');

  await page.getByRole('button', { name: 'Connect' }).click();
  await expect(page.getByText('Sign in to join your family')).toBeVisible();
  await captureScreen(page, 'sign-in-invited');
});

test('invitation link to another server', async ({ openApp }) => {
  const serverUrl = 'https://family.example.org.tracker.tran-family.example';
  const page = await openApp({ path: `/join?${new URLSearchParams({ server: serverUrl })}` });
  await page.route(`${serverUrl}/**`, (route) => route.abort());
  await page.getByRole('button', { name: 'Connect' }).click();
  await expect(page.getByText("We can't reach this server")).toBeVisible();
  await captureScreen(page, 'sign-in-invited-unreachable');
});
