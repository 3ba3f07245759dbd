export { ScanImeiScreen as default } from '../../../features/binding/scan-imei-screen';
