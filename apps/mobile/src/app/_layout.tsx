export { RecoveryScreen as ErrorBoundary } from '../errors/recovery-screen';
export { RootLayout as default } from '../navigation/root-layout';
