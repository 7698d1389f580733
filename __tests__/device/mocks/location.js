// Follows expo-location's Location.ts and Location.types.ts.
import { GRANTED_RESPONSE } from './permissions';

const NATIVE_POSITION = {
  coords: { latitude: 53.5438, longitude: 9.9912, accuracy: 6, altitude: null, speed: null },
  timestamp: 1_800_000_000_000,
};

export const Accuracy = { High: 4 };
export const getForegroundPermissionsAsync = jest.fn(async () => GRANTED_RESPONSE);
export const requestForegroundPermissionsAsync = jest.fn(async () => GRANTED_RESPONSE);
export const getCurrentPositionAsync = jest.fn(async () => NATIVE_POSITION);
export const watchPositionAsync = jest.fn(async (options, callback) => {
  callback(NATIVE_POSITION);
  return { remove: jest.fn() };
});
