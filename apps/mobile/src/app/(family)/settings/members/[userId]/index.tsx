export { MemberScreen as default } from '../../../../../features/family/member-screen';
