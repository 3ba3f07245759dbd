import type { Family } from '@family-safety/contract/family';
import { describe, expect, onTestFinished } from 'vitest';
import { ApiClient } from '../../../test/api-client';
import { addFamilyMember, createFamilyAdmin } from '../../../test/scenarios';
import { test } from '../../../test/server-test';
import { startTestServer, type TestServer } from '../../../test/test-server';
import { generateEmailAddress, signIn, type TestUser } from '../../../test/test-user';
import { findUserByEmailAddress } from '../account/account.queries';
import { DELETION_TOKEN_LIFETIME_MS } from './deletion-token';

async function postForm(server: TestServer, path: string, fields: Record<string, string>) {
  const response = await fetch(server.url + path, { method: 'POST', body: new URLSearchParams(fields) });
  const html = await response.text();
  const hiddenInputs = [...html.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)];
  const hiddenFields = Object.fromEntries(hiddenInputs.map(([, name, value]) => [name, value]));
  return { status: response.status, html, hiddenFields };
}

async function submitCode(server: TestServer, identifier: string, editCode = (code: string) => code) {
  const { hiddenFields } = await postForm(server, '/delete-account/code', { identifier });
  const code = editCode(server.mailer.getLatestCode(identifier));
  return postForm(server, '/delete-account/confirmation', { ...hiddenFields, code });
}

async function confirmDeletion(server: TestServer, { user }: TestUser, fields: Record<string, string> = {}) {
  const { hiddenFields } = await submitCode(server, user.authId);
  return postForm(server, '/delete-account', { ...hiddenFields, ...fields });
}

async function hasAccount(server: TestServer, emailAddress: string) {
  return (await findUserByEmailAddress(server.database, emailAddress)) !== undefined;
}

test("the privacy page shows the operator's name and contact", async () => {
  const server = await startTestServer({
    environment: { OPERATOR_NAME: 'Tran & Le', OPERATOR_EMAIL: 'privacy@example.org' },
  });
  onTestFinished(() => server.stop());

  const response = await fetch(`${server.url}/privacy`);

  expect(await response.text()).toMatch(/Tran &amp; Le.+mailto:privacy@example\.org/s);
});

test('a page may load no script', async ({ server }) => {
  const { headers } = await fetch(`${server.url}/delete-account`);

  expect(headers.get('Content-Security-Policy')).toMatch(/^default-src 'none'(?!.*script-src)/);
});

test('the API accepts no form body', async ({ server }) => {
  const { status } = await postForm(server, '/v1/auth/codes', { identifier: generateEmailAddress() });

  expect(status).toBe(400);
});

describe('the welcome page', () => {
  async function getAppLink(server: TestServer, path: string) {
    const html = await (await fetch(server.url + path)).text();
    return /href="(familysafety:.*?)"/.exec(html)?.[1].replaceAll('&#x3D;', '=').replaceAll('&amp;', '&');
  }

  test("opens the app with the server's address", async ({ server }) => {
    expect(await getAppLink(server, '/')).toBe('familysafety:///join?server=http%3A%2F%2Flocalhost');
  });

  test("passes an invitation's code to the app", async ({ server }) => {
    expect(await getAppLink(server, '/join?code=K7M4QX&utm_source=chat')).toMatch(/&code=K7M4QX$/);
  });

  test('links to APP_DOWNLOAD_URL', async () => {
    const server = await startTestServer({ environment: { APP_DOWNLOAD_URL: 'https://example.org/app' } });
    onTestFinished(() => server.stop());

    const response = await fetch(server.url);

    expect(await response.text()).toContain('<a href="https://example.org/app"');
  });

  test('omits a malformed code', async ({ server }) => {
    expect(await getAppLink(server, '/join?code=%3Cb%3E')).toBe(await getAppLink(server, '/'));
  });

  test('is the same for a valid code and a replaced one', async ({ server }) => {
    const admin = await createFamilyAdmin(server);
    const invitationUrl = `${server.url}/join?code=${(await admin.get<Family>('/v1/family')).inviteCode}`;
    const expectedHtml = await (await fetch(invitationUrl)).text();

    await admin.post('/v1/family/invite-code');

    expect(await (await fetch(invitationUrl)).text()).toBe(expectedHtml);
  });
});

