export { FamilySetupScreen as default } from '../features/family/family-setup-screen';
