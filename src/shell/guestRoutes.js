import { WelcomeScreen } from '@/features/account/screens/WelcomeScreen';
import { later } from './later';

/** The screens before she signs in, in the form that `routes.js` describes. */
export const GUEST_ROUTES = {
  Welcome: { path: '', title: 'Welcome', component: WelcomeScreen },
  SignUp: {
    path: 'sign-up',
    title: 'Create your account',
    component: later((screens) => screens.SignUpScreen),
  },
  SignIn: {
    path: 'sign-in',
    title: 'Sign in',
    component: later((screens) => screens.SignInScreen),
  },
  EmailCode: {
    path: 'email-code',
    title: 'Sign in with a code',
    parent: 'SignIn',
    component: later((screens) => screens.EmailCodeScreen),
  },
  Legal: {
    path: 'legal/:page',
    title: 'Terms and privacy',
    component: later((screens) => screens.LegalScreen),
  },
};
