export { StepGoalScreen as default } from '../../../../../features/health/step-goal-screen';
