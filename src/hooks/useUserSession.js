import { createContext, useContext } from 'react';

/** @type {React.Context<ReturnType<import('../runtime/startUserSession').startUserSession>>} */
export const UserSessionContext = createContext(null);

/** The signed-in user's socket and outbox. It is null outside the signed-in screens. */
export function useUserSession() {
  return useContext(UserSessionContext);
}
