import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Vibration } from 'react-native';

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
  let appStateSubscription;

  async function playSound(startedPlayer) {
    // The default audio mode of iOS obeys the mute switch.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    // On iOS, `play` throws if the audio session cannot be activated, as during a call.
    if (player === startedPlayer) player.play();
  }

  function start() {
    if (player) return;
    Vibration.vibrate(SIREN_VIBRATION_PATTERN_MS, true);
    player = createAudioPlayer(alarmSound);
    player.loop = true;
    ignoreFailure(playSound(player));
    // A player that could not start during a call or in the background does not resume by itself.
    appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') ignoreFailure(playSound(player));
    });
  }

  function stop() {
    if (!player) return;
    Vibration.cancel();
    appStateSubscription.remove();
    player.pause();
    player.remove();
    player.release();
    player = null;
  }

  return { start, stop };
}
