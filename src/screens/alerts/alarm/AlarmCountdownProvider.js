import { createContext, useState } from 'react';

import { HoldCountdown } from './HoldCountdown';

export const ShowCountdownContext = createContext(null);

/** Draws the countdown above `children`. A native modal would cancel the touch that holds it. */
export function AlarmCountdownProvider({ children }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <ShowCountdownContext value={setIsVisible}>
      {children}
      {isVisible && <HoldCountdown />}
    </ShowCountdownContext>
  );
}
