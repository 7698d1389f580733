import './mocks';

import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from '../../src/device/crashReporter';

const WITH_FIREBASE = { hasFirebase: { ios: true, android: true } };

it('leaves Crashlytics alone in a build without Firebase', () => {
  createCrashReporter({ hasFirebase: { ios: false, android: false } });

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('records an error', () => {
  const error = new Error('Render failed');

  createCrashReporter(WITH_FIREBASE).recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics-instance', error);
});

it('wraps a thrown value that is not an Error', () => {
  createCrashReporter(WITH_FIREBASE).recordError({ code: 'disk_full' });

  expect(recordError.mock.lastCall[1]).toEqual(new Error('{"code":"disk_full"}'));
});
