import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import { getPermissionStatus } from './permissions';

const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  timeInterval: 10_000,
  distanceInterval: 0,
  // Android's dialog pauses the app, which restarts the watch and would show the dialog again.
  mayShowUserSettingsDialog: false,
};

function toPosition({ coords, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy_m: coords.accuracy,
    mock_location: mocked === true,
  };
}

/** The native request has no timeout of its own, and indoors it may never settle. */
function getCurrentPosition(timeoutMs) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), timeoutMs);
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(toPosition, () => null)
      .then((position) => {
        clearTimeout(timeoutId);
        resolve(position);
      });
  });
}

function watchPosition(listener) {
  // The watch rejects while location services are off. Callers treat that as no GPS fix.
  const subscriptionPromise = watchPositionAsync(WATCH_OPTIONS, (nativePosition) =>
    listener(toPosition(nativePosition)),
  ).catch(() => null);
  return () => {
    subscriptionPromise.then((subscription) => subscription?.remove());
  };
}

export const location = {
  getPermission: async () => getPermissionStatus(await getForegroundPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await requestForegroundPermissionsAsync()),
  getCurrentPosition,
  watchPosition,
};
