/**
 * Android allows a second request after one refusal, so that state counts as undetermined.
 *
 * @param {import('expo').PermissionResponse} response
 * @returns {import('../hooks/useServices').PermissionStatus}
 */
export function getPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
