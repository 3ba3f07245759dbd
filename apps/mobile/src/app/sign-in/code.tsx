export { SignInCodeScreen as default } from '../../features/auth/sign-in-code-screen';
