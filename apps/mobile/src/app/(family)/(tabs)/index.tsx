export { HomeScreen as default } from '../../../features/devices/home-screen';
