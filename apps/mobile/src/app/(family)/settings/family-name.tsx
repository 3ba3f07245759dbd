export { FamilyNameScreen as default } from '../../../features/family/family-name-screen';
