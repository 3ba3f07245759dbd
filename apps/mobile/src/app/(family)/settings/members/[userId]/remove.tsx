export { RemoveMemberScreen as default } from '../../../../../features/family/remove-member-screen';
