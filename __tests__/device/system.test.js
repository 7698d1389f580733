import './mocks';

import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Linking } from 'react-native';

import { crypto } from '../../src/device/crypto';
import { linking } from '../../src/device/linking';
import { localization } from '../../src/device/localization';
import { network } from '../../src/device/network';
import { secureStore } from '../../src/device/secureStore';
import { createSplashScreen } from '../../src/device/splashScreen';

it('stores secrets so that they are readable while the phone is locked', async () => {
  await secureStore.setItem('auth.tokens', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('auth.tokens', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('computes SHA-256 as lowercase hexadecimal', async () => {
  expect(await crypto.computeSha256('abc')).toMatch(/^ba7816bf[0-9a-f]{56}$/);
});

it('falls back to UTC when the phone reports no time zone', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: null }]);

  expect(localization.getTimeZone()).toBe('UTC');
});

it('counts a network without internet access as online', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true, isInternetReachable: false });

  expect(await network.getIsOnline()).toBe(true);
});

it('reports a lost connection', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  addNetworkStateListener.mock.lastCall[0]({ type: 'NONE', isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

it('dials a phone number without its separators', async () => {
  await linking.callPhoneNumber('+49 (40) 123-456');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+4940123456');
});

it('keeps the splash screen until the app hides it', () => {
  createSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
});