describe('the deletion page', () => {
  test("deletes a sole member's account", async ({ server }) => {
    const owner = await createFamilyAdmin(server);

    await confirmDeletion(server, owner);

    expect(await hasAccount(server, owner.user.authId)).toBe(false);
  });

  test('deletes nothing before the confirmation', async ({ server }) => {
    const { user } = await signIn(server);

    await submitCode(server, user.authId);

    expect(await hasAccount(server, user.authId)).toBe(true);
  });

  test('hands the family to the chosen successor', async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);

    await confirmDeletion(server, family.admin, { succession: member.user.id });

    expect(await member.get<Family>('/v1/family')).toMatchObject({ adminUserId: member.user.id });
  });

  test("deletes the family at the owner's choice", async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);

    await confirmDeletion(server, family.admin, { succession: 'delete_family' });

    expect(await member.request('GET', '/v1/family')).toMatchObject({ status: 404 });
  });

  test('asks again if an owner with other members has not chosen', async ({ server, family }) => {
    await addFamilyMember(server, family.admin);

    const { html } = await confirmDeletion(server, family.admin);

    expect(html).toContain('Choose what should happen to your family');
  });

  test('does not let a member delete the family', async ({ server, family }) => {
    const member = await addFamilyMember(server, family.admin);

    const { status } = await confirmDeletion(server, member, { succession: 'delete_family' });

    expect(status).toBe(403);
  });

  test("shows a member's name as text", async ({ server, family }) => {
    await addFamilyMember(server, family.admin, '<b>Grandma</b>');

    const { html } = await submitCode(server, family.admin.user.authId);

    expect(html).toContain('Hand it to &lt;b&gt;Grandma&lt;/b&gt;');
  });

  test('keeps an invalid address in its field, as text', async ({ server }) => {
    const { html } = await postForm(server, '/delete-account/code', { identifier: '"><b>' });

    expect(html).toMatch(/value="&quot;&gt;&lt;b&gt;".+Enter an e-mail address/s);
  });

  test('accepts a code typed with a space', async ({ server }) => {
    const { user } = await signIn(server);

    const { hiddenFields } = await submitCode(server, user.authId, (code) => code.replace(/\d{3}/, '$& '));

    expect(hiddenFields).toHaveProperty('token');
  });

  test('accepts a code in Arabic-Indic digits', async ({ server }) => {
    const { user } = await signIn(server);

    const { hiddenFields } = await submitCode(server, user.authId, (code) =>
      code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit))),
    );

    expect(hiddenFields).toHaveProperty('token');
  });

  test('issues no token for an incorrect code', async ({ server }) => {
    const { user } = await signIn(server);

    const { hiddenFields } = await submitCode(server, user.authId, (code) => (code === '000000' ? '000001' : '000000'));

    expect(hiddenFields).toEqual({ identifier: user.authId, challengeId: expect.any(String) });
  });

  test('creates no account for an unknown address', async ({ server }) => {
    const emailAddress = generateEmailAddress();

    await submitCode(server, emailAddress);

    expect(await hasAccount(server, emailAddress)).toBe(false);
  });
});

describe('a deletion token', () => {
  test('expires after 15 minutes', async ({ server }) => {
    const { hiddenFields } = await submitCode(server, (await signIn(server)).user.authId);

    await server.clock.advance(DELETION_TOKEN_LIFETIME_MS);

    expect(await postForm(server, '/delete-account', hiddenFields)).toMatchObject({ status: 401 });
  });

  test('is not accepted as a session token', async ({ server }) => {
    const { hiddenFields } = await submitCode(server, (await signIn(server)).user.authId);

    const response = await new ApiClient(server.url, hiddenFields.token).request('GET', '/v1/me');

    expect(response.status).toBe(401);
  });

  test('cannot be replaced by a session token', async ({ server }) => {
    const { token } = await signIn(server);

    expect(await postForm(server, '/delete-account', { token })).toMatchObject({ status: 401 });
  });
});
