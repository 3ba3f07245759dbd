export { SosScreen as default } from '../../../features/sos/sos-screen';
