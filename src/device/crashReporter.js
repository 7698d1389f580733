import { Platform } from 'react-native';

/** @param {{ hasFirebase: { ios: boolean, android: boolean } }} options */
export function createCrashReporter({ hasFirebase }) {
  if (!hasFirebase[Platform.OS]) return { recordError: (error) => console.error(error) };

  // A static import would throw in a build that does not link Firebase.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  // Creating the instance installs the handler for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();

  return {
    recordError(error) {
      // Crashlytics ignores anything but an Error, such as a rejection with a plain object.
      recordError(crashlytics, error instanceof Error ? error : new Error(JSON.stringify(error)));
    },
  };
}
