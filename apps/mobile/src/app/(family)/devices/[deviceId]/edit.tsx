export { EditChildScreen as default } from '../../../../features/devices/edit-child-screen';
