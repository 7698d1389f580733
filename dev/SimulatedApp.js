import { useEffect, useState } from 'react';

import { App } from '../src/App';

import { useSimulatorValue } from './panel/useSimulatorValue';

const CLOCK_SYNC_INTERVAL_MS = 2000;

export function SimulatedApp({ services, simulator }) {
  const launchCount = useSimulatorValue(simulator, 'launchCount');
  const [isClockSynced, setIsClockSynced] = useState(false);

  useEffect(() => {
    async function syncClock() {
      // While the server is down, the clock keeps its last offset.
      await simulator.syncClock().catch(() => {});
      setIsClockSynced(true);
    }
    syncClock();
    const intervalId = setInterval(syncClock, CLOCK_SYNC_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [simulator]);

  return isClockSynced ? <App key={launchCount} services={services} /> : null;
}
