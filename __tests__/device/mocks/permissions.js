/** A `PermissionResponse` of expo-modules-core. */
export const GRANTED_RESPONSE = {
  status: 'granted',
  granted: true,
  canAskAgain: true,
  expires: 'never',
};
