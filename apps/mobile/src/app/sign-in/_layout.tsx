export { SignInLayout as default } from '../../features/auth/sign-in-layout';

export const unstable_settings = { anchor: 'index' };
