import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import alarmSound from '../../assets/alarm.wav';

const SIREN_VIBRATION_PATTERN_MS = [0, 700, 300];
const HAPTIC_EFFECTS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** These calls fail on a phone without the hardware, or in the background, and need no remedy. */
function ignoreFailure(promise) {
  promise.catch(() => {});
}

export const haptics = { vibrate: (kind) => ignoreFailure(HAPTIC_EFFECTS[kind]()) };

export const keepAwake = {
  activate: (tag) => ignoreFailure(activateKeepAwakeAsync(tag)),
  deactivate: (tag) => ignoreFailure(deactivateKeepAwake(tag)),
};

export function createSiren() {
  let player = null;

  function start() {
    if (player) return;
    ignoreFailure(setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }));
    player = createAudioPlayer(alarmSound);
    player.loop = true;
    player.play();
    Vibration.vibrate(SIREN_VIBRATION_PATTERN_MS, true);
  }

  function stop() {
    if (!player) return;
    player.pause();
    player.remove();
    player = null;
    Vibration.cancel();
  }

  return { start, stop };
}
