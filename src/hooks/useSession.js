import { useSelector } from 'react-redux';

import { useRuntime } from './useRuntime';

/**
 * `signIn` takes the token pair of an `/auth` response. `hasExpired` is true after a sign-out
 * that the user did not ask for.
 */
export function useSession() {
  const { signIn, signOut } = useRuntime();
  const hasExpired = useSelector((state) => state.session.hasExpired);
  return { signIn, signOut, hasExpired };
}
