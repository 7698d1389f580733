import { useSelector } from 'react-redux';

/** The stored result of `GET /me`. It is null only outside the signed-in screens. */
export function useCurrentUser() {
  return useSelector((state) => state.workingData.user);
}
