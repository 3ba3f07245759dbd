export { LeaveFamilyScreen as default } from '../../../features/family/leave-family-screen';
