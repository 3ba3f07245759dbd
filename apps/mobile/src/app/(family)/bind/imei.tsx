export { EnterImeiScreen as default } from '../../../features/binding/enter-imei-screen';
