import type { RewardEntry, RewardInput, RewardSummary } from '@family-safety/contract/rewards';
import { DAY_MS } from '@family-safety/contract/time';
import { screen } from '@testing-library/react-native';
import { buildDevice, buildFamily, buildId, buildInstant, DEVICE_ID, OTHER_USER_ID } from '../../../test/factories';
import { respondWithError, type FakeServer } from '../../../test/fake-server';
import { renderApp, type RenderAppOptions } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';

const HISTORY_ROUTE = 'GET /v1/devices/*/rewards';
const SEND_ROUTE = 'POST /v1/devices/*/rewards';
const REDEEM_ROUTE = 'POST /v1/devices/*/rewards/redemptions';
const SET_GOAL_ROUTE = 'PUT /v1/devices/*/rewards/goal';
const DELETE_GOAL_ROUTE = 'DELETE /v1/devices/*/rewards/goal';

const ZOO_GOAL = { name: 'A day at the zoo', points: 100 };
const ENTRY: RewardEntry = {
  id: buildId(1),
  deviceId: DEVICE_ID,
  fromUserId: OTHER_USER_ID,
  points: 5,
  note: 'Spelling test',
  createdAt: buildInstant(-DAY_MS),
};

/** Mai has 85 points. */
function renderRewards(summary: Partial<RewardSummary> = {}, responses: RenderAppOptions['responses'] = {}) {
  return renderApp({
    url: `/devices/${DEVICE_ID}/rewards`,
    responses: {
      'GET /v1/devices': { items: [buildDevice({ pointsBalance: 85 })] },
      'GET /v1/devices/*/rewards/summary': { goal: ZOO_GOAL, date: '2027-01-12', remainingPoints: 45, ...summary },
      [HISTORY_ROUTE]: { items: [], nextCursor: null },
      [SEND_ROUTE]: ENTRY,
      ...responses,
    },
  });
}

function listSentIds(server: FakeServer) {
  return server.getRequests(SEND_ROUTE).map(({ body }) => (body as RewardInput).id);
}

test('the balance card shows the points that the goal still needs', async () => {
  await renderRewards();

  expect(screen.getByText('15 more for “A day at the zoo”')).toBeOnTheScreen();
});

test("the stepper's points are sent with the note", async () => {
  const { server } = await renderRewards();
  await pressButton('More points');
  await fillField('Note', ' Spelling test ');

  await pressButton('Send 6 points');

  expect(server.getRequests(SEND_ROUTE)).toMatchObject([{ body: { points: 6, note: 'Spelling test' } }]);
});

test('11 typed points are refused without a request', async () => {
  const { server } = await renderRewards();
  await fillField('Points to send', '11');

  await pressButton('Send points');

  expect(screen.getByText('Choose 1–10 points')).toBeOnTheScreen();
  expect(server.getRequests(SEND_ROUTE)).toEqual([]);
});

test('a retry after a failure reuses the id', async () => {
  const { server } = await renderRewards({}, { [SEND_ROUTE]: respondWithError('internal_error') });
  await pressButton('Send 5 points');
  const [firstId] = listSentIds(server);

  await pressButton('Send 5 points');

  expect(listSentIds(server)).toEqual([firstId, firstId]);
});

test('an equal reward after a success gets a new id', async () => {
  const { server } = await renderRewards();
  await pressButton('Send 5 points');
  await pressButton('Done');

  await pressButton('Send 5 points');

  expect(new Set(listSentIds(server)).size).toBe(2);
});

test.each([
  { date: '2027-01-12', isDisabled: true },
  { date: '2027-01-11', isDisabled: false },
])('on 2027-01-12, a limit reached on $date gives Send isDisabled=$isDisabled', async ({ date, isDisabled }) => {
  await renderRewards({ date, remainingPoints: 0 });

  expect(screen.getByRole('button', { name: 'Send 5 points', disabled: isDisabled })).toBeOnTheScreen();
});

test("another member's reward appears in the history without a refresh", async () => {
  const { server } = await renderRewards();
  server.setResponse(HISTORY_ROUTE, { items: [ENTRY], nextCursor: null });

  await server.emitEvent({ type: 'rewards_updated', deviceId: DEVICE_ID });

  expect(screen.getByText('From Grandma · yesterday')).toBeOnTheScreen();
});

test('a member can neither edit the goal nor redeem', async () => {
  await renderRewards({}, { 'GET /v1/family': buildFamily({ role: 'member' }) });

  expect(screen.getByRole('button', { name: 'Send 5 points' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /goal|Redeem/ })).toBeNull();
});

test('a reached goal is the default redemption', async () => {
  const { server } = await renderRewards({ goal: { name: 'Cinema', points: 80 } }, { [REDEEM_ROUTE]: ENTRY });
  await pressButton('Redeem');

  await pressButton('Redeem points');

  expect(server.getRequests(REDEEM_ROUTE)).toMatchObject([
    { body: { points: 80, note: 'Cinema', completesGoal: true } },
  ]);
});

test('an admin changes the points of the goal', async () => {
  const { server } = await renderRewards({}, { [SET_GOAL_ROUTE]: ZOO_GOAL });
  await pressButton('Edit goal');
  await fillField('Points needed', '1,000');

  await pressButton('Save goal');

  expect(server.getRequests(SET_GOAL_ROUTE)).toMatchObject([{ body: { name: ZOO_GOAL.name, points: 1000 } }]);
});

test('removing the goal closes the editor, also with unsaved changes', async () => {
  await renderRewards({}, { [DELETE_GOAL_ROUTE]: null });
  await pressButton('Edit goal');
  await fillField('Saving for', 'A bike');
  await pressButton('Remove goal');

  await pressButton('Remove');

  expect(screen.getByRole('heading', { name: "Mai's rewards" })).toBeOnTheScreen();
});
