export { PhoneAliasScreen as default } from '../../../features/account/phone-alias-screen';
