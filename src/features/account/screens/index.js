export { EmailCodeScreen } from './EmailCodeScreen';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
