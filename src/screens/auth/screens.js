import { AcceptInviteScreen } from './AcceptInviteScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens = {
  SignIn: { component: SignInScreen, roles: [] },
  SignInCode: { component: SignInCodeScreen, roles: [] },
  AcceptInvite: { component: AcceptInviteScreen, roles: [] },
};
