export { EnterSimScreen as default } from '../../../features/binding/enter-sim-screen';
