export { RewardGoalScreen as default } from '../../../../../features/rewards/reward-goal-screen';
