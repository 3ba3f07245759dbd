export { ServerAddressScreen as default } from '../../features/auth/server-address-screen';
