export { DeleteFamilyScreen as default } from '../../../features/family/delete-family-screen';
