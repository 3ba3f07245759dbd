export { MapScreen as default } from '../../../features/locations/map-screen';
