import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components';
import { useOpenRoute } from '../../../hooks/useOpenRoute';
import { useServices } from '../../../hooks/useServices';

import { SetHoldStateContext } from './AlarmCountdownProvider';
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
  const setHoldState = useContext(SetHoldStateContext);
  const completeHold = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isHolding) return undefined;
    setHoldState('holding');
    haptics.vibrate('tap');
    const intervalId = setInterval(() => haptics.vibrate('tap'), VIBRATION_INTERVAL_MS);
    const timeoutId = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => {
      clearInterval(intervalId);
      clearTimeout(timeoutId);
      // After a quick tap, `onPress` has already reported the early release.
      setHoldState((state) => (state === 'holding' ? 'idle' : state));
    };
  }, [isHolding, haptics, setHoldState]);
}

/** Returns the Pressable props of an alarm button. A tap opens the status of an open alarm. */
export function useAlarmHold() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const setHoldState = useContext(SetHoldStateContext);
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
    // Pressable can delay `onPressOut` until after `onPress`.
    setIsHolding(false);
    if (alarmId) openRoute('AlarmStatus', { alarmId });
    else setHoldState('releasedEarly');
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
