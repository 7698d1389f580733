import './mocks';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { createSiren, haptics, keepAwake } from '../../src/device/feedback';

it.each(['success', 'warning', 'error'])('plays the %s haptic', (kind) => {
  haptics.vibrate(kind);

  expect(notificationAsync).toHaveBeenCalledWith(kind);
});

it('keeps the screen awake under the given tag', () => {
  keepAwake.activate('alarm');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('alarm');
});

it('sounds the siren in silent mode', () => {
  createSiren().start();

  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

it('stops a siren that was started twice', () => {
  const siren = createSiren();
  siren.start();
  siren.start();

  siren.stop();

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(createAudioPlayer.mock.results[0].value.pause).toHaveBeenCalled();
});
