export { EncryptionWarningScreen as default } from '../../../features/binding/encryption-warning-screen';
