export { CallLinkScreen as default } from '../../../features/calls/call-link-screen';
