export { ChildScreen as default } from '../../../../features/devices/child-screen';
