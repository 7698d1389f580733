import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

/** Returns epoch milliseconds, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getTime());

  useEffect(() => {
    const updateTime = () => setCurrentTime(clock.getTime());
    const intervalId = setInterval(updateTime, intervalMs);
    // Timers are suspended in the background.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return currentTime;
}
