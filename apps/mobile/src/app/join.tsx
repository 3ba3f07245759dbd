export { InvitationLinkScreen as default } from '../features/family/invitation-link-screen';
