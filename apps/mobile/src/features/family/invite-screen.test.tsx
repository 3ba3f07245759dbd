import { MAX_MEMBERS_PER_FAMILY } from '@family-safety/contract/family';
import { MINUTE_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advance-time';
import { buildFamily, buildId, buildInstant } from '../../../test/factories';
import { respondWithError, type FakeResponse } from '../../../test/fake-server';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

const RENEW_ROUTE = 'POST /v1/family/invite-code';

function renderInvite(responses: Record<string, FakeResponse> = {}) {
  return renderApp({ url: '/settings/invite', responses });
}

test('Share sends the link, the server, the code and its expiry', async () => {
  const { services } = await renderInvite();

  await pressButton('Share');

  expect(services.externalApps.shareText).toHaveBeenCalledWith(
    'Join Tran home in the Family Safety Tracker app:\nhttps://family.example.org/join?code=K7M4QX\n\nServer: family.example.org\nInvite code: K7M4QX\nThe code expires on 13 Jan at 10:24.',
  );
});

test('a share sheet that fails to open is reported', async () => {
  const { services } = await renderInvite();
  services.externalApps.shareText.mockRejectedValue(new Error('No share target'));

  await pressButton('Share');

  expect(screen.getByText("We couldn't open sharing")).toBeOnTheScreen();
});

test('the code is replaced by a notice when it expires', async () => {
  await renderInvite({ 'GET /v1/family': buildFamily({ inviteExpiresAt: buildInstant(MINUTE_MS) }) });

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Your invite code has expired')).toBeOnTheScreen();
  expect(screen.queryByText('K7M4QX')).toBeNull();
});

test('an expired code is renewed without confirmation', async () => {
  await renderInvite({
    'GET /v1/family': buildFamily({ inviteExpiresAt: buildInstant(-MINUTE_MS) }),
    [RENEW_ROUTE]: buildFamily({ inviteCode: 'W3HT9A' }),
  });

  await pressButton('Renew');

  expect(screen.getByText('W3HT9A')).toBeOnTheScreen();
});

test('a valid code is renewed after confirmation', async () => {
  await renderInvite({ [RENEW_ROUTE]: buildFamily({ inviteCode: 'W3HT9A' }) });

  await pressButton('Renew');
  await pressButton('Renew code');

  expect(screen.getByText('W3HT9A')).toBeOnTheScreen();
});

test('a failed renewal is explained', async () => {
  await renderInvite({ [RENEW_ROUTE]: respondWithError('internal_error') });

  await pressButton('Renew');
  await pressButton('Renew code');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Something went wrong/);
});

test('a full family shows the limit instead of the code', async () => {
  const members = Array.from({ length: MAX_MEMBERS_PER_FAMILY }, (_, memberIndex) => ({
    userId: buildId(memberIndex),
    displayName: `Cousin ${memberIndex}`,
    role: 'member' as const,
    joinedAt: buildInstant(),
  }));

  await renderInvite({ 'GET /v1/family': buildFamily({ members }) });

  expect(screen.getByText(/^20 of 20 people/)).toBeOnTheScreen();
  expect(screen.queryByText('K7M4QX')).toBeNull();
});
