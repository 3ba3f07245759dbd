export { CreditsScreen as default } from '../../../features/account/credits-screen';
