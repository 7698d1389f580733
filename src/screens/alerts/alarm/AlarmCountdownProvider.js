import { createContext, useCallback, useState } from 'react';

import { EarlyReleaseNotice } from './EarlyReleaseNotice';
import { HoldCountdown } from './HoldCountdown';

/** Holds `setHoldState(state)`, where `state` is `idle`, `holding` or `releasedEarly`. */
export const SetHoldStateContext = createContext(null);

/** Draws the countdown above `children`. A native modal would cancel the touch that holds it. */
export function AlarmCountdownProvider({ children }) {
  const [holdState, setHoldState] = useState('idle');
  const closeNotice = useCallback(() => setHoldState('idle'), []);
  return (
    <SetHoldStateContext value={setHoldState}>
      {children}
      {holdState === 'holding' && <HoldCountdown />}
      {holdState === 'releasedEarly' && <EarlyReleaseNotice onClose={closeNotice} />}
    </SetHoldStateContext>
  );
}
