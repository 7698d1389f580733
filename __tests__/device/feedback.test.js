import './mocks';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createSiren, haptics, keepAwake } from '../../src/device/feedback';

const getPlayer = () => createAudioPlayer.mock.results[0].value;
const waitForAudioMode = () => setAudioModeAsync.mock.results.at(-1).value;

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
  expect(getPlayer().pause).toHaveBeenCalled();
});

it('stays silent when it is stopped before the audio mode is set', async () => {
  const siren = createSiren();
  siren.start();

  siren.stop();
  await waitForAudioMode();

  expect(getPlayer().play).not.toHaveBeenCalled();
});

it('plays after a call that kept the siren from starting', async () => {
  createSiren().start();
  getPlayer().play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  await waitForAudioMode();

  AppState.addEventListener.mock.lastCall[1]('active');
  await waitForAudioMode();

  expect(getPlayer().play.mock.results.map(({ type }) => type)).toEqual(['throw', 'return']);
});
