import { useSelector } from 'react-redux';

import { AppStack } from './AppStack';
import { SignedInNavigator } from './SignedInNavigator';
import { useDeepLinks } from './useDeepLinks';

const isSignedOutScreen = (_name, screen) => screen.roles.length === 0;

export function RootNavigator() {
  const userId = useSelector((state) => state.session.userId);
  useDeepLinks(Boolean(userId));

  return userId ? (
    <SignedInNavigator key={userId} userId={userId} />
  ) : (
    <AppStack initialRouteName="SignIn" includesScreen={isSignedOutScreen} />
  );
}
