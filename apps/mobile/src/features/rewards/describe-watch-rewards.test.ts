import { buildDevice } from '../../../test/factories';
import { describeGoalVisibility, describeRewardDelivery } from './describe-watch-rewards';

test.each([
  { protocol: 'json', online: true, expectedText: 'is celebrating' },
  { protocol: 'json', online: false, expectedText: 'will celebrate' },
  { protocol: 'setracker', online: true, expectedText: 'new total is on its way' },
  { protocol: 'setracker', online: false, expectedText: 'will get the new total' },
] as const)(
  'a reward for a $protocol watch with online=$online says "$expectedText"',
  ({ expectedText, ...fields }) => {
    expect(describeRewardDelivery(buildDevice(fields))).toContain(expectedText);
  },
);

test('a watch without a reward screen is said not to show the goal', () => {
  expect(describeGoalVisibility(buildDevice({ protocol: 'setracker' }))).toContain("can't show a goal");
});
