export { EnterChildScreen as default } from '../../../features/binding/enter-child-screen';
