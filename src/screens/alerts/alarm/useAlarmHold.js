import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../../components';
import { useOpenRoute } from '../../../hooks/useOpenRoute';
import { useServices } from '../../../hooks/useServices';

import { ShowCountdownContext } from './AlarmCountdownProvider';
import { HOLD_DURATION_MS } from './HoldCountdown';
import { useOpenAlarm } from './useOpenAlarm';
import { useRaiseAlarm } from './useRaiseAlarm';

const VIBRATION_INTERVAL_MS = 500;
// A finger that slips, in a glove or while running, must not cancel the hold.
const PRESS_RETENTION_OFFSET = 400;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Shows the countdown and vibrates while `isHolding`. Pressable's long press ends on movement. */
function useCountdown(isHolding, onComplete) {
  const { haptics } = useServices();
  const showCountdown = useContext(ShowCountdownContext);
  const completeHold = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isHolding) return undefined;
    showCountdown(true);
    haptics.vibrate('tap');
    const intervalId = setInterval(() => haptics.vibrate('tap'), VIBRATION_INTERVAL_MS);
    const timeoutId = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => {
      clearInterval(intervalId);
      clearTimeout(timeoutId);
      showCountdown(false);
    };
  }, [isHolding, haptics, showCountdown]);
}

/** Returns the Pressable props of an alarm button. A tap opens the status of an open alarm. */
export function useAlarmHold() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const openRoute = useOpenRoute();
  const { alarmId } = useOpenAlarm();
  const [isHolding, setIsHolding] = useState(false);
  const raiseAlarm = useRaiseAlarm(isHolding);
  const hasRaisedRef = useRef(false);

  useCountdown(isHolding, () => {
    hasRaisedRef.current = true;
    setIsHolding(false);
    raiseAlarm();
  });

  function startHold() {
    hasRaisedRef.current = false;
    setIsHolding(true);
  }

  function handleEarlyRelease() {
    if (hasRaisedRef.current) return;
    if (alarmId) openRoute('AlarmStatus', { alarmId });
    else showToast(t('alerts.button.releasedEarly'), { tone: 'danger' });
  }

  async function handleScreenReaderActivation() {
    if (alarmId) {
      openRoute('AlarmStatus', { alarmId });
      return;
    }
    const isConfirmed = await confirm({
      title: t('alerts.button.confirmTitle'),
      message: t('alerts.hold.message'),
      confirmLabel: t('alerts.button.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await raiseAlarm();
  }

  return {
    hasOpenAlarm: Boolean(alarmId),
    holdProps: {
      onPressIn: startHold,
      onPressOut: () => setIsHolding(false),
      onPress: handleEarlyRelease,
      cancelable: false,
      pressRetentionOffset: PRESS_RETENTION_OFFSET,
      // TalkBack sends the `activate` action, and VoiceOver an accessibility tap.
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: handleScreenReaderActivation,
      onAccessibilityTap: handleScreenReaderActivation,
    },
  };
}
