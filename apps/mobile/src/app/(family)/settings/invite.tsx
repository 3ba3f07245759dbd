export { InviteScreen as default } from '../../../features/family/invite-screen';
