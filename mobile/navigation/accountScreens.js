import { ROUTES } from '../constants/routes.js';
import { AcceptInviteScreen } from '../screens/auth/AcceptInviteScreen.js';
import { CodeSignInScreen } from '../screens/auth/CodeSignInScreen.js';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen.js';
import { SignInScreen } from '../screens/auth/SignInScreen.js';
import { SignUpScreen } from '../screens/auth/SignUpScreen.js';
import { ChangePasswordScreen } from '../screens/more/ChangePasswordScreen.js';
import { ProfileScreen } from '../screens/more/ProfileScreen.js';
import { SupportScreen } from '../screens/more/SupportScreen.js';

// An invitation may be opened on a device where someone else is signed in.
const ACCEPT_INVITE = {
  name: ROUTES.acceptInvite,
  path: 'accept-invite',
  component: AcceptInviteScreen,
};

export const SIGNED_OUT_SCREENS = [
  { name: ROUTES.signIn, path: 'sign-in', component: SignInScreen },
  { name: ROUTES.signUp, path: 'sign-up', component: SignUpScreen },
  { name: ROUTES.codeSignIn, path: 'sign-in/code', component: CodeSignInScreen },
  { name: ROUTES.resetPassword, path: 'reset-password', component: ResetPasswordScreen },
  ACCEPT_INVITE,
];

export const ACCOUNT_SCREENS = [
  { name: ROUTES.profile, path: 'profile', component: ProfileScreen },
  { name: ROUTES.changePassword, path: 'profile/password', component: ChangePasswordScreen },
  { name: ROUTES.support, path: 'support', component: SupportScreen },
  ACCEPT_INVITE,
];
